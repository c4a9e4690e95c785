// A point list holds parallel arrays, and in `segmentStarts` the index of each segment's first point.
import {POINTS_PER_STEP, computeDistanceM, mapInSteps, scaleSteps} from '../core/index.js';

const NULL_ISLAND_RADIUS_DEGREES = 1;
const SERIES_NAMES = ['lats', 'lons', 'elevationsM', 'timesMs'];

export function createPointList() {
  return {
    name: null,
    type: null,
    lats: [],
    lons: [],
    elevationsM: [],
    timesMs: [],
    segmentStarts: [],
  };
}

/** The `{startIndex, endIndex}` of each segment; `endIndex` is exclusive. */
export function listSegmentRanges(segmentStarts, pointCount) {
  return segmentStarts.map((startIndex, segmentIndex) => ({
    startIndex,
    endIndex: segmentStarts[segmentIndex + 1] ?? pointCount,
  }));
}

/** Ascending, distinct, within `pointCount` and beginning with 0. */
export function normalizeSegmentStarts(segmentStarts, pointCount) {
  const innerStarts = (segmentStarts ?? []).filter(index => index < pointCount);
  return [...new Set([0, ...innerStarts])].sort((left, right) => left - right);
}

/** The point indexes of each segment. */
export function listSegmentIndexes({segmentStarts, lats}) {
  return listSegmentRanges(segmentStarts, lats.length).map(({startIndex, endIndex}) => {
    const indexes = [];
    for (let index = startIndex; index < endIndex; index++) indexes.push(index);
    return indexes;
  });
}

/** The result of the steps `mapSegment(segment)` for each of `segments`. */
export function* mapSegmentsInSteps(segments, mapSegment) {
  const results = [];
  for (const segment of segments) {
    const fraction = results.length / segments.length;
    yield fraction;
    results.push(
      yield* scaleSteps(mapSegment(segment), fraction, (results.length + 1) / segments.length),
    );
  }
  return results;
}

/** A point list with one segment per non-empty list of point indexes in `segments`. */
export function* selectSegmentsInSteps(points, segments) {
  const segmentStarts = [];
  let pointCount = 0;
  for (const segment of segments) {
    if (segment.length > 0) segmentStarts.push(pointCount);
    pointCount += segment.length;
  }
  const names = SERIES_NAMES.filter(name => points[name].length > 0);
  const entries = yield* mapInSteps(names, name => {
    const values = points[name];
    const selectedValues = [];
    for (const indexes of segments) {
      for (let listIndex = 0; listIndex < indexes.length; listIndex++) {
        selectedValues.push(values[indexes[listIndex]]);
      }
    }
    return [name, selectedValues];
  });
  return {...points, ...Object.fromEntries(entries), segmentStarts};
}

/** Removes the 0°, 0° that some devices write without a fix, unless the line really passes there. */
export function* removeNullIslandPointsInSteps(points) {
  const {lats, lons} = points;
  if (!lats.includes(0)) return points;
  const offsets = lats.map((lat, index) => Math.hypot(lat, lons[index]));
  yield 0;
  if (offsets.some(offset => offset > 0 && offset <= NULL_ISLAND_RADIUS_DEGREES)) return points;
  return yield* selectSegmentsInSteps(
    points,
    listSegmentIndexes(points).map(indexes => indexes.filter(index => offsets[index] > 0)),
  );
}

/** Cumulative distance at each point. A gap between segments adds none. */
export function* accumulateDistancesInSteps(lats, lons, segmentStarts) {
  const distancesM = [];
  let distanceM = 0;
  for (const {startIndex, endIndex} of listSegmentRanges(segmentStarts, lats.length)) {
    for (let index = startIndex; index < endIndex; index++) {
      if (index > startIndex) {
        distanceM += computeDistanceM(lats[index - 1], lons[index - 1], lats[index], lons[index]);
      }
      distancesM[index] = distanceM;
      if (index % POINTS_PER_STEP === 0) yield index / lats.length;
    }
  }
  return distancesM;
}
