/**
 * Removes the ticks that the activities `activityIds` gave. Matching then ticks a session again if an
 * edited activity, or another copy of a deleted one, still completes it.
 */
export function unlinkPlanSessions(database, transaction, activityIds) {
  const ids = new Set(activityIds);
  for (const {id, activityId} of database.listRecords('planSession')) {
    if (ids.has(activityId))
      transaction.saveRecord('planSession', {id, done: false, activityId: null});
  }
}
