-- Up Migration
CREATE TABLE sync_revisions (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  revision integer NOT NULL
);

-- The columns are json, not jsonb or text, which refuse U+0000 and unpaired surrogates.
CREATE TABLE sync_records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  id text NOT NULL,
  record json,
  blob_ids uuid[] NOT NULL,
  writer_sequences json NOT NULL,
  revision integer NOT NULL,
  PRIMARY KEY (user_id, type, id)
);
CREATE INDEX ON sync_records (user_id, revision);

CREATE TABLE sync_blob_chunks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blob_id uuid NOT NULL,
  chunk_index integer NOT NULL,
  text json NOT NULL,
  uploaded_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, blob_id, chunk_index)
);
