import {HOUR_MS} from '@ridgepace/shared';
import {buildLiveRace} from '../builders/liveRace.js';
import {expect, test} from './support/fixtures.js';
import {endLiveRace, runCourse, startLiveRace} from './support/liveRace.js';

const {raceId, course, records} = buildLiveRace();

async function startRace(app, goalS) {
  await app.launchSignedIn({
    records: [
      ...records,
      {type: 'racePlan', fields: {id: raceId, goalS}},
      {type: 'checkpoint', fields: {id: 'bridge', raceId, name: 'Bridge', distanceM: 800}},
    ],
  });
  return startLiveRace(app, raceId);
}

async function getLatestLink(app, expectedCount) {
  await expect.poll(async () => (await app.listSharedItems()).length).toBe(expectedCount);
  return (await app.listSharedItems()).at(-1).message.split(' ').at(-1);
}

test('acceptance 9: Finish makes the follower page show "Sharing ended"', async ({
  app,
  backend,
  openSeparatePage,
}) => {
  const screen = await startRace(app, 5400);
  const shareSwitch = screen.getByRole('switch', {name: 'Share position'});
  const runStretch = (fromM, toM) => runCourse({app, backend}, course, {fromM, toM, stepM: 15});
  await runStretch(0, 300);

  backend.controls.setPhoneOffline(true);
  await shareSwitch.click();
  await expect(screen.getByRole('alert')).toContainText('A link can only be created with a signal');
  await expect(shareSwitch).not.toBeChecked();
  await app.auditScreen('sharing-without-signal');
  backend.controls.setPhoneOffline(false);
  await shareSwitch.click();

  const follower = await openSeparatePage();
  await follower.goto(await getLatestLink(app, 1));
  await expect(follower.getByRole('heading', {name: 'Balcony Trail'})).toBeVisible();
  await expect(follower.getByText('Waiting for the first position')).toBeVisible();
  await runStretch(315, 615);
  await expect(follower.getByText('0.6 of 12.0')).toBeVisible();
  const bridgeRow = follower.getByRole('listitem').filter({hasText: 'Bridge'});
  await expect(bridgeRow).toContainText(/\d\d:\d\d\s*Expected/);

  backend.controls.setPhoneOffline(true);
  await runStretch(630, 1215);
  await expect(screen.getByText(/newer positions are saved/)).toBeVisible();
  await app.auditScreen('sharing-offline');
  await expect(follower.getByText('0.6 of 12.0')).toBeVisible();
  backend.controls.setPhoneOffline(false);
  await app.advanceTime(0);
  await expect(follower.getByText('1.2 of 12.0')).toBeVisible();
  await expect(bridgeRow).toContainText(/\d\d:\d\d\s*Passed/);

  await runStretch(1230, course.distanceM);
  await endLiveRace(app);
  await expect(follower.getByRole('heading', {name: 'Sharing ended'})).toBeVisible();
  await expect(follower.getByText('The runner has finished the race.')).toBeVisible();
  expect(await follower.content()).not.toMatch(/Balcony Trail|Bridge|leaflet-pane/);
  await follower.reload();
  await expect(follower.getByRole('heading', {name: 'Sharing ended'})).toBeVisible();
});

test('a race longer than a link is warned about and gets a new link in one tap', async ({
  app,
  openSeparatePage,
}) => {
  const screen = await startRace(app, 40 * 3600);
  const shareSwitch = screen.getByRole('switch', {name: 'Share position'});
  await expect(screen.getByText(/A link lasts 24 hours/)).toBeVisible();
  await shareSwitch.click();
  const follower = await openSeparatePage();
  await follower.goto(await getLatestLink(app, 1));
  await expect(follower.getByRole('heading', {name: 'Balcony Trail'})).toBeVisible();
  await app.auditScreen('sharing-long-race');

  await app.advanceTime(23 * HOUR_MS);
  await expect(screen.getByText(/Your follow link runs out/)).toBeVisible();
  await app.auditScreen('sharing-renewal');
  await app.pressButton('Share a new link');
  await expect(follower.getByText(/replaced this link with a new one/)).toBeVisible();
  await follower.goto(await getLatestLink(app, 2));
  await expect(follower.getByRole('heading', {name: 'Balcony Trail'})).toBeVisible();
  await expect(screen.getByText(/runs out/)).toHaveCount(0);

  await shareSwitch.click();
  await app.pressButton('Stop sharing');
  await expect(follower.getByText('The runner is no longer sharing their position.')).toBeVisible();
  await expect(shareSwitch).not.toBeChecked();
});
