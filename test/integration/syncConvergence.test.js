import fc from 'fast-check';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {CodedError, syncEndpoints} from '@ridgepace/shared';
import {getStoredValue} from '../../app/src/data/storage/storedRecords.js';
import {buildRace} from '../builders/records.js';
import {backUpDatabase} from '../support/backUpDatabase.js';
import {createSyncDevice} from '../support/createSyncDevice.js';
import {createVersionedDevice} from '../support/createVersionedDevice.js';
import {EDIT_KINDS, RACE_IDS, editRace, readRaceState} from '../support/raceEdits.js';
import {startTestServer} from '../support/startTestServer.js';

const LATER_EDIT_KINDS = ['surface', 'type'];
const OTHER_KINDS = ['sync', 'sync', 'sync', 'loseResponse', 'repeatRequest', 'restart', 'upgrade'];

const commandArbitrary = fc.record({
  kind: fc.constantFrom(...EDIT_KINDS, ...LATER_EDIT_KINDS, ...OTHER_KINDS),
  deviceIndex: fc.nat(1),
  raceId: fc.constantFrom(...RACE_IDS),
  requestIndex: fc.nat(50),
});

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function createDevices(...versions) {
  const user = await server.createUser();
  const devices = [];
  for (const version of versions) devices.push(await createVersionedDevice(server, user, version));
  return devices;
}

const getRace = (device, id) => device.accessDatabase(database => database.getRecord('race', id));
const saveRace = (device, fields) =>
  device.accessDatabase(database => database.saveRecord('race', fields));

/** `surface` is undefined on a phone that has never received one. */
const readState = (device, id) =>
  device.accessDatabase(async database => {
    const race = getStoredValue(database.getRecord('race', id));
    return race && {...(await readRaceState(database, id)), type: race.type, surface: race.surface};
  });

/** Returns the names of the values that the edit sets. */
async function applyEdit(device, command, step) {
  const {kind, raceId: id} = command;
  if (!LATER_EDIT_KINDS.includes(kind)) {
    const names = await device.accessDatabase(database => editRace(database, command, step));
    return [
      ...names,
      ...(names.includes('course') ? ['surface'] : []),
      ...(names.length > 1 ? ['type'] : []),
    ];
  }
  const race = await getRace(device, id);
  if (device.version !== 'later' || !race) return [];
  const value = kind === 'surface' ? `Surface ${step}` : race.type === 'sky' ? 'road' : 'sky';
  await saveRace(device, {id, [kind]: value});
  return kind === 'surface' ? ['surface', 'course'] : ['type'];
}

test('two devices, upgraded at any time, converge on the later arrival of each field', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, {minLength: 20, maxLength: 48, size: 'max'}),
      fc.constantFrom('current', 'later'),
      async (commands, firstVersion) => {
        const devices = await createDevices(firstVersion, 'current');
        // The model: each edit arrives exactly once, with the first push after it.
        const expectedStates = Object.fromEntries(RACE_IDS.map(id => [id, null]));
        const unsentNames = [new Map(), new Map()];

        async function syncDevice(deviceIndex, onResponse) {
          for (const [id, names] of unsentNames[deviceIndex]) {
            const state = await readState(devices[deviceIndex], id);
            if (!state || !expectedStates[id]) expectedStates[id] = state;
            for (const name of names) {
              if (state?.[name] !== undefined) expectedStates[id][name] = state[name];
            }
          }
          unsentNames[deviceIndex].clear();
          await devices[deviceIndex].runSync(onResponse);
        }

        for (const [step, command] of commands.entries()) {
          const {kind, deviceIndex, raceId} = command;
          const device = devices[deviceIndex];
          if (kind === 'sync') await syncDevice(deviceIndex);
          else if (kind === 'loseResponse') {
            await syncDevice(
              deviceIndex,
              (endpoint, {results}) =>
                results?.every(result => result.status === 'applied') && 'lost',
            );
          } else if (kind === 'repeatRequest') await device.repeatWrite(command.requestIndex);
          else if (kind === 'restart') await device.restartApp();
          else if (kind === 'upgrade') await device.upgradeApp();
          else {
            const earlierNames = unsentNames[deviceIndex].get(raceId) ?? [];
            const names = [...earlierNames, ...(await applyEdit(device, command, step))];
            if (names.length > 0) unsentNames[deviceIndex].set(raceId, names);
          }
        }
        for (const deviceIndex of [0, 1, 0]) await syncDevice(deviceIndex);

        for (const device of devices) {
          await device.upgradeApp();
          await device.runSync();
          for (const id of RACE_IDS)
            expect(await readState(device, id)).toEqual(expectedStates[id]);
          for (const type of ['outbox', 'deferredChange']) {
            expect(await device.accessDatabase(database => database.loadAllRecords(type))).toEqual(
              [],
            );
          }
        }
      },
    ),
    {numRuns: 40},
  );
});

