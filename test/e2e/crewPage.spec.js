import {HOUR_MS, MINUTE_MS} from '@ridgepace/shared';
import {launchLinkedRace} from '../../dev/seed/linkedRace.js';
import {buildLiveRace} from '../builders/liveRace.js';
import {auditScreen} from './support/auditScreen.js';
import {expect, test} from './support/fixtures.js';
import {trackPageSize} from './support/sharedRace.js';

test('a crew link goes from the race plan to the page and the crew sheet, and is revoked', async ({
  app,
  openSeparatePage,
}) => {
  const {raceId, records} = buildLiveRace();
  const fields = {id: 'checkpoint-2', hasCrewAccess: true, note: '<b>Dry</b> socks'};
  await app.launchSignedIn({records: [...records, {type: 'checkpoint', fields}]});
  await app.navigateTo('RacePlan', {raceId});
  await app.page.getByRole('button', {name: /^Crew and family/}).click();
  await app.pressButton('Create crew link');
  await expect.poll(app.listSharedItems).toHaveLength(1);
  const url = (await app.listSharedItems())[0].message.split(' ').at(-1);

  const crew = await openSeparatePage();
  await crew.goto(url);
  await expect(crew.getByText('Starts in')).toBeVisible();
  await crew.getByRole('button', {name: /First crew stop.*Be there by/}).click();
  await expect(crew.getByRole('dialog')).toContainText('<b>Dry</b> socks');
  await expect(crew.getByRole('dialog').getByRole('link')).toHaveAttribute('href', /^geo:45\./);

  await app.pressButton('Back');
  await app.pressButton('Crew sheet');
  await expect.poll(async () => (await app.listSharedItems())[1]?.text).toContain(`href="${url}"`);
  await app.navigateTo('RaceLinks', {raceId});
  await app.pressButton('Revoke');
  await app.pressButton('Revoke link');
  await expect(crew.getByRole('heading', {name: 'Sharing ended'})).toBeVisible();
  expect(await crew.evaluate(() => localStorage.length)).toBe(0);
  expect(await crew.content()).not.toMatch(/Balcony|socks/);
});

test('the crew page reloads without a server, takes In and Out, and sends them later', async ({
  backend,
  page,
  openSeparatePage,
}) => {
  // Saturday 05:00 in the browser's zone.
  const startMs = Date.UTC(2027, 7, 21, 3);
  backend.clock.setNowMs(startMs + 6 * HOUR_MS);
  const race = await launchLinkedRace(backend, startMs);
  await race.stopPhone();
  await page.addInitScript(() =>
    localStorage.setItem('followerPreferences', '{"timeZone":"local"}'),
  );
  const measurePageSize = trackPageSize(page);
  await page.goto(race.crewUrl);
  const stopName = await page
    .getByRole('region', {name: 'Next crew stop'})
    .getByRole('heading')
    .innerText();
  expect(await measurePageSize()).toBeLessThan(150_000);
  await page.evaluate(() => navigator.serviceWorker.ready);

  await backend.stopServer();
  backend.clock.advanceTime(25 * MINUTE_MS);
  await page.clock.install({time: Date.now() + 25 * MINUTE_MS});
  const client = await page.context().newCDPSession(page);
  await client.send('Network.clearBrowserCache');
  await page.reload();
  await expect(page.getByText(/Offline · updated 2[5-7]\smin ago/)).toBeVisible();
  await page.getByRole('button', {name: 'Type a time'}).click();
  await page.getByLabel('Your local time').fill('06:20');
  await page.getByRole('button', {name: 'Save'}).dblclick({delay: 50});
  await expect(page.getByRole('alert')).toContainText(/in only 1\sh\s20\smin/);
  await auditScreen(page, 'crew-entry');
  await page.getByLabel('Your local time').fill('11:20');
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('button', {name: 'Out now'}).click();
  await page.getByRole('button', {name: 'Undo'}).click();
  await page.getByRole('button', {name: 'Out now'}).click();
  await expect(page.getByText('2 times not sent yet')).toBeVisible();
  await auditScreen(page, 'crew-offline');

  await backend.startServer();
  const family = await openSeparatePage();
  await family.goto(race.familyUrl);
  for (const viewer of [page, family]) {
    const row = viewer.getByRole('listitem').filter({hasText: stopName});
    await expect(row).toContainText(/:[25]0\s*Out \d\d:[25][5-7]/);
  }
  await expect(page.getByText(/not sent yet|Offline/)).toHaveCount(0);
  await expect(family.getByRole('button', {name: 'In now'})).toHaveCount(0);
});
