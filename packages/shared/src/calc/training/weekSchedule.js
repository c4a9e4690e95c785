// A `day` counts days from the Monday of the first generated week.
import {
  DAYS_BEFORE_RACE,
  findLongAbsence,
  findTaperedRace,
  getDayRestriction,
  isInterruptedWeek,
} from './dayRules.js';
import {listFinalLongDayWeeks, markLongDays} from './longDays.js';
import {isLoadPhase} from './planSessionKinds.js';
import {REDUCED_RESUME_FACTOR, getRecoveryDays} from './raceRules.js';
import {RUN_WALK_STAGE_COUNT} from './runWalk.js';

const OPEN_PLAN_WEEK_COUNT = 12;
const MAX_WEEK_COUNT = 60;
const BASE_SHARE = 0.4;
const BASE_AND_BUILD_SHARE = 0.75;
const RECOVERY_FACTOR = 0.75;
// The volume of the early and the late weeks after a race. A C race is run at training effort.
const RACE_RECOVERY_FACTORS = {A: [0.5, 0.75], B: [0.5, 0.75], C: [0.75, 0.9]};
const LATE_RACE_RECOVERY_DAYS = 11;
const MASTERS_AGE = 50;
// The volume factors of the taper's calendar weeks, race week last. They are chosen so that the last
// two 7-day periods hold about 60% and 40% of the peak, whichever weekday the race is on.
const TAPERS = [
  {lastRaceWeekday: 2, factors: [0.6, 0.4, 0.4]},
  {lastRaceWeekday: 4, factors: [0.75, 0.5, 0.4]},
  {lastRaceWeekday: 6, factors: [0.6, 0.4]},
];

function getTaper({day}) {
  const {factors} = TAPERS.find(taper => day % 7 <= taper.lastRaceWeekday);
  return {factors, weekIndex: Math.floor(day / 7) + 1 - factors.length};
}

/** Undefined outside a taper. */
function getTaperFactor(context, weekIndex) {
  const race = findTaperedRace(context, weekIndex * 7);
  const taper = race && getTaper(race);
  return taper?.factors[weekIndex - taper.weekIndex];
}

/** The volume factor that the easy days after an earlier race leave for the week from `firstDay`. */
function getRaceRecoveryFactor({otherRaces}, firstDay) {
  const factors = otherRaces.map(({day, distanceM, priority}) => {
    const {restDays, easyDays} = getRecoveryDays(distanceM);
    if (day >= firstDay || firstDay > day + easyDays) return 1;
    // The few easy days after a short C race fit into a load week.
    if (priority === 'C' && easyDays < 7) return 1;
    const earlyDays = Math.max(restDays + 2, easyDays - LATE_RACE_RECOVERY_DAYS);
    const [earlyFactor, lateFactor] = RACE_RECOVERY_FACTORS[priority];
    return easyDays > 7 && firstDay <= day + earlyDays ? earlyFactor : lateFactor;
  });
  return Math.min(1, ...factors);
}

/** The phase and volume of a week that a race affects, or null. */
function describeRaceWeek(context, weekIndex, isRecoveryDue) {
  const firstDay = weekIndex * 7;
  const recoveryFactor = getRaceRecoveryFactor(context, firstDay);
  const describeWeek = (phase, factor) => ({phase, volumeFactor: Math.min(factor, recoveryFactor)});
  const findRace = (priority, lastDay) =>
    context.otherRaces.find(
      race => race.priority === priority && race.day >= firstDay && race.day <= lastDay,
    );
  const taperFactor = getTaperFactor(context, weekIndex);
  const trainingRace = findRace('C', firstDay + 6);
  if (taperFactor) return {...describeWeek('taper', taperFactor), trainingRace};
  // The easy days before a B race can take most of the previous calendar week, or its long run.
  const lastDay = Math.max(9, context.layout.longRunDay + DAYS_BEFORE_RACE.B.easy);
  if (findRace('B', firstDay + lastDay))
    return {...describeWeek('tuneUp', RECOVERY_FACTOR), trainingRace};
  if (trainingRace)
    return {...describeWeek('tuneUp', isRecoveryDue ? RECOVERY_FACTOR : 1), trainingRace};
  return recoveryFactor < 1 ? describeWeek('raceRecovery', 1) : null;
}

/** The phases run from the start of the plan to the taper of the next A race. */
function getLoadPhase(context, weekIndex) {
  if (!context.race) return 'base';
  const weekCount =
    context.elapsedWeekCount + getTaper(findTaperedRace(context, weekIndex * 7)).weekIndex;
  const planWeekIndex = context.elapsedWeekCount + weekIndex;
  if (planWeekIndex < Math.round(weekCount * BASE_SHARE)) return 'base';
  return planWeekIndex < Math.round(weekCount * BASE_AND_BUILD_SHARE) ? 'build' : 'specific';
}

