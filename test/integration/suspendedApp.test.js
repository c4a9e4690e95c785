// The phone can suspend the app for days in the middle of a request. Its data is as old as the request.
import {
  DAY_MS,
  getLocalDate,
  stravaEndpoints,
  syncEndpoints,
  weatherEndpoints,
} from '@ridgepace/shared';
import {expect, onTestFinished, test, vi} from 'vitest';
import {LAST_SYNC_NAME} from '../../app/src/data/sync/createSyncController.js';
import {getForecastCache} from '../../app/src/data/weather/forecastCache.js';
import {seedForecast} from '../../dev/seed/weather.js';
import {buildRace} from '../builders/records.js';
import {launchPhone} from '../support/launchPhone.js';
import {setUpStravaFixture} from '../support/setUpStravaFixture.js';
import {linkStravaAthlete} from '../support/stravaAuthorization.js';

const fixture = setUpStravaFixture();
const {clock} = fixture;

async function startPhone(options) {
  const {server, user} = fixture;
  const phone = await launchPhone({server, user: await server.addUserSession(user), ...options});
  onTestFinished(phone.stopApp);
  return phone;
}

/** Advances the clock by two days after the next call of `target[methodName]` with `firstArgument`. */
function suspendAfterCall(target, methodName, firstArgument) {
  const method = target[methodName];
  const spy = vi.spyOn(target, methodName).mockImplementation(async (...callArguments) => {
    const result = await method(...callArguments);
    if (callArguments[0] === firstArgument) {
      spy.mockRestore();
      clock.advanceTime(2 * DAY_MS);
    }
    return result;
  });
}

const getAgeInDays = timeMs => Math.round((clock.getNowMs() - timeMs) / DAY_MS);

test('a sync is dated from its start', async () => {
  const {runtime} = await startPhone();
  await runtime.sync.syncNow();
  suspendAfterCall(runtime.api, 'callEndpoint', syncEndpoints.pullChanges);
  await runtime.sync.syncNow();
  expect(getAgeInDays(runtime.database.getLocalValue(LAST_SYNC_NAME))).toBe(2);
});

test('a health import is dated from its start', async () => {
  const {runtime, services} = await startPhone();
  const {health} = runtime.sources;
  await health.connectSource();
  await health.scheduler.requestImport();
  suspendAfterCall(services.healthStore, 'assertAccess');
  await health.scheduler.requestImport();
  expect(getAgeInDays(health.getState().lastSyncMs)).toBe(2);
});

test('a Strava import is dated from its start', async () => {
  const activities = [{startMs: clock.getNowMs() - DAY_MS}];
  await linkStravaAthlete(fixture, fixture.user, {activities});
  const {runtime} = await startPhone();
  const {strava} = runtime.sources;
  await runtime.sources.handleForeground();
  suspendAfterCall(runtime.api, 'callEndpoint', stravaEndpoints.listActivities);
  await strava.scheduler.requestImport({isManual: true});
  expect(strava.scheduler.store.getState().error).toBeNull();
  expect(getAgeInDays(strava.getState().lastSyncMs)).toBe(2);
});

test('a forecast is dated from its request', async () => {
  await seedForecast(fixture.server.context);
  const timeMs = clock.getNowMs() + 3 * DAY_MS;
  const race = buildRace({date: getLocalDate(timeMs)});
  const {runtime} = await startPhone({records: [{type: 'race', fields: race}]});
  const cache = getForecastCache(runtime, race.id);
  suspendAfterCall(runtime.api, 'callEndpoint', weatherEndpoints.getForecasts);
  await cache.refreshCache(race, [{lat: 44, lon: 7, elevationM: 0, timeMs}]);
  const [{fetchedAtMs}] = Object.values(cache.store.getState().cellsByKey);
  expect(getAgeInDays(fetchedAtMs)).toBe(2);
});
