import {
  INITIAL_STEP_CURSOR,
  MINUTE_MS,
  advanceWorkoutSteps,
  getActiveS,
  isStationaryRun,
  listWorkoutSteps,
  skipRunStep,
} from '@ridgepace/shared';
import {describeRunStep} from '../../../i18n/describePlanSession.js';
import {createUnitFormatters, joinDetails} from '../../../i18n/formatters.js';
import {i18n} from '../../../i18n/index.js';
import {getProfile} from '../../profile/getProfile.js';

/** A shorter workout was probably started by mistake. */
export const MIN_WORKOUT_S = 120;

const STEP_CUE_ID = 'recording:step';
const SCREEN_TARGET = {route: 'LiveRun'};
// After a longer interruption the run has probably ended, so its clock must not include the wait.
const MAX_INTERRUPTION_MS = 30 * MINUTE_MS;

/** A planned or free run on the recorder. Its `details` are `{sessionId, steps, cursor, interruptedAtMs}`. */
export function createRunWorkout(runtime, assertIdle) {
  const {database, recorder} = runtime;
  const {haptics, logger, notificationScheduler} = runtime.services;
  const {clock, getRecording} = recorder;
  let stepTimer;

  const measureTotals = recording => ({
    activeS: getActiveS(recording, clock.getNowMs()),
    distanceM: recording.odometer.distanceM,
  });

  /** Haptics need the foreground, so a notification carries the cue to a locked phone or a watch. */
  function announceStep(step) {
    const text = step && describeRunStep(step, createUnitFormatters(getProfile(database).units));
    haptics.playCue(step ? 'impact' : 'success');
    notificationScheduler
      .showNotification({
        id: STEP_CUE_ID,
        title: text?.title ?? i18n.t('workouts.run.complete.title'),
        body: text
          ? joinDetails([text.amount, text.target])
          : i18n.t('workouts.run.complete.message'),
        data: SCREEN_TARGET,
        channel: 'alerts',
      })
      // The screen shows the same step.
      .catch(logger.createErrorHandler('run:showCue'));
  }

  function advanceSteps(details, totals) {
    const cursor = advanceWorkoutSteps(details.steps, details.cursor, totals);
    if (cursor === details.cursor) return details;
    announceStep(details.steps[cursor.stepIndex]);
    return {...details, cursor};
  }

  // Fixes are 5 s apart, and absent indoors, so timed steps are also checked by a timer.
  function checkTimedStep() {
    const recording = getRecording();
    if (recording?.endMs !== null) return;
    const details = advanceSteps(recording.details, measureTotals(recording));
    if (details !== recording.details) recorder.updateRecording({details});
  }

  const startStepTimer = () => void (stepTimer = setInterval(checkTimedStep, 1000));
  const stopStepTimer = () => clearInterval(stepTimer);

  function stopCues() {
    stopStepTimer();
    return notificationScheduler
      .cancelNotifications([STEP_CUE_ID])
      .catch(logger.createErrorHandler('run:cancelCue'));
  }

  async function isRunIndoors() {
    const {activeS} = measureTotals(getRecording());
    return activeS >= MIN_WORKOUT_S && isStationaryRun(await recorder.readPoints(), activeS);
  }

  recorder.registerKind('run', {
    getScreenTarget: () => SCREEN_TARGET,
    async restoreRecording({details, lastFix, resumedAtMs, pausedAtMs, endMs}) {
      startStepTimer();
      const lastActiveMs = lastFix?.timeMs ?? resumedAtMs;
      const isRunning = pausedAtMs === null && endMs === null;
      if (isRunning && clock.getNowMs() - lastActiveMs > MAX_INTERRUPTION_MS) {
        await recorder.updateRecording({
          pausedAtMs: lastActiveMs,
          details: {...details, interruptedAtMs: lastActiveMs},
        });
      }
    },
    trackPoint: (recording, {timeMs, distanceM}) => ({
      details: advanceSteps(recording.details, {activeS: getActiveS(recording, timeMs), distanceM}),
    }),
    async saveOutcome({id, details}) {
      if (details.sessionId) await runtime.training.completePlanSession(details.sessionId, id);
      await stopCues();
    },
  });

  return {
    stopStepTimer,
    isRunIndoors,
    getActiveS: () => measureTotals(getRecording()).activeS,
    pauseRun: recorder.pauseRecording,
    resumeRun: recorder.resumeRecording,

    /** Without `planSession` it is a free run. */
    async startRun({planSession, name}) {
      assertIdle();
      await recorder.requestPermission();
      const details = {
        sessionId: planSession?.id ?? null,
        steps: planSession ? listWorkoutSteps(planSession) : [],
        cursor: INITIAL_STEP_CURSOR,
      };
      await recorder.startRecording({kind: 'run', name, details});
      startStepTimer();
    },

    skipStep() {
      const recording = getRecording();
      const cursor = skipRunStep(recording.details.cursor, measureTotals(recording));
      return recorder.updateRecording({details: {...recording.details, cursor}});
    },

    /** Saves the run and resolves to its activity id. `typedTotals`, `{distanceM, elevGainM}`, apply indoors. */
    async stopRun(typedTotals) {
      const endMs = getRecording().pausedAtMs ?? clock.getNowMs();
      const indoorTotals = typedTotals ?? ((await isRunIndoors()) ? {} : null);
      return (await recorder.finishRecording({endMs, indoorTotals})).id;
    },

    async discardRun() {
      await recorder.discardRecording();
      await stopCues();
      runtime.training.refreshPlan();
    },
  };
}
