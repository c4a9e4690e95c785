import {getRaceWallClock} from '@ridgepace/shared';
import {
  formatDurationWithUnits,
  formatHoursMinutes,
  formatRaceTime,
} from '../../i18n/formatters.js';
import {i18n} from '../../i18n/index.js';

const preventLineBreak = text => text.replace(' ', '\u00a0');

/** "40:35" from one hour, and "48 min" below it, where "0:48" would be misread. */
export function formatFinishTime(durationS) {
  const roundedS = Math.round(durationS / 60) * 60;
  return roundedS < 3600 ? formatDurationWithUnits(roundedS) : formatHoursMinutes(roundedS);
}

/** Whole minutes without a sign, rounded towards the smaller margin. */
export const formatMargin = marginS =>
  preventLineBreak(formatDurationWithUnits(Math.floor(marginS / 60) * 60));

export const formatSignedMargin = marginS =>
  i18n.t(marginS < 0 ? 'racePlan.cutoff.negative' : 'racePlan.cutoff.positive', {
    margin: formatMargin(marginS),
  });

/** Formatters from seconds after `startMs` to race-local clock times, rounded to the minute. */
export function createClockFormatters(race, startMs) {
  const getTimeMs = elapsedS => startMs + Math.round(elapsedS / 60) * 60_000;
  const getWallClock = elapsedS => getRaceWallClock(race, getTimeMs(elapsedS));
  const formatClock = elapsedS => preventLineBreak(formatRaceTime(race, getTimeMs(elapsedS)));
  return {
    formatClock,
    /** Weekdays are left out when both ends fall on the day of `contextS`. */
    formatClockRange(fromS, toS, contextS) {
      const isOnContextDay = elapsedS =>
        contextS !== undefined && getWallClock(elapsedS).date === getWallClock(contextS).date;
      const formatEnd = [fromS, toS].every(isOnContextDay)
        ? elapsedS => getWallClock(elapsedS).time
        : formatClock;
      return i18n.t('prediction.interval', {from: formatEnd(fromS), to: formatEnd(toS)});
    },
  };
}
