import {DEFAULT_NUTRITION_SETTINGS} from '../../schemas/racePlan.js';
import {HOUR_S} from '../core/units.js';

export const HEAT_RULE = {minTemperatureC: 25, waterFactor: 1.2};
// Molar mass of sodium chloride over that of sodium.
const SALT_PER_SODIUM = 2.54;

export const convertSodiumToSaltG = sodiumMg => (sodiumMg * SALT_PER_SODIUM) / 1000;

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
  const carbsG = (settings.carbsGPerH * durationS) / HOUR_S;
  const sodiumMg = (settings.sodiumMgPerH * durationS) / HOUR_S;
  return {
    carbsG,
    gelCount: carbsG / settings.gelCarbsG,
    waterMl: (settings.waterMlPerH * (durationS - hotS + hotS * HEAT_RULE.waterFactor)) / HOUR_S,
    sodiumMg,
    saltG: convertSodiumToSaltG(sodiumMg),
    hotS,
    isHot: hotS > 0,
  };
}
