import fs from 'node:fs';
import pg from 'pg';
import {describe, expect, onTestFinished, test} from 'vitest';
import {
  authEndpoints,
  buildRaceKey,
  decodeCourse,
  decodeTrack,
  rankingEndpoints,
  weatherEndpoints,
} from '@ridgepace/shared';
import {openUserDatabase} from '../../app/src/data/storage/openUserDatabase.js';
import {createFakeDevices} from '../../dev/fakes/createFakeDevices.js';
import {createFakeKeyValueStorage} from '../../dev/fakes/keyValueStorage.js';
import {TEST_LOGIN} from '../../dev/seed/testLogin.js';
import {listCourseFixes} from '../builders/liveRace.js';
import {connectFollower} from '../support/connectFollower.js';
import {createSyncDevice} from '../support/createSyncDevice.js';
import {expectExactStoredBytes} from '../support/expectExactStoredBytes.js';
import {createManualClock, launchRecordingPhone} from '../support/recordingPhone.js';
import {createScratchDatabase} from '../support/scratchDatabase.js';
import {startTestServer} from '../support/startTestServer.js';
import {launchBrowser} from './sharing/launchBrowser.js';

const NOW_MS = Date.parse('2027-01-09T08:18:00Z');
// Makes a loaded dump look like the database that wrote it, so that its credentials stay valid.
const RESET_RESTORE_MARKER_SQL = `DO $$ BEGIN
  IF to_regclass('public.restore_marker') IS NOT NULL THEN
    DELETE FROM public.restore_marker;
    INSERT INTO public.restore_marker DEFAULT VALUES;
  END IF;
END $$;`;

function loadFixtures(directoryName) {
  const readFixture = fileName =>
    fs.readFileSync(new URL(`../formats/${directoryName}/${fileName}`, import.meta.url), 'utf8');
  const phoneStore = JSON.parse(readFixture('phoneStore.json'));
  const userId = JSON.parse(phoneStore['device/session']).user.id;
  const storedRecords = Object.entries(phoneStore)
    .filter(([key]) => key.startsWith(`user/${userId}/record/`))
    .map(([key, text]) => ({type: key.split('/')[3], record: JSON.parse(text)}));

  /** `sql` runs on the dump before the migrations. */
  async function startRestoredServer(sql = '') {
    const database = await createScratchDatabase();
    const client = new pg.Client(database.url);
    await client.connect();
    await client.query(readFixture('database.sql') + RESET_RESTORE_MARKER_SQL + sql);
    await client.end();
    const server = await startTestServer({database, clock: createManualClock(NOW_MS)});
    onTestFinished(() => server.close());
    return server;
  }

  return {readFixture, phoneStore, userId, storedRecords, startRestoredServer};
}

async function expectRecordsAndBlobs(database, expectedRecords) {
  for (const {type, record} of expectedRecords) {
    await database.loadAllRecords(type);
    expect(database.getRecord(type, record.id), `${type} ${record.id}`).toMatchObject(record);
  }
  expect(database.store.getState().unreadableKeys).toEqual([]);

  const course = decodeCourse(
    await database.readBlob(database.getRecord('race', 'live-race').course),
  );
  expect(course.distanceM).toBeCloseTo(12_000, -2);
  const {timesMs} = decodeTrack(
    await database.readBlob(database.getRecord('activity', 'tracked').track),
  );
  expect([timesMs.length, timesMs.at(-1) - timesMs[0]]).toEqual([201, 200 * 8000]);
}

