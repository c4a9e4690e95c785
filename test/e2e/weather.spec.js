import {HOUR_MS} from '@ridgepace/shared';
import {seedForecast} from '../../dev/seed/weather.js';
import {buildLiveRace} from '../builders/liveRace.js';
import {expect, test} from './support/fixtures.js';
import {startLiveRace} from './support/liveRace.js';

const deleteForecasts = ({backend}) => backend.context.pool.query('DELETE FROM weather_runs');
test.beforeEach(deleteForecasts);
test.afterEach(deleteForecasts);

test('weather is unavailable until a forecast is stored, then stays offline with its age', async ({
  app,
  backend,
}) => {
  const {raceId, records} = buildLiveRace();
  await app.launchSignedIn({records});
  const card = (await startLiveRace(app, raceId)).getByTestId('live-weather');
  await expect(card).toContainText('Weather unavailable');

  await seedForecast(backend.context, {
    temperatureC: 20,
    windSpeedMPerS: 5,
    precipitationMmPerH: 1,
  });
  await app.advanceTime(HOUR_MS);
  // The start is at 1,035 m, which is 6.7 K colder than sea level.
  const startWeather = card.getByRole('group').first();
  const expectedName = /^13\s°C, wind 18\skm\/h, Light rain$/;
  await expect(startWeather).toHaveAccessibleName(expectedName);
  await expect(card).toContainText('Forecast updated just now');
  await app.auditScreen('weather-live');

  backend.controls.setPhoneOffline(true);
  await app.advanceTime(3.5 * HOUR_MS);
  await app.restartApp();
  await app.navigateTo('LiveRace', {raceId});
  await expect(card).toContainText(/Forecast updated 3\sh ago/);
  await expect(startWeather).toHaveAccessibleName(expectedName);
});