test('an earlier app keeps the fields, blobs and records of a later one, and reads them after its upgrade', async () => {
  const [later, earlier] = await createDevices('later', 'current');
  await later.accessDatabase(database =>
    database.runTransaction(transaction => {
      const roadBook = transaction.createBlob('Left at the chapel');
      transaction.saveRecord('race', buildRace({id: 'race', surface: 'Scree', roadBook}));
      transaction.saveRecord('race', buildRace({id: 'sky', type: 'sky'}));
    }),
  );
  for (const device of [later, earlier]) await device.runSync();
  expect(await getRace(earlier, 'sky')).toBeNull();
  await saveRace(earlier, {id: 'race', distanceM: 51_000});
  await earlier.runSync();

  await earlier.upgradeApp();
  await saveRace(earlier, {id: 'race', distanceM: 52_000});
  for (const device of [earlier, later]) {
    await device.runSync();
    const race = await getRace(device, 'race');
    expect(race).toMatchObject({surface: 'Scree', distanceM: 52_000});
    expect(await device.accessDatabase(database => database.readBlob(race.roadBook))).toBe(
      'Left at the chapel',
    );
    expect(await getRace(device, 'sky')).toMatchObject({type: 'sky'});
  }
});

test('an earlier server keeps a new field, and accepts a new value after its upgrade', async () => {
  const devices = await createDevices('later', 'later');
  for (const device of devices) device.serverVersion = 'current';
  await saveRace(devices[0], buildRace({id: 'race', surface: 'Scree'}));
  await saveRace(devices[0], buildRace({id: 'sky', type: 'sky'}));
  for (const device of devices) await device.runSync();
  expect(await getRace(devices[1], 'race')).toMatchObject({surface: 'Scree'});

  for (const device of devices) await Object.assign(device, {serverVersion: 'later'}).runSync();
  expect(await getRace(devices[1], 'sky')).toMatchObject({type: 'sky'});
});

test('nothing is pushed to a server of version 1.1, which would drop new fields', async () => {
  const device = await createSyncDevice(server, await server.createUser());
  const {callEndpoint, database} = device;
  device.callEndpoint = (endpoint, options) =>
    endpoint === syncEndpoints.getProtocol
      ? Promise.reject(new CodedError('notFound', 'HTTP 404'))
      : callEndpoint(endpoint, options);
  await database.saveRecord('race', buildRace());
  await expect(device.runSync()).rejects.toMatchObject({code: 'serverOutdated'});
  expect(database.listRecords('outbox')).toHaveLength(1);
});

test("after a restore, an earlier app's newer copy does not hide a later app's field", async () => {
  const [later, earlier] = await createDevices('later', 'current');
  const restoreDatabase = await backUpDatabase(server);
  await saveRace(later, buildRace({id: 'race', surface: 'Scree'}));
  for (const device of [later, earlier]) await device.runSync();
  await saveRace(earlier, {id: 'race', name: 'Renamed'});
  await earlier.runSync();
  await restoreDatabase();
  for (const device of [earlier, later]) await device.runSync();
  expect(await getRace(later, 'race')).toMatchObject({surface: 'Scree', name: 'Renamed'});
});
