import {DAY_MS, HOUR_MS, getLocalDate, getRaceStartMs} from '@ridgepace/shared';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {
  getForecastCache,
  loadCachedRaceTemperatures,
} from '../../app/src/data/weather/forecastCache.js';
import {seedForecast} from '../../dev/seed/weather.js';
import {buildRace, buildSeedRecords} from '../builders/records.js';
import {launchPhone} from '../support/launchPhone.js';
import {startTestServer} from '../support/startTestServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test("the last forecast outlives a restart and the server's copy, and is removed with its race", async () => {
  await seedForecast(server.context, {temperatureC: 30});
  const date = getLocalDate(server.clock.getNowMs() + 3 * DAY_MS);
  const [race, otherRace] = [buildRace({date}), buildRace({date})];
  const records = buildSeedRecords('race', [race, otherRace]);
  const phone = await launchPhone({server, user: await server.createUser(), records});
  onTestFinished(phone.stopApp);
  const refreshCache = (cachedRace, racePoints) =>
    getForecastCache(phone.runtime, cachedRace.id).refreshCache(cachedRace, racePoints);
  const loadTemperatures = () => loadCachedRaceTemperatures(phone.runtime, race.id);

  // 400 km due north in 100 hours, climbing 5 m per km.
  const points = Array.from({length: 401}, (_, km) => ({
    lat: 44 + km / 111,
    lon: 7,
    elevationM: 5 * km,
    timeMs: getRaceStartMs(race) + (km * HOUR_MS) / 4,
  }));
  await refreshCache(race, points);
  await refreshCache(race, points.slice(-3));
  await server.queryRows('DELETE FROM weather_runs');
  await phone.restartApp();
  await refreshCache(race, points);
  const temperatures = await loadTemperatures();
  expect(temperatures).toHaveLength(401);
  expect(temperatures[400]).toEqual({
    timeMs: points[400].timeMs,
    temperatureC: 17,
  });

  const laterDate = getLocalDate(server.clock.getNowMs() + 30 * DAY_MS);
  await phone.runtime.database.saveRecord('race', {id: race.id, date: laterDate});
  expect(await loadTemperatures()).toEqual([]);

  await seedForecast(server.context);
  await phone.runtime.database.deleteRecord('race', race.id);
  await refreshCache(otherRace, points.slice(0, 1));
  const keys = await phone.runtime.database.createScopedStorage('weather').listKeys();
  expect(new Set(keys.map(key => key.split('/')[0]))).toEqual(new Set([otherRace.id]));
});
