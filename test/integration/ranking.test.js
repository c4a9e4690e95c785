import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {PROFILE_ID, canonicalizeRaceKey, rankingEndpoints} from '@ridgepace/shared';
import {findOtherPhoneTime} from '../../app/src/data/ranking/rankedTimes.js';
import {saveRankingEntry} from '../../app/src/data/ranking/rankingUploads.js';
import {buildRace} from '../builders/records.js';
import {launchProxiedPhone} from '../support/launchProxiedPhone.js';
import {listTablesContaining} from '../support/listTablesContaining.js';
import {startTestServer} from '../support/startTestServer.js';

const RACE_ID = 'ranked-race';
const RECORDS = [
  {type: 'profile', fields: {id: PROFILE_ID, rankingOptIn: true}},
  {type: 'race', fields: buildRace({id: RACE_ID, name: 'My birthday run'})},
  {type: 'raceResult', fields: {id: RACE_ID, finishS: 30_000}},
];
const UPLOADED_ROW = {
  race_key: 'ridge50k:2026',
  finish_s: 30_000,
  terrain_class: 'mountain',
  race_name: 'ridge 50k',
};

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await server.queryRows('DELETE FROM community_times');
});
afterAll(() => server.close());

const launchRankedPhone = () => launchProxiedPhone({server, records: RECORDS});
const listRows = async () =>
  (await server.queryRows('SELECT * FROM community_times')).map(({id, ...row}) => row);

async function requestUpload({runtime}, fields) {
  const entry = {raceId: RACE_ID, publicName: 'Ridge 50K', shouldUpload: true, ...fields};
  await saveRankingEntry(runtime.database, entry);
  await runtime.ranking.reconcileUploads();
}

async function saveRecord({runtime}, type, fields) {
  await runtime.database.saveRecord(type, {
    id: type === 'profile' ? PROFILE_ID : RACE_ID,
    ...fields,
  });
  await runtime.ranking.reconcileUploads();
}

const saveTime = (user, {rowId = randomUUID(), ...time}) =>
  server.callEndpoint(rankingEndpoints.saveTime, {
    user,
    params: {rowId},
    body: {raceKey: 'city10k:2026', finishS: 30_000, terrainClass: 'flat', ...time},
  });

/** Resolves to a second phone that has pulled the records of `firstPhone`. */
async function launchSecondPhone(firstPhone) {
  await firstPhone.runtime.sync.syncNow();
  const phone = await launchProxiedPhone({
    server,
    user: await server.addUserSession(firstPhone.user),
  });
  await phone.runtime.sync.syncNow();
  await phone.runtime.ranking.reconcileUploads();
  return phone;
}

const getOtherPhoneFinishS = ({runtime}, raceId = RACE_ID) =>
  findOtherPhoneTime(runtime.database, {raceId, raceKey: 'ridge50k:2026'})?.finishS;

test('a retry after a lost response and a restart adds no row', async () => {
  const phone = await launchRankedPhone();
  phone.proxy.faults.set('PUT /api/ranking', 'dropResponse');
  await requestUpload(phone);
  expect(phone.runtime.database.getRecord('rankingEntry', RACE_ID).isUploaded).toBe(false);

  phone.proxy.faults.clear();
  await phone.restartApp();
  await phone.runtime.ranking.reconcileUploads();
  expect(phone.runtime.database.getRecord('rankingEntry', RACE_ID).isUploaded).toBe(true);
  expect(await listRows()).toEqual([UPLOADED_ROW]);
});

test('neither another table nor the log links a row to its user', async () => {
  const phone = await launchRankedPhone();
  await requestUpload(phone);
  await phone.runtime.sync.syncNow();
  const [{id}] = await server.queryRows('SELECT id FROM community_times');
  expect(await listTablesContaining(server, id)).toEqual(['community_times']);
  expect(await listTablesContaining(server, phone.user.id)).not.toContain('community_times');
  const log = server.logLines.join('');
  expect(log).toContain('/api/ranking/times/:rowId');
  for (const text of [id, phone.user.id, 'ridge50k']) expect(log).not.toContain(text);
});

test('a correction replaces the row, and a DNF or a deleted race removes it', async () => {
  const phone = await launchRankedPhone();
  await requestUpload(phone);
  await saveRecord(phone, 'raceResult', {finishS: 30_060});
  await saveRecord(phone, 'race', {name: 'A private name'});
  expect(await listRows()).toEqual([{...UPLOADED_ROW, finish_s: 30_060}]);

  await saveRecord(phone, 'raceResult', {finishS: null, dnfKm: 31});
  expect(await listRows()).toEqual([]);
  await requestUpload(phone);
  expect(await listRows()).toEqual([]);

  await saveRecord(phone, 'raceResult', {finishS: 30_000, dnfKm: null});
  await requestUpload(phone);
  expect(await listRows()).toEqual([UPLOADED_ROW]);
  await phone.runtime.database.deleteRecord('race', RACE_ID);
  await phone.runtime.ranking.reconcileUploads();
  expect(await listRows()).toEqual([]);
});

