import {v5 as createNameUuid} from 'uuid';
import {
  PRESCRIPTION_FIELDS,
  findInputChange,
  getRevisionNumber,
  listSessionRefits,
  pickFields,
  planSettingsSchema,
  revisePlan,
  selectPlanSessions,
  sortResultsNewestFirst,
} from '@ridgepace/shared';
import {listRaceResults} from '../prediction/raceResults.js';
import {getRaceTimes} from '../prediction/raceTimes.js';
import {getProfile} from '../profile/getProfile.js';
import {loadRunnerTraits} from '../progress/loadRunnerTraits.js';
import {buildPlanSessionId} from './planSessionIds.js';
import {getActivePlan} from './planState.js';
import {findUndoneRevision, forgetRevisions, rememberRevision} from './revisionHistory.js';

const DIGEST_NAMESPACE = '6f1c7b0e-52d4-4a3b-9c8e-0d7a41e5b2f9';
// Bounds the plan record. Sessions before the oldest listed revision stay in the plan.
const MAX_REVISION_COUNT = 100;

const createDigest = value => createNameUuid(JSON.stringify(value), DIGEST_NAMESPACE).slice(0, 8);

/** A revision key is `${number}.${digest}`. */
export const getRevisionDigest = ({key}) => key.split('.')[1];

/** Traits only set the emphasis, so a plan is still made when a recording cannot be read. */
export const loadOptionalTraits = runtime =>
  loadRunnerTraits(runtime).catch(
    runtime.services.logger.createErrorHandler('training:loadTraits', null),
  );

/** Changes with the latest result, and is the same on every phone. */
export function getResultKey(database) {
  const [result] = sortResultsNewestFirst(listRaceResults(database));
  return result ? createDigest(database.getRecord('raceResult', result.id)) : null;
}

/** `options` holds `settings`, `cause`, `traits` and `isHistoryComplete`. Returns `{basis, planSessions}`. */
export function buildRevision(database, state, options) {
  const {birthYear} = getProfile(database);
  const age = birthYear === null ? null : Number(state.today.slice(0, 4)) - birthYear;
  return revisePlan({...state, ...options, age});
}

function generateRevision({database, services, workouts}, currentState, options) {
  // The workout in progress counts as done, so that the revision does not plan it again on another day.
  const liveSessionId = workouts.getLiveSessionId();
  const markLive = item =>
    item.id === liveSessionId ? {...item, done: true, date: currentState.today} : item;
  const state = {...currentState, planSessions: currentState.planSessions.map(markLive)};
  const getTargetS = race => getRaceTimes(database, race, services.clock.getNowMs()).targetS;
  const {basis, planSessions} = buildRevision(database, state, {...options, getTargetS});
  return {
    basis: {...basis, resultKey: getResultKey(database)},
    planSessions,
    fromDate: state.today,
    // Two phones that generate the same sessions get the same key, and so write the same records.
    digest: createDigest(
      planSessions.map(({steps, exercises, ...fields}) => Object.values(fields).join()),
    ),
    editedRecords: [],
  };
}

function copyRevision(database, {plan, records}, today) {
  const revision = plan.revisions.at(-1);
  return {
    basis: plan.basis,
    planSessions: records.filter(({revisionKey, isOwn}) => revisionKey === revision.key && !isOwn),
    fromDate: revision.fromDate,
    digest: getRevisionDigest(revision),
    editedRecords: records.filter(
      ({id, isEdited, done, date, movedToDate}) =>
        isEdited &&
        !done &&
        (date >= today || movedToDate >= today) &&
        !database.getRecord('planSession', id)?.done,
    ),
  };
}

