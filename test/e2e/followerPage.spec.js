import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {AxeBuilder} from '@axe-core/playwright';
import {DAY_MS, MINUTE_MS, createRaceProfile} from '@ridgepace/shared';
import {createUser} from '../../dev/seed/createUser.js';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {buildSharedCourse} from '../../app/src/tracking/sharing/sharedPayloads.js';
import {verifyAccessToken} from '../../server/src/services/accessTokens.js';
import {createShare, publishPositions} from '../../server/src/services/sharing/index.js';
import {buildShareRequest} from '../builders/sharing.js';
import {startTestServer} from '../support/startTestServer.js';
import {auditScreen} from './support/auditScreen.js';
import {expect, test} from './support/fixtures.js';

// Saturday 05:00 at UTC+2. The runner covers 25 m per position, which is 6 km/h.
const START_MS = Date.UTC(2027, 7, 21, 3);
const getArrivalMs = distanceM => START_MS + distanceM * 600;

const course = generateCourse({distanceM: 102_000, elevGainM: 6100, seed: 11});
const race = {
  ...buildShareRequest().race,
  name: 'Aiguilles Ultra',
  distanceM: 102_000,
  elevGainM: 6100,
  checkpoints: [
    {name: 'Refuge du Lac', distanceM: 15_000},
    {name: '<b>A & B</b>', distanceM: 33_000},
    {name: 'Col des Aiguilles', distanceM: 51_000},
    {name: 'Les Chalets', distanceM: 69_000},
    {name: 'Pont de Pierre', distanceM: 87_000},
  ],
};
const profile = createRaceProfile(race, course);

/** Resolves to the link and `runTo(distanceM)`, which publishes positions and advances the server's clock. */
async function startSharedRace(context, fields) {
  context.clock.setNowMs(START_MS);
  const user = await createUser(context);
  const request = buildShareRequest({race, course: buildSharedCourse(race, course), ...fields});
  const {shareId, url} = await createShare(
    context,
    await verifyAccessToken(context, user.accessToken),
    request,
  );
  const timing = {
    startMs: START_MS,
    projectedFinishMs: getArrivalMs(race.distanceM),
    checkpointTimesMs: request.race.checkpoints.map(({distanceM}) => getArrivalMs(distanceM)),
  };
  let sequence = 0;
  async function runTo(distanceM) {
    const positions = Array.from({length: distanceM / 25 - sequence}, () => {
      const progressM = ++sequence * 25;
      const {lat, lon} = profile.getPointAt(progressM);
      return {sequence, timeMs: getArrivalMs(progressM), lat, lon, progressM};
    });
    context.clock.setNowMs(getArrivalMs(distanceM));
    await publishPositions(context, user.id, {shareId, positions, timing});
  }
  return {url, runTo};
}

async function expectNoAxeViolations(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
    expect(violations.map(({id, nodes}) => `${id}: ${nodes[0].html}`)).toEqual([]);
  }
}