test('a second phone that queued the same time offline adds no duplicate', async () => {
  const firstPhone = await launchRankedPhone();
  const secondPhone = await launchSecondPhone(firstPhone);
  secondPhone.proxy.faults.set('', 'dropRequest');
  await requestUpload(secondPhone);

  await requestUpload(firstPhone);
  await firstPhone.runtime.sync.syncNow();
  secondPhone.proxy.faults.clear();
  await secondPhone.runtime.ranking.reconcileUploads();
  expect(await listRows()).toEqual([UPLOADED_ROW]);
  expect(secondPhone.runtime.database.getRecord('rankingEntry', RACE_ID).isUploaded).toBe(true);
});

test('opting out drops a queued upload', async () => {
  const phone = await launchRankedPhone();
  phone.proxy.faults.set('', 'dropRequest');
  await requestUpload(phone);
  await saveRecord(phone, 'profile', {rankingOptIn: false});
  await saveRecord(phone, 'profile', {rankingOptIn: true});
  phone.proxy.faults.clear();
  await phone.runtime.ranking.reconcileUploads();
  expect(await listRows()).toEqual([]);
});

test('opting out keeps an uploaded time and stops corrections', async () => {
  const phone = await launchRankedPhone();
  await requestUpload(phone);
  await saveRecord(phone, 'profile', {rankingOptIn: false});
  await saveRecord(phone, 'raceResult', {finishS: 29_000});
  expect(await listRows()).toEqual([UPLOADED_ROW]);
  expect(phone.proxy.countRequests('/api/ranking')).toBe(1);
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

test.each(['1.1', '1.2'])(
  'a new phone knows the time that app %s uploaded, and adds no duplicate',
  async version => {
    const oldPhone = await launchRankedPhone();
    await requestUpload(oldPhone);
    oldPhone.runtime.ranking.stop();
    if (version === '1.1') await oldPhone.runtime.database.deleteRecord('rankedTime', RACE_ID);
    const phone = await launchSecondPhone(oldPhone);
    await saveRecord(phone, 'raceResult', {finishS: 29_000});
    expect(getOtherPhoneFinishS(phone)).toBe(30_000);

    await phone.runtime.database.deleteRecord('race', RACE_ID);
    await saveRecord(phone, 'race', buildRace({id: 'copy'}));
    await saveRecord(phone, 'raceResult', {id: 'copy', finishS: 29_000});
    await requestUpload(phone, {raceId: 'copy', publicName: 'Ridge 50 km'});
    expect(await listRows()).toEqual([UPLOADED_ROW]);
    expect(getOtherPhoneFinishS(phone, 'copy')).toBe(30_000);

    // The old phone returns and removes the row of the deleted race.
    await server.queryRows('DELETE FROM community_times');
    await requestUpload(phone, {raceId: 'copy'});
    expect(await listRows()).toEqual([{...UPLOADED_ROW, finish_s: 29_000}]);
  },
);

test('a correction on a second phone reaches the ranking through the first', async () => {
  const firstPhone = await launchRankedPhone();
  await requestUpload(firstPhone);
  const secondPhone = await launchSecondPhone(firstPhone);
  await saveRecord(secondPhone, 'raceResult', {finishS: 29_000});
  for (const {runtime} of [secondPhone, firstPhone, firstPhone, secondPhone]) {
    await runtime.sync.syncNow();
    await runtime.ranking.reconcileUploads();
  }
  expect(await listRows()).toEqual([{...UPLOADED_ROW, finish_s: 29_000}]);
  expect(getOtherPhoneFinishS(secondPhone)).toBe(29_000);
});

test('an upload waits for the confirmation of the address', async () => {
  const user = await server.createUser({isEmailConfirmed: false});
  expect((await saveTime(user, {})).body.error.code).toBe('emailUnconfirmed');
  const phone = await launchProxiedPhone({server, user, records: RECORDS});
  await requestUpload(phone);
  expect(phone.proxy.countRequests('/api/ranking')).toBe(0);

  await server.queryRows('UPDATE users SET email_confirmed_at = now() WHERE id = $1', [user.id]);
  await phone.getApplication().account.reloadAccount();
  await expect.poll(listRows, {timeout: 30_000}).toEqual([UPLOADED_ROW]);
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
  const directory = new URL('../../server/migrations/', import.meta.url);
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
