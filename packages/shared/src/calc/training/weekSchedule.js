// A `day` counts days from the Monday of the first generated week.
import {getRecoveryDays} from './raceRules.js';
import {RUN_WALK_STAGE_COUNT} from './runWalk.js';
import {isLoadPhase} from './planSessionKinds.js';

const OPEN_PLAN_WEEK_COUNT = 12;
const MAX_WEEK_COUNT = 60;
const BASE_SHARE = 0.4;
const BASE_AND_BUILD_SHARE = 0.75;
const RECOVERY_FACTOR = 0.75;
const EARLY_RACE_RECOVERY_FACTOR = 0.5;
const MASTERS_AGE = 50;
const EASY_DAYS_BEFORE_OTHER_RACE = 3;
// The volume factors of the taper's calendar weeks, race week last. They are chosen so that the last
// two 7-day periods hold about 60% and 40% of the peak, whichever weekday the race is on.
const TAPERS = [
  {lastRaceWeekday: 2, factors: [0.6, 0.4, 0.4]},
  {lastRaceWeekday: 4, factors: [0.75, 0.5, 0.4]},
  {lastRaceWeekday: 6, factors: [0.6, 0.4]},
];

/** 'rest', 'easy' or null: what the races around `day`, other than the target, allow on it. */
export function getDayRestriction({otherRaces}, day) {
  let restriction = null;
  for (const {day: raceDay, distanceM} of otherRaces) {
    const {restDays, easyDays} = getRecoveryDays(distanceM);
    const offset = day - raceDay;
    if (offset >= -1 && offset <= restDays) return 'rest';
    if (offset >= -EASY_DAYS_BEFORE_OTHER_RACE && offset <= easyDays) restriction = 'easy';
  }
  return restriction;
}

/** The phase and volume of a week that holds another race or the easy days after one. */
function describeOtherRaceWeek({otherRaces}, firstDay) {
  if (otherRaces.some(({day}) => day >= firstDay && day <= firstDay + 7)) {
    return {phase: 'tuneUp', volumeFactor: RECOVERY_FACTOR};
  }
  const factors = otherRaces.flatMap(({day, distanceM}) => {
    const {restDays, easyDays} = getRecoveryDays(distanceM);
    if (day > firstDay || firstDay > day + easyDays) return [];
    const isEarly = easyDays > 7 && firstDay <= day + restDays + 2;
    return isEarly ? EARLY_RACE_RECOVERY_FACTOR : RECOVERY_FACTOR;
  });
  return factors.length > 0 ? {phase: 'raceRecovery', volumeFactor: Math.min(...factors)} : null;
}

function getLoadPhase({race, elapsedWeekCount}, weekIndex, taperWeekIndex) {
  if (!race) return 'base';
  const weekCount = elapsedWeekCount + taperWeekIndex;
  const planWeekIndex = elapsedWeekCount + weekIndex;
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

/** Marks alternate load weeks, counted back from the taper, whose long run may be shortened. */
function markShorterLongRuns(weeks, race) {
  for (let index = weeks.length - 2; index >= 0; index--) {
    const nextWeek = weeks[index + 1];
    weeks[index].hasShorterLongRun =
      nextWeek.phase === 'taper'
        ? race.distanceM >= 42_000
        : isLoadPhase(nextWeek.phase) && !nextWeek.hasShorterLongRun;
  }
}

/** One `{firstDay, phase, volumeFactor, runWalkStage, growthWeekCount, hasShorterLongRun}` per week. */
export function scheduleWeeks(context) {
  const {race, raceDay, startDay, start, age, hasRuns} = context;
  const raceWeekIndex = Math.floor(raceDay / 7);
  const taperFactors = race
    ? TAPERS.find(taper => raceDay % 7 <= taper.lastRaceWeekday).factors
    : [];
  const taperWeekIndex = raceWeekIndex + 1 - taperFactors.length;
  const weekCount = race ? Math.min(MAX_WEEK_COUNT, raceWeekIndex + 1) : OPEN_PLAN_WEEK_COUNT;
  const maxLoadWeekCount = age >= MASTERS_AGE ? 2 : 3;
  let {loadWeekCount} = start;
  let runWalkStage = (hasRuns ? start.runWalkStage : null) ?? RUN_WALK_STAGE_COUNT;

  function describeWeek(weekIndex) {
    if (runWalkStage < RUN_WALK_STAGE_COUNT) {
      const week = {phase: 'runWalk', volumeFactor: 1, runWalkStage};
      // A stage that starts after Tuesday is repeated in the first whole week.
      if (weekIndex > 0 || startDay <= 1) runWalkStage++;
      return week;
    }
    if (weekIndex >= taperWeekIndex) {
      return {phase: 'taper', volumeFactor: taperFactors[weekIndex - taperWeekIndex]};
    }
    const isRecoveryDue = loadWeekCount >= maxLoadWeekCount && weekIndex !== taperWeekIndex - 1;
    return (
      describeOtherRaceWeek(context, weekIndex * 7) ??
      (isRecoveryDue
        ? {phase: 'recovery', volumeFactor: RECOVERY_FACTOR}
        : {phase: getLoadPhase(context, weekIndex, taperWeekIndex), volumeFactor: 1})
    );
  }

  const weeks = Array.from({length: weekCount}, (_, weekIndex) => {
    const week = describeWeek(weekIndex);
    loadWeekCount = week.volumeFactor < 1 ? 0 : loadWeekCount + 1;
    return {...week, firstDay: weekIndex * 7};
  });
  countGrowthWeeks(weeks);
  markShorterLongRuns(weeks, race);
  return weeks;
}

/** Whether a session may be planned on `day`. */
export const isTrainingDay = (context, day) =>
  day >= context.startDay && day < context.raceDay && getDayRestriction(context, day) !== 'rest';