test('a late follower sees the race so far, in under 150 KB', async ({page, backend}) => {
  const {url, runTo} = await startSharedRace(backend.context);
  await runTo(42_000);
  const bodies = [];
  const consoleErrors = [];
  page.on('response', response => bodies.push(response.body()));
  page.on('websocket', socket => socket.on('framereceived', frame => bodies.push(frame.payload)));
  page.on('console', message => message.type() === 'error' && consoleErrors.push(message.text()));
  const response = await page.goto(`${url}).`);

  await expect(page.getByText('42.0 of 102.0')).toBeVisible();
  await expect(page.getByText('Last position Sat 12:00')).toBeVisible();
  await expect(page.getByRole('definition').last()).toHaveText('Sat 22:00');
  await expect(page.getByRole('listitem')).toContainText([
    /Refuge du Lac\s*15.0 km\s*Sat 07:30\s*Passed/,
    /<b>A & B<\/b>\s*33.0 km\s*Sat 10:30\s*Passed/,
    /Col des Aiguilles\s*51.0 km\s*Sat 13:30\s*Expected/,
  ]);
  await expect(page.getByRole('region', {name: 'Next'})).toContainText('9.0 km to go');
  await expect(page.locator('.map-runner')).toBeInViewport();
  await expect(page.getByRole('group', {name: 'Time zone'})).toBeHidden();

  await page.evaluate(() => document.fonts.ready);
  const byteCounts = (await Promise.all(bodies)).map(body => gzipSync(body).length);
  const totalByteCount = byteCounts.reduce((sum, byteCount) => sum + byteCount);
  expect(totalByteCount).toBeLessThan(150_000);
  expect(consoleErrors).toEqual([]);
  expect(response.headers()['content-security-policy']).not.toMatch(
    /upgrade-insecure|unsafe|mapbox/,
  );
  const scriptPath = await page.locator('script').getAttribute('src');
  const scriptResponse = await page.request.get(backend.serverUrl + scriptPath);
  expect(scriptResponse.headers()['cache-control']).toContain('immutable');
  expect(response.headers()['cache-control']).toContain('max-age=0');
  await auditScreen(page, 'follower');

  await page.setViewportSize({width: 1360, height: 860});
  await expectNoAxeViolations(page);
  if (process.env.SCREENSHOT_DIRECTORY) {
    await page.screenshot({
      path: path.join(process.env.SCREENSHOT_DIRECTORY, 'follower-desktop.png'),
    });
  }

  await page.getByRole('button', {name: 'Centre on the runner'}).click();
  await page.getByRole('radio', {name: 'miles'}).check();
  await runTo(52_000);
  await expect(page.getByText('32.3 of 63.4')).toBeVisible();
  await expect(page.locator('.map-runner')).toBeInViewport();
  await page.reload();
  await expect(page.getByRole('region', {name: 'Next'})).toContainText(
    /Les Chalets\s*10.6 mi to go/,
  );
});

test('a follower abroad sees a lost signal, an outage and the end of the link', async ({
  backend,
  openSeparatePage,
}) => {
  const longName = 'Ultra-Trail des Aiguilles Rouges et du Haut-Giffre 2027 Solo';
  const {url, runTo} = await startSharedRace(backend.context, {
    course: null,
    race: {...race, name: longName, checkpoints: [{name: longName, distanceM: 15_000}]},
  });
  const page = await openSeparatePage({timezoneId: 'America/Denver'});
  await page.clock.install();
  await page.goto(url);
  await expect(page.getByText('Waiting for the first position')).toBeVisible();
  await auditScreen(page, 'follower-waiting');
  await runTo(6000);
  await expect(page.getByText('Last position Sat 06:00')).toBeVisible();
  await page.getByRole('radio', {name: 'My time'}).check();
  await expect(page.getByText('Last position Fri 22:00')).toBeVisible();

  backend.clock.advanceTime(66 * MINUTE_MS);
  await page.clock.fastForward(66 * MINUTE_MS);
  await expect(page.getByText('No signal since Fri 22:00')).toBeVisible();
  await auditScreen(page, 'follower-no-signal');

  await backend.stopServer();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await backend.startServer();
  await expect(page.getByText('Reconnecting…')).toBeHidden();
  await expect(page.getByText('6.0 of 102.0')).toBeVisible();

  backend.clock.advanceTime(DAY_MS);
  await expect(page.getByRole('heading', {name: 'Sharing ended'})).toBeVisible();
  await expect(page.getByText(/This link ran out/)).toBeVisible();
  await auditScreen(page, 'follower-ended');
  await page.goto(`${backend.serverUrl}/follow`);
  await expect(page.getByText(/A link ends when/)).toBeVisible();
  await expectNoAxeViolations(page);
});

test('with a Mapbox token the map requests tiles, and works without them', async ({page}) => {
  const server = await startTestServer({environment: {MAPBOX_PUBLIC_TOKEN: 'pk.test'}});
  try {
    const tileUrls = [];
    await page.route('https://api.mapbox.com/**', route => {
      tileUrls.push(route.request().url());
      return route.fulfill({status: 503});
    });
    const {url, runTo} = await startSharedRace(server.context);
    await runTo(1000);
    await page.goto(url);
    await expect(page.getByRole('link', {name: '© Mapbox'})).toBeVisible();
    await expect.poll(() => tileUrls[0]).toMatch(/\/tiles\/\d+\/\d+\/\d+\?access_token=pk\.test$/);
    await expect(page.locator('.course-line')).toBeInViewport();
  } finally {
    await page.context().close();
    await server.close();
  }
});
