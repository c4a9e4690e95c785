import {
  HOUR_MS,
  MINUTE_MS,
  POINTS_PER_STEP,
  computeMedian,
  roundToMultiple,
} from '../../core/index.js';
import {measureStepM, sampleSteps} from '../../track/pointList.js';
import {MIN_START_MS, WEEK_ROLLOVER_MS} from './activityDates.js';

// Longer than a sleep in a multi-day race, and shorter than the time between two days' runs.
export const MAX_PAUSE_MS = 12 * HOUR_MS;
// A shorter interruption on the spot can be a night in a hut.
export const MAX_OVERNIGHT_MS = 48 * HOUR_MS;
const MIN_RUN_MS = 5 * MINUTE_MS;
const SAME_PLACE_RADIUS_M = 100;
const CONTINUOUS_STEP_FACTOR = 3;
const PATH_TOLERANCE = 1.001;
// A clock that is set within this share of the points was wrong until then, not afterwards.
const MAX_UNSET_CLOCK_SHARE = 0.1;

/** Interpolates missing `timesMs` in place, and returns `indexes` from the first to the last timed point. */
export function* fillMissingTimesInSteps(timesMs, indexes) {
  let timedIndex = -1;
  for (let listIndex = 0; listIndex < indexes.length; listIndex++) {
    if (listIndex % POINTS_PER_STEP === 0) yield;
    const index = indexes[listIndex];
    if (Number.isNaN(timesMs[index])) continue;
    for (let between = timedIndex + 1; timedIndex >= 0 && between < index; between++) {
      const stepMs = (timesMs[index] - timesMs[timedIndex]) / (index - timedIndex);
      timesMs[between] = Math.round(timesMs[timedIndex] + stepMs * (between - timedIndex));
    }
    timedIndex = index;
  }
  return indexes.filter(index => !Number.isNaN(timesMs[index]));
}

function* measurePathInSteps(points, indexes) {
  let pathM = 0;
  for (let listIndex = 1; listIndex < indexes.length; listIndex++) {
    pathM += measureStepM(points, indexes[listIndex - 1], indexes[listIndex]) || 0;
    if (listIndex % POINTS_PER_STEP === 0) yield;
  }
  return pathM;
}

/** Sorts `indexes` by time, unless that lengthens the path: then the order is right and the clock is wrong. */
export function* sortByTimeInSteps(points, indexes) {
  const {timesMs} = points;
  let listIndex = 1;
  while (
    listIndex < indexes.length &&
    timesMs[indexes[listIndex]] >= timesMs[indexes[listIndex - 1]]
  )
    listIndex++;
  if (listIndex >= indexes.length) return indexes;
  const sorted = [...indexes].sort((left, right) => timesMs[left] - timesMs[right] || left - right);
  const pathM = yield* measurePathInSteps(points, indexes);
  return (yield* measurePathInSteps(points, sorted)) < PATH_TOLERANCE * pathM ? sorted : indexes;
}

/**
 * Whether the runner just carried on while the time changed by `jumpMs` too much. Another day's run starts
 * elsewhere, or where the first one started. A wrong date or zone is off by whole hours.
 */
function isClockJump(line, {firstIndex, from, to, jumpMs}, usual) {
  const isWholeHours = Math.abs(jumpMs - roundToMultiple(jumpMs, HOUR_MS)) <= usual.intervalMs;
  const isOvernight = jumpMs > 0 && jumpMs < MAX_OVERNIGHT_MS && !isWholeHours;
  if (line.totals) return !(isOvernight && 1000 * line.totals.elapsedTimeS > jumpMs);
  const maxStepM = Math.max(SAME_PLACE_RADIUS_M, CONTINUOUS_STEP_FACTOR * usual.stepM);
  if (isOvernight || measureStepM(line, from, to) > maxStepM) return false;
  const isBackAtStart = measureStepM(line, firstIndex, to) < SAME_PLACE_RADIUS_M;
  return !isBackAtStart || line.timesMs[from] - line.timesMs[firstIndex] < MIN_RUN_MS;
}

/** Shifts the times of `line` in place, so that a jump of its clock within one of `segments` takes no time. */
export function removeClockJumps(line, segments) {
  const {timesMs} = line;
  const pointCount = timesMs.length;
  const usual = {
    stepM: computeMedian(sampleSteps(pointCount, (from, to) => measureStepM(line, from, to))),
    intervalMs: Math.round(
      computeMedian(sampleSteps(pointCount, (from, to) => Math.abs(timesMs[to] - timesMs[from]))),
    ),
  };
  let shiftMs = 0;
  // The shift of the part whose clock is trusted.
  let trustedShiftMs = 0;
  let from = -1;
  for (const indexes of segments) {
    // Only a line with totals is known to continue from one segment to the next.
    if (!line.totals) from = -1;
    for (let listIndex = 0; listIndex < indexes.length; from = indexes[listIndex++]) {
      const to = indexes[listIndex];
      if (shiftMs !== 0) timesMs[to] += shiftMs;
      if (from < 0) continue;
      const durationMs = timesMs[to] - timesMs[from];
      if (durationMs >= 0 && durationMs <= MAX_PAUSE_MS) continue;
      const jumpMs = durationMs - usual.intervalMs;
      if (!isClockJump(line, {firstIndex: indexes[0], from, to, jumpMs}, usual)) continue;
      shiftMs -= jumpMs;
      timesMs[to] -= jumpMs;
      const wasClockWrong =
        from < MAX_UNSET_CLOCK_SHARE * pointCount ||
        timesMs[from] - trustedShiftMs < MIN_START_MS ||
        Math.abs(jumpMs - WEEK_ROLLOVER_MS) < HOUR_MS;
      if (wasClockWrong && jumpMs > 0) trustedShiftMs = shiftMs;
    }
  }
  if (trustedShiftMs === 0) return;
  for (let index = 0; index < pointCount; index++) timesMs[index] -= trustedShiftMs;
}
