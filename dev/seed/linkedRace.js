import {HOUR_MS, HOUR_S, buildStationSchedule, getLocalWallClock} from '@ridgepace/shared';
import {getApplication} from '../../app/src/data/application.js';
import {loadTargetPlan} from '../../app/src/data/passages/loadTargetPlan.js';
import {writePassage} from '../../app/src/data/passages/passageRecords.js';
import {createFakeDevices} from '../fakes/createFakeDevices.js';
import {createUser} from './createUser.js';
import {seedPhone} from './seedPhone.js';
import {createSeedRecords} from './seedTestAccount.js';

const RACE_ID = 'seed-target-race';
// The seed's cut-offs are clock times, which suit only its own start.
const CUTOFF_HOURS_BY_CHECKPOINT = {3: 9.5, 5: 16.5};
// Shortly before the first crew stop.
const DEMO_ELAPSED_MS = 6 * HOUR_MS;
const DEMO_PACE_RATIO = 1.06;

/**
 * Runs a new account's phone, without screens, on which the seed's target race starts at `startMs` and
 * has a link for each role. The caller calls `stopPhone`.
 */
export async function launchLinkedRace({context, serverUrl}, startMs) {
  const {date, time: startTime} = getLocalWallClock(startMs);
  const utcOffsets = [{fromMs: 0, offsetMinutes: -new Date(startMs).getTimezoneOffset()}];
  const services = createFakeDevices({apiUrl: serverUrl, clock: context.clock});
  await seedPhone(services, {
    user: await createUser(context),
    records: [
      ...createSeedRecords(context.clock.getNowMs()),
      {type: 'race', fields: {id: RACE_ID, date, startTime, utcOffsets, utcOffsetsDate: date}},
      ...Object.entries(CUTOFF_HOURS_BY_CHECKPOINT).map(([number, hours]) => ({
        type: 'checkpoint',
        fields: {
          id: `${RACE_ID}-checkpoint-${number}`,
          cutoff: {kind: 'elapsed', elapsedS: hours * HOUR_S},
        },
      })),
    ],
  });
  const application = getApplication(services);
  await application.start();
  const {runtime} = application.store.getState();

  return {
    runtime,
    raceId: RACE_ID,
    crewUrl: await runtime.raceLinks.createLink(RACE_ID, 'crew'),
    familyUrl: await runtime.raceLinks.createLink(RACE_ID, 'family'),
    stopPhone: application.stop,

    /** Records the passages up to now of a runner who takes `paceRatio` times as long as planned. */
    async recordPassages(paceRatio) {
      const schedule = buildStationSchedule(await loadTargetPlan(runtime, RACE_ID));
      await runtime.database.runTransaction(transaction => {
        for (const {id: stationId, arrivalS, stopS} of schedule.stations) {
          const arrivalMs = schedule.startMs + Math.round(arrivalS * paceRatio) * 1000;
          const times = {arrivalMs, departureMs: arrivalMs + stopS * 1000};
          if (times.departureMs > context.clock.getNowMs()) break;
          writePassage(transaction, {raceId: RACE_ID, stationId, source: 'gps', ...times});
        }
      });
      await runtime.raceLinks.refreshLinks();
    },
  };
}

/** Resolves to the `{crewUrl, familyUrl}` of a race that is under way. */
export async function createDemoLinks(backend) {
  const race = await launchLinkedRace(backend, backend.context.clock.getNowMs() - DEMO_ELAPSED_MS);
  await race.recordPassages(DEMO_PACE_RATIO).finally(race.stopPhone);
  return {crewUrl: race.crewUrl, familyUrl: race.familyUrl};
}
