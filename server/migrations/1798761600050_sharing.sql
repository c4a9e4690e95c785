-- Up Migration
-- A row exists only while sharing is on: ending deletes it, with the course and the positions.
CREATE TABLE live_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A phone whose sign-in has ended can no longer send `stop`, so its share ends with the sign-in.
  sign_in_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  race_id text NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  shared_from_ms double precision NOT NULL,
  expires_at timestamptz NOT NULL,
  -- json, because jsonb refuses U+0000 and unpaired surrogates in names.
  race json NOT NULL,
  course json,
  timing json,
  last_sequence integer NOT NULL DEFAULT 0,
  -- last_sequence at the time of the last change to race.
  race_sequence integer NOT NULL DEFAULT 0
);
CREATE INDEX ON live_sessions (user_id);
CREATE INDEX ON live_sessions (sign_in_id);

CREATE TABLE live_positions (
  session_id uuid NOT NULL REFERENCES live_sessions ON DELETE CASCADE,
  sequence integer NOT NULL,
  time_ms double precision NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  progress_m double precision NOT NULL,
  PRIMARY KEY (session_id, sequence)
);

-- Required by @socket.io/postgres-adapter.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
