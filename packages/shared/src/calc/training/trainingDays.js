import {groupActivities} from '../activities/index.js';
import {addCalendarDays, computeEffortKm, getLocalDate} from '../core/index.js';
import {getVolumeWeight} from './summarizeWeeks.js';

// About the world record for the half marathon. A faster activity is a ride or a GPS fault.
const MAX_RUNNING_SPEED_M_PER_S = 6.2;
/** Seconds per effort km of a slow walk. Time beyond it comes from a watch that was left running. */
export const MAX_PLAUSIBLE_PACE_S = 900;

const isTooFast = ({distanceM, movingTimeS}) =>
  movingTimeS > 0 && distanceM > MAX_RUNNING_SPEED_M_PER_S * movingTimeS;

/** The workouts among `activities` from `fromDate` and before `endDate`, each with its local `date`. */
export function listDatedActivities(activities, fromDate, endDate) {
  // Comparing text skips an old history without parsing it. The margin covers any UTC offset.
  const marginDate = addCalendarDays(fromDate, -2);
  return groupActivities(activities.filter(({startAt}) => startAt >= marginDate))
    .filter(activity => !isTooFast(activity))
    .map(activity => ({...activity, date: getLocalDate(activity.startAt)}))
    .filter(({date}) => date >= fromDate && date < endDate);
}

function measureTimeOnFootS(activity) {
  if (getVolumeWeight(activity) === 0) return 0;
  const maxS = activity.isIndoor ? Infinity : MAX_PLAUSIBLE_PACE_S * computeEffortKm(activity);
  return Math.min(activity.movingTimeS ?? 0, maxS);
}

/** One `{date, durationS, elevGainM}` per date on which `datedActivities` hold a run or a hike. */
export function sumTrainingDays(datedActivities) {
  const days = new Map();
  for (const activity of datedActivities) {
    const {date} = activity;
    const day = days.get(date) ?? {date, durationS: 0, elevGainM: 0};
    day.durationS += measureTimeOnFootS(activity);
    day.elevGainM += activity.elevGainM ?? 0;
    if (day.durationS > 0) days.set(date, day);
  }
  return [...days.values()];
}
