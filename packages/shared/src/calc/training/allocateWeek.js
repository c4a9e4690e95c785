// Divides a week's volume among its runs. `plan` is `{week, targets, runDays, longRunDays,
// longerRunDay, hardSlots, getMaxRunM(day), getMaxLevel(workout)}`.
import {HOUR_S, sumBy} from '../core/index.js';
import {addRacePace, addStrides, buildEasyRun} from './easyWorkouts.js';
import {buildHardRun} from './hardWorkouts.js';
import {LOW_VOLUME_WEEK_M, selectLongWorkout} from './keyRuns.js';
import {floorMetres} from './paces.js';
import {isLoadPhase} from './planSessionKinds.js';

// Whole hard workouts, warm-up included, stay within this share of the week's distance and time.
const HARD_SHARE = 0.2;
const MIN_DURATION_FOR_TWO_HARD_RUNS_S = 2 * 55 * 60;
const RACE_PACE_WEEK_SHARE = 0.09;
const MIN_RACE_PACE_M = 3000;
const SECOND_DAY_RATIO = 0.6;
const MAX_PAIR_SHARE = 0.6;
const LONGER_RUN_WEIGHT = 1.75;
const MAX_RECOVERY_RUN_S = HOUR_S;
// Covers the metres that rounding takes from a week's runs.
const ROUNDING_MARGIN_M = 100;
const MIN_REACHED_VOLUME_SHARE = 0.99;

export const sumDistances = runs => sumBy(runs, run => run.targetDistanceM);
export const sumGains = runs => sumBy(runs, run => run.targetElevGainM ?? 0);

const getMaxLongRunShare = runCount => (runCount <= 3 ? 0.5 : 0.4);

function buildLongRuns(context, plan, basisM) {
  const {week, targets, runDays, longRunDays, getMaxRunM} = plan;
  if (longRunDays.length === 0) return [];
  const {paces, raceGainMPerKm} = context;
  const gainMPerKm = raceGainMPerKm ? targets.gainMPerKm : null;
  const buildRun = (day, workout, maxM) => {
    const distanceM = floorMetres(Math.min(maxM, getMaxRunM(day)));
    return {day, ...buildEasyRun({kind: 'long', workout, distanceM, gainMPerKm, paces})};
  };
  const workout = selectLongWorkout(context, week);
  const run = buildRun(
    longRunDays[0],
    workout === 'racePaceLong' ? 'long' : workout,
    Math.min(targets.longRunM, getMaxLongRunShare(runDays.length) * basisM),
  );
  const firstM = run.targetDistanceM;
  if (longRunDays.length === 2) {
    const secondM = Math.min(SECOND_DAY_RATIO * firstM, MAX_PAIR_SHARE * basisM - firstM);
    return [run, buildRun(longRunDays[1], 'backToBack', secondM)];
  }
  const racePaceM = Math.floor(Math.min(firstM / 3, RACE_PACE_WEEK_SHARE * basisM) / 500) * 500;
  const hasRacePace = workout === 'racePaceLong' && racePaceM >= MIN_RACE_PACE_M;
  return [hasRacePace ? addRacePace(run, racePaceM, paces) : run];
}

function buildHardRuns({paces}, plan, basisM, longRuns) {
  const {week, targets, hardSlots, getMaxRunM, getMaxLevel} = plan;
  const isLowVolume = basisM < LOW_VOLUME_WEEK_M;
  if (isLowVolume && week.phase === 'base') return [];
  const minEasyS =
    sumBy(longRuns, run => run.targetDurationS) +
    (((1 - HARD_SHARE) * basisM - sumDistances(longRuns)) / 1000) * paces.easy;
  const durationS = (minEasyS * HARD_SHARE) / (1 - HARD_SHARE);
  // A taper keeps the number of hard workouts and shortens them.
  const allowsTwo =
    !isLowVolume &&
    durationS >= MIN_DURATION_FOR_TWO_HARD_RUNS_S * Math.max(0.6, week.volumeFactor);
  const slots = hardSlots.slice(0, allowsTwo ? 2 : 1);
  const remaining = {
    distanceM: HARD_SHARE * basisM,
    durationS,
    gainM: targets.weekGainM - sumGains(longRuns),
  };

  return slots.flatMap(({day, workouts}, index) => {
    const share = index < slots.length - 1 ? 0.55 : 1;
    const budget = {
      distanceM: Math.min(
        share * remaining.distanceM,
        getMaxRunM(day),
        longRuns[0]?.targetDistanceM ?? Infinity,
      ),
      durationS: share * remaining.durationS,
      gainM: remaining.gainM,
    };
    for (const workout of workouts) {
      const run = buildHardRun({workout, maxLevel: getMaxLevel(workout), paces, budget});
      if (!run) continue;
      remaining.distanceM -= run.targetDistanceM;
      remaining.durationS -= run.targetDurationS;
      remaining.gainM -= run.targetElevGainM ?? 0;
      return {day, ...run};
    }
    return [];
  });
}

