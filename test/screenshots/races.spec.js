import {chooseFiles, dragAcross} from '../e2e/support/raceSteps.js';
import {captureScreen} from './support/captureScreen.js';
import {expect, test} from './support/fixtures.js';
import {LONG_CHECKPOINT_NAME, buildFullRecords} from './support/records.js';

const params = {raceId: 'seed-next-race'};

test('races', async ({app}) => {
  await app.launchSignedIn({records: buildFullRecords()});
  await app.captureScreen('home');
  await app.openTab('Races');
  await app.captureScreen('races');
  await dragAcross(app.getScreen('Races').getByTestId('race-row').first(), 0.8, 0.3);
  await expect(app.getField('Race name')).toBeVisible();
  await app.captureScreen('races-rename', {maxHeight: 932});
  await app.captureRoute('race-detail', 'RaceDetail', params);
  await app.captureRoute('splits', 'Splits', params, {maxHeight: 1200});
  await app.captureRoute('race-form', 'RaceForm', params);
  await chooseFiles(app, 'Replace', {'course.gpx': '<gpx><trk>'});
  await expect(app.page.getByRole('alert')).toBeVisible();
  await app.captureScreen('race-form-error', {maxHeight: 932});
});

test('race plan', async ({app, openSeparatePage}) => {
  await app.launchSignedIn({records: buildFullRecords()});
  await app.captureRoute('race-plan', 'RacePlan', params);
  await app.pressButton('Crew sheet');
  await expect.poll(app.listSharedItems).toHaveLength(1);
  await app.pressButton('Goal time');
  await app.captureSheet('race-plan-goal');
  await app.captureRoute('nutrition', 'Nutrition', params, {maxHeight: 3000});
  await app.captureRoute('checkpoints', 'Checkpoints', params);
  const checkpoints = app.getScreen('Checkpoints');
  await checkpoints.getByRole('button', {name: LONG_CHECKPOINT_NAME}).click();
  await app.captureSheet('checkpoint-form');
  await checkpoints.getByRole('button', {name: 'Finish'}).click();
  await app.captureSheet('checkpoint-finish');
  await app.captureRoute('waypoint-picker', 'WaypointPicker', params);

  const crewPage = await openSeparatePage();
  await crewPage.setContent((await app.listSharedItems())[0].text);
  await captureScreen(crewPage, 'crew-sheet');
});

test('an ultra in miles', async ({app}) => {
  await app.launchSignedIn({records: buildFullRecords({units: 'mi'})});
  const ultraParams = {raceId: 'seed-target-race'};
  await app.captureRoute('race-detail-miles', 'RaceDetail', ultraParams);
  await app.captureRoute('race-plan-miles', 'RacePlan', ultraParams, {maxHeight: 3000});
  await app.captureRoute('nutrition-miles', 'Nutrition', ultraParams, {maxHeight: 2000});
});
