// Every write here keeps `sync_revisions.stored_bytes` equal to the sum of these sizes over the user's rows.
// The overhead covers a row's keys, edit stamps and index entries, and so also bounds the number of rows.
const ROW_OVERHEAD_BYTES = 4000;
const RECORD_BYTES = `${ROW_OVERHEAD_BYTES} + coalesce(pg_column_size(record), 0)`;
const CHUNK_BYTES = `${ROW_OVERHEAD_BYTES} + pg_column_size(text)`;
const REVISION_RANGE_BYTES = 100;

// The records of user $1 with the types $2 and ids $3. LIMIT forces one index lookup per key, where a
// plain join may read the whole account.
const RECORDS_BY_KEY = `unnest($2::text[], $3::text[]) AS keys (key_type, key_id), LATERAL (
  SELECT * FROM sync_records WHERE user_id = $1 AND type = key_type AND id = key_id LIMIT 1) AS stored`;

/**
 * Reserves `count` revisions and returns the last revision before them. The row lock lasts until
 * commit, so one user's revisions become visible in ascending order and a cursor skips none. Revisions
 * start at the current time in microseconds, so a restored database issues none of the lost ones again.
 */
export async function reserveRevisions(client, userId, count) {
  const {rows} = await client.query(
    `WITH reserved AS (
       INSERT INTO sync_revisions VALUES ($1, extract(epoch FROM now()) * 1e6 + $2::integer, $3)
       ON CONFLICT (user_id) DO UPDATE
         SET revision = greatest(excluded.revision, sync_revisions.revision + $2),
           stored_bytes = sync_revisions.stored_bytes + $3
       RETURNING revision)
     INSERT INTO sync_revision_ranges SELECT $1, revision - $2 + 1, revision FROM reserved
     RETURNING last_revision::float8 AS revision`,
    [userId, count, REVISION_RANGE_BYTES],
  );
  return rows[0].revision - count;
}

export async function selectIsRevisionIssued(client, userId, revision) {
  const {rows} = await client.query(
    `SELECT first_revision <= $2 AS "isIssued" FROM sync_revision_ranges
     WHERE user_id = $1 AND last_revision >= $2 ORDER BY last_revision LIMIT 1`,
    [userId, revision],
  );
  return Boolean(rows[0]?.isIssued);
}

export async function selectStoredBytes(client, userId) {
  const {rows} = await client.query(
    'SELECT stored_bytes::float8 AS "storedBytes" FROM sync_revisions WHERE user_id = $1',
    [userId],
  );
  return rows[0]?.storedBytes ?? 0;
}

export async function selectRecords(client, userId, keys) {
  const {rows} = await client.query(
    `SELECT type, id, record, blob_ids AS "blobIds", writer_sequences AS "writerSequences",
       revision::float8, field_revisions AS "fieldRevisions"
     FROM ${RECORDS_BY_KEY}`,
    [userId, keys.map(key => key.type), keys.map(key => key.id)],
  );
  return rows;
}

/** The rows, without their records, whose parent has one of `parentKeys`. A tombstone has no parent. */
export async function selectChildRecords(client, userId, parentKeys) {
  const {rows} = await client.query(
    `SELECT type, id, blob_ids AS "blobIds", writer_sequences AS "writerSequences",
       parent_key AS "parentKey"
     FROM sync_records WHERE user_id = $1 AND parent_key = ANY ($2)`,
    [userId, parentKeys],
  );
  return rows;
}

/** Adds `sign` times the size of the stored records with `keys` to the user's total. */
async function addRecordBytes(client, userId, keys, sign) {
  await client.query(
    `UPDATE sync_revisions SET stored_bytes = stored_bytes + $4 * (
       SELECT coalesce(sum(${RECORD_BYTES}), 0) FROM ${RECORDS_BY_KEY})
     WHERE user_id = $1`,
    [userId, keys.map(key => key.type), keys.map(key => key.id), sign],
  );
}

