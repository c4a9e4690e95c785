import {getRaceStartMs} from '../core/index.js';
import {sampleSchedule} from './splits.js';

/** The end of each kilometre with its arrival time; empty when the race has no location. */
export function listForecastPoints({race, profile, schedule}) {
  if (profile.getPointAt(0).lat == null) return [];
  const startMs = getRaceStartMs(race);
  const {distancesM, elapsedTimesS} = sampleSchedule(profile, schedule);
  return distancesM.slice(1).map((distanceM, index) => {
    const {lat, lon, elevationM} = profile.getPointAt(distanceM);
    const timeMs = startMs + Math.round(elapsedTimesS[index + 1]) * 1000;
    return {lat, lon, elevationM, timeMs};
  });
}

/** Extremes over the kilometres that `fromM`..`toM` touches. `forecasts` has one entry or null per km. */
export function summarizeLegWeather(forecasts, {fromM, toM}) {
  const legForecasts = forecasts
    .slice(Math.floor(fromM / 1000), Math.ceil(toM / 1000))
    .filter(Boolean);
  if (legForecasts.length === 0) return null;
  const temperaturesC = legForecasts.map(forecast => forecast.temperatureC);
  function findMaximum(name) {
    const values = legForecasts.map(forecast => forecast[name]).filter(Number.isFinite);
    return values.length > 0 ? Math.max(...values) : null;
  }
  return {
    minTemperatureC: Math.min(...temperaturesC),
    maxTemperatureC: Math.max(...temperaturesC),
    windSpeedMPerS: findMaximum('windSpeedMPerS'),
    precipitationMmPerH: findMaximum('precipitationMmPerH'),
  };
}
