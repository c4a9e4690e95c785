import {
  MAX_RECORD_FIELD_COUNT,
  MAX_RECORD_LENGTH,
  getParentRef,
  listBlobReferences,
} from '@ridgepace/shared';
import * as repository from '../../repositories/sync.js';
import {addStamps, mergeChange} from './mergeChange.js';

export const getRecordKey = ({type, id}) => `${type}/${id}`;
export const getChunkKey = ({blobId, chunkIndex}) => `${blobId}/${chunkIndex}`;

// A push names at most this many missing chunks per record; the next one names the rest.
const MAX_MISSING_CHUNK_COUNT = 256;

export const isWithinRecordLimits = ({record}) =>
  Object.keys(record ?? {}).length <= MAX_RECORD_FIELD_COUNT &&
  JSON.stringify(record).length <= MAX_RECORD_LENGTH;

function getParentKey({type, record}) {
  const parentRef = getParentRef(type, record);
  return parentRef && getRecordKey(parentRef);
}

/** The tombstone takes its parent's revisions, so that a copy which restores the parent restores it too. */
const deleteWithParent = (row, {fieldRevisions}) => ({...row, record: null, fieldRevisions});

function listMissingChunks(record, storedChunkKeys) {
  const chunks = [];
  for (const {id: blobId, chunkCount} of listBlobReferences(record)) {
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
      if (chunks.length === MAX_MISSING_CHUNK_COUNT) return chunks;
      if (!storedChunkKeys.has(getChunkKey({blobId, chunkIndex})))
        chunks.push({blobId, chunkIndex});
    }
  }
  return chunks;
}

const listBlobIds = ({record}) => listBlobReferences(record).map(reference => reference.id);

/** Stores `rows`, and deletes each of their `previousBlobIds` that they no longer refer to. */
async function writeRows(client, userId, rows) {
  const storedRows = rows.map(row => ({
    ...row,
    blobIds: listBlobIds(row),
    parentKey: getParentKey(row),
  }));
  await repository.upsertRecords(client, userId, storedRows);
  await repository.deleteBlobs(
    client,
    userId,
    storedRows.flatMap(row => row.previousBlobIds.filter(id => !row.blobIds.includes(id))),
  );
}

/**
 * Deletes the children of `tombstones` under their `deletionStamps`. The phone deletes them with the same
 * stamps in a later request, which must not undo a restoration that arrives in between.
 */
async function deleteChildren(client, userId, tombstones) {
  if (tombstones.length === 0) return;
  const parentsByKey = new Map(tombstones.map(row => [getRecordKey(row), row]));
  const children = await repository.selectChildRecords(client, userId, [...parentsByKey.keys()]);
  if (children.length === 0) return;
  let revision = await repository.reserveRevisions(client, userId, children.length);
  const rows = children.map(child => {
    const parent = parentsByKey.get(child.parentKey);
    return {
      ...deleteWithParent(child, parent),
      writerSequences: addStamps(child.writerSequences, parent.deletionStamps),
      previousBlobIds: child.blobIds,
      revision: ++revision,
    };
  });
  await writeRows(client, userId, rows);
}

function decideResult({change, storedRow, row, storedChunkKeys}) {
  const isRestoredByEdit =
    storedRow?.record === null &&
    row.record &&
    !change.edits.id &&
    change.baseRevision === undefined;
  if (isRestoredByEdit && change.hasChildren) return {status: 'recordDeleted'};
  if (!isWithinRecordLimits(row)) return {status: 'rejected'};
  const missingChunks = listMissingChunks(row.record, storedChunkKeys);
  return missingChunks.length > 0 ? {status: 'chunksMissing', missingChunks} : {status: 'applied'};
}

/**
 * Applies `changes` in order, inside a transaction. Resolves to their `results`, by record key, and the
 * last `revision` reserved for them.
 */
export async function applyChanges(client, userId, changes) {
  const results = new Map();
  if (changes.length === 0) return {results};
  let revision = await repository.reserveRevisions(client, userId, changes.length);
  const parentRefs = changes.flatMap(({type, record}) => getParentRef(type, record) ?? []);
  const storedRows = await repository.selectRecords(client, userId, [...changes, ...parentRefs]);
  const rowsByKey = new Map(storedRows.map(row => [getRecordKey(row), row]));
  const merges = changes.map(change => {
    const {type, id} = change;
    const storedRow = rowsByKey.get(getRecordKey(change));
    const merged = mergeChange(change, ++revision, storedRow);
    return {
      change,
      storedRow,
      row: {type, id, ...merged, revision, previousBlobIds: storedRow?.blobIds ?? []},
    };
  });
  const blobIds = merges.flatMap(({row}) => listBlobIds(row));
  const storedChunkKeys = new Set(
    (await repository.selectChunkKeys(client, userId, blobIds)).map(getChunkKey),
  );

  const appliedRows = [];
  const tombstones = [];
  for (const merge of merges) {
    const parentRow = rowsByKey.get(getParentKey(merge.row));
    const row = parentRow?.record === null ? deleteWithParent(merge.row, parentRow) : merge.row;
    const result = decideResult({...merge, row, storedChunkKeys});
    results.set(getRecordKey(row), result);
    if (result.status !== 'applied') continue;
    rowsByKey.set(getRecordKey(row), row);
    appliedRows.push(row);
    if (!row.record)
      tombstones.push({...row, deletionStamps: [merge.change.edits.id].filter(Boolean)});
  }
  await writeRows(client, userId, appliedRows);
  await deleteChildren(client, userId, tombstones);
  return {results, revision};
}
