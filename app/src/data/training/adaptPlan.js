import {
  HISTORY_CAUSES,
  IMPORT_SOURCES,
  findTrainingBreak,
  getLocalTimeMs,
  listPlanEmphases,
  listPlanSources,
  listRevisionCauses,
  matchActivitiesToPlanSessions,
} from '@ridgepace/shared';
import {listActivities} from '../activities/listActivities.js';
import {getOutboxId} from '../storage/storedRecords.js';
import {LAST_SYNC_NAME} from '../sync/createSyncController.js';
import {
  deleteReplacedSessions,
  getResultKey,
  loadOptionalTraits,
  writeRefits,
  writeRevision,
} from './planRevisions.js';
import {buildActivityLink} from './planSessionEdits.js';
import {getActivePlan, readPlanState} from './planState.js';

export const AUTHORED_PLAN_NAME = 'hasAuthoredPlan';

const checkedResultKeys = new WeakMap();

const getSyncStatus = ({sync}) => sync.store.getState().status;

/** Whether this phone has synced, and imported from every source that the runner uses, since yesterday ended. */
export function hasCompleteHistory(runtime, state) {
  if (!state.plan) return true;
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

/** `{state, cause, isHistoryComplete, unconfirmedGapDayCount}`, or null while records are arriving. */
function decideRevision(runtime) {
  const state = readSettledState(runtime);
  if (!state) return null;
  const causes = listRevisionCauses(state);
  const isHistoryComplete = hasCompleteHistory(runtime, state);
  const isUnconfirmed = !isHistoryComplete && causes.includes('missedDays');
  return {
    state,
    cause: causes.find(cause => isHistoryComplete || !HISTORY_CAUSES.includes(cause)),
    isHistoryComplete,
    unconfirmedGapDayCount: isUnconfirmed ? findTrainingBreak(state).dayCount : 0,
  };
}

/** Whether the latest result has changed since the plan, or this phone, last read its advice. */
function hasNewAdvice(database, {basis}) {
  const resultKey = getResultKey(database);
  return (
    Boolean(basis?.race) && ![basis.resultKey, checkedResultKeys.get(database)].includes(resultKey)
  );
}

function findEmphasisChange(database, {basis, format}, traits) {
  if (!traits || !hasNewAdvice(database, {basis})) return null;
  const emphases = listPlanEmphases({race: basis.race, traits, format});
  return emphases.join() === basis.emphases.join() ? null : 'emphasisChanged';
}

/**
 * An offline deletion would erase another phone's unseen edit of the same session. The status stays 'synced'
 * until a request fails, so the revision of `plan` must also have been pushed.
 */
function allowsDeletion(runtime, plan) {
  const status = getSyncStatus(runtime);
  const isPushed = !runtime.database.getRecord('outbox', getOutboxId('trainingPlan', plan.id));
  return status === 'emailUnconfirmed' || (status === 'synced' && isPushed);
}

function writeMatches({database}, transaction, {plan, planSessions, today}) {
  const matches = matchActivitiesToPlanSessions({
    planSessions,
    activities: listActivities(database),
    fromDate: plan.startDate,
    today,
  });
  for (const {sessionId, activityId} of matches) {
    transaction.saveRecord('planSession', {
      id: sessionId,
      ...buildActivityLink(database.getRecord('planSession', sessionId), activityId),
      done: true,
      doneDate: null,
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
  const updatePlan = writeChanges =>
    database.runTransaction(transaction => {
      const state = readPlanState(runtime);
      if (state.plan) writeChanges(transaction, state);
    });
  await updatePlan((transaction, state) => writeMatches(runtime, transaction, state));
  await updatePlan((transaction, state) => {
    const records = database.listRecords('planSession');
    // The plan record of another phone's revision can arrive before its sessions.
    const hasSessions = records.some(
      ({revisionKey, date}) =>
        revisionKey === state.plan.revisions.at(-1).key && date === state.plan.basis?.endDate,
    );
    if (hasSessions) writeRefits(runtime, transaction, {...state, records});
    if (allowsDeletion(runtime, state.plan)) deleteReplacedSessions(database, transaction);
  });

  const decision = decideRevision(runtime);
  if (!decision) return null;
  if (!decision.cause && !hasNewAdvice(database, decision.state.plan))
    return decision.unconfirmedGapDayCount;
  const resultKey = getResultKey(database);
  const traits = await loadOptionalTraits(runtime);
  await database.runTransaction(transaction => {
    // A sync may have delivered the same revision while the traits were loading.
    const {state, isHistoryComplete, ...latest} = decideRevision(runtime) ?? {};
    if (!state) return;
    const cause = latest.cause ?? findEmphasisChange(database, state.plan, traits);
    checkedResultKeys.set(database, resultKey);
    if (cause)
      writeRevision(runtime, transaction, state, {
        settings: state.plan,
        cause,
        isHistoryComplete,
        traits,
      });
  });
  return decideRevision(runtime)?.unconfirmedGapDayCount ?? null;
}
