import {selectEpochMs} from './sharing.js';

const LINK_IDS = `ARRAY(SELECT id FROM race_links WHERE shared_race_id = shared_races.id) AS "linkIds"`;
const EXPIRES_AT_MS = `${selectEpochMs('expires_at')} AS "expiresAtMs"`;

export async function selectUserRaces(client, userId, now) {
  const {rows} = await client.query(
    `SELECT race_id AS "raceId", ${EXPIRES_AT_MS}, source, (
       SELECT json_agg(json_build_object(
         'id', id, 'role', role, 'createdAtMs', ${selectEpochMs('created_at')}) ORDER BY created_at)
       FROM race_links WHERE shared_race_id = shared_races.id) AS links
     FROM shared_races WHERE user_id = $1 AND expires_at > $2 ORDER BY race_id`,
    [userId, now],
  );
  return rows;
}

export async function selectSharedRace(client, {userId, raceId}, now) {
  const {rows} = await client.query(
    `SELECT id, user_id AS "userId", race_id AS "raceId", ${EXPIRES_AT_MS}, source, plan, progress,
       entry_times AS "entryTimes", version, ${LINK_IDS}
     FROM shared_races WHERE user_id = $1 AND race_id = $2 AND expires_at > $3`,
    [userId, raceId, now],
  );
  return rows[0];
}

/** Resolves to `{id, role, userId, raceId}`, or to undefined. */
export async function selectLink(client, tokenHash, now) {
  const {rows} = await client.query(
    `SELECT race_links.id, role, user_id AS "userId", race_id AS "raceId"
     FROM race_links JOIN shared_races ON shared_races.id = shared_race_id
     WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now],
  );
  return rows[0];
}

/** The stored course stays unless `isCourseChanged`. */
export async function upsertSharedRace(client, race, isCourseChanged) {
  const {id, userId, raceId, expiresAtMs, source, plan, crewDetails, course, progress} = race;
  await client.query(
    `INSERT INTO shared_races AS stored VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO UPDATE SET
       expires_at = $4, source = $5, plan = $6, crew_details = $7, progress = $9,
       version = stored.version + 1, plan_version = stored.version + 1,
       course = CASE WHEN $10 THEN excluded.course ELSE stored.course END,
       course_version = CASE WHEN $10 THEN stored.version + 1 ELSE stored.course_version END`,
    [
      ...[id, userId, raceId, new Date(expiresAtMs), source, plan, JSON.stringify(crewDetails)],
      ...[course, progress, isCourseChanged],
    ],
  );
}

export async function updateProgress(client, {id, expiresAtMs, progress, entryTimes}) {
  await client.query(
    `UPDATE shared_races SET expires_at = $2, progress = $3, entry_times = $4, version = version + 1
     WHERE id = $1`,
    [id, new Date(expiresAtMs), progress, entryTimes],
  );
}

/** The `{type, record}` of the synced race, and of its children of `childTypes`. */
export async function selectRaceRecords(client, {userId, raceId}, childTypes) {
  const {rows} = await client.query(
    `SELECT type, record FROM sync_records WHERE user_id = $1 AND type = 'race' AND id = $2
     UNION ALL
     (SELECT type, record FROM sync_records
      WHERE user_id = $1 AND parent_key = 'race/' || $2 AND type = ANY ($3) ORDER BY id LIMIT 1000)`,
    [userId, raceId, childTypes],
  );
  return rows;
}

export async function insertLink(client, {sharedRaceId, role, tokenHash, createdAt}) {
  const {rows} = await client.query(
    `INSERT INTO race_links (shared_race_id, role, token_hash, created_at)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [sharedRaceId, role, tokenHash, createdAt],
  );
  return rows[0].id;
}

async function deleteSharedRaces(client, condition, values) {
  const {rows} = await client.query(
    `DELETE FROM shared_races WHERE ${condition} RETURNING ${LINK_IDS}`,
    values,
  );
  return rows.flatMap(row => row.linkIds);
}

// Each of these resolves to the ids of the deleted links.
export async function deleteLink(client, userId, linkId) {
  const {rows} = await client.query(
    `DELETE FROM race_links USING shared_races
     WHERE race_links.id = $2 AND shared_races.id = shared_race_id AND user_id = $1
     RETURNING race_links.id`,
    [userId, linkId],
  );
  await deleteSharedRaces(
    client,
    'user_id = $1 AND NOT EXISTS (SELECT FROM race_links WHERE shared_race_id = shared_races.id)',
    [userId],
  );
  return rows.map(row => row.id);
}

export const deleteUserLinks = (client, userId) =>
  deleteSharedRaces(client, 'user_id = $1', [userId]);

export const deleteRaceLinks = (client, userId, raceIds) =>
  deleteSharedRaces(client, 'user_id = $1 AND race_id = ANY ($2)', [userId, raceIds]);

export const deleteExpiredLinks = (client, now) =>
  deleteSharedRaces(client, 'expires_at <= $1', [now]);
