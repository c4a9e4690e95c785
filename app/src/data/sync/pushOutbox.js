import {
  SYNC_PAGE_SIZE,
  getParentRef,
  listBlobReferences,
  recordTypes,
  splitBlobText,
  syncEndpoints,
} from '@ridgepace/shared';
import {listChildRefs} from '../storage/createTransaction.js';
import {getOutboxId, getStoredValue} from '../storage/storedRecords.js';
import {getSyncProgress, setSyncProgress} from './syncProgress.js';

// Small enough to upload within the request timeout on a weak connection.
const MAX_BATCH_LENGTH = 200_000;

const getRecordRef = ({type, recordId}) => ({type, id: recordId});

/** Takes the next batch from the front of `entryIds` and pairs each entry with its current record. */
async function takeBatch(database, entryIds) {
  const entries = entryIds.slice(0, SYNC_PAGE_SIZE).map(id => database.getRecord('outbox', id));
  const records = await database.readRecords(entries.map(getRecordRef));
  const batch = [];
  let batchLength = 0;
  for (let index = 0; index < entries.length && batchLength < MAX_BATCH_LENGTH; index++) {
    entryIds.shift();
    const entry = entries[index];
    // An entry edited during the read may not match the record; the run that the edit triggers sends it.
    if (entry !== database.getRecord('outbox', entry.id)) continue;
    batch.push({entry, record: getStoredValue(records[index])});
    batchLength += JSON.stringify(batch.at(-1)).length;
  }
  return batch;
}

async function uploadMissingChunks({api, database}, {record, missingChunks}) {
  for (const reference of listBlobReferences(record)) {
    // The blob is gone if the record was edited meanwhile; its change then stays in the outbox.
    const text = await database
      .readBlob(reference)
      .catch(error => (error.code === 'blobUnreadable' ? null : Promise.reject(error)));
    if (text === null) continue;
    const chunks = splitBlobText(text);
    for (const params of missingChunks.filter(chunk => chunk.blobId === reference.id)) {
      await api.callEndpoint(syncEndpoints.uploadChunk, {
        params,
        body: {text: chunks[params.chunkIndex]},
      });
    }
  }
}

const acknowledgeItems = (database, items, knownRevision) =>
  database.runTransaction(transaction => {
    for (const {entry, status} of items) {
      if (status === 'recordDeleted') transaction.restoreEditedRecord(getRecordRef(entry));
      else transaction.acknowledgeOutboxEntry(entry);
    }
    if (knownRevision) setSyncProgress(transaction, {...getSyncProgress(database), knownRevision});
  });

/** Resolves to the items of `batch`, each with the fields of its result. */
async function sendBatch({api, database}, batch) {
  if (batch.length === 0) return [];
  const changes = batch.map(({entry, record}) => ({
    ...getRecordRef(entry),
    edits: entry.edits,
    baseRevision: entry.baseRevision,
    hasChildren: listChildRefs(database.store.getState().records, getRecordRef(entry)).length > 0,
    record,
  }));
  const body = {changes, knownRevision: getSyncProgress(database).knownRevision};
  const {results, revision} = await api.callEndpoint(syncEndpoints.pushChanges, {body});
  const items = batch.map((item, index) => ({...item, ...results[index]}));
  await acknowledgeItems(
    database,
    items.filter(item => ['applied', 'recordDeleted'].includes(item.status)),
    revision,
  );
  return items;
}

/** The server would discard such a child if the parent is a deleted record that has yet to be restored. */
function hasUnsentParent(database, {entry, record}) {
  const parentRef = getParentRef(entry.type, record);
  return Boolean(
    parentRef && database.getRecord('outbox', getOutboxId(parentRef.type, parentRef.id)),
  );
}

/** Sends the current outbox entries of the child types, or of the others. Resolves to the set of their statuses. */
async function sendEntries({api, database}, {isChild}) {
  const entryIds = (await database.loadAllRecords('outbox'))
    .filter(entry => Boolean(recordTypes[entry.type].parent) === isChild)
    .map(entry => entry.id);
  const statuses = new Set();
  while (entryIds.length > 0) {
    const batch = await takeBatch(database, entryIds);
    // An edited record that has become unreadable must not reach the server as a deletion.
    const isSendable = ({entry, record}) => record || entry.isDeletion;
    await acknowledgeItems(
      database,
      batch.filter(item => !isSendable(item)),
    );
    const items = await sendBatch(
      {api, database},
      batch.filter(item => isSendable(item) && !hasUnsentParent(database, item)),
    );
    const incompleteItems = items.filter(item => item.status === 'chunksMissing');
    for (const item of incompleteItems) await uploadMissingChunks({api, database}, item);
    items.push(...(await sendBatch({api, database}, incompleteItems)));
    for (const {status} of items) statuses.add(status);
  }
  return statuses;
}

/** Resolves to the set of final statuses. An entry that the server does not apply stays and blocks no other. */
export async function pushOutbox({api, database}) {
  let parentStatuses = await sendEntries({api, database}, {isChild: false});
  if (parentStatuses.has('recordDeleted')) {
    parentStatuses = await sendEntries({api, database}, {isChild: false});
  }
  const childStatuses = await sendEntries({api, database}, {isChild: true});
  return new Set([...parentStatuses, ...childStatuses]);
}
