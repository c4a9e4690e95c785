import {HOUR_S} from '@ridgepace/shared';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {createRaceSeedRecord} from '../../dev/seed/races.js';
import {buildCheckpoint} from '../builders/racePlan.js';
import {buildTrainingRecords} from '../builders/records.js';
import {CHECKPOINT_TABLE, FINISHER_SPLITS} from '../builders/tables.js';
import {expect, test} from './support/fixtures.js';
import {NOW_MS, buildFullRecords} from './support/records.js';

const params = {raceId: 'seed-target-race'};

test('pasted tables', async ({app}) => {
  await app.launchSignedIn({records: buildFullRecords()});
  await app.captureRoute('checkpoint-table-empty', 'CheckpointTable', params);
  await app
    .getField('Table')
    .fill('Chapel 4\nLarch Refuge 7.1 Tue 08:00\nBlue Lake 21.5 Tue 13:30');
  await app.captureScreen('checkpoint-table-doubts');
  await app.getField('Table').fill(CHECKPOINT_TABLE);
  await app.captureScreen('checkpoint-table');
  await app.pressButton('Total (km): Distance');
  await app.captureSheet('checkpoint-table-column');
  await app.pressButton('Save 7 checkpoints');
  await expect(app.getScreen('CheckpointTable')).toBeHidden();

  await app.navigateTo('PastFinishers', params);
  await app.getField('Splits').fill(FINISHER_SPLITS);
  await app.page.getByRole('checkbox', {name: 'Bib 340'}).click();
  await app.pressButton('Add 1 finisher');
  await expect(app.getField('Splits')).toHaveValue('');
  await app.getField('Splits').fill(FINISHER_SPLITS);
  await app.captureScreen('past-finishers');
});

test('the plan as a table', async ({app, page}) => {
  await app.launchSignedIn({records: buildFullRecords()});
  await app.navigateTo('RacePlan', params);
  await page.getByRole('radio', {name: 'Table'}).click();
  await app.captureScreen('race-plan-table');
  await page.getByRole('radio', {name: 'Goal B'}).click();
  await page.getByRole('radio', {name: 'Goals'}).click();
  await app.captureScreen('race-plan-goals');
  await app.pressButton('Goal time');
  await app.captureSheet('race-plan-three-goals');

  await page.evaluate(() =>
    window.phone.getRuntime().database.saveRecord('checkpoint', {
      id: 'seed-target-race-checkpoint-2',
      needsReview: true,
      cutoff: {kind: 'clock', dayOffset: 1, time: '10:00'},
    }),
  );
  await page.getByRole('radio', {name: 'Cards'}).click();
  await app.captureScreen('race-plan-warnings', {maxHeight: 2800});
  await app.captureRoute('checkpoints-warnings', 'Checkpoints', params);
});

test('a partial forecast, the smallest margin, and a replaced course’s offline map', async ({
  app,
  page,
}) => {
  // The forecast ends on the morning of 22 June.
  const race = {
    id: 'race',
    name: 'Night Ridge',
    type: 'ultra',
    date: '2027-06-21',
    startTime: '22:00',
  };
  const createCutoff = hours => ({kind: 'elapsed', elapsedS: hours * HOUR_S});
  await app.launchSignedIn({
    records: [
      ...buildTrainingRecords(NOW_MS),
      createRaceSeedRecord(race, generateCourse({distanceM: 80_000, elevGainM: 4000})),
      {
        type: 'checkpoint',
        fields: buildCheckpoint(3, {raceId: 'race', name: 'Chapel', cutoff: createCutoff(1)}),
      },
      {type: 'racePlan', fields: {id: 'race', goalS: 18 * HOUR_S, finishCutoff: createCutoff(22)}},
    ],
  });
  await app.navigateTo('RaceDetail', {raceId: 'race'});
  await app.pressButton('Download the map');
  await app.pressButton('Race plan');
  await expect(app.getScreen('RacePlan')).toContainText(/Smallest margin: \+\d+\smin at Chapel/);
  await page.setViewportSize({width: 390, height: 2000});
  await expect(page.getByTestId('leg-2')).toContainText('of this leg is forecast');
  await app.captureScreen('race-plan-partial-forecast');
  await app.navigateTo('RaceForm', {raceId: 'race'});
  await app.pressButton('Remove');
  await expect(page.getByText('Saving deletes the offline map')).toBeVisible();
  await app.captureScreen('race-form-offline-map', {maxHeight: 932});
});
