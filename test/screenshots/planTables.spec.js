import {CHECKPOINT_TABLE, FINISHER_SPLITS} from '../builders/tables.js';
import {expect, test} from './support/fixtures.js';
import {buildFullRecords} from './support/records.js';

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
