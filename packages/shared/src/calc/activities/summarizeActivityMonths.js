import {getLocalDate, getLocalTimeMs} from '../core/index.js';

/** Splits `activities`, newest first, into local months with their totals. */
export function summarizeActivityMonths(activities) {
  const months = [];
  let month;
  let monthStartMs = Infinity;
  for (const activity of activities) {
    if (Date.parse(activity.startAt) < monthStartMs) {
      const startDate = `${getLocalDate(activity.startAt).slice(0, 7)}-01`;
      monthStartMs = getLocalTimeMs(startDate);
      month = {startDate, activities: [], distanceM: 0, elevGainM: 0, movingTimeS: 0};
      months.push(month);
    }
    month.activities.push(activity);
    month.distanceM += activity.distanceM;
    month.elevGainM += activity.elevGainM;
    month.movingTimeS += activity.movingTimeS;
  }
  return months;
}
