/**
 * The parallel arrays of a point list, track or course line. A blob stores each in integer multiples of
 * 1 / `scale`, and a value outside `minimum` to `maximum` marks the blob as damaged.
 */
export const SERIES = {
  timesMs: {scale: 1, minimum: -8.64e15, maximum: 8.64e15},
  distancesM: {scale: 100, minimum: 0, maximum: 40_000_000},
  elevationsM: {scale: 100, minimum: -20_000, maximum: 20_000},
  lats: {scale: 1e6, minimum: -90, maximum: 90},
  lons: {scale: 1e6, minimum: -180, maximum: 180},
  heartRatesBpm: {scale: 1, minimum: 0, maximum: 255},
};

export const SERIES_NAMES = Object.keys(SERIES);

/** Each series of `points` after `transformSeries(values, name)`. One that is null or absent gives null. */
export function* mapSeriesInSteps(points, transformSeries) {
  const result = {};
  for (const name of SERIES_NAMES) {
    result[name] = points[name] ? transformSeries(points[name], name) : null;
    yield;
  }
  return result;
}
