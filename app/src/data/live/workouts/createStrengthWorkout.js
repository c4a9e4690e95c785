import {v4 as createUuid} from 'uuid';
import {createStopwatch, locateStrengthPhase, resumeStopwatch} from '@ridgepace/shared';
import {createSerialQueue} from '../../../lib/createSerialQueue.js';

/** The local value that holds the workout in progress. */
export const STRENGTH_WORKOUT_NAME = 'strengthWorkout';

export function createStrengthWorkout(runtime, assertIdle) {
  const {database} = runtime;
  const {clock} = runtime.services;
  const enqueueTask = createSerialQueue();
  const getWorkout = () => database.getLocalValue(STRENGTH_WORKOUT_NAME);
  const setWorkout = workout => database.setLocalValue(STRENGTH_WORKOUT_NAME, workout);

  const updateWorkout = getChanges =>
    enqueueTask(async () => {
      const workout = getWorkout();
      if (workout) await setWorkout({...workout, ...getChanges(workout, clock.getNowMs())});
    });

  /** The activity has the workout's id, so repeating this after a kill replaces it. */
  async function saveWorkout() {
    const workout = getWorkout();
    const {id, name, sessionId, startMs, pausedMs} = workout;
    const {activeS} = locateStrengthPhase(workout, clock.getNowMs());
    await database.saveRecord('activity', {
      id,
      name,
      source: 'live',
      kind: 'strength',
      startAt: new Date(startMs).toISOString(),
      movingTimeS: Math.round(activeS),
      elapsedTimeS: Math.round(activeS + pausedMs / 1000),
      distanceM: 0,
      elevGainM: 0,
      elevLossM: 0,
    });
    await runtime.training.completePlanSession(sessionId, id);
    await setWorkout(null);
    return id;
  }

  return {
    startWorkout: ({planSession, name}) =>
      enqueueTask(() => {
        assertIdle();
        return setWorkout({
          ...createStopwatch(clock.getNowMs()),
          id: createUuid(),
          name,
          sessionId: planSession.id,
          exercises: planSession.exercises ?? [],
          skippedMs: 0,
        });
      }),
    pauseWorkout: () => updateWorkout(({pausedAtMs}, nowMs) => ({pausedAtMs: pausedAtMs ?? nowMs})),
    resumeWorkout: () => updateWorkout(resumeStopwatch),
    skipPhase: () =>
      updateWorkout((workout, nowMs) => ({
        skippedMs: workout.skippedMs + locateStrengthPhase(workout, nowMs).phaseRemainingMs,
        resumedAtMs: nowMs,
      })),
    /** Saves the workout and resolves to its activity id. */
    stopWorkout: () => enqueueTask(saveWorkout),
    async discardWorkout() {
      await enqueueTask(() => setWorkout(null));
      runtime.training.refreshPlan();
    },
  };
}
