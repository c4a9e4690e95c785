// `food` is `{mix, meals}`: `mix` lists `{product, intervalMinutes, startHour}`, and `meals` maps a
// checkpoint id to the servings eaten there. Servings are `{product, count}`.
import {DEFAULT_NUTRITION_SETTINGS} from '../../schemas/racePlan.js';
import {HOUR_S, findFloorIndex, sumBy} from '../core/index.js';
import {computeIntake} from './intake.js';

export const NO_FOOD = {mix: [], meals: new Map()};

// A mix with less, such as salt capsules or an occasional caffeine gel, supplements the plain gels.
const MIN_FUEL_CARBS_G_PER_H = 15;
// However large a meal is, eating resumes this long after the arrival.
const MAX_PAUSE_S = 2 * HOUR_S;

export const hasOwnFood = ({mix, meals}) => mix.length > 0 || meals.size > 0;

export const sumNutrient = (servings, name) =>
  sumBy(servings, ({product, count}) => product[name] * count);

/** The number of gels and products in the `supplies` of a packing list. */
export const countServings = ({gelCount, products}) =>
  gelCount + sumBy(products, ({count}) => count);

export const computeHourlyAmount = (mix, name) =>
  sumBy(mix, ({product, intervalMinutes}) => (product[name] * 60) / intervalMinutes);

/** Converts between race time and eating time, which stands still while a meal's carbohydrate lasts. */
function createEatingClock({legs, meals, carbsGPerH}) {
  // After the initial 0, each pause adds its start and its end.
  const elapsedTimesS = [0];
  const eatingTimesS = [0];
  for (const {checkpoint, arrivalS} of legs) {
    const meal = meals.get(checkpoint?.id);
    if (!meal || carbsGPerH === 0) continue;
    const fromS = Math.max(arrivalS, elapsedTimesS.at(-1));
    const pauseS = (sumNutrient(meal, 'carbsG') / carbsGPerH) * HOUR_S;
    const eatingS = eatingTimesS.at(-1) + fromS - elapsedTimesS.at(-1);
    elapsedTimesS.push(fromS, Math.min(fromS + pauseS, arrivalS + MAX_PAUSE_S));
    eatingTimesS.push(eatingS, eatingS);
  }
  return {
    getEatingS(elapsedS) {
      const index = findFloorIndex(elapsedTimesS, elapsedS);
      return eatingTimesS[index] + (index % 2 ? 0 : elapsedS - elapsedTimesS[index]);
    },
    getElapsedS(eatingS) {
      const index = findFloorIndex(eatingTimesS, eatingS);
      return elapsedTimesS[index] + eatingS - eatingTimesS[index];
    },
  };
}

/**
 * When each serving falls due: in the middle of its interval, which equals rounding the cumulative
 * count. `legs` is `{checkpoint, arrivalS}` in course order, planned or actual. A tally is the
 * cumulative `{gelCount, counts}`, with one count per item of `food.mix`.
 */
export function createServingSchedule({
  settings = DEFAULT_NUTRITION_SETTINGS,
  food = NO_FOOD,
  legs,
}) {
  const {mix, meals} = food;
  const mixCarbsGPerH = computeHourlyAmount(
    mix.filter(item => !item.startHour),
    'carbsG',
  );
  const gelSettings = {
    ...settings,
    carbsGPerH:
      mixCarbsGPerH < MIN_FUEL_CARBS_G_PER_H ? Math.max(0, settings.carbsGPerH - mixCarbsGPerH) : 0,
  };
  const {getEatingS, getElapsedS} = createEatingClock({
    legs,
    meals,
    carbsGPerH: mixCarbsGPerH + gelSettings.carbsGPerH,
  });
  const items = mix.map(({product, intervalMinutes, startHour = 0}) => {
    const startS = startHour * HOUR_S;
    const isPausedByMeals = product.carbsG > 0;
    const offsetS = isPausedByMeals ? getEatingS(startS) : startS;
    return {product, intervalS: intervalMinutes * 60, startS, offsetS, isPausedByMeals};
  });
  const countGels = durationS =>
    Math.round(computeIntake({settings: gelSettings, durationS}).gelCount);

  function tallyServings(elapsedS) {
    const eatingS = getEatingS(elapsedS);
    return {
      gelCount: countGels(eatingS),
      counts: items.map(({isPausedByMeals, offsetS, intervalS}) =>
        Math.round(Math.max(0, (isPausedByMeals ? eatingS : elapsedS) - offsetS) / intervalS),
      ),
    };
  }

  /** `{gelCount, products}`, where `products` holds the non-zero servings. */
  function subtractTallies(to, from) {
    const products = [];
    for (let index = 0; index < items.length; index++) {
      const count = to.counts[index] - from.counts[index];
      if (count > 0) products.push({product: items[index].product, count});
    }
    return {gelCount: to.gelCount - from.gelCount, products};
  }

  return {
    tallyServings,
    subtractTallies,

    /** The tally at `elapsedS` of the servings for `extraS` more than `finishS`, which has no meals. */
    tallyReserve: (elapsedS, {finishS, extraS}) => ({
      gelCount: countGels((elapsedS * extraS) / finishS),
      counts: items.map(({startS, intervalS}) =>
        elapsedS > startS
          ? Math.round((((elapsedS - startS) / (finishS - startS)) * extraS) / intervalS)
          : 0,
      ),
    }),

    /** What falls due after `fromS` and up to `toS`. Earlier servings never add to it. */
    listServings: (fromS, toS) => subtractTallies(tallyServings(toS), tallyServings(fromS)),

    /** The race time of each serving of `food.mix[itemIndex]` up to `untilS`. */
    listServingTimesS(itemIndex, untilS) {
      const {isPausedByMeals, offsetS, intervalS} = items[itemIndex];
      return Array.from({length: tallyServings(untilS).counts[itemIndex]}, (_, index) => {
        const timeS = offsetS + (index + 0.5) * intervalS;
        return isPausedByMeals ? getElapsedS(timeS) : timeS;
      });
    },
  };
}
