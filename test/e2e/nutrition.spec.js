import {addCalendarDays, getLocalDate} from '@ridgepace/shared';
import {seedForecast} from '../../dev/seed/weather.js';
import {buildRace, buildTrainingRecords} from '../builders/records.js';
import {expect, test} from './support/fixtures.js';

// 87.5 effort km from 10 km in 3,000 s: predicted 29,899 s, or 598 s per km; estimate 27,968 s.
function buildRaceRecord(fields) {
  const date = addCalendarDays(getLocalDate(Date.now()), 3);
  return {type: 'race', fields: buildRace({id: 'race', date, ...fields})};
}

async function readCumulativeGels(screen, distancesKm) {
  const getRow = km => screen.getByRole('group', {name: `Kilometre ${km}:`});
  return Promise.all(distancesKm.map(km => getRow(km).getByTestId('cumulative-gels').innerText()));
}

test.use({viewport: {width: 390, height: 1200}});

test('acceptance 7: changing carbs to 90 g/h recomputes the gels per km', async ({app}) => {
  await app.launchSignedIn({records: [...buildTrainingRecords(), buildRaceRecord()]});
  await app.navigateTo('RaceDetail', {raceId: 'race'});
  await app.pressButton('Nutrition');
  const screen = app.getScreen('Nutrition');
  const packedGels = screen.getByTestId('packing-gels');
  await expect(screen).toContainText('Pack for 7 h 46 min');
  // The race has no location.
  await expect(screen).not.toContainText(/Weather|forecast/);
  await expect(packedGels).toHaveText('19');
  expect(await readCumulativeGels(screen, [1, 2, 3, 4, 5])).toEqual(['0', '1', '1', '1', '2']);
  await app.auditScreen('nutrition');

  const carbsField = app.getField('Carbs');
  await carbsField.fill('90');
  await expect
    .poll(() => readCumulativeGels(screen, [1, 2, 3, 4, 5]))
    .toEqual(['0', '1', '1', '2', '2']);
  await screen.getByRole('radio', {name: 'Prediction'}).click();
  await expect
    .poll(() => readCumulativeGels(screen, [1, 2, 3, 4, 5]))
    .toEqual(['1', '1', '2', '2', '3']);
  await expect(packedGels).toHaveText('28');
  await expect(screen.getByTestId('table-total-note')).toHaveText(
    /ends on 30\sgels.* pack for 7:46/,
  );

  await carbsField.blur();
  for (const text of ['', '1', '15', '150']) await carbsField.fill(text);
  await expect(screen.getByRole('alert')).toHaveText('Enter a value from 0 to 120.');
  await expect(packedGels).toHaveText('28');

  // Transactions are serial, so this one ends after those of the keystrokes.
  await app.page.evaluate(() => window.phone.getRuntime().database.runTransaction(() => {}));
  await app.restartApp();
  await app.navigateTo('Nutrition', {raceId: 'race'});
  await expect(carbsField).toHaveValue('90');

  await app.page.evaluate(() =>
    window.phone.getRuntime().database.saveRecord('race', {id: 'race', expectedHighC: 30}),
  );
  // The heat adds 4% to 7 h 46 min, at 600 ml an hour.
  await expect(screen.getByTestId('packing-list')).toHaveText(/4\.8\sL.*expected high of 30/);
});

test('a hot forecast raises the water by 20% and warns about the raised rate', async ({
  app,
  backend,
}) => {
  await seedForecast(backend.context, {temperatureC: 30});
  await app.launchSignedIn({records: [buildRaceRecord({startLat: 43.3, startLon: 5.4})]});
  await app.navigateTo('Nutrition', {raceId: 'race'});
  const screen = app.getScreen('Nutrition');
  await expect(screen).toContainText('Need more training data');
  await app.pressButton('Set a goal time');
  await app.getField('Goal time, hours').fill('10');
  await app.auditScreen('goal-time');
  await app.pressButton('Save');

  await expect(screen.getByTestId('packing-list')).toContainText('6.0 L');
  await app.getField('Water').fill('750');
  await expect(screen.getByTestId('packing-list')).toContainText('9.0 L');
  await expect(screen).toContainText('In the heat this becomes 900 ml an hour.');
  await app.auditScreen('nutrition-heat');
});

