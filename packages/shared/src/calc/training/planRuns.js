import {clampNumber, sumBy} from '../core/index.js';
import {allocateWeek} from './allocateWeek.js';
import {countDaysToTaperedRace, getPreRaceLimitS} from './dayRules.js';
import {sumDistances} from './easyRuns.js';
import {omitExcessRuns} from './firstWeek.js';
import {
  MIN_BACK_TO_BACK_WEEK_M,
  findBackToBackDays,
  findLongRunDays,
  isPlaceholderDay,
  listHardSlots,
} from './keyRuns.js';
import {LONG_DAY_RULES, listLongDayDurations} from './longDays.js';
import {computeDistanceAtPaceM} from './paces.js';
import {MIN_SPACING_DAYS, isLoadPhase} from './planSessionKinds.js';
import {
  createRunState,
  getMaxLevel,
  getSingleRunCapM,
  recordLoadWeek,
  recordRuns,
  resumeLoad,
} from './runState.js';
import {buildRunWalk} from './runWalk.js';
import {isTrainingDay} from './weekSchedule.js';
import {computeWeekTargets} from './weekTargets.js';

const MIN_MEAN_RUN_M = 1800;
// The share of its gain that a week keeps when a race takes its long run.
const RACE_GAIN_FACTORS = {taper: 0.3, tuneUp: 0.5, raceRecovery: 0.5};
const MAX_RUN_TO_MEAN_RATIO = 1.5;
const MIN_TRAINING_RACE_WEEK_SHARE = 0.6;

/** A C race that is longer than the long run takes the difference from the rest of its week. */
function subtractTrainingRace(targets, {distanceM}) {
  const excessM = Math.max(0, distanceM - targets.longRunM);
  const share = Math.max(
    MIN_TRAINING_RACE_WEEK_SHARE,
    1 - excessM / Math.max(1, targets.weekM - targets.longRunM),
  );
  for (const name of ['weekM', 'weekGainM', 'longRunM']) targets[name] *= share;
}

/** A week without a long run does not pile that run's gain onto the others. */
function spreadGain(targets, {phase}) {
  targets.gainMPerKm = Math.min(targets.gainMPerKm, (1000 * targets.weekGainM) / targets.weekM);
  targets.weekGainM *= RACE_GAIN_FACTORS[phase] ?? 1;
}

/** The week with a back-to-back pair on `backToBackDays`, a long day of `longDayS`, or neither. */
function planWeek(context, state, week, {backToBackDays, longDayS, maxEasyM = Infinity} = {}) {
  const targets = computeWeekTargets(context, {
    week,
    load: state.load,
    isGrowing:
      context.allowsGrowth &&
      isLoadPhase(week.phase) &&
      state.hasWholeLoadWeek &&
      !week.isInterrupted &&
      !week.isAfterPeak,
    isReturning: state.isReturning || week.isInterrupted,
    isBackToBack: Boolean(backToBackDays),
  });
  if (week.trainingRace) subtractTrainingRace(targets, week.trainingRace);
  const runCount = clampNumber(
    Math.floor(targets.weekM / MIN_MEAN_RUN_M),
    Math.ceil(targets.weekM / state.load.longRunM),
    targets.runCount,
  );
  const runDays = context.layout.runDays
    .slice(0, runCount)
    .map(weekday => week.firstDay + weekday)
    .filter(day => isPlaceholderDay(context, week, day) || isTrainingDay(context, day));
  const longRunDays = backToBackDays ?? findLongRunDays(context, state, week, runDays.length);
  if (longRunDays.length === 0) spreadGain(targets, week);
  // Without a long run, the volume of lost days is not piled onto the remaining ones.
  const isEvenRunLonger =
    week.phase === 'taper' && countDaysToTaperedRace(context, week.firstDay) >= 6;
  const evenRunRatio = isEvenRunLonger ? MAX_RUN_TO_MEAN_RATIO : 1;
  const evenRunM = longRunDays.length > 0 ? maxEasyM : (evenRunRatio * targets.weekM) / runCount;
  if (longRunDays.length > 0) targets.weekM *= runDays.length / runCount;
  // One longer easy run keeps the single-run cap from falling during a long recovery.
  const longerRunDay =
    week.phase === 'raceRecovery' && runDays.length >= Math.max(3, runCount)
      ? week.firstDay + context.layout.longRunDay
      : null;
  const capsM = new Map(
    runDays.map(day => [
      day,
      Math.min(
        targets.maxRunM,
        day === longerRunDay ? targets.longRunM : evenRunM,
        getSingleRunCapM(context, state, day),
        computeDistanceAtPaceM(getPreRaceLimitS(context, day), context.paces.easy),
      ),
    ]),
  );
  if (backToBackDays?.some(day => !capsM.has(day))) return planWeek(context, state, week);
  if (week.trainingRace && longRunDays.length > 0) capsM.set(longRunDays[0], targets.longRunM);

  const runs = allocateWeek(context, {
    week,
    targets,
    runDays,
    longRunDays,
    longDayS,
    longerRunDay,
    hardSlots: listHardSlots(context, state, {week, runDays, longRunDays, longDayS}),
    firstFreshDay: state.nextKeyDay,
    getMaxRunM: day => capsM.get(day),
    getMaxRunS: day =>
      isPlaceholderDay(context, week, day)
        ? targets.maxRunS
        : Math.min(targets.maxRunS, getPreRaceLimitS(context, day)),
    getMaxLevel: workout => getMaxLevel(state, week, workout),
  });
  if (backToBackDays && sumDistances(runs) < MIN_BACK_TO_BACK_WEEK_M)
    return planWeek(context, state, week);
  const isBeforeRace = longRunDays.some(day => getPreRaceLimitS(context, day) < Infinity);
  const isLongRunOmitted = longRunDays.length === 0 && runCount >= 3;
  return {
    runs,
    weekM: targets.weekM,
    hasLostDays: runDays.length < Math.min(runCount, context.layout.runDays.length),
    keepsLongRun: targets.isLongRunShortened || isBeforeRace || isLongRunOmitted || longDayS > 0,
  };
}

