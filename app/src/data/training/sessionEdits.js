import {getLocalDate} from '@ridgepace/shared';

/** The runner's edits of single sessions. Each does nothing if the session has been deleted meanwhile. */
export function createSessionEdits({database, services}) {
  function writeEdit(transaction, id, getFields) {
    const session = database.getRecord('planSession', id);
    if (!session) return;
    transaction.saveRecord('planSession', {id, isEdited: true, ...getFields(session, transaction)});
  }

  const editSession = (id, getFields) =>
    database.runTransaction(transaction => writeEdit(transaction, id, getFields));

  const buildMove = (session, date) => ({movedToDate: date === session.date ? null : date});

  return {
    /** A session that is recorded now, or ticked ahead of its date, moves to the day on which it was done. */
    completeSession: (sessionId, activityId) =>
      editSession(sessionId, (session, transaction) => {
        // Automatic matching may already have given the new activity to another session.
        for (const other of database.listRecords('planSession')) {
          if (activityId && other.activityId === activityId && other.id !== sessionId) {
            transaction.saveRecord('planSession', {id: other.id, done: false, activityId: null});
          }
        }
        const startAt = database.getRecord('activity', activityId)?.startAt;
        const doneDate = getLocalDate(startAt ?? services.clock.getNowMs());
        const isMoved = startAt || (session.movedToDate ?? session.date) > doneDate;
        return {
          done: true,
          isSkipped: false,
          ...(activityId && {activityId}),
          ...(isMoved && buildMove(session, doneDate)),
        };
      }),
    skipSession: sessionId => editSession(sessionId, () => ({done: false, isSkipped: true})),
    reopenSession: sessionId => editSession(sessionId, () => ({done: false, isSkipped: false})),
    /** `moves` is a list of `{sessionId, date}`, applied together. */
    moveSessions: moves =>
      database.runTransaction(transaction => {
        for (const {sessionId, date} of moves)
          writeEdit(transaction, sessionId, session => buildMove(session, date));
      }),
  };
}
