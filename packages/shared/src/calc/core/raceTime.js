// Race-local time. `race.utcOffsets` lists the zone's offsets as ascending `{fromMs, offsetMinutes}`,
// because named zones are unreliable in Hermes' Intl. Without it the phone's zone applies.
import {
  convertWallClockToMs,
  getLocalTimeMs,
  getLocalWallClock,
  getWallClock,
} from './localDates.js';
import {roundToMultiple} from './math.js';
import {MINUTE_MS} from './units.js';

function findOffsetMinutes(utcOffsets, timeMs) {
  return (utcOffsets.findLast(offset => offset.fromMs <= timeMs) ?? utcOffsets[0]).offsetMinutes;
}

/** Race-local `{date, time}` of `timeMs`. */
export function getRaceWallClock(race, timeMs) {
  if (!race.utcOffsets) return getLocalWallClock(timeMs);
  return getWallClock(timeMs, findOffsetMinutes(race.utcOffsets, timeMs));
}

/** The precision of every expected arrival, planned stop and cut-off: the nearest minute. */
export const roundScheduleMs = timeMs => roundToMultiple(timeMs, MINUTE_MS);

/** `getRaceWallClock` for an expected time or a cut-off. */
export const getScheduleWallClock = (race, timeMs) =>
  getRaceWallClock(race, roundScheduleMs(timeMs));

/** Epoch milliseconds of race-local `time` on `date`. A repeated time resolves to its first occurrence. */
export function getRaceTimeMs(race, date, time) {
  if (!race.utcOffsets) return getLocalTimeMs(date, time);
  return convertWallClockToMs(date, time, timeMs => findOffsetMinutes(race.utcOffsets, timeMs));
}

export function getRaceStartMs(race) {
  return getRaceTimeMs(race, race.date.slice(0, 10), race.startTime ?? '00:00');
}
