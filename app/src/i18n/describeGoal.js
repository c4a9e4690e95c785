import {formatNumber} from './formatters.js';
import {i18n} from './index.js';

/** The texts of `goal` in the units of `formatters`. */
export function describeGoal({code, metric, quantity, target, value}, formatters) {
  const [formatValue, formatWithUnit] = {
    count: [formatNumber, formatNumber],
    distance: [formatters.formatDistanceValue, formatters.formatDistance],
    elevation: [formatters.formatElevationValue, formatters.formatElevation],
  }[quantity];
  const values = {target: formatWithUnit(target, 0), value: formatValue(value, 0), count: target};
  return {
    name: i18n.t(`progress.goals.names.${code}`, values),
    rule: i18n.t(`progress.goals.rules.${metric}`, values),
    status: i18n.t(`progress.goals.statuses.${metric}`, {
      ...values,
      value: formatValue(value, quantity === 'distance' ? 1 : 0),
    }),
    shortStatus: i18n.t('progress.goals.shortStatus', {...values, target: formatValue(target, 0)}),
    medalText: formatValue(target, 0),
  };
}
