import {buildPlanSchedules, createRaceProfile} from '@ridgepace/shared';
import {createStore} from 'zustand/vanilla';
import {createSerialQueue} from '../../../lib/createSerialQueue.js';
import {getRaceTimes} from '../../prediction/raceTimes.js';
import {getPlanRecord, listCheckpoints, listPastFinishers} from '../../racePlan/racePlanRecords.js';
import {loadCourse} from '../../races/loadCourse.js';
import {subscribeToRecords} from '../../recordChanges.js';

const PLAN_RECORD_TYPES = [
  'race',
  'racePlan',
  'checkpoint',
  'pastFinisher',
  'activity',
  'raceCache',
];

async function loadPlan({database, services}, raceId) {
  const race = database.getRecord('race', raceId);
  if (!race) return null;
  // An unreadable course must not prevent the race, which is then followed by distance run.
  const course = await loadCourse(database, race).catch(
    services.logger.createErrorHandler('liveRace:loadCourse', null),
  );
  const times = getRaceTimes(database, race, services.clock.getNowMs());
  const planRecord = getPlanRecord(database, raceId);
  const profile = createRaceProfile(race, course);
  const checkpoints = listCheckpoints(database, raceId);
  const schedules = buildPlanSchedules({
    ...planRecord,
    race,
    profile,
    checkpoints,
    pastFinishers: listPastFinishers(database, raceId),
    finishEstimate: times.finishEstimate,
  });
  return {
    race,
    course,
    profile: schedules?.profile ?? profile,
    checkpoints,
    finishCutoff: planRecord.finishCutoff,
    predictedS: times.prediction?.predictedS ?? null,
    estimatedS: times.finishEstimate?.estimatedS ?? null,
    goalS: schedules?.goals.find(goal => goal.isTarget)?.goalS ?? null,
    targetS: schedules?.target.finishS ?? null,
  };
}

/** Keeps `store.plan` equal to the records of one race. It is null if that race has been deleted. */
export function createLivePlanLoader(runtime) {
  const store = createStore(() => ({plan: null}));
  const enqueueTask = createSerialQueue();
  let unsubscribe;

  return {
    store,
    async watchRace(raceId) {
      const reloadPlan = () =>
        enqueueTask(async () => store.setState({plan: await loadPlan(runtime, raceId)}));
      unsubscribe?.();
      unsubscribe = subscribeToRecords(runtime.database, PLAN_RECORD_TYPES, reloadPlan);
      await reloadPlan();
    },
    stopWatching: () => unsubscribe?.(),
  };
}