/** Shares `totalM` among `slots` by weight; what a slot's `maxM` refuses goes to the others. */
function distributeDistance(slots, totalM) {
  let remainingM = totalM;
  let remainingWeight = sumBy(slots, slot => slot.weight);
  return [...slots]
    .sort((left, right) => left.maxM / left.weight - right.maxM / right.weight)
    .map(slot => {
      const distanceM = floorMetres(
        Math.min(slot.maxM, (remainingM * slot.weight) / remainingWeight),
      );
      remainingM -= distanceM;
      remainingWeight -= slot.weight;
      return {...slot, distanceM};
    });
}

/** The relative length of an easy run on `day`: shorter next to a key run. */
function getEasyRunWeight(keyRuns, day) {
  const findRun = offset => keyRuns.find(run => run.day === day + offset);
  if (findRun(1)?.kind === 'long') return 0.55;
  if (findRun(-1)) return 0.75;
  return findRun(-2)?.workout === 'downhill' ? 0.85 : 1;
}

function buildEasyRuns({paces, raceGainMPerKm}, plan, keyRuns) {
  const {targets, runDays, getMaxRunM} = plan;
  const longRun = keyRuns.find(run => run.kind === 'long');
  const slots = runDays
    .filter(day => keyRuns.every(run => run.day !== day))
    .map(day => ({
      day,
      weight: day === plan.longerRunDay ? LONGER_RUN_WEIGHT : getEasyRunWeight(keyRuns, day),
      maxM: Math.min(getMaxRunM(day), longRun?.targetDistanceM ?? Infinity),
    }));
  const sizedSlots = distributeDistance(slots, targets.weekM - sumDistances(keyRuns));
  const easyKm = sumBy(sizedSlots, slot => slot.distanceM) / 1000;
  const gainMPerKm = raceGainMPerKm
    ? Math.min(targets.gainMPerKm, (targets.weekGainM - sumGains(keyRuns)) / easyKm)
    : null;
  return sizedSlots.map(({day, distanceM}) => {
    const run = buildEasyRun({workout: 'easy', distanceM, gainMPerKm, paces});
    const isRecovery =
      isLoadPhase(plan.week.phase) &&
      run.targetDurationS <= MAX_RECOVERY_RUN_S &&
      keyRuns.some(key => key.day === day - 1);
    return {day, ...run, ...(isRecovery && {workout: 'recovery'})};
  });
}

/**
 * The long and hard runs are shares of the week's total, which is known only once the easy runs have
 * met their caps. So the assumed total shrinks until the runs add up to it.
 */
function fitRuns(context, plan) {
  let basisM = plan.targets.weekM - ROUNDING_MARGIN_M;
  for (;;) {
    const longRuns = buildLongRuns(context, plan, basisM);
    const keyRuns = [...longRuns, ...buildHardRuns(context, plan, basisM, longRuns)];
    const runs = [...keyRuns, ...buildEasyRuns(context, plan, keyRuns)];
    const totalM = sumDistances(runs);
    if (!(totalM < basisM)) return runs.sort((left, right) => left.day - right.day);
    basisM = totalM - ROUNDING_MARGIN_M;
  }
}

function addWeeklyStrides({paces, lastEasyDay}, {phase}, runs) {
  const fastRunCount = runs.filter(run => run.steps.length > 1).length;
  if (fastRunCount > 1 || !(isLoadPhase(phase) || phase === 'taper')) return runs;
  const stridesRun = runs.find(
    (run, index) =>
      run.kind === 'easy' &&
      run.day > lastEasyDay &&
      (runs[index - 1]?.day !== run.day - 1 || runs[index - 1].kind === 'easy') &&
      !runs.some(({workout}) => workout === 'downhill'),
  );
  return runs.map(run => (run === stridesRun ? addStrides(run, paces) : run));
}

/** The week's runs, each with its `day`. A load week gives up hard workouts to reach its volume. */
export function allocateWeek(context, plan) {
  const {week, targets, hardSlots} = plan;
  let runs = fitRuns(context, plan);
  const isShort = () => sumDistances(runs) < MIN_REACHED_VOLUME_SHARE * targets.weekM;
  for (
    let count = hardSlots.length - 1;
    count >= 0 && isLoadPhase(week.phase) && isShort();
    count--
  ) {
    const easierRuns = fitRuns(context, {...plan, hardSlots: hardSlots.slice(0, count)});
    if (MIN_REACHED_VOLUME_SHARE * sumDistances(easierRuns) > sumDistances(runs)) runs = easierRuns;
  }
  return addWeeklyStrides(context, week, runs);
}
