import {v5 as createNameUuid} from 'uuid';
import {getRevisionNumber, revisePlan} from '@ridgepace/shared';
import {getProfile} from '../profile/getProfile.js';
import {loadRunnerTraits} from '../progress/loadRunnerTraits.js';
import {getActivePlan} from './planState.js';

const DIGEST_NAMESPACE = '6f1c7b0e-52d4-4a3b-9c8e-0d7a41e5b2f9';
// Bounds the plan record. Sessions before the oldest listed revision stay in the plan.
const MAX_REVISION_COUNT = 100;

/** Traits only set the emphasis, so a plan is still made when a recording cannot be read. */
export const loadOptionalTraits = runtime =>
  loadRunnerTraits(runtime).catch(
    runtime.services.logger.createErrorHandler('training:loadTraits', null),
  );

/** `options` holds `settings`, `reason`, `traits` and `missedDayCount`. Returns `{basis, planSessions}`. */
export function buildRevision(database, state, options) {
  const {birthYear} = getProfile(database);
  const age = birthYear === null ? null : Number(state.today.slice(0, 4)) - birthYear;
  return revisePlan({...state, ...options, age});
}

/** Two phones that generate the same sessions get the same key, and so write the same records. */
function createRevisionKey(number, planSessions) {
  const content = planSessions
    .map(({id, workout, phase, targetDistanceM, targetDurationS}) => [
      id,
      workout,
      phase,
      targetDistanceM,
      targetDurationS,
    ])
    .join();
  return `${number}.${createNameUuid(content, DIGEST_NAMESPACE).slice(0, 8)}`;
}

/** Writes the next revision of `state.plan`, or the first revision of a new plan. */
export function writeRevision(database, transaction, state, options) {
  const {plan, today} = state;
  const {format, targetRaceId, availableDays, longRunDay} = options.settings;
  const {basis, planSessions} = buildRevision(database, state, options);
  const revisions = plan?.revisions ?? [];
  const revisionKey = createRevisionKey(
    plan ? getRevisionNumber(revisions.at(-1).key) + 1 : 1,
    planSessions,
  );
  const number =
    plan?.number ??
    Math.max(0, ...database.listRecords('trainingPlan').map(other => other.number)) + 1;
  const planId = `plan-${number}`;

  transaction.saveRecord('trainingPlan', {
    id: planId,
    ...(!plan && {number, status: 'active', startDate: today}),
    format,
    targetRaceId,
    availableDays,
    longRunDay,
    basis,
    revisions: [...revisions, {key: revisionKey, fromDate: today}].slice(-MAX_REVISION_COUNT),
  });
  // Leaving `done` out keeps this write from undoing a tick on another phone's copy of the session.
  for (const {id, done, ...fields} of planSessions) {
    transaction.saveRecord('planSession', {
      ...fields,
      id: `${planId}:${revisionKey}:${id}`,
      planId,
      revisionKey,
    });
  }
}

/**
 * Deletes the sessions that later revisions replaced. Those with the current revision number stay,
 * because they may belong to another phone's revision that is still being pushed.
 */
export function deleteReplacedSessions(database, transaction) {
  const {plan, planSessions} = getActivePlan(database);
  const visibleIds = new Set(planSessions.map(planSession => planSession.id));
  const revisionNumber = getRevisionNumber(plan.revisions.at(-1).key);
  for (const {id, planId, revisionKey, isEdited} of database.listRecords('planSession')) {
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
