import {addCalendarDays, countCalendarDays, sumBy} from '../core/index.js';
import {getFinisherTraining} from './finisherTraining.js';
import {getRequiredLongRunM} from './raceRules.js';
import {summarizeWeeks} from './summarizeWeeks.js';
import {groupActivitiesFrom, listDatedWorkouts, sumTrainingDays} from './trainingDays.js';

const WEEK_COUNT = 12;
const BEST_WEEK_COUNT = 4;
const TAPER_DAYS = 14;
const MIN_FINISHER_RULE_M = 45_000;

function findBestWeeklyMean(days, fromDate, field) {
  const totals = Array(WEEK_COUNT).fill(0);
  for (const day of days)
    totals[Math.floor(countCalendarDays(fromDate, day.date) / 7)] += day[field];
  const sums = totals.map((_, index) =>
    sumBy(totals.slice(index, index + BEST_WEEK_COUNT), Number),
  );
  return Math.round(Math.max(...sums) / BEST_WEEK_COUNT);
}

/**
 * The training in the 12 weeks before the taper for `race`, or before `endDate` if that is earlier.
 * `weekS` and `weekGainM` are means of the best four consecutive weeks. `longRunM` and `weekM`, the
 * biggest calendar week, include the taper.
 */
export function measureRaceTraining({race, activities, endDate = race.date}) {
  const [taperDate] = [addCalendarDays(race.date, -TAPER_DAYS), endDate].sort();
  const fromDate = addCalendarDays(taperDate, -7 * WEEK_COUNT);
  const workouts = groupActivitiesFrom(activities, fromDate);
  const datedActivities = listDatedWorkouts(workouts, fromDate, endDate);
  const days = sumTrainingDays(workouts, fromDate, taperDate);
  const weeks = summarizeWeeks({activities: datedActivities, fromDate, toDate: endDate});
  const findPeak = (items, field) => Math.round(Math.max(0, ...items.map(item => item[field])));
  return {
    weekS: findBestWeeklyMean(days, fromDate, 'durationS'),
    longestDayS: findPeak(days, 'durationS'),
    weekGainM: findBestWeeklyMean(days, fromDate, 'elevGainM'),
    longRunM: findPeak(weeks, 'longestRunM'),
    weekM: findPeak(weeks, 'volumeM'),
    activityCount: datedActivities.filter(({kind}) => kind !== 'strength').length,
  };
}

/** Adds `value` and `isShort` to each of `figures`, from a result of `measureRaceTraining`. */
export const rateFigures = (figures, training) =>
  figures.map(figure => ({
    ...figure,
    value: training[figure.name],
    isShort: training[figure.name] < figure.minimum,
  }));

/** The figures that decide readiness for `race`, the largest shortfall first. */
export function listRequirements(race, training) {
  const figures =
    race.distanceM >= MIN_FINISHER_RULE_M
      ? getFinisherTraining(race).figures
      : [
          {name: 'longRunM', minimum: getRequiredLongRunM(race.distanceM), median: null},
          {name: 'weekM', minimum: race.distanceM, median: null},
        ];
  return rateFigures(figures, training).sort(
    (left, right) => left.value / left.minimum - right.value / right.minimum,
  );
}

/** `{figures, isReady, activityCount}` for the `activities` before `race`; see `listRequirements`. */
export function assessRaceTraining({race, activities}) {
  const training = measureRaceTraining({race, activities});
  const figures = listRequirements(race, training);
  return {
    figures,
    isReady: !figures.some(figure => figure.isShort),
    activityCount: training.activityCount,
  };
}
