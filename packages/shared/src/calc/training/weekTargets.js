import {HOUR_S, clampNumber, computeEffortKm, interpolateSeries} from '../core/index.js';
import {getMaxRunGainMPerKm} from './hillAccess.js';
import {computeDistanceAtPaceM, computeTerrainPaceS, getEffortPaceS} from './paces.js';
import {isLoadPhase} from './planSessionKinds.js';
import {getRequiredLongRunM} from './raceRules.js';

export const MAX_GROWTH_RATIO = 1.1;
// For the difference between a planned distance and a recorded one.
export const CAP_TOLERANCE = 1.02;
const MAX_WEEK_STEP_M = 6000;
const MIN_GROWTH_RATIO = 1.02;
const OPEN_PLAN_GROWTH_RATIO = 1.06;
const GAIN_GROWTH_RATIO = 1.15;
const MIN_GAIN_STEP_M = 100;
const MAX_WEEK_GAIN_M = 4000;
// Easy runs are flatter than the long run, so a whole week is flatter than the race.
const WEEK_TO_RACE_STEEPNESS = 0.7;
const LONG_RUN_GAIN_SHARE = 0.6;
// The second day of a back-to-back pair takes its gain from the same budget.
const BACK_TO_BACK_GAIN_SHARE = 0.5;
const SHORTER_LONG_RUN_FACTOR = 0.8;
const MIN_ALTERNATED_LONG_RUN_S = 2 * HOUR_S;
const EASY_TO_LONG_RATIO = 0.85;

const RUN_LIMITS = {
  road: {longRunS: 3 * HOUR_S, longRunM: 32_000, easyRunS: 80 * 60},
  trail: {longRunS: 4 * HOUR_S, longRunM: Infinity, easyRunS: 90 * 60},
  ultra: {longRunS: 6 * HOUR_S, longRunM: Infinity, easyRunS: 110 * 60},
};
// An ultra's longest runs are kept for the race-specific phase.
const EARLY_LONG_RUN_LIMITS_S = {base: 4 * HOUR_S, build: 5 * HOUR_S};
const RACE_DISTANCES_M = [5000, 10_000, 21_000, 42_000, 50_000, 100_000, 160_000];
const PEAK_LONG_RUNS_M = [12_000, 16_000, 21_000, 32_000, 34_000, 45_000, 50_000];
const OPEN_PLAN_LONG_RUN_M = 18_000;
// Indexed by runs a week: the share of the week that makes the long run clearly the longest.
const MIN_LONG_RUN_SHARES = [1, 1, 0.5, 0.44, 0.33, 0.28, 0.25];
// The weekly volume from which a third, fourth, fifth and sixth run is added.
const RUN_COUNT_THRESHOLDS_M = [7000, 35_000, 55_000, 85_000];

const getRunLimits = race => RUN_LIMITS[race?.type] ?? RUN_LIMITS.road;

function getVolumeCeilingM(race) {
  if (!race || race.distanceM <= 30_000) return 50_000;
  return race.distanceM <= 60_000 ? 80_000 : 110_000;
}

/** One step from `valueM` towards `goalM`, sized to arrive in `stepCount` steps. */
function growDistance(valueM, goalM, stepCount, maxRatio) {
  const ratio = clampNumber((goalM / valueM) ** (1 / stepCount), MIN_GROWTH_RATIO, maxRatio);
  return Math.max(valueM, Math.min(goalM, valueM * ratio));
}

function selectRunCount({layout}, load, weekM) {
  const countForVolume = 2 + RUN_COUNT_THRESHOLDS_M.filter(minM => weekM >= minM).length;
  const countForRunCap = Math.ceil(load.weekM / (load.longRunM * MAX_GROWTH_RATIO));
  const gradualCount = Math.min(countForVolume, Math.max(3, load.runCount + 1));
  return Math.min(layout.runDays.length, Math.max(load.runCount, gradualCount, countForRunCap));
}

function computeGainTargetM(
  {race, raceGainMPerKm, start},
  {weekGainM, weekM},
  isGrowing,
  stepCount,
) {
  if (!raceGainMPerKm) return 0;
  const terrainGainM = (WEEK_TO_RACE_STEEPNESS * raceGainMPerKm * weekM) / 1000;
  const ceilingM = Math.max(
    weekGainM,
    start.weekGainM,
    Math.min(race.elevGainM, MAX_WEEK_GAIN_M, terrainGainM),
  );
  if (!isGrowing) return Math.min(ceilingM, Math.max(weekGainM, MIN_GAIN_STEP_M));
  const grownM = weekGainM && growDistance(weekGainM, ceilingM, stepCount, GAIN_GROWTH_RATIO);
  return Math.min(ceilingM, Math.max(grownM, weekGainM + MIN_GAIN_STEP_M));
}

