import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {DAY_MS, HOUR_MS, weatherEndpoints} from '@ridgepace/shared';
import {generateGridValues, seedForecast} from '../../../dev/seed/weather.js';
import {startTestServer} from '../../../test/support/startTestServer.js';
import {pruneExpiredForecasts, storeForecast} from '../../src/services/weather/index.js';

const RUN_MS = Date.UTC(2027, 7, 20);
const ALPS = {south: 40, west: 0, latStep: 0.25, lonStep: 0.25, rowCount: 45, columnCount: 61};
const CHAMONIX = {lat: 45.9237, lon: 6.8694};
const getTimeMs = hour => RUN_MS + hour * HOUR_MS;

let server;
let user;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.setNowMs(RUN_MS);
  user = await server.createUser();
});
beforeEach(async () => {
  server.clock.setNowMs(RUN_MS);
  await server.queryRows('DELETE FROM weather_runs');
});
afterAll(() => server.close());

/** Each of `steps` is `[name, hour, value, fromHour]`; `value` is a number or a function of `{lat, lon}`. */
function buildFields(steps, {runHour = 0, grid = ALPS} = {}) {
  return steps.map(([name, hour, value, fromHour = hour]) => ({
    sourceName: 'test.grib2',
    centre: 'test',
    grid,
    runMs: getTimeMs(runHour),
    name,
    fromMs: getTimeMs(fromHour),
    validMs: getTimeMs(hour),
    values: generateGridValues(grid, typeof value === 'function' ? value : () => value),
  }));
}

const storeRun = (steps, options) =>
  storeForecast(server.context, buildFields([['terrain', 0, 1000], ...steps], options));
const listSteps = (name, valuesByHour) =>
  Object.entries(valuesByHour).map(([hour, value]) => [name, Number(hour), value]);
const requestForecasts = points =>
  server.callEndpoint(weatherEndpoints.getForecasts, {user, body: {points}});

async function listValues(fieldName, hours, point = CHAMONIX) {
  const {body} = await requestForecasts(hours.map(hour => ({...point, timeMs: getTimeMs(hour)})));
  return body.forecasts.map(([forecast]) => forecast?.[fieldName]);
}

test('each point gets its nearest grid point, corrected to its elevation', async () => {
  await storeRun([['temperature', 0, ({lat, lon}) => lat - lon / 25]]);
  const points = [
    CHAMONIX,
    {...CHAMONIX, elevationM: 3000},
    {lat: 51.1, lon: 15.1, elevationM: 0},
    {lat: 39.9, lon: -0.1, elevationM: null},
    {lat: 51.2, lon: 15},
    {lat: 45, lon: -0.2},
  ];
  const {body} = await requestForecasts(points.map(point => ({...point, timeMs: RUN_MS})));
  expect(body.forecasts.map(([forecast]) => forecast && forecast.temperatureC)).toEqual([
    45.73,
    32.73,
    56.9,
    40,
    null,
    null,
  ]);
  expect(body.forecasts[0][0]).toMatchObject({windSpeedMPerS: null, precipitationMmPerH: null});
});

test('consecutive steps are interpolated, but not across a long gap or beyond the period', async () => {
  await storeRun([
    ...listSteps('temperature', {0: 10, 3: 16, 9: 4, 33: 20}),
    ...listSteps('windU', {0: 3, 3: -6}),
    ...listSteps('windV', {0: 4, 3: -8}),
  ]);
  expect(await listValues('temperatureC', [-1, -0.5, 1, 3, 7.5, 20, 33.5, 34])).toEqual([
    undefined,
    10,
    12,
    16,
    7,
    undefined,
    20,
    undefined,
  ]);
  expect(await listValues('windSpeedMPerS', [0, 1.5, 6])).toEqual([5, 7.5, null]);
  const {body} = await requestForecasts([{...CHAMONIX, timeMs: getTimeMs(8), hourCount: 3}]);
  expect(body.forecasts[0].map(forecast => forecast?.temperatureC)).toEqual([6, 4, undefined]);
});

