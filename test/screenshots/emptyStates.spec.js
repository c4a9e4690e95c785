import {buildRace} from '../builders/records.js';
import {expect, test} from './support/fixtures.js';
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
  await app.launchSignedIn({
    records: [
      {type: 'race', fields: race},
      {type: 'profile', fields: {id: 'profile', rankingOptIn: true}},
    ],
  });
  await app.openTab('Training');
  await app.pressButton('Create a plan');
  await app.pressButton('Create plan');
  await expect(app.getScreen('Training')).toContainText('Week 1 of');
  await app.captureScreen('training-beginner', {maxHeight: 1400});
  await app.pressButton('See your options');
  await app.captureSheet('training-options');
  await app.captureRoute('race-detail-empty', 'RaceDetail', params);
  await app.captureRoute('race-plan-empty', 'RacePlan', params);
  await app.captureRoute('nutrition-empty', 'Nutrition', params);
  await app.captureRoute('splits-empty', 'Splits', params);
  await app.captureRoute('checkpoints-empty', 'Checkpoints', params);
  await app.captureRoute('analysis-empty', 'Analysis', params);
  await app.captureRoute('actual-splits-empty', 'ActualSplits', params);
  await app.navigateTo('Ranking', params);
  await app.pressButton('Show ranking');
  await expect(app.getField('Official race name')).toBeHidden();
  await app.captureScreen('ranking-empty');

  await app.navigateTo('RacePlan', params);
  await app.pressButton('Set a goal time');
  await app.getField('Goal time, hours').fill('9');
  await app.pressButton('Save');
  await expect(app.getSheet()).toBeHidden();
  await app.captureScreen('race-plan-no-course');
  await app.captureRoute('race-missing', 'RaceDetail', {raceId: 'deleted-race'});
});

test('a past race without a result', async ({app}) => {
  const race = buildRace({name: LONG_RACE_NAME, date: '2027-06-06'});
  await app.launchSignedIn({records: [{type: 'race', fields: race}]});
  await app.captureScreen('home-awaiting-result');
  await app.captureRoute('result-entry-empty', 'ResultEntry', {raceId: race.id});
  await app.getField('Finish time, hours').fill('9');
  await app.pressButton('Back');
  await app.captureScreen('discard-confirmation');
  await app.pressButton('Keep editing');
  await app.pressButton('Save result');
  await expect(app.getScreen('Analysis')).toContainText('For next time');
  await app.captureScreen('analysis-no-prediction');
});
