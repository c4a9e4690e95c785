import {roundToMultiple} from '../calc/core/math.js';
import {
  convertFromCelsius,
  convertFromMetric,
  convertToMetric,
  splitDuration,
} from '../calc/core/units.js';
import {DURATION_SYMBOLS, UNIT_SYMBOLS} from './symbols.js';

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
  if (seconds > 0 && seconds < 60) return appendUnit(seconds, DURATION_SYMBOLS.seconds);
  const {hours, minutes} = splitDuration(roundToMultiple(seconds, 60));
  const minutesText = appendUnit(minutes, DURATION_SYMBOLS.minutes);
  if (hours === 0) return minutesText;
  const hoursText = appendUnit(hours, DURATION_SYMBOLS.hours);
  return minutes ? `${hoursText}\u00a0${minutesText}` : hoursText;
}

/** Formatters that convert metric values to `units`. The `…Value` variants omit the unit label. */
export function createUnitFormatters(units) {
  const unitLabels = UNIT_SYMBOLS[units];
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