/** A new revision, or an earlier one of today if the runner has taken back the change that replaced it. */
function selectRevision(runtime, state, options) {
  const {database} = runtime;
  const isRunnerChange =
    state.plan?.basis && ['settingsChanged', findInputChange(state)].includes(options.cause);
  if (!isRunnerChange) {
    forgetRevisions(database);
    return generateRevision(runtime, state, options);
  }
  const undone = findUndoneRevision(database, state, options.settings);
  rememberRevision(database, state);
  return undone
    ? copyRevision(database, undone, state.today)
    : generateRevision(runtime, state, options);
}

/** Fits the runner's edits among the session `records` to the latest revision of `plan`. */
export function writeRefits({workouts}, transaction, {plan, records, today}) {
  const liveSessionId = workouts.getLiveSessionId();
  for (const fields of listSessionRefits({plan, records, today, liveSessionId}))
    transaction.saveRecord('planSession', fields);
}

/** Writes the next revision of `state.plan`, or the first revision of a new plan. */
export function writeRevision(runtime, transaction, state, options) {
  const {database} = runtime;
  const {today} = state;
  const {basis, planSessions, fromDate, digest, editedRecords} = selectRevision(
    runtime,
    state,
    options,
  );
  const revisions = state.plan?.revisions ?? [];
  const key = `${state.plan ? getRevisionNumber(revisions.at(-1).key) + 1 : 1}.${digest}`;
  const number =
    state.plan?.number ??
    Math.max(0, ...database.listRecords('trainingPlan').map(other => other.number)) + 1;
  const planId = `plan-${number}`;
  const planFields = {
    id: planId,
    ...(!state.plan && {number, status: 'active', startDate: today}),
    ...planSettingsSchema.parse(options.settings),
    basis,
    revisions: [...revisions, {key, fromDate}].slice(-MAX_REVISION_COUNT),
  };
  transaction.saveRecord('trainingPlan', planFields);

  const recordsById = new Map(
    database.listRecords('planSession').map(record => [record.id, record]),
  );
  function saveSession(fields) {
    recordsById.set(fields.id, {...recordsById.get(fields.id), ...fields});
    transaction.saveRecord('planSession', fields);
  }
  // Leaving `done` out keeps this write from undoing a tick on another phone's copy of the session.
  for (const planSession of planSessions) {
    saveSession({
      ...pickFields(planSession, ['date', ...PRESCRIPTION_FIELDS]),
      id: buildPlanSessionId(planId, key, planSession),
      planId,
      revisionKey: key,
    });
  }
  for (const record of editedRecords) saveSession({...record, fittedRevisionKey: key});
  // The workout in progress must outlive its revision, so that Stop can tick it.
  const liveSessionId = runtime.workouts.getLiveSessionId();
  if (recordsById.has(liveSessionId)) saveSession({id: liveSessionId, isEdited: true});
  const plan = {...state.plan, ...planFields};
  writeRefits(runtime, transaction, {plan, records: [...recordsById.values()], today});
}

/**
 * Deletes the sessions that later revisions replaced. Those with the current revision number stay,
 * because they may belong to another phone's revision that is still being pushed.
 */
export function deleteReplacedSessions(database, transaction) {
  const {plan} = getActivePlan(database);
  const records = database.listRecords('planSession');
  const visibleIds = new Set(selectPlanSessions(plan, records).map(planSession => planSession.id));
  const revisionNumber = getRevisionNumber(plan.revisions.at(-1).key);
  for (const {id, planId, revisionKey, isEdited} of records) {
    const isReplaced =
      planId === plan.id && !visibleIds.has(id) && getRevisionNumber(revisionKey) < revisionNumber;
    if (isReplaced && !isEdited) transaction.deleteRecord('planSession', id);
  }
}

export function writePlanReset(database, transaction, today) {
  const {plan} = getActivePlan(database);
  if (!plan) return;
  transaction.saveRecord('trainingPlan', {id: plan.id, status: 'reset'});
  for (const {id, planId, done, date, movedToDate} of database.listRecords('planSession')) {
    if (planId === plan.id && !done && (movedToDate ?? date) >= today)
      transaction.deleteRecord('planSession', id);
  }
}
