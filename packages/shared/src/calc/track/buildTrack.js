import {
  DEGREE_SCALE,
  METRE_SCALE,
  decodeSeries,
  encodeSeries,
  parseBlob,
  serializeBlob,
} from '../course/blobFormat.js';
import {cleanElevations} from '../course/cleanElevations.js';
import {accumulateDistances, normalizeSegmentStarts} from '../gpx/pointList.js';

/** A device's own distances may start above 0, as in a cropped activity, or step back. */
function normalizeDistances(distancesM) {
  let reachedM = 0;
  return distancesM.map(distanceM => (reachedM = Math.max(reachedM, distanceM - distancesM[0])));
}

/**
 * Builds a track: `{timesMs, distancesM, elevationsM, lats, lons, segmentStarts}`. It needs positions or
 * cumulative `distancesM`. Null entries of `elevationsM` are interpolated; with fewer than two values
 * the series is null. `segmentStarts` begins with 0, and the recording was paused before each other one.
 */
export function buildTrack({timesMs, lats = null, lons = null, elevationsM, ...points}) {
  const segmentStarts = normalizeSegmentStarts(points.segmentStarts, timesMs.length);
  const distancesM = points.distancesM
    ? normalizeDistances(points.distancesM)
    : accumulateDistances(lats, lons, segmentStarts);
  return {
    timesMs,
    distancesM,
    elevationsM: elevationsM ? cleanElevations({distancesM, elevationsM, segmentStarts}) : null,
    lats,
    lons,
    segmentStarts,
  };
}

const convertTrackSeries = (track, convertSeries) => ({
  timesMs: convertSeries(track.timesMs, 1),
  distancesM: convertSeries(track.distancesM, METRE_SCALE),
  elevationsM: convertSeries(track.elevationsM, METRE_SCALE),
  lats: convertSeries(track.lats, DEGREE_SCALE),
  lons: convertSeries(track.lons, DEGREE_SCALE),
  segmentStarts: track.segmentStarts,
});

/** The text of an `activity.track` blob. It keeps every point. */
export const encodeTrack = track => serializeBlob(convertTrackSeries(track, encodeSeries));

export const decodeTrack = text => convertTrackSeries(parseBlob(text), decodeSeries);
