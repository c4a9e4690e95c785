const MIN_PRECIPITATION_MM_PER_H = 0.1;
const MODERATE_RAIN_MM_PER_H = 2.5;
const HEAVY_RAIN_MM_PER_H = 7.6;
const MAX_SNOW_TEMPERATURE_C = 1;

/** Returns 'dry', 'lightRain', 'rain', 'heavyRain', 'snow', or null without a precipitation value. */
export function classifyWeather({temperatureC, precipitationMmPerH}) {
  if (precipitationMmPerH == null) return null;
  if (precipitationMmPerH < MIN_PRECIPITATION_MM_PER_H) return 'dry';
  if (temperatureC <= MAX_SNOW_TEMPERATURE_C) return 'snow';
  if (precipitationMmPerH < MODERATE_RAIN_MM_PER_H) return 'lightRain';
  return precipitationMmPerH < HEAVY_RAIN_MM_PER_H ? 'rain' : 'heavyRain';
}
