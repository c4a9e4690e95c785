import {buildStationSchedule, getRaceStartMs} from '@ridgepace/shared';
import {shallow} from 'zustand/vanilla/shallow';
import {createSerialQueue} from '../../lib/createSerialQueue.js';
import {loadRaceActivities} from '../prediction/loadRaceActivities.js';
import {subscribeToRecords} from '../recordChanges.js';
import {loadTargetPlan} from './loadTargetPlan.js';

const UPCOMING_STARTS_NAME = 'upcomingRaceStarts';

/** The `startPlan` record for a `plan` from `loadTargetPlan`. `startMs` defaults to the scheduled start. */
export const buildStartPlan = (plan, startMs) => ({
  id: plan.race.id,
  schedule: buildStationSchedule({...plan, startMs}),
  estimatedS: plan.estimatedS,
  predictedS: plan.predictedS,
});

/** Resolves to the stored plan or, for a race entered after its start, to the present one. */
export async function loadStartPlan(runtime, raceId) {
  const {database} = runtime;
  const [race, stored] = ['race', 'startPlan'].map(type => database.getRecord(type, raceId));
  if (!race || stored) return stored;
  await loadRaceActivities(database, [race]);
  const plan = await loadTargetPlan(runtime, raceId);
  return plan && buildStartPlan(plan);
}

/**
 * Stores the plan of each race that this phone knew before its start, when the app first runs after
 * that start, and thus before the runner can edit it. A live race stores its own.
 */
export function createStartPlanController(runtime) {
  const {database, recorder, services} = runtime;
  const enqueueTask = createSerialQueue();
  let unsubscribe = null;

  async function storeStartPlans() {
    if (!unsubscribe) return;
    const nowMs = services.clock.getNowMs();
    const previous = database.getLocalValue(UPCOMING_STARTS_NAME) ?? {};
    const upcoming = Object.fromEntries(
      database
        .listRecords('race')
        .map(race => [race.id, getRaceStartMs(race)])
        .filter(([, startMs]) => startMs > nowMs),
    );
    if (shallow(previous, upcoming)) return;
    const isIdle = id => recorder.getRecording()?.details.raceId !== id;
    const startedIds = Object.keys(previous).filter(
      id => previous[id] <= nowMs && !upcoming[id] && isIdle(id),
    );
    const postponedIds = Object.keys(upcoming).filter(
      id => !previous[id] && isIdle(id) && !database.getRecord('raceResult', id),
    );
    const startPlans = await Promise.all(startedIds.map(id => loadStartPlan(runtime, id)));
    await database.runTransaction(transaction => {
      for (const record of startPlans.filter(Boolean))
        transaction.createRecord('startPlan', record);
      for (const id of postponedIds) transaction.deleteRecord('startPlan', id);
      transaction.setLocalValue(UPCOMING_STARTS_NAME, upcoming);
    });
  }

  const checkRaces = () =>
    enqueueTask(storeStartPlans).catch(services.logger.createErrorHandler('startPlans:store'));

  return {
    handleForeground: checkRaces,
    start() {
      unsubscribe = subscribeToRecords(database, ['race'], checkRaces);
      checkRaces();
    },
    stop() {
      unsubscribe?.();
      unsubscribe = null;
      return enqueueTask(() => {});
    },
  };
}
