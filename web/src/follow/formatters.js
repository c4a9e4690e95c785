import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  createDateFormatters,
  createUnitFormatters,
  formatDurationWithUnits,
  getScheduleWallClock,
  roundScheduleMs,
} from '@ridgepace/shared';
import {t} from './translate.js';

export const NO_VALUE = '–';

/** Time since an instant is rounded down; time until one, where `ageMs` is negative, is rounded up. */
export const formatTimeSpan = ageMs => formatDurationWithUnits(Math.floor(ageMs / MINUTE_MS) * 60);

export function formatCountdown(durationMs) {
  const count = Math.floor(durationMs / DAY_MS);
  if (count < 2) return formatTimeSpan(-durationMs);
  const hourCount = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  return t('time.days', {
    count,
    hours: hourCount ? formatTimeSpan(hourCount * HOUR_MS) : '',
  }).trim();
}

/** "in 1 h 5 min"; empty within the last minute. */
export const describeWait = (timeMs, nowMs) =>
  timeMs - nowMs >= MINUTE_MS
    ? t('time.in', {duration: formatCountdown(roundScheduleMs(timeMs) - nowMs)})
    : '';

/** `formatTime` is for a past time, which rounding could move to a minute that has yet to come. */
export function createFormatters(race, {units, timeZone, regionalSettings}) {
  const zone = timeZone === 'race' ? race : {utcOffsets: null};
  const {formatDate, formatRaceTime, formatScheduleTime} = createDateFormatters(regionalSettings);
  const formatArrival = timeMs => (timeMs == null ? NO_VALUE : formatScheduleTime(zone, timeMs));

  /** Omits a weekday that `earlierText` already has. */
  function shortenTime(text, earlierText) {
    const [weekday, time] = text.split(' ');
    return earlierText.startsWith(weekday) ? time : text;
  }

  return {
    ...createUnitFormatters(units),
    zone,
    formatDate,
    formatArrival,
    formatDay: timeMs => formatDate(getScheduleWallClock(zone, timeMs).date, 'medium'),
    shortenTime,
    formatTime: timeMs => (timeMs == null ? NO_VALUE : formatRaceTime(zone, timeMs)),
  };
}
