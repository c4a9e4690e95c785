import {HOUR_MS, MINUTE_MS, roundToMultiple} from '../core/index.js';

export const START_TOLERANCE_MS = 5 * MINUTE_MS;
const DISTANCE_TOLERANCE = 0.1;
const MIN_OVERLAP_SHARE = 0.8;
const MIN_SIMILAR_OVERLAP_SHARE = 0.5;
// A watch left paused for hours must not absorb the workouts recorded during the pause.
const MAX_ELAPSED_TO_MOVING_RATIO = 2;

export const MAX_ZONE_DIFFERENCE_MS = 19 * HOUR_MS;
const ZONE_STEP_MS = 15 * MINUTE_MS;
const SAME_FILE_TOLERANCE = 0.005;
// Each service derives moving time by its own rule.
const MOVING_TIME_TOLERANCE = 0.25;

export function createInterval(activity) {
  const {startAt, movingTimeS, elapsedTimeS} = activity;
  const startMs = Date.parse(startAt);
  const durationS = Math.min(
    elapsedTimeS || movingTimeS,
    movingTimeS * MAX_ELAPSED_TO_MOVING_RATIO,
  );
  return {activity, startMs, endMs: startMs + (durationS || 0) * 1000};
}

export function hasSimilarDistance(left, right) {
  return (
    Math.abs(left.distanceM - right.distanceM) <=
    DISTANCE_TOLERANCE * Math.max(left.distanceM, right.distanceM)
  );
}

/** Whether two intervals record one workout. Overlap is measured against the shorter interval. */
export function isSameWorkout(left, right) {
  if ((left.activity.kind === 'strength') !== (right.activity.kind === 'strength')) return false;
  const overlapMs = Math.min(left.endMs, right.endMs) - Math.max(left.startMs, right.startMs);
  const durationsMs = [left.endMs - left.startMs, right.endMs - right.startMs];
  // Short repeats, each saved on its own, also have similar starts and distances, but do not overlap.
  const hasSimilarStart =
    Math.abs(left.startMs - right.startMs) <= START_TOLERANCE_MS &&
    overlapMs >= MIN_SIMILAR_OVERLAP_SHARE * Math.min(...durationsMs);
  if (hasSimilarStart && hasSimilarDistance(left.activity, right.activity)) return true;
  // Identical starts within one source are a default time, not a measurement, and prove no overlap.
  const hasDefaultStart =
    left.startMs === right.startMs && left.activity.source === right.activity.source;
  const baseMs = hasDefaultStart ? Math.max(...durationsMs) : Math.min(...durationsMs);
  return overlapMs > 0 && overlapMs >= MIN_OVERLAP_SHARE * baseMs;
}

/** Whether two activities are equal but for starts that differ by the offset between two time zones. */
export function isSameWorkoutInOtherZone(left, right) {
  const offsetMs = Math.abs(Date.parse(left.startAt) - Date.parse(right.startAt));
  return (
    offsetMs <= MAX_ZONE_DIFFERENCE_MS &&
    Math.abs(offsetMs - roundToMultiple(offsetMs, ZONE_STEP_MS)) <= MINUTE_MS &&
    Math.abs(left.distanceM - right.distanceM) <= SAME_FILE_TOLERANCE * left.distanceM &&
    Math.abs(left.movingTimeS - right.movingTimeS) <= MOVING_TIME_TOLERANCE * left.movingTimeS
  );
}
