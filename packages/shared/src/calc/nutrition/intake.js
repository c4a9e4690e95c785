import {DEFAULT_NUTRITION_SETTINGS} from '../../schemas/racePlan.js';

export const HEAT_RULE = {minTemperatureC: 25, waterFactor: 1.2};
// Molar mass of sodium chloride over that of sodium.
const SALT_PER_SODIUM = 2.54;

/** Unrounded amounts for `durationS`. `temperatureC` is null or absent without a forecast. */
export function computeIntake({settings = DEFAULT_NUTRITION_SETTINGS, durationS, temperatureC}) {
  const isHot = temperatureC >= HEAT_RULE.minTemperatureC;
  const carbsG = (settings.carbsGPerH * durationS) / 3600;
  const sodiumMg = (settings.sodiumMgPerH * durationS) / 3600;
  return {
    carbsG,
    gelCount: carbsG / settings.gelCarbsG,
    waterMl: (settings.waterMlPerH * (isHot ? HEAT_RULE.waterFactor : 1) * durationS) / 3600,
    sodiumMg,
    saltG: (sodiumMg * SALT_PER_SODIUM) / 1000,
    isHot,
  };
}
