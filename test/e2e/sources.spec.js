import {DAY_MS, MINUTE_MS} from '@ridgepace/shared';
import {expect, test} from './support/fixtures.js';
import {answerConsent} from './support/strava.js';

async function expectCounts(card, importedCount, skippedCount) {
  await expect(card.getByTestId('importedCount')).toHaveText(`Imported${importedCount}`);
  await expect(card.getByTestId('skippedCount')).toHaveText(`Skipped${skippedCount}`);
}

test('acceptance 2: Strava imports 10 runs and skips 2 rides, and a reimport adds 0', async ({
  app,
  page,
  backend,
}) => {
  const athleteId = backend.controls.createStravaAthlete();
  await app.launchSignedIn();
  await app.openTab('History');
  await expect(app.getScreen('History')).toContainText('Every run in one place');
  await app.auditScreen('history-empty');
  await app.pressButton('Import activities');
  await expect(page.getByRole('button', {name: 'Connect with Strava'})).toBeVisible();
  await app.auditScreen('import-activities');

  await answerConsent(app, 'Connect with Strava', {athleteId});
  const card = page.getByTestId('import-strava');
  await expect(card).toContainText('The last import added 10 activities.');
  await expectCounts(card, 10, 2);

  await app.pressButton('Import again');
  await expect(card).toContainText('The last import added 0 activities.');
  await expectCounts(card, 10, 2);

  await app.pressButton('View history');
  await expect(app.getScreen('History')).toContainText('Powered by Strava');
  await expect(page.getByTestId('activity-row').first()).toContainText('Afternoon run');
});

test('a workout in Strava and Apple Health shows once, and leaves with its sources', async ({
  app,
  page,
  backend,
}) => {
  // Both fakes date their samples by the UTC day, which must not change during the test.
  backend.clock.setNowMs((Math.floor(Date.now() / DAY_MS) + 0.5) * DAY_MS);
  const athleteId = backend.controls.createStravaAthlete();
  await app.launchSignedIn();
  await app.navigateTo('ImportActivities');
  await answerConsent(app, 'Connect with Strava', {athleteId});
  await expectCounts(page.getByTestId('import-strava'), 10, 2);
  await app.pressButton('Back');
  await app.pressButton('Connect Apple Health');
  await expectCounts(page.getByTestId('import-health'), 5, 1);
  await app.auditScreen('import-progress');

  await app.pressButton('View history');
  const rows = page.getByTestId('activity-row');
  await expect(rows.filter({hasText: /16\.\d\skm/})).toHaveText([
    /Ridge loop.*Strava\s· Apple Health/,
  ]);
  await backend.controls.addGeneratedStravaActivity(athleteId, {name: 'Just uploaded'});
  await app.advanceTime(MINUTE_MS);
  await expect(rows.filter({hasText: 'Just uploaded'})).toBeInViewport();
  await app.auditScreen('history-sources');

  await rows.filter({hasText: 'Just uploaded'}).click();
  await expect(page.getByTestId('activity-source')).toHaveText([
    /Garmin Forerunner 965.*View on Strava/,
  ]);
  await app.auditScreen('activity-strava');
  await app.pressButton('Show profile and splits');
  await expect(page.getByTestId('elevation-profile')).toBeVisible();
  await app.pressButton('Back');
  await rows.filter({hasText: 'Ridge loop'}).click();
  await expect(page.getByTestId('activity-split')).toHaveCount(12);
  await app.auditScreen('activity-copies');

  await app.pressButton('Back');
  await app.pressButton('Import activities');
  await app.auditScreen('import-connected');
  for (const name of ['strava', 'health']) {
    const card = page.getByTestId(`source-${name}`);
    await card.getByRole('button', {name: 'Disconnect'}).click();
    await page.getByTestId('confirmation').getByRole('button', {name: 'Disconnect'}).click();
    await expect(card.getByRole('button', {name: /^Connect/})).toBeVisible();
  }
  expect(backend.strava.state.athletes.get(athleteId).grant).toBeNull();
  await app.pressButton('Back');
  await expect(app.getScreen('History')).toContainText('Every run in one place');
});

test('each source failure names its cause and has a way forward', async ({app, page, backend}) => {
  const {controls} = backend;
  const athleteId = controls.createStravaAthlete();
  await app.launchSignedIn();
  await app.navigateTo('ImportActivities');
  await answerConsent(app, 'Connect with Strava', {athleteId, answer: 'Cancel'});
  await expect(page.getByTestId('source-strava')).toContainText('access was declined');
  await answerConsent(app, 'Connect with Strava', {athleteId, hasScopes: false});
  await expect(page.getByTestId('source-strava')).toContainText('needs to see your activities');

  controls.queueStravaFaults(athleteId, ['serverError']);
  await answerConsent(app, 'Connect with Strava', {athleteId});
  const card = page.getByTestId('import-strava');
  await expect(card.getByRole('alert')).toContainText('Strava is not responding');
  await app.pressButton('Retry');
  await expect(card).toContainText('The last import added 10 activities.');

  await controls.revokeStravaAccess(athleteId, {isSilent: true});
  await app.pressButton('Import again');
  await expect(card).toContainText('Your Strava connection has expired');
  await expectCounts(card, 10, 2);

  await app.pressButton('Back');
  await page.evaluate(() => window.phone.services.healthStore.setReadDenied(true));
  await app.pressButton('Connect Apple Health');
  await expect(page.getByTestId('import-health')).toContainText('open the Health app');
  await app.auditScreen('import-problems');

  await page.evaluate(() => window.phone.services.healthStore.setReadDenied(false));
  await app.advanceTime(MINUTE_MS);
  await expectCounts(page.getByTestId('import-health'), 5, 1);
  await answerConsent(app, 'Reconnect', {athleteId});
  await expect(card).toContainText('The last import added 0 activities.');
});
