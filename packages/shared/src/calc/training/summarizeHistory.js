import {groupActivities} from '../activities/index.js';
import {addCalendarDays, getLocalDate, getLocalTimeMs, sumBy} from '../core/index.js';
import {REFERENCE_RULES, selectReference} from '../prediction/index.js';
import {computeTrainingPaces} from './paces.js';
import {getVolumeWeight, isRunActivity} from './summarizeWeeks.js';

const BASELINE_WEEK_COUNT = 4;
// A race this long says nothing about the training that the runner tolerates every week.
const MIN_IGNORED_RACE_M = 30_000;
// About the world record for the half marathon. A faster activity is a ride or a GPS fault.
const MAX_RUNNING_SPEED_M_PER_S = 6.2;

const isTooFast = ({distanceM, movingTimeS}) =>
  movingTimeS > 0 && distanceM > MAX_RUNNING_SPEED_M_PER_S * movingTimeS;

/**
 * The training before `startDate`: `baseline` holds the weekly means of the last 28 days and the
 * paces, and `recentActivities` holds those days' workouts, each with its local `date`.
 */
export function summarizeHistory({activities, startDate, race, otherRaces = []}) {
  // Comparing text skips an old history without parsing it. The margin covers any UTC offset.
  const earliestDate = addCalendarDays(startDate, -REFERENCE_RULES.windowDays - 2);
  const workouts = groupActivities(activities.filter(({startAt}) => startAt >= earliestDate));
  const fromDate = addCalendarDays(startDate, -7 * BASELINE_WEEK_COUNT);
  const marginDate = addCalendarDays(fromDate, -2);
  const raceDates = otherRaces
    .filter(({distanceM}) => distanceM >= MIN_IGNORED_RACE_M)
    .map(({date}) => date);
  const recentActivities = workouts
    .filter(activity => activity.startAt >= marginDate && !isTooFast(activity))
    .map(activity => ({...activity, date: getLocalDate(activity.startAt)}))
    .filter(({date}) => date >= fromDate && date < startDate && !raceDates.includes(date));
  const runs = recentActivities.filter(isMeasuredRun);
  const computeWeeklyMean = field =>
    sumBy(recentActivities, activity => (activity[field] ?? 0) * getVolumeWeight(activity)) /
    BASELINE_WEEK_COUNT;
  const {reference} = selectReference({activities: workouts, nowMs: getLocalTimeMs(startDate)});

  return {
    recentActivities,
    baseline: {
      weekM: Math.floor(computeWeeklyMean('distanceM')),
      weekGainM: Math.floor(computeWeeklyMean('elevGainM')),
      longRunM: Math.floor(Math.max(0, ...runs.map(run => run.distanceM))),
      runCount: Math.round(new Set(runs.map(run => run.date)).size / BASELINE_WEEK_COUNT),
      paces: computeTrainingPaces({runs, reference, race}),
    },
  };
}

/** A run that the runner has not excluded as a faulty recording. */
export function isMeasuredRun(activity) {
  return isRunActivity(activity) && !activity.isExcluded;
}
