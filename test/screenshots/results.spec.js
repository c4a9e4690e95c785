import {getRaceStartMs} from '@ridgepace/shared';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {createRaceSeedRecord} from '../../dev/seed/races.js';
import {seedCommunityTimes} from '../../dev/seed/ranking.js';
import {buildActivity, buildRace, buildSeedRecords} from '../builders/records.js';
import {buildCheckpoints} from '../builders/startPlan.js';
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

test('a debrief from official splits', async ({app, page}) => {
  const race = buildRace({
    name: 'Tour des Cimes 2027',
    date: '2027-05-28',
    distanceM: 170_000,
    elevGainM: 9800,
    elevLossM: 9800,
  });
  const rows = [
    ['Saint-Roch', 22, '3:12:10'],
    ['Les Granges', 33, '4:58:40'],
    ['Col des Fours', 52, '8:46:05'],
    ['Lac Noir', 69, '12:08:30'],
    ['Villeneuve', 82, '14:52:00'],
    ['Refuge Elena', 101, '20:10:45'],
    ['La Fouillouse', 116, '24:05:20'],
    ['Champlong', 130, '28:40:00'],
    ['Le Tour', 146, '33:25:15'],
    ['Les Posettes', 158, '37:02:50'],
  ];
  const parts = [
    [0, 82_000, 53_500],
    [15, 84_000, 89_640],
  ].map(([hours, distanceM, movingTimeS]) =>
    buildActivity({
      distanceM,
      movingTimeS,
      kind: 'trail',
      startAt: new Date(getRaceStartMs(race) + hours * 3.6e6).toISOString(),
    }),
  );
  const raceParams = {raceId: race.id};
  await app.launchSignedIn({
    records: [
      createRaceSeedRecord(race, generateCourse(race)),
      {type: 'racePlan', fields: {id: race.id, goalS: 136_800}},
      ...buildSeedRecords(
        'checkpoint',
        buildCheckpoints(rows.map(row => row.slice(0, 2))).map(fields => ({
          ...fields,
          ...raceParams,
        })),
      ),
      ...buildSeedRecords('activity', parts),
    ],
  });
  await app.captureRoute('result-entry-two-files', 'ResultEntry', raceParams);
  await page.getByRole('radio', {name: 'No recording'}).click();
  await app.pressButton('Save result');
  await app.pressButton('Paste official splits');
  await app
    .getField('Your splits')
    .fill([...rows, ['Finish', 170, '39:54:00']].map(row => row.join('\t')).join('\n'));
  await expect(page.getByTestId('official-splits')).toBeVisible();
  await app.captureScreen('official-splits');
  await app.pressButton('Use these splits');
  await page.getByTestId('station-times').first().click();
  await app
    .getField('Your note on this leg')
    .fill('Far too fast with the crowd. Walk the first climb.');
  await app.captureScreen('leg-note');
  await app.pressButton('Change arrival or departure');
  await expect(page.getByText('I know when I left')).toBeVisible();
  await app.captureSheet('station-times');
  await expect(app.getSheet()).toBeHidden();
  await app.captureScreen('analysis-official-splits');
  await app.pressButton('Race it again');
  await app.captureScreen('race-again');
  await app.pressButton('Add race');
  await app.pressButton('Race plan');
  await expect(app.getScreen('RacePlan')).toBeVisible();
  await app.captureScreen('race-plan-earlier-notes');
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
