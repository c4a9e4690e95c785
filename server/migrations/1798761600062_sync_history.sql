-- Up Migration
ALTER TABLE sync_revisions ALTER revision TYPE bigint;

-- field_revisions maps a field to the revision that set it, and "*" to that of the unlisted fields.
-- NULL means that the row's revision applies to all of them.
ALTER TABLE sync_records ALTER revision TYPE bigint, ADD field_revisions json;

-- The revisions that each push reserved. A phone that knows any other has synced after the backup
-- from which this database was restored.
CREATE TABLE sync_revision_ranges (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  first_revision bigint NOT NULL,
  last_revision bigint NOT NULL,
  PRIMARY KEY (user_id, last_revision)
);
INSERT INTO sync_revision_ranges SELECT user_id, 1, revision FROM sync_revisions;
