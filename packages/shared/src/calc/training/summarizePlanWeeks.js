import {groupActivities} from '../activities/index.js';
import {addCalendarDays, countCalendarDays, getWeekStartDate} from '../core/index.js';
import {isRunSession} from './sessionKinds.js';
import {summarizeWeeks} from './summarizeWeeks.js';

/**
 * Planned against done for each Monday-based week of `sessions`, which are in date order. `fromDate`
 * and `toDate` extend the range. `doneM` is recorded volume, whether or not it matches a session.
 * Days before a mid-week `fromDate` have no planned volume, so their activities do not count.
 */
export function summarizePlanWeeks({sessions, activities = [], fromDate, toDate}) {
  const dates = [fromDate, toDate, sessions[0]?.date, sessions.at(-1)?.date].filter(Boolean).sort();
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
    sessions: [],
    plannedM: 0,
    plannedGainM: 0,
    plannedS: 0,
    longRunM: 0,
    runCount: 0,
    doneCount: 0,
    doneM: volumeM,
    doneGainM: elevGainM,
    doneLongRunM: longestRunM,
  }));

  for (const session of sessions) {
    const week = weeks[Math.floor(countCalendarDays(firstDate, session.date) / 7)];
    // A moved session carries the phase of the week that it came from.
    if (!session.movedToDate || !week.phase) week.phase = session.phase;
    week.sessions.push(session);
    week.plannedM += session.targetDistanceM ?? 0;
    week.plannedGainM += session.targetElevGainM ?? 0;
    week.plannedS += session.targetDurationS ?? 0;
    week.longRunM = Math.max(week.longRunM, session.targetDistanceM ?? 0);
    week.runCount += Number(isRunSession(session));
    week.doneCount += Number(Boolean(session.done));
  }
  return weeks;
}
