// Divides a week's volume among its runs. `plan` is `{week, targets, runDays, longRunDays, longDayS,
// longerRunDay, hardSlots, firstFreshDay, getMaxRunM(day), getMaxRunS(day), getMaxLevel(workout)}`.
import {sumBy} from '../core/index.js';
import {addWeeklyStrides, buildEasyRuns, sumDistances, sumGains} from './easyRuns.js';
import {addRacePace, buildEasyRun} from './easyWorkouts.js';
import {buildHardRun} from './hardWorkouts.js';
import {getMaxRunGainM, getMaxRunGainMPerKm, hasHills} from './hillAccess.js';
import {LOW_VOLUME_WEEK_M, selectLongWorkout} from './keyRuns.js';
import {buildLongDay} from './longDays.js';
import {isLoadPhase} from './planSessionKinds.js';

// Whole hard workouts, warm-up included, stay within this share of the week's distance and time.
const HARD_SHARE = 0.2;
const MIN_DURATION_FOR_TWO_HARD_RUNS_S = 2 * 55 * 60;
const RACE_PACE_WEEK_SHARE = 0.09;
const MIN_RACE_PACE_M = 3000;
const SECOND_DAY_RATIO = 0.6;
const MAX_PAIR_SHARE = 0.6;
const LONG_DAY_GAIN_SHARE = 0.75;
// The steepness of easy runs relative to a hill workout, when they share the remaining gain.
const EASY_TO_HILL_STEEPNESS = 0.4;
// Covers the metres that rounding takes from a week's runs.
const ROUNDING_MARGIN_M = 100;
const MIN_REACHED_VOLUME_SHARE = 0.99;
const MIN_REACHED_GAIN_SHARE = 0.99;
const MAX_STEEPENING_COUNT = 3;

const getMaxLongRunShare = runCount => (runCount <= 3 ? 0.5 : 0.4);

function buildLongRuns(context, plan, basisM) {
  const {week, targets, runDays, longRunDays, getMaxRunM} = plan;
  if (longRunDays.length === 0) return [];
  const {paces, raceGainMPerKm} = context;
  const gainMPerKm = raceGainMPerKm ? targets.gainMPerKm : null;
  if (plan.longDayS) {
    const maxGainM = Math.min(
      LONG_DAY_GAIN_SHARE * targets.weekGainM + plan.extraGainM,
      targets.weekGainM,
      getMaxRunGainM(context, true),
    );
    const steepness = Math.min(
      Math.max(raceGainMPerKm, targets.gainMPerKm),
      getMaxRunGainMPerKm(context),
    );
    const run = buildLongDay({
      durationS: plan.longDayS,
      gainMPerKm: gainMPerKm && steepness,
      maxGainM,
      paces,
    });
    return [{day: longRunDays[0], ...run}];
  }
  let remainingGainM = targets.weekGainM;
  function buildRun(day, workout, maxM) {
    const distanceM = Math.min(maxM, getMaxRunM(day));
    const maxGainM = Math.min(remainingGainM, getMaxRunGainM(context));
    const run = buildEasyRun({
      kind: 'long',
      workout,
      distanceM,
      maxDurationS: plan.getMaxRunS(day),
      gainMPerKm: gainMPerKm && Math.min(gainMPerKm, (1000 * maxGainM) / distanceM),
      paces,
    });
    remainingGainM -= run.targetElevGainM ?? 0;
    return {day, ...run};
  }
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
  const hasRacePace =
    workout === 'racePaceLong' &&
    racePaceM >= MIN_RACE_PACE_M &&
    (hasHills(context) || !run.targetElevGainM);
  return [hasRacePace ? addRacePace(run, racePaceM, paces) : run];
}

function buildHardRuns(context, plan, basisM, longRuns) {
  const {paces} = context;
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
  const easyM = (1 - HARD_SHARE) * basisM - sumDistances(longRuns);
  const gainMPerKm = Math.min(
    hasHills(context) && longRuns.length > 0 ? targets.gainMPerKm : 0,
    (1000 * (remaining.gainM + plan.extraGainM)) /
      (remaining.distanceM + EASY_TO_HILL_STEEPNESS * Math.max(0, easyM)),
  );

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
      gainMPerKm,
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

/** While the flatter runs cannot hold the rest of the week's gain, gives it to the key runs as `extraGainM`. */
function fitRunsAndGain(context, plan) {
  const {weekGainM} = plan.targets;
  let {gainMPerKm} = plan.targets;
  let extraGainM = 0;
  let runs = fitRuns(context, {...plan, extraGainM});
  for (let count = 0; count < MAX_STEEPENING_COUNT && isLoadPhase(plan.week.phase); count++) {
    const gainM = sumGains(runs);
    if (gainM === 0 || gainM + 10 >= MIN_REACHED_GAIN_SHARE * weekGainM) break;
    const steepM = sumDistances(runs.filter(({kind}) => kind === 'long' || kind === 'hills'));
    extraGainM += weekGainM - gainM;
    gainMPerKm = Math.min(
      getMaxRunGainMPerKm(context),
      gainMPerKm + (1000 * (weekGainM - gainM)) / (steepM || sumDistances(runs)),
    );
    const steeperRuns = fitRuns(context, {
      ...plan,
      extraGainM,
      targets: {...plan.targets, gainMPerKm},
    });
    // A time cap can make a steeper run shorter.
    if (sumDistances(steeperRuns) < MIN_REACHED_VOLUME_SHARE * sumDistances(runs)) break;
    runs = steeperRuns;
  }
  return runs;
}

/** The week's runs, each with its `day`. A load week gives up hard workouts to reach its volume. */
export function allocateWeek(context, plan) {
  const {week, targets, hardSlots} = plan;
  let runs = fitRunsAndGain(context, plan);
  const isShort = () => sumDistances(runs) < MIN_REACHED_VOLUME_SHARE * targets.weekM;
  for (
    let count = hardSlots.length - 1;
    count >= 0 && isLoadPhase(week.phase) && isShort();
    count--
  ) {
    const easierRuns = fitRunsAndGain(context, {...plan, hardSlots: hardSlots.slice(0, count)});
    if (MIN_REACHED_VOLUME_SHARE * sumDistances(easierRuns) > sumDistances(runs)) runs = easierRuns;
  }
  return addWeeklyStrides(context, plan, runs);
}