describe.each([
  ['version1', 17],
  ['version1.1', 17],
  ['version1.2', 32],
])('%s', (directoryName, typeCount) => {
  const {phoneStore, userId, storedRecords, startRestoredServer} = loadFixtures(directoryName);

  test('the phone store opens with every record, course and track', async () => {
    const keyValueStorage = createFakeKeyValueStorage(phoneStore);
    expect(new Set(storedRecords.map(entry => entry.type)).size).toBe(typeCount);
    await expectRecordsAndBlobs(
      await openUserDatabase({
        ...createFakeDevices({keyValueStorage, clock: createManualClock(NOW_MS)}),
        userId,
      }),
      // The migration resets the cursor.
      storedRecords.filter(({record}) => record.id !== 'syncCursor'),
    );
  });

  test('the database migrates, accepts the password and restores a new phone', async () => {
    const server = await startRestoredServer();
    await expectExactStoredBytes(server, userId);
    const {body: session} = await server.callEndpoint(authEndpoints.signIn, {body: TEST_LOGIN});
    const user = {...session.user, accessToken: session.accessToken};
    const device = await createSyncDevice(server, user);
    await device.runSync();

    const unsyncedTypes = ['localValue', 'outbox', 'raceCache', 'rankingUpload', 'mentalEntry'];
    await expectRecordsAndBlobs(
      device.database,
      storedRecords.filter(
        ({type, record}) => !unsyncedTypes.includes(type) && record.source !== 'strava',
      ),
    );
    expect(device.database.getRecord('mentalEntry', 'note').note).toBe('Synced');

    const ranking = await server.callEndpoint(rankingEndpoints.listTimes, {
      user,
      query: {raceKey: buildRaceKey('Ridge 50K', '2026-09-05'), pageIndex: 0},
    });
    expect(ranking.body.times).toEqual([{position: 1, finishS: 31_000}]);
    const weather = await server.callEndpoint(weatherEndpoints.getForecasts, {
      user,
      body: {points: [{lat: 46, lon: 7, elevationM: 2000, timeMs: NOW_MS}]},
    });
    expect(weather.body.forecasts[0][0].temperatureC).toBeCloseTo(12 - 6.5, 1);
    expect(await server.queryRows('SELECT user_id FROM strava_links')).toEqual([{user_id: userId}]);
  });

  test('the session, the recording and both queues continue where they stopped', async () => {
    const server = await startRestoredServer();
    const phone = await launchRecordingPhone({server, user: await server.createUser()});
    await phone.killApp(new Map(Object.entries(phoneStore)));
    expect(phone.runtime.userId).toBe(userId);
    expect(await phone.runtime.recorder.readPoints()).toHaveLength(201);

    const [share] = JSON.parse(phoneStore[`user/${userId}/scope/sharing/state`]).shares;
    const follower = connectFollower(share.url, {serverUrl: server.url});
    onTestFinished(follower.close);
    await expect
      .poll(() => follower.positions.at(-1)?.progressM, {timeout: 30_000})
      .toBeGreaterThan(2900);

    const {course} = phone.runtime.liveRace.store.getState().plan;
    await phone.emitFixes(listCourseFixes(course, {fromM: 3100, toM: 4800}));
    expect(phone.getRecording().details.progress).toMatchObject({
      progressM: expect.closeTo(4800, -1),
      arrivalsMs: {'checkpoint-1': expect.any(Number)},
    });

    await phone.runtime.sync.syncNow();
    const [{record}] = await server.queryRows("SELECT record FROM sync_records WHERE id = 'note'");
    expect(record.note).toBe('Unsynced');
    await phone.stopApp();
  });
});

test('the phone store completes a dump that is older than its cursor', async () => {
  const {readFixture, phoneStore, userId, startRestoredServer} = loadFixtures('version1');
  const server = await startRestoredServer(
    `DELETE FROM public.sync_records WHERE revision > 20;
     UPDATE public.sync_revisions SET revision = 20`,
  );
  const user = await server.addUserSession({id: userId});
  await (await createSyncDevice(server, user, createFakeKeyValueStorage(phoneStore))).runSync();
  const dumpedRowCount = readFixture('database.sql').match(/INTO public\.sync_records/g).length;
  expect(await server.queryRows('SELECT FROM sync_records')).toHaveLength(dumpedRowCount);
});

test('version1.1 keeps its deletions and its second account, and pulls the fields that it dropped', async () => {
  const {phoneStore, userId, startRestoredServer} = loadFixtures('version1.1');
  // A row that the phone has already pulled, with a field that version 1.1 does not know.
  const server = await startRestoredServer(
    `UPDATE public.sync_records SET record = (record::jsonb || '{"averageHeartRateBpm": 151}')::json
     WHERE type = 'activity' AND id = 'activity-1'`,
  );
  const keyValueStorage = createFakeKeyValueStorage(phoneStore);
  const openAccount = async id =>
    createSyncDevice(server, await server.addUserSession({id}), keyValueStorage);
  const {database, runSync} = await openAccount(userId);
  await database.saveRecord('activity', {id: 'activity-1', distanceM: 10_100, movingTimeS: 3100});
  await runSync();
  expect(database.getRecord('activity', 'activity-1')).toMatchObject({
    distanceM: 10_100,
    averageHeartRateBpm: 151,
  });

  await (await openAccount(JSON.parse(phoneStore['device/accounts'])[0].id)).runSync();
  expect(
    await server.queryRows(
      `SELECT id, record->>'name' AS name FROM sync_records
       WHERE type = 'race' AND id ~ 'deleted|second' ORDER BY id`,
    ),
  ).toEqual([
    {id: 'deleted-race', name: null},
    {id: 'race-deleted-offline', name: null},
    {id: 'second-race', name: 'Unsynced name'},
  ]);
});

test('version1.2 keeps its crew link, with the bag and the entered time', async () => {
  const {storedRecords, startRestoredServer} = loadFixtures('version1.2');
  const {record: linkState} = storedRecords.find(({record}) => record.id === 'raceLinks');
  const [url] = Object.values(linkState.value.urlsById);
  const browser = await launchBrowser(await startRestoredServer(), url);
  const {record: entry} = storedRecords.find(({record}) => record.source === 'crew');
  const {stations} = browser.projectRace();
  expect(stations[0].arrivalMs).toBe(entry.arrivalMs);
  expect(stations[1].bag.contents.join()).toContain('Socks');
});
