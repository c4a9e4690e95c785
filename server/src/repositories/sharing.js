import {SHARE_LIMITS} from '@ridgepace/shared';

export const selectEpochMs = column => `round(date_part('epoch', ${column}) * 1000)`;

const SHARED_RACE_OF_SHARE = `shared_races.user_id = live_sessions.user_id
  AND shared_races.race_id = live_sessions.race_id`;

// The race links that show the share's positions.
const LINK_IDS = `ARRAY(
  SELECT race_links.id FROM shared_races JOIN race_links ON shared_race_id = shared_races.id
  WHERE ${SHARED_RACE_OF_SHARE}) AS "linkIds"`;

const buildActiveCondition = now => `(live_sessions.expires_at > ${now} OR is_until_finish
  AND EXISTS (SELECT FROM shared_races WHERE ${SHARED_RACE_OF_SHARE} AND expires_at > ${now}))`;

export async function insertShare(client, share) {
  const {userId, sessionId, raceId, tokenHash, sharedFromMs, expiresAt, race, course} = share;
  const {rows} = await client.query(
    `INSERT INTO live_sessions (user_id, sign_in_id, race_id, token_hash, shared_from_ms,
       expires_at, race, course, is_until_finish, track, track_end)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11) RETURNING id`,
    [
      ...[userId, sessionId, raceId, tokenHash, sharedFromMs, expiresAt, race, course],
      ...[Boolean(share.isUntilFinish), share.track, share.trackEnd],
    ],
  );
  return rows[0].id;
}

/**
 * Stores the positions beyond the share's last sequence. Resolves to `{lastSequence, trackSequence,
 * linkIds}`, or to undefined unless `userId` owns the active share. The row lock orders concurrent
 * batches, so positions become visible in ascending order and a reader's cursor skips none.
 */
export async function appendPositions(client, userId, batch, now) {
  const {shareId, positions, timing, race, isUntilFinish = false} = batch;
  const {rows} = await client.query({
    name: 'appendPositions',
    text: `WITH share AS (
        SELECT id, last_sequence, shared_from_ms, track_sequence, ${LINK_IDS},
          greatest(1, 2 + floor(date_part('epoch', $3 - expires_at) / 86400)) AS day_count
        FROM live_sessions
        WHERE id = $1 AND user_id = $2 AND ${buildActiveCondition('$3')} FOR NO KEY UPDATE
      ), inserted AS (
        INSERT INTO live_positions
        SELECT id, sequence, "timeMs", lat, lon, "progressM"
        FROM share, json_to_recordset($4)
          AS batch (sequence integer, "timeMs" float8, lat float8, lon float8, "progressM" float8)
        WHERE sequence > last_sequence AND "timeMs" >= shared_from_ms
          AND sequence <= day_count * ${SHARE_LIMITS.maxDailySequenceCount}
        ON CONFLICT DO NOTHING
      ), updated AS (
        UPDATE live_sessions SET last_sequence = $5, timing = $6, race = coalesce($7::json, race),
          race_sequence = CASE WHEN $7::json IS NULL THEN race_sequence ELSE $5 END,
          is_until_finish = $8
        FROM share WHERE live_sessions.id = share.id AND $5 > share.last_sequence
      )
      SELECT greatest(last_sequence, $5) AS "lastSequence", track_sequence AS "trackSequence",
        "linkIds"
      FROM share`,
    values: [
      shareId,
      userId,
      now,
      JSON.stringify(positions),
      Math.max(...positions.map(position => position.sequence)),
      timing,
      race,
      isUntilFinish,
    ],
  });
  return rows[0];
}

/** SQL for the JSON array of a `live_sessions` row's positions after the expression `sequence`. */
export const selectPositionsAfter = sequence => `(
  SELECT coalesce(json_agg(json_build_object(
    'sequence', sequence, 'timeMs', time_ms, 'lat', lat, 'lon', lon, 'progressM', progress_m
  ) ORDER BY sequence), '[]')
  FROM live_positions WHERE session_id = live_sessions.id AND sequence > ${sequence}) AS positions`;

/** The end of the stored track, and the positions after it. */
export async function selectTrackTail(client, shareId) {
  const {rows} = await client.query({
    name: 'selectTrackTail',
    text: `SELECT track_sequence AS "trackSequence", track_end AS "trackEnd",
        ${selectPositionsAfter('track_sequence')}
      FROM live_sessions WHERE id = $1`,
    values: [shareId],
  });
  return rows[0];
}

/** Does nothing if a concurrent call has moved the track beyond `fromSequence`. */
export async function appendTrack(client, shareId, {fromSequence, toSequence, text, trackEnd}) {
  await client.query({
    name: 'appendTrack',
    text: `UPDATE live_sessions SET track_sequence = $3, track = track || $4, track_end = $5
      WHERE id = $1 AND track_sequence = $2`,
    values: [shareId, fromSequence, toSequence, text, trackEnd],
  });
}

export async function selectLastSequence(client, userId, shareId) {
  const {rows} = await client.query(
    'SELECT last_sequence FROM live_sessions WHERE user_id = $1 AND id = $2',
    [userId, shareId],
  );
  return rows[0]?.last_sequence;
}

async function deleteShares(client, condition, values) {
  const {rows} = await client.query(
    `DELETE FROM live_sessions WHERE ${condition} RETURNING id, ${LINK_IDS}`,
    values,
  );
  return rows;
}

// Each of these resolves to the `{id, linkIds}` of the deleted shares.
export const deleteShare = (client, userId, shareId) =>
  deleteShares(client, 'user_id = $1 AND id = $2', [userId, shareId]);

export const deleteUserShares = (client, userId) => deleteShares(client, 'user_id = $1', [userId]);

export const deleteRaceShares = (client, userId, raceIds) =>
  deleteShares(client, 'user_id = $1 AND race_id = ANY ($2)', [userId, raceIds]);

export const deleteExpiredShares = (client, now) =>
  deleteShares(client, `NOT ${buildActiveCondition('$1')}`, [now]);

/** Keeps `newShareId` and the user's `keptCount` newest other shares. */
export const deleteOldestShares = (client, {userId, newShareId, keptCount}) =>
  deleteShares(
    client,
    `id IN (SELECT id FROM live_sessions WHERE user_id = $1 AND id <> $2
       ORDER BY expires_at DESC OFFSET $3)`,
    [userId, newShareId, keptCount],
  );
