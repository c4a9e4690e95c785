import {format} from 'date-fns/format';
import {getLocalWallClock} from '../calc/core/localDates.js';
import {getRaceWallClock, getScheduleWallClock} from '../calc/core/raceTime.js';
import {DAY_PERIOD_SYMBOLS} from './symbols.js';

export const DEFAULT_REGIONAL_SETTINGS = {uses24HourClock: true, isMonthFirst: false};

const DAY_FIRST_PATTERNS = {
  full: 'EEE d MMM yyyy',
  medium: 'd MMM yyyy',
  weekdayDayMonth: 'EEE d MMM',
  dayMonth: 'd MMM',
  monthYear: 'MMMM yyyy',
  month: 'MMM',
  weekday: 'EEE',
  longWeekday: 'EEEE',
  day: 'd',
};

const MONTH_FIRST_PATTERNS = {
  ...DAY_FIRST_PATTERNS,
  full: 'EEE, MMM d, yyyy',
  medium: 'MMM d, yyyy',
  weekdayDayMonth: 'EEE, MMM d',
  dayMonth: 'MMM d',
};

/** Whether the BCP 47 `locale`, or the default one, writes the month before the day. */
export function isMonthFirstLocale(locale) {
  const options = {month: 'numeric', day: 'numeric', calendar: 'gregory', numberingSystem: 'latn'};
  return /11.*22/.test(new Intl.DateTimeFormat(locale, options).format(new Date(2001, 10, 22, 12)));
}

/** A `date` is 'YYYY-MM-DD', a `time` is 'HH:mm', and a date style is a key of DAY_FIRST_PATTERNS. */
export function createDateFormatters({uses24HourClock, isMonthFirst} = DEFAULT_REGIONAL_SETTINGS) {
  const patterns = isMonthFirst ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS;

  // date-fns formats in the time zone of `Date`, which need not be the local one.
  function formatDate(date, style = 'full') {
    const [year, month, day] = date.split('-').map(Number);
    return format(new Date(year, month - 1, day, 12), patterns[style]);
  }

  /** `{digits: '7:05', period: 'pm'}`, or `{digits: '19:05', period: null}`. */
  function splitClockTime(time) {
    if (uses24HourClock) return {digits: time, period: null};
    const [hours, minutes] = time.split(':');
    return {
      digits: `${Number(hours) % 12 || 12}:${minutes}`,
      period: DAY_PERIOD_SYMBOLS[Number(hours) < 12 ? 'beforeNoon' : 'afterNoon'],
    };
  }

  function formatClockTime(time) {
    const {digits, period} = splitClockTime(time);
    return period ? `${digits}\u00a0${period}` : digits;
  }

  const formatWallClock = ({date, time}, dateStyle) =>
    [formatDate(date, dateStyle), formatClockTime(time)].join(dateStyle === 'weekday' ? ' ' : ', ');

  return {
    formatDate,
    formatClockTime,
    splitClockTime,
    /** An instant in the device's time zone. */
    formatDateTime: (instant, dateStyle = 'full') =>
      formatWallClock(getLocalWallClock(instant), dateStyle),
    /** "Sat 04:35" in the race's time zone. */
    formatRaceTime: (race, timeMs) => formatWallClock(getRaceWallClock(race, timeMs), 'weekday'),
    /** `formatRaceTime` for an expected time or a cut-off. */
    formatScheduleTime: (race, timeMs) =>
      formatWallClock(getScheduleWallClock(race, timeMs), 'weekday'),
  };
}
