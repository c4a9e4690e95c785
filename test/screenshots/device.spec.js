import {buildRecordingGpx} from '../builders/gpx.js';
import {deliverFiles} from '../e2e/support/deliverFiles.js';
import {expect, test} from './support/fixtures.js';
import {buildFullRecords} from './support/records.js';
import {startNextRace} from './support/steps.js';

test('open with Ridgepace', async ({app}) => {
  await app.launchSignedIn({records: buildFullRecords()});
  await deliverFiles(app, {'ridge-loop-2027.gpx': buildRecordingGpx({daysAgo: 2})});
  await expect(app.getScreen('OpenFile')).toContainText('Is this a run or a course?');
  await app.captureScreen('open-file');
});

test('phone faults', async ({app, backend, page}) => {
  const records = buildFullRecords();
  await app.launchSignedIn({records, platform: 'android'});
  await page.evaluate(() => window.phone.services.storageReserve.setFreeBytes(1e6));
  const {runStretch} = await startNextRace({app, backend}, records);
  await runStretch(0, 500);
  const screen = app.getScreen('LiveRace');
  await expect(screen).toContainText('storage is nearly full');
  await app.captureScreen('live-race-phone-faults', {maxHeight: 900});
  await app.pressButton('Open battery settings');
  await app.advanceTime(1000);
  await expect(screen).not.toContainText('Android may stop recording');
  await expect(screen).toContainText('Open power saving');
});
