import {runSteps} from '../core/index.js';
import {cleanElevationsInSteps} from '../course/cleanElevations.js';
import {cleanHeartRates} from './heartRates.js';
import {accumulateDistancesInSteps, normalizeSegmentStarts} from './pointList.js';

/** A device's own distances may start above 0, as in a cropped activity, or step back. */
function normalizeDistances(distancesM) {
  const normalizedM = [];
  let reachedM = 0;
  for (let index = 0; index < distancesM.length; index++) {
    const distanceM = distancesM[index] - distancesM[0];
    normalizedM[index] = reachedM = distanceM > reachedM ? distanceM : reachedM;
  }
  return normalizedM;
}

export function* buildTrackInSteps({timesMs, lats = null, lons = null, ...points}) {
  const segmentStarts = normalizeSegmentStarts(points.segmentStarts, timesMs.length);
  const distancesM = points.distancesM
    ? normalizeDistances(points.distancesM)
    : yield* accumulateDistancesInSteps(lats, lons, segmentStarts);
  const elevationsM = points.elevationsM
    ? yield* cleanElevationsInSteps({...points, distancesM, segmentStarts})
    : null;
  yield;
  const heartRatesBpm = points.heartRatesBpm ? cleanHeartRates(points.heartRatesBpm) : null;
  return {
    timesMs,
    distancesM,
    elevationsM,
    lats,
    lons,
    heartRatesBpm,
    segmentStarts,
    omittedParts: [],
  };
}

/**
 * What an activity recorded, as series with one entry per point.
 *
 * @typedef {object} Track
 * @property {number[]} timesMs
 * @property {number[]} distancesM Cumulative.
 * @property {?number[]} lats With `lons`; null indoors.
 * @property {?number[]} elevationsM Null if fewer than two points have one.
 * @property {?number[]} heartRatesBpm 0 where it is unknown.
 * @property {number[]} segmentStarts Point indexes, from 0. A pause precedes each later one.
 * @property {object[]} omittedParts Travel that was not on foot; see omittedParts.js.
 */

/** Builds a Track from positions or cumulative `distancesM`. Null entries of `elevationsM` are interpolated. */
export const buildTrack = points => runSteps(buildTrackInSteps(points));
