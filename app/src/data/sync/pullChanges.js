import {isValidChange, listBlobReferences, syncEndpoints} from '@ridgepace/shared';
import {getDeferredRef, getStoredValue} from '../storage/storedRecords.js';
import {getSyncProgress, setSyncProgress} from './syncProgress.js';

async function downloadBlob(api, {id, chunkCount}) {
  let text = '';
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    text += (
      await api.callEndpoint(syncEndpoints.downloadChunk, {params: {blobId: id, chunkIndex}})
    ).text;
  }
  return text;
}

function writeChange(transaction, {type, id, record}) {
  const deferredRef = getDeferredRef({type, id});
  transaction.mergePulledRecord(type, id, record);
  transaction.deleteRecord(deferredRef.type, deferredRef.id);
}

function deferChange(transaction, change) {
  const {type, id} = getDeferredRef(change);
  if (change.record) transaction.saveRecord(type, {id, change});
  else transaction.deleteRecord(type, id);
}

/**
 * Commits one change with its blobs, so that an interrupted page does not download them again.
 * Resolves to false if the change is outdated.
 */
async function mergeChangeWithBlobs({api, database}, change, references) {
  let texts;
  try {
    texts = await Promise.all(references.map(reference => downloadBlob(api, reference)));
  } catch (error) {
    // The server deletes a blob only with a later revision of its record, which a later page delivers.
    if (error.code === 'chunkNotFound') return false;
    throw error;
  }
  await database.runTransaction(transaction => {
    references.forEach((reference, index) => transaction.createBlob(texts[index], reference.id));
    writeChange(transaction, change);
  });
  return true;
}

/** Merges valid `changes`. `completeTransaction(transaction, isOutdated)` adds to the last transaction. */
async function mergeChanges({api, database}, changes, completeTransaction) {
  const localRecords = await database.readRecords(changes);
  const plainChanges = [];
  let isOutdated = false;
  for (const [index, change] of changes.entries()) {
    const localIds = listBlobReferences(getStoredValue(localRecords[index])).map(({id}) => id);
    const newReferences = listBlobReferences(change.record).filter(
      ({id}) => !localIds.includes(id),
    );
    if (newReferences.length === 0) plainChanges.push(change);
    else if (!(await mergeChangeWithBlobs({api, database}, change, newReferences))) {
      isOutdated = true;
    }
  }
  await database.runTransaction(transaction => {
    for (const change of plainChanges) writeChange(transaction, change);
    completeTransaction?.(transaction, isOutdated);
  });
}

function mergePage({api, database}, {changes, cursor, hasMore}) {
  const validChanges = changes.filter(isValidChange);
  return mergeChanges({api, database}, validChanges, (transaction, isOutdated) => {
    for (const change of changes) {
      if (!validChanges.includes(change)) deferChange(transaction, change);
    }
    const {baseRevision, knownRevision} = getSyncProgress(database);
    setSyncProgress(transaction, {
      cursor,
      baseRevision: hasMore || isOutdated ? baseRevision : cursor,
      knownRevision: Math.max(knownRevision, cursor),
    });
  });
}

/** Merges the changes that an earlier version of the app pulled but could not read. */
export async function mergeDeferredChanges({api, database}) {
  const entries = await database.loadAllRecords('deferredChange');
  await mergeChanges({api, database}, entries.map(entry => entry.change).filter(isValidChange));
}

export async function pullChanges({api, database}) {
  let page;
  do {
    const {cursor, knownRevision} = getSyncProgress(database);
    page = await api.callEndpoint(syncEndpoints.pullChanges, {query: {cursor, knownRevision}});
    await mergePage({api, database}, page);
  } while (page.hasMore);
}
