import {
  CodedError,
  DAY_MS,
  REFERENCE_RULES,
  memoizeByIdentity,
  recordTypes,
} from '@ridgepace/shared';
import {v4 as createUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import {createSerialQueue} from '../../lib/createSerialQueue.js';
import {commitTransaction, listChunkKeys} from './commitTransaction.js';
import {createJsonStorage} from './createJsonStorage.js';
import {createTransaction} from './createTransaction.js';
import {migrateStorage} from './migrateStorage.js';
import {MIGRATIONS} from './migrations.js';
import {listIndexedRefs} from './recordIndex.js';
import {getRecordKey, listCopyRefs, readStoredRecords, storedTypes} from './storedRecords.js';

/** Launch loads the partitioned records of at least this many past days, in any time zone. */
export const LOADED_DAY_COUNT = REFERENCE_RULES.windowDays;
const LAUNCH_WINDOW_MS = (LOADED_DAY_COUNT + 2) * DAY_MS;

const getMonthPartition = timeMs => new Date(timeMs).toISOString().slice(0, 7);

/** Opens one account's records. `store` holds the loaded ones as `records[type]`, a Map by id. */
export async function openUserDatabase({keyValueStorage, clock, logger, userId}) {
  const storage = createJsonStorage({keyValueStorage, logger}, `user/${userId}/`);
  const enqueueTask = createSerialQueue();
  const writerId = createUuid();
  let sequence = 0;
  let isDestroyed = false;
  const store = createStore(() => ({
    records: Object.fromEntries(Object.keys(storedTypes).map(type => [type, new Map()])),
    fullyLoadedTypes: [],
    // The `{type, id, previous, record}` of each change in the latest transaction.
    lastCommit: [],
    unreadableKeys: [],
  }));

  function publishEntries(entries, otherState) {
    store.setState(state => {
      const changedMaps = {};
      for (const {type, id, record} of entries) {
        const map = (changedMaps[type] ??= new Map(state.records[type]));
        if (record) map.set(id, record);
        else map.delete(id);
      }
      const unreadableKeys = entries.filter(entry => entry.isUnreadable).map(getRecordKey);
      return {
        records: {...state.records, ...changedMaps},
        ...(unreadableKeys.length > 0 && {
          unreadableKeys: [...new Set([...state.unreadableKeys, ...unreadableKeys])],
        }),
        ...otherState,
      };
    });
  }

  const getRecord = (type, id) => store.getState().records[type].get(id) ?? null;

  async function readEntries(recordRefs) {
    const storedEntries = await readStoredRecords(
      storage,
      recordRefs.filter(({type, id}) => !getRecord(type, id)),
    );
    let storedIndex = 0;
    return recordRefs.map(({type, id}) => {
      const record = getRecord(type, id);
      return record ? {type, id, record} : storedEntries[storedIndex++];
    });
  }

  async function readUnloadedEntries(type, isPartitionSelected = () => true) {
    const recordRefs = await listIndexedRefs(
      storage,
      (bucketType, partition) => bucketType === type && isPartitionSelected(partition),
    );
    return readStoredRecords(
      storage,
      recordRefs.filter(({id}) => !getRecord(type, id)),
    );
  }

  const hasUnloadedRecords = type =>
    !isDestroyed && !store.getState().fullyLoadedTypes.includes(type);

  const database = {
    store,
    getRecord,
    listRecords: type => listMapValues(store.getState().records[type]),
    getLocalValue: name => getRecord('localValue', name)?.value ?? null,

    /** Resolves to the record or null for each `{type, id}`, whether or not it is loaded. */
    readRecords: recordRefs =>
      enqueueTask(async () => (await readEntries(recordRefs)).map(entry => entry.record)),

    /** Loads the records of `type` that launch left in storage, and resolves to all of them. */
    loadAllRecords: type =>
      enqueueTask(async () => {
        if (hasUnloadedRecords(type)) {
          publishEntries(await readUnloadedEntries(type), {
            fullyLoadedTypes: [...store.getState().fullyLoadedTypes, type],
          });
        }
        return database.listRecords(type);
      }),

    /** Loads the records of a partitioned `type` in every month that one of `{fromMs, toMs}` touches. */
    loadRecordsInRanges: (type, ranges) =>
      enqueueTask(async () => {
        if (ranges.length === 0 || !hasUnloadedRecords(type)) return;
        const bounds = ranges.map(({fromMs, toMs}) => [fromMs, toMs].map(getMonthPartition));
        const entries = await readUnloadedEntries(type, partition =>
          bounds.some(([first, last]) => partition >= first && partition <= last),
        );
        if (entries.length > 0) publishEntries(entries);
      }),

    /** Resolves to the id of every stored record of `type`, without reading the records. */
    listRecordIds: type =>
      enqueueTask(async () => {
        if (isDestroyed) return [];
        const recordRefs = await listIndexedRefs(storage, bucketType => bucketType === type);
        return recordRefs.map(({id}) => id);
      }),

    listCopyRefs: () => enqueueTask(() => listCopyRefs(storage)),

    /** Commits everything that the synchronous `collectWrites(transaction)` writes, or nothing. */
    runTransaction: collectWrites =>
      enqueueTask(async () => {
        if (isDestroyed)
          throw new CodedError('storageWriteFailed', 'The database has been destroyed.');
        const {transaction, recordRefs, ...writes} = createTransaction(store.getState().records);
        collectWrites(transaction);
        const editStamp = {writerId, sequence: ++sequence};
        const changes = await commitTransaction(storage, {
          ...writes,
          editStamp,
          entries: await readEntries(recordRefs),
        });
        if (changes.length > 0) publishEntries(changes, {lastCommit: changes});
      }),
    saveRecord: (type, fields) =>
      database.runTransaction(transaction => transaction.saveRecord(type, fields)),
    deleteRecord: (type, id) =>
      database.runTransaction(transaction => transaction.deleteRecord(type, id)),
    setLocalValue: (name, value) =>
      database.runTransaction(transaction => transaction.setLocalValue(name, value)),

    async readBlob(reference) {
      const chunks = await storage.readValues(listChunkKeys(reference));
      if (chunks.some(chunk => typeof chunk !== 'string')) {
        throw new CodedError(
          'blobUnreadable',
          `Blob "${reference.id}" has a missing or damaged chunk.`,
        );
      }
      return chunks.join('');
    },

    /** JSON storage for bulk, device-only data such as a recording in progress. */
    createScopedStorage: name => storage.createScope(`scope/${name}`),

    destroyDatabase: () =>
      enqueueTask(() => {
        isDestroyed = true;
        return storage.removeAllValues();
      }),
  };

  await migrateStorage(storage, MIGRATIONS);
  const firstPartition = getMonthPartition(clock.getNowMs() - LAUNCH_WINDOW_MS);
  const launchRefs = await listIndexedRefs(
    storage,
    (type, partition) =>
      recordTypes[type] && (!storedTypes[type].getPartition || partition >= firstPartition),
  );
  publishEntries(await readStoredRecords(storage, launchRefs));
  return database;
}

// One array per Map instance, so that the list is referentially stable until its type changes.
const listMapValues = memoizeByIdentity(map => [...map.values()]);
