export function createTrainingController({database}) {
  return {
    /** Does nothing if the session was deleted while the workout ran. */
    completeSession: (sessionId, activityId) =>
      database.runTransaction(transaction => {
        if (!database.getRecord('planSession', sessionId)) return;
        transaction.saveRecord('planSession', {
          id: sessionId,
          done: true,
          isSkipped: false,
          activityId,
        });
      }),
  };
}
