import {groupActivities} from '../activities/index.js';
import {addCalendarDays, countCalendarDays, getWeekStartDate} from '../core/index.js';
import {isRunSession} from './planSessionKinds.js';
import {summarizeWeeks} from './summarizeWeeks.js';

/**
 * Planned against done for each Monday-based week of `planSessions`, which are in date order. `fromDate`
 * and `toDate` extend the range. `doneM` is recorded volume, whether or not it matches a session.
 * Days before a mid-week `fromDate` have no planned volume, so their activities do not count.
 */
export function summarizePlanWeeks({planSessions, activities = [], fromDate, toDate}) {
  const dates = [fromDate, toDate, planSessions[0]?.date, planSessions.at(-1)?.date]
    .filter(Boolean)
    .sort();
  if (dates.length === 0) return [];
  const firstDate = getWeekStartDate(dates[0]);
  const marginDate = addCalendarDays(firstDate, -2);
  const weeks = summarizeWeeks({
    activities: groupActivities(activities.filter(({startAt}) => startAt >= marginDate)),
    fromDate: fromDate ? dates[0] : firstDate,
    toDate: addCalendarDays(getWeekStartDate(dates.at(-1)), 6),
  }).map(({weekStartDate, volumeM, elevGainM}) => ({
    weekStartDate,
    phase: null,
    planSessions: [],
    plannedM: 0,
    plannedGainM: 0,
    plannedDurationS: 0,
    longRunM: 0,
    runCount: 0,
    doneCount: 0,
    doneM: volumeM,
    doneGainM: elevGainM,
  }));

  for (const planSession of planSessions) {
    const week = weeks[Math.floor(countCalendarDays(firstDate, planSession.date) / 7)];
    // A moved or added session does not carry the phase of this week.
    const {isOwn, date, plannedDate = date} = planSession;
    if ((plannedDate === date && !isOwn) || !week.phase) week.phase = planSession.phase;
    week.planSessions.push(planSession);
    week.plannedM += planSession.targetDistanceM ?? 0;
    week.plannedGainM += planSession.targetElevGainM ?? 0;
    week.plannedDurationS += planSession.targetDurationS ?? 0;
    week.longRunM = Math.max(week.longRunM, planSession.targetDistanceM ?? 0);
    week.runCount += Number(isRunSession(planSession));
    week.doneCount += Number(Boolean(planSession.done));
  }
  return weeks;
}

/** `summarizePlanWeeks` for the sessions as generated: without the runner's moves, edits and additions. */
export function summarizePrescribedWeeks({planSessions, ...options}) {
  return summarizePlanWeeks({
    ...options,
    planSessions: planSessions
      .filter(({isOwn}) => !isOwn)
      .map(planSession => ({
        ...planSession,
        ...planSession.prescribed,
        date: planSession.plannedDate,
      }))
      .sort((left, right) => Number(left.date > right.date) - Number(left.date < right.date)),
  });
}
