import {getLocalDate} from '@ridgepace/shared';

/** The runner's edits of single sessions. Each does nothing if the session has been deleted meanwhile. */
export function createPlanSessionEdits({database, services}) {
  function writeEdit(transaction, id, getFields) {
    const planSession = database.getRecord('planSession', id);
    if (!planSession) return;
    transaction.saveRecord('planSession', {
      id,
      isEdited: true,
      ...getFields(planSession, transaction),
    });
  }

  const editPlanSession = (id, getFields) =>
    database.runTransaction(transaction => writeEdit(transaction, id, getFields));

  const buildMove = (planSession, date) => ({movedToDate: date === planSession.date ? null : date});

  return {
    /** A session that is recorded now, or ticked ahead of its date, moves to the day on which it was done. */
    completePlanSession: (sessionId, activityId) =>
      editPlanSession(sessionId, (planSession, transaction) => {
        // Automatic matching may already have given the new activity to another session.
        for (const other of database.listRecords('planSession')) {
          if (activityId && other.activityId === activityId && other.id !== sessionId) {
            transaction.saveRecord('planSession', {id: other.id, done: false, activityId: null});
          }
        }
        const startAt = database.getRecord('activity', activityId)?.startAt;
        const doneDate = getLocalDate(startAt ?? services.clock.getNowMs());
        const isMoved = startAt || (planSession.movedToDate ?? planSession.date) > doneDate;
        return {
          done: true,
          isSkipped: false,
          ...(activityId && {activityId}),
          ...(isMoved && buildMove(planSession, doneDate)),
        };
      }),
    skipPlanSession: sessionId =>
      editPlanSession(sessionId, () => ({done: false, isSkipped: true})),
    reopenPlanSession: sessionId =>
      editPlanSession(sessionId, () => ({done: false, isSkipped: false})),
    /** `moves` is a list of `{sessionId, date}`, applied together. */
    movePlanSessions: moves =>
      database.runTransaction(transaction => {
        for (const {sessionId, date} of moves)
          writeEdit(transaction, sessionId, planSession => buildMove(planSession, date));
      }),
  };
}
