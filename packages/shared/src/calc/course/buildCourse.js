import {CodedError} from '../../CodedError.js';
import {findFloorIndex, runSteps, scaleSteps} from '../core/index.js';
import {
  accumulateDistancesInSteps,
  listSegmentRanges,
  normalizeSegmentStarts,
} from '../gpx/pointList.js';
import {XML_TIME_SHARE, readGpxInSteps} from '../gpx/readGpx.js';
import {cleanElevationsInSteps} from './cleanElevations.js';
import {buildElevationProfile, sumGainAndLoss} from './elevationProfile.js';
import {simplifyLineInSteps} from './line.js';
import {locateWaypoints} from './locateWaypoints.js';

const LINE_TOLERANCE_M = 3;

const mapLineSeries = ({lats, lons, distancesM}, transformSeries) => ({
  lats: transformSeries(lats),
  lons: transformSeries(lons),
  distancesM: transformSeries(distancesM),
});

export function* buildCourseInSteps({name = null, lats, lons, waypoints = [], ...points}) {
  const segmentStarts = normalizeSegmentStarts(points.segmentStarts, lats.length);
  const distancesM = yield* scaleSteps(
    accumulateDistancesInSteps(lats, lons, segmentStarts),
    0,
    0.25,
  );
  const distanceM = distancesM.at(-1);
  const elevationsM = yield* scaleSteps(
    cleanElevationsInSteps({distancesM, elevationsM: points.elevationsM, segmentStarts}),
    0.25,
    0.5,
  );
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

  yield 0.5;
  const profile = buildElevationProfile({distancesM, elevationsM, segmentStarts});
  yield 0.7;
  const fullLine = {lats, lons, distancesM, segmentStarts};
  const keptIndexes = yield* scaleSteps(simplifyLineInSteps(fullLine, LINE_TOLERANCE_M), 0.7, 0.9);
  yield 0.9;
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

/**
 * Builds a course: `{name, distanceM, elevGainM, elevLossM, lats, lons, distancesM, segmentStarts,
 * profile, waypoints}`. The line is simplified; its `distancesM` are those of the full line.
 * Entries of `points.elevationsM` may be null.
 */
export const buildCourse = points => runSteps(buildCourseInSteps(points));

export function* parseCourseInSteps(bytes) {
  const points = yield* scaleSteps(readGpxInSteps(bytes), 0, XML_TIME_SHARE);
  return yield* scaleSteps(buildCourseInSteps(points), XML_TIME_SHARE, 1);
}

/** Builds the course in the GPX file `bytes`, a Uint8Array. Throws a CodedError that names the cause. */
export const parseCourse = bytes => runSteps(parseCourseInSteps(bytes));
