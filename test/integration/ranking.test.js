import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {PROFILE_ID} from '@ridgepace/shared';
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

function queueUpload({runtime}, fields) {
  const entry = {raceId: RACE_ID, publicName: 'Ridge 50K', shouldUpload: true, ...fields};
  return saveRankingEntry(runtime.database, entry);
}

async function requestUpload(phone, fields) {
  await queueUpload(phone, fields);
  await phone.runtime.ranking.reconcileUploads();
}

async function addFinishedRace({runtime}, raceId, finishS) {
  await runtime.database.saveRecord('race', buildRace({id: raceId}));
  await runtime.database.saveRecord('raceResult', {id: raceId, finishS});
  await runtime.ranking.reconcileUploads();
}

async function saveRecord({runtime}, type, fields) {
  await runtime.database.saveRecord(type, {
    id: type === 'profile' ? PROFILE_ID : RACE_ID,
    ...fields,
  });
  await runtime.ranking.reconcileUploads();
}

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
    await addFinishedRace(phone, 'copy', 29_000);
    await requestUpload(phone, {raceId: 'copy', publicName: 'Ridge 50 km'});
    expect(await listRows()).toEqual([UPLOADED_ROW]);
    expect(getOtherPhoneFinishS(phone, 'copy')).toBe(30_000);

    // The old phone returns and removes the row of the deleted race.
    await server.queryRows('DELETE FROM community_times');
    await requestUpload(phone, {raceId: 'copy'});
    expect(await listRows()).toEqual([{...UPLOADED_ROW, finish_s: 29_000}]);
  },
);

test('a request is not judged by a row check that began before it', async () => {
  const oldPhone = await launchRankedPhone();
  await requestUpload(oldPhone);
  oldPhone.runtime.ranking.stop();
  const phone = await launchSecondPhone(oldPhone);
  await phone.runtime.database.deleteRecord('race', RACE_ID);
  await addFinishedRace(phone, 'copy', 29_000);

  await Promise.all([
    phone.proxy.runBeforeResponse('GET /api/ranking', async () => {
      await server.queryRows('DELETE FROM community_times');
      await queueUpload(phone, {raceId: 'copy'});
    }),
    phone.runtime.ranking.reconcileUploads(),
  ]);
  await phone.runtime.ranking.reconcileUploads();
  expect(await listRows()).toEqual([{...UPLOADED_ROW, finish_s: 29_000}]);
});

test('a request during another upload waits for its own sync, and adds no duplicate', async () => {
  const firstPhone = await launchRankedPhone();
  await addFinishedRace(firstPhone, 'other', 31_000);
  const secondPhone = await launchSecondPhone(firstPhone);

  await Promise.all([
    secondPhone.proxy.runBeforeResponse('PUT /api/ranking', async () => {
      await requestUpload(firstPhone);
      await firstPhone.runtime.sync.syncNow();
      await queueUpload(secondPhone);
    }),
    requestUpload(secondPhone, {raceId: 'other', publicName: 'Valley 50K'}),
  ]);
  await secondPhone.runtime.ranking.reconcileUploads();
  expect((await listRows()).map(row => row.finish_s).sort()).toEqual([30_000, 31_000]);
});

test('a failed sync delays an addition, but not a deletion', async () => {
  const firstPhone = await launchRankedPhone();
  await addFinishedRace(firstPhone, 'other', 31_000);
  const secondPhone = await launchSecondPhone(firstPhone);
  await requestUpload(secondPhone, {raceId: 'other', publicName: 'Valley 50K'});
  await secondPhone.runtime.sync.syncNow();
  for (const method of ['GET', 'POST']) secondPhone.proxy.faults.set(`${method} /api/sync`, 503);
  await requestUpload(firstPhone);
  await firstPhone.runtime.sync.syncNow();

  await secondPhone.runtime.database.deleteRecord('race', 'other');
  await requestUpload(secondPhone);
  expect(await listRows()).toEqual([UPLOADED_ROW]);

  secondPhone.proxy.faults.clear();
  await secondPhone.runtime.ranking.reconcileUploads();
  expect(await listRows()).toEqual([UPLOADED_ROW]);
  expect(getOtherPhoneFinishS(secondPhone)).toBe(30_000);
});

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
  const phone = await launchProxiedPhone({server, user, records: RECORDS});
  await requestUpload(phone);
  expect(phone.proxy.countRequests('/api/ranking')).toBe(0);

  await server.queryRows('UPDATE users SET email_confirmed_at = now() WHERE id = $1', [user.id]);
  await phone.getApplication().account.reloadAccount();
  await expect.poll(listRows, {timeout: 30_000}).toEqual([UPLOADED_ROW]);
});
