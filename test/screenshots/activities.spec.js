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
  await chooseFiles(app, 'Choose GPX files', {[`${LONG_RACE_NAME}.gpx`]: '<gpx><trk>'});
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
