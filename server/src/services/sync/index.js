import {DAY_MS, SYNC_PAGE_SIZE, isValidChange} from '@ridgepace/shared';
import {ApiError} from '../../ApiError.js';
import {runTransaction} from '../../database.js';
import * as repository from '../../repositories/sync.js';
import {getClockDate} from '../getClockDate.js';
import {refreshRaceLinks} from '../raceLinks/progress.js';
import {endRaceShares} from '../sharing.js';
import {applyChanges, getChunkKey, getRecordKey, isWithinRecordLimits} from './applyChanges.js';

const UNREFERENCED_CHUNK_LIFETIME_MS = 7 * DAY_MS;

async function requireIssuedRevision(pool, userId, knownRevision) {
  if (
    knownRevision > 0 &&
    !(await repository.selectIsRevisionIssued(pool, userId, knownRevision))
  ) {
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

/** The `changes` that delete a stored record. Unlike any other, they cannot add to the storage. */
async function selectDeletions(pool, userId, changes) {
  const deletions = changes.filter(change => change.record === null);
  const storedRows = await repository.selectRecords(pool, userId, deletions);
  const storedKeys = new Set(storedRows.filter(row => row.record).map(getRecordKey));
  return deletions.filter(change => storedKeys.has(getRecordKey(change)));
}

export async function pushChanges(context, userId, {changes, knownRevision}) {
  const {pool} = context;
  await requireIssuedRevision(pool, userId, knownRevision);
  if (new Set(changes.map(getRecordKey)).size < changes.length) {
    throw new ApiError(400, 'invalidRequest', 'changes contains the same type and id twice.');
  }
  const validChanges = changes.filter(
    change => isWithinRecordLimits(change) && isValidChange(change),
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
  await refreshRaceLinks(context, userId, acceptedChanges);
  const refusal = {status: isFull ? 'storageFull' : 'rejected'};
  return {results: changes.map(change => results.get(getRecordKey(change)) ?? refusal), revision};
}

export async function pullChanges({pool}, userId, {cursor, knownRevision}) {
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
  if (await isStorageFull(context, userId)) {
    throw new ApiError(413, 'accountStorageFull', 'The account has reached ACCOUNT_STORAGE_MB.');
  }
  await runTransaction(pool, client =>
    repository.insertChunk(client, userId, {...chunk, uploadedAt: getClockDate(clock)}),
  );
}

export async function downloadChunk({pool}, userId, chunkKey) {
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
