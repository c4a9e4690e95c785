import {listBlobReferences} from '@ridgepace/shared';
import {buildIndexUpdates} from './recordIndex.js';
import {TOMBSTONE_KEY_PREFIX, getRecordKey, getStoredValue, storedTypes} from './storedRecords.js';

export const listChunkKeys = ({id, chunkCount}) =>
  Array.from({length: chunkCount}, (_, index) => `blob/${id}/${index}`);

function runOperations(entries, operations, editStamp) {
  const changes = new Map(
    entries.map(entry => [getRecordKey(entry), {...entry, previous: entry.record}]),
  );
  const draft = {
    editStamp,
    getRecord: (type, id) => changes.get(getRecordKey({type, id})).record,
    setRecord(type, id, record) {
      changes.get(getRecordKey({type, id})).record = record;
    },
  };
  for (const runOperation of operations) runOperation(draft);
  return [...changes.values()].filter(change => change.record !== change.previous);
}

/**
 * Applies `operations` to the current `entries`, and writes records, outbox entries, blobs and index
 * in one storage transaction. Resolves to the changed entries.
 */
export async function commitTransaction(storage, {entries, operations, blobChunks, editStamp}) {
  const changes = runOperations(entries, operations, editStamp);
  if (changes.length === 0) return changes;

  const values = await buildIndexUpdates(storage, changes);
  for (const change of changes) {
    values[getRecordKey(change)] = getStoredValue(change.record);
    if (!change.record && storedTypes[change.type].isSynced(change.previous)) {
      values[TOMBSTONE_KEY_PREFIX + getRecordKey(change)] = true;
    }
    const references = listBlobReferences(getStoredValue(change.record));
    for (const reference of references.filter(({id}) => blobChunks.has(id))) {
      listChunkKeys(reference).forEach(
        (key, index) => (values[key] = blobChunks.get(reference.id)[index]),
      );
    }
    for (const reference of listBlobReferences(getStoredValue(change.previous))) {
      if (references.some(({id}) => id === reference.id)) continue;
      for (const key of listChunkKeys(reference)) values[key] = null;
    }
  }
  await storage.writeValues(values);
  // A null value already reads as absent, so a failed removal only leaves an empty key.
  await storage.discardValues(Object.keys(values).filter(key => values[key] === null));
  return changes;
}
