import {listBlobReferences, parseSyncedRecord, syncEndpoints} from '@ridgepace/shared';

const CURSOR_NAME = 'syncCursor';

async function downloadBlob(api, {id, chunkCount}) {
  let text = '';
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    text += (
      await api.callEndpoint(syncEndpoints.downloadChunk, {params: {blobId: id, chunkIndex}})
    ).text;
  }
  return text;
}

/** Commits one change with its blobs, so that an interrupted page does not download them again. */
async function mergeChangeWithBlobs({api, database}, {type, id, record}, references) {
  let texts;
  try {
    texts = await Promise.all(references.map(reference => downloadBlob(api, reference)));
  } catch (error) {
    // The server deletes a blob only with a later revision of its record, which a later page delivers.
    if (error.code === 'chunkNotFound') return;
    throw error;
  }
  await database.runTransaction(transaction => {
    references.forEach((reference, index) => transaction.createBlob(texts[index], reference.id));
    transaction.mergePulledRecord(type, id, record);
  });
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
  for (const [index, change] of changes.entries()) {
    const localIds = listBlobReferences(change.type, localRecords[index]).map(
      reference => reference.id,
    );
    const newReferences = listBlobReferences(change.type, change.record).filter(
      ({id}) => !localIds.includes(id),
    );
    if (newReferences.length > 0)
      await mergeChangeWithBlobs({api, database}, change, newReferences);
    else plainChanges.push(change);
  }
  await database.runTransaction(transaction => {
    for (const {type, id, record} of plainChanges) transaction.mergePulledRecord(type, id, record);
    transaction.setLocalValue(CURSOR_NAME, page.cursor);
  });
}

export async function pullChanges({api, database}) {
  let page;
  do {
    page = await api.callEndpoint(syncEndpoints.pullChanges, {
      query: {cursor: database.getLocalValue(CURSOR_NAME) ?? 0},
    });
    await mergePage({api, database}, page);
  } while (page.hasMore);
}
