import {MINUTE_MS, placesEndpoints} from '@ridgepace/shared';
import {createSerialQueue} from '../../lib/createSerialQueue.js';
import {subscribeToRecords} from '../recordChanges.js';
import {createBackoff} from '../../lib/createBackoff.js';
import {loadCourse} from './loadCourse.js';

const RETRY_DELAYS = {firstDelayMs: MINUTE_MS, maxDelayMs: 15 * MINUTE_MS};

// Offsets resolved for another date stay in use until they are replaced: they are at most a
// daylight-saving shift away, while the phone's zone may be hours away.
const needsTimeZone = race =>
  (race.course !== null || (race.startLat !== null && race.startLon !== null)) &&
  race.utcOffsetsDate !== race.date;

/** Gives each race the time zone of its course's start, or else of its start location, as soon as the server answers. */
export function createRaceTimeZoneController({api, database, services, sync}) {
  const backoff = createBackoff(RETRY_DELAYS);
  const enqueueTask = createSerialQueue();
  let unsubscribeFunctions = [];
  let retryTimer;
  let isStopped = false;

  async function resolveRace({id, startLat, startLon, date, course: reference}) {
    const course = await loadCourse(database, {course: reference});
    const {timeZone, utcOffsets} = await api.callEndpoint(placesEndpoints.resolveTimeZone, {
      query: {lat: course?.lats[0] ?? startLat, lon: course?.lons[0] ?? startLon, date},
    });
    await database.runTransaction(transaction => {
      const race = database.getRecord('race', id);
      const isSameStart =
        race?.startLat === startLat &&
        race.startLon === startLon &&
        race.course?.id === reference?.id;
      if (isSameStart && race.date === date) {
        transaction.saveRecord('race', {id, timeZone, utcOffsets, utcOffsetsDate: date});
      }
    });
  }

  // The zone syncs together with the location, so a write before the pull could undo a newer location.
  // An unsent location replaces that one in any case.
  async function listWritableRaces() {
    const races = database.listRecords('race').filter(needsTimeZone);
    if (races.length === 0 || sync.store.getState().status !== 'syncing') return races;
    const entries = await database
      .loadAllRecords('outbox')
      .catch(services.logger.createErrorHandler('races:loadOutbox', []));
    return races.filter(race =>
      entries.some(({recordId, edits}) => recordId === race.id && 'startLat' in edits),
    );
  }

  async function resolveRaces() {
    clearTimeout(retryTimer);
    if (isStopped) return;
    let hasFailure = false;
    for (const race of await listWritableRaces()) {
      try {
        await resolveRace(race);
      } catch (error) {
        services.logger.logError('races:resolveTimeZone', error);
        hasFailure = true;
        if (isStopped || error.code === 'network') break;
      }
    }
    if (!hasFailure) backoff.resetDelay();
    else if (!isStopped) retryTimer = setTimeout(requestResolution, backoff.takeDelayMs());
  }

  const requestResolution = () => enqueueTask(resolveRaces);

  return {
    handleForeground: requestResolution,
    start() {
      unsubscribeFunctions = [
        sync.store.subscribe(requestResolution),
        subscribeToRecords(database, ['race'], requestResolution),
      ];
      requestResolution();
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    },
  };
}
