import {computeDistanceM} from '../core/index.js';

// Faster intervals are a vehicle's, and add nothing to a window's distance.
const MAX_RUNNING_SPEED_M_PER_S = 7;
const ENDPOINT_ERROR_WEIGHT = 2;

function accumulateRunDistances(samples) {
  let totalM = 0;
  return samples.map((sample, index) => {
    const previous = samples[index - 1] ?? sample;
    const stepM = sample.distanceM - previous.distanceM;
    if (stepM <= MAX_RUNNING_SPEED_M_PER_S * (sample.timeS - previous.timeS)) totalM += stepM;
    return totalM;
  });
}

function measureEndpointErrorM(first, last, {course, isFinished}) {
  if (!course || first.lat === null) return 0;
  const measureErrorM = ({lat, lon}, index) =>
    computeDistanceM(lat, lon, course.lats.at(index), course.lons.at(index));
  return measureErrorM(first, 0) + (isFinished ? measureErrorM(last, -1) : 0);
}

/** The window of `elapsedS` that covers the most distance and best joins the course's start and finish. */
function selectWindow(samples, outcome) {
  const {elapsedS} = outcome;
  const runDistancesM = accumulateRunDistances(samples);
  const lastStartS = samples.at(-1).timeS - elapsedS;
  let best = null;
  for (let fromIndex = 0, toIndex = 0; samples[fromIndex].timeS <= lastStartS; fromIndex++) {
    const endS = samples[fromIndex].timeS + elapsedS;
    while (toIndex < samples.length - 1 && samples[toIndex].timeS < endS) toIndex++;
    const score =
      runDistancesM[toIndex] -
      runDistancesM[fromIndex] -
      ENDPOINT_ERROR_WEIGHT * measureEndpointErrorM(samples[fromIndex], samples[toIndex], outcome);
    if (!best || score > best.score) best = {score, fromIndex, toIndex, endS};
  }
  if (!best) return samples;
  return [
    ...samples.slice(best.fromIndex, best.toIndex),
    {...samples[best.toIndex], timeS: best.endS},
  ];
}

/**
 * Removes what was recorded before and after the race. `outcome` is `{course, isFinished, elapsedS}`.
 * With a null `elapsedS`, only the waiting at both ends is removed.
 */
export function trimSamples(samples, outcome) {
  if (outcome.elapsedS) return selectWindow(samples, outcome);
  const isInMotion = (sample, index) => index > 0 && sample.kind !== 'stop';
  return samples.slice(samples.findIndex(isInMotion) - 1, samples.findLastIndex(isInMotion) + 1);
}
