import {formatNumber} from '../formatters.js';
import {i18n} from '../index.js';

export const formatGrams = (grams, fractionDigits = 1) =>
  i18n.t('nutrition.grams', {grams: formatNumber(grams, fractionDigits)});

/** Labels such as "4 gels", "900 ml water" and "2.2 g salt", keyed by the amount that each describes. */
export function describeSupplies({gelCount, waterMl, saltG}, {formatVolume}) {
  return {
    gelCount: i18n.t('nutrition.supplies.gels', {count: gelCount}),
    waterMl: i18n.t('nutrition.supplies.water', {volume: formatVolume(waterMl)}),
    saltG: i18n.t('nutrition.supplies.salt', {weight: formatGrams(saltG)}),
  };
}

/** The labels of the non-zero amounts, separated by commas. */
export function summarizeSupplies(supplies, formatters) {
  return Object.entries(describeSupplies(supplies, formatters))
    .filter(([name]) => supplies[name] > 0)
    .map(([, label]) => label)
    .join(', ');
}
