import {expect} from 'vitest';

/** Compares the storage counter of `userId` with the sum that docs/api/sync.md defines. */
export async function expectExactStoredBytes(server, userId) {
  const [{actual, expected}] = await server.queryRows(
    `SELECT stored_bytes AS actual,
       (SELECT count(*) * 4000 + coalesce(sum(pg_column_size(record)), 0)
        FROM sync_records WHERE user_id = $1)
       + (SELECT count(*) * 4000 + coalesce(sum(pg_column_size(text)), 0)
          FROM sync_blob_chunks WHERE user_id = $1)
       + (SELECT count(*) * 100 FROM sync_revision_ranges WHERE user_id = $1) AS expected
     FROM sync_revisions WHERE user_id = $1`,
    [userId],
  );
  expect(actual).toBe(expected);
}
