import {buildSampleExport} from '../../dev/seed/sampleExport.js';
import {buildFitActivity} from '../builders/fit.js';
import {buildGpx, buildLinePoints, buildPhasePoints, buildRecordingGpx} from '../builders/gpx.js';
import {signUp} from '../e2e/support/account.js';
import {chooseFiles} from '../e2e/support/raceSteps.js';
import {answerConsent} from '../e2e/support/strava.js';
import {expect, test} from './support/fixtures.js';
import {LONG_RACE_NAME, buildFullRecords} from './support/records.js';

test('history and imports', async ({app, backend, page}) => {
  await app.launchSignedIn({records: buildFullRecords()});
  await app.openTab('History');
  await app.captureScreen('history', {maxHeight: 1200});
  const params = {activityId: 'seed-activity-2027-06-05'};
  await app.captureRoute('activity-detail', 'ActivityDetail', params);
  await app.captureRoute('activity-form', 'ActivityForm', params);
  await app.captureRoute('activity-detail-strength', 'ActivityDetail', {
    activityId: 'seed-activity-2027-06-04',
  });
  await app.captureRoute('import-activities', 'ImportActivities');
  await chooseFiles(app, 'Choose files', {[`${LONG_RACE_NAME}.gpx`]: '<gpx><trk>'});
  await expect(app.getScreen('ImportActivities')).toContainText('1 failed');
  await app.captureScreen('import-file-error');
  await app.pressButton('Connect Apple Health');
  await expect(page.getByTestId('importedCount')).toBeVisible();
  await app.captureScreen('import-progress');

  const athleteId = backend.controls.createStravaAthlete();
  backend.controls.queueStravaFaults(athleteId, ['serverError']);
  await app.pressButton('Back');
  await answerConsent(app, 'Connect with Strava', {athleteId});
  await expect(page.getByTestId('import-strava').getByRole('alert')).toBeVisible();
  await app.captureScreen('import-progress-error');
  await app.navigateTo('ActivityForm');
  await app.pressButton('Save activity');
  await app.captureScreen('activity-form-errors');
});

test('Health Connect', async ({app, page}) => {
  const setReadDenied = isDenied =>
    page.evaluate(value => window.phone.services.healthStore.setReadDenied(value), isDenied);
  await app.launchSignedIn({platform: 'android'});
  await setReadDenied(true);
  await app.navigateTo('ImportActivities');
  await app.pressButton('Use Health Connect');
  await app.pressButton('Open Health Connect');
  await app.captureScreen('health-connect-denied');
  await setReadDenied(false);
  await app.pressButton('Use Health Connect');
  await expect(page.getByTestId('importedCount')).toContainText('5');
  await app.pressButton('View history');
  await page.getByTestId('activity-row').filter({hasText: 'Health Connect'}).first().click();
  await expect(page.getByRole('button', {name: 'Allow this route'})).toBeVisible();
  await app.captureScreen('health-connect-route');
  await app.pressButton('Allow this route');
  await expect(page.getByRole('button', {name: 'Export GPX'})).toBeVisible();
});

test('watch files', async ({app, page}) => {
  await app.launchSignedIn();
  await app.navigateTo('ImportActivities');
  await app.pressButton('How to get your files');
  await app.captureScreen('import-file-steps');
  await app.pressButton('Done');
  const nowMs = await page.evaluate(() => window.phone.services.clock.getNowMs());
  const startMs = nowMs - 86_390_000;
  await chooseFiles(app, 'Choose files', {
    'export_1234.zip': buildSampleExport(nowMs),
    'phone.gpx': buildGpx({points: buildLinePoints({startMs, distanceM: 11_200, durationS: 5300})}),
    'route.gpx': buildRecordingGpx({daysAgo: 400}).replace('Ridgepace tests', 'Route Planner'),
    'garmin.csv':
      'Activity Type,Date,Title,Distance,Time\nRunning,2026-03-04 07:00,Easy,6.21,0:54:00',
  });
  await expect(page.getByTestId('file-outcome')).toHaveCount(4);
  await app.captureScreen('import-file-questions');

  await app.navigateTo('ActivityDetail', {activityId: `manual:${new Date(startMs).toISOString()}`});
  await expect(page.getByTestId('heart-rate-readout')).toBeVisible();
  await app.captureScreen('activity-detail-file');
  await app.pressButton('Back');

  await page.evaluate(() => {
    const readRange = () => new Promise(() => {});
    window.phone.services.filePicker.queueFiles([{name: 'export.zip', sizeBytes: 1e9, readRange}]);
  });
  await app.pressButton('Choose files');
  await app.captureScreen('import-file-progress');
});

test('onboarding with files', async ({app, page}) => {
  await app.launchApp({platform: 'android'});
  await signUp(app);
  await app.pressButton('Continue');
  const nowMs = await page.evaluate(() => window.phone.services.clock.getNowMs());
  await chooseFiles(app, 'Choose files', {'export_1234.zip': buildSampleExport(nowMs)});
  await expect(page.getByTestId('file-outcome')).toHaveCount(1);
  await app.captureScreen('onboarding-files');
  await app.pressButton('Continue');
  await app.captureScreen('onboarding-files-next');
});

test('a treadmill run and a ferry', async ({app, page}) => {
  await app.launchSignedIn();
  await app.navigateTo('ImportActivities');
  const run = {durationS: 1000, speedMPerS: 3};
  const points = buildPhasePoints([run, {...run, speedMPerS: 5.6}, run], Date.UTC(2026, 4, 1, 7));
  await chooseFiles(app, 'Choose files', {
    'ferry.gpx': buildGpx({points}),
    'treadmill.fit': buildFitActivity({
      points: points.map(({timeMs}, index) => ({
        timeMs: timeMs + 1e8,
        distanceM: 15 * index,
        heartRateBpm: 130 + index / 20,
      })),
      subSport: 1,
    }),
  });
  for (const name of ['ferry', 'treadmill']) {
    await page.getByTestId('file-outcome').filter({hasText: name}).click();
    await expect(page.getByTestId('activity-split').first()).toBeVisible();
    await app.captureScreen(`activity-detail-${name}`);
    await app.pressButton('Back');
  }
});
