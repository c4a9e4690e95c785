import {buildGpx, buildLinePoints} from '../builders/gpx.js';
import {buildTrainingRecords} from '../builders/records.js';
import {expect, test} from './support/fixtures.js';
import {chooseFiles, fillFields, saveRaceForm} from './support/raceSteps.js';

const readRace = page =>
  page.evaluate(() => window.phone.getRuntime().database.listRecords('race')[0]);

test('acceptance 3: two qualifying activities are too few for a prediction', async ({app}) => {
  const records = buildTrainingRecords();
  records[2].fields.distanceM = 4900;
  await app.launchSignedIn({records});
  await app.pressButton('Add your first race');
  await app.page.getByRole('radio', {name: 'Marathon'}).click();
  const detail = await saveRaceForm(app, {'Race name': 'City Marathon', 'Elevation gain': '150'});
  await expect(detail).toContainText('Need more training data');
  await expect(detail).toContainText('2 of 3');
  await expect(detail.getByTestId('predicted-time')).toBeHidden();
  await app.auditScreen('race-detail-manual');
});

test('acceptance 4: 42.2 km with 200 m is flat, and 50 km with 3,000 m is mountain', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await app.openTab('Races');
  await expect(page.getByText('No races yet')).toBeVisible();
  await app.auditScreen('races-empty');
  await app.pressButton('Add race');
  await fillFields(app, {
    'Race name': 'Lake Marathon',
    Distance: '42,2',
    'Elevation gain': '200',
    'Search for a place': 'chamonix',
  });
  const place = page.getByRole('button', {name: /Chamonix/}).first();
  await expect(place).toBeVisible();
  await app.auditScreen('race-form');
  await place.click();
  const detail = await saveRaceForm(app);
  await expect(detail.getByTestId('race-badges')).toContainText('Flat');
  await expect
    .poll(() => readRace(page))
    .toMatchObject({distanceM: 42_200, elevLossM: 200, timeZone: 'Europe/Paris'});

  await app.pressButton('Edit race');
  await saveRaceForm(app, {Distance: '50', 'Elevation gain': '3,000'});
  await expect(detail.getByTestId('race-badges')).toContainText('Mountain');
  await expect(detail.getByTestId('race-gainAndLoss')).toContainText('3,000');

  await app.pressButton('Delete race');
  await app.pressButton('Delete');
  await expect(detail).toBeHidden();
  await expect(page.getByText('No races yet')).toBeVisible();
});

test('refused files and invalid values name their cause and keep the form', async ({app, page}) => {
  await app.launchSignedIn();
  await app.pressButton('Add your first race');
  const alerts = app.getScreen('RaceForm').getByRole('alert');
  await app.pressButton('Enter coordinates');
  await fillFields(app, {
    'Race name': 'x'.repeat(61),
    Date: '1999-12-31',
    Distance: '401',
    'Elevation gain': '15 001',
    Latitude: '91',
  });
  await app.pressButton('Save race');
  await expect(alerts).toHaveText([
    'Use at most 60 characters.',
    'Choose a date in 2000 or later.',
    'Enter a value from 1 to 400 km.',
    'Enter a value from 0 to 15,000 m.',
    'Enter degrees from -90 to 90.',
    'Enter degrees from -180 to 180.',
  ]);

  const text = buildGpx({
    name: 'Track 1',
    points: buildLinePoints({distanceM: 21_000, stepM: 500}),
  });
  await fillFields(app, {'Race name': 'Forest Half', Date: '2000-01-01', 'Elevation gain': '450'});
  await chooseFiles(app, 'Choose course file', {'cut.gpx': text.slice(0, 900)});
  await expect(alerts.first()).toContainText('cut off before its end');
  await chooseFiles(app, 'Choose course file', {'flat.gpx': text.replace(/<ele>.*?<\/ele>/g, '')});
  await expect(alerts.first()).toContainText('no elevation data');
  await app.auditScreen('race-form-errors');
  await app.pressButton('Enter the gain myself');
  await expect(app.getField('Distance')).toHaveValue('21');
  await expect(alerts).toHaveCount(0);

  await app.pressButton('Back');
  await app.pressButton('Keep editing');
  await saveRaceForm(app);
  expect(await readRace(page)).toMatchObject({
    name: 'Forest Half',
    distanceM: 21_000,
    elevGainM: 450,
    startLat: 45,
    course: null,
  });
});

test('with the server stopped, the app launches signed in, adds a race and predicts it', async ({
  app,
  page,
  backend,
}) => {
  await app.launchSignedIn({records: buildTrainingRecords()});
  await backend.stopServer();
  await app.restartApp();
  await app.pressButton('Add your first race');
  await app.getField('Search for a place').fill('Leadville');
  await expect(page.getByText('Place search needs a connection')).toBeVisible();
  await app.pressButton('Enter coordinates');
  await app.getField('Latitude').fill('39.2508, -106.2925');
  await expect(app.getField('Longitude')).toHaveValue('-106.2925');
  const detail = await saveRaceForm(app, {
    'Race name': 'Offline 20K',
    Distance: '20',
    'Elevation gain': '0',
  });
  // 3,000 s × (20 / 10)^1.06 = 6,255 s.
  await expect(detail.getByTestId('predicted-time')).toHaveText('1:44:15');
});
