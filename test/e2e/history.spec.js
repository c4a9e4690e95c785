import {createActivitySeed} from '../../dev/seed/activities.js';
import {buildSampleExport} from '../../dev/seed/sampleExport.js';
import {buildRecordingGpx} from '../builders/gpx.js';
import {buildActivity} from '../builders/records.js';
import {signUp} from './support/account.js';
import {expect, test} from './support/fixtures.js';
import {chooseFiles} from './support/raceSteps.js';

test('GPX recordings import once, and can be excluded, edited, exported and deleted', async ({
  app,
  page,
}) => {
  const runs = {
    'river.gpx': buildRecordingGpx({name: 'River <b>run</b>', type: 'running', daysAgo: 1}),
    'HILL.GPX': buildRecordingGpx({name: 'Hill', daysAgo: 3, elevGainM: 500, durationS: 4800}),
  };
  await app.launchSignedIn({platform: 'android'});
  await app.openTab('History');
  await app.pressButton('Import activities');
  const card = page.getByTestId('source-files');
  await chooseFiles(app, 'Choose files', {
    ...runs,
    'commute.gpx': buildRecordingGpx({type: 'cycling', daysAgo: 4}),
    'a_planned_route_with_a_long_name_and_no_spaces_in_it_2026.gpx': buildRecordingGpx({}),
  });
  await expect(card).toContainText('2 imported, 1 skipped, 1 failed');
  await expect(page.getByTestId(/source-health/)).toContainText('Use Health Connect');
  await expect(page.getByTestId('file-outcome')).toHaveText([
    /a_planned_route.*is a route/,
    /commute\.gpx.*not a run or a hike/,
    /river\.gpx.*Imported/,
    /HILL\.GPX.*Imported/,
  ]);
  await expect(app.getScreen('ImportActivities')).toContainText('You have 2 so far.');
  await app.auditScreen('import-files');
  await chooseFiles(app, 'Choose files', runs);
  await expect(card).toContainText('0 imported, 2 skipped');

  await app.pressButton('Back');
  const rows = page.getByTestId('activity-row');
  await expect(rows).toHaveCount(2);
  await rows.filter({hasText: 'River <b>run</b>'}).click();
  await expect(app.getScreen('ActivityDetail')).toContainText(/10\.00.*50:00.*5:00/);
  await expect(page.getByTestId('activity-split')).toHaveText(Array(10).fill(/5:00/));
  await page.getByRole('switch', {name: 'Exclude from predictions'}).click();

  await app.pressButton('Edit activity');
  await app.getField('Name (optional)').fill('Tom & Ana’s run');
  await app.pressButton('Save activity');
  await app.pressButton('Export GPX');
  await expect.poll(app.listSharedItems).toHaveLength(1);
  const [{text}] = await app.listSharedItems();
  const exported = await page.evaluate(xml => {
    const root = new DOMParser().parseFromString(xml, 'application/xml');
    return [
      root.querySelector('trk > name').textContent,
      root.querySelectorAll('trkpt > time').length,
    ];
  }, text);
  expect(exported).toEqual(['Tom & Ana’s run', 501]);

  await app.restartApp();
  await app.openTab('History');
  await rows.filter({hasText: /Tom & Ana’s run.*Excluded/}).click();
  await expect(page.getByTestId('activity-split')).toHaveCount(10);
  await app.pressButton('Delete activity');
  await app.pressButton('Delete');
  await expect(rows).toHaveText([/Hill.*10\.0\skm.*1:20:00.*500\sm/]);
});

test('onboarding imports an account export, and a drive in it can be counted', async ({
  app,
  page,
}) => {
  await app.launchApp({platform: 'android'});
  await signUp(app);
  await app.pressButton('Continue');
  await chooseFiles(app, 'Choose files', {'export.zip': buildSampleExport(Date.now())});
  await expect(page.getByTestId('file-outcome')).toContainText('4 runs and hikes added');
  await app.pressButton('Continue');
  await app.pressButton('Done');
  await app.openTab('History');
  await page
    .getByTestId('activity-row')
    .filter({hasText: /Larch loop.*11\.0\skm/})
    .click();
  await expect(page.getByTestId('heart-rate-readout')).toHaveText(/Average, bpm1[45]\d/);
  const notice = page.getByTestId('omitted-parts');
  await expect(notice).toContainText(/9\.0\skm in 10:00/);
  await app.pressButton('Count it anyway');
  await expect(app.getScreen('ActivityDetail')).toContainText(/Distance, km(20\.0|19\.9)/);
  await expect(notice.getByRole('button')).toHaveText('Leave it out');
});

test('a typed activity is validated, and asks before it merges with another', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await app.openTab('History');
  await app.pressButton('Enter an activity');
  await app.getField('Date').fill('2999-01-01');
  await app.pressButton('Save activity');
  await expect(page.getByRole('alert')).toHaveText([
    'Choose today or an earlier day.',
    'Fill in this field.',
    'Enter a time.',
  ]);
  await app.auditScreen('activity-form');

  async function submitRun(minutes) {
    await app.getField('Date').fill('2025-05-10');
    await app.getField('Start time').fill('08:00');
    await app.getField('Distance').fill('21,1');
    await app.getField('Elevation gain').fill('1 200');
    await app.getField('Moving time, minutes').fill(minutes);
    await app.pressButton('Save activity');
  }
  await submitRun('2');
  await expect(page.getByRole('alert')).toHaveText([/faster than any world record/]);
  await submitRun('150');
  const rows = page.getByTestId('activity-row');
  await expect(rows).toHaveText([/Sat 10 May.*21\.1\skm.*2:30:00.*1,200\sm/]);

  await app.navigateTo('ActivityForm');
  await submitRun('148');
  await expect(page.getByTestId('confirmation')).toContainText('Is this the same workout?');
  await app.pressButton('Keep editing');
  await app.getField('Start time').fill('16:00');
  await app.pressButton('Save activity');
  await expect(page.getByTestId('month-header')).toHaveText(
    /May 2025.*2 activities.*42\.2\skm.*4\sh\s58\smin.*2,400\sm/,
  );
});

test.describe('in Los Angeles', () => {
  test.use({timezoneId: 'America/Los_Angeles'});

  test('History filters by type and reaches activities that launch does not load', async ({
    app,
    page,
  }) => {
    const fields = buildActivity({
      kind: 'hike',
      name: 'First hike',
      startAt: '2018-02-16T14:56:25.000Z',
    });
    await app.launchSignedIn({
      records: [...createActivitySeed({nowMs: Date.now()}), {type: 'activity', fields}],
    });
    await app.openTab('History');
    const rows = page.getByTestId('activity-row');
    await expect(rows.first()).toBeVisible();
    await app.auditScreen('history');

    await page.getByRole('radio', {name: 'Hike'}).click();
    await expect(rows.first()).toContainText('Glacier hike');
    await expect(rows.filter({hasNotText: 'hike'})).toHaveCount(0);
    const oldestRow = rows.filter({hasText: 'First hike'});
    await expect(async () => {
      await page.getByTestId('history-list').evaluate(list => (list.scrollTop = list.scrollHeight));
      await expect(oldestRow).toBeInViewport({timeout: 500});
    }).toPass({timeout: 20_000});
    await oldestRow.click();
    await expect(app.getScreen('ActivityDetail')).toContainText('Fri 16 Feb 2018, 06:56');
  });
});
