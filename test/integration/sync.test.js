import {randomBytes, randomUUID} from 'node:crypto';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {
  DAY_MS,
  buildTrack,
  decodeTrack,
  encodeCourse,
  encodeTrack,
  syncEndpoints,
} from '@ridgepace/shared';
import {startTcpRelay} from '../../dev/backend/startTcpRelay.js';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {pruneUnreferencedChunks} from '../../server/src/services/sync/index.js';
import {buildActivity, buildRace} from '../builders/records.js';
import {createSyncDevice} from '../support/createSyncDevice.js';
import {launchPhone} from '../support/launchPhone.js';
import {startTestServer} from '../support/startTestServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function createDevicePair() {
  const user = await server.createUser();
  return {
    user,
    first: await createSyncDevice(server, user),
    second: await createSyncDevice(server, user),
  };
}

const selectUserRows = (table, user) =>
  server.queryRows(`SELECT * FROM ${table} WHERE user_id = $1`, [user.id]);
const saveCourse = ({database}, text) =>
  database.runTransaction(transaction =>
    transaction.saveRecord('race', buildRace({id: 'race', course: transaction.createBlob(text)})),
  );
const readCourse = ({database}) => database.readBlob(database.getRecord('race', 'race').course);

test('a new phone restores a course, a 40-hour track and several pages of activities exactly', async () => {
  const {first, second} = await createDevicePair();
  const courseText = encodeCourse(generateCourse({distanceM: 170_000, elevGainM: 10_000}));
  const indexes = Array.from({length: 28_800}, (_, index) => index);
  const trackText = encodeTrack(
    buildTrack({
      timesMs: indexes.map(index => 1_780_000_000_000 + index * 5000),
      lats: indexes.map(index => 45 + index * 0.00005),
      lons: indexes.map(index => 6 + Math.sin(index / 300) / 100),
      elevationsM: indexes.map(index => 1500 + 700 * Math.sin(index / 900)),
    }),
  );
  await saveCourse(first, courseText);
  await first.database.runTransaction(transaction => {
    transaction.saveRecord(
      'activity',
      buildActivity({
        id: 'long',
        name: 'NUL \u0000, half \ud83c',
        track: transaction.createBlob(trackText),
      }),
    );
    for (let index = 0; index < 250; index++) transaction.saveRecord('activity', buildActivity());
  });
  await first.runSync(endpoint => endpoint === syncEndpoints.uploadChunk && 'lost');
  await first.runSync();
  await second.runSync();
  await second.restartApp();

  expect(new Set(await second.database.loadAllRecords('activity'))).toEqual(
    new Set(first.database.listRecords('activity')),
  );
  expect(await readCourse(second)).toBe(courseText);
  const restoredText = await second.database.readBlob(
    second.database.getRecord('activity', 'long').track,
  );
  expect(restoredText).toBe(trackText);
  expect(decodeTrack(restoredText).timesMs).toHaveLength(28_800);
});

test.each(['pushChanges', 'pullChanges'])(
  'an edit made while %s is in flight is kept',
  async endpointName => {
    const {first, second} = await createDevicePair();
    await first.database.saveRecord('race', buildRace({id: 'race'}));
    await first.runSync(
      endpoint =>
        endpoint === syncEndpoints[endpointName] &&
        first.database.saveRecord('race', {id: 'race', name: 'Later'}),
    );
    await first.runSync();
    await second.runSync();
    expect(second.database.getRecord('race', 'race').name).toBe('Later');
  },
);

test('a course replaced between the pull and its download arrives with the next sync', async () => {
  const {first, second} = await createDevicePair();
  await saveCourse(first, 'old');
  await first.runSync();
  await second.runSync(() => saveCourse(first, 'new').then(() => first.runSync()));
  await second.runSync();
  expect(await readCourse(second)).toBe('new');
});

test("a result's outcome moves as one value, and defaults do not overwrite a profile", async () => {
  const {first, second} = await createDevicePair();
  await first.database.saveRecord('raceResult', {id: 'race', finishS: 30_000});
  await first.database.saveRecord('profile', {id: 'profile', units: 'mi'});
  await second.database.saveRecord('raceResult', {id: 'race', dnfKm: 60});
  await second.database.saveRecord('profile', {id: 'profile', theme: 'dark'});
  for (const device of [first, second, first]) await device.runSync();

  expect(first.database.getRecord('raceResult', 'race')).toMatchObject({finishS: null, dnfKm: 60});
  expect(first.database.getRecord('profile', 'profile')).toMatchObject({
    units: 'mi',
    theme: 'dark',
  });
});

