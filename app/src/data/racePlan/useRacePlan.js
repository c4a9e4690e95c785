import {useMemo} from 'react';
import {buildRacePlan} from '@ridgepace/shared';
import {useRaceFood} from '../packing/usePacking.js';
import {useProfile} from '../profile/useProfile.js';
import {useNutritionSettings} from './useRacePlanRecords.js';
import {useScheduleWeather} from './useScheduleWeather.js';

/** `{plan, weather}` for a result of `useRaceSchedules` that has `schedules`. */
export function useRacePlan({race, profile, schedules}) {
  const {units} = useProfile();
  const settings = useNutritionSettings(race.id);
  const food = useRaceFood(race.id);
  const packingSchedule = schedules.packing === schedules.target ? null : schedules.packing;
  const weather = useScheduleWeather({race, profile}, schedules.target);
  const packingWeather = useScheduleWeather({race, profile}, packingSchedule);
  const {forecasts} = weather;
  const packingForecasts = packingSchedule ? packingWeather.forecasts : forecasts;
  const plan = useMemo(
    () =>
      buildRacePlan({race, profile, schedules, settings, food, units, forecasts, packingForecasts}),
    [race, profile, schedules, settings, food, units, forecasts, packingForecasts],
  );
  return {plan, weather};
}
