import {NUTRIENT_LIMITS} from '@ridgepace/shared';
import {formatDurationWithUnits, formatNumber, joinDetails} from '../formatters.js';
import {i18n} from '../index.js';
import {getStationName} from './planLabels.js';

const {t} = i18n;

export const formatGrams = (grams, fractionDigits = 1) =>
  t('nutrition.grams', {grams: formatNumber(grams, fractionDigits)});

export const describeGels = count => t('nutrition.supplies.gels', {count});
const describeSalt = saltG => t('nutrition.supplies.salt', {weight: formatGrams(saltG)});

/** "3 × Energy bar". */
export const describeServings = ({product, count}) =>
  t('nutrition.supplies.product', {total: count, name: product.name});

export const summarizeServings = servings => servings.map(describeServings).join(', ');

/** "4 gels" or "3 × Energy bar, 2 × Chews"; empty without food. */
export const summarizeFood = ({gelCount, products}) =>
  [gelCount > 0 && describeGels(gelCount), summarizeServings(products)].filter(Boolean).join(', ');

/** "900 ml water, 2.2 g salt", without an amount that is zero. */
export function summarizeWaterAndSalt({waterMl, drinkMl, saltG}, {formatVolume}) {
  const waterKey = drinkMl > 0 ? 'nutrition.supplies.fluid' : 'nutrition.supplies.water';
  return [
    waterMl > 0 && t(waterKey, {volume: formatVolume(waterMl)}),
    saltG > 0 && describeSalt(saltG),
  ]
    .filter(Boolean)
    .join(', ');
}

export const summarizeSupplies = (supplies, formatters) =>
  [summarizeFood(supplies), summarizeWaterAndSalt(supplies, formatters)].filter(Boolean).join(', ');

/** `amount` in the unit of a supply line of `kind`. */
export function formatLineAmount(kind, amount, {formatVolume}) {
  return ({waterMl: formatVolume, saltG: formatGrams}[kind] ?? formatNumber)(amount);
}

function describeLineAmount({kind, product}, amount, formatters) {
  if (kind === 'product') return describeServings({product, count: amount});
  return kind === 'gelCount'
    ? describeGels(amount)
    : summarizeWaterAndSalt({[kind]: amount}, formatters);
}

/** A supply line of a bag or the shopping list, such as "12 gels + 3 reserve". */
export function describeSupplyLine(line, formatters) {
  const {kind, amount, reserve} = line;
  if (kind === 'headlamp') return t(`racePlan.headlamp.${line.headlamp}`);
  const item = describeLineAmount(line, amount || reserve, formatters);
  if (reserve === 0) return item;
  return t(amount > 0 ? 'nutrition.supplies.withReserve' : 'nutrition.supplies.onlyReserve', {
    item,
    reserve: formatLineAmount(kind, reserve, formatters),
  });
}

export const getBagName = ({checkpoint}) => checkpoint?.name ?? t('racePlan.start');

export const describeBagReach = ({distanceM, nextCheckpoint}, {formatDistance}) =>
  t('kit.lastsUntil', {distance: formatDistance(distanceM), name: getStationName(nextCheckpoint)});

/** One line of text for each item of a bag from `listBags`. */
export const listBagContents = ({supplyLines, items}, formatters) => [
  ...supplyLines.map(line => describeSupplyLine(line, formatters)),
  ...items.map(item => item.name),
];

/** "25 g carbs · 50 mg sodium". */
export function describeNutrients(product, {formatVolume}) {
  const formatAmount = (name, amount) =>
    name === 'fluidMl'
      ? formatVolume(amount)
      : formatNumber(amount, Number.isInteger(amount) ? 0 : 1);
  return joinDetails(
    Object.keys(NUTRIENT_LIMITS)
      .filter(name => product[name] > 0)
      .map(name => t(`food.nutrients.${name}.amount`, {amount: formatAmount(name, product[name])})),
  );
}

/** "2 an hour" or "Every 40 min". */
export const describeInterval = intervalMinutes =>
  60 % intervalMinutes === 0
    ? t('food.mix.perHour', {total: 60 / intervalMinutes})
    : t('food.mix.every', {duration: formatDurationWithUnits(intervalMinutes * 60)});
