import {DAY_MS, MINUTE_MS, getWallClock} from '@ridgepace/shared';
import {buildLiveRace, listCourseFixes} from '../builders/liveRace.js';
import {emitFixes, endLiveRace, runCourse, startLiveRace} from '../e2e/support/liveRace.js';
import {SHARED_RACE, TWENTY_CHECKPOINTS, startSharedRace} from '../e2e/support/sharedRace.js';
import {captureScreen} from './support/captureScreen.js';
import {expect, test} from './support/fixtures.js';
import {LONG_CHECKPOINT_NAME, LONG_RACE_NAME, buildFullRecords} from './support/records.js';
import {startNextRace} from './support/steps.js';

test('live race', async ({app, backend}) => {
  const records = buildFullRecords();
  await app.launchSignedIn({records});
  const {course, runStretch} = await startNextRace({app, backend}, records);
  const screen = app.getScreen('LiveRace');
  await app.captureScreen('live-race-waiting');
  await runStretch(0, 11_000);
  await screen.getByRole('switch', {name: 'Share position'}).click();
  await expect.poll(app.listSharedItems).toHaveLength(1);
  await app.captureScreen('live-race');
  await screen.getByRole('button', {name: /Actual start/}).click();
  await app.captureSheet('live-race-start');

  backend.controls.setPhoneOffline(true);
  const [junction] = listCourseFixes(course, {fromM: 11_000});
  const detour = Array.from({length: 40}, (_, index) => ({
    ...junction,
    lon: junction.lon + index / 5000,
  }));
  await emitFixes({app, backend}, detour);
  await expect(screen).toContainText('Off course');
  await app.captureScreen('live-race-off-course');
});

test('live race day', async ({app, backend}) => {
  const {raceId, course, records} = buildLiveRace({
    nowMs: backend.clock.getNowMs(),
    distanceM: 36_000,
    elevGainM: 2000,
  });
  Object.assign(records[1].fields, {
    cutoff: {kind: 'elapsed', elapsedS: 9600},
    stopMinutes: 10,
    hasDropBag: true,
    note: 'Dry socks. Fill both bottles for the ridge.',
  });
  const plan = {type: 'racePlan', fields: {id: raceId, goalS: 18_000, otherGoalsS: [21_600]}};
  await app.launchSignedIn({records: [...records, plan]});
  await startLiveRace(app, raceId);
  await app.captureScreen('live-day-check');
  await runCourse({app, backend}, course, {toM: 7000, stepM: 9});
  await app.captureScreen('live-day-next');
  await runCourse({app, backend}, course, {fromM: 7000, toM: 11_800, stepM: 9});
  await app.pressButton('I’m at this checkpoint');
  await app.captureScreen('live-day-station');
  await app.advanceTime(MINUTE_MS);
  await app.pressButton('Out');
  await app.pressButton('Checkpoint times');
  await app.pressButton(/^Larch Refuge/);
  await app.captureScreen('live-day-passage');
  await app.pressButton('Close');
  await app.captureSheet('live-day-passages');
  await runCourse({app, backend}, course, {fromM: 11_800, toM: 14_000, stepM: 9});
  await runCourse({app, backend}, course, {fromM: 14_000, toM: 18_000, stepM: 45});
  await app.captureScreen('live-day-held');
  await runCourse({app, backend}, course, {fromM: 18_000, toM: 20_500, stepM: 9});
  await endLiveRace(app, 'Abandon');
  await app.captureScreen('live-day-question');
});

test('race without GPS', async ({app, backend}) => {
  const nowMs = backend.clock.getNowMs();
  const {raceId, records} = buildLiveRace({nowMs, distanceM: 36_000, elevGainM: 2000});
  const {date, time} = getWallClock(nowMs + 10 * MINUTE_MS, 0);
  const utcOffsets = [{fromMs: 0, offsetMinutes: 0}];
  Object.assign(records[0].fields, {date, startTime: time, utcOffsets, utcOffsetsDate: date});
  await app.launchSignedIn({records});
  await app.navigateTo('RaceDetail', {raceId});
  await app.pressButton('Race without GPS');
  await app.pressButton('Start without GPS');
  await expect(app.getScreen('LiveRace')).toContainText('Starts in');
  await app.captureScreen('live-taps-waiting');
  await app.advanceTime(200 * MINUTE_MS);
  await app.captureScreen('live-taps-overdue');
  await app.pressButton('I’m already at Ibex Pass');
  await endLiveRace(app, 'Abandon');
  await expect(app.getField('Distance reached')).toHaveValue('24');
  await app.pressButton('Back');
  await expect(app.page.getByRole('button', {name: 'Confirm result'})).toBeVisible();
  await app.captureScreen('race-detail-unconfirmed');
});

test('live race corrections', async ({app, backend}) => {
  const nowMs = backend.clock.getNowMs();
  const {raceId, course, records} = buildLiveRace({nowMs, elevGainM: 0, lapCount: 12});
  const [race, checkpoint] = records.map(record => record.fields);
  const {date, time} = getWallClock(nowMs - 22 * MINUTE_MS, 0);
  Object.assign(race, {date, startTime: time, utcOffsets: [{fromMs: 0, offsetMinutes: 0}]});
  Object.assign(checkpoint, {
    name: LONG_CHECKPOINT_NAME,
    cutoff: {kind: 'elapsed', elapsedS: 2700},
  });
  backend.controls.setPhoneOffline(true);
  await app.launchSignedIn({records});
  const screen = await startLiveRace(app, raceId);
  await runCourse({app, backend}, course, {fromM: 5140, toM: 5300});
  await app.captureScreen('live-race-late-start');
  await app.pressButton(/^I started/);
  await expect(screen).toContainText(/Lap 6.*Is that right/);
  await app.captureScreen('live-race-uncertain');
  await app.pressButton('Change');
  await app.captureSheet('live-race-correction');
});

test('offline map', async ({app, backend}) => {
  const {raceId, records} = buildLiveRace({
    nowMs: backend.clock.getNowMs(),
    shape: 'pointToPoint',
    distanceM: 42_000,
  });
  await app.launchSignedIn({records});
  await app.navigateTo('RaceDetail', {raceId});
  const card = app.page.getByTestId('offline-map');
  backend.controls.setPhoneOffline(true);
  await app.pressButton('Download the map');
  await expect(card).toContainText('The download stopped');
  await app.captureScreen('offline-map-failed');

  await app.page.evaluate(() =>
    window.phone.services.mapStore.setFetchResource(
      name => name.endsWith('_1') && new Promise(() => {}),
    ),
  );
  await app.pressButton('Download the map');
  await expect(card).toContainText('50% downloaded');
  await app.captureScreen('offline-map-downloading');
});

test('follower page', async ({backend, page}) => {
  const checkpoints = TWENTY_CHECKPOINTS.with(5, {
    name: LONG_CHECKPOINT_NAME,
    distanceM: 33_000,
  });
  const {url, runTo} = await startSharedRace(backend.context, {
    race: {...SHARED_RACE, name: LONG_RACE_NAME, checkpoints},
  });
  await page.goto(url);
  await expect(page.getByText('Waiting for the first position')).toBeVisible();
  await captureScreen(page, 'follower-waiting');
  await runTo(28_000);
  await expect(page.getByText('28.0 of 102.0')).toBeVisible();
  await captureScreen(page, 'follower');
  backend.clock.advanceTime(DAY_MS);
  await expect(page.getByRole('heading', {name: 'Sharing ended'})).toBeVisible();
  await captureScreen(page, 'follower-ended');
});
