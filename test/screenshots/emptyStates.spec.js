import {buildRace} from '../builders/records.js';
import {test} from './support/fixtures.js';
import {LONG_RACE_NAME} from './support/records.js';

test('a new account', async ({app}) => {
  await app.launchSignedIn();
  for (const name of ['Home', 'Races', 'Training', 'History', 'Profile']) {
    await app.openTab(name);
    await app.captureScreen(`${name.toLowerCase()}-empty`);
  }
  await app.captureRoute('mental-log-empty', 'MentalLog');
  await app.captureRoute('import-progress-empty', 'ImportProgress');
  await app.captureRoute('plan-setup-empty', 'PlanSetup');
  await app.captureRoute('race-form-empty', 'RaceForm');
});

test('a race without a course or training', async ({app}) => {
  const race = buildRace({name: LONG_RACE_NAME, date: '2027-07-17'});
  const params = {raceId: race.id};
  await app.launchSignedIn({records: [{type: 'race', fields: race}]});
  await app.openTab('Training');
  await app.pressButton('Create a plan');
  await app.pressButton('Create plan');
  await app.pressButton('See your options');
  await app.captureSheet('training-options');
  await app.captureRoute('race-detail-empty', 'RaceDetail', params);
  await app.captureRoute('race-plan-empty', 'RacePlan', params);
  await app.captureRoute('nutrition-empty', 'Nutrition', params);
  await app.captureRoute('splits-empty', 'Splits', params);
  await app.captureRoute('checkpoints-empty', 'Checkpoints', params);
  await app.captureRoute('waypoint-picker-empty', 'WaypointPicker', params);
  await app.captureRoute('analysis-empty', 'Analysis', params);
});
