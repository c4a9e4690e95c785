-- Up Migration
-- The name as it was uploaded, for suggestions. race_key is its canonical form.
ALTER TABLE community_times ADD race_name text COLLATE "C";

-- These patterns are those of canonicalizeRaceKey.
UPDATE community_times SET
  race_name = split_part(race_key, ':', 1),
  race_key = regexp_replace(
    regexp_replace(race_key, '([0-9]k)(?:ilomet(?:er|r[eoi])|[ms])+', '\1', 'g'),
    '([0-9]m)(?:le|[irs])+', '\1', 'g');

ALTER TABLE community_times ALTER race_name SET NOT NULL;
CREATE INDEX ON community_times (right(race_key, 4));
