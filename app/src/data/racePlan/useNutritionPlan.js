import {useMemo} from 'react';
import {
  assessFood,
  assessNutritionSettings,
  buildNutritionRows,
  buildPackingList,
  hasOwnFood,
} from '@ridgepace/shared';
import {useRaceFood} from '../packing/usePacking.js';
import {useUnits} from '../profile/useUnits.jsx';
import {useScheduleWeather} from './useScheduleWeather.js';

/** The `packing` list, with the race's `food` and its `foodAssessment`. `settings` must be memoised. */
export function usePackingList({race, profile, schedules}, settings) {
  const units = useUnits();
  const food = useRaceFood(race.id);
  const weather = useScheduleWeather({race, profile}, schedules.packing);
  const {expectedHighC} = race;
  return useMemo(() => {
    const {forecasts} = weather;
    const packing = buildPackingList({
      profile,
      schedules,
      settings,
      food,
      units,
      forecasts,
      expectedHighC,
    });
    const foodAssessment = assessFood({settings, food, schedule: schedules.packing, packing});
    return {packing, food, foodAssessment, weather};
  }, [profile, schedules, settings, food, units, weather, expectedHighC]);
}

/** `usePackingList` with the table for `schedule` and the warnings. `settings` need not be memoised. */
export function useNutritionPlan(
  planning,
  schedule,
  {carbsGPerH, waterMlPerH, sodiumMgPerH, gelCarbsG},
) {
  const {race, profile, schedules} = planning;
  const units = useUnits();
  const settings = useMemo(
    () => ({carbsGPerH, waterMlPerH, sodiumMgPerH, gelCarbsG}),
    [carbsGPerH, waterMlPerH, sodiumMgPerH, gelCarbsG],
  );
  const packingList = usePackingList(planning, settings);
  const {packing, food, foodAssessment, weather} = packingList;
  const tableSchedule = schedule === schedules.packing ? null : schedule;
  const tableWeather = useScheduleWeather({race, profile}, tableSchedule);
  const {forecasts} = tableSchedule ? tableWeather : weather;
  const {expectedHighC} = race;
  const rows = useMemo(
    () => buildNutritionRows({profile, schedule, settings, units, forecasts, expectedHighC}),
    [profile, schedule, settings, units, forecasts, expectedHighC],
  );
  const assessment = assessNutritionSettings({
    settings,
    durationS: packing.durationS,
    hasHeat: packing.hasHeat || rows.some(row => row.isHot),
  });
  const isReported = ({name, direction}) =>
    assessment.warnings.some(warning => warning.name === name && warning.direction === direction);
  const foodWarnings = hasOwnFood(food)
    ? foodAssessment.warnings.filter(warning => !isReported(warning))
    : [];
  return {...packingList, rows, assessment, foodWarnings};
}
