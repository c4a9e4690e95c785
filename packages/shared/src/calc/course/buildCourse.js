import {CodedError} from '../../CodedError.js';
import {findFloorIndex, runSteps} from '../core/index.js';
import {
  accumulateDistancesInSteps,
  listSegmentRanges,
  normalizeSegmentStarts,
} from '../track/pointList.js';
import {SERIES} from '../track/series.js';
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
  const distancesM = yield* accumulateDistancesInSteps(lats, lons, segmentStarts);
  const distanceM = distancesM.at(-1);
  if (distanceM > SERIES.distancesM.maximum) {
    throw new CodedError('fileDamaged', `distanceM ${distanceM} is longer than the equator.`);
  }
  const elevationsM = yield* cleanElevationsInSteps({...points, distancesM, segmentStarts});
  if (!elevationsM) {
    throw new CodedError('fileNoElevation', 'Fewer than 2 points have an elevation.', {
      name,
      distanceM,
      startLat: lats[0],
      startLon: lons[0],
    });
  }
  if (distanceM < 1) {
    throw new CodedError('fileTooFewPoints', 'No segment has 2 points at different positions.');
  }

  yield;
  const profile = buildElevationProfile({distancesM, elevationsM, segmentStarts});
  yield;
  const fullLine = {lats, lons, distancesM, segmentStarts};
  const keptIndexes = yield* simplifyLineInSteps(fullLine, LINE_TOLERANCE_M);
  yield;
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
 * Where a race goes. It has no times.
 *
 * @typedef {object} Course
 * @property {?string} name
 * @property {number} distanceM With `elevGainM` and `elevLossM`, as measured; a race can overwrite them.
 * @property {number[]} lats With `lons`, the simplified line.
 * @property {number[]} distancesM Of each point of the line, along the full line.
 * @property {number[]} segmentStarts Point indexes, from 0. The gap before a segment adds no distance or gain.
 * @property {{stepM: number, elevationsM: number[], gaps: object[]}} profile Smoothed, at equal distances.
 * @property {object[]} waypoints The file's named points, each with its `distanceM` on the line.
 */

/** Builds a Course. Entries of `points.elevationsM` may be null. */
export const buildCourse = points => runSteps(buildCourseInSteps(points));
