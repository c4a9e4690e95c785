import {isMonthFirstLocale} from '@ridgepace/shared';

/** The browser's clock and date order, for `createDateFormatters`. */
export function readRegionalSettings() {
  const {hour12} = new Intl.DateTimeFormat(undefined, {hour: 'numeric'}).resolvedOptions();
  return {uses24HourClock: !hour12, isMonthFirst: isMonthFirstLocale()};
}
