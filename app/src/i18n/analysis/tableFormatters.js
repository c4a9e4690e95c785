import {formatDuration, formatHoursMinutes} from '../formatters.js';
import {i18n} from '../index.js';
import {formatExactDifference, formatTimeDifference, prefixSign} from './analysisFormatters.js';

/** Formatters for times at an analysis's `precisionS`, which is a second or a minute. */
export function createTableFormatters(precisionS) {
  const isExact = precisionS === 1;
  const formatTime = isExact ? formatDuration : formatHoursMinutes;
  const formatDifference = differenceS =>
    prefixSign(differenceS, formatTime(Math.abs(differenceS)));
  return {
    formatDifference,
    /** For a difference that stands outside a column. */
    formatCost: isExact ? formatExactDifference : formatTimeDifference,
    formatTimes({plannedS, actualS, differenceS}, isEstimated) {
      const planned = formatTime(plannedS);
      if (actualS === null) return {planned, actual: i18n.t('common.noValue'), difference: null};
      const actual = (isEstimated ? '~' : '') + formatTime(actualS);
      return {planned, actual, difference: formatDifference(differenceS)};
    },
  };
}
