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
 * Builds a track: `{timesMs, distancesM, elevationsM, lats, lons, heartRatesBpm, segmentStarts,
 * omittedParts}`. It needs positions or cumulative `distancesM`. Null entries of `elevationsM` are
 * interpolated; with fewer than two values the series is null. A missing heart rate becomes 0.
 * `segmentStarts` begins with 0, and the recording was paused before each other one.
 */
export const buildTrack = points => runSteps(buildTrackInSteps(points));
