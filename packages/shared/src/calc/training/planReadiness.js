import {addCalendarDays} from '../core/index.js';
import {getFinisherTraining} from './finisherTraining.js';
import {convertToActivities} from './matchPlanSessions.js';
import {isOpenSession} from './planSessionKinds.js';
import {listRequirements, measureRaceTraining, rateFigures} from './raceTraining.js';

// The last session of a plan that reaches its race is at most this long before it.
const MAX_DAYS_FROM_END_TO_RACE = 14;
// A figure this near the median is no gap.
const MIN_TYPICAL_SHARE = 0.95;

function compareWithFinishers(race, done, planned) {
  const finishers = getFinisherTraining(race);
  if (!finishers) return null;
  const figures = rateFigures(finishers.figures, planned ?? done).map(figure => ({
    ...figure,
    done: done[figure.name],
    planned: planned?.[figure.name] ?? null,
  }));
  const getShare = ({value, median}) => value / median;
  const [largestGap = null] = figures
    .filter(figure => getShare(figure) < MIN_TYPICAL_SHARE)
    .sort((left, right) => right.isShort - left.isShort || getShare(left) - getShare(right));
  return {groupCode: finishers.groupCode, figures, largestGap};
}

/** The longest race as steep as `race`, in whole km, for which `training` is enough. */
function findSupportedDistanceM(race, training) {
  const isShortFor = distanceM =>
    listRequirements(
      {...race, distanceM, elevGainM: (race.elevGainM * distanceM) / race.distanceM},
      training,
    ).some(figure => figure.isShort);
  let distanceM = Math.floor(race.distanceM / 1000) * 1000;
  while (isShortFor(distanceM)) distanceM -= 1000;
  return distanceM;
}

/**
 * `{comparison, shortfalls, supportedDistanceM, activityCount}` for `race`. The planned figures add the coming
 * `planSessions` and `otherRaces`, each `{date, distanceM, elevGainM, finishS}`, to the done `activities`.
 * Without `planSessions` there are none, and no shortfalls. `comparison` is null for a race without data on
 * finishers.
 */
export function assessPlanReadiness({race, activities, planSessions, otherRaces = [], today}) {
  const measureUntil = (date, items) =>
    measureRaceTraining({race, activities: items, endDate: date < race.date ? date : race.date});
  const done = measureUntil(addCalendarDays(today, 1), activities);
  const {activityCount} = done;
  if (!planSessions)
    return {comparison: compareWithFinishers(race, done, null), shortfalls: [], activityCount};

  const comingSessions = [
    ...planSessions.filter(isOpenSession),
    ...otherRaces.map(({id, date, distanceM, elevGainM, finishS}) => ({
      ...{id, date, kind: 'long', targetDurationS: finishS},
      ...{targetDistanceM: distanceM, targetElevGainM: elevGainM},
    })),
  ].filter(({date}) => date >= today);
  const planned = measureUntil(
    addCalendarDays(planSessions.at(-1)?.date ?? today, MAX_DAYS_FROM_END_TO_RACE),
    [...activities, ...convertToActivities(comingSessions, activities)],
  );
  return {
    comparison: compareWithFinishers(race, done, planned),
    shortfalls: listRequirements(race, planned).filter(figure => figure.isShort),
    supportedDistanceM: findSupportedDistanceM(race, planned),
    activityCount,
  };
}
