import {buildRecordingGpx} from '../builders/gpx.js';
import {signUp} from './support/account.js';
import {deliverFiles} from './support/deliverFiles.js';
import {expect, test} from './support/fixtures.js';
import {saveRaceForm} from './support/raceSteps.js';

test('runs shared before sign-up are imported after it, and a course becomes a race', async ({
  app,
}) => {
  await app.launchApp({platform: 'android'});
  await deliverFiles(app, {
    'monday.gpx': buildRecordingGpx({daysAgo: 3}),
    'tuesday.gpx': buildRecordingGpx({daysAgo: 2}),
  });
  await expect(app.getScreen('Welcome')).toContainText('Your files will open');
  await signUp(app);
  await app.pressButton('Continue');
  await app.pressButton('Skip');
  await expect(app.getScreen('ImportActivities')).toContainText('2 imported');

  await deliverFiles(app, {'course.gpx': buildRecordingGpx({name: 'Valley 10K'})});
  await expect(app.page.getByTestId('course-preview')).toContainText('course.gpx');
  await expect(await saveRaceForm(app)).toContainText('Valley 10K');
});
