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

/** Null only if both are missing. */
const getGreater = (left, right) => (left === null || right > left ? (right ?? null) : left);

/**
 * Extremes over the kilometres that `leg` touches, and the `coveredShare` of their time that has a
 * forecast. `forecasts` has one entry or null per km, and `elapsedTimesS` is from `sampleSchedule`.
 */
export function summarizeLegWeather({forecasts, elapsedTimesS, leg: {fromM, toM}}) {
  const fromIndex = Math.floor(fromM / 1000);
  const toIndex = Math.min(Math.ceil(toM / 1000), elapsedTimesS.length - 1);
  let summary = null;
  for (let index = fromIndex; index < toIndex; index++) {
    if (!forecasts[index]) continue;
    const {temperatureC, windSpeedMPerS, precipitationMmPerH} = forecasts[index];
    summary ??= {
      coveredS: 0,
      coveredShare: 0,
      minTemperatureC: temperatureC,
      maxTemperatureC: temperatureC,
      windSpeedMPerS: null,
      precipitationMmPerH: null,
    };
    summary.coveredS += elapsedTimesS[index + 1] - elapsedTimesS[index];
    summary.coveredShare = summary.coveredS / (elapsedTimesS[toIndex] - elapsedTimesS[fromIndex]);
    if (temperatureC < summary.minTemperatureC) summary.minTemperatureC = temperatureC;
    if (temperatureC > summary.maxTemperatureC) summary.maxTemperatureC = temperatureC;
    summary.windSpeedMPerS = getGreater(summary.windSpeedMPerS, windSpeedMPerS);
    summary.precipitationMmPerH = getGreater(summary.precipitationMmPerH, precipitationMmPerH);
  }
  return summary;
}
