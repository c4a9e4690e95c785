import {addCalendarDays, getLocalDate} from '@ridgepace/shared';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {createRaceSeedRecord} from '../../dev/seed/races.js';
import {buildRace} from '../builders/records.js';
import {expect, test} from './support/fixtures.js';
import {runCourse, startLiveRace} from './support/liveRace.js';
import {dragAcross} from './support/raceSteps.js';

test('acceptance 10: a swipe to the left renames a race, and one to the right deletes it', async ({
  app,
}) => {
  const createRace = (name, dayOffset, fields) => ({
    type: 'race',
    fields: buildRace({
      name,
      date: addCalendarDays(getLocalDate(Date.now()), dayOffset),
      ...fields,
    }),
  });
  await app.launchSignedIn({
    records: [
      createRace('Lakeside Marathon', 90, {type: 'road', distanceM: 42_195, elevGainM: 120}),
      createRace('Ridge 50K', 30),
      createRace('Night 100', -60, {id: 'night', distanceM: 160_934, elevGainM: 9000}),
      createRace('Winter Ultra', -200, {id: 'winter'}),
      {type: 'raceResult', fields: {id: 'night', finishS: 30 * 3600 + 754}},
      {type: 'raceResult', fields: {id: 'winter', dnfKm: 31}},
    ],
  });
  await expect(app.getScreen('Home').getByTestId('race-hero')).toContainText(
    /In \d\d days.*Ridge 50K/,
  );
  await app.openTab('Races');
  const rows = app.getScreen('Races').getByTestId('race-row');
  const getRow = name => rows.filter({hasText: name});
  await expect(getRow('Night 100')).toContainText('Finished in 30:12:34');
  await expect(getRow('Winter Ultra')).toContainText('DNF');
  await app.auditScreen('races');

  await dragAcross(getRow('Ridge 50K'), 0.8, 0.3);
  await expect(app.getField('Race name')).toBeFocused();
  await app.getField('Race name').fill('  ');
  await app.pressButton('Save');
  await expect(app.page.getByText('Fill in this field.')).toBeVisible();
  await app.getField('Race name').fill('Spring 50K');
  await app.auditScreen('races-rename');
  await app.pressButton('Save');
  await expect(getRow('Spring 50K')).toBeVisible();

  await dragAcross(getRow('Winter Ultra'), 0.2, 0.7);
  await expect(app.page.getByTestId('confirmation')).toContainText('Delete “Winter Ultra”?');
  await app.pressButton('Cancel');
  await dragAcross(getRow('Lakeside Marathon'), 0.2, 0.7);
  await app.pressButton('Delete');
  await expect(getRow('Lakeside Marathon')).toBeHidden();
  await getRow('Winter Ultra').click();
  await expect(app.getScreen('RaceDetail').getByTestId('race-badges')).toContainText('DNF');

  await app.restartApp();
  await app.openTab('Races');
  await expect(rows).toContainText(['Spring 50K', 'Night 100', 'Winter Ultra']);
  await expect(rows).toHaveCount(3);
});

test('deleting a live race ends its recording and keeps the run', async ({app, backend, page}) => {
  const course = generateCourse({distanceM: 5000, elevGainM: 200});
  await app.launchSignedIn({
    records: [
      createRaceSeedRecord(buildRace({id: 'live', date: getLocalDate(Date.now())}), course),
    ],
  });
  await startLiveRace(app, 'live');
  await runCourse({app, backend}, course, {fromM: 0, toM: 600, stepM: 15});
  await app.pressButton('Back');
  await app.pressButton('Delete race');
  await expect(page.getByTestId('confirmation')).toContainText('This race is live');
  await app.pressButton('Delete');
  await expect(page.getByText('Race deleted')).toBeVisible();
  const state = await page.evaluate(() => {
    const {recorder, database} = window.phone.getRuntime();
    return {
      recording: recorder.store.getState().recording,
      activities: database.listRecords('activity'),
    };
  });
  expect(state).toMatchObject({
    recording: null,
    activities: [{distanceM: expect.closeTo(600, -2)}],
  });
});
