import {CodedError} from '../../CodedError.js';
import {
  HOUR_MS,
  METRES_PER_DEGREE,
  POINTS_PER_STEP,
  computeDistanceM,
  computeMedian,
  runSteps,
  scaleSteps,
  sumBy,
} from '../core/index.js';
import {listSegmentIndexes, mapSegmentsInSteps, selectSegmentsInSteps} from '../gpx/pointList.js';
import {XML_TIME_SHARE, readGpxInSteps} from '../gpx/readGpx.js';
import {removeOutliersInSteps} from '../gpx/removeOutliers.js';
import {buildTrackInSteps} from './buildTrack.js';

const MIN_JUMP_M = 50;
const MIN_JUMP_SPEED_M_PER_S = 12.5;
const JUMP_SPEED_FACTOR = 4;
const SPEED_SAMPLE_COUNT = 200;
// Longer than a sleep in a multi-day race, and shorter than the time between two days' runs.
const MAX_PAUSE_MS = 12 * HOUR_MS;
const MAX_STRAY_POINT_COUNT = 3;

/** Interpolates missing `timesMs` in place, and returns `indexes` from the first to the last timed point. */
function* fillMissingTimesInSteps(timesMs, indexes) {
  let timedIndex = -1;
  for (let listIndex = 0; listIndex < indexes.length; listIndex++) {
    if (listIndex % POINTS_PER_STEP === 0) yield listIndex / indexes.length;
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

/**
 * A jump is a step back in time, a pause beyond MAX_PAUSE_MS, or far faster than the rest of the recording. The limit
 * is relative, so that a ride keeps its real speed and is not trimmed into a plausible run.
 */
function createJumpPredicate({lats, lons, timesMs}) {
  const measureStepM = (from, to) => computeDistanceM(lats[from], lons[from], lats[to], lons[to]);
  const speeds = [];
  const stride = Math.ceil(lats.length / SPEED_SAMPLE_COUNT);
  for (let index = 1; index < lats.length; index += stride) {
    const durationMs = timesMs[index] - timesMs[index - 1];
    if (durationMs > 0) speeds.push((1000 * measureStepM(index - 1, index)) / durationMs);
  }
  const maxSpeed = Math.max(MIN_JUMP_SPEED_M_PER_S, JUMP_SPEED_FACTOR * computeMedian(speeds));

  return function isJump(from, to) {
    const durationMs = timesMs[to] - timesMs[from];
    if (durationMs < 0 || durationMs > MAX_PAUSE_MS) return true;
    const maxStepM = MIN_JUMP_M + (maxSpeed * durationMs) / 1000;
    const upperBoundDegrees = Math.abs(lats[to] - lats[from]) + Math.abs(lons[to] - lons[from]);
    return upperBoundDegrees * METRES_PER_DEGREE > maxStepM && measureStepM(from, to) > maxStepM;
  };
}

function* splitAtJumpsInSteps(indexes, isJump) {
  const segments = [];
  let startListIndex = 0;
  for (let listIndex = 1; listIndex <= indexes.length; listIndex++) {
    if (listIndex === indexes.length || isJump(indexes[listIndex - 1], indexes[listIndex])) {
      segments.push(indexes.slice(startListIndex, listIndex));
      startListIndex = listIndex;
    }
    if (listIndex % POINTS_PER_STEP === 0) yield listIndex / indexes.length;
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
      const firstPosition = indexes.findIndex(index => timesMs[index] >= coveredUntilMs);
      coveredUntilMs = endMs;
      return indexes.slice(firstPosition);
    })
    .filter(indexes => indexes.length > 0);
}

/** The segments of the file's one activity. Joining several would give a long run that never happened. */
function selectActivitySegments(orderedSegments, timesMs) {
  const groups = [];
  let endMs = -Infinity;
  for (const indexes of orderedSegments) {
    if (timesMs[indexes[0]] - endMs > MAX_PAUSE_MS) groups.push([]);
    groups.at(-1).push(indexes);
    endMs = timesMs[indexes.at(-1)];
  }
  if (groups.length <= 1) return orderedSegments;
  const activities = groups.filter(
    group => sumBy(group, indexes => indexes.length) > MAX_STRAY_POINT_COUNT,
  );
  if (activities.length === 1) return activities[0];
  throw new CodedError('gpxSeveralActivities', `A pause exceeds ${MAX_PAUSE_MS} ms.`);
}

function* buildRecordedTrackInSteps(points) {
  const timedSegments = yield* scaleSteps(
    mapSegmentsInSteps(listSegmentIndexes(points), indexes =>
      fillMissingTimesInSteps(points.timesMs, indexes),
    ),
    0,
    0.15,
  );
  const isJump = createJumpPredicate(points);
  function* splitSegmentInSteps(indexes) {
    const keptIndexes = yield* scaleSteps(removeOutliersInSteps(indexes, isJump), 0, 0.5);
    return yield* scaleSteps(splitAtJumpsInSteps(keptIndexes, isJump), 0.5, 1);
  }
  const parts = yield* scaleSteps(
    mapSegmentsInSteps(timedSegments, splitSegmentInSteps),
    0.15,
    0.45,
  );
  const segments = selectActivitySegments(
    orderSegments(parts.flat(), points.timesMs),
    points.timesMs,
  );
  const recorded = yield* scaleSteps(selectSegmentsInSteps(points, segments), 0.45, 0.6);
  const hasDuration = recorded.timesMs.at(-1) > recorded.timesMs[0];
  if (points.isRoute || !hasDuration) {
    throw new CodedError('gpxNoTimestamps', 'Fewer than 2 track points have distinct times.');
  }
  return yield* scaleSteps(buildTrackInSteps(recorded), 0.6, 1);
}

export function* parseRecordingInSteps(bytes) {
  const readingSteps = readGpxInSteps(bytes, {shouldReadTimes: true});
  const points = yield* scaleSteps(readingSteps, 0, XML_TIME_SHARE);
  const track = yield* scaleSteps(buildRecordedTrackInSteps(points), XML_TIME_SHARE, 1);
  return {name: points.name, type: points.type, track};
}

/**
 * Reads the recorded activity in the GPX file `bytes` as `{name, type, track}`. `name` and `type` are
 * the file's own text or null. Throws a CodedError that names the cause.
 */
export const parseRecording = bytes => runSteps(parseRecordingInSteps(bytes));
