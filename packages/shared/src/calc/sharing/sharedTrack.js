import {computeDistanceM} from '../core/index.js';

const TRACK_SPACING_M = 60;

/** The `points`, each `{lat, lon}`, that are at least `spacingM` from the one kept before, at first `previous`. */
export function thinTrack(points, {previous = null, spacingM = TRACK_SPACING_M} = {}) {
  return points.filter(point => {
    if (previous && computeDistanceM(previous.lat, previous.lon, point.lat, point.lon) < spacingM)
      return false;
    previous = point;
    return true;
  });
}

/** `thinTrack` with a spacing wide enough to leave at most `maxCount` points. */
export function thinTrackToCount(points, maxCount, spacingM = TRACK_SPACING_M) {
  const keptPoints = thinTrack(points, {spacingM});
  return keptPoints.length > maxCount
    ? thinTrackToCount(keptPoints, maxCount, 2 * spacingM)
    : keptPoints;
}