/** The race's m/km, lowered by up to a third if the required long run would exceed its time cap. */
function getMaxGainMPerKm({race, raceGainMPerKm, paces}) {
  if (!raceGainMPerKm) return 0;
  const maxPaceS =
    getRunLimits(race).longRunS / ((getRequiredLongRunM(race.distanceM) * 1.02) / 1000);
  const effortPaceS = getEffortPaceS(paces);
  const paceSPerGainM = effortPaceS * computeEffortKm({distanceM: 0, elevGainM: 1});
  return clampNumber(
    (maxPaceS - effortPaceS) / paceSPerGainM,
    (raceGainMPerKm * 2) / 3,
    raceGainMPerKm,
  );
}

/**
 * The week's volume, gain, run count and long run before the caps that depend on its days. `load` is
 * the last whole load week: `{weekM, weekGainM, longRunM, runCount}`.
 */
export function computeWeekTargets(context, {week, load, isGrowing, isReturning, isBackToBack}) {
  const {race, paces, start, emphases} = context;
  const limits = getRunLimits(race);
  const maxRatio = race ? MAX_GROWTH_RATIO : OPEN_PLAN_GROWTH_RATIO;
  const stepCount = emphases.includes('underTraining') ? 1 : week.growthWeekCount;
  const grownWeekM = isGrowing
    ? Math.min(
        load.weekM + MAX_WEEK_STEP_M,
        growDistance(load.weekM, getVolumeCeilingM(race), stepCount, maxRatio),
      )
    : load.weekM;
  const runCount = selectRunCount(context, load, grownWeekM);

  const minLongRunShare = MIN_LONG_RUN_SHARES[runCount];
  const peakLongRunM = Math.max(
    race
      ? interpolateSeries(RACE_DISTANCES_M, PEAK_LONG_RUNS_M, race.distanceM)
      : OPEN_PLAN_LONG_RUN_M,
    minLongRunShare * start.weekM,
  );
  // A new plan's first week keeps the baseline volume, but its long run may already be longer.
  const isLongRunGrowing =
    isGrowing || (context.allowsGrowth && isLoadPhase(week.phase) && !isReturning);
  const grownLongRunM = Math.min(
    peakLongRunM,
    isLongRunGrowing
      ? Math.max(
          growDistance(load.longRunM, peakLongRunM, stepCount, maxRatio),
          Math.min(minLongRunShare * grownWeekM, load.longRunM * MAX_GROWTH_RATIO),
        )
      : load.longRunM,
  );

  const weekGainM = computeGainTargetM(context, {...load, weekM: grownWeekM}, isGrowing, stepCount);
  const gainShare = isBackToBack ? BACK_TO_BACK_GAIN_SHARE : LONG_RUN_GAIN_SHARE;
  const gainMPerKm = clampNumber(
    Math.min(getMaxGainMPerKm(context), (gainShare * weekGainM * 1000) / grownLongRunM),
    (weekGainM * 1000) / grownWeekM,
    getMaxRunGainMPerKm(context),
  );
  const paceS = computeTerrainPaceS(paces, gainMPerKm);
  const maxRunS = Math.min(limits.longRunS, EARLY_LONG_RUN_LIMITS_S[week.phase] ?? Infinity);
  const maxRunM = Math.min(limits.longRunM, computeDistanceAtPaceM(maxRunS, paceS));
  const fullLongRunM = Math.min(grownLongRunM, maxRunM);

  // Volume waits for the long run, so that the other runs stay clearly shorter than it.
  const maxEasyM = computeDistanceAtPaceM(limits.easyRunS, paces.easy);
  const capacityM =
    runCount < 3
      ? runCount * Math.min(fullLongRunM, 1.5 * maxEasyM)
      : (fullLongRunM + (runCount - 2) * Math.min(EASY_TO_LONG_RATIO * fullLongRunM, maxEasyM)) /
        0.8;

  const plateauM = Math.min(peakLongRunM, maxRunM);
  const requiredM = getRequiredLongRunM(race?.distanceM ?? 0);
  const isNearPeak = load.longRunM >= clampNumber(requiredM, 0.8 * plateauM, 0.98 * plateauM);
  const isLongRunShortened =
    isLoadPhase(week.phase) &&
    runCount > 3 &&
    load.longRunM >= computeDistanceAtPaceM(MIN_ALTERNATED_LONG_RUN_S, paceS) &&
    (week.isBesideBigEffort || (week.hasShorterLongRun && isNearPeak));

  const minWeekM = load.weekM + Math.max(0, fullLongRunM - load.longRunM);
  const weekM = week.volumeFactor * clampNumber(capacityM, minWeekM, grownWeekM);
  // In a lighter week the long run shrinks more than the others, but it stays the longest.
  const scaledLongRunM = clampNumber(
    (1.15 * weekM) / runCount,
    fullLongRunM * week.volumeFactor ** 1.25,
    fullLongRunM,
  );
  return {
    runCount,
    weekM,
    weekGainM: week.volumeFactor * weekGainM,
    longRunM: isLongRunShortened ? fullLongRunM * SHORTER_LONG_RUN_FACTOR : scaledLongRunM,
    isLongRunShortened,
    gainMPerKm,
    maxRunM,
    maxRunS,
  };
}
