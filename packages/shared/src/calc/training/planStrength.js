import {HOUR_S} from '../core/units.js';
import {measureStrengthS} from '../live/strengthTimeline.js';
import {MIN_DAYS_TO_RACE, countDaysToTaperedRace, isEasyOnlyDay} from './dayRules.js';
import {
  MIN_SPACING_DAYS,
  countEasyDaysAfter,
  isKeySession,
  isLongDay,
  isRunSession,
} from './planSessionKinds.js';
import {buildStrengthWorkout} from './strengthWorkouts.js';
import {buildWeekLayout} from './weekLayout.js';

const WORKOUT_COUNT_WITH_RUNS = 2;
const WORKOUT_COUNT_WITHOUT_RUNS = 3;
const LIGHT_ROUTINE = 'stabilityStrength';
const MAX_BREAK_DAYS = 28;
const MAX_SAME_DAY_RUN_S = 3 * HOUR_S;

/** The workouts a week of a strength-only plan. Each needs a day without one after it. */
export const countStrengthDays = ({availableDays, longRunDay}) =>
  buildWeekLayout(availableDays, longRunDay).spacedDays.length;

function listRoutines({isMountain, emphases}, {phase}) {
  const isGeneral = !isMountain || phase === 'base' || phase === 'runWalk';
  return [
    isGeneral && !emphases.includes('climbing') ? 'strength' : 'climbingStrength',
    isGeneral && !emphases.includes('descending') ? 'singleLegStrength' : 'descendingStrength',
    LIGHT_ROUTINE,
  ];
}

/** Lower is better. A day without a run is preferred only while the runner has few run days. */
function getDayCost(runsByDay, day, runCount) {
  const run = runsByDay.get(day);
  if (run?.kind === 'long') return 9;
  const fatigueCost = runsByDay.get(day - 1)?.kind === 'long' ? 3 : 0;
  if (!run) return fatigueCost + (runCount <= 3 ? 0 : 4) + (runsByDay.has(day + 1) ? 0.5 : 0);
  return fatigueCost + (isKeySession(run) ? 1 : 2);
}

/** The cheapest of the largest sets of at most `count` spaced `days`, which are ascending. */
function selectDays(days, count, getCost) {
  let best = {days: [], cost: 0};
  for (const day of count > 0 ? days : []) {
    const laterDays = days.filter(
      other => other - day >= MIN_SPACING_DAYS && other - day <= 7 - MIN_SPACING_DAYS,
    );
    const rest = selectDays(laterDays, count - 1, getCost);
    const option = {days: [day, ...rest.days], cost: getCost(day) + rest.cost};
    if ((option.days.length - best.days.length || best.cost - option.cost) > 0) best = option;
  }
  return best;
}

function conflictsWithRuns(runsByDay, day) {
  const nextRun = runsByDay.get(day + 1);
  if (nextRun && isKeySession(nextRun)) return true;
  const run = runsByDay.get(day);
  if (run && (isLongDay(run) || run.targetDurationS > MAX_SAME_DAY_RUN_S)) return true;
  return [day - 1, day - 2].some(
    earlierDay => runsByDay.has(earlierDay) && countEasyDaysAfter(runsByDay.get(earlierDay)) > 1,
  );
}

/** The strength workouts of all `weeks`, placed around `runs`, each with its `day` and `phase`. */
export function planStrength(context, weeks, runs) {
  const {layout, startDay, raceDay, hasRuns} = context;
  const runsByDay = new Map(runs.map(run => [run.day, run]));
  const doneWorkouts = context.doneSessions.filter(planSession => !isRunSession(planSession));
  let lastDay = doneWorkouts.at(-1)?.day ?? -Infinity;
  const carriedWorkouts = startDay - lastDay > MAX_BREAK_DAYS ? [] : doneWorkouts;
  const carriedWeekCount = new Set(carriedWorkouts.map(({day}) => Math.floor(day / 7))).size;
  const workoutCounts = {};
  const countWorkout = ({exercises}) =>
    exercises?.forEach(({code}) => (workoutCounts[code] = (workoutCounts[code] ?? 0) + 1));
  carriedWorkouts.forEach(countWorkout);
  let routines = listRoutines(context, {phase: 'base'});
  let workoutIndex = carriedWorkouts.length;
  const earlierWorkoutCount = context.start.earlierWeekSessions.filter(
    planSession => !isRunSession(planSession),
  ).length;

  return weeks.flatMap(week => {
    const weekDays = (hasRuns ? layout.runDays : layout.spacedDays)
      .map(weekday => week.firstDay + weekday)
      .sort((left, right) => left - right);
    const candidateDays = weekDays.filter(
      day =>
        day >= Math.max(startDay, lastDay + MIN_SPACING_DAYS) &&
        countDaysToTaperedRace(context, day) >= MIN_DAYS_TO_RACE.strength &&
        day < raceDay &&
        !isEasyOnlyDay(context, day) &&
        !conflictsWithRuns(runsByDay, day),
    );
    const runCount = weekDays.filter(day => runsByDay.has(day)).length;
    const workoutCount = hasRuns ? WORKOUT_COUNT_WITH_RUNS : WORKOUT_COUNT_WITHOUT_RUNS;
    const openCount = Math.max(0, workoutCount - (week.firstDay === 0 ? earlierWorkoutCount : 0));
    const {days} = selectDays(candidateDays, openCount, day =>
      getDayCost(runsByDay, day, runCount),
    );
    const isReduced = week.volumeFactor < 1;
    // A lighter week introduces no new exercises.
    if (!isReduced) routines = listRoutines(context, week);

    return days.map(day => {
      const weekIndex = carriedWeekCount + Math.floor((day - startDay) / 7);
      const isDownhillDay = runsByDay.get(day)?.workout === 'downhill';
      const routine = isDownhillDay ? LIGHT_ROUTINE : routines[workoutIndex++ % workoutCount];
      const workout = buildStrengthWorkout(routine, {weekIndex, isReduced, workoutCounts});
      if (!isReduced) countWorkout(workout);
      lastDay = day;
      const targetDurationS = measureStrengthS(workout.exercises);
      return {day, phase: week.phase, targetDurationS, ...workout};
    });
  });
}
