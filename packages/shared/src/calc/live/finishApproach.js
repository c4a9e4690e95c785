// Finds the first arrival at the finish line. The real line can be some way from the end of the course
// file, so the arrival is the earlier of reaching that end and ceasing to race just before it.
import {MINUTE_MS, computeDistanceM} from '../core/index.js';
import {ARRIVAL_RADIUS_M} from './stationVisits.js';

const FINISH_AREA_M = 200;
const APPROACH_M = 700;
const STEP_M = 20;
const SPEED_SMOOTHING = 0.15;
const EFFORT_PER_GRADE_PCT = 0.08;
// Shares of the approach speed that still count as racing, before and after the end of the course.
const MIN_SPEED_SHARES = {before: 0.5, after: 0.7};
const MIN_PAUSE_MS = 40_000;
const MIN_REST_MS = 3 * MINUTE_MS;

/**
 * `anchor` is the end of the last step and `raced` that of the last one at racing speed. `otherTimeMs` is
 * a second instant that may be the finish. `isRunningOn` holds while racing continues beyond the end.
 */
const createApproach = sample => ({
  anchor: sample,
  raced: sample,
  speedMPerS: null,
  otherTimeMs: null,
  isRunningOn: false,
});

const measureSpeed = (stepM, from, to) => (1000 * stepM) / (to.timeMs - from.timeMs);

/** The time since `raced` beyond what one step at the lowest racing speed takes. */
const measurePauseMs = ({raced, speedMPerS}, timeMs) =>
  timeMs - raced.timeMs - (speedMPerS ? (1000 * STEP_M) / speedMPerS : 0);

function advanceBeforeLine(approach, sample, gradePct) {
  const {anchor, raced} = approach;
  const stepM = anchor.remainingM - sample.remainingM;
  if (stepM < STEP_M) return approach;
  const stepSpeed = measureSpeed(stepM, anchor, sample);
  const flatSpeed = stepSpeed * (1 + EFFORT_PER_GRADE_PCT * Math.max(0, gradePct));
  const speedMPerS = approach.speedMPerS ?? stepSpeed;
  const minShare = MIN_SPEED_SHARES[sample.remainingM < 0 ? 'after' : 'before'];
  if (flatSpeed < minShare * speedMPerS && sample.remainingM <= FINISH_AREA_M)
    return {...approach, anchor: sample};
  const hasPaused =
    raced.remainingM <= FINISH_AREA_M && measurePauseMs(approach, sample.timeMs) >= MIN_PAUSE_MS;
  return {
    ...approach,
    anchor: sample,
    raced: sample,
    speedMPerS: speedMPerS + SPEED_SMOOTHING * (stepSpeed - speedMPerS),
    otherTimeMs: approach.otherTimeMs ?? (hasPaused ? raced.timeMs : null),
  };
}

function advanceAfterLine(approach, sample) {
  const {anchor, speedMPerS, isRunningOn} = approach;
  const stepM = computeDistanceM(anchor.lat, anchor.lon, sample.lat, sample.lon);
  if (!isRunningOn || stepM < 2 * STEP_M) return approach;
  return measureSpeed(stepM, anchor, sample) >= MIN_SPEED_SHARES.after * speedMPerS
    ? {...approach, anchor: sample, raced: sample}
    : {...approach, isRunningOn: false};
}

/**
 * The `approach` and `finishArrival` of a progress after `point`. `finishArrival` is `{timeMs, distanceM,
 * isEstimated}`, with the distance run; it is estimated if the last metres have no fixes. Without a course
 * there is no arrival, and the approach continues beyond the race's distance.
 */
export function advanceFinish(previous, {profile, point, progressM}) {
  const {timeMs, lat, lon, distanceM} = point;
  const sample = {timeMs, lat, lon, distanceM, remainingM: profile.distanceM - progressM};
  if (previous.finishArrival)
    return {approach: previous.approach && advanceAfterLine(previous.approach, sample)};
  if (sample.remainingM > APPROACH_M) return {approach: null};

  const approach = previous.approach
    ? advanceBeforeLine(previous.approach, sample, profile.getPointAt(progressM).gradePct)
    : createApproach(sample);
  const isAtEnd = sample.remainingM <= ARRIVAL_RADIUS_M;
  const pauseMs = measurePauseMs(approach, timeMs);
  const isResting = sample.remainingM <= FINISH_AREA_M && pauseMs >= MIN_REST_MS;
  if (!profile.hasCourse || (!isAtEnd && !isResting)) return {approach};
  const hasStopped = approach.raced.remainingM <= FINISH_AREA_M && pauseMs >= MIN_PAUSE_MS;
  const arrival = hasStopped ? approach.raced : sample;
  const isUnseen = timeMs - previous.timeMs > MINUTE_MS || approach.speedMPerS === null;
  return {
    approach: {...approach, anchor: sample, raced: arrival, isRunningOn: !hasStopped && !isUnseen},
    finishArrival: {
      timeMs: arrival.timeMs,
      distanceM: arrival.distanceM,
      isEstimated: isUnseen || (!hasStopped && pauseMs >= MIN_REST_MS),
    },
  };
}

/**
 * The finish of a runner who presses Finish at `nowMs`, as `{timeMs, otherTimeMs, isEstimated}`, or null
 * outside the finish area.
 */
export function selectFinish({approach, finishArrival, timeMs: lastFixMs}, nowMs) {
  if (!finishArrival && !(approach?.anchor.remainingM <= FINISH_AREA_M)) return null;
  if (!approach) return {timeMs: finishArrival.timeMs, otherTimeMs: null, isEstimated: false};
  const isRacing =
    (approach.isRunningOn || !finishArrival) && measurePauseMs(approach, nowMs) < MIN_PAUSE_MS / 2;
  const racedMs = isRacing ? nowMs : approach.raced.timeMs;
  if (!finishArrival) {
    const isEstimated = approach.speedMPerS === null || nowMs - lastFixMs > MINUTE_MS;
    return {timeMs: racedMs, otherTimeMs: approach.otherTimeMs, isEstimated};
  }
  const hasRunOn =
    approach.raced.distanceM - finishArrival.distanceM > FINISH_AREA_M + ARRIVAL_RADIUS_M;
  return {
    timeMs: hasRunOn ? finishArrival.timeMs : racedMs,
    otherTimeMs: approach.otherTimeMs ?? (hasRunOn ? racedMs : null),
    isEstimated: Boolean(finishArrival.isEstimated),
  };
}

/** Whether the fixes ended during the approach, and its speed leads to the line at about `nowMs`. */
export function isFinishDue({approach, timeMs: lastFixMs}, nowMs) {
  if (!approach?.speedMPerS || nowMs - lastFixMs < MINUTE_MS) return false;
  const {timeMs, remainingM} = approach.raced;
  return Math.abs(nowMs - timeMs - (1000 * remainingM) / approach.speedMPerS) < MINUTE_MS;
}

/** `selectFinish` without a course, where only the end of racing speed marks the line. */
export function selectFinishBySpeed({approach, furthest}, nowMs) {
  const endMs = nowMs - furthest.timeMs > MINUTE_MS ? furthest.timeMs : nowMs;
  const hasWalkedOn =
    approach?.raced.remainingM <= FINISH_AREA_M && endMs - approach.raced.timeMs > MINUTE_MS;
  return hasWalkedOn
    ? {timeMs: approach.otherTimeMs ?? approach.raced.timeMs, otherTimeMs: endMs}
    : {timeMs: endMs, otherTimeMs: approach?.otherTimeMs ?? null};
}
