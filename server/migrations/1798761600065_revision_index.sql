-- Up Migration
-- The predicate holds for every row, but restricts the index to queries that compare revision. For an
-- account newer than the statistics, the planner otherwise scans it to look up one record by key.
DROP INDEX sync_records_user_id_revision_idx;
CREATE INDEX ON sync_records (user_id, revision) WHERE revision IS NOT NULL;
