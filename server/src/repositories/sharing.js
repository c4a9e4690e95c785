const EXPIRES_AT_MS = `round(date_part('epoch', expires_at) * 1000) AS "expiresAtMs"`;

export async function insertShare(client, share) {
  const {userId, sessionId, raceId, tokenHash, sharedFromMs, expiresAt, race, course} = share;
  const {rows} = await client.query(
    `INSERT INTO live_sessions
       (user_id, sign_in_id, race_id, token_hash, shared_from_ms, expires_at, race, course)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8) RETURNING id`,
    [userId, sessionId, raceId, tokenHash, sharedFromMs, expiresAt, race, course],
  );
  return rows[0].id;
}

export async function selectShareByTokenHash(client, tokenHash, now) {
  const {rows} = await client.query({
    name: 'selectShareByTokenHash',
    text: `SELECT id, ${EXPIRES_AT_MS} FROM live_sessions WHERE token_hash = $1 AND expires_at > $2`,
    values: [tokenHash, now],
  });
  return rows[0];
}

/**
 * Stores the positions beyond the share's last sequence and returns the new last sequence, or
 * undefined unless `userId` owns the unexpired share. The row lock orders concurrent batches, so
 * positions become visible in ascending order and a reader's cursor skips none.
 */
export async function appendPositions(client, userId, {shareId, positions, timing, race}, now) {
  const {rows} = await client.query({
    name: 'appendPositions',
    text: `WITH share AS (
        SELECT id, last_sequence, shared_from_ms FROM live_sessions
        WHERE id = $1 AND user_id = $2 AND expires_at > $3 FOR NO KEY UPDATE
      ), inserted AS (
        INSERT INTO live_positions
        SELECT id, sequence, "timeMs", lat, lon, "progressM"
        FROM share, json_to_recordset($4)
          AS batch (sequence integer, "timeMs" float8, lat float8, lon float8, "progressM" float8)
        WHERE sequence > last_sequence AND "timeMs" >= shared_from_ms
        ON CONFLICT DO NOTHING
      ), updated AS (
        UPDATE live_sessions SET last_sequence = $5, timing = $6, race = coalesce($7::json, race),
          race_sequence = CASE WHEN $7::json IS NULL THEN race_sequence ELSE $5 END
        FROM share WHERE live_sessions.id = share.id AND $5 > share.last_sequence
      )
      SELECT greatest(last_sequence, $5) AS "lastSequence" FROM share`,
    values: [
      shareId,
      userId,
      now,
      JSON.stringify(positions),
      Math.max(...positions.map(position => position.sequence)),
      timing,
      race,
    ],
  });
  return rows[0]?.lastSequence;
}

const POSITIONS_AFTER_CURSOR = `(
  SELECT coalesce(json_agg(json_build_object(
    'sequence', sequence, 'timeMs', time_ms, 'lat', lat, 'lon', lon, 'progressM', progress_m
  ) ORDER BY sequence), '[]')
  FROM live_positions WHERE session_id = id AND sequence > $2) AS positions`;

/** What changed after `afterSequence`; `race` is null if it did not. Undefined once sharing ended. */
export async function selectShareChanges(client, shareId, afterSequence) {
  const {rows} = await client.query({
    name: 'selectShareChanges',
    text: `SELECT last_sequence AS "lastSequence", timing, ${POSITIONS_AFTER_CURSOR},
        CASE WHEN race_sequence > $2 THEN race END AS race
      FROM live_sessions WHERE id = $1`,
    values: [shareId, afterSequence],
  });
  return rows[0];
}

export async function selectShareState(client, shareId, afterSequence, isCourseIncluded) {
  const {rows} = await client.query({
    name: 'selectShareState',
    text: `SELECT last_sequence AS "lastSequence", ${EXPIRES_AT_MS}, race, timing,
        ${POSITIONS_AFTER_CURSOR}, CASE WHEN $3 THEN course END AS course
      FROM live_sessions WHERE id = $1`,
    values: [shareId, afterSequence, isCourseIncluded],
  });
  return rows[0];
}

export async function selectLastSequence(client, userId, shareId) {
  const {rows} = await client.query(
    'SELECT last_sequence FROM live_sessions WHERE user_id = $1 AND id = $2',
    [userId, shareId],
  );
  return rows[0]?.last_sequence;
}

export async function selectLastSequences(client, shareIds) {
  const {rows} = await client.query({
    text: 'SELECT id, last_sequence FROM live_sessions WHERE id = ANY ($1)',
    values: [shareIds],
    rowMode: 'array',
  });
  return new Map(rows);
}

async function deleteShares(client, condition, values) {
  const {rows} = await client.query(
    `DELETE FROM live_sessions WHERE ${condition} RETURNING id`,
    values,
  );
  return rows.map(row => row.id);
}

// Each of these resolves to the ids of the deleted shares.
export const deleteShare = (client, userId, shareId) =>
  deleteShares(client, 'user_id = $1 AND id = $2', [userId, shareId]);

export const deleteUserShares = (client, userId) => deleteShares(client, 'user_id = $1', [userId]);

export const deleteRaceShares = (client, userId, raceIds) =>
  deleteShares(client, 'user_id = $1 AND race_id = ANY ($2)', [userId, raceIds]);

export const deleteExpiredShares = (client, now) => deleteShares(client, 'expires_at <= $1', [now]);

/** Keeps `newShareId` and the user's `keptCount` newest other shares. */
export const deleteOldestShares = (client, {userId, newShareId, keptCount}) =>
  deleteShares(
    client,
    `id IN (SELECT id FROM live_sessions WHERE user_id = $1 AND id <> $2
       ORDER BY expires_at DESC OFFSET $3)`,
    [userId, newShareId, keptCount],
  );
