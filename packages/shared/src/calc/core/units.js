export const HOUR_S = 60 * 60;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Metric size of one displayed unit, by the profile's `units`: metres, millilitres, metres per second.
const UNIT_SIZES = {
  km: {distance: 1000, elevation: 1, volume: 1, speed: 1000 / HOUR_S},
  mi: {distance: 1609.344, elevation: 0.3048, volume: 29.5735295625, speed: 1609.344 / HOUR_S},
};

/** `quantity` is 'distance', 'elevation', 'volume' or 'speed'; `units` is 'km' or 'mi'. */
export function convertFromMetric(metricValue, quantity, units) {
  return metricValue / UNIT_SIZES[units][quantity];
}

export function convertToMetric(displayValue, quantity, units) {
  return displayValue * UNIT_SIZES[units][quantity];
}

export function convertFromCelsius(temperatureC, units) {
  return units === 'mi' ? temperatureC * 1.8 + 32 : temperatureC;
}

export function convertToCelsius(displayValue, units) {
  return units === 'mi' ? (displayValue - 32) / 1.8 : displayValue;
}

/** `durationS`, rounded, as whole `{hours, minutes, seconds}`. Hours continue beyond 24. */
export function splitDuration(durationS) {
  const totalS = Math.max(0, Math.round(durationS));
  return {
    hours: Math.floor(totalS / HOUR_S),
    minutes: Math.floor(totalS / 60) % 60,
    seconds: totalS % 60,
  };
}
