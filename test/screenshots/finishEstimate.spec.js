import {buildRace} from '../builders/records.js';
import {fillFields} from '../e2e/support/raceSteps.js';
import {expect, test} from './support/fixtures.js';
import {buildFullRecords} from './support/records.js';

test('the realistic finish', async ({app}) => {
  await app.launchSignedIn({records: buildFullRecords()});
  await app.captureRoute('race-detail-target', 'RaceDetail', {raceId: 'seed-target-race'});
  const detail = app.getScreen('RaceDetail');
  await detail.getByTestId('finish-times').click();
  await app.captureSheet('why-this-time');
  await detail.getByTestId('conditions').click();
  await app.captureSheet('conditions');
});

test('a time from one result', async ({app}) => {
  const race = buildRace({name: 'Ridge 100', date: '2027-09-18', distanceM: 101_000});
  await app.launchSignedIn({records: [{type: 'race', fields: race}]});
  await app.captureScreen('home-needs-data');
  await app.pressButton('Add a past result');
  await app.page.getByRole('radio', {name: 'Marathon'}).click();
  await fillFields(app, {'Elevation gain': '120', 'Finish time, hours': '4', Date: '2027-04-11'});
  await app.captureScreen('past-result');
  await app.pressButton('Save result');
  await expect(app.page.getByText('Result added')).toBeVisible();
  await app.restartApp();
  await app.captureScreen('home-rough');
  await app.page.getByTestId('finish-times').click();
  await app.captureSheet('why-this-time-rough');
});
