import {assessPlanReadiness, countCalendarDays} from '@ridgepace/shared';
import {getRaceTimes} from '../prediction/raceTimes.js';

// A race further from the last session lies beyond the weeks planned so far.
const MAX_DAYS_FROM_END_TO_RACE = 21;

export const isWithinPlan = (basis, race) =>
  countCalendarDays(basis.endDate, race.date) <= MAX_DAYS_FROM_END_TO_RACE;

/** Whether the runs of a plan with `basis` lead to `race`. */
const leadsToRace = ({basis, format}, race) =>
  Boolean(basis) &&
  format !== 'strength' &&
  (basis.race?.id === race.id ||
    (basis.otherRaces.some(({id}) => id === race.id) && isWithinPlan(basis, race)));

/** `assessPlanReadiness` for a result of `readPlanState`. */
export function assessRaceReadiness({database, services}, state, race) {
  const {plan, planSessions, activities, races, results, today} = state;
  if (!plan || !leadsToRace(plan, race)) return assessPlanReadiness({race, activities, today});
  const otherRaces = races
    .filter(
      ({id, date}) =>
        date >= today && date < race.date && !results.some(result => result.id === id),
    )
    .map(other => ({
      ...other,
      finishS: getRaceTimes(database, other, services.clock.getNowMs()).targetS,
    }));
  return assessPlanReadiness({race, activities, planSessions, otherRaces, today});
}
