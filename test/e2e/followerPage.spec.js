import {AxeBuilder} from '@axe-core/playwright';
import {DAY_MS, MINUTE_MS} from '@ridgepace/shared';
import {startTestServer} from '../support/startTestServer.js';
import {auditScreen} from './support/auditScreen.js';
import {expect, test} from './support/fixtures.js';
import {
  SHARED_RACE,
  TWENTY_CHECKPOINTS,
  startSharedRace,
  trackPageSize,
} from './support/sharedRace.js';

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
  const measurePageSize = trackPageSize(page);
  const consoleErrors = [];
  page.on('console', message => message.type() === 'error' && consoleErrors.push(message.text()));
  const response = await page.goto(`${url}).`);

  await expect(page.getByText('42.0 of 102.0')).toBeVisible();
  await expect(page.getByText('Last position Sat 12:00')).toBeVisible();
  await expect(page.getByRole('definition').last()).toHaveText('Sat 22:00');
  await expect(page.getByRole('listitem')).toContainText([
    /Refuge du Lac\s*15.0\skm\s*Sat 07:30\s*Passed/,
    /<b>A & B<\/b>\s*33.0\skm\s*Sat 10:30\s*Passed/,
    /Col des Aiguilles\s*51.0\skm\s*Sat 13:30\s*Expected/,
  ]);
  await expect(page.getByRole('region', {name: 'Next'})).toContainText('9.0 km to go');
  await expect(page.locator('.map-runner')).toBeInViewport();
  await expect(page.getByRole('group', {name: 'Time zone'})).toBeHidden();

  expect(await measurePageSize()).toBeLessThan(150_000);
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

  await page.getByRole('button', {name: 'Centre on the runner'}).click();
  await page.getByRole('radio', {name: 'miles'}).check();
  await runTo(52_000);
  await expect(page.getByText('32.3 of 63.4')).toBeVisible();
  await expect(page.locator('.map-runner')).toBeInViewport();
  await page.reload();
  await expect(page.getByRole('region', {name: 'Next'})).toContainText(
    /Les Chalets\s*10.6\smi to go/,
  );
});

test('a follower abroad sees a lost signal, an outage and the end of the link', async ({
  backend,
  openSeparatePage,
}) => {
  const longName = 'Ultra-Trail des Aiguilles Rouges et du Haut-Giffre 2027 Solo';
  const {url, runTo} = await startSharedRace(backend.context, {
    course: null,
    race: {...SHARED_RACE, name: longName, checkpoints: [{name: longName, distanceM: 15_000}]},
  });
  const page = await openSeparatePage({timezoneId: 'America/Denver'});
  await page.clock.install();
  await page.goto(url);
  await expect(page.getByText('Waiting for the first position')).toBeVisible();
  await auditScreen(page, 'follower-waiting');
  await runTo(6000);
  await expect(page.getByText('Last position Sat 06:00')).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Time at the race', checked: true})).toBeInViewport();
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

test('with a Mapbox token the map requests tiles, works without them and thins its markers', async ({
  page,
}) => {
  const server = await startTestServer({environment: {MAPBOX_PUBLIC_TOKEN: 'pk.test'}});
  try {
    const tileUrls = [];
    await page.route('https://api.mapbox.com/**', route => {
      tileUrls.push(route.request().url());
      return route.fulfill({status: 503});
    });
    const {url, runTo} = await startSharedRace(server.context, {
      race: {...SHARED_RACE, checkpoints: TWENTY_CHECKPOINTS},
    });
    await runTo(1000);
    await page.goto(url);
    const links = page.locator('#map').getByRole('link');
    await expect(links).toHaveText(['© Mapbox', '© OpenStreetMap', 'Improve this map']);
    await expect.poll(() => tileUrls[0]).toMatch(/\/tiles\/\d+\/\d+\/\d+\?access_token=pk\.test$/);
    await expect(page.locator('.course-line')).toBeInViewport();
    const numberedMarkers = page.locator('.map-stop').filter({hasText: /\d/});
    expect(await numberedMarkers.count()).toBeLessThanOrEqual(10);
    await page.getByRole('button', {name: 'Centre on the runner'}).click();
    await expect(numberedMarkers).toHaveCount(20);

    await page.route('**/mapbox-logo.svg', route =>
      route.fulfill({
        contentType: 'image/svg+xml',
        body: '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 4 1"><path d="M0 0h4v1H0z" fill="#fff"/></svg>',
      }),
    );
    await page.reload();
    await expect(page.getByRole('img', {name: 'Mapbox'})).toBeInViewport();
  } finally {
    await page.context().close();
    await server.close();
  }
});
