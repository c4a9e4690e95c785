-- Up Migration
-- "<type>/<id>" of the record with which this one is deleted.
ALTER TABLE sync_records ADD parent_key text;
CREATE INDEX ON sync_records (user_id, parent_key) WHERE parent_key IS NOT NULL;

-- The JSON operators fail on a record that contains U+0000, so raceId is read from the text.
UPDATE sync_records
SET parent_key = 'race/' || coalesce(substring(record::text FROM '[{,]"raceId":"([^"]+)"'), id)
WHERE record IS NOT NULL
  AND type IN ('checkpoint', 'nutritionSettings', 'prediction', 'racePlan', 'raceResult', 'rankingEntry');

-- Records that outlived their deleted race become tombstones.
WITH orphans AS (
  SELECT child.user_id, child.type, child.id, pg_column_size(child.record) AS size
  FROM sync_records AS child JOIN sync_records AS parent
    ON parent.user_id = child.user_id AND parent.type || '/' || parent.id = child.parent_key
  WHERE parent.record IS NULL
), deleted AS (
  UPDATE sync_records SET record = NULL, parent_key = NULL
  WHERE (user_id, type, id) IN (SELECT user_id, type, id FROM orphans)
)
UPDATE sync_revisions SET stored_bytes = stored_bytes - freed.size
FROM (SELECT user_id, sum(size) AS size FROM orphans GROUP BY user_id) AS freed
WHERE sync_revisions.user_id = freed.user_id;
