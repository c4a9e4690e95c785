import {useMemo} from 'react';
import {assessNutritionSettings, buildNutritionRows, buildPackingList} from '@ridgepace/shared';
import {useProfile} from '../profile/useProfile.js';
import {useScheduleWeather} from './useScheduleWeather.js';

/** The packing list, the table for `schedule` and the warnings. `settings` need not be memoised. */
export function useNutritionPlan({race, profile, schedules}, schedule, settings) {
  const {units} = useProfile();
  const {carbsGPerH, waterMlPerH, sodiumMgPerH, gelCarbsG} = settings;
  const tableSchedule = schedule === schedules.packing ? null : schedule;
  const tableWeather = useScheduleWeather({race, profile}, tableSchedule);
  const weather = useScheduleWeather({race, profile}, schedules.packing);
  const tableForecasts = (tableSchedule ? tableWeather : weather).forecasts;

  return useMemo(() => {
    const inputs = {profile, units, settings: {carbsGPerH, waterMlPerH, sodiumMgPerH, gelCarbsG}};
    const packing = buildPackingList({...inputs, schedules, forecasts: weather.forecasts});
    const rows = buildNutritionRows({...inputs, schedule, forecasts: tableForecasts});
    const assessment = assessNutritionSettings({
      settings: inputs.settings,
      durationS: packing.durationS,
      hasHeat: packing.hasHeat || rows.some(row => row.isHot),
    });
    return {packing, rows, weather, ...assessment};
  }, [
    profile,
    units,
    schedules,
    schedule,
    weather,
    tableForecasts,
    carbsGPerH,
    waterMlPerH,
    sodiumMgPerH,
    gelCarbsG,
  ]);
}
