import {CodedError} from '@ridgepace/shared';
import {findSessionRecord} from '../../training/planSessionIds.js';
import {createRunWorkout} from './createRunWorkout.js';
import {STRENGTH_WORKOUT_NAME, createStrengthWorkout} from './createStrengthWorkout.js';

/** Live training: one GPS run or one guided strength workout at a time. */
export function createWorkoutController(runtime) {
  const {database, recorder} = runtime;

  function assertIdle() {
    recorder.assertNotRecording();
    if (database.getLocalValue(STRENGTH_WORKOUT_NAME))
      throw new CodedError('workoutInProgress', 'A strength workout is in progress.');
  }

  const run = createRunWorkout(runtime, assertIdle);
  return {
    run,
    strength: createStrengthWorkout(runtime, assertIdle),
    /** The current id of the plan session whose workout is in progress, if any. */
    getLiveSessionId() {
      const workout =
        recorder.getRecording()?.details ?? database.getLocalValue(STRENGTH_WORKOUT_NAME);
      return findSessionRecord(database, workout?.sessionId)?.id;
    },
    start: () => recorder.saveIfEnded('run'),
    stop: run.stopStepTimer,
  };
}