test('the server refuses imported activities, unknown types and invalid records one by one', async () => {
  const user = await server.createUser();
  const edits = {id: {writerId: randomUUID(), sequence: 1}};
  const changes = [
    ['activity', buildActivity({source: 'strava'})],
    ['constructor', buildRace()],
    ['race', buildRace({distanceM: -1})],
    ['raceResult', {id: 'long', temperatures: Array(5000).fill({timeMs: 0, temperatureC: 0})}],
    ['race', buildRace()],
  ].map(([type, record]) => ({type, id: record.id, record, edits}));
  const {body} = await server.callEndpoint(syncEndpoints.pushChanges, {
    user,
    body: {changes, knownRevision: 0},
  });
  expect(body.results.map(result => result.status)).toEqual([
    'rejected',
    'rejected',
    'rejected',
    'rejected',
    'applied',
  ]);
});

test('pruning removes only chunks that no record refers to', async () => {
  const {user, first} = await createDevicePair();
  await saveCourse(first, 'referenced');
  await first.runSync();
  await server.callEndpoint(syncEndpoints.uploadChunk, {
    user,
    params: {blobId: randomUUID(), chunkIndex: 0},
    body: {text: 'unreferenced'},
  });
  await pruneUnreferencedChunks({
    ...server.context,
    clock: {getNowMs: () => Date.now() + 8 * DAY_MS},
  });
  expect(await selectUserRows('sync_blob_chunks', user)).toMatchObject([{text: 'referenced'}]);
});

test('the app retries by itself after the network returns', async () => {
  const user = await server.createUser();
  const network = await startTcpRelay({port: new URL(server.url).port});
  network.setOffline(true);
  const phone = await launchPhone({
    server,
    user,
    apiUrl: network.url,
    records: [{type: 'race', fields: buildRace({id: 'race'})}],
  });
  onTestFinished(() => phone.stopApp().then(network.close));
  const readStatus = () => phone.runtime.sync.store.getState().status;

  await expect.poll(readStatus, {timeout: 30_000}).toBe('failed');
  network.setOffline(false);
  await expect.poll(readStatus, {timeout: 30_000}).toBe('synced');
  expect((await selectUserRows('sync_records', user)).map(row => row.id)).toContain('race');
});

test('a full account keeps new records on the phone, still pulls, and a deletion makes room', async () => {
  const limitedServer = await startTestServer({environment: {ACCOUNT_STORAGE_MB: '0.1'}});
  const user = await limitedServer.createUser();
  const otherDevice = await createSyncDevice(limitedServer, user);
  const phone = await launchPhone({server: limitedServer, user});
  onTestFinished(() => phone.stopApp().then(limitedServer.close));
  const {database, sync} = phone.runtime;
  await sync.syncNow();

  // Random text does not compress: 60 kB, and 4 kB for each of at least 12 rows.
  await saveCourse(otherDevice, randomBytes(45_000).toString('base64'));
  await otherDevice.runSync();
  for (let index = 0; index < 10; index++)
    await otherDevice.database.saveRecord('race', buildRace());
  await otherDevice.runSync();
  await database.saveRecord('race', buildRace({id: 'new'}));
  await sync.syncNow();
  expect(sync.store.getState().error.code).toBe('accountStorageFull');
  expect(database.listRecords('race')).toHaveLength(12);
  const {status} = await limitedServer.callEndpoint(syncEndpoints.uploadChunk, {
    user,
    params: {blobId: randomUUID(), chunkIndex: 0},
    body: {text: 'chunk'},
  });
  expect(status).toBe(413);

  await database.deleteRecord('race', 'race');
  await sync.syncNow();
  await sync.syncNow();
  await otherDevice.runSync();
  expect(sync.store.getState().error).toBeNull();
  expect(otherDevice.database.getRecord('race', 'new')).not.toBeNull();
});

test('a change that the server rejects stays on the phone and is logged', async () => {
  const phone = await launchPhone({server, user: await server.createUser()});
  onTestFinished(phone.stopApp);
  const {api, database, sync} = phone.runtime;
  const {callEndpoint} = api;
  api.callEndpoint = async (endpoint, options) =>
    endpoint === syncEndpoints.pushChanges
      ? {results: [{status: 'rejected'}]}
      : callEndpoint(endpoint, options);
  await database.saveRecord('race', buildRace());
  await sync.syncNow();
  expect(await sync.countUnsyncedChanges()).toBe(1);
  expect(await phone.services.logger.readLog()).toContain('changeRejected');
});

test('an unconfirmed account does not launch as if it were being restored', async () => {
  const user = await server.createUser({isEmailConfirmed: false});
  const phone = await launchPhone({server, user});
  onTestFinished(phone.stopApp);
  expect(phone.runtime.sync.store.getState().status).toBe('emailUnconfirmed');
});

test('an unconfirmed address cannot sync', async () => {
  const device = await createSyncDevice(server, await server.createUser({isEmailConfirmed: false}));
  await device.database.saveRecord('race', buildRace());
  await expect(device.runSync()).rejects.toMatchObject({code: 'emailUnconfirmed'});
  expect(device.database.listRecords('outbox')).toHaveLength(1);
});
