// The shared formatters, with dates and clock times bound to the phone's regional settings.
import {DEFAULT_REGIONAL_SETTINGS, createDateFormatters} from '@ridgepace/shared';
import {shallow} from 'zustand/vanilla/shallow';
import {i18n} from './index.js';

export {
  createUnitFormatters,
  formatDuration,
  formatDurationWithUnits,
  formatHoursMinutes,
  formatNumber,
  formatStopwatch,
  joinDetails,
} from '@ridgepace/shared';

let regionalSettings = DEFAULT_REGIONAL_SETTINGS;
let dateFormatters = createDateFormatters(regionalSettings);

/** `{uses24HourClock, isMonthFirst}`. */
export const getRegionalSettings = () => regionalSettings;

export function applyRegionalSettings(settings) {
  if (shallow(settings, regionalSettings)) return;
  regionalSettings = settings;
  dateFormatters = createDateFormatters(settings);
  // Renders every component that calls useTranslation again.
  i18n.changeLanguage(i18n.language);
}

export const formatDate = (date, style) => dateFormatters.formatDate(date, style);
export const formatClockTime = time => dateFormatters.formatClockTime(time);
export const splitClockTime = time => dateFormatters.splitClockTime(time);
export const formatDateTime = (instant, style) => dateFormatters.formatDateTime(instant, style);
export const formatRaceTime = (race, timeMs) => dateFormatters.formatRaceTime(race, timeMs);
export const formatScheduleTime = (race, timeMs) => dateFormatters.formatScheduleTime(race, timeMs);
