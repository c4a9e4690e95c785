import {CodedError} from '../../CodedError.js';
import {findFloorIndex} from '../core/index.js';
import {accumulateDistances, listSegmentRanges, normalizeSegmentStarts} from '../gpx/pointList.js';
import {readGpx} from '../gpx/readGpx.js';
import {cleanElevations} from './cleanElevations.js';
import {buildElevationProfile, sumGainAndLoss} from './elevationProfile.js';
import {simplifyLine} from './line.js';
import {locateWaypoints} from './locateWaypoints.js';

const LINE_TOLERANCE_M = 3;

const mapLineSeries = ({lats, lons, distancesM}, transformSeries) => ({
  lats: transformSeries(lats),
  lons: transformSeries(lons),
  distancesM: transformSeries(distancesM),
});

/**
 * Builds a course: `{name, distanceM, elevGainM, elevLossM, lats, lons, distancesM, segmentStarts,
 * profile, waypoints}`. The line is simplified; its `distancesM` are those of the full line.
 * Entries of `elevationsM` may be null.
 */
export function buildCourse({name = null, lats, lons, waypoints = [], ...points}) {
  const segmentStarts = normalizeSegmentStarts(points.segmentStarts, lats.length);
  const distancesM = accumulateDistances(lats, lons, segmentStarts);
  const distanceM = distancesM.at(-1);
  const elevationsM = cleanElevations({distancesM, elevationsM: points.elevationsM, segmentStarts});
  if (!elevationsM) {
    throw new CodedError('gpxNoElevation', 'Fewer than 2 points have an elevation.', {
      name,
      distanceM,
      startLat: lats[0],
      startLon: lons[0],
    });
  }
  if (distanceM < 1) {
    throw new CodedError('gpxTooFewPoints', 'No segment has 2 points at different positions.');
  }

  const profile = buildElevationProfile({distancesM, elevationsM, segmentStarts});
  const fullLine = {lats, lons, distancesM, segmentStarts};
  const keptIndexes = simplifyLine(fullLine, LINE_TOLERANCE_M);
  const line = {
    ...mapLineSeries(fullLine, values => keptIndexes.map(index => values[index])),
    segmentStarts: segmentStarts.map(index => findFloorIndex(keptIndexes, index)),
  };
  const segments = listSegmentRanges(line.segmentStarts, keptIndexes.length).map(range =>
    mapLineSeries(line, values => values.slice(range.startIndex, range.endIndex)),
  );
  return {
    name,
    distanceM,
    ...sumGainAndLoss(profile),
    ...line,
    profile,
    waypoints: locateWaypoints(segments, waypoints),
  };
}

/** Builds the course in the GPX file `bytes`, a Uint8Array. Throws a CodedError that names the cause. */
export const parseCourse = bytes => buildCourse(readGpx(bytes));
