import {HOUR_S, clampNumber} from '../core/index.js';
import {assessNutritionSettings} from './guidance.js';
import {createServingSchedule, sumNutrient} from './servings.js';

export const CAFFEINE_LIMIT = {amountMg: 400, windowS: 24 * HOUR_S};
const MIN_CARBS_SHARE_OF_SETTING = 0.8;

function listCaffeineDoses({settings, food, schedule: {legs, finishS}}) {
  const {listServingTimesS} = createServingSchedule({settings, food, legs});
  return [
    ...food.mix.flatMap(({product: {caffeineMg}}, index) =>
      caffeineMg > 0 ? listServingTimesS(index, finishS).map(timeS => ({timeS, caffeineMg})) : [],
    ),
    ...legs.map(({checkpoint, arrivalS}) => ({
      timeS: arrivalS,
      caffeineMg: sumNutrient(food.meals.get(checkpoint?.id) ?? [], 'caffeineMg'),
    })),
  ].sort((first, second) => first.timeS - second.timeS);
}

/** The largest sum of ascending `doses` in any half-open window of `CAFFEINE_LIMIT.windowS`. */
function findPeakCaffeineMg(doses) {
  let [peakMg, windowMg, firstIndex] = [0, 0, 0];
  for (const {timeS, caffeineMg} of doses) {
    windowMg += caffeineMg;
    while (doses[firstIndex].timeS <= timeS - CAFFEINE_LIMIT.windowS) {
      windowMg -= doses[firstIndex++].caffeineMg;
    }
    peakMg = Math.max(peakMg, windowMg);
  }
  return Math.round(peakMg);
}

/**
 * The mean hourly `rates` of everything in `packing` and in the meals, under the settings' names.
 * `productRates` is the part from products. `warnings` are as in `assessNutritionSettings`, with the
 * further name 'caffeineMg' and direction 'belowSetting'. `schedule` is the packing schedule.
 */
export function assessFood({settings, food, schedule, packing: {supplies, intake, durationS}}) {
  const mealServings = schedule.legs.flatMap(leg => food.meals.get(leg.checkpoint?.id) ?? []);
  const sumEaten = name => sumNutrient([...supplies.products, ...mealServings], name);
  const getRate = amount => Math.round((amount * HOUR_S) / durationS);
  const carbsG = sumEaten('carbsG') + supplies.gelCount * settings.gelCarbsG;
  const rates = {
    carbsGPerH: getRate(carbsG),
    waterMlPerH: getRate(
      Math.max(intake.waterMl, supplies.drinkMl) + sumNutrient(mealServings, 'fluidMl'),
    ),
    sodiumMgPerH: getRate(Math.max(intake.sodiumMg, sumEaten('sodiumMg'))),
  };
  const peakCaffeineMg = findPeakCaffeineMg(listCaffeineDoses({settings, food, schedule}));

  // A difference of up to one gel from the setting is due to whole servings, and is no cause to warn.
  const comparedCarbsG = clampNumber(
    intake.carbsG,
    carbsG - settings.gelCarbsG,
    carbsG + settings.gelCarbsG,
  );
  const {warnings} = assessNutritionSettings({
    settings: {...settings, ...rates, carbsGPerH: getRate(comparedCarbsG)},
    durationS,
  });
  const isBelowSetting = comparedCarbsG < intake.carbsG * MIN_CARBS_SHARE_OF_SETTING;
  if (isBelowSetting && !warnings.some(({name}) => name === 'carbsGPerH')) {
    const [rate, limit] = [rates.carbsGPerH, settings.carbsGPerH];
    warnings.push({name: 'carbsGPerH', direction: 'belowSetting', rate, limit});
  }
  if (peakCaffeineMg > CAFFEINE_LIMIT.amountMg) {
    const [rate, limit] = [peakCaffeineMg, CAFFEINE_LIMIT.amountMg];
    warnings.unshift({name: 'caffeineMg', direction: 'high', rate, limit});
  }
  const productRates = {
    waterMlPerH: getRate(sumEaten('fluidMl')),
    sodiumMgPerH: getRate(sumEaten('sodiumMg')),
  };
  return {rates, productRates, peakCaffeineMg, warnings};
}
