import {
  DAY_MS,
  MAX_RECORD_LENGTH,
  SYNC_PAGE_SIZE,
  listBlobReferences,
  parseSyncedRecord,
} from '@ridgepace/shared';
import {ApiError} from '../../ApiError.js';
import {runTransaction} from '../../database.js';
import * as repository from '../../repositories/sync.js';
import {getClockDate} from '../getClockDate.js';
import {endRaceShares} from '../sharing.js';
import {mergeChange} from './mergeChange.js';

const UNREFERENCED_CHUNK_LIFETIME_MS = 7 * DAY_MS;

const getRecordKey = ({type, id}) => `${type}/${id}`;
const getChunkKey = ({blobId, chunkIndex}) => `${blobId}/${chunkIndex}`;

async function requireConfirmedEmail(pool, userId) {
  if (!(await repository.selectIsEmailConfirmed(pool, userId))) {
    throw new ApiError(403, 'emailUnconfirmed', 'Sync requires a confirmed email address.');
  }
}

/** A client that omits `knownRevision` cannot upload its records again, so it is never refused. */
async function requireIssuedRevision(pool, userId, knownRevision) {
  if (knownRevision && !(await repository.selectIsRevisionIssued(pool, userId, knownRevision))) {
    throw new ApiError(
      409,
      'revisionUnknown',
      `knownRevision ${knownRevision} is not in the database.`,
    );
  }
}

async function isStorageFull({config, pool}, userId) {
  const storedBytes = await repository.selectStoredBytes(pool, userId);
  return storedBytes >= config.accountStorageBytes;
}

function listMissingChunks(blobReferences, storedChunkKeys) {
  return blobReferences
    .flatMap(({id, chunkCount}) =>
      Array.from({length: chunkCount}, (_, chunkIndex) => ({blobId: id, chunkIndex})),
    )
    .filter(chunk => !storedChunkKeys.has(getChunkKey(chunk)));
}

/** Resolves to the `results` of `changes`, by record key, and the last `revision` reserved for them. */
async function applyChanges(client, userId, changes) {
  if (changes.length === 0) return {results: new Map()};
  let revision = await repository.reserveRevisions(client, userId, changes.length);
  const storedRows = new Map(
    (await repository.selectRecords(client, userId, changes)).map(row => [getRecordKey(row), row]),
  );
  const mergedRows = changes.map(change => {
    const merged = mergeChange(change, ++revision, storedRows.get(getRecordKey(change)));
    const blobIds = listBlobReferences(change.type, merged.record).map(reference => reference.id);
    return {type: change.type, id: change.id, ...merged, blobIds, revision};
  });
  const storedChunks = await repository.selectChunkKeys(
    client,
    userId,
    mergedRows.flatMap(row => row.blobIds),
  );
  const storedChunkKeys = new Set(storedChunks.map(getChunkKey));

  const results = new Map();
  const completeRows = mergedRows.filter(row => {
    const missingChunks = listMissingChunks(
      listBlobReferences(row.type, row.record),
      storedChunkKeys,
    );
    const isComplete = missingChunks.length === 0;
    results.set(
      getRecordKey(row),
      isComplete ? {status: 'applied'} : {status: 'chunksMissing', missingChunks},
    );
    return isComplete;
  });
  const replacedBlobIds = completeRows.flatMap(
    row => storedRows.get(getRecordKey(row))?.blobIds.filter(id => !row.blobIds.includes(id)) ?? [],
  );
  await repository.upsertRecords(client, userId, completeRows);
  await repository.deleteBlobs(client, userId, replacedBlobIds);
  return {results, revision};
}

/** The `changes` that delete a stored record. Unlike any other, they cannot add to the storage. */
async function selectDeletions(pool, userId, changes) {
  const deletions = changes.filter(change => change.record === null);
  const storedRows = await repository.selectRecords(pool, userId, deletions);
  const storedKeys = new Set(storedRows.filter(row => row.record).map(getRecordKey));
  return deletions.filter(change => storedKeys.has(getRecordKey(change)));
}

export async function pushChanges(context, userId, {changes, knownRevision}) {
  const {pool} = context;
  await requireConfirmedEmail(pool, userId);
  await requireIssuedRevision(pool, userId, knownRevision);
  if (new Set(changes.map(getRecordKey)).size < changes.length) {
    throw new ApiError(400, 'invalidRequest', 'changes contains the same type and id twice.');
  }
  const validChanges = changes
    .map(change => ({
      ...change,
      record: parseSyncedRecord(change),
      // Parsing adds defaults for the fields that an older app does not know.
      sentFieldNames: Object.keys(change.record ?? {}),
    }))
    .filter(
      ({record}) => record !== undefined && JSON.stringify(record).length <= MAX_RECORD_LENGTH,
    );
  const isFull = await isStorageFull(context, userId);
  const acceptedChanges = isFull ? await selectDeletions(pool, userId, validChanges) : validChanges;
  const {results, revision} = await runTransaction(pool, client =>
    applyChanges(client, userId, acceptedChanges),
  );
  const deletedRaceIds = validChanges
    .filter(change => change.type === 'race' && !change.record && change.edits.id)
    .map(change => change.id);
  if (deletedRaceIds.length > 0) await endRaceShares(context, userId, deletedRaceIds);
  const refusal = {status: isFull ? 'storageFull' : 'rejected'};
  return {results: changes.map(change => results.get(getRecordKey(change)) ?? refusal), revision};
}

export async function pullChanges({pool}, userId, {cursor, knownRevision}) {
  await requireConfirmedEmail(pool, userId);
  await requireIssuedRevision(pool, userId, knownRevision);
  const rows = await repository.selectRecordsAfter(pool, userId, cursor, SYNC_PAGE_SIZE);
  return {
    changes: rows.map(({revision, ...change}) => change),
    cursor: rows.at(-1)?.revision ?? cursor,
    hasMore: rows.length === SYNC_PAGE_SIZE,
  };
}

export async function uploadChunk(context, userId, chunk) {
  const {pool, clock} = context;
  await requireConfirmedEmail(pool, userId);
  if (await isStorageFull(context, userId)) {
    throw new ApiError(413, 'accountStorageFull', 'The account has reached ACCOUNT_STORAGE_MB.');
  }
  await runTransaction(pool, client =>
    repository.insertChunk(client, userId, {...chunk, uploadedAt: getClockDate(clock)}),
  );
}

export async function downloadChunk({pool}, userId, chunkKey) {
  await requireConfirmedEmail(pool, userId);
  const chunk = await repository.selectChunk(pool, userId, chunkKey);
  if (!chunk)
    throw new ApiError(404, 'chunkNotFound', `Chunk ${getChunkKey(chunkKey)} does not exist.`);
  return chunk;
}

export function pruneUnreferencedChunks({pool, clock}) {
  return repository.deleteUnreferencedChunks(
    pool,
    getClockDate(clock, -UNREFERENCED_CHUNK_LIFETIME_MS),
  );
}
