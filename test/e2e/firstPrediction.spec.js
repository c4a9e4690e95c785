import {addCalendarDays, getLocalDate} from '@ridgepace/shared';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {buildCoursePoints, buildGpx, buildRecordingGpx} from '../builders/gpx.js';
import {expect, test} from './support/fixtures.js';
import {chooseFiles, dragAcross, fillFields, saveRaceForm} from './support/raceSteps.js';

test('acceptance 1: a new account goes from the empty Home to its first prediction', async ({
  app,
  page,
}) => {
  const home = app.getScreen('Home');
  const detail = app.getScreen('RaceDetail');

  await test.step('Home shows only the two empty-state buttons', async () => {
    await app.launchApp();
    await app.pressButton('Create account');
    await fillFields(app, {
      Email: `${crypto.randomUUID()}@ridgepace.test`,
      Password: 'over the high pass',
    });
    await app.pressButton('Create account');
    await app.pressButton('Continue');
    await app.pressButton('Skip');
    await expect(home.getByRole('button')).toHaveText(['Add your first race', 'Import activities']);
    await app.auditScreen('home-empty');
  });

  await test.step('import three recordings', async () => {
    await app.pressButton('Import activities');
    await chooseFiles(app, 'Choose files', {
      'easy.gpx': buildRecordingGpx({daysAgo: 3, durationS: 4200, elevGainM: 200}),
      'tempo.gpx': buildRecordingGpx({daysAgo: 6, durationS: 3600, elevGainM: 200}),
      'steady.gpx': buildRecordingGpx({daysAgo: 9, durationS: 3900, elevGainM: 200}),
    });
    await expect(page.getByText('3 imported, 0 skipped')).toBeVisible();
    await app.pressButton('Back');
  });

  await test.step('add a race from its GPX file, with the organiser’s totals', async () => {
    const course = generateCourse({distanceM: 49_000, elevGainM: 2900});
    await app.pressButton('Add your first race');
    await chooseFiles(app, 'Choose course file', {
      'COURSE.GPX': buildGpx({name: 'Four Cols 50K', points: buildCoursePoints(course)}),
    });
    await expect(app.getField('Race name')).toHaveValue('Four Cols 50K');
    await expect(app.getField('Distance')).toHaveValue(/^4(9|8\.9)/);
    await expect(page.getByRole('radio', {name: 'Ultra'})).toBeChecked();
    await saveRaceForm(app, {
      Date: addCalendarDays(getLocalDate(Date.now()), 60),
      Distance: '50',
      'Elevation gain': '3 000',
      'Elevation loss': '',
    });
  });

  await test.step('read the prediction, the profile and the splits', async () => {
    // The reference is 12 effort km in 3,600 s and the race 87.5: 3,600 × (87.5 / 12)^1.06 = 29,573 s.
    await expect(detail.getByTestId('predicted-time')).toHaveText('8:12:53');
    await expect(detail.getByTestId('predicted-range')).toContainText(/7:13:44.*9:12:02/);
    await detail.getByTestId('predicted-time').click();
    await expect(app.getSheet().getByTestId('reference-activity')).toContainText('1:00:00');
    await app.pressButton('Close');
    await expect(detail.getByTestId('climb-row')).toHaveCount(4);
    await app.auditScreen('race-detail');

    await dragAcross(detail.getByTestId('profile-plot'), 0.1, 0.51);
    await expect(detail.getByTestId('profile-readout')).toContainText(/Distance25\.\d\skm/);

    await app.pressButton('All 50 splits');
    await app.getScreen('Splits').getByRole('radio', {name: 'Prediction'}).click();
    const lastSplit = app.getScreen('Splits').getByTestId('split-row').filter({hasText: '8:12:53'});
    await page.mouse.move(200, 600);
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(lastSplit).toBeVisible({timeout: 500});
    }).toPass({timeout: 20_000});
  });

  await app.restartApp();
  await expect(home.getByTestId('race-hero')).toContainText(/Four Cols 50K.*8:12:53/);
  await app.auditScreen('home');
});
