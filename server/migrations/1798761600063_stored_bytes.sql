-- Up Migration
-- What counts towards ACCOUNT_STORAGE_MB: stored sizes, plus 4,000 bytes per record or chunk and 100 per push.
ALTER TABLE sync_revisions ADD stored_bytes bigint NOT NULL DEFAULT 0;

INSERT INTO sync_revisions
SELECT user_id, 0, sum(size) FROM (
  SELECT user_id, 4000 + coalesce(pg_column_size(record), 0) AS size FROM sync_records
  UNION ALL SELECT user_id, 4000 + pg_column_size(text) FROM sync_blob_chunks
  UNION ALL SELECT user_id, 100 FROM sync_revision_ranges
) AS sizes GROUP BY user_id
ON CONFLICT (user_id) DO UPDATE SET stored_bytes = excluded.stored_bytes;
