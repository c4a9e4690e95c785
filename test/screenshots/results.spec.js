import {seedCommunityTimes} from '../../dev/seed/ranking.js';
import {expect, test} from './support/fixtures.js';
import {buildFullRecords} from './support/records.js';

const params = {raceId: 'seed-last-race'};

test('results and analysis', async ({app}) => {
  await app.launchSignedIn({records: buildFullRecords()});
  await app.captureRoute('race-detail-finished', 'RaceDetail', params);
  await app.captureRoute('result-entry', 'ResultEntry', params);
  await app.captureRoute('analysis', 'Analysis', params);
  await app.captureRoute('actual-splits', 'ActualSplits', params, {maxHeight: 1000});
  await app.captureRoute('result-entry-dnf', 'ResultEntry', {raceId: 'seed-dnf-race'});
  await app.captureRoute('analysis-dnf', 'Analysis', {raceId: 'seed-dnf-race'});
});

test('profile, mental log and ranking', async ({app, backend, page}) => {
  const records = buildFullRecords();
  await seedCommunityTimes(backend.context, records);
  await app.launchSignedIn({records});
  await app.openTab('Profile');
  await app.captureScreen('profile');
  await page.getByTestId('goal-fiveRaces').click();
  await app.captureSheet('profile-goal');
  await app.captureRoute('mental-log', 'MentalLog', undefined, {maxHeight: 1600});
  await app.pressButton('Add entry');
  await app.captureSheet('mental-entry-empty');
  await page.getByTestId('mental-entry').nth(2).click();
  await app.captureSheet('mental-entry');

  await app.captureRoute('ranking-name', 'Ranking', params);
  await app.pressButton('Add my time');
  await expect(page.getByTestId('standing')).toContainText('Your position');
  await app.captureScreen('ranking');
  await app.pressButton('Change race name');
  await app.captureSheet('ranking-rename');

  backend.controls.setPhoneOffline(true);
  await app.pressButton('Back');
  await app.captureRoute('ranking-offline', 'Ranking', params);
});