/** Adds to each week the number of load weeks from it, inclusive, until the first race-specific one. */
function countGrowthWeeks(weeks) {
  let growthWeekCount = 0;
  for (const week of [...weeks].reverse()) {
    if (week.phase === 'specific') growthWeekCount = 1;
    else if (isLoadPhase(week.phase)) growthWeekCount++;
    week.growthWeekCount = growthWeekCount;
  }
}

/**
 * Marks alternate load weeks, counted back from a taper, whose long run may be shortened, and those next to a
 * long day or a tune-up race, where it is.
 */
function markShorterLongRuns(context, weeks) {
  for (let index = weeks.length - 2; index >= 0; index--) {
    const nextWeek = weeks[index + 1];
    const isAlternate =
      nextWeek.phase === 'taper'
        ? findTaperedRace(context, nextWeek.firstDay).distanceM >= 42_000
        : isLoadPhase(nextWeek.phase) && !nextWeek.hasShorterLongRun;
    weeks[index].hasShorterLongRun = isAlternate && !weeks[index].longDay;
    weeks[index].isBesideBigEffort =
      Boolean(weeks[index - 1]?.longDay) || nextWeek.phase === 'tuneUp';
    weeks[index].isAfterPeak = Boolean(weeks[index - 1]?.longDay) && nextWeek.phase === 'taper';
  }
}

/** Returns `getStage(week)`, which must be called for each week in order. It gives null after the last stage. */
function createStageCounter({start, hasRuns, startDay}) {
  let nextStage = (hasRuns ? start.runWalkStage : null) ?? RUN_WALK_STAGE_COUNT;
  let lastStage = nextStage;
  return function getStage({firstDay, isInterrupted, resumeFactor}) {
    if (nextStage >= RUN_WALK_STAGE_COUNT) return null;
    if (resumeFactor) lastStage = nextStage = Math.floor(lastStage * resumeFactor);
    const stage = nextStage;
    // A stage that starts after Tuesday is repeated in the first whole week.
    if (!isInterrupted && startDay <= firstDay + 1) lastStage = nextStage++;
    return stage;
  };
}

/** The share of the earlier load at which the week resumes after a coming `absence`, or null. */
function getResumeFactor({startDay}, absence, firstDay) {
  if (!absence || absence.firstDay <= startDay || absence.lastDay > firstDay + 6) return null;
  return absence.gapClass === 'repeat' ? 1 : REDUCED_RESUME_FACTOR;
}

/**
 * One `{firstDay, phase, volumeFactor, runWalkStage, isInterrupted, resumeFactor, trainingRace, longDay,
 * growthWeekCount, hasShorterLongRun, isBesideBigEffort, isAfterPeak}` per week.
 * `trainingRace` is a C race that replaces the long run.
 */
export function scheduleWeeks(context) {
  const {race, raceDay, start, age} = context;
  const weekCount = race
    ? Math.min(MAX_WEEK_COUNT, Math.floor(raceDay / 7) + 1)
    : OPEN_PLAN_WEEK_COUNT;
  const maxLoadWeekCount = age >= MASTERS_AGE ? 2 : 3;
  const finalLongDayWeeks = listFinalLongDayWeeks(context);
  const getStage = createStageCounter(context);
  let {loadWeekCount} = start;

  const isRecoveryDue = (weekIndex, count) =>
    count >= maxLoadWeekCount && !getTaperFactor(context, weekIndex + 1);

  function describeWeek(weekIndex) {
    // A recovery week that would fall on the last long day comes a week early.
    const isRecovery =
      isRecoveryDue(weekIndex, loadWeekCount) ||
      (finalLongDayWeeks.includes(weekIndex + 1) &&
        isRecoveryDue(weekIndex + 1, loadWeekCount + 1));
    return (
      describeRaceWeek(context, weekIndex, isRecovery) ??
      (isRecovery
        ? {phase: 'recovery', volumeFactor: RECOVERY_FACTOR}
        : {phase: getLoadPhase(context, weekIndex), volumeFactor: 1})
    );
  }

  const weeks = Array.from({length: weekCount}, (_, weekIndex) => {
    const firstDay = weekIndex * 7;
    const absence = findLongAbsence(context, firstDay);
    if (absence) loadWeekCount = 0;
    const week = {
      firstDay,
      isInterrupted: isInterruptedWeek(context, firstDay),
      resumeFactor: getResumeFactor(context, absence, firstDay),
    };
    const runWalkStage = getStage(week);
    Object.assign(
      week,
      runWalkStage === null
        ? describeWeek(weekIndex)
        : {phase: 'runWalk', volumeFactor: 1, runWalkStage},
    );
    loadWeekCount = isLoadPhase(week.phase) || runWalkStage !== null ? loadWeekCount + 1 : 0;
    return week;
  });
  countGrowthWeeks(weeks);
  markLongDays(context, weeks);
  markShorterLongRuns(context, weeks);
  return weeks;
}

/** Whether a session may be planned on `day`. */
export const isTrainingDay = (context, day) =>
  day >= context.startDay && day < context.raceDay && getDayRestriction(context, day) !== 'rest';
