import {expect, test, vi} from 'vitest';
import {loadRaceActivities} from '../../app/src/data/prediction/loadRaceActivities.js';
import {createJsonStorage} from '../../app/src/data/storage/createJsonStorage.js';
import {migrateStorage} from '../../app/src/data/storage/migrateStorage.js';
import {openUserDatabase} from '../../app/src/data/storage/openUserDatabase.js';
import {createFakeKeyValueStorage} from '../../dev/fakes/keyValueStorage.js';
import {buildActivity, buildRace} from '../builders/records.js';
import {createStrictLogger} from '../../dev/fakes/logger.js';

const clock = {getNowMs: () => Date.parse('2026-06-15T12:00:00Z')};
const logger = createStrictLogger({clock});

async function createPhoneStorage() {
  const keyValueStorage = createFakeKeyValueStorage();
  const openDatabase = (userId = 'first') =>
    openUserDatabase({keyValueStorage, clock, logger, userId});
  const listKeys = pattern => [...keyValueStorage.entries.keys()].filter(key => pattern.test(key));
  return {keyValueStorage, openDatabase, listKeys, database: await openDatabase()};
}

const listIds = records => records.map(record => record.id).sort();
const saveCourse = (database, text) =>
  database.runTransaction(transaction =>
    transaction.saveRecord('race', buildRace({id: 'race', course: transaction.createBlob(text)})),
  );

test('launch reads only recent activities, and an edit can move an unloaded one', async () => {
  const {database, openDatabase} = await createPhoneStorage();
  for (const [id, startAt] of [
    ['old', '2019-03-01T07:00:00Z'],
    ['moved', '2020-03-01T07:00:00Z'],
    ['day180', '2025-12-17T12:00:00Z'],
  ]) {
    await database.saveRecord('activity', buildActivity({id, startAt}));
  }
  await (
    await openDatabase()
  ).saveRecord('activity', {id: 'moved', startAt: '2026-06-01T07:00:00Z'});

  const reopened = await openDatabase();
  expect(listIds(reopened.listRecords('activity'))).toEqual(['day180', 'moved']);
  expect(listIds(await reopened.loadAllRecords('activity'))).toEqual(['day180', 'moved', 'old']);
});

test('an old race loads its reference window and no other month', async () => {
  const {database, openDatabase} = await createPhoneStorage();
  // 2 September 2019 is 180 days before the race.
  const dates = ['2019-07-20', '2019-09-02', '2020-03-01', '2020-04-01'];
  for (const id of dates) {
    await database.saveRecord('activity', buildActivity({id, startAt: `${id}T07:00:00Z`}));
  }
  const reopened = await openDatabase();
  await loadRaceActivities(reopened, [{date: '2020-02-29'}]);
  expect((await reopened.listRecordIds('activity')).sort()).toEqual(dates);
  expect(listIds(reopened.listRecords('activity'))).toEqual(['2019-09-02', '2020-03-01']);
});

test('a record, its blob and its outbox entry are one write', async () => {
  const {database, keyValueStorage} = await createPhoneStorage();
  const setMany = vi.spyOn(keyValueStorage, 'setMany');
  const text = `x${'🏔山'.repeat(200_000)}`;
  await saveCourse(database, text);

  expect(setMany).toHaveBeenCalledOnce();
  expect(listIds(await database.loadAllRecords('outbox'))).toEqual(['race:race']);
  expect(await database.readBlob(database.getRecord('race', 'race').course)).toBe(text);
});

test('a failed or invalid write changes nothing', async () => {
  const {database, keyValueStorage, openDatabase} = await createPhoneStorage();
  await database.saveRecord('race', buildRace({id: 'race', name: 'Kept'}));
  await expect(database.saveRecord('race', {id: 'race', name: ''})).rejects.toMatchObject({
    code: 'invalidRecord',
  });
  keyValueStorage.writeError = new Error('disk full');
  await expect(database.deleteRecord('race', 'race')).rejects.toMatchObject({
    code: 'storageWriteFailed',
  });

  expect(database.getRecord('race', 'race').name).toBe('Kept');
  expect((await openDatabase()).getRecord('race', 'race').name).toBe('Kept');
});

test('replacing a blob or deleting a parent leaves nothing behind', async () => {
  const {database, listKeys} = await createPhoneStorage();
  await saveCourse(database, 'a'.repeat(200_000));
  await saveCourse(database, 'b');
  expect(listKeys(/blob/)).toHaveLength(1);

  await database.saveRecord('raceResult', {id: 'race', finishS: 30_000});
  await database.deleteRecord('race', 'race');
  expect(listKeys(/blob|(?<!tombstone\/)record\/race/)).toEqual([]);
});

test('an unreadable record is kept aside and a damaged index is rebuilt', async () => {
  const {database, keyValueStorage, openDatabase, listKeys} = await createPhoneStorage();
  for (const id of ['damaged', 'intact']) await database.saveRecord('race', buildRace({id}));
  keyValueStorage.entries.set('user/first/record/race/damaged', '{"id":"dam');
  expect((await openDatabase()).store.getState().unreadableKeys).toEqual(['record/race/damaged']);
  expect(keyValueStorage.entries.get('user/first/quarantine/record/race/damaged')).toBe(
    '{"id":"dam',
  );

  for (const key of listKeys(/index\/race/)) keyValueStorage.entries.set(key, '[');
  expect(listIds((await openDatabase()).listRecords('race'))).toEqual(['intact']);
});

test('a long history is validated and gets its defaults like a short one', async () => {
  const {database, keyValueStorage, openDatabase} = await createPhoneStorage();
  const activities = Array.from({length: 200}, () => buildActivity());
  await database.runTransaction(transaction => {
    for (const activity of activities) transaction.saveRecord('activity', activity);
  });
  const [invalid, outdated] = [{...activities[0], distanceM: 'far'}, activities[1]];
  for (const value of [invalid, outdated]) {
    keyValueStorage.entries.set(`user/first/record/activity/${value.id}`, JSON.stringify(value));
  }
  const reopened = await openDatabase();
  expect(await reopened.loadAllRecords('activity')).toEqual(
    database.listRecords('activity').slice(1),
  );
  expect(reopened.store.getState().unreadableKeys).toEqual([`record/activity/${invalid.id}`]);
});

test('accounts are separate, also when one is destroyed', async () => {
  const {database, openDatabase, listKeys} = await createPhoneStorage();
  await database.saveRecord('race', buildRace({id: 'first-race'}));
  await (await openDatabase('second')).saveRecord('race', buildRace({id: 'second-race'}));
  await database.destroyDatabase();

  expect(listKeys(/user\/first/)).toEqual([]);
  expect(listIds((await openDatabase('second')).listRecords('race'))).toEqual(['second-race']);
});

test('migrations run once, in order, and a newer format is refused', async () => {
  const storage = createJsonStorage(
    {keyValueStorage: createFakeKeyValueStorage({formatVersion: '1', trace: '"a"'}), logger},
    '',
  );
  const migrations = ['b', 'c'].map(suffix => async () => ({
    trace: (await storage.readValue('trace')) + suffix,
  }));
  await migrateStorage(storage, migrations);
  await migrateStorage(storage, migrations);

  expect(await storage.readValues(['formatVersion', 'trace'])).toEqual([3, 'abc']);
  await expect(migrateStorage(storage, [])).rejects.toMatchObject({code: 'storageTooNew'});
});
