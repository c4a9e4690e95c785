import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {PROFILE_ID, rankingEndpoints} from '@ridgepace/shared';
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
const UPLOADED_ROW = {race_key: 'ridge50k:2026', finish_s: 30_000, terrain_class: 'mountain'};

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

async function requestUpload({runtime}) {
  const entry = {raceId: RACE_ID, publicName: 'Ridge 50K', shouldUpload: true};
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
  await firstPhone.runtime.sync.syncNow();
  const user = await server.addUserSession(firstPhone.user);
  const secondPhone = await launchProxiedPhone({server, user});
  await secondPhone.runtime.sync.syncNow();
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
    const body = {raceKey, finishS: minutes * 60, terrainClass: 'flat'};
    await server.callEndpoint(rankingEndpoints.saveTime, {
      user,
      params: {rowId: randomUUID()},
      body,
    });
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
