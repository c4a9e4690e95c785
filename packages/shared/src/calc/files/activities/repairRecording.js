// Puts the points of a recording in order of time, without outliers, repeated periods or clock jumps.
import {METRES_PER_DEGREE, POINTS_PER_STEP, computeMedian, sumBy} from '../../core/index.js';
import {
  clearNullIslandPositions,
  hasPosition,
  listSegmentIndexes,
  measureStepM,
  sampleSteps,
  selectSegmentsInSteps,
} from '../../track/pointList.js';
import {removeOutliersInSteps} from '../../track/removeOutliers.js';
import {FILE_LIMITS, createComplexityError} from '../fileLimits.js';
import {
  MAX_OVERNIGHT_MS,
  MAX_PAUSE_MS,
  fillMissingTimesInSteps,
  removeClockJumps,
  sortByTimeInSteps,
} from './repairTimes.js';

const MIN_JUMP_M = 50;
const MIN_JUMP_SPEED_M_PER_S = 12.5;
const JUMP_SPEED_FACTOR = 4;
// Of a high-speed train.
const MAX_VEHICLE_SPEED_M_PER_S = 100;
const MAX_STRAY_POINT_COUNT = 3;

const measureSpeed = (points, from, to) =>
  (1000 * measureStepM(points, from, to)) / Math.abs(points.timesMs[to] - points.timesMs[from]);

/**
 * A jump is a step back in time, a pause beyond MAX_PAUSE_MS, or far faster than the rest of the recording.
 * The limit is relative, so that a ride keeps its real speed and is not trimmed into a plausible run.
 */
function createJumpPredicate(points) {
  const {lats, lons, timesMs} = points;
  const speeds = sampleSteps(lats.length, (from, to) => measureSpeed(points, from, to));
  const maxSpeed = Math.max(MIN_JUMP_SPEED_M_PER_S, JUMP_SPEED_FACTOR * computeMedian(speeds));

  return function isJump(from, to) {
    const durationMs = timesMs[to] - timesMs[from];
    if (durationMs < 0 || durationMs > MAX_PAUSE_MS) return true;
    const maxStepM = MIN_JUMP_M + (maxSpeed * durationMs) / 1000;
    const latM = (lats[to] - lats[from]) * METRES_PER_DEGREE;
    const maxLonM = (lons[to] - lons[from]) * METRES_PER_DEGREE;
    return (
      latM * latM + maxLonM * maxLonM > maxStepM * maxStepM &&
      measureStepM(points, from, to) > maxStepM
    );
  };
}

/** Points without a position are not compared, so that they cannot hide a jump between the others. */
function* removeStrayPointsInSteps(points, indexes, isJump, hasMissingPositions) {
  const positioned = hasMissingPositions ? indexes.filter(index => hasPosition(points, index)) : [];
  if (positioned.length === 0) return yield* removeOutliersInSteps(indexes, {isJump});
  const kept = yield* removeOutliersInSteps(positioned, {isJump});
  if (kept.length === positioned.length) return indexes;
  const keptSet = new Set(kept);
  return indexes.filter(index => keptSet.has(index) || !hasPosition(points, index));
}

/** A fast step beside one of a similar speed is a vehicle's. It stays, to be reported as a ride. */
function isVehicleStep(points, indexes, listIndex) {
  const [before, speed, after] = [-1, 0, 1].map(offset =>
    measureSpeed(points, indexes[listIndex + offset - 1], indexes[listIndex + offset]),
  );
  return (
    points.timesMs[indexes[listIndex]] > points.timesMs[indexes[listIndex - 1]] &&
    speed > MIN_JUMP_SPEED_M_PER_S &&
    speed < MAX_VEHICLE_SPEED_M_PER_S &&
    [before, after].some(other => other > speed / 2 && other < speed * 2)
  );
}

function* splitAtJumpsInSteps(points, indexes, isJump) {
  const segments = [];
  let startListIndex = 0;
  for (let listIndex = 1; listIndex <= indexes.length; listIndex++) {
    if (
      listIndex === indexes.length ||
      (isJump(indexes[listIndex - 1], indexes[listIndex]) &&
        !isVehicleStep(points, indexes, listIndex))
    ) {
      segments.push(indexes.slice(startListIndex, listIndex));
      startListIndex = listIndex;
    }
    if (listIndex % POINTS_PER_STEP === 0) yield;
  }
  return segments;
}

/** Sorts segments by start time, and drops the points that repeat a period already covered. */
function orderSegments(segments, timesMs) {
  let coveredUntilMs = -Infinity;
  return segments
    .sort((left, right) => timesMs[left[0]] - timesMs[right[0]])
    .map(indexes => {
      const endMs = timesMs[indexes.at(-1)];
      if (endMs <= coveredUntilMs) return [];
      const firstListIndex = indexes.findIndex(index => timesMs[index] >= coveredUntilMs);
      coveredUntilMs = endMs;
      return indexes.slice(firstListIndex);
    })
    .filter(indexes => indexes.length > 0);
}

/** The segments of each activity. Joining several would give a long run that never happened. */
function groupByActivity(orderedSegments, {timesMs, totals}) {
  const maxPauseMs = totals ? MAX_OVERNIGHT_MS : MAX_PAUSE_MS;
  const groups = [];
  let endMs = -Infinity;
  for (const indexes of orderedSegments) {
    if (timesMs[indexes[0]] - endMs > maxPauseMs) groups.push([]);
    groups.at(-1).push(indexes);
    endMs = timesMs[indexes.at(-1)];
  }
  return groups.length > 1
    ? groups.filter(group => countPoints(group) > MAX_STRAY_POINT_COUNT)
    : groups;
}

const countPoints = segments => sumBy(segments, indexes => indexes.length);

/** One point list for each activity in `line`, whose series it modifies. A line with `totals` has at most one. */
export function* repairRecordingInSteps(line) {
  clearNullIslandPositions(line);
  const {timesMs} = line;
  const isJump = createJumpPredicate(line);
  const hasMissingTimes = timesMs.includes(NaN);
  const hasMissingPositions = line.lats.includes(NaN);
  const keptSegments = [];
  for (const segment of listSegmentIndexes(line)) {
    yield;
    const timed = hasMissingTimes ? yield* fillMissingTimesInSteps(timesMs, segment) : segment;
    const sorted = yield* sortByTimeInSteps(line, timed);
    keptSegments.push(yield* removeStrayPointsInSteps(line, sorted, isJump, hasMissingPositions));
  }
  removeClockJumps(line, keptSegments);
  const parts = [];
  for (const indexes of keptSegments) parts.push(yield* splitAtJumpsInSteps(line, indexes, isJump));

  const groups = groupByActivity(orderSegments(parts.flat(), timesMs), line);
  if (line.totals) groups.sort((left, right) => countPoints(right) - countPoints(left)).splice(1);
  if (groups.length > FILE_LIMITS.maxLineCount) throw createComplexityError('maxLineCount');
  const recordings = [];
  for (const segments of groups) recordings.push(yield* selectSegmentsInSteps(line, segments));
  return recordings;
}
