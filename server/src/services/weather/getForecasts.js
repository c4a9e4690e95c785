import {
  HOUR_MS,
  correctTemperatureC,
  listPrecipitationIntervals,
  roundToDecimals,
  sampleForecastSeries,
} from '@ridgepace/shared';
import * as repository from '../../repositories/weather.js';
import {SAMPLE_BYTE_LENGTH, locateGridPoint} from './tiles.js';

const convertToSeries = samples => ({
  timesMs: samples.map(sample => sample.toMs),
  values: samples.map(sample => sample.value),
});

/** The time series of the grid point at `sampleIndex` in the `samples` of each of `fields`. */
function buildGridPointSeries(fields, sampleIndex) {
  const samples = {temperature: [], windU: [], windV: [], precipitation: [], terrain: []};
  for (const {name, fromMs, toMs, samples: bytes} of fields) {
    const value = bytes.readFloatLE(sampleIndex * SAMPLE_BYTE_LENGTH);
    if (!Number.isNaN(value)) samples[name].push({fromMs, toMs, value});
  }
  // Speed is interpolated, not its components, which would cancel when the wind turns.
  const windVByTime = new Map(samples.windV.map(({toMs, value}) => [toMs, value]));
  const windSpeeds = samples.windU
    .filter(({toMs}) => windVByTime.has(toMs))
    .map(({toMs, value}) => ({toMs, value: Math.hypot(value, windVByTime.get(toMs))}));
  return {
    terrainM: samples.terrain[0]?.value ?? null,
    temperature: convertToSeries(samples.temperature),
    windSpeed: convertToSeries(windSpeeds),
    precipitation: listPrecipitationIntervals(
      samples.precipitation.map(({fromMs, toMs, value}) => ({fromMs, toMs, totalMm: value})),
    ),
  };
}

function sampleForecast({terrainM, temperature, windSpeed, precipitation}, elevationM, timeMs) {
  const modelTemperatureC = sampleForecastSeries(temperature, timeMs);
  if (modelTemperatureC === null || terrainM === null) return null;
  const interval = precipitation.find(({fromMs, toMs}) => fromMs <= timeMs && timeMs <= toMs);
  return {
    temperatureC: roundToDecimals(
      correctTemperatureC(modelTemperatureC, terrainM, elevationM ?? terrainM),
      2,
    ),
    windSpeedMPerS: roundToDecimals(sampleForecastSeries(windSpeed, timeMs), 2),
    precipitationMmPerH: roundToDecimals(interval?.rateMmPerH, 2),
  };
}

/** Fills the null entries in the `forecasts` of each of `requests` that `run` covers. */
async function fillFromRun(pool, run, requests) {
  const openRequests = requests
    .filter(({forecasts}) => forecasts.includes(null))
    .map(request => ({...request, address: locateGridPoint(run.grid, request.point)}))
    .filter(({address}) => address);
  if (openRequests.length === 0) return;
  const addresses = [...new Map(openRequests.map(({address}) => [address.key, address])).values()];
  const fields = await repository.selectSamples(pool, run.id, addresses);
  const seriesByKey = new Map(
    addresses.map(({key}, index) => [key, buildGridPointSeries(fields, index)]),
  );
  for (const {point, address, forecasts} of openRequests) {
    const series = seriesByKey.get(address.key);
    for (let hour = 0; hour < forecasts.length; hour++) {
      forecasts[hour] ??= sampleForecast(series, point.elevationM, point.timeMs + hour * HOUR_MS);
    }
  }
}

/** Answers each point and hour from the newest stored run that covers it. */
export async function getForecasts({pool}, points) {
  const requests = points.map(point => ({point, forecasts: Array(point.hourCount).fill(null)}));
  for (const run of await repository.selectRuns(pool)) await fillFromRun(pool, run, requests);
  return {forecasts: requests.map(request => request.forecasts)};
}
