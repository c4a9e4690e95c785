import {HOUR_S} from '../core/units.js';
import {HEAT_RULE, computeIntake} from './intake.js';

const MIN_DURATION_FOR_LOW_WARNINGS_S = 90 * 60;
const MAX_UNFUELLED_DURATION_S = 75 * 60;
const MAX_GELS_ONLY_DURATION_S = 6 * HOUR_S;
const MAX_UNREHEARSED_CARBS_G_PER_H = 60;
const USUAL_RATES = {
  carbsGPerH: {minimum: 30, maximum: 90},
  waterMlPerH: {minimum: 300, maximum: 800},
  sodiumMgPerH: {minimum: 0, maximum: 1000},
};

/**
 * `warnings` holds `{name, direction: 'low' | 'high', rate, limit}` for each hourly rate outside its
 * usual range. Water is checked after the heat increase.
 */
export function assessNutritionSettings({settings, durationS, hasHeat}) {
  const temperatureC = hasHeat ? HEAT_RULE.minTemperatureC : null;
  const {waterMl} = computeIntake({settings, durationS: HOUR_S, temperatureC});
  const rates = {...settings, waterMlPerH: Math.round(waterMl)};
  const warnings = Object.entries(USUAL_RATES).flatMap(([name, {minimum, maximum}]) => {
    const rate = rates[name];
    if (rate > maximum) return {name, direction: 'high', rate, limit: maximum};
    const isLow = rate < minimum && durationS >= MIN_DURATION_FOR_LOW_WARNINGS_S;
    return isLow ? {name, direction: 'low', rate, limit: minimum} : [];
  });
  return {warnings, needsRehearsal: settings.carbsGPerH > MAX_UNREHEARSED_CARBS_G_PER_H};
}

/** Whether a race of `durationS` is short enough to run on stored glycogen. */
export const areGelsOptional = durationS => durationS <= MAX_UNFUELLED_DURATION_S;

/** Whether a race of `durationS` is long enough for gel counts to stand for any food. */
export const needsSolidFood = durationS => durationS > MAX_GELS_ONLY_DURATION_S;
