import {getRaceStartMs} from '../core/index.js';
import {listKilometrePoints, sampleSchedule} from './splits.js';

/** The end of each kilometre with its arrival time; empty when the race has no location. */
export function listForecastPoints({race, profile, schedule}) {
  if (profile.getPointAt(0).lat == null) return [];
  const startMs = getRaceStartMs(race);
  const {elapsedTimesS} = sampleSchedule(profile, schedule);
  return listKilometrePoints(profile)
    .slice(1)
    .map(({lat, lon, elevationM}, index) => {
      const timeMs = startMs + Math.round(elapsedTimesS[index + 1]) * 1000;
      return {lat, lon, elevationM, timeMs};
    });
}

/**
 * Extremes over the kilometres that `leg` touches, and the `coveredShare` of their time that has a
 * forecast. `forecasts` has one entry or null per km, and `elapsedTimesS` is from `sampleSchedule`.
 */
export function summarizeLegWeather({forecasts, elapsedTimesS, leg: {fromM, toM}}) {
  const fromIndex = Math.floor(fromM / 1000);
  const toIndex = Math.min(Math.ceil(toM / 1000), elapsedTimesS.length - 1);
  const legForecasts = forecasts.slice(fromIndex, toIndex).filter(Boolean);
  if (legForecasts.length === 0) return null;
  const durationS = elapsedTimesS[toIndex] - elapsedTimesS[fromIndex];
  let missingS = 0;
  for (let index = fromIndex; index < toIndex; index++) {
    if (!forecasts[index]) missingS += elapsedTimesS[index + 1] - elapsedTimesS[index];
  }
  const temperaturesC = legForecasts.map(forecast => forecast.temperatureC);
  function findMaximum(name) {
    const values = legForecasts.map(forecast => forecast[name]).filter(Number.isFinite);
    return values.length > 0 ? Math.max(...values) : null;
  }
  return {
    coveredS: durationS - missingS,
    coveredShare: 1 - missingS / durationS,
    minTemperatureC: Math.min(...temperaturesC),
    maxTemperatureC: Math.max(...temperaturesC),
    windSpeedMPerS: findMaximum('windSpeedMPerS'),
    precipitationMmPerH: findMaximum('precipitationMmPerH'),
  };
}
