-- Up Migration
-- The one row repeats its own system columns tableoid and xmin. Loading a dump assigns new ones, by
-- which the server recognises a restore. Replication, VACUUM FULL and pg_upgrade preserve them.
CREATE TABLE restore_marker (
  table_id oid NOT NULL DEFAULT 'restore_marker'::regclass,
  transaction_id xid NOT NULL DEFAULT pg_current_xact_id()::xid
);
INSERT INTO restore_marker DEFAULT VALUES;
