-- Up Migration
ALTER TABLE live_sessions
  -- The share outlives expires_at, which then ends only its token, while its race has links.
  ADD is_until_finish boolean NOT NULL DEFAULT false,
  -- The positions up to track_sequence as a thinned polyline, and its last point.
  ADD track text NOT NULL DEFAULT '',
  ADD track_end json,
  ADD track_sequence integer NOT NULL DEFAULT 0;

-- A row exists only while the race has a link.
CREATE TABLE shared_races (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  race_id text NOT NULL,
  expires_at timestamptz NOT NULL,
  source json NOT NULL,
  plan json NOT NULL,
  crew_details json NOT NULL,
  course json,
  -- Derived from the account's synced records.
  progress json NOT NULL,
  -- The crew's latest entries for each "<station id>/<field name>".
  entry_times json NOT NULL DEFAULT '{}',
  -- Counts every change. The other two hold its value at the last change to their column.
  version integer NOT NULL DEFAULT 1,
  plan_version integer NOT NULL DEFAULT 1,
  course_version integer NOT NULL DEFAULT 1,
  UNIQUE (user_id, race_id)
);

CREATE TABLE race_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  shared_race_id uuid NOT NULL REFERENCES shared_races ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('crew', 'family')),
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON race_links (shared_race_id);
