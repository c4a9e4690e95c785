import {insertCommunityTimes} from '../../dev/seed/ranking.js';
import {buildRace} from '../builders/records.js';
import {openSettings} from './support/account.js';
import {expect, test} from './support/fixtures.js';

const RACE = buildRace({id: 'ranked', name: 'My first fifty', date: '2025-09-06'});
const PUBLIC_NAME = 'Grand Trail des Crêtes et Hauts Plateaux du Vercors 50 km';
const FINISH_S = 8 * 3600 + 20 * 60;

const queryRows = async (backend, sql) => (await backend.context.pool.query(sql)).rows;
const getRankingLink = page => page.getByRole('button', {name: /^Ranking/});

test.beforeEach(({backend}) => queryRows(backend, 'DELETE FROM community_times'));

test('acceptance 12: with ranking off, the screen is hidden and a finish is not uploaded', async ({
  app,
  backend,
  page,
}) => {
  const rankingUrls = [];
  page.on('request', request => {
    if (request.url().includes('/api/ranking')) rankingUrls.push(request.url());
  });
  await app.launchSignedIn({records: [{type: 'race', fields: RACE}]});
  await openSettings(app);
  await expect(page.getByRole('switch', {name: 'Community ranking'})).not.toBeChecked();

  await app.navigateTo('RaceDetail', {raceId: RACE.id});
  await app.pressButton('Enter result');
  await app.getField('Finish time, hours').fill('8');
  await app.getField('Finish time, minutes').fill('20');
  await app.pressButton('Save result');
  await expect(app.getScreen('Analysis')).toContainText('8:20:00');
  await app.pressButton('Back');
  await expect(app.getScreen('RaceDetail')).toBeVisible();
  await expect(getRankingLink(page)).toBeHidden();
  await app.navigateTo('Ranking', {raceId: RACE.id});
  await expect(app.getScreen('RaceDetail')).toBeVisible();

  await page.evaluate(async () => {
    await window.phone.getRuntime().sync.syncNow();
    await window.phone.getRuntime().ranking.reconcileUploads();
  });
  await expect(app.getScreen('Ranking')).toBeHidden();
  expect(rankingUrls).toEqual([]);
  expect(await queryRows(backend, 'SELECT FROM community_times')).toEqual([]);
});

test('a runner opts in, adds a time offline and reads the ranking', async ({
  app,
  backend,
  page,
}) => {
  await insertCommunityTimes(backend.context.pool, {
    race: {...RACE, name: 'GRAND TRAIL DES CRETES et Hauts-Plateaux du Vercors 50k 2025'},
    typicalS: 9 * 3600,
    timeCount: 200,
  });
  const otherTimes = await queryRows(backend, 'SELECT finish_s FROM community_times');
  const fasterCount = otherTimes.filter(row => row.finish_s < FINISH_S).length;
  const slowerCount = otherTimes.filter(row => row.finish_s > FINISH_S).length;
  await app.launchSignedIn({
    records: [
      {type: 'race', fields: RACE},
      {type: 'raceResult', fields: {id: RACE.id, finishS: FINISH_S}},
    ],
  });
  await openSettings(app);
  await page.getByRole('switch', {name: 'Community ranking'}).click();
  await app.navigateTo('RaceDetail', {raceId: RACE.id});
  await getRankingLink(page).click();

  await app.getField('Official race name').fill('2025');
  await app.pressButton('Add my time');
  await expect(page.getByRole('alert')).toContainText('not only its year');
  await app.getField('Official race name').fill('Vercors ultra');
  const suggestion = page.getByRole('radio', {name: /VERCORS 50K.*200 times/});
  await suggestion.click();
  await expect(app.getField('Official race name')).toHaveValue(/^GRAND TRAIL/);
  await app.getField('Official race name').fill(PUBLIC_NAME);
  await expect(suggestion).toBeChecked();
  await app.auditScreen('ranking-name');
  backend.controls.setPhoneOffline(true);
  await app.pressButton('Add my time');
  await expect(app.getScreen('Ranking')).toContainText(
    'once you are online and your backup is up to date',
  );
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await app.auditScreen('ranking-offline');

  const upload = page.waitForResponse(
    response => response.ok() && response.url().includes('/api/ranking/times/'),
  );
  backend.controls.setPhoneOffline(false);
  await app.pressButton('Retry');
  expect((await upload).request().postDataJSON()).toEqual({
    raceKey: 'grand trail des cretes et hauts plateaux du vercors 50 km:2025',
    finishS: FINISH_S,
    terrainClass: 'mountain',
  });
  await expect(page.getByTestId('standing')).toHaveText(
    `Your position${fasterCount + 1}of 201Faster than ${Math.floor(slowerCount / 2)}% of runners`,
  );
  const rows = page.getByTestId('ranked-time');
  await expect(rows.filter({hasText: 'You'})).toHaveText(`${fasterCount + 1}8:20:00You`);
  await app.auditScreen('ranking');

  await app.pressButton('Show fastest');
  await app.pressButton('Slower times');
  await expect(app.getScreen('Ranking')).toContainText('11–20 of 201');
  await expect(rows.first()).toContainText(/^11/);
});
