export async function upsertPendingRevocation(client, {athleteId, encryptedTokens}, now) {
  await client.query(
    `INSERT INTO strava_pending_revocations (athlete_id, encrypted_tokens, attempt_due_at, created_at)
     VALUES ($1, $2, $3, $3)
     ON CONFLICT (athlete_id) DO UPDATE SET encrypted_tokens = $2, attempt_due_at = $3, created_at = $3`,
    [athleteId, encryptedTokens, now],
  );
}

/** Postpones the due revocations, of `athleteId` or of all athletes, to `retryAt`, and resolves to them. */
export async function claimPendingRevocations(client, {athleteId = null, now, retryAt}) {
  const {rows} = await client.query(
    `UPDATE strava_pending_revocations SET attempt_due_at = $3
     WHERE attempt_due_at <= $2 AND ($1::text IS NULL OR athlete_id = $1)
     RETURNING athlete_id AS "athleteId", encrypted_tokens AS "encryptedTokens"`,
    [athleteId, now, retryAt],
  );
  return rows;
}

export async function deletePendingRevocation(client, athleteId) {
  await client.query('DELETE FROM strava_pending_revocations WHERE athlete_id = $1', [athleteId]);
}

export async function deletePendingRevocationsBefore(client, cutoff) {
  await client.query('DELETE FROM strava_pending_revocations WHERE created_at < $1', [cutoff]);
}
