// A device records on the beat of a clock, and its speed is noisy. A route planner puts its points at the
// bends of the path and computes their times, so its intervals are irregular while its speed is smooth.
import {computeMedian, interpolateSeries} from '../../core/index.js';

// Programs that only plan. Those that also record, such as Komoot, are told by their times.
const PLANNER_PATTERN =
  /trace ?de ?trail|plotaroute|openrunner|brouter|graphhopper|openrouteservice|route ?planner|gpsies|onthegomap|calculitineraires/i;

const MAX_SAMPLE_COUNT = 2000;
const MIN_SAMPLE_COUNT = 20;
// An interval is irregular if it differs from the one before by this factor.
const IRREGULAR_FACTOR = 1.2;
const MIN_IRREGULAR_SHARE = 0.4;
const MAX_PLANNED_SPEED_FACTOR = 1.1;
// A watch's "smart recording" is irregular too, but in whole seconds and never slower than this.
const MAX_DEVICE_INTERVAL_MS = 12_000;
const MIN_COMPUTED_INTERVAL_SHARE = 0.15;
// No runner's tenths of a route are all within this factor of each other.
const MAX_CONSTANT_PACE_FACTOR = 1.005;

const computeFactor = (left, right) => Math.max(left / right, right / left);

function hasConstantPace({timesMs, distancesM}) {
  const getTimeMs = tenths =>
    interpolateSeries(distancesM, timesMs, (tenths / 10) * distancesM.at(-1));
  const durationsMs = Array.from(
    {length: 10},
    (_, index) => getTimeMs(index + 1) - getTimeMs(index),
  );
  return Math.max(...durationsMs) < MAX_CONSTANT_PACE_FACTOR * Math.min(...durationsMs);
}

function hasComputedTimes(track) {
  const {timesMs, distancesM} = track;
  const speedFactors = [];
  let sampleCount = 0;
  let computedIntervalCount = 0;
  const stride = Math.ceil(timesMs.length / MAX_SAMPLE_COUNT);
  for (let index = 2; index < timesMs.length; index += stride) {
    const [previousMs, intervalMs] = [index - 1, index].map(to => timesMs[to] - timesMs[to - 1]);
    const [previousM, stepM] = [index - 1, index].map(to => distancesM[to] - distancesM[to - 1]);
    sampleCount++;
    if (intervalMs % 1000 !== 0 || intervalMs > MAX_DEVICE_INTERVAL_MS) computedIntervalCount++;
    const isMoving = previousMs * intervalMs * previousM * stepM > 0;
    if (isMoving && computeFactor(previousMs, intervalMs) > IRREGULAR_FACTOR) {
      speedFactors.push(computeFactor(previousM / previousMs, stepM / intervalMs));
    }
  }
  return (
    sampleCount >= MIN_SAMPLE_COUNT &&
    speedFactors.length >= MIN_IRREGULAR_SHARE * sampleCount &&
    (computedIntervalCount >= MIN_COMPUTED_INTERVAL_SHARE * sampleCount ||
      hasConstantPace(track)) &&
    computeMedian(speedFactors) < MAX_PLANNED_SPEED_FACTOR
  );
}

/** Whether the times of `track` look invented. `creator` names the program that wrote its file. */
export function isPlannedRoute(track, {creator, deviceName}) {
  if (!track?.lats || track.heartRatesBpm || deviceName) return false;
  return PLANNER_PATTERN.test(creator ?? '') || hasComputedTimes(track);
}
