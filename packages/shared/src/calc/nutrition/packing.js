import {convertToMetric} from '../core/index.js';
import {convertSodiumToSaltG} from './intake.js';
import {createIntakeCurve} from './intakeCurve.js';
import {NO_FOOD, createServingSchedule, sumNutrient} from './servings.js';

// Amounts are rounded to the precision that is displayed, so that displayed legs add up to the total.
const WATER_STEPS_ML = {km: 100, mi: convertToMetric(1, 'volume', 'mi')};
const SODIUM_STEP_MG = 10;
const SALT_STEPS_PER_G = 10;
const NO_MEAL = [];

/** Rounded cumulative amounts for each of `stations`. Water and salt supply what the products do not. */
function accumulateSupplies(stations, mix, waterStepMl) {
  const shortfalls = stations.map(({tally, waterMl, sodiumMg}) => {
    let drinkMl = 0;
    for (let index = 0; index < mix.length; index++) {
      const {product} = mix[index];
      drinkMl += product.fluidMl * tally.counts[index];
      sodiumMg -= product.sodiumMg * tally.counts[index];
    }
    return {tally, drinkMl, plainMl: waterMl - drinkMl, sodiumMg};
  });
  // The shortfalls are made non-decreasing with the same final value, so that no leg is negative.
  const total = shortfalls.at(-1);
  let levelledMl = 0;
  let levelledMg = 0;
  return shortfalls.map(({tally, drinkMl, plainMl, sodiumMg}) => {
    levelledMl = Math.max(levelledMl, Math.min(plainMl, total.plainMl));
    levelledMg = Math.max(levelledMg, Math.min(sodiumMg, total.sodiumMg));
    return {
      tally,
      drinkMl,
      waterStepCount: Math.round((drinkMl + levelledMl) / waterStepMl),
      sodiumStepCount: Math.round(levelledMg / SODIUM_STEP_MG),
      saltStepCount: Math.round(convertSodiumToSaltG(levelledMg) * SALT_STEPS_PER_G),
    };
  });
}

/**
 * The `supplies` to pack for `schedules.packing`, and a `reserve` that lasts to `schedules.latest`.
 * Both are `{gelCount, products, waterMl, drinkMl, sodiumMg, saltG}`: `waterMl` includes the products'
 * `drinkMl`, and `sodiumMg` is that of `saltG`. `sumSupplies(firstIndex, lastIndex)` gives the same
 * for a run of legs, with the `meal` at its first station. `intake` is the settings' unrounded total.
 */
export function buildPackingList({
  schedules,
  settings,
  food = NO_FOOD,
  units = 'km',
  ...conditions
}) {
  const {packing: schedule, latest} = schedules;
  const {legs, finishS} = schedule;
  const getCumulativeIntake = createIntakeCurve({...conditions, schedule, settings});
  const servingSchedule = createServingSchedule({settings, food, legs});
  const waterStepMl = WATER_STEPS_ML[units];
  const timesS = [0, ...legs.map(leg => leg.arrivalS)];
  const intakes = timesS.map(getCumulativeIntake);
  const meals = [NO_MEAL, ...legs.map(leg => food.meals.get(leg.checkpoint?.id) ?? NO_MEAL)];

  // A meal belongs to the leg that follows it, as the stop does.
  let mealSodiumMg = 0;
  const plannedStations = intakes.map(({waterMl, sodiumMg}, index) => {
    if (index > 0) mealSodiumMg += sumNutrient(meals[index - 1], 'sodiumMg');
    const tally = servingSchedule.tallyServings(timesS[index]);
    return {tally, waterMl, sodiumMg: sodiumMg - mealSodiumMg};
  });
  const slowDay = {finishS, extraS: Math.max(0, latest.finishS - finishS)};
  const reserveStations = intakes.map(({waterMl, sodiumMg}, index) => ({
    tally: servingSchedule.tallyReserve(timesS[index], slowDay),
    waterMl: (waterMl * slowDay.extraS) / finishS,
    sodiumMg: (sodiumMg * slowDay.extraS) / finishS,
  }));
  const planned = accumulateSupplies(plannedStations, food.mix, waterStepMl);
  const reserved = accumulateSupplies(reserveStations, food.mix, waterStepMl);

  function subtractSupplies(to, from) {
    const {gelCount, products} = servingSchedule.subtractTallies(to.tally, from.tally);
    return {
      gelCount,
      products,
      waterMl: (to.waterStepCount - from.waterStepCount) * waterStepMl,
      drinkMl: to.drinkMl - from.drinkMl,
      sodiumMg: (to.sodiumStepCount - from.sodiumStepCount) * SODIUM_STEP_MG,
      saltG: (to.saltStepCount - from.saltStepCount) / SALT_STEPS_PER_G,
    };
  }

  const sumSupplies = (firstIndex, lastIndex) => ({
    supplies: subtractSupplies(planned[lastIndex + 1], planned[firstIndex]),
    reserve: subtractSupplies(reserved[lastIndex + 1], reserved[firstIndex]),
    meal: meals[firstIndex],
    hasHeat: intakes[lastIndex + 1].hotS - intakes[firstIndex].hotS >= 1,
  });

  return {
    durationS: finishS,
    reserveUntilS: latest.finishS,
    intake: intakes.at(-1),
    ...sumSupplies(0, legs.length - 1),
    sumSupplies,
  };
}
