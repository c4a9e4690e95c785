// A ferry or bicycle can be slower than a fast runner, so `advanceTravel` lets it pass. A whole recording
// also shows how fast this runner is, and at what heart rate.
import {computeEffortKm, computeMedian, sumBy} from '../core/index.js';
import {measureStepM} from './pointList.js';

const LEGS_PER_STEP = 4096;
const MIN_MOVING_SPEED_M_PER_S = 0.5;
// Someone who walks for the rest of a recording may still be able to run.
export const MIN_OWN_SPEEDS_M_PER_S = {hike: 2, run: 2.8};
const MIN_OWN_S = 600;
const MIN_RIDE_S = 300;
// A red light.
export const MAX_INTERRUPTION_S = 90;
const MIN_GRADE = -0.02;
// Ratios to the runner's own speed, and to their own distance per heartbeat.
const FAST_LEG_RATIO = 1.25;
export const MIN_SPEED_RATIO = 1.4;
const MIN_ECONOMY_RATIO = 1.8;
// There and back. More are repeats.
const MAX_RIDE_COUNT = 2;

function measureLeg(track, fromIndex, toIndex) {
  const {timesMs, elevationsM, heartRatesBpm} = track;
  const durationS = (timesMs[toIndex] - timesMs[fromIndex]) / 1000;
  const distanceM = measureStepM(track, fromIndex, toIndex);
  const riseM = elevationsM ? elevationsM[toIndex] - elevationsM[fromIndex] : 0;
  const speed = distanceM / durationS;
  return {fromIndex, toIndex, durationS, distanceM, riseM, speed, bpm: heartRatesBpm?.[toIndex]};
}

const sumLegs = (legs, name) => sumBy(legs, leg => leg[name]);
const computeMedianBpm = legs => computeMedian(legs.map(leg => leg.bpm).filter(Boolean));

function computeEffortSpeed({distanceM, riseM, durationS}) {
  const totals = {distanceM, elevGainM: Math.max(0, riseM), elevLossM: Math.max(0, -riseM)};
  return (1000 * computeEffortKm(totals)) / durationS;
}

/** The legs of each long stretch that is faster than `minSpeed` but for brief interruptions. */
function listFastStretches(legs, minSpeed) {
  const ranges = [];
  let interruptionS = Infinity;
  legs.forEach(({speed, durationS}, index) => {
    if (speed <= minSpeed) return void (interruptionS += durationS);
    if (interruptionS > MAX_INTERRUPTION_S) ranges.push({startIndex: index});
    ranges.at(-1).endIndex = index + 1;
    interruptionS = 0;
  });
  return ranges
    .map(({startIndex, endIndex}) => legs.slice(startIndex, endIndex))
    .filter(stretch => sumLegs(stretch, 'durationS') >= MIN_RIDE_S);
}

/** Whether a stretch is too fast for a runner with the effort speed `ownSpeed`. */
export function isSlowRide({distanceM, durationS, riseM}, ownSpeed, heartRateRatio = 1) {
  const speedRatio = distanceM / durationS / ownSpeed;
  return (
    durationS >= MIN_RIDE_S &&
    riseM > MIN_GRADE * distanceM &&
    speedRatio >= MIN_SPEED_RATIO &&
    speedRatio / heartRateRatio >= MIN_ECONOMY_RATIO
  );
}

function isRide(stretch, own) {
  const [distanceM, durationS, riseM] = ['distanceM', 'durationS', 'riseM'].map(name =>
    sumLegs(stretch, name),
  );
  const heartRateRatio = (own.bpm && computeMedianBpm(stretch) / own.bpm) || 1;
  return isSlowRide({distanceM, durationS, riseM}, own.speed, heartRateRatio);
}

/**
 * The stretches of `track`, an activity of `kind`, that are too fast for its runner, each `{reason,
 * fromIndex, toIndex}`. Speed is measured between the points `fixIndexes`.
 */
export function* findSlowRidesInSteps(track, fixIndexes, kind) {
  const legs = [];
  for (let index = 1; index < fixIndexes.length; index++) {
    legs.push(measureLeg(track, fixIndexes[index - 1], fixIndexes[index]));
    if (index % LEGS_PER_STEP === 0) yield;
  }
  const minOwnSpeed = MIN_OWN_SPEEDS_M_PER_S[kind] ?? MIN_OWN_SPEEDS_M_PER_S.run;
  const movingLegs = legs.filter(leg => leg.speed >= MIN_MOVING_SPEED_M_PER_S);
  // The lower quartile is on foot even if a ride takes most of the time.
  const slowSpeed = Float64Array.from(movingLegs, leg => leg.speed).sort()[movingLegs.length >> 2];
  const stretches = listFastStretches(legs, FAST_LEG_RATIO * Math.max(minOwnSpeed, slowSpeed ?? 0));
  if (stretches.length === 0) return [];
  yield;

  const fastLegs = new Set(stretches.flat());
  const ownLegs = movingLegs.filter(leg => !fastLegs.has(leg));
  if (sumLegs(ownLegs, 'durationS') < MIN_OWN_S) return [];
  const own = {
    speed: Math.max(minOwnSpeed, computeMedian(ownLegs.map(computeEffortSpeed))),
    bpm: computeMedianBpm(ownLegs),
  };
  const rides = stretches.filter(stretch => isRide(stretch, own));
  return (rides.length > MAX_RIDE_COUNT ? [] : rides).map(stretch => ({
    reason: 'vehicle',
    fromIndex: stretch[0].fromIndex,
    toIndex: stretch.at(-1).toIndex,
  }));
}
