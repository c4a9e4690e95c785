// A point list holds the parallel arrays of SERIES, and in `segmentStarts` the index of each segment's
// first point. A missing value is NaN. A series other than `lats` and `lons` may be empty instead.
import {POINTS_PER_STEP, computeDistanceM} from '../core/index.js';
import {SERIES_NAMES, mapSeriesInSteps} from './series.js';

const NULL_ISLAND_RADIUS_DEGREES = 1;
const SAMPLED_STEP_COUNT = 200;

export const createPointList = () => ({
  ...Object.fromEntries(SERIES_NAMES.map(name => [name, []])),
  segmentStarts: [0],
});

/** Appends a point without values and returns its index. Naming each series is faster than a loop. */
export function appendEmptyPoint({timesMs, distancesM, elevationsM, lats, lons, heartRatesBpm}) {
  const index = lats.length;
  timesMs[index] = distancesM[index] = elevationsM[index] = NaN;
  lats[index] = lons[index] = heartRatesBpm[index] = NaN;
  return index;
}

/** Makes the next point that is appended the first of a segment. */
export function startSegment({lats, segmentStarts}) {
  if (segmentStarts.at(-1) !== lats.length) segmentStarts.push(lats.length);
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
  const innerStarts = (segmentStarts ?? []).filter(index => index > 0 && index < pointCount);
  return [...new Set([0, ...innerStarts])].sort((left, right) => left - right);
}

/** The point indexes of each segment. */
export function listSegmentIndexes({segmentStarts, lats}) {
  return listSegmentRanges(segmentStarts, lats.length).map(({startIndex, endIndex}) => {
    const indexes = [];
    for (let index = startIndex; index < endIndex; index++) indexes[index - startIndex] = index;
    return indexes;
  });
}

/** A point list with one segment per non-empty list of point indexes in `segments`. */
export function* selectSegmentsInSteps(points, segments) {
  const segmentStarts = [0];
  let pointCount = 0;
  let isInOrder = true;
  for (const indexes of segments) {
    if (indexes.length > 0 && pointCount > 0) segmentStarts.push(pointCount);
    for (let listIndex = 0; isInOrder && listIndex < indexes.length; listIndex++) {
      isInOrder = indexes[listIndex] === pointCount + listIndex;
    }
    pointCount += indexes.length;
  }
  if (isInOrder && pointCount === points.lats.length) return {...points, segmentStarts};

  const series = yield* mapSeriesInSteps(points, values => {
    const selectedValues = [];
    let count = 0;
    for (const indexes of values.length > 0 ? segments : []) {
      for (let listIndex = 0; listIndex < indexes.length; listIndex++) {
        selectedValues[count++] = values[indexes[listIndex]];
      }
    }
    return selectedValues;
  });
  return {...points, ...series, segmentStarts};
}

/** The first of `pointLists`, with the segments of the others appended. All have the same series. */
export function* joinPointListsInSteps(pointLists) {
  if (pointLists.length === 1) return pointLists[0];
  let pointCount = 0;
  const segmentStarts = pointLists.flatMap(points => {
    const offset = pointCount;
    pointCount += points.lats.length;
    return points.segmentStarts.map(index => offset + index);
  });
  const series = yield* mapSeriesInSteps(pointLists[0], (values, name) =>
    pointLists.flatMap(points => points[name]),
  );
  return {
    ...pointLists[0],
    ...series,
    segmentStarts: normalizeSegmentStarts(segmentStarts, pointCount),
  };
}

/** Clears the 0°, 0° that some devices write without a fix, unless the line really passes there. */
export function clearNullIslandPositions({lats, lons}) {
  if (!lats.includes(0)) return;
  const offsets = lats.map((lat, index) => Math.abs(lat) + Math.abs(lons[index]));
  if (offsets.some(offset => offset > 0 && offset <= NULL_ISLAND_RADIUS_DEGREES)) return;
  offsets.forEach((offset, index) => {
    if (offset === 0) lats[index] = lons[index] = NaN;
  });
}

export const hasPosition = ({lats, lons}, index) => !Number.isNaN(lats[index] + lons[index]);

/** The straight distance between two points, or NaN if either has no position. */
export function measureStepM({lats, lons}, fromIndex, toIndex) {
  if (Number.isNaN(lats[fromIndex] + lons[fromIndex] + lats[toIndex] + lons[toIndex])) return NaN;
  return computeDistanceM(lats[fromIndex], lons[fromIndex], lats[toIndex], lons[toIndex]);
}

/** The finite values of `measureStep(fromIndex, toIndex)` for an even sample of the steps, ascending. */
export function sampleSteps(pointCount, measureStep) {
  const values = [];
  const stride = Math.ceil(pointCount / SAMPLED_STEP_COUNT);
  for (let index = 1; index < pointCount; index += stride)
    values.push(measureStep(index - 1, index));
  return values.filter(Number.isFinite).sort((left, right) => left - right);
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
      if (index % POINTS_PER_STEP === 0) yield;
    }
  }
  return distancesM;
}
