import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {canonicalizeRaceKey, rankingEndpoints} from '@ridgepace/shared';
import {startTestServer} from '../../test/support/startTestServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await server.queryRows('DELETE FROM community_times');
});
afterAll(() => server.close());

const listRows = () => server.queryRows('SELECT * FROM community_times');

const saveTime = (user, {rowId = randomUUID(), ...time}) =>
  server.callEndpoint(rankingEndpoints.saveTime, {
    user,
    params: {rowId},
    body: {raceKey: 'city10k:2026', finishS: 30_000, terrainClass: 'flat', ...time},
  });

test('an unconfirmed address cannot add a time', async () => {
  const user = await server.createUser({isEmailConfirmed: false});
  expect((await saveTime(user, {})).body.error.code).toBe('emailUnconfirmed');
});

test('the summary and pages rank ties equally, also across a page boundary', async () => {
  const user = await server.createUser();
  const raceKey = 'city10k:2026';
  for (const minutes of [52, 40, 41, 42, 43, 44, 45, 46, 47, 48, 50, 50]) {
    await saveTime(user, {raceKey, finishS: minutes * 60});
  }
  const readRanking = async (endpoint, query) =>
    (await server.callEndpoint(endpoint, {user, query: {raceKey, ...query}})).body;

  expect(await readRanking(rankingEndpoints.getSummary, {finishS: 3000})).toEqual({
    totalCount: 12,
    fasterCount: 9,
    slowerCount: 1,
    fastestS: 2400,
    medianS: 2700,
    histogram: {fromS: 2400, binWidthS: 60, counts: [1, 1, 1, 1, 1, 1, 1, 1, 1, 0, 2, 0, 1]},
  });
  expect((await readRanking(rankingEndpoints.listTimes, {pageIndex: 1})).times).toEqual([
    {position: 10, finishS: 3000},
    {position: 12, finishS: 3120},
  ]);
  expect(await readRanking(rankingEndpoints.getSummary, {raceKey: 'city10k:2025'})).toMatchObject({
    totalCount: 0,
    histogram: null,
  });
});

test('an account adds 20 possible times a day, and can still correct them', async () => {
  const user = await server.createUser();
  expect((await saveTime(user, {finishS: 1})).body.error.code).toBe('impossibleTime');
  const rowId = randomUUID();
  await saveTime(user, {rowId});
  await Promise.all(Array.from({length: 22}, () => saveTime(user, {})));
  expect(await listRows()).toHaveLength(20);
  expect((await saveTime(user, {rowId, finishS: 3000})).status).toBe(200);
  expect((await saveTime(await server.createUser(), {})).status).toBe(200);
});

test('spellings of a distance share a ranking, and similar names of that year are suggested', async () => {
  const user = await server.createUser();
  const names = ['test trail 50k', 'testtrail50km', 'test trail 100 miles', 'other trail 50k'];
  for (const name of names) await saveTime(user, {raceKey: `${name}:2026`});
  await saveTime(user, {raceKey: 'test trail 50k:2025'});
  const {body} = await server.callEndpoint(rankingEndpoints.listSimilarRaces, {
    user,
    query: {raceKey: 'the test trail 50:2026'},
  });
  expect(body.races).toEqual([
    {name: 'test trail 50k', timeCount: 2},
    {name: 'test trail 100 miles', timeCount: 1},
  ]);
});

test('the migration gives rows of version 1.1 their canonical keys', async () => {
  const directory = new URL('../migrations/', import.meta.url);
  const fileName = fs.readdirSync(directory).find(name => name.endsWith('_race_names.sql'));
  const names = ['trail50km', 'trail50kilometres', '100milerun', '100mileadville', '富士50kms'];
  await server.queryRows('ALTER TABLE community_times DROP race_name');
  await server.queryRows(
    "INSERT INTO community_times SELECT gen_random_uuid(), unnest($1::text[]) || ':2026', 1, 'flat'",
    [names],
  );
  await server.queryRows(fs.readFileSync(new URL(fileName, directory), 'utf8'));
  const keysByName = Object.fromEntries(
    (await listRows()).map(row => [row.race_name, row.race_key]),
  );
  expect(keysByName.trail50km).toBe('trail50k:2026');
  for (const name of names) expect(keysByName[name]).toBe(canonicalizeRaceKey(`${name}:2026`));
});
