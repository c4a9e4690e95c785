-- Up Migration
-- A row has no user id and no timestamp, and its id appears in no other table.
CREATE TABLE community_times (
  id uuid PRIMARY KEY,
  race_key text COLLATE "C" NOT NULL,
  finish_s integer NOT NULL,
  terrain_class text NOT NULL CHECK (terrain_class IN ('flat', 'mountain'))
);
CREATE INDEX ON community_times (race_key, finish_s);
