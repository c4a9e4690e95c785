import {
  buildRacePlan,
  computeIntake,
  createServingSchedule,
  getRacePriority,
  sumBy,
} from '@ridgepace/shared';
import {useMemo} from 'react';
import {useRaceFood} from '../packing/usePacking.js';
import {useNutritionSettings} from '../racePlan/useRacePlanRecords.js';
import {useRaceSchedules} from '../racePlan/useRaceSchedules.js';
import {usePlanState} from './useTraining.js';

/** The first A race after `date`, or undefined. */
export function useRehearsedRace(date) {
  const {plan, races} = usePlanState();
  return races.find(race => race.date > date && getRacePriority(race, plan?.targetRaceId) === 'A');
}

/** What the nutrition plan of `race` gives for its first `durationS`: `{gelCount, products, waterMl}`. */
export function useRehearsalFood(race, durationS) {
  const settings = useNutritionSettings(race.id);
  const food = useRaceFood(race.id);
  return {
    ...createServingSchedule({settings, food, legs: []}).listServings(0, durationS),
    waterMl: computeIntake({settings, durationS}).waterMl,
  };
}

/** The time that the race plan of `race` spends in the dark; 0 if that is unknown. */
export function useRaceDarknessS(race) {
  const {profile, schedules} = useRaceSchedules(race);
  return useMemo(() => {
    if (!schedules) return 0;
    const {nights} = buildRacePlan({race, profile, schedules, units: 'km'});
    return sumBy(nights, ({fromS, toS}) => Math.min(toS, schedules.target.finishS) - fromS);
  }, [race, profile, schedules]);
}
