import {convertFromMetric, roundToDecimals} from '@ridgepace/shared';
import {formatNumber} from './formatters.js';
import {i18n} from './index.js';

/** The texts of `goal` in the units of `formatters`. Reaching the target as shown always unlocks it. */
export function describeGoal({code, metric, quantity, target, threshold, value}, formatters) {
  const fractionDigits = quantity === 'distance' ? 1 : 0;
  const scale = 10 ** fractionDigits;
  function convertValue(metricValue, roundValue) {
    const converted =
      quantity === 'count'
        ? metricValue
        : convertFromMetric(metricValue, quantity, formatters.units);
    return roundValue(roundToDecimals(converted * scale, 6)) / scale;
  }
  const shownTarget = Math.max(
    convertValue(target, Math.round),
    convertValue(threshold, Math.ceil),
  );
  const targetText = formatNumber(shownTarget, Number.isInteger(shownTarget) ? 0 : fractionDigits);
  const values = {
    count: target,
    target: [targetText, formatters.unitLabels[quantity]].filter(Boolean).join('\u00a0'),
    value: formatNumber(convertValue(value, Math.floor), fractionDigits),
  };
  return {
    name: i18n.t(`progress.goals.names.${code}`, values),
    rule: i18n.t(`progress.goals.rules.${metric}`, values),
    status: i18n.t(`progress.goals.statuses.${metric}`, values),
    shortStatus: i18n.t('progress.goals.shortStatus', {...values, target: targetText}),
    medalText: targetText,
  };
}
