import fc from 'fast-check';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {syncEndpoints} from '@ridgepace/shared';
import {createFakeKeyValueStorage} from '../../dev/fakes/keyValueStorage.js';
import {buildActivity, buildRace} from '../builders/records.js';
import {backUpDatabase} from '../support/backUpDatabase.js';
import {createSyncDevice} from '../support/createSyncDevice.js';
import {EDIT_KINDS, RACE_IDS, editRace, readRaceState} from '../support/raceEdits.js';
import {startTestServer} from '../support/startTestServer.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function syncNewDevice(user, keyValueStorage) {
  const device = await createSyncDevice(server, user, keyValueStorage);
  await device.runSync();
  return device;
}

async function pushRace(device, fields) {
  await device.database.saveRecord('race', fields);
  await device.runSync();
}

/** Backs up an account that has the race "race". */
async function createBackedUpAccount(keyValueStorage) {
  const user = await server.createUser();
  const device = await syncNewDevice(user, keyValueStorage);
  await pushRace(device, buildRace({id: 'race', name: 'Backed up', startTime: '06:00'}));
  return {user, device, restoreDatabase: await backUpDatabase(server)};
}

const getRace = ({database}) => database.getRecord('race', 'race');
const listRaceIds = ({database}) => database.listRecords('race').map(race => race.id);

test('lost records, blobs and deletions return, also when the upload is interrupted', async () => {
  const {user, device, restoreDatabase} = await createBackedUpAccount();
  await device.database.runTransaction(transaction => {
    transaction.deleteRecord('race', 'race');
    transaction.saveRecord('race', buildRace({id: 'new', course: transaction.createBlob('line')}));
    transaction.saveRecord('activity', buildActivity({source: 'strava'}));
    for (let index = 0; index < 150; index++) {
      transaction.saveRecord('activity', buildActivity({startAt: '2020-05-01T06:00:00.000Z'}));
    }
  });
  await device.runSync();
  await restoreDatabase();

  await device.restartApp();
  await device.runSync(() => 'lost');
  await device.restartApp();
  await device.runSync();
  expect(await device.database.loadAllRecords('outbox')).toEqual([]);
  const {database} = await syncNewDevice(user);
  expect(listRaceIds({database})).toEqual(['new']);
  expect(await database.readBlob(database.getRecord('race', 'new').course)).toBe('line');
  expect(await database.loadAllRecords('activity')).toHaveLength(150);
});

test('a phone that pushed first keeps its edits, and receives the lost ones', async () => {
  const {user, device, restoreDatabase} = await createBackedUpAccount();
  await pushRace(device, {id: 'race', name: 'Lost', startTime: '07:00'});
  await restoreDatabase();
  const otherDevice = await syncNewDevice(user);
  for (const name of ['One', 'Two', 'Latest']) await pushRace(otherDevice, {id: 'race', name});

  await pushRace(device, {id: 'race', placeName: 'Unsent'});
  await otherDevice.runSync();
  for (const race of [device, otherDevice].map(getRace)) {
    expect(race).toMatchObject({name: 'Latest', startTime: '07:00', placeName: 'Unsent'});
  }
});

test('a lost push is noticed although its pull never completed', async () => {
  const {user, device, restoreDatabase} = await createBackedUpAccount();
  await device.database.saveRecord('race', {id: 'race', name: 'Pushed'});
  await device.runSync(endpoint => endpoint === syncEndpoints.pullChanges && 'lost');
  await restoreDatabase();
  await device.runSync();
  expect(getRace(await syncNewDevice(user)).name).toBe('Pushed');
});

test('an unreadable record is not uploaded as a deletion', async () => {
  const keyValueStorage = createFakeKeyValueStorage();
  const {user, device, restoreDatabase} = await createBackedUpAccount(keyValueStorage);
  await device.database.deleteRecord('race', 'race');
  await pushRace(device, buildRace({id: 'race'}));
  keyValueStorage.entries.set(`user/${user.id}/record/race/race`, '{');
  await restoreDatabase();
  await device.restartApp();
  await device.runSync();
  expect(getRace(await syncNewDevice(user)).name).toBe('Backed up');
});

test('phones of any age, returning in any order, rebuild the state before the restore', async () => {
  const commandsArbitrary = fc.array(
    fc.record({
      kind: fc.constantFrom(...EDIT_KINDS),
      deviceIndex: fc.nat(2),
      raceId: fc.constantFrom(...RACE_IDS),
    }),
    {minLength: 6, maxLength: 14},
  );
  const orderArbitrary = fc.shuffledSubarray([0, 1, 2], {minLength: 3});
  const readRaces = ({database}) => Promise.all(RACE_IDS.map(id => readRaceState(database, id)));

  await fc.assert(
    fc.asyncProperty(
      commandsArbitrary,
      fc.nat(5),
      orderArbitrary,
      async (commands, backupStep, order) => {
        const user = await server.createUser();
        const devices = await Promise.all(order.map(() => createSyncDevice(server, user)));
        let restoreDatabase;
        for (const [step, command] of commands.entries()) {
          if (step === backupStep) restoreDatabase = await backUpDatabase(server);
          await editRace(devices[command.deviceIndex].database, command, step);
          await devices[command.deviceIndex].runSync();
        }
        const expectedRaces = await readRaces(await syncNewDevice(user));

        await restoreDatabase();
        for (const deviceIndex of [...order, ...order]) await devices[deviceIndex].runSync();
        for (const device of [...devices, await syncNewDevice(user)]) {
          expect(await readRaces(device)).toEqual(expectedRaces);
        }
      },
    ),
    {numRuns: 15},
  );
});
