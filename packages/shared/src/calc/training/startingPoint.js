import {addCalendarDays, countCalendarDays, getWeekStartDate} from '../core/index.js';
import {RUN_WALK_STAGE_COUNT} from './runWalk.js';
import {isLoadPhase, isRunSession} from './planSessionKinds.js';
import {summarizePlanWeeks} from './summarizePlanWeeks.js';

// Below this volume there is too little running to divide into workouts.
const MIN_RUNNER_WEEK_M = 4000;
const MIN_RUNNER_RUN_M = 1000;
const COMPLETED_WEEK_SHARE = 0.75;
const MAX_RESUMED_WEEK_AGE_DAYS = 21;
const MAX_CARRIED_SESSION_AGE_DAYS = 120;
const REDUCED_RESUME_FACTOR = 0.6;

/** How the plan continues after `missedDayCount` days: 'none', 'repeat', 'reduce' or 'restart'. */
export function classifyTrainingGap(missedDayCount) {
  if (missedDayCount < 7) return 'none';
  if (missedDayCount < 14) return 'repeat';
  return missedDayCount <= 28 ? 'reduce' : 'restart';
}

export function computeResumedLoad({weekM, weekGainM, longRunM, runCount}, gapClass) {
  const factor = gapClass === 'reduce' ? REDUCED_RESUME_FACTOR : 1;
  return {
    weekM: weekM * factor,
    weekGainM: weekGainM * factor,
    longRunM: longRunM * factor,
    runCount,
  };
}

const isBeginnerBaseline = ({weekM, longRunM}) =>
  weekM < MIN_RUNNER_WEEK_M || longRunM < MIN_RUNNER_RUN_M;

/** The stage at which an unfinished run-walk programme continues, or null if there is none. */
function findRunWalkStage(pastRuns, startDate, gapClass) {
  const lastDoneRun = pastRuns.findLast(planSession => planSession.done);
  if ((lastDoneRun ?? pastRuns[0])?.phase !== 'runWalk') return null;
  if (!lastDoneRun) return 0;
  if (gapClass === 'reduce') return Math.floor(lastDoneRun.level * REDUCED_RESUME_FACTOR);
  const stageRuns = pastRuns.filter(
    ({date}) => getWeekStartDate(date) === getWeekStartDate(lastDoneRun.date),
  );
  const isNextStage =
    gapClass === 'none' &&
    2 * stageRuns.filter(({done}) => done).length >= stageRuns.length &&
    lastDoneRun.date < getWeekStartDate(startDate);
  return Math.min(RUN_WALK_STAGE_COUNT - 1, lastDoneRun.level + Number(isNextStage));
}

function findCompletedLoadWeek(pastWeeks, earliestDate) {
  const completedWeeks = pastWeeks.filter(
    ({weekStartDate, phase, plannedM, doneM}) =>
      weekStartDate >= earliestDate &&
      isLoadPhase(phase) &&
      plannedM > 0 &&
      doneM >= plannedM * COMPLETED_WEEK_SHARE,
  );
  const week = completedWeeks.at(-1);
  if (!week) return null;
  // The last week's long run may have been one of the shortened ones.
  const recentWeeks = completedWeeks.filter(
    ({weekStartDate}) => countCalendarDays(weekStartDate, week.weekStartDate) <= 14,
  );
  return {
    weekM: Math.min(week.plannedM, week.doneM),
    weekGainM: Math.min(week.plannedGainM || Infinity, week.doneGainM),
    longRunM: Math.max(...recentWeeks.map(({longRunM}) => longRunM)),
    runCount: week.runCount,
  };
}

/**
 * The load from which the plan starts. A new plan starts from `baseline`; a revised one continues from
 * the last load week of `previous.planSessions` that the runner completed.
 */
export function deriveStartingPoint({baseline, activities, startDate, otherRaces, previous}) {
  const {
    planSessions = [],
    missedDayCount = 0,
    resumeAfterDate = startDate,
    phaseStartDate = startDate,
  } = previous ?? {};
  const gapClass = classifyTrainingGap(missedDayCount);
  const pastSessions =
    gapClass === 'restart' ? [] : planSessions.filter(({date}) => date < startDate);
  const pastWeeks = summarizePlanWeeks({planSessions: pastSessions, activities}).filter(
    week => week.weekStartDate < getWeekStartDate(startDate),
  );
  const earliestDate = [
    resumeAfterDate,
    addCalendarDays(startDate, -missedDayCount - MAX_RESUMED_WEEK_AGE_DAYS),
    // The peak before an earlier target is no starting point, but a week before a tune-up race is.
    ...otherRaces.map(({date}) => date).filter(date => date <= phaseStartDate),
  ]
    .sort()
    .at(-1);
  const completedWeek = findCompletedLoadWeek(pastWeeks, earliestDate);
  const load = completedWeek ?? baseline;
  const isReturning = gapClass !== 'none';

  return {
    ...computeResumedLoad(load, gapClass),
    runWalkStage:
      findRunWalkStage(pastSessions.filter(isRunSession), startDate, gapClass) ??
      (isBeginnerBaseline(load) ? 0 : null),
    isReturning,
    isContinuing: Boolean(completedWeek) && !isReturning,
    loadWeekCount: isReturning
      ? 0
      : pastWeeks.length - 1 - pastWeeks.findLastIndex(week => !isLoadPhase(week.phase)),
    doneSessions: pastSessions.filter(
      ({done, date}) => done && countCalendarDays(date, startDate) <= MAX_CARRIED_SESSION_AGE_DAYS,
    ),
  };
}
