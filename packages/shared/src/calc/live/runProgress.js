import {computePaceSPerKm} from '../core/effort.js';

const PACE_WINDOW_MS = 30_000;
// Slower than this, at 55 minutes per km, is standing still.
const MIN_SPEED_M_PER_S = 0.3;

/** The current step, with the active time and distance at which it began. */
export const INITIAL_STEP_CURSOR = {stepIndex: 0, fromS: 0, fromM: 0};

/** What remains of `step`: `remainingS` if it is timed, else `remainingM`, and the `fraction` done. */
export function measureRunStep(step, {fromS, fromM}, {activeS, distanceM}) {
  if (step.durationS == null) {
    const doneM = distanceM - fromM;
    return {remainingM: step.distanceM - doneM, fraction: doneM / step.distanceM};
  }
  const doneS = activeS - fromS;
  return {remainingS: step.durationS - doneS, fraction: doneS / step.durationS};
}

export const skipRunStep = ({stepIndex}, {activeS, distanceM}) => ({
  stepIndex: stepIndex + 1,
  fromS: activeS,
  fromM: distanceM,
});

/** Moves `cursor` past every step that `totals` complete. Returns the same object if there is none. */
export function advanceWorkoutSteps(steps, cursor, totals) {
  const step = steps[cursor.stepIndex];
  if (!step || measureRunStep(step, cursor, totals).fraction < 1) return cursor;
  // A timed step ends on schedule, even if the app noticed late.
  const activeS = step.durationS == null ? totals.activeS : cursor.fromS + step.durationS;
  return advanceWorkoutSteps(steps, skipRunStep(cursor, {...totals, activeS}), totals);
}

/** Seconds per km, or null when standing still. */
export const computeMovingPace = (distanceM, durationS) =>
  durationS > 0 && distanceM >= MIN_SPEED_M_PER_S * durationS
    ? computePaceSPerKm(durationS, distanceM)
    : null;

/** The pace over the last half minute of the recorded `points`, within their last segment. */
export function computeCurrentPace(points, nowMs) {
  const last = points.at(-1);
  if (!last || nowMs - last.timeMs > PACE_WINDOW_MS) return null;
  const first =
    points.findLast(
      point => point.isSegmentStart || last.timeMs - point.timeMs >= PACE_WINDOW_MS,
    ) ?? points[0];
  return computeMovingPace(last.distanceM - first.distanceM, (last.timeMs - first.timeMs) / 1000);
}
