import {
  convertFromCelsius,
  convertFromMetric,
  convertToMetric,
  getLocalTimeMs,
  getLocalWallClock,
  getRaceWallClock,
  getScheduleWallClock,
  roundToMultiple,
  splitDuration,
} from '@ridgepace/shared';
import {format} from 'date-fns/format';
import {i18n} from './index.js';

const DATE_PATTERNS = {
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

const numberFormats = [];
const padToTwoDigits = value => String(value).padStart(2, '0');
const appendUnit = (text, unit) => `${text}\u00a0${unit}`;

/** Joins the non-empty `details` with a middle dot, which never starts a line. */
export const joinDetails = details => details.filter(Boolean).join('\u00a0· ');

export function formatNumber(value, fractionDigits = 0) {
  numberFormats[fractionDigits] ??= new Intl.NumberFormat('en', {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  // A small negative value would otherwise print as "-0".
  return numberFormats[fractionDigits].format(
    Math.abs(value) * 10 ** fractionDigits < 0.5 ? 0 : value,
  );
}

/** "3:45:12", or "45:12" below one hour. Hours continue beyond 24. */
export function formatDuration(durationS) {
  const {hours, minutes, seconds} = splitDuration(durationS);
  return `${hours ? `${hours}:${padToTwoDigits(minutes)}` : minutes}:${padToTwoDigits(seconds)}`;
}

/** "0:04:32": always with hours, so that it reads beside finish times such as "4:32". */
export const formatStopwatch = durationS =>
  formatDuration(Math.floor(durationS)).padStart('0:00:00'.length, '0:00');

/** "40:35": hours and minutes. */
export function formatHoursMinutes(durationS) {
  const {hours, minutes} = splitDuration(roundToMultiple(durationS, 60));
  return `${hours}:${padToTwoDigits(minutes)}`;
}

/** "45 s", "35 min", "2 h" or "1 h 5 min", without a sign. */
export function formatDurationWithUnits(durationS) {
  const seconds = Math.round(Math.abs(durationS));
  if (seconds > 0 && seconds < 60) return i18n.t('common.duration.seconds', {seconds});
  const parts = splitDuration(roundToMultiple(seconds, 60));
  if (parts.hours === 0) return i18n.t('common.duration.minutes', parts);
  return i18n.t(parts.minutes ? 'common.duration.hoursMinutes' : 'common.duration.hours', parts);
}

/** `date` is 'YYYY-MM-DD'; `style` is a key of DATE_PATTERNS. */
export function formatDate(date, style = 'full') {
  return format(getLocalTimeMs(date, '12:00'), DATE_PATTERNS[style]);
}

const formatWallClock = ({date, time}, dateStyle) =>
  [formatDate(date, dateStyle), time].join(dateStyle === 'weekday' ? ' ' : ', ');

/** An instant in the phone's time zone. */
export const formatDateTime = (instant, dateStyle = 'full') =>
  formatWallClock(getLocalWallClock(instant), dateStyle);

/** "Sat 04:35" in the race's time zone. */
export const formatRaceTime = (race, timeMs) =>
  formatWallClock(getRaceWallClock(race, timeMs), 'weekday');

/** `formatRaceTime` for an expected time or a cut-off. */
export const formatScheduleTime = (race, timeMs) =>
  formatWallClock(getScheduleWallClock(race, timeMs), 'weekday');

/** Formatters that convert metric values to `units`. The `…Value` variants omit the unit label. */
export function createUnitFormatters(units) {
  const unitLabels = i18n.t(`common.units.${units}`, {returnObjects: true});
  const formatDistanceValue = (distanceM, fractionDigits = 1) =>
    formatNumber(convertFromMetric(distanceM, 'distance', units), fractionDigits);
  const formatElevationValue = elevationM =>
    formatNumber(convertFromMetric(elevationM, 'elevation', units));
  const formatPaceValue = paceSPerKm =>
    formatDuration((paceSPerKm * convertToMetric(1, 'distance', units)) / 1000);
  return {
    units,
    unitLabels,
    formatDistanceValue,
    formatElevationValue,
    formatPaceValue,
    formatDistance: (distanceM, fractionDigits) =>
      appendUnit(formatDistanceValue(distanceM, fractionDigits), unitLabels.distance),
    formatElevation: elevationM =>
      appendUnit(formatElevationValue(elevationM), unitLabels.elevation),
    formatPace: paceSPerKm => appendUnit(formatPaceValue(paceSPerKm), unitLabels.pace),
    formatSpeed: speedMPerS =>
      appendUnit(formatNumber(convertFromMetric(speedMPerS, 'speed', units)), unitLabels.speed),
    formatTemperature: temperatureC =>
      appendUnit(formatNumber(convertFromCelsius(temperatureC, units)), unitLabels.temperature),
    formatVolume: volumeMl =>
      unitLabels.largeVolume && volumeMl >= 999.5
        ? appendUnit(formatNumber(volumeMl / 1000, 1), unitLabels.largeVolume)
        : appendUnit(formatNumber(convertFromMetric(volumeMl, 'volume', units)), unitLabels.volume),
  };
}
