// What the race was run under: stops against their plan, heat, intake and the training before it.
import {
  HOUR_MS,
  addCalendarDays,
  findFloorIndex,
  getLocalTimeMs,
  interpolateSeries,
  sumBy,
} from '../core/index.js';
import {HEAT_RULE, computeIntake} from '../nutrition/intake.js';
import {assessReadiness, summarizeWeeks} from '../training/index.js';
import {compareWithRest, sumSegments} from './baseline.js';

export const BUILD_UP_DAY_COUNT = 84;

const DEFAULT_STOP_SHARES = {road: 0.01, trail: 0.04, ultra: 0.1};
const CHECKPOINT_RADIUS_M = 500;
const MAX_FORECAST_OFFSET_MS = 2 * HOUR_MS;
const LOW_INTAKE_SHARE = 0.7;
const MIN_TRAINING_ACTIVITY_COUNT = 3;
// A long run that misses its minimum by a few hundred metres does not explain a race.
const PEAK_ALLOWANCE = 1.05;

export function measureStops({race, stops, checkpoints, distanceM, elapsedS}) {
  const isPlanEntered = checkpoints.some(checkpoint => checkpoint.stopMinutes > 0);
  const reachedCheckpoints = checkpoints.filter(
    checkpoint => checkpoint.distanceM <= distanceM + CHECKPOINT_RADIUS_M,
  );
  const [longest] = [...stops].sort((left, right) => right.durationS - left.durationS);
  const checkpoint = checkpoints.find(
    candidate => Math.abs(candidate.distanceM - longest?.distanceM) <= CHECKPOINT_RADIUS_M,
  );
  return {
    count: stops.length,
    stoppedS: sumBy(stops, stop => stop.durationS),
    plannedStopS: isPlanEntered
      ? sumBy(reachedCheckpoints, ({stopMinutes}) => stopMinutes * 60)
      : elapsedS * DEFAULT_STOP_SHARES[race.type],
    isPlanEntered,
    longest: longest ? {...longest, name: checkpoint?.name ?? null} : null,
  };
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
  for (const segment of sorted.length > 0 ? segments : []) {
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

/** The reported intake against the plan for the time run, or null when either is unknown. */
export function measureIntake({reportedGelCount}, settings, elapsedS) {
  if (reportedGelCount == null || !elapsedS) return null;
  const plannedGelCount = computeIntake({settings, durationS: elapsedS}).gelCount;
  if (plannedGelCount < 1) return null;
  return {
    reportedGelCount,
    plannedGelCount,
    gelIntervalS: elapsedS / plannedGelCount,
    isLow: reportedGelCount < LOW_INTAKE_SHARE * plannedGelCount,
  };
}

/** The 12 weeks of grouped `activities` before `race` against the minimum for its distance. */
export function assessBuildUp(race, activities) {
  const fromDate = addCalendarDays(race.date, -BUILD_UP_DAY_COUNT);
  const [fromMs, toMs] = [fromDate, race.date].map(date => getLocalTimeMs(date));
  const buildUp = activities.filter(({kind, startAt}) => {
    const startMs = Date.parse(startAt);
    return kind !== 'strength' && startMs >= fromMs && startMs < toMs;
  });
  const weeks = summarizeWeeks({activities: buildUp, fromDate, toDate: race.date});
  const peaks = {
    peakLongRunM: Math.max(...weeks.map(week => week.longestRunM)),
    peakWeekM: Math.max(...weeks.map(week => week.volumeM)),
  };
  const readiness = assessReadiness({
    raceDistanceM: race.distanceM,
    peakLongRunM: peaks.peakLongRunM * PEAK_ALLOWANCE,
    peakWeekM: peaks.peakWeekM * PEAK_ALLOWANCE,
  });
  const isKnown = buildUp.length >= MIN_TRAINING_ACTIVITY_COUNT;
  return {...peaks, ...readiness, isKnown, isShort: isKnown && !readiness.isReady};
}
