import {CAFFEINE_LIMIT} from './assessFood.js';
import {computeHourlyAmount} from './servings.js';

const createStarter = (carbsG, sodiumMg, caffeineMg = 0, fluidMl = 0) => ({
  carbsG,
  sodiumMg,
  caffeineMg,
  fluidMl,
});

/** Typical nutrients of one serving, by where it is usually eaten and then by code. */
export const STARTER_PRODUCTS = {
  carried: {
    gel: createStarter(25, 50),
    caffeineGel: createStarter(25, 50, 75),
    drinkMix: createStarter(40, 400, 0, 500),
    chews: createStarter(40, 80),
    bar: createStarter(40, 120),
    saltCapsule: createStarter(0, 250),
  },
  station: {
    soup: createStarter(10, 700, 0, 250),
    pasta: createStarter(60, 400),
    potatoes: createStarter(20, 300),
    banana: createStarter(25, 0),
    cola: createStarter(25, 10, 25, 250),
    coffee: createStarter(0, 0, 80, 150),
  },
};

/** The ascending values that each field of a mix item steps through. */
const MIX_STEPS = {
  intervalMinutes: [
    10, 12, 15, 20, 25, 30, 40, 45, 60, 75, 90, 120, 180, 240, 300, 360, 480, 720, 1440,
  ],
  startHour: [0, 1, 2, 3, 4, 6, 8, 10, 12, 14, 16, 20, 24, 30, 36, 48, 60, 72],
};
const DEFAULT_INTERVAL_MINUTES = 120;
// A product with less is taken for its sodium.
const MIN_FUEL_CARBS_G = 5;

/** The next value of `item[fieldName]` in `direction` (1 or -1), or null at the end of its range. */
export function findNextMixValue(item, fieldName, direction) {
  const steps = MIX_STEPS[fieldName];
  const value = item[fieldName];
  return (
    (direction > 0 ? steps.find(step => step > value) : steps.findLast(step => step < value)) ??
    null
  );
}

/**
 * The interval at which `product` supplies what `mix` lacks of the settings, and keeps the caffeine
 * of a race of `durationS` within its limit.
 */
export function suggestIntervalMinutes({product, mix, settings, durationS}) {
  const [name, rate] =
    product.carbsG >= MIN_FUEL_CARBS_G
      ? ['carbsG', settings.carbsGPerH]
      : ['sodiumMg', settings.sodiumMgPerH];
  const missingRate = rate - computeHourlyAmount(mix, name);
  const idealMinutes =
    missingRate > 0 && product[name] > 0
      ? Math.min(DEFAULT_INTERVAL_MINUTES, (60 * product[name]) / missingRate)
      : DEFAULT_INTERVAL_MINUTES;

  const windowMinutes = Math.min(durationS, CAFFEINE_LIMIT.windowS) / 60;
  const spareCaffeineMg =
    CAFFEINE_LIMIT.amountMg - (computeHourlyAmount(mix, 'caffeineMg') * windowMinutes) / 60;
  const spareFluidMlPerH = settings.waterMlPerH - computeHourlyAmount(mix, 'fluidMl');
  const isSafe = minutes =>
    Math.ceil(windowMinutes / minutes) * product.caffeineMg <= Math.max(0, spareCaffeineMg) &&
    (minutes >= DEFAULT_INTERVAL_MINUTES ||
      (60 * product.fluidMl) / minutes <= Math.max(0, spareFluidMlPerH));
  const steps = MIX_STEPS.intervalMinutes;
  const getDeviation = minutes => Math.abs(1 / minutes - 1 / idealMinutes);
  return steps
    .filter(isSafe)
    .reduce(
      (best, minutes) => (getDeviation(minutes) < getDeviation(best) ? minutes : best),
      steps.at(-1),
    );
}