/** Needs the lock that `reserveRevisions` takes. */
export async function upsertRecords(client, userId, rows) {
  await addRecordBytes(client, userId, rows, -1);
  await client.query(
    `INSERT INTO sync_records
     SELECT $1, type, id, record::json, "blobIds", "writerSequences", revision, "fieldRevisions",
       "parentKey"
     FROM json_to_recordset($2) AS rows (
       type text, id text, record text, "blobIds" uuid[], "writerSequences" json,
       revision bigint, "fieldRevisions" json, "parentKey" text)
     ON CONFLICT (user_id, type, id) DO UPDATE SET
       record = excluded.record, blob_ids = excluded.blob_ids,
       writer_sequences = excluded.writer_sequences, revision = excluded.revision,
       field_revisions = excluded.field_revisions, parent_key = excluded.parent_key`,
    [
      userId,
      JSON.stringify(rows.map(row => ({...row, record: row.record && JSON.stringify(row.record)}))),
    ],
  );
  await addRecordBytes(client, userId, rows, 1);
}

/**
 * The subquery hides `limit` from the planner, which then reads the index in order. With a known limit
 * it underestimates a large account and sorts all of its remaining rows for every page.
 */
export async function selectRecordsAfter(client, userId, revision, limit) {
  const {rows} = await client.query(
    `SELECT type, id, record, revision::float8 FROM sync_records
     WHERE user_id = $1 AND revision > $2 ORDER BY sync_records.revision LIMIT (SELECT $3::integer)`,
    [userId, revision, limit],
  );
  return rows;
}

export async function selectChunkKeys(client, userId, blobIds) {
  const {rows} = await client.query(
    `SELECT blob_id AS "blobId", chunk_index AS "chunkIndex" FROM sync_blob_chunks
     WHERE user_id = $1 AND blob_id = ANY ($2)`,
    [userId, blobIds],
  );
  return rows;
}

/** Needs a transaction: the compressed size can be read only after the insertion. */
export async function insertChunk(client, userId, {blobId, chunkIndex, text, uploadedAt}) {
  const {rowCount} = await client.query(
    'INSERT INTO sync_blob_chunks VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING',
    [userId, blobId, chunkIndex, JSON.stringify(text), uploadedAt],
  );
  if (rowCount === 0) return;
  await client.query(
    `INSERT INTO sync_revisions SELECT user_id, 0, ${CHUNK_BYTES} FROM sync_blob_chunks
     WHERE user_id = $1 AND blob_id = $2 AND chunk_index = $3
     ON CONFLICT (user_id) DO UPDATE
       SET stored_bytes = sync_revisions.stored_bytes + excluded.stored_bytes`,
    [userId, blobId, chunkIndex],
  );
}

export async function selectChunk(client, userId, {blobId, chunkIndex}) {
  const {rows} = await client.query(
    'SELECT text FROM sync_blob_chunks WHERE user_id = $1 AND blob_id = $2 AND chunk_index = $3',
    [userId, blobId, chunkIndex],
  );
  return rows[0];
}

async function deleteChunks(client, condition, values) {
  await client.query(
    `WITH deleted AS (
       DELETE FROM sync_blob_chunks AS chunks WHERE ${condition}
       RETURNING user_id, ${CHUNK_BYTES} AS size)
     UPDATE sync_revisions SET stored_bytes = stored_bytes - freed.size
     FROM (SELECT user_id, sum(size) AS size FROM deleted GROUP BY user_id) AS freed
     WHERE sync_revisions.user_id = freed.user_id`,
    values,
  );
}

export const deleteBlobs = (client, userId, blobIds) =>
  deleteChunks(client, 'user_id = $1 AND blob_id = ANY ($2)', [userId, blobIds]);

export const deleteUnreferencedChunks = (client, uploadedBefore) =>
  deleteChunks(
    client,
    `uploaded_at < $1 AND (user_id, blob_id) IN (
       SELECT user_id, blob_id FROM sync_blob_chunks
       EXCEPT SELECT user_id, unnest(blob_ids) FROM sync_records)`,
    [uploadedBefore],
  );