test('race detail shows both times and opens the splits and the reference', async ({app}) => {
  await app.launchSignedIn({records: [...buildTrainingRecords(), buildRaceRecord()]});
  await app.navigateTo('RaceDetail', {raceId: 'race'});
  const detail = app.getScreen('RaceDetail');
  await expect(detail.getByTestId('predicted-time')).toHaveText('8:18:19');
  await expect(detail.getByTestId('predicted-range')).toHaveText('Range 7:18:31 – 9:18:07 (±12%)');
  await expect(detail.getByTestId('estimated-time')).toHaveText('7:46 h');

  await app.pressButton('All 50 splits');
  const splits = app.getScreen('Splits');
  const getRow = km => splits.getByRole('group', {name: `Kilometre ${km}:`});
  await expect(splits.getByRole('radio', {name: 'Realistic finish'})).toBeChecked();
  await splits.getByRole('radio', {name: 'Prediction'}).click();
  await expect(getRow(1)).toContainText('9:58');
  await getRow(1).hover();
  await app.page.mouse.wheel(0, 10_000);
  await expect(getRow(50)).toContainText('8:18:19');
  await splits.getByRole('radio', {name: 'Realistic finish'}).click();
  await expect(getRow(50)).toContainText('7:46:08');

  await app.pressButton('Back');
  await detail.getByTestId('predicted-time').click();
  await app.getSheet().getByTestId('reference-activity').click();
  await expect(app.getScreen('ActivityDetail')).toContainText('50:00');
});

test('own food and a meal fill the bags, and a tick lapses when the plan needs more', async ({
  app,
  page,
}) => {
  const hut = {id: 'hut', raceId: 'race', name: 'Hut', distanceM: 25_000, hasDropBag: true};
  await app.launchSignedIn({
    records: [
      buildRaceRecord(),
      {type: 'racePlan', fields: {id: 'race', goalS: 36_000}},
      {type: 'checkpoint', fields: hut},
    ],
  });
  await app.navigateTo('Nutrition', {raceId: 'race'});
  await page.getByRole('button', {name: 'My food'}).click();
  await app.pressButton('Choose products');
  await app.pressButton('New product');
  await app.getField('Name').fill('Rice ball');
  await app.getField('Carbs').fill('30');
  await app.getField('Sodium').fill('200');
  await app.auditScreen('sheet-over-sheet');
  await app.pressButton('Save');
  await app.pressButton('Done');
  await app.pressButton('I eat at a checkpoint');
  await page.getByRole('button', {name: 'Hut'}).click();
  await app.pressButton('One more: Bowl of pasta');
  await app.pressButton('Done');
  // Two an hour for 9 h, and 5,000 − 18 × 200 − 400 = 1,000 mg of sodium.
  await expect(page.getByTestId('shopping-list').getByRole('checkbox')).toContainText([
    '18 × Rice ball',
    '2.5 g salt',
  ]);
  await expect(page.getByTestId('carbs-rate')).toHaveText('60');

  await app.navigateTo('Checkpoints', {raceId: 'race'});
  await app.getScreen('Checkpoints').getByRole('button', {name: 'Hut'}).click();
  await page.getByRole('button', {name: 'I eat here 1 × Bowl of pasta'}).click();
  await app.pressButton('One more: Banana');
  await app.pressButton('Done');
  await expect(app.getSheet()).toContainText('1 × Banana, 1 × Bowl of pasta');
  await app.pressButton('Close');

  await app.navigateTo('Kit', {raceId: 'race'});
  const hutBag = page.getByTestId('checklist').last();
  await app.pressButton('Add items to Hut');
  await app.getField('Items, one on each line').fill('• Gloves\n• Map');
  await app.pressButton('Add');
  await hutBag.getByRole('checkbox', {name: 'Gloves'}).click();
  await hutBag.getByRole('checkbox', {name: 'Rice ball'}).click();
  await expect(hutBag.getByRole('checkbox', {checked: true})).toHaveCount(2);
  await page.evaluate(() =>
    window.phone.getRuntime().database.saveRecord('racePlan', {id: 'race', goalS: 43_200}),
  );
  await expect(hutBag.getByRole('checkbox', {checked: true})).toHaveText(['Gloves']);
  await expect(hutBag).toContainText('The plan has changed: add');
});
