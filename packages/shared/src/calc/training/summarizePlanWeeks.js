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
  }).map(({weekStartDate, volumeM, elevGainM, longestRunM}) => ({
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
    doneLongRunM: longestRunM,
  }));

  for (const planSession of planSessions) {
    const week = weeks[Math.floor(countCalendarDays(firstDate, planSession.date) / 7)];
    // A moved session carries the phase of the week that it came from.
    if (!planSession.movedToDate || !week.phase) week.phase = planSession.phase;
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
