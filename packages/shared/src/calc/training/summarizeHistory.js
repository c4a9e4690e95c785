import {addCalendarDays, getLocalTimeMs, sumBy} from '../core/index.js';
import {REFERENCE_RULES, selectReference} from '../prediction/index.js';
import {computeTrainingPaces} from './paces.js';
import {getVolumeWeight, isRunActivity} from './summarizeWeeks.js';
import {groupActivitiesFrom, listDatedWorkouts} from './trainingDays.js';

const BASELINE_WEEK_COUNT = 4;
// A race this long says little about the training that the runner tolerates every week, so it counts
// only as the long run that it replaced.
const MIN_LONG_RACE_M = 30_000;

/**
 * The training before `startDate`: `baseline` holds the weekly means of the last 28 days and the
 * paces, and `recentActivities` holds those days' workouts, each with its local `date`. `workouts` are the
 * grouped activities of the last 180 days.
 */
export function summarizeHistory({activities, startDate, race, otherRaces = []}) {
  const workouts = groupActivitiesFrom(
    activities,
    addCalendarDays(startDate, -REFERENCE_RULES.windowDays),
  );
  const fromDate = addCalendarDays(startDate, -7 * BASELINE_WEEK_COUNT);
  const raceDates = otherRaces
    .filter(({distanceM}) => distanceM >= MIN_LONG_RACE_M)
    .map(({date}) => date);
  const datedActivities = listDatedWorkouts(workouts, fromDate, startDate);
  const isRace = ({date}) => raceDates.includes(date);
  const recentActivities = datedActivities.filter(activity => !isRace(activity));
  const runs = recentActivities.filter(isMeasuredRun);
  const longRunM = Math.floor(Math.max(0, ...runs.map(run => run.distanceM)));
  const getWeight = activity =>
    getVolumeWeight(activity) *
    (isRace(activity) && activity.distanceM > longRunM ? longRunM / activity.distanceM : 1);
  const computeWeeklyMean = field =>
    sumBy(datedActivities, activity => (activity[field] ?? 0) * getWeight(activity)) /
    BASELINE_WEEK_COUNT;
  const {reference} = selectReference({activities: workouts, nowMs: getLocalTimeMs(startDate)});

  return {
    workouts,
    recentActivities,
    baseline: {
      weekM: Math.floor(computeWeeklyMean('distanceM')),
      weekGainM: Math.floor(computeWeeklyMean('elevGainM')),
      longRunM,
      runCount: Math.round(new Set(runs.map(run => run.date)).size / BASELINE_WEEK_COUNT),
      paces: computeTrainingPaces({runs, reference, race}),
    },
  };
}

/** A run that the runner has not excluded as a faulty recording. */
export function isMeasuredRun(activity) {
  return isRunActivity(activity) && !activity.isExcluded;
}
