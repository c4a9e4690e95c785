import {addCalendarDays} from '../core/index.js';
import {EASY_DAYS_AFTER_BREAK} from './dayRules.js';
import {getRacePriority} from './raceRules.js';
import {RUN_CAP_WINDOW_DAYS} from './runState.js';

const MAX_OTHER_RACE_COUNT = 60;
const MAX_ABSENCE_COUNT = 100;

/** A race counts in the baseline and the single-run cap for longer than any recovery lasts. */
export const affectsDate = (race, fromDate) =>
  addCalendarDays(race.date, RUN_CAP_WINDOW_DAYS) >= fromDate;

/**
 * The races that a revision from `fromDate` depends on. `race` is the target, or null once it is
 * deleted, has a result or lies before `today`. A DNF counts with the distance reached.
 */
export function selectPlanRaces({targetRaceId, races, results, fromDate, today = fromDate}) {
  const resultsById = new Map(results.map(result => [result.id, result]));
  const target = races.find(
    ({id, date}) => id === targetRaceId && date >= today && !resultsById.has(id),
  );
  const otherRaces = races
    .filter(race => race !== target && (!target || race.date < target.date))
    .map(race => {
      const {id, date, distanceM} = race;
      const dnfKm = resultsById.get(id)?.dnfKm;
      return {
        id,
        date,
        distanceM: dnfKm == null ? distanceM : dnfKm * 1000,
        hasResult: resultsById.has(id),
        priority: getRacePriority(race, targetRaceId),
      };
    })
    .filter(race => race.distanceM > 0 && affectsDate(race, fromDate))
    .sort((left, right) => (`${left.date}${left.id}` < `${right.date}${right.id}` ? -1 : 1))
    .slice(0, MAX_OTHER_RACE_COUNT);
  if (!target) return {race: null, otherRaces};
  const {id, date, startTime, distanceM, type, elevGainM} = target;
  return {race: {id, date, startTime, distanceM, type, elevGainM}, otherRaces};
}

/** The absences that a revision from `fromDate` depends on, in date order. */
export function selectPlanAbsences(absences, fromDate) {
  const getSortKey = absence => Object.values(absence).join();
  return absences
    .filter(({toDate}) => addCalendarDays(toDate, EASY_DAYS_AFTER_BREAK) >= fromDate)
    .map(absence => ({fromDate: absence.fromDate, toDate: absence.toDate, reason: absence.reason}))
    .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1))
    .slice(0, MAX_ABSENCE_COUNT);
}
