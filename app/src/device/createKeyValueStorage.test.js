import {createKeyValueStorage} from './createKeyValueStorage.js';

const buildValues = (keyCount, text) =>
  Object.fromEntries(Array.from({length: keyCount}, (_, index) => [`key/${index}`, text + index]));

/** AsyncStorage on Android 11. Every write after the first `remainingWriteCount` fails. */
function createAndroidStorage(initialValues) {
  const entries = new Map(Object.entries(initialValues));
  const storage = {entries, remainingWriteCount: Infinity};

  function executeStatement(keys, {isWrite}) {
    if (keys.length > 999) throw new Error('too many SQL variables');
    if (isWrite && storage.remainingWriteCount-- <= 0) throw new Error('disk I/O error');
  }

  return Object.assign(storage, {
    getAllKeys: async () => [...entries.keys()],
    async getMany(keys) {
      executeStatement(keys, {isWrite: false});
      if (keys.some(key => entries.get(key)?.length > 2e6)) throw new Error('Row too big');
      return Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null]));
    },
    async setMany(values) {
      executeStatement(Object.keys(values), {isWrite: true});
      for (const [key, value] of Object.entries(values)) entries.set(key, value);
    },
    async removeMany(keys) {
      executeStatement(keys, {isWrite: true});
      for (const key of keys) entries.delete(key);
    },
  });
}

test.each([999, 1000, 2500])(
  '%i keys are written, read and removed in one call',
  async keyCount => {
    const storage = createKeyValueStorage({asyncStorage: createAndroidStorage({other: 'kept'})});
    const values = buildValues(keyCount, 'new ');
    await storage.setMany(values);
    expect(await storage.getMany([...Object.keys(values), 'absent'])).toEqual({
      ...values,
      absent: null,
    });
    await storage.removeMany(Object.keys(values));
    expect(await storage.getAllKeys()).toEqual(['other']);
  },
);

// The five writes are the journal, three batches and the removal of the journal.
describe.each([0, 1, 2, 3, 4])('a large setMany that stops after %i writes', writeCount => {
  const previousValues = buildValues(1500, '"é🏔'.repeat(400));

  test.each([
    ['in the same process', false],
    ['after a restart', true],
  ])('has stored nothing %s', async (_, isRestarted) => {
    const asyncStorage = createAndroidStorage(previousValues);
    const storage = createKeyValueStorage({asyncStorage});
    asyncStorage.remainingWriteCount = writeCount;
    await expect(storage.setMany(buildValues(2500, 'new '))).rejects.toThrow('disk I/O error');

    asyncStorage.remainingWriteCount = Infinity;
    await (isRestarted ? createKeyValueStorage({asyncStorage}) : storage).setMany({
      'key/0': 'later',
    });
    expect(Object.fromEntries(asyncStorage.entries)).toEqual({...previousValues, 'key/0': 'later'});
  });
});
