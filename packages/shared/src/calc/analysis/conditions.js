// What the race was run under: heat and intake.
import {HOUR_MS, findFloorIndex, getRaceStartMs, interpolateSeries} from '../core/index.js';
import {HEAT_RULE, computeIntake, isHotTemperature} from '../nutrition/intake.js';
import {allowForGrades, compareWithRest, sumSegments} from './baseline.js';

export const LOW_INTAKE_SHARE = 0.7;
// Glycogen stores last this long without any intake.
export const MIN_FUELLED_DURATION_S = 90 * 60;
const MAX_FORECAST_OFFSET_MS = 2 * HOUR_MS;

/** The typed high, or else the forecast's during the `elapsedS` run, if it was hot; otherwise null. */
export function findHotHighC(race, {temperatures = []}, elapsedS) {
  const startMs = getRaceStartMs(race);
  const forecastC = temperatures
    .filter(({timeMs}) => timeMs >= startMs && timeMs <= startMs + elapsedS * 1000)
    .map(sample => sample.temperatureC);
  const highC = race.expectedHighC ?? Math.max(...forecastC);
  return isHotTemperature(highC) ? highC : null;
}

/**
 * Compares the hot segments with the others, or returns null without both. The forecast is read at the
 * time at which each segment was run; a segment far from every forecast time is left out.
 */
export function measureHeat(segments, startMs, temperatures) {
  const sorted = [...temperatures].sort((left, right) => left.timeMs - right.timeMs);
  const timesMs = sorted.map(sample => sample.timeMs);
  const temperaturesC = sorted.map(sample => sample.temperatureC);
  const knownSegments = [];
  const hotSegments = [];
  let maxTemperatureC = -Infinity;
  for (const segment of sorted.length > 0 ? allowForGrades(segments) : []) {
    const timeMs = startMs + segment.elapsedS * 1000;
    const nearbyMs = timesMs[findFloorIndex(timesMs, timeMs + MAX_FORECAST_OFFSET_MS)];
    if (Math.abs(nearbyMs - timeMs) > MAX_FORECAST_OFFSET_MS) continue;
    const temperatureC = interpolateSeries(timesMs, temperaturesC, timeMs);
    knownSegments.push(segment);
    if (temperatureC >= HEAT_RULE.minTemperatureC) hotSegments.push(segment);
    maxTemperatureC = Math.max(maxTemperatureC, temperatureC);
  }
  const hot = sumSegments(hotSegments);
  if (hot.distanceM === 0) return null;
  return {
    ...compareWithRest(hot, sumSegments(knownSegments)),
    distanceM: hot.distanceM,
    minTemperatureC: HEAT_RULE.minTemperatureC,
    maxTemperatureC,
  };
}

/** The reported intake against the plan for the time run, or null when either is unknown or the time is too short to need any. */
export function measureIntake({reportedGelCount}, settings, elapsedS) {
  if (reportedGelCount == null || !(elapsedS >= MIN_FUELLED_DURATION_S)) return null;
  const plannedGelCount = computeIntake({settings, durationS: elapsedS}).gelCount;
  if (plannedGelCount < 1) return null;
  return {
    reportedGelCount,
    plannedGelCount,
    share: reportedGelCount / plannedGelCount,
    gelIntervalS: elapsedS / plannedGelCount,
    isLow: reportedGelCount < LOW_INTAKE_SHARE * plannedGelCount,
  };
}
