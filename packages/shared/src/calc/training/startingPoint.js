import {addCalendarDays, countCalendarDays, getWeekStartDate} from '../core/index.js';
import {isInterruptedWeek} from './dayRules.js';
import {isLoadPhase, isLongDay, isRunSession} from './planSessionKinds.js';
import {REDUCED_RESUME_FACTOR} from './raceRules.js';
import {RUN_WALK_STAGE_COUNT} from './runWalk.js';
import {summarizePrescribedWeeks} from './summarizePlanWeeks.js';

// Below this volume there is too little running to divide into workouts.
const MIN_RUNNER_WEEK_M = 4000;
const MIN_RUNNER_RUN_M = 1000;
const COMPLETED_WEEK_SHARE = 0.75;
// Reaches back over the longest taper and recovery.
const MAX_RESUMED_WEEK_AGE = 9;
const MAX_INCOMPLETE_WEEK_COUNT = 1;
const MAX_CARRIED_SESSION_AGE_DAYS = 120;

export const getResumeFactor = gapClass => (gapClass === 'reduce' ? REDUCED_RESUME_FACTOR : 1);

export const scaleLoad = ({weekM, weekGainM, longRunM, runCount}, factor) => ({
  weekM: weekM * factor,
  weekGainM: weekGainM * factor,
  longRunM: longRunM * factor,
  runCount,
});

const isBeginnerBaseline = ({weekM, longRunM}) =>
  weekM < MIN_RUNNER_WEEK_M || longRunM < MIN_RUNNER_RUN_M;

/** The stage at which an unfinished run-walk programme continues, or null if there is none. */
function findRunWalkStage(pastRuns, startDate, trainingBreak) {
  const lastDoneRun = pastRuns.findLast(
    ({done, date}) => done && date < (trainingBreak?.startDate ?? startDate),
  );
  if ((lastDoneRun ?? pastRuns[0])?.phase !== 'runWalk') return null;
  if (!lastDoneRun) return 0;
  if (trainingBreak) return Math.floor(lastDoneRun.level * getResumeFactor(trainingBreak.gapClass));
  const stageRuns = pastRuns.filter(
    ({date}) => getWeekStartDate(date) === getWeekStartDate(lastDoneRun.date),
  );
  const isNextStage =
    2 * stageRuns.filter(({done}) => done).length >= stageRuns.length &&
    lastDoneRun.date < getWeekStartDate(startDate);
  return Math.min(RUN_WALK_STAGE_COUNT - 1, lastDoneRun.level + Number(isNextStage));
}

/** The load of the last completed load week. Lighter weeks that the runner followed do not make it stale. */
function findCompletedLoad(weeks, calendar) {
  const isFollowed = ({plannedM, doneM, planSessions}) =>
    plannedM > 0 ? doneM >= plannedM * COMPLETED_WEEK_SHARE : planSessions.length === 0;
  const isCompleted = week =>
    isLoadPhase(week.phase) &&
    isFollowed(week) &&
    !isInterruptedWeek(calendar, calendar.getDay(week.weekStartDate));
  const index = weeks.findLastIndex(isCompleted);
  const incompleteWeeks = weeks.slice(index + 1).filter(week => !isFollowed(week));
  if (index < 0 || incompleteWeeks.length > MAX_INCOMPLETE_WEEK_COUNT) return null;
  // The last week may have had a shortened long run or a long day.
  const recentWeeks = weeks.slice(Math.max(0, index - 3), index + 1).filter(isCompleted);
  // Rest after a short race may have taken a run from it.
  const [lastWeek, previousWeek] = [...recentWeeks].reverse();
  const week =
    lastWeek.runCount < previousWeek?.runCount && weeks[index - 1].phase === 'tuneUp'
      ? previousWeek
      : lastWeek;
  const ordinaryRuns = recentWeeks.flatMap(({planSessions}) =>
    planSessions.filter(run => !isLongDay(run)),
  );
  return {
    weekM: Math.min(week.plannedM, week.doneM),
    weekGainM: Math.min(week.plannedGainM || Infinity, week.doneGainM),
    longRunM: Math.max(...ordinaryRuns.map(run => run.targetDistanceM ?? 0)),
    runCount: week.runCount,
  };
}

/**
 * The load from which the plan starts. A new plan starts from `baseline`; a revised one continues from
 * the last load week of `previous.planSessions` that the runner completed.
 */
export function deriveStartingPoint({baseline, activities, startDate, calendar, previous}) {
  const {planSessions = [], trainingBreak, resumeAfterDate = startDate} = previous ?? {};
  const gapClass = trainingBreak?.gapClass;
  const weekStartDate = getWeekStartDate(startDate);
  const planned = gapClass === 'restart' ? [] : planSessions.filter(({isOwn}) => !isOwn);
  const pastSessions = planned.filter(({date}) => date < startDate);
  const pastWeeks = summarizePrescribedWeeks({
    planSessions: planned.filter(({plannedDate}) => plannedDate < weekStartDate),
    activities,
    toDate: previous && addCalendarDays(weekStartDate, -1),
  });
  const completedLoad = findCompletedLoad(
    pastWeeks
      .filter(week => week.weekStartDate < (trainingBreak?.startDate ?? startDate))
      .slice(-MAX_RESUMED_WEEK_AGE)
      .filter(week => week.weekStartDate >= resumeAfterDate),
    calendar,
  );
  const load = completedLoad ?? baseline;
  const isReturning = Boolean(trainingBreak);

  return {
    ...scaleLoad(load, getResumeFactor(gapClass)),
    runWalkStage:
      findRunWalkStage(pastSessions.filter(isRunSession), startDate, trainingBreak) ??
      (isBeginnerBaseline(load) ? 0 : null),
    isReturning,
    isContinuing: Boolean(completedLoad) && !isReturning,
    loadWeekCount: isReturning
      ? 0
      : pastWeeks.length -
        1 -
        pastWeeks.findLastIndex(
          week => !isLoadPhase(week.phase) || week.weekStartDate < previous.countFromDate,
        ),
    doneSessions: pastSessions.filter(
      ({done, date}) => done && countCalendarDays(date, startDate) <= MAX_CARRIED_SESSION_AGE_DAYS,
    ),
    earlierWeekSessions: planSessions.filter(
      ({isOwn, plannedDate}) => !isOwn && plannedDate >= weekStartDate && plannedDate < startDate,
    ),
  };
}
