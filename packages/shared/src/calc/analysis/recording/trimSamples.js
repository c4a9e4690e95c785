import {clampNumber, computeDistanceM} from '../../core/index.js';
import {MAX_RUNNING_SPEED_M_PER_S} from '../../live/createPaceModel.js';

// Shares of the race's distance or time that can be a measuring error or a small typing one.
export const NEGLIGIBLE_SHARE = 0.03;

const ENDPOINT_ERROR_WEIGHT = 2;
const LINE_RADIUS_M = 50;
// A halt within this distance of the first point is the wait behind the start line.
const START_AREA_M = 200;
const NEARBY_SAMPLE_COUNT = 8;
const MIN_RACING_SPEED_SHARE = 0.75;

/** Faster intervals are a vehicle's, and add no distance. */
function accumulateRunDistances(samples) {
  let totalM = 0;
  return samples.map((sample, index) => {
    const previous = samples[index - 1] ?? sample;
    const stepM = sample.distanceM - previous.distanceM;
    if (stepM <= MAX_RUNNING_SPEED_M_PER_S * (sample.timeS - previous.timeS)) totalM += stepM;
    return totalM;
  });
}

/** The distance from `sample` to the start (`direction` -1) or the finish (1), or null if that is unknown. */
function measureLineOffsetM({lat, lon}, direction, {course, isFinished}) {
  if (!course || lat === null || (direction > 0 && !isFinished)) return null;
  const index = direction < 0 ? 0 : -1;
  return computeDistanceM(lat, lon, course.lats.at(index), course.lons.at(index));
}

/** The indexes around `elapsedS` that cover the most distance and best join the start and the finish. */
function findWindow(samples, runM, outcome) {
  const lastStartS = samples.at(-1).timeS - outcome.elapsedS;
  let best = null;
  for (let fromIndex = 0, toIndex = 0; samples[fromIndex].timeS <= lastStartS; fromIndex++) {
    const endS = samples[fromIndex].timeS + outcome.elapsedS;
    while (toIndex < samples.length - 1 && samples[toIndex].timeS < endS) toIndex++;
    const errorM =
      measureLineOffsetM(samples[fromIndex], -1, outcome) +
      measureLineOffsetM(samples[toIndex], 1, outcome);
    const score = runM[toIndex] - runM[fromIndex] - ENDPOINT_ERROR_WEIGHT * errorM;
    if (!best || score > best.score) best = {score, indexes: [fromIndex, toIndex]};
  }
  return best?.indexes;
}

/** The furthest index from `edgeIndex` in `direction` up to which the runner was still racing. */
function followRacePace(samples, runM, edgeIndex, direction, outcome) {
  function measureSpeed(index, offset) {
    const otherIndex = clampNumber(index + offset * direction, 0, samples.length - 1);
    return (runM[otherIndex] - runM[index]) / (samples[otherIndex].timeS - samples[index].timeS);
  }
  const minSpeed = MIN_RACING_SPEED_SHARE * measureSpeed(edgeIndex, -NEARBY_SAMPLE_COUNT);
  const isRacing = index =>
    (measureLineOffsetM(samples[index], direction, outcome) ?? Infinity) > LINE_RADIUS_M &&
    Math.max(measureSpeed(index, 1), measureSpeed(index, 3)) > minSpeed;
  let index = edgeIndex;
  while (isRacing(index)) index += direction;
  return index;
}

function findMotionIndexes(samples) {
  const isInMotion = (sample, index) => index > 0 && sample.kind !== 'stop';
  return [Math.max(0, samples.findIndex(isInMotion) - 1), samples.findLastIndex(isInMotion)];
}

function isNearHalt(samples, index) {
  const nearby = samples.slice(
    Math.max(0, index - NEARBY_SAMPLE_COUNT),
    index + NEARBY_SAMPLE_COUNT,
  );
  return index === 0 || index === samples.length - 1 || nearby.some(({kind}) => kind === 'stop');
}

/** The indexes of a finish. They exceed `window` where that cuts the race short, as a mistyped time does. */
function widenWindow(samples, runM, window, outcome) {
  const measureError = ([fromIndex, toIndex]) =>
    Math.abs((runM[toIndex] - runM[fromIndex]) / outcome.distanceM - 1);
  const isCut = (index, side) =>
    (measureLineOffsetM(samples[index], side || -1, outcome) ?? Infinity) > START_AREA_M &&
    !isNearHalt(samples, index);
  const whole = findMotionIndexes(samples);
  if (window.some(isCut) && measureError(whole) < measureError(window) - NEGLIGIBLE_SHARE)
    return whole;
  const widened = window.map((index, side) =>
    followRacePace(samples, runM, index, side || -1, outcome),
  );
  return measureError(widened) < measureError(window) + NEGLIGIBLE_SHARE / 2 ? widened : window;
}

function selectRace(samples, outcome) {
  const sliceSamples = ([fromIndex, toIndex]) => samples.slice(fromIndex, toIndex + 1);
  if (!outcome.elapsedS) return sliceSamples(findMotionIndexes(samples));
  const runM = accumulateRunDistances(samples);
  const window = findWindow(samples, runM, outcome);
  if (!window) return samples;
  const selected = sliceSamples(window);
  const widened = outcome.isFinished && sliceSamples(widenWindow(samples, runM, window, outcome));
  if (widened.length > selected.length) return widened;
  return [
    ...selected.slice(0, -1),
    {...selected.at(-1), timeS: selected[0].timeS + outcome.elapsedS},
  ];
}

/**
 * Removes what was recorded before the start line and after the race. `outcome` is `{course, isFinished,
 * distanceM, elapsedS}`. The remainder lasts longer than `elapsedS` if the recorded race did.
 */
export function trimSamples(samples, outcome) {
  const selected = selectRace(samples, outcome);
  const waitIndex = selected.findLastIndex(
    ({kind, distanceM}) => kind === 'stop' && distanceM - selected[0].distanceM <= START_AREA_M,
  );
  return selected.slice(Math.max(0, waitIndex));
}
