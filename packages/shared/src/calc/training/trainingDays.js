import {groupActivities} from '../activities/index.js';
import {addCalendarDays, computeEffortKm, getLocalDate, getLocalTimeMs} from '../core/index.js';
import {getVolumeWeight} from './summarizeWeeks.js';

// About the world record for the half marathon. A faster activity is a ride or a GPS fault.
const MAX_RUNNING_SPEED_M_PER_S = 6.2;
/** Seconds per effort km of a slow walk. Time beyond it comes from a watch that was left running. */
export const MAX_PLAUSIBLE_PACE_S = 900;

const isTooFast = ({distanceM, movingTimeS}) =>
  movingTimeS > 0 && distanceM > MAX_RUNNING_SPEED_M_PER_S * movingTimeS;

/** Those of the grouped `workouts` from `fromDate` and before `endDate`, as `convertWorkout(workout, date)`. */
function selectByDate(workouts, fromDate, endDate, convertWorkout) {
  const [fromMs, endMs] = [fromDate, endDate].map(date => getLocalTimeMs(date));
  const selected = [];
  let date;
  let dayStartMs = Infinity;
  // The workouts are newest first, so the date is derived once per day.
  for (const workout of workouts) {
    const startMs = Date.parse(workout.startAt);
    if (startMs < fromMs) break;
    if (startMs >= endMs || isTooFast(workout)) continue;
    if (startMs < dayStartMs) dayStartMs = getLocalTimeMs((date = getLocalDate(startMs)));
    selected.push(convertWorkout(workout, date));
  }
  return selected;
}

/** The grouped `workouts` from `fromDate` and before `endDate`, each with its local `date`. */
export const listDatedWorkouts = (workouts, fromDate, endDate) =>
  selectByDate(workouts, fromDate, endDate, (workout, date) => ({...workout, date}));

/** `groupActivities` for the `activities` from about `fromDate`. */
export function groupActivitiesFrom(activities, fromDate) {
  // Comparing text skips an old history without parsing it. The margin covers any UTC offset.
  const marginDate = addCalendarDays(fromDate, -2);
  return groupActivities(activities.filter(({startAt}) => startAt >= marginDate));
}

function measureTimeOnFootS(activity) {
  if (getVolumeWeight(activity) === 0) return 0;
  const maxS = activity.isIndoor ? Infinity : MAX_PLAUSIBLE_PACE_S * computeEffortKm(activity);
  return Math.min(activity.movingTimeS ?? 0, maxS);
}

/** One `{date, durationS, elevGainM}` per date in the range on which the grouped `workouts` hold a run or a hike. */
export function sumTrainingDays(workouts, fromDate, endDate) {
  const days = new Map();
  const entries = selectByDate(workouts, fromDate, endDate, (workout, date) => ({workout, date}));
  for (const {workout, date} of entries) {
    const day = days.get(date) ?? {date, durationS: 0, elevGainM: 0};
    day.durationS += measureTimeOnFootS(workout);
    day.elevGainM += workout.elevGainM ?? 0;
    if (day.durationS > 0) days.set(date, day);
  }
  return [...days.values()];
}
