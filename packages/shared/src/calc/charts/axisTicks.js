import {convertFromMetric, convertToMetric} from '../core/units.js';

/** At most `maxCount` round values from `minimum` to `maximum`, at a whole-number step. */
export function listAxisTicks(minimum, maximum, maxCount) {
  const minStep = Math.max(0.99, (maximum - minimum) / maxCount);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = Math.round(magnitude * [2, 5, 10].find(factor => factor * magnitude > minStep));
  const firstMultiple = Math.ceil(minimum / step);
  const count = Math.floor(maximum / step) - firstMultiple + 1;
  return Array.from({length: count}, (_, index) => (firstMultiple + index) * step);
}

/**
 * Ticks for the metric range `minimum` to `maximum` of `quantity`. Each has a round `value` in `units`
 * and the `offset` that `getOffset` gives its metric value.
 */
export function listQuantityTicks({quantity, units, minimum = 0, maximum, maxCount, getOffset}) {
  return listAxisTicks(
    convertFromMetric(minimum, quantity, units),
    convertFromMetric(maximum, quantity, units),
    maxCount,
  ).map(value => ({value, offset: getOffset(convertToMetric(value, quantity, units))}));
}

/** The number of ticks that an axis of `length` holds at `spacing`, and at least 3. */
export const countAxisTicks = (length, spacing) => Math.max(3, Math.floor(length / spacing));
