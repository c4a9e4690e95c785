import {seedForecast} from '../../dev/seed/weather.js';
import {buildRace, buildSeedRecords, getRelativeDate} from '../builders/records.js';
import {buildWeeklyLog, createLogBuilder} from '../builders/trainingLog.js';
import {signUp} from './support/account.js';
import {expect, test} from './support/fixtures.js';
import {fillFields, saveRaceForm} from './support/raceSteps.js';

test('one past result from onboarding gives a rough time, which conditions change', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await signUp(app);
  await app.pressButton('Continue');
  await app.pressButton('Add a past result');
  await page.getByRole('radio', {name: '50K'}).click();
  await fillFields(app, {'Elevation gain': '2 000', 'Finish time, hours': '10'});
  await app.auditScreen('past-result');
  await app.pressButton('Save result');
  await app.pressButton('Yes, yesterday');
  await app.pressButton('Continue');

  await app.pressButton('Add your next race');
  const detail = await saveRaceForm(app, {
    'Race name': 'Same Again',
    Date: getRelativeDate(100),
    Distance: '50',
    'Elevation gain': '2000',
  });
  await expect(detail.getByTestId('finish-times')).toContainText(/10:00\shRough/);
  await expect(detail).toContainText('Need more training data');

  await detail.getByTestId('conditions').click();
  await page.getByRole('radio', {name: 'Technical'}).click();
  await app.getField('Expected high (optional)').fill('32');
  // 600 min × 1.10 × 1.05
  await expect(page.getByTestId('conditions-preview')).toContainText('11:33');
  await app.pressButton('Save');
  await expect(detail.getByTestId('estimated-time')).toHaveText('11:33 h');
  await expect(detail.getByTestId('conditions')).toContainText('Conditions add 1 h 33 min');

  await app.pressButton('Nutrition');
  // 11.55 h × 500 ml, and 20% more in the typed heat.
  await expect(app.getScreen('Nutrition').getByTestId('packing-list')).toContainText('6.9 L');
});

test('race detail gives the odds, the trend, the forecast heat and a run that was set aside', async ({
  app,
  backend,
}) => {
  await seedForecast(backend.context, {temperatureC: 32});
  const nowMs = Date.now();
  const fastRun = createLogBuilder(nowMs).buildRun(1, 10, 2000, {name: 'Downhill 10K'});
  const totals = {type: 'road', distanceM: 42_195, elevGainM: 100, elevLossM: 100};
  const race = buildRace({date: getRelativeDate(3), startLat: 43.3, startLon: 5.4, ...totals});
  const finishCutoff = {kind: 'elapsed', elapsedS: 7 * 3600};
  await app.launchSignedIn({
    records: [
      ...buildSeedRecords('activity', [...buildWeeklyLog(nowMs), fastRun]),
      {type: 'race', fields: race},
      {type: 'racePlan', fields: {id: race.id, goalS: 4 * 3600, finishCutoff}},
    ],
  });
  // The log gives 4:00, and 10 °C above 22 °C add 5%.
  await expect(app.getScreen('Home').getByTestId('estimated-time')).toHaveText('4:12 h');
  await app.pressButton('Open race');
  const detail = app.getScreen('RaceDetail');
  await expect(detail.getByTestId('odds-row')).toContainText([
    'Goal · 4:00about 3 in 10',
    'Time limit · 7:00better than 9 in 10',
  ]);

  await detail.getByText('Why this time').click();
  const sheet = app.getSheet();
  await expect(sheet.getByTestId('time-step').last()).toContainText('Heat+12 min');
  await app.auditScreen('why-this-time');
  await sheet.getByTestId('doubtful-runs').getByText('Downhill 10K').click();
  await expect(app.getScreen('ActivityDetail')).toContainText('33:20');
  await app.pressButton('Back');
  await app.pressButton('This was a run');
  await expect(sheet.getByTestId('best-runs')).toContainText('Worth 33:20 for a flat 10K');
  await expect(sheet.getByTestId('reference-activity')).toContainText('Downhill 10K');
  await app.pressButton('Close');
  await expect(detail.getByTestId('trend-change')).toContainText(/faster.*one of your best runs/);
});
