import {DEFAULT_NUTRITION_SETTINGS} from '../../schemas/racePlan.js';

export const HEAT_RULE = {minTemperatureC: 25, waterFactor: 1.2};
// Molar mass of sodium chloride over that of sodium.
const SALT_PER_SODIUM = 2.54;

export const isHotTemperature = temperatureC => temperatureC >= HEAT_RULE.minTemperatureC;

/**
 * Unrounded amounts for `durationS`, of which `hotS` falls under the heat rule. `hotS` defaults to all
 * or none of it by `temperatureC`, which is null or absent without a forecast.
 */
export function computeIntake({
  settings = DEFAULT_NUTRITION_SETTINGS,
  durationS,
  temperatureC,
  hotS = isHotTemperature(temperatureC) ? durationS : 0,
}) {
  const carbsG = (settings.carbsGPerH * durationS) / 3600;
  const sodiumMg = (settings.sodiumMgPerH * durationS) / 3600;
  return {
    carbsG,
    gelCount: carbsG / settings.gelCarbsG,
    waterMl: (settings.waterMlPerH * (durationS - hotS + hotS * HEAT_RULE.waterFactor)) / 3600,
    sodiumMg,
    saltG: (sodiumMg * SALT_PER_SODIUM) / 1000,
    hotS,
    isHot: hotS > 0,
  };
}
