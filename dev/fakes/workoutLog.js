/**
 * The database of a fake health store: a log of additions and deletions, in which a replaced or deleted
 * workout leaves null. `controls` operate it in the same way on both platforms.
 */
export function createWorkoutLog({deviceState, stateKey, initialState, createInitialWorkouts}) {
  const getState = () => ({...initialState, ...deviceState.get(stateKey)});
  const updateState = fields => deviceState.set(stateKey, {...getState(), ...fields});

  function getLog() {
    if (!getState().log) updateState({log: createInitialWorkouts()});
    return getState().log;
  }

  function appendEntries(entries) {
    const uuids = new Set(entries.map(entry => entry.uuid));
    updateState({
      log: [...getLog().map(entry => (uuids.has(entry?.uuid) ? null : entry)), ...entries],
    });
  }

  return {
    getLog,
    controls: {
      getState,
      updateState,
      listWorkouts: () => getLog().filter(entry => entry && !entry.isDeleted),
      setWorkouts: workouts => updateState({log: workouts}),
      addWorkouts: appendEntries,
      deleteWorkout: uuid => appendEntries([{uuid, isDeleted: true}]),
      setReadDenied: isReadDenied => updateState({isReadDenied}),
      setLocked: isLocked => updateState({isLocked}),
    },
  };
}
