import {addCalendarDays, getLocalDate, getWeekStartDate} from '../core/index.js';

const HIKE_VOLUME_WEIGHT = 0.5;

export const isRunActivity = activity => activity.kind === 'run' || activity.kind === 'trail';

/** The share of the distance and gain of `activity` that counts as training volume. */
export function getVolumeWeight(activity) {
  if (activity.kind === 'hike') return HIKE_VOLUME_WEIGHT;
  return isRunActivity(activity) ? 1 : 0;
}

/**
 * Totals of the grouped `activities` from `fromDate` to `toDate` inclusive, for each Monday-based week,
 * oldest first. `distanceM` counts hikes in full, `volumeM` at half, and `longestRunM` not at all.
 */
export function summarizeWeeks({activities, fromDate, toDate}) {
  const weeks = new Map();
  for (let date = getWeekStartDate(fromDate); date <= toDate; date = addCalendarDays(date, 7)) {
    weeks.set(date, {
      weekStartDate: date,
      distanceM: 0,
      volumeM: 0,
      elevGainM: 0,
      movingTimeS: 0,
      longestRunM: 0,
    });
  }
  for (const activity of activities) {
    const date = getLocalDate(activity.startAt);
    if (date < fromDate || date > toDate || activity.kind === 'strength') continue;
    const week = weeks.get(getWeekStartDate(date));
    week.distanceM += activity.distanceM;
    week.volumeM += activity.distanceM * getVolumeWeight(activity);
    week.elevGainM += activity.elevGainM;
    week.movingTimeS += activity.movingTimeS;
    if (isRunActivity(activity)) week.longestRunM = Math.max(week.longestRunM, activity.distanceM);
  }
  return [...weeks.values()];
}
