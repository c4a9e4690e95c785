import {DAY_MS, buildStationSchedule, getRaceStartMs, hasSimilarDistance} from '@ridgepace/shared';
import {shallow} from 'zustand/vanilla/shallow';
import {createSerialQueue} from '../../lib/createSerialQueue.js';
import {loadRaceActivities} from '../prediction/loadRaceActivities.js';
import {subscribeToRecords} from '../recordChanges.js';
import {loadTargetPlan} from './loadTargetPlan.js';

const UPCOMING_STARTS_NAME = 'upcomingRaceStarts';
// A race that is moved further than this is another edition.
const MAX_POSTPONEMENT_MS = 30 * DAY_MS;

/** The `startPlan` record for a `plan` from `loadTargetPlan`. `startMs` defaults to the scheduled start. */
export const buildStartPlan = (plan, startMs) => ({
  id: plan.race.id,
  schedule: buildStationSchedule({...plan, startMs}),
  estimatedS: plan.estimatedS,
  predictedS: plan.predictedS,
});

/** The stored plan of `race`, or null if that has no target, or is for another distance or edition. */
export function getStoredStartPlan(database, race) {
  const stored = database.getRecord('startPlan', race.id);
  const {targetS, stations, startMs} = stored?.schedule ?? {};
  const isCurrent =
    targetS &&
    hasSimilarDistance(stations.at(-1), race) &&
    getRaceStartMs(race) - startMs < MAX_POSTPONEMENT_MS;
  return isCurrent ? stored : null;
}

async function loadPresentPlan(runtime, race) {
  await loadRaceActivities(runtime.database, [race]);
  const plan = await loadTargetPlan(runtime, race.id);
  return plan && buildStartPlan(plan);
}

/** Resolves to the stored plan or, for a race entered after its start, to the present one. */
export async function loadStartPlan(runtime, raceId) {
  const race = runtime.database.getRecord('race', raceId);
  return race && (getStoredStartPlan(runtime.database, race) ?? loadPresentPlan(runtime, race));
}

/** Stores a `record` from `loadStartPlan`, unless it has no target or its race already has a plan. */
export function writeStartPlan(transaction, database, record) {
  const race = database.getRecord('race', record?.id);
  if (!race || !record.schedule.targetS || getStoredStartPlan(database, race)) return;
  if (database.getRecord('startPlan', race.id)) transaction.saveRecord('startPlan', record);
  else transaction.createRecord('startPlan', record);
}

/** Makes the present plan the one at the start, at the runner's request. */
export async function replaceStartPlan(runtime, raceId) {
  const {database} = runtime;
  await database.saveRecord(
    'startPlan',
    await loadPresentPlan(runtime, database.getRecord('race', raceId)),
  );
}

/**
 * Stores the plan of each race that this phone knew before its start, when the app first runs after
 * that start, and thus before the runner can edit it. A live race stores its own.
 */
export function createStartPlanController(runtime) {
  const {database, recorder, services} = runtime;
  const enqueueTask = createSerialQueue();
  let unsubscribe = null;
  let timer;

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
    // The app can stay in the foreground through a start.
    const delayMs = Math.min(...Object.values(upcoming)) - nowMs;
    clearTimeout(timer);
    if (delayMs < DAY_MS) timer = setTimeout(checkRaces, delayMs);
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
      for (const record of startPlans) writeStartPlan(transaction, database, record);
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
      clearTimeout(timer);
      unsubscribe?.();
      unsubscribe = null;
      return enqueueTask(() => {});
    },
  };
}
