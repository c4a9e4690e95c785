export async function insertSession(client, session) {
  const {userId, selectorHash, refreshTokenHash, expiresAt, linkVerifiedAt} = session;
  const {rows} = await client.query(
    `INSERT INTO sessions (user_id, selector_hash, refresh_token_hash, expires_at, link_verified_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING id AS "sessionId", user_id AS "userId"`,
    [userId, selectorHash, refreshTokenHash, expiresAt, linkVerifiedAt],
  );
  return rows[0];
}

/** Resolves to `{isNewUser, isEmailConfirmed}`, or undefined once the session has ended. */
export async function selectSession(client, sessionId) {
  const {rows} = await client.query({
    name: 'selectSession',
    text: `SELECT is_new AS "isNewUser", email_confirmed_at IS NOT NULL AS "isEmailConfirmed"
      FROM sessions JOIN users ON users.id = user_id WHERE sessions.id = $1`,
    values: [sessionId],
  });
  return rows[0];
}

export async function markLinkVerified(client, sessionId, verifiedAt) {
  await client.query('UPDATE sessions SET link_verified_at = $2 WHERE id = $1', [
    sessionId,
    verifiedAt,
  ]);
}

export async function selectIsLinkVerified(client, sessionId, minVerifiedAt) {
  const {rowCount} = await client.query(
    'SELECT FROM sessions WHERE id = $1 AND link_verified_at > $2',
    [sessionId, minVerifiedAt],
  );
  return rowCount > 0;
}

/** Also matches a session that already holds `successorHash`, so a repeated rotation succeeds. */
export async function rotateRefreshToken(client, rotation) {
  const {selectorHash, presentedHash, successorHash, now, expiresAt} = rotation;
  const {rows} = await client.query(
    `UPDATE sessions SET refresh_token_hash = $3, expires_at = $5
     WHERE selector_hash = $1 AND refresh_token_hash IN ($2, $3) AND expires_at > $4
     RETURNING id AS "sessionId", user_id AS "userId"`,
    [selectorHash, presentedHash, successorHash, now, expiresAt],
  );
  return rows[0];
}

export async function selectSessionBySelector(client, selectorHash) {
  const {rows} = await client.query(
    'SELECT id AS "sessionId", user_id AS "userId" FROM sessions WHERE selector_hash = $1',
    [selectorHash],
  );
  return rows[0];
}

export async function deleteSession(client, selectorHash) {
  await client.query('DELETE FROM sessions WHERE selector_hash = $1', [selectorHash]);
}

export async function deleteUserSessions(client, userId, exceptSessionId = null) {
  await client.query('DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2', [
    userId,
    exceptSessionId,
  ]);
}

/** Keeps the user's `keptCount` most recently refreshed sessions. */
export async function deleteOldestSessions(client, userId, keptCount) {
  await client.query(
    `DELETE FROM sessions WHERE id IN (
       SELECT id FROM sessions WHERE user_id = $1 ORDER BY expires_at DESC OFFSET $2)`,
    [userId, keptCount],
  );
}

export async function deleteExpiredSessions(client, now) {
  await client.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
}
