import {HOUR_S, getRaceStartMs, getScheduleWallClock, roundToMultiple} from '@ridgepace/shared';
import {
  formatClockTime,
  formatDate,
  formatDurationWithUnits,
  formatHoursMinutes,
  formatScheduleTime,
  splitClockTime,
} from '../formatters.js';
import {i18n} from '../index.js';

const preventLineBreak = text => text.replace(' ', '\u00a0');

/** "40:35" from one hour, and "48 min" below it, where "0:48" would be misread. */
export function formatFinishTime(durationS) {
  const roundedS = roundToMultiple(durationS, 60);
  return roundedS < HOUR_S ? formatDurationWithUnits(roundedS) : formatHoursMinutes(roundedS);
}

/** Without a sign. */
export const formatMargin = marginS => preventLineBreak(formatDurationWithUnits(marginS));

export const formatSignedMargin = (marginS, formatValue = formatMargin) =>
  i18n.t(marginS < 0 ? 'racePlan.cutoff.negative' : 'racePlan.cutoff.positive', {
    margin: formatValue(Math.abs(marginS)),
  });

/** Formatters from seconds after the start to race-local clock times. */
export function createClockFormatters(race) {
  const startMs = getRaceStartMs(race);
  const getTimeMs = elapsedS => startMs + elapsedS * 1000;
  const getWallClock = elapsedS => getScheduleWallClock(race, getTimeMs(elapsedS));
  const formatClock = elapsedS => preventLineBreak(formatScheduleTime(race, getTimeMs(elapsedS)));
  return {
    formatClock,
    /** `{value, caption, text}` for a narrow column. The caption omits the weekday of `contextS`. */
    splitClock(elapsedS, contextS) {
      const {date, time} = getWallClock(elapsedS);
      const {digits, period} = splitClockTime(time);
      const isContextDay = contextS !== undefined && getWallClock(contextS).date === date;
      const parts = [period, !isContextDay && formatDate(date, 'weekday')];
      return {value: digits, caption: parts.filter(Boolean).join(' '), text: formatClock(elapsedS)};
    },
    /** A range within one day names its weekday once, or not at all if it is the day of `contextS`. */
    formatClockRange(fromS, toS, contextS) {
      const [from, to] = [fromS, toS].map(getWallClock);
      const isOneDay = from.date === to.date;
      const isContextDay =
        isOneDay && contextS !== undefined && getWallClock(contextS).date === from.date;
      return i18n.t('prediction.interval', {
        from: isContextDay ? formatClockTime(from.time) : formatClock(fromS),
        to: isOneDay ? formatClockTime(to.time) : formatClock(toS),
      });
    },
  };
}
