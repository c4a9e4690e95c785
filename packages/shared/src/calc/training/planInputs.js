import {addCalendarDays} from '../core/index.js';
import {getRecoveryDays} from './raceRules.js';

const MAX_OTHER_RACE_COUNT = 60;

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
    .map(({id, date, distanceM}) => {
      const dnfKm = resultsById.get(id)?.dnfKm;
      return {
        id,
        date,
        distanceM: dnfKm == null ? distanceM : dnfKm * 1000,
        hasResult: resultsById.has(id),
      };
    })
    .filter(
      ({date, distanceM}) =>
        distanceM > 0 && addCalendarDays(date, getRecoveryDays(distanceM).easyDays) >= fromDate,
    )
    .sort((left, right) => (`${left.date}${left.id}` < `${right.date}${right.id}` ? -1 : 1))
    .slice(0, MAX_OTHER_RACE_COUNT);
  if (!target) return {race: null, otherRaces};
  const {id, date, distanceM, type, elevGainM} = target;
  return {race: {id, date, distanceM, type, elevGainM}, otherRaces};
}
