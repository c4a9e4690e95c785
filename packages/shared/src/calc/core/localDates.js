// Calendar dates are 'YYYY-MM-DD' strings. "Local" means the time zone of the phone.
import {DAY_MS, MINUTE_MS} from './units.js';

const formatUtcDate = timeMs => new Date(timeMs).toISOString().slice(0, 10);

/** Wall-clock `{date, time}` ('YYYY-MM-DD', 'HH:mm') of `timeMs` at a fixed UTC offset. */
export function getWallClock(timeMs, offsetMinutes) {
  const isoText = new Date(timeMs + offsetMinutes * MINUTE_MS).toISOString();
  return {date: isoText.slice(0, 10), time: isoText.slice(11, 16)};
}

/** The inverse of `getWallClock` in the zone `getOffsetMinutes(timeMs)`. A repeated time is its first occurrence. */
export function convertWallClockToMs(date, time, getOffsetMinutes) {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const candidateOffsets = [-DAY_MS, DAY_MS].map(shiftMs =>
    getOffsetMinutes(wallClockMs + shiftMs),
  );
  const offsetMinutes =
    candidateOffsets.find(
      candidate => getOffsetMinutes(wallClockMs - candidate * MINUTE_MS) === candidate,
    ) ?? candidateOffsets[0];
  return wallClockMs - offsetMinutes * MINUTE_MS;
}

let getOverridingOffsetMinutes = null;

/** Makes `getOffsetMinutes(timeMs)` the local time zone. With null it is that of `Date`. */
export function overrideLocalTimeZone(getOffsetMinutes) {
  getOverridingOffsetMinutes = getOffsetMinutes;
}

export const getLocalOffsetMinutes = timeMs =>
  getOverridingOffsetMinutes?.(timeMs) ?? -new Date(timeMs).getTimezoneOffset();

/** `instant` is epoch milliseconds, a Date or an ISO timestamp. */
export function getLocalWallClock(instant) {
  const timeMs = new Date(instant).getTime();
  return getWallClock(timeMs, getLocalOffsetMinutes(timeMs));
}

export function getLocalDate(instant) {
  return getLocalWallClock(instant).date;
}

/** Epoch milliseconds of local `time` on `date`. */
export function getLocalTimeMs(date, time = '00:00') {
  if (getOverridingOffsetMinutes)
    return convertWallClockToMs(date, time, getOverridingOffsetMinutes);
  const [year, month, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hours, minutes).getTime();
}

export function addCalendarDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Negative when `toDate` is before `fromDate`. */
export function countCalendarDays(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** 0 is Monday and 6 is Sunday. */
export function getWeekdayIndex(date) {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** The Monday on or before `date`. */
export function getWeekStartDate(date) {
  return addCalendarDays(date, -getWeekdayIndex(date));
}
