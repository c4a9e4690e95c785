import {
  MAX_REJECTED_ACTIVITY_COUNT,
  applyTargetEdits,
  buildOwnWorkout,
  coversPlanSession,
  getLocalDate,
} from '@ridgepace/shared';
import {v4 as createUuid} from 'uuid';
import {getActivity} from '../activities/listActivities.js';
import {findSessionRecord} from './planSessionIds.js';
import {getActivePlan} from './planState.js';
import {forgetRevisions} from './revisionHistory.js';

/** The fields that link `activityId`, or nothing if it is null. An unticked activity stays excluded from matching. */
export function buildActivityLink(planSession, activityId) {
  const {activityId: previousId, rejectedActivityIds} = planSession;
  if (!previousId || previousId === activityId) return {activityId};
  return {
    activityId,
    rejectedActivityIds: [...rejectedActivityIds, previousId].slice(-MAX_REJECTED_ACTIVITY_COUNT),
  };
}

/** The runner's edits of single sessions. Each does nothing if the session has left the plan meanwhile. */
export function createPlanSessionEdits({database, services}) {
  const getLatestKey = () => getActivePlan(database).plan?.revisions.at(-1).key ?? null;

  const runEdit = writeChanges =>
    database.runTransaction(transaction => {
      forgetRevisions(database);
      writeChanges(transaction);
    });

  function writeEdit(transaction, sessionId, getFields) {
    const planSession = findSessionRecord(database, sessionId);
    if (!planSession) return;
    transaction.saveRecord('planSession', {
      id: planSession.id,
      isEdited: true,
      ...getFields(planSession, transaction),
    });
  }

  const editPlanSession = (id, getFields) =>
    runEdit(transaction => writeEdit(transaction, id, getFields));

  /** A tick by hand links the session's unticked activity again only if that could be the workout. */
  function selectLinkedId(planSession) {
    const activity = getActivity(database, planSession.activityId);
    const isUnfit = activity && !coversPlanSession(activity, applyTargetEdits(planSession));
    return isUnfit ? null : planSession.activityId;
  }

  return {
    /** A session that is recorded now, or ticked ahead of its date, shows on the day on which it was done. */
    completePlanSession: (sessionId, activityId) =>
      editPlanSession(sessionId, (planSession, transaction) => {
        // Automatic matching may already have given the new activity to another session.
        for (const other of database.listRecords('planSession')) {
          if (activityId && other.activityId === activityId && other.id !== planSession.id) {
            transaction.saveRecord('planSession', {id: other.id, done: false, activityId: null});
          }
        }
        const startAt = database.getRecord('activity', activityId)?.startAt;
        const doneDate = getLocalDate(startAt ?? services.clock.getNowMs());
        const isMoved = startAt || (planSession.movedToDate ?? planSession.date) > doneDate;
        return {
          done: true,
          isSkipped: false,
          doneDate: isMoved ? doneDate : null,
          ...buildActivityLink(planSession, activityId ?? selectLinkedId(planSession)),
        };
      }),
    skipPlanSession: sessionId =>
      editPlanSession(sessionId, () => ({done: false, isSkipped: true})),
    reopenPlanSession: sessionId =>
      editPlanSession(sessionId, () => ({done: false, isSkipped: false})),

    /** `moves` is a list of `{sessionId, date}`, applied together. */
    movePlanSessions: moves =>
      runEdit(transaction => {
        for (const {sessionId, date} of moves) {
          writeEdit(transaction, sessionId, planSession => ({
            movedToDate: date === planSession.date ? null : date,
            fittedRevisionKey: getLatestKey(),
          }));
        }
      }),

    /** `fields` holds `editedDurationS` or `editedElevGainM`; null restores the plan's value. */
    saveSessionTargets: (sessionId, fields) =>
      editPlanSession(sessionId, () => ({...fields, fittedRevisionKey: getLatestKey()})),

    /** `workout` is `{kind, durationS, elevGainM}`. */
    addPlanSession: ({date, ...workout}) =>
      runEdit(transaction => {
        const {plan, planSessions} = getActivePlan(database);
        if (!plan) return;
        transaction.saveRecord('planSession', {
          ...buildOwnWorkout({...workout, paces: plan.basis?.baseline.paces}),
          id: `${plan.id}:own:${createUuid()}`,
          planId: plan.id,
          revisionKey: getLatestKey(),
          date,
          phase: planSessions.findLast(other => other.date <= date)?.phase ?? 'base',
          isOwn: true,
          isEdited: true,
        });
      }),
    deletePlanSession: sessionId =>
      runEdit(transaction => transaction.deleteRecord('planSession', sessionId)),
  };
}
