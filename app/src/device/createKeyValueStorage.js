import {createSerialQueue} from '../lib/createSerialQueue.js';

// AsyncStorage binds one SQL variable per key, and SQLite accepts no more before Android 12.
const MAX_KEY_COUNT = 999;
const JOURNAL_KEY = 'journal';
const JOURNAL_PAGE_LENGTH = 64 * 1024;

const listBatches = items =>
  Array.from({length: Math.ceil(items.length / MAX_KEY_COUNT)}, (_, index) =>
    items.slice(index * MAX_KEY_COUNT, (index + 1) * MAX_KEY_COUNT),
  );

/** The stored form of `entries`: pages that Android can read back, and their keys under JOURNAL_KEY. */
function buildJournal(entries) {
  const pages = [];
  let pageLength = Infinity;
  for (const [key, value] of entries) {
    if (pageLength > JOURNAL_PAGE_LENGTH) {
      pages.push([]);
      pageLength = 0;
    }
    pages.at(-1).push([key, value]);
    pageLength += key.length + (value?.length ?? 0);
  }
  const journal = Object.fromEntries(
    pages.map((page, index) => [`${JOURNAL_KEY}/${index}`, JSON.stringify(page)]),
  );
  return {...journal, [JOURNAL_KEY]: JSON.stringify(Object.keys(journal))};
}

/**
 * AsyncStorage for any number of keys. A `setMany` that needs several transactions first journals the
 * previous values, and the next call restores them if it failed or the app was killed.
 */
export function createKeyValueStorage({asyncStorage}) {
  const enqueueTask = createSerialQueue();
  let mayHaveJournal = true;

  async function readEntries(keys) {
    const batches = await Promise.all(listBatches(keys).map(batch => asyncStorage.getMany(batch)));
    return Object.assign({}, ...batches);
  }

  async function writeEntries(entries) {
    for (const batch of listBatches(entries)) await asyncStorage.setMany(Object.fromEntries(batch));
  }

  async function removeEntries(keys) {
    for (const batch of listBatches(keys)) await asyncStorage.removeMany(batch);
  }

  async function rollBackJournal() {
    const pageKeys = JSON.parse((await readEntries([JOURNAL_KEY]))[JOURNAL_KEY]);
    if (pageKeys) {
      const entries = Object.values(await readEntries(pageKeys)).flatMap(page => JSON.parse(page));
      await removeEntries(entries.filter(([, value]) => value === null).map(([key]) => key));
      await writeEntries(entries.filter(([, value]) => value !== null));
      await removeEntries([JOURNAL_KEY, ...pageKeys]);
    }
    mayHaveJournal = false;
  }

  async function writeAtomically(values) {
    const keys = Object.keys(values);
    if (keys.length <= MAX_KEY_COUNT) return asyncStorage.setMany(values);
    const journal = buildJournal(Object.entries(await readEntries(keys)));
    mayHaveJournal = true;
    // JOURNAL_KEY is written last and removed first, so it never names an absent page.
    await writeEntries(Object.entries(journal));
    await writeEntries(Object.entries(values));
    await removeEntries(Object.keys(journal).reverse());
    mayHaveJournal = false;
  }

  const serializeOperation = operation => argument =>
    enqueueTask(async () => {
      if (mayHaveJournal) await rollBackJournal();
      return operation(argument);
    });

  return {
    getAllKeys: serializeOperation(() => asyncStorage.getAllKeys()),
    getMany: serializeOperation(readEntries),
    setMany: serializeOperation(writeAtomically),
    removeMany: serializeOperation(removeEntries),
  };
}