// The rates are 1, 2, 0 and 0.5 mm/h in consecutive three-hour intervals.
const RUNNING_TOTALS = {'0-0': 0, '0-3': 3, '0-6': 9, '0-9': 8.999, '0-12': 10.5};
const SIX_HOUR_TOTALS = {'0-3': 3, '0-6': 9, '6-9': 0, '6-12': 1.5};
test.each([
  ['from the run start', RUNNING_TOTALS],
  ['with a reset every six hours', SIX_HOUR_TOTALS],
  ['in both ways at once', {...RUNNING_TOTALS, ...SIX_HOUR_TOTALS}],
])('precipitation accumulated %s becomes a rate, also over several imports', async (_, totals) => {
  await storeRun(listSteps('temperature', {0: 10, 12: 10, 15: 10}));
  for (const [range, totalMm] of Object.entries(totals).reverse()) {
    const [fromHour, hour] = range.split('-').map(Number);
    await storeForecast(server.context, buildFields([['precipitation', hour, totalMm, fromHour]]));
  }
  expect(await listValues('precipitationMmPerH', [1, 4, 7, 10, 13])).toEqual([1, 2, 0, 0.5, null]);
});

test('a newer run answers first, and replaces an older one once it reaches as far', async () => {
  await storeRun(listSteps('temperature', {0: 1, 12: 1, 24: 1}));
  await storeRun(listSteps('temperature', {6: 2, 12: 2}), {runHour: 6});
  expect(await listValues('temperatureC', [3, 9, 18])).toEqual([1, 2, 1]);

  await storeRun(listSteps('temperature', {24: 2}), {runHour: 6});
  const [lateRun] = await storeRun(listSteps('temperature', {3: 3, 12: 3}), {runHour: 3});
  expect(lateRun.isSuperseded).toBe(true);
  expect(await listValues('temperatureC', [3, 9, 18])).toEqual([undefined, 2, 2]);
  expect(await server.queryRows('SELECT FROM weather_runs')).toHaveLength(1);
});

test('a regional run leaves other areas and its missing values to a wider one', async () => {
  const regionalGrid = {...ALPS, south: 45, west: 6, rowCount: 9, columnCount: 9};
  await storeRun([['temperature', 6, 1]]);
  await storeRun([['temperature', 6, ({lat}) => (lat > 46.5 ? NaN : 2)]], {
    runHour: 6,
    grid: regionalGrid,
  });
  const temperatures = await Promise.all(
    [46, 47, 42].map(lat => listValues('temperatureC', [6], {lat, lon: 7})),
  );
  expect(temperatures.flat()).toEqual([2, 1, 1]);
});

test('a failed or incomplete import changes nothing', async () => {
  await storeRun([['temperature', 6, 1]]);
  function* generateFailingFields() {
    yield* buildFields([['temperature', 6, 2]]);
    throw new Error('read failed');
  }
  await expect(storeForecast(server.context, generateFailingFields())).rejects.toThrow(
    'read failed',
  );
  await expect(storeRun([['windU', 6, 3]], {runHour: 6})).rejects.toThrow(/^test\.grib2: .*\(2t\)/);
  await expect(
    storeForecast(server.context, buildFields([['temperature', 6, 2]], {runHour: 6})),
  ).rejects.toThrow('no terrain height');
  expect(await listValues('temperatureC', [6])).toEqual([1]);
});

test('a run is pruned a day after its last step', async () => {
  await storeRun([['temperature', 6, 1]]);
  const tileCounts = [];
  for (const hour of [29, 31]) {
    server.clock.setNowMs(getTimeMs(hour));
    await pruneExpiredForecasts(server.context);
    tileCounts.push((await server.queryRows('SELECT FROM weather_tiles')).length);
  }
  // Two fields of 3 × 4 tiles.
  expect(tileCounts).toEqual([24, 0]);
});

test('a request beyond the limits is refused', async () => {
  const point = {...CHAMONIX, timeMs: RUN_MS};
  for (const points of [
    Array(501).fill(point),
    [{...point, hourCount: 20_001}],
    [{...point, lat: 91}],
  ]) {
    expect((await requestForecasts(points)).body.error.code).toBe('invalidRequest');
  }
});

test('the development forecast covers the world for the coming days', async () => {
  await seedForecast(server.context);
  const places = [CHAMONIX, {lat: -44.7, lon: 169.1}, {lat: 90, lon: -180}, {lat: 0, lon: 0}];
  const {body} = await requestForecasts(
    places.map(place => ({...place, timeMs: RUN_MS + 12 * DAY_MS})),
  );
  expect(body.forecasts.flat()).toEqual(
    places.map(() => ({
      temperatureC: expect.any(Number),
      windSpeedMPerS: expect.any(Number),
      precipitationMmPerH: expect.any(Number),
    })),
  );
});
