import {afterAll, beforeAll, expect, test} from 'vitest';
import {syncEndpoints} from '@ridgepace/shared';
import {buildActivity, buildRace} from '../builders/records.js';
import {createSyncDevice} from '../support/createSyncDevice.js';
import {expectExactStoredBytes} from '../support/expectExactStoredBytes.js';
import {startTestServer} from '../support/startTestServer.js';

const CHECKPOINT = {id: 'refuge', raceId: 'race', name: 'Refuge', distanceM: 12_000};

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Two phones that share a race with a course, a checkpoint and a goal, and a 14 km run. */
async function createDevicePair() {
  const user = await server.createUser();
  const [first, second] = await Promise.all([0, 1].map(() => createSyncDevice(server, user)));
  await first.database.runTransaction(transaction => {
    transaction.saveRecord('race', buildRace({id: 'race', course: transaction.createBlob('line')}));
    transaction.saveRecord('checkpoint', CHECKPOINT);
    transaction.saveRecord('racePlan', {id: 'race', goalS: 30_000});
    transaction.saveRecord('activity', buildActivity({id: 'run', distanceM: 14_000}));
  });
  await syncDevices(first, second);
  return {user, first, second};
}

async function syncDevices(...devices) {
  for (const device of devices) await device.runSync();
}

const editName = ({database}) => database.saveRecord('race', {id: 'race', name: 'Edited'});

async function expectWholeRace({user, first, second}) {
  for (const {database} of [first, second]) {
    const {name, course} = database.getRecord('race', 'race');
    expect([name, await database.readBlob(course)]).toEqual(['Edited', 'line']);
    expect(database.listRecords('checkpoint')).toMatchObject([CHECKPOINT]);
    expect(database.listRecords('racePlan')).toMatchObject([{goalS: 30_000}]);
  }
  await expectExactStoredBytes(server, user.id);
}

test.each([
  ['offline', editName],
  [
    'offline, with a lost response',
    async device => {
      await editName(device);
      await device.runSync(() => 'lost');
    },
  ],
  [
    'while the deletion is being pulled',
    device =>
      device.runSync(endpoint => endpoint === syncEndpoints.pullChanges && editName(device)),
  ],
])('a deleted race that was edited %s returns whole', async (_, editRace) => {
  const {user, first, second} = await createDevicePair();
  await first.database.deleteRecord('race', 'race');
  await first.runSync();
  await editRace(second);
  await syncDevices(second, first);
  await expectWholeRace({user, first, second});
});

test('a deletion that lost its connection does not empty the race that an edit has restored since', async () => {
  const {user, first, second} = await createDevicePair();
  await first.database.deleteRecord('race', 'race');
  await first.runSync(() => 'lost');
  await editName(second);
  await syncDevices(second, first, second);
  await expectWholeRace({user, first, second});
});

test.each(['before', 'after'])(
  "edits of a race's details that arrive %s its deletion are deleted with it",
  async order => {
    const {user, first, second} = await createDevicePair();
    await first.database.deleteRecord('race', 'race');
    await second.database.runTransaction(transaction => {
      transaction.saveRecord('nutritionSettings', {id: 'race', carbsGPerH: 90});
      transaction.saveRecord('checkpoint', {id: CHECKPOINT.id, stopMinutes: 5});
    });
    await syncDevices(...(order === 'before' ? [second, first, second] : [first, second, first]));

    const sql = 'SELECT type FROM sync_records WHERE user_id = $1 AND record IS NOT NULL';
    expect(await server.queryRows(sql, [user.id])).toEqual([{type: 'activity'}]);
    for (const {database} of [first, second]) {
      expect(['race', 'checkpoint', 'nutritionSettings'].flatMap(database.listRecords)).toEqual([]);
    }
    await expectExactStoredBytes(server, user.id);
  },
);

test("importing the same file on a second phone keeps the first phone's edits", async () => {
  const {first, second} = await createDevicePair();
  for (const {database} of [first, second]) {
    await database.runTransaction(transaction =>
      transaction.createRecord(
        'activity',
        buildActivity({id: 'file', name: 'Track', track: transaction.createBlob('points')}),
      ),
    );
  }
  await first.database.saveRecord('activity', {id: 'file', name: 'Ridge loop', elevGainM: 900});
  await second.database.saveRecord('activity', {id: 'file', kind: 'hike'});
  await syncDevices(first, second, first);

  for (const {database} of [first, second]) {
    const activity = database.getRecord('activity', 'file');
    expect(activity).toMatchObject({name: 'Ridge loop', elevGainM: 900, kind: 'hike'});
    expect(await database.readBlob(activity.track)).toBe('points');
  }
});

const STRENGTH = {kind: 'strength', distanceM: 0};

test.each([
  [STRENGTH, {distanceM: 15_000}, {kind: 'run', distanceM: 15_000}],
  [{distanceM: 15_000}, STRENGTH, STRENGTH],
  [STRENGTH, {kind: 'hike'}, {kind: 'hike', distanceM: 14_000}],
  [{kind: 'trail'}, {distanceM: 15_000}, {kind: 'trail', distanceM: 15_000}],
])('the edits %j and then %j of a run give %j', async (firstEdit, secondEdit, expected) => {
  const {first, second} = await createDevicePair();
  await first.database.saveRecord('activity', {id: 'run', ...firstEdit});
  await second.database.saveRecord('activity', {id: 'run', ...secondEdit});
  await syncDevices(first, second, first);
  for (const {database} of [first, second]) {
    expect(database.getRecord('activity', 'run')).toMatchObject(expected);
  }
});