/** The week with the longest long day that it can hold, unless its ordinary long run is longer. */
function planLongDayWeek(context, state, week) {
  const ordinaryWeek = planWeek(context, state, week);
  const longRun = ordinaryWeek.runs.find(({kind}) => kind === 'long');
  if (!longRun) return ordinaryWeek;
  const sumDurations = runs => sumBy(runs, run => run.targetDurationS);
  const durationsS = listLongDayDurations(context, week, state.trainingDays, longRun).filter(
    durationS => durationS < 0.8 * sumDurations(ordinaryWeek.runs),
  );
  // A long day is slow, and the distance that it lacks is not made up on other days.
  const maxEasyM = Math.max(
    ...ordinaryWeek.runs.filter(run => run !== longRun).map(run => run.targetDistanceM),
  );
  for (const longDayS of durationsS) {
    const result = planWeek(context, state, week, {longDayS, maxEasyM});
    const isFitting =
      longDayS <= LONG_DAY_RULES.maxWeekShare * sumDurations(result.runs) &&
      sumDistances(result.runs) <= result.weekM;
    if (isFitting) return result;
  }
  return ordinaryWeek;
}

function planRunWalkWeek({layout, raceDay}, week) {
  const runs = layout.spacedDays
    .map(weekday => ({day: week.firstDay + weekday, ...buildRunWalk(week.runWalkStage)}))
    .filter(({day}) => raceDay - day >= MIN_SPACING_DAYS)
    .sort((left, right) => left.day - right.day);
  return {runs};
}

function planAnyWeek(context, state, week) {
  if (week.phase === 'runWalk') return planRunWalkWeek(context, week);
  if (week.longDay) return planLongDayWeek(context, state, week);
  return planWeek(context, state, week, {backToBackDays: findBackToBackDays(context, state, week)});
}

/** The runs of all `weeks` in order, each with its `day` and `phase`. */
export function planRuns(context, weeks) {
  const state = createRunState(context);
  return weeks.flatMap(week => {
    const isRunWalk = week.phase === 'runWalk';
    if (week.resumeFactor) resumeLoad(state, week.resumeFactor);
    const {runs, weekM, hasLostDays, keepsLongRun} = planAnyWeek(context, state, week);
    const isPartial = week.firstDay < context.startDay && !isRunWalk;
    const isWhole =
      !week.isInterrupted && !hasLostDays && (!isPartial || context.start.isContinuing);
    if ((isRunWalk || isLoadPhase(week.phase)) && isWhole && runs.length > 0)
      recordLoadWeek(state, runs, keepsLongRun);

    const remainingRuns = runs.filter(
      ({day, kind}) =>
        isTrainingDay(context, day) &&
        !context.omittedDays.includes(day) &&
        !(week.trainingRace && kind === 'long'),
    );
    const plannedRuns = isPartial
      ? omitExcessRuns(context, remainingRuns, Math.max(weekM, context.start.weekM))
      : remainingRuns;
    recordRuns(state, week, plannedRuns);
    return plannedRuns.map(run => ({...run, phase: week.phase}));
  });
}
