import {getRacePriority, isLoadPhase, isLongUltra} from '@ridgepace/shared';
import {isWithinPlan} from './raceReadiness.js';
import {usePlanState} from './useTraining.js';

/**
 * The coming races in date order, each with `priority`, `isTarget`, `isAfterTarget`, `isPriorityFixed` and
 * `loadWeekCount`: the load weeks among `weeks` since the race before it, or null beyond the plan.
 */
export function useSeasonRaces(weeks) {
  const {plan, races, results, today} = usePlanState();
  const target = plan?.basis?.race;
  return races
    .filter(({id, date}) => date >= today && !results.some(result => result.id === id))
    .map((race, index, comingRaces) => {
      const previousDate = comingRaces[index - 1]?.date;
      const isTarget = race.id === target?.id;
      const isAfterTarget = !isTarget && race.date >= target?.date;
      const loadWeeks = weeks.filter(
        ({weekStartDate, phase}) =>
          isLoadPhase(phase) && weekStartDate > previousDate && weekStartDate < race.date,
      );
      const isPlanned = plan?.basis && !isAfterTarget && isWithinPlan(plan.basis, race);
      return {
        ...race,
        priority: getRacePriority(race, target?.id),
        isTarget,
        isAfterTarget,
        isPriorityFixed: isTarget || isLongUltra(race),
        loadWeekCount: previousDate && isPlanned ? loadWeeks.length : null,
      };
    });
}
