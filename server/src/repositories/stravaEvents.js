export async function insertActivityChange(client, {athleteId, activityId, now}) {
  await client.query(
    `WITH link AS (
       UPDATE strava_links SET revision = revision + 1 WHERE athlete_id = $1
       RETURNING user_id, revision
     )
     INSERT INTO strava_activity_changes (user_id, activity_id, revision, received_at)
     SELECT user_id, $2, revision, $3 FROM link
     ON CONFLICT (user_id, activity_id) DO UPDATE SET revision = excluded.revision, received_at = $3`,
    [athleteId, activityId, now],
  );
}

export async function selectChangedActivityIds(client, {userId, afterRevision, limit}) {
  const {rows} = await client.query(
    `SELECT activity_id AS "activityId" FROM strava_activity_changes
     WHERE user_id = $1 AND revision > $2::bigint ORDER BY revision LIMIT $3`,
    [userId, afterRevision, limit],
  );
  return rows.map(row => row.activityId);
}

export async function deleteActivityChangesBefore(client, cutoff) {
  await client.query('DELETE FROM strava_activity_changes WHERE received_at < $1', [cutoff]);
}

export async function requestRevocationCheck(client, athleteId, now) {
  await client.query('UPDATE strava_links SET revocation_check_due_at = $2 WHERE athlete_id = $1', [
    athleteId,
    now,
  ]);
}

/** Postpones the due checks, of `userId` or of all users, to `retryAt`, and resolves to their user ids. */
export async function claimRevocationChecks(client, {userId = null, now, retryAt}) {
  const {rows} = await client.query(
    `UPDATE strava_links SET revocation_check_due_at = $3
     WHERE revocation_check_due_at <= $2 AND ($1::uuid IS NULL OR user_id = $1)
     RETURNING user_id AS "userId"`,
    [userId, now, retryAt],
  );
  return rows.map(row => row.userId);
}

/** Keeps a check that a later event requested. */
export async function completeRevocationCheck(client, userId, retryAt) {
  await client.query(
    `UPDATE strava_links SET revocation_check_due_at = NULL
     WHERE user_id = $1 AND revocation_check_due_at = $2`,
    [userId, retryAt],
  );
}
