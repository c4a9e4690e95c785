import {DAY_MS} from '@ridgepace/shared';
import {listCourseFixes} from '../builders/liveRace.js';
import {emitFixes} from '../e2e/support/liveRace.js';
import {SHARED_RACE, startSharedRace} from '../e2e/support/sharedRace.js';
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

test('follower page', async ({backend, page}) => {
  const checkpoints = SHARED_RACE.checkpoints.with(1, {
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
