import {findFloorIndex, interpolateSeries} from '../core/math.js';
import {HOUR_MS} from '../core/units.js';

const LAPSE_RATE_K_PER_M = 0.0065;
const MAX_STEP_GAP_MS = 12 * HOUR_MS;
const MAX_STEP_DISTANCE_MS = HOUR_MS / 2;

export function correctTemperatureC(temperatureC, fromElevationM, toElevationM) {
  return temperatureC - LAPSE_RATE_K_PER_M * (toElevationM - fromElevationM);
}

/**
 * Interpolates `values` between ascending `timesMs` that are at most MAX_STEP_GAP_MS apart. Elsewhere
 * a step applies within MAX_STEP_DISTANCE_MS of its time, and the result is null beyond that.
 */
export function sampleForecastSeries({timesMs, values}, timeMs) {
  if (timesMs.length === 0) return null;
  const index = findFloorIndex(timesMs, timeMs);
  if (timeMs >= timesMs[index] && timesMs[index + 1] - timesMs[index] <= MAX_STEP_GAP_MS) {
    return interpolateSeries(timesMs, values, timeMs);
  }
  if (Math.abs(timeMs - timesMs[index]) <= MAX_STEP_DISTANCE_MS) return values[index];
  return timesMs[index + 1] - timeMs <= MAX_STEP_DISTANCE_MS ? values[index + 1] : null;
}

/**
 * Converts `accumulations` (`{fromMs, toMs, totalMm}`) to `{fromMs, toMs, rateMmPerH}`, shortest
 * interval first. Totals with the same `fromMs` are running totals, so each has the previous one
 * subtracted. That covers models that accumulate from the run start and those that reset.
 */
export function listPrecipitationIntervals(accumulations) {
  const previousByStart = new Map();
  return accumulations
    .filter(({fromMs, toMs}) => toMs > fromMs)
    .sort((left, right) => left.toMs - right.toMs)
    .map(accumulation => {
      const {fromMs, toMs, totalMm} = accumulation;
      const previous = previousByStart.get(fromMs) ?? {toMs: fromMs, totalMm: 0};
      previousByStart.set(fromMs, accumulation);
      // GRIB packing error can make a running total decrease slightly.
      const amountMm = Math.max(0, totalMm - previous.totalMm);
      const rateMmPerH = (amountMm * HOUR_MS) / (toMs - previous.toMs);
      return {fromMs: previous.toMs, toMs, rateMmPerH};
    })
    .sort((left, right) => left.toMs - left.fromMs - (right.toMs - right.fromMs));
}
