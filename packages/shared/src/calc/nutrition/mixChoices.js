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
// Food with more, such as soup, would bring too much sodium if it supplied the carbohydrate.
const MAX_SODIUM_MG_PER_CARBS_G = 12;

const isFuel = product => product.carbsG >= MIN_FUEL_CARBS_G;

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
 * The interval at which `product` supplies `share` of what `mix` lacks of the settings. It stays within
 * their fluid and sodium, and within the caffeine limit for a race of `durationS`.
 */
export function suggestIntervalMinutes({product, mix, settings, durationS, share = 1}) {
  const [name, rate] = isFuel(product)
    ? ['carbsG', settings.carbsGPerH]
    : ['sodiumMg', settings.sodiumMgPerH];
  const missingRate = rate - computeHourlyAmount(mix, name);
  const idealMinutes =
    missingRate > 0 && product[name] > 0
      ? Math.min(DEFAULT_INTERVAL_MINUTES, (60 * product[name]) / missingRate) / share
      : DEFAULT_INTERVAL_MINUTES;

  const windowMinutes = Math.min(durationS, CAFFEINE_LIMIT.windowS) / 60;
  const spareCaffeineMg =
    CAFFEINE_LIMIT.amountMg - (computeHourlyAmount(mix, 'caffeineMg') * windowMinutes) / 60;
  const isWithinSetting = (nutrientName, settingName, minutes) =>
    (60 * product[nutrientName]) / minutes <=
    Math.max(0, settings[settingName] - computeHourlyAmount(mix, nutrientName));
  const isSalty = isFuel(product) && product.sodiumMg > MAX_SODIUM_MG_PER_CARBS_G * product.carbsG;
  const isSafe = minutes =>
    Math.ceil(windowMinutes / minutes) * product.caffeineMg <= Math.max(0, spareCaffeineMg) &&
    (minutes >= DEFAULT_INTERVAL_MINUTES ||
      (isWithinSetting('fluidMl', 'waterMlPerH', minutes) &&
        (!isSalty || isWithinSetting('sodiumMg', 'sodiumMgPerH', minutes))));
  const steps = MIX_STEPS.intervalMinutes;
  const getDeviation = minutes => Math.abs(1 / minutes - 1 / idealMinutes);
  return steps
    .filter(isSafe)
    .reduce(
      (best, minutes) => (getDeviation(minutes) < getDeviation(best) ? minutes : best),
      steps.at(-1),
    );
}

/**
 * `items` with intervals at which they share equally what `fixedItems` lack. Those with limits go first,
 * and small servings, which can make up the remainder, last.
 */
export function balanceMixItems({items, fixedItems, settings, durationS}) {
  const ordered = [...items].sort(
    ({product: left}, {product: right}) =>
      isFuel(right) - isFuel(left) ||
      right.caffeineMg - left.caffeineMg ||
      right.fluidMl - left.fluidMl ||
      right.carbsG - left.carbsG,
  );
  const fuelCount = items.filter(item => isFuel(item.product)).length;
  const mix = [...fixedItems];
  ordered.forEach((item, index) => {
    const share = 1 / Math.max(1, fuelCount - index);
    const intervalMinutes = suggestIntervalMinutes({...item, mix, settings, durationS, share});
    mix.push({...item, intervalMinutes});
  });
  return mix.slice(fixedItems.length);
}
