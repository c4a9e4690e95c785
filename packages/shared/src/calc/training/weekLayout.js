// Weekdays are indexes from 0 (Monday) to 6.
import {MIN_SPACING_DAYS} from './planSessionKinds.js';

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const DEFAULT_LONG_RUN_DAY = 5;
const MAX_TRAINING_DAY_COUNT = 6;
// Days after the first day of the long-run pair, best first. For a weekend pair they are Tuesday,
// Thursday, the other weekend day, Wednesday, Friday and Monday.
const PREFERRED_OFFSETS = [3, 5, 0, 1, 4, 6, 2];

function isSpacedFrom(weekday, otherWeekday) {
  const gap = Math.abs(weekday - otherWeekday);
  return Math.min(gap, 7 - gap) >= MIN_SPACING_DAYS;
}

/** The largest set of at most `count` non-consecutive `weekdays`, preferring earlier entries. */
function selectSpacedDays(weekdays, count) {
  if (count === 0) return [];
  return weekdays.reduce((best, weekday, index) => {
    const candidates = weekdays.slice(index + 1).filter(other => isSpacedFrom(other, weekday));
    const selection = [weekday, ...selectSpacedDays(candidates, count - 1)];
    return selection.length > best.length ? selection : best;
  }, []);
}

/** `longRunDay` if it is available; otherwise Saturday, or the last available day. */
export function selectLongRunDay(availableDays, longRunDay) {
  const weekday = [longRunDay, DEFAULT_LONG_RUN_DAY].find(day => availableDays.includes(day));
  return weekday ?? Math.max(0, ...availableDays);
}

/**
 * The weekday roles, which are the same in every week. A week of n runs uses the first n `runDays`.
 * `runDays` has at most six entries, which leaves one fixed rest day.
 */
export function buildWeekLayout(availableDays, requestedLongRunDay) {
  const longRunDay = selectLongRunDay(availableDays, requestedLongRunDay);
  const pairStartDay = Math.min(longRunDay, 5);
  const otherDays = PREFERRED_OFFSETS.map(offset => (pairStartDay + offset) % 7)
    .filter(day => day !== longRunDay && availableDays.includes(day))
    .slice(0, MAX_TRAINING_DAY_COUNT - 1);
  const hardDays = selectSpacedDays(
    otherDays.filter(day => isSpacedFrom(day, longRunDay)),
    2,
  );
  const runDays = [...new Set([longRunDay, ...hardDays, ...otherDays])];
  return {longRunDay, pairStartDay, hardDays, runDays, spacedDays: selectSpacedDays(runDays, 3)};
}
