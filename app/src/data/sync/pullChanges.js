import {listBlobReferences, parseSyncedRecord, syncEndpoints} from '@ridgepace/shared';
import {getSyncPosition, setSyncPosition} from './syncPosition.js';

async function downloadBlob(api, {id, chunkCount}) {
  let text = '';
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    text += (
      await api.callEndpoint(syncEndpoints.downloadChunk, {params: {blobId: id, chunkIndex}})
    ).text;
  }
  return text;
}

/**
 * Commits one change with its blobs, so that an interrupted page does not download them again.
 * Resolves to false if the change is outdated.
 */
async function mergeChangeWithBlobs({api, database}, {type, id, record}, references) {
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
    transaction.mergePulledRecord(type, id, record);
  });
  return true;
}

async function mergePage({api, database}, page) {
  const changes = [];
  for (const change of page.changes) {
    const record = parseSyncedRecord(change);
    if (record === undefined) await database.quarantineChange(change);
    else changes.push({...change, record});
  }

  const localRecords = await database.readRecords(changes);
  const plainChanges = [];
  let isComplete = !page.hasMore;
  for (const [index, change] of changes.entries()) {
    const localIds = listBlobReferences(change.type, localRecords[index]).map(
      reference => reference.id,
    );
    const newReferences = listBlobReferences(change.type, change.record).filter(
      ({id}) => !localIds.includes(id),
    );
    if (newReferences.length === 0) plainChanges.push(change);
    else if (!(await mergeChangeWithBlobs({api, database}, change, newReferences))) {
      isComplete = false;
    }
  }
  await database.runTransaction(transaction => {
    for (const {type, id, record} of plainChanges) transaction.mergePulledRecord(type, id, record);
    const {baseRevision, knownRevision} = getSyncPosition(database);
    setSyncPosition(transaction, {
      cursor: page.cursor,
      baseRevision: isComplete ? page.cursor : baseRevision,
      knownRevision: Math.max(knownRevision, page.cursor),
    });
  });
}

export async function pullChanges({api, database}) {
  let page;
  do {
    const {cursor, knownRevision} = getSyncPosition(database);
    page = await api.callEndpoint(syncEndpoints.pullChanges, {query: {cursor, knownRevision}});
    await mergePage({api, database}, page);
  } while (page.hasMore);
}
