import {SYNC_PAGE_SIZE, listBlobReferences, splitBlobText, syncEndpoints} from '@ridgepace/shared';
import {getSyncPosition, setSyncPosition} from './syncPosition.js';

// Small enough to upload within the request timeout on a weak connection.
const MAX_BATCH_LENGTH = 200_000;

/** Takes the next batch from the front of `entryIds` and pairs each entry with its current record. */
async function takeBatch(database, entryIds) {
  const entries = entryIds.slice(0, SYNC_PAGE_SIZE).map(id => database.getRecord('outbox', id));
  const records = await database.readRecords(
    entries.map(({type, recordId}) => ({type, id: recordId})),
  );
  const batch = [];
  let batchLength = 0;
  for (let index = 0; index < entries.length && batchLength < MAX_BATCH_LENGTH; index++) {
    entryIds.shift();
    const entry = entries[index];
    // An entry edited during the read may not match the record; the run that the edit triggers sends it.
    if (entry !== database.getRecord('outbox', entry.id)) continue;
    batch.push({entry, record: records[index]});
    batchLength += JSON.stringify(batch.at(-1)).length;
  }
  return batch;
}

async function uploadMissingChunks({api, database}, {entry, record, missingChunks}) {
  for (const reference of listBlobReferences(entry.type, record)) {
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
    for (const item of items) transaction.acknowledgeOutboxEntry(item.entry);
    if (knownRevision) setSyncPosition(transaction, {...getSyncPosition(database), knownRevision});
  });

/** Resolves to the items of `batch`, each with the fields of its result. */
async function sendBatch({api, database}, batch) {
  if (batch.length === 0) return [];
  const changes = batch.map(({entry, record}) => ({
    type: entry.type,
    id: entry.recordId,
    edits: entry.edits,
    baseRevision: entry.baseRevision,
    record,
  }));
  const body = {changes, knownRevision: getSyncPosition(database).knownRevision};
  const {results, revision} = await api.callEndpoint(syncEndpoints.pushChanges, {body});
  const items = batch.map((item, index) => ({...item, ...results[index]}));
  await acknowledgeItems(
    database,
    items.filter(item => item.status === 'applied'),
    revision,
  );
  return items;
}

/**
 * Sends each current outbox entry, and resolves to `{isStorageFull}`. An entry that the server does not
 * apply stays and blocks no other.
 */
export async function pushOutbox({api, database}) {
  const entryIds = (await database.loadAllRecords('outbox')).map(entry => entry.id);
  let isStorageFull = false;
  while (entryIds.length > 0) {
    const batch = await takeBatch(database, entryIds);
    // An edited record that has become unreadable must not reach the server as a deletion.
    const isSendable = ({entry, record}) => record || entry.isDeletion;
    await acknowledgeItems(
      database,
      batch.filter(item => !isSendable(item)),
    );
    const items = await sendBatch({api, database}, batch.filter(isSendable));
    const incompleteItems = items.filter(item => item.status === 'chunksMissing');
    for (const item of incompleteItems) await uploadMissingChunks({api, database}, item);
    items.push(...(await sendBatch({api, database}, incompleteItems)));
    isStorageFull ||= items.some(item => item.status === 'storageFull');
  }
  return {isStorageFull};
}
