import {runSteps, scaleSteps} from '../core/index.js';
import {cleanElevationsInSteps} from '../course/cleanElevations.js';
import {accumulateDistancesInSteps, normalizeSegmentStarts} from '../gpx/pointList.js';

/** A device's own distances may start above 0, as in a cropped activity, or step back. */
function normalizeDistances(distancesM) {
  let reachedM = 0;
  return distancesM.map(distanceM => (reachedM = Math.max(reachedM, distanceM - distancesM[0])));
}

export function* buildTrackInSteps({timesMs, lats = null, lons = null, ...points}) {
  const segmentStarts = normalizeSegmentStarts(points.segmentStarts, timesMs.length);
  const distancesM = points.distancesM
    ? normalizeDistances(points.distancesM)
    : yield* scaleSteps(accumulateDistancesInSteps(lats, lons, segmentStarts), 0, 0.5);
  const elevationsM = points.elevationsM
    ? yield* scaleSteps(cleanElevationsInSteps({...points, distancesM, segmentStarts}), 0.5, 1)
    : null;
  return {timesMs, distancesM, elevationsM, lats, lons, segmentStarts};
}

/**
 * Builds a track: `{timesMs, distancesM, elevationsM, lats, lons, segmentStarts}`. It needs positions or
 * cumulative `distancesM`. Null entries of `elevationsM` are interpolated; with fewer than two values
 * the series is null. `segmentStarts` begins with 0, and the recording was paused before each other one.
 */
export const buildTrack = points => runSteps(buildTrackInSteps(points));
