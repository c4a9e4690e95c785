// A line is `{lats, lons}`, with `distancesM` (cumulative) and `segmentStarts` where they are known.
import polyline from '@mapbox/polyline';
import {METRES_PER_DEGREE, POINTS_PER_STEP, RADIANS_PER_DEGREE} from '../core/index.js';
import {listSegmentRanges} from '../track/pointList.js';

/** Maps a longitude, or a difference of two, to -180…180, for lines that cross the antimeridian. */
export const wrapLongitude = degrees =>
  degrees > 180 ? degrees - 360 : degrees < -180 ? degrees + 360 : degrees;

/**
 * Indexes of the points that Douglas-Peucker keeps. A point's error is measured to the position at
 * the same distance on the chord, so a turnaround survives and distances along the line stay valid.
 * Blocks of `blockLength` points keep the time linear on any input.
 */
export function* simplifyLineInSteps(
  {lats, lons, distancesM, segmentStarts},
  toleranceM,
  blockLength = 32,
) {
  const squaredTolerance = (toleranceM / METRES_PER_DEGREE) ** 2;
  const keptIndexes = [];

  function simplifyRange(firstIndex, lastIndex, lonScale) {
    const firstLat = lats[firstIndex];
    const firstLon = lons[firstIndex];
    const firstM = distancesM[firstIndex];
    const lengthM = distancesM[lastIndex] - firstM || 1;
    const latPerM = (lats[lastIndex] - firstLat) / lengthM;
    const lonPerM = (lons[lastIndex] - firstLon) / lengthM;
    let maxSquaredError = squaredTolerance;
    let splitIndex = 0;
    for (let index = firstIndex + 1; index < lastIndex; index++) {
      const alongM = distancesM[index] - firstM;
      const latError = lats[index] - firstLat - latPerM * alongM;
      const lonError = (lons[index] - firstLon - lonPerM * alongM) * lonScale;
      const squaredError = latError * latError + lonError * lonError;
      if (squaredError > maxSquaredError) {
        maxSquaredError = squaredError;
        splitIndex = index;
      }
    }
    if (splitIndex === 0) {
      keptIndexes.push(lastIndex);
    } else {
      simplifyRange(firstIndex, splitIndex, lonScale);
      simplifyRange(splitIndex, lastIndex, lonScale);
    }
  }

  for (const {startIndex, endIndex} of listSegmentRanges(segmentStarts, lats.length)) {
    keptIndexes.push(startIndex);
    for (let index = startIndex; index < endIndex - 1; index += blockLength) {
      const lonScale = Math.cos(lats[index] * RADIANS_PER_DEGREE);
      simplifyRange(index, Math.min(index + blockLength, endIndex - 1), lonScale);
      if (index % POINTS_PER_STEP < blockLength) yield;
    }
  }
  return keptIndexes;
}

/** The line through `points`, each `{lat, lon}`. */
export const buildLine = points => ({
  lats: points.map(point => point.lat),
  lons: points.map(point => point.lon),
});

/** Encoded polyline with five decimals. */
export const encodeLine = ({lats, lons}) =>
  polyline.encode(Array.from(lats, (lat, index) => [lat, lons[index]]));

export function decodeLine(text) {
  const pairs = polyline.decode(text);
  return {lats: pairs.map(pair => pair[0]), lons: pairs.map(pair => pair[1])};
}
