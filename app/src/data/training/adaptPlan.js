import {
  ABSENCE_REASONS,
  IMPORT_SOURCES,
  getLocalTimeMs,
  listPlanSources,
  listRevisionReasons,
  matchActivitiesToPlanSessions,
  measureTrainingGap,
} from '@ridgepace/shared';
import {listActivities} from '../activities/listActivities.js';
import {LAST_SYNC_NAME} from '../sync/createSyncController.js';
import {deleteReplacedSessions, loadOptionalTraits, writeRevision} from './planRevisions.js';
import {getActivePlan, readPlanState} from './planState.js';

export const AUTHORED_PLAN_NAME = 'hasAuthoredPlan';

const getSyncStatus = ({sync}) => sync.store.getState().status;

/** Whether this phone has synced, and imported from every source that the runner uses, since yesterday ended. */
export function hasCompleteHistory(runtime, state) {
  const isRecent = timeMs => timeMs >= getLocalTimeMs(state.today);
  const planSources = listPlanSources(state);
  const isImported = name => {
    const {status, lastSyncMs} = runtime.sources[name].getState();
    if (status === 'connected') return isRecent(lastSyncMs);
    return status !== 'expired' && !planSources.includes(name);
  };
  const isSynced =
    getSyncStatus(runtime) === 'emailUnconfirmed' ||
    isRecent(runtime.database.getLocalValue(LAST_SYNC_NAME));
  return isSynced && IMPORT_SOURCES.every(isImported);
}

/** Null while records are arriving, because the plan may then be ahead of the races that it refers to. */
function readSettledState(runtime) {
  const {database} = runtime;
  const isRestored =
    database.getLocalValue(LAST_SYNC_NAME) !== null || database.getLocalValue(AUTHORED_PLAN_NAME);
  if (!isRestored || getSyncStatus(runtime) === 'syncing' || runtime.sources.isSourceImporting())
    return null;
  const state = readPlanState(runtime);
  if (!state.plan) return null;
  // A phone in a later time zone may have revised the plan on a date that this phone has not reached.
  const {fromDate} = state.plan.revisions.at(-1);
  return {...state, today: fromDate > state.today ? fromDate : state.today};
}

function decideRevision(runtime) {
  const state = readSettledState(runtime);
  if (!state) return null;
  const reasons = listRevisionReasons(state);
  const isComplete = hasCompleteHistory(runtime, state);
  const gapDayCount = reasons.length > 0 ? measureTrainingGap(state) : 0;
  return {
    state,
    reason: reasons.find(reason => isComplete || !ABSENCE_REASONS.includes(reason)),
    missedDayCount: isComplete ? gapDayCount : 0,
    unconfirmedGapDayCount: !isComplete && reasons.includes('missedDays') ? gapDayCount : 0,
  };
}

function writeMatches(runtime, transaction) {
  const {plan, planSessions, today} = readPlanState(runtime);
  const activities = listActivities(runtime.database);
  for (const match of matchActivitiesToPlanSessions({
    planSessions,
    activities,
    fromDate: plan.startDate,
    today,
  })) {
    transaction.saveRecord('planSession', {
      id: match.sessionId,
      activityId: match.activityId,
      done: true,
      isEdited: true,
    });
  }
}

/**
 * Ticks the sessions that activities complete and revises the plan if it needs it. A second call writes
 * nothing. Resolves to the length of a break that only the runner can confirm, or null if that is unknown.
 */
export async function adaptPlan(runtime) {
  const {database} = runtime;
  if (!getActivePlan(database).plan) return 0;
  if (getSyncStatus(runtime) === 'syncing') return null;
  await database.runTransaction(transaction => {
    if (!getActivePlan(database).plan) return;
    writeMatches(runtime, transaction);
    // An offline deletion would erase another phone's unseen edit of the same session.
    if (['synced', 'emailUnconfirmed'].includes(getSyncStatus(runtime)))
      deleteReplacedSessions(database, transaction);
  });

  const decision = decideRevision(runtime);
  if (!decision?.reason) return decision?.unconfirmedGapDayCount ?? null;
  const traits = await loadOptionalTraits(runtime);
  await database.runTransaction(transaction => {
    // A sync may have delivered the same revision while the traits were loading.
    const {state, reason, missedDayCount} = decideRevision(runtime) ?? {};
    if (reason)
      writeRevision(database, transaction, state, {
        settings: state.plan,
        reason,
        missedDayCount,
        traits,
      });
  });
  return 0;
}
