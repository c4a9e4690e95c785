import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  addCalendarDays,
  countCalendarDays,
  getRaceTimeMs,
  getRaceWallClock,
  normalizeTypedText,
} from '@ridgepace/shared';

// "27:05", "27:05:30", "27h05", "27 h 5 min" or, from a keypad without a colon, "2705". "27.5" is ambiguous.
const ELAPSED_PATTERNS = [
  /^(\d{1,3}) ?[:.,h ] ?([0-5]\d)(?: ?[:.,m' ] ?([0-5]\d)[s"]?)?$/,
  /^(\d{1,3}) ?h(?: ?([0-5]?\d) ?m(?:in)?)?$/,
  /^(\d{1,3})([0-5]\d)$/,
];

/** Milliseconds of a typed race time, or null. */
export function parseElapsedMs(text) {
  const normalizedText = normalizeTypedText(text).toLowerCase();
  const match = ELAPSED_PATTERNS.map(pattern => pattern.exec(normalizedText)).find(Boolean);
  if (!match) return null;
  const [, hours, minutes = 0, seconds = 0] = match;
  return (3600 * hours + 60 * minutes + Number(seconds)) * 1000;
}

/** The dates in `zone` from the start of the race to now. */
export function listRaceDates(zone, {startMs, nowMs}) {
  const [firstDate, today] = [Math.min(startMs, nowMs), nowMs].map(
    timeMs => getRaceWallClock(zone, timeMs).date,
  );
  const length = countCalendarDays(firstDate, today) + 1;
  return Array.from({length}, (_, index) => addCalendarDays(firstDate, index));
}

/** The date on which the clock `time` has already occurred and is closest to `likelyMs`. */
export function selectLikelyDate(zone, time, {likelyMs, startMs, nowMs}) {
  function computeErrorMs(date) {
    const timeMs = getRaceTimeMs(zone, date, time);
    return Math.abs(timeMs - likelyMs) + (timeMs > nowMs + 60 * MINUTE_MS ? DAY_MS : 0);
  }
  const dates = listRaceDates(zone, {startMs, nowMs});
  return dates.sort((left, right) => computeErrorMs(left) - computeErrorMs(right))[0];
}

/** The instant of a typed `{date, time}`. In the hour that repeats in autumn, it is the latest up to `nowMs`. */
export function resolveClockTime(zone, {date, time}, nowMs) {
  const firstMs = getRaceTimeMs(zone, date, time);
  const secondMs = firstMs + HOUR_MS;
  return secondMs <= nowMs && getRaceWallClock(zone, secondMs).time === time ? secondMs : firstMs;
}
