const LINK_COLUMNS = `user_id AS "userId", status, athlete_id AS "athleteId",
  authorization_id AS "authorizationId", encrypted_tokens AS "encryptedTokens", revision`;

const REVOKED_VALUES = `status = 'revoked', athlete_id = NULL, authorization_id = NULL,
  encrypted_tokens = NULL, expired_at = NULL, revocation_check_due_at = NULL`;

export async function insertAuthorizationState(client, {stateHash, userId, expiresAt}) {
  await client.query(
    'INSERT INTO strava_authorization_states (state_hash, user_id, expires_at) VALUES ($1, $2, $3)',
    [stateHash, userId, expiresAt],
  );
}

/** Deletes the state and resolves to its user id, or to undefined if it is unknown or expired. */
export async function consumeAuthorizationState(client, stateHash, now) {
  const {rows} = await client.query(
    `DELETE FROM strava_authorization_states WHERE state_hash = $1 AND expires_at > $2
     RETURNING user_id AS "userId"`,
    [stateHash, now],
  );
  return rows[0]?.userId;
}

export async function deleteExpiredAuthorizationStates(client, now) {
  await client.query('DELETE FROM strava_authorization_states WHERE expires_at <= $1', [now]);
}

export async function selectLink(client, userId, {isLocking} = {}) {
  const {rows} = await client.query(
    `SELECT ${LINK_COLUMNS} FROM strava_links WHERE user_id = $1 ${isLocking ? 'FOR UPDATE' : ''}`,
    [userId],
  );
  return rows[0];
}

export async function upsertLink(client, {userId, athleteId, encryptedTokens}) {
  await client.query(
    `UPDATE strava_links SET ${REVOKED_VALUES} WHERE athlete_id = $2 AND user_id <> $1`,
    [userId, athleteId],
  );
  await client.query(
    `INSERT INTO strava_links (user_id, status, athlete_id, authorization_id, encrypted_tokens)
     VALUES ($1, 'connected', $2, gen_random_uuid(), $3)
     ON CONFLICT (user_id) DO UPDATE SET status = 'connected', athlete_id = $2,
       authorization_id = excluded.authorization_id, encrypted_tokens = $3,
       expired_at = NULL, revocation_check_due_at = NULL`,
    [userId, athleteId, encryptedTokens],
  );
}

export async function updateLinkTokens(client, userId, encryptedTokens) {
  await client.query('UPDATE strava_links SET encrypted_tokens = $2 WHERE user_id = $1', [
    userId,
    encryptedTokens,
  ]);
}

/** Does nothing if the user has authorized again since `authorizationId`. */
export async function markLinkExpired(client, {userId, authorizationId}, now) {
  await client.query(
    `UPDATE strava_links SET status = 'expired', expired_at = $3
     WHERE user_id = $1 AND authorization_id = $2 AND status = 'connected'`,
    [userId, authorizationId, now],
  );
}

export async function revokeExpiredLink(client, userId) {
  await client.query(
    `UPDATE strava_links SET ${REVOKED_VALUES} WHERE user_id = $1 AND status = 'expired'`,
    [userId],
  );
}

export async function revokeLinksExpiredBefore(client, cutoff) {
  await client.query(`UPDATE strava_links SET ${REVOKED_VALUES} WHERE expired_at < $1`, [cutoff]);
}

/** Also cancels the user's unfinished authorizations. */
export async function deleteLink(client, userId) {
  await client.query('DELETE FROM strava_authorization_states WHERE user_id = $1', [userId]);
  const {rows} = await client.query(
    `DELETE FROM strava_links WHERE user_id = $1 RETURNING ${LINK_COLUMNS}`,
    [userId],
  );
  return rows[0];
}
