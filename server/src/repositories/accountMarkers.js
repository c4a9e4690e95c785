export async function insertDeletion(client, userIdHash) {
  await client.query('INSERT INTO deleted_accounts VALUES ($1) ON CONFLICT DO NOTHING', [
    userIdHash,
  ]);
}

/** Copies the current password hash of `userId`. A repeated claim keeps the first. */
export async function insertClaim(client, {userId, userIdHash, passwordExpiresAt}) {
  await client.query(
    `INSERT INTO claimed_accounts SELECT $2, password_hash, $3 FROM users WHERE id = $1
     ON CONFLICT DO NOTHING`,
    [userId, userIdHash, passwordExpiresAt],
  );
}

/** Resolves to `{isDeleted, isClaimed, creatorPasswordHash}`, also for an unknown account. */
export async function selectMarkers(client, userIdHash) {
  const {rows} = await client.query(
    `SELECT EXISTS (SELECT FROM deleted_accounts WHERE user_id_hash = $1) AS "isDeleted",
       EXISTS (SELECT FROM claimed_accounts WHERE user_id_hash = $1) AS "isClaimed",
       (SELECT creator_password_hash FROM claimed_accounts WHERE user_id_hash = $1)
         AS "creatorPasswordHash"`,
    [userIdHash],
  );
  return rows[0];
}

export async function deleteExpiredCreatorPasswords(client, now) {
  await client.query(
    `UPDATE claimed_accounts SET creator_password_hash = NULL
     WHERE password_expires_at <= $1 AND creator_password_hash IS NOT NULL`,
    [now],
  );
}
