import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import {decodeTrack} from '@ridgepace/shared';
import {findFreePort} from '../../dev/backend/findFreePort.js';
import {launchPhone} from './launchPhone.js';

/** A clock that moves only when it is advanced. */
export function createManualClock(nowMs = Date.now()) {
  return {getNowMs: () => nowMs, advanceTime: durationMs => void (nowMs += durationMs)};
}

/** `launchPhone` with GPS and kill controls. Without `server` and `user` the phone never has a signal. */
export async function launchRecordingPhone({server, user, ...options} = {}) {
  const phone = await launchPhone({
    server: server ?? {url: `http://127.0.0.1:${await findFreePort()}`, clock: createManualClock()},
    user: user ?? {
      id: randomUUID(),
      email: 'offline@ridgepace.test',
      accessToken: 'access',
      refreshToken: 'refresh',
    },
    ...options,
  });
  const {keyValueStorage, locationProvider} = phone.services;

  return Object.assign(phone, {
    getRecording: () => phone.runtime.recorder.getRecording(),
    startRace: raceId =>
      phone.runtime.liveRace.startRace(phone.runtime.database.getRecord('race', raceId)),

    async emitFixes(fixes) {
      locationProvider.emitFixes(fixes);
      // The fake storage completes its writes within one turn of the event loop.
      await setImmediate();
    },

    /** Relaunches from `storedEntries`, by default the present ones: nothing that `stop` writes survives. */
    async killApp(storedEntries = new Map(keyValueStorage.entries)) {
      await phone.stopApp();
      await setImmediate();
      keyValueStorage.entries.clear();
      for (const [key, value] of storedEntries) keyValueStorage.entries.set(key, value);
      await phone.restartApp();
      await setImmediate();
    },

    /** The activities saved by the recorder, each with its decoded `track`. */
    readLiveActivities() {
      const {database} = phone.runtime;
      const activities = database.listRecords('activity').filter(({source}) => source === 'live');
      return Promise.all(
        activities.map(async activity => ({
          ...activity,
          track: activity.track && decodeTrack(await database.readBlob(activity.track)),
        })),
      );
    },
  });
}
