const ACCOUNT_COLUMNS = `id, email, email_confirmed_at IS NOT NULL AS "isEmailConfirmed",
  password_hash IS NOT NULL AS "hasPassword",
  EXISTS (SELECT FROM email_links WHERE email_links.email = users.email AND purpose = 'confirm-email')
    AS "hasConfirmationLink"`;
const UNIQUE_VIOLATION_CODE = '23505';

/** Resolves to undefined when `email` already has an account. */
export async function insertUser(client, {email, passwordHash = null, createdAt, isNew = false}) {
  const {rows} = await client.query(
    `INSERT INTO users (email, password_hash, created_at, is_new) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO NOTHING RETURNING ${ACCOUNT_COLUMNS}`,
    [email, passwordHash, createdAt, isNew],
  );
  return rows[0];
}

export async function selectUser(client, userId) {
  const {rows} = await client.query(`SELECT ${ACCOUNT_COLUMNS} FROM users WHERE id = $1`, [userId]);
  return rows[0];
}

/** The lock serialises every change to one user's credentials and sessions. */
export async function lockUser(client, {userId = null, email = null}) {
  const {rows} = await client.query(
    `SELECT ${ACCOUNT_COLUMNS} FROM users WHERE id = $1 OR email = $2 FOR NO KEY UPDATE`,
    [userId, email],
  );
  return rows[0];
}

/** Resolves to `{userId, passwordHash, isEmailConfirmed}`, or undefined when `email` has no account. */
export async function selectCredentials(client, email) {
  const {rows} = await client.query(
    `SELECT id AS "userId", password_hash AS "passwordHash",
       email_confirmed_at IS NOT NULL AS "isEmailConfirmed"
     FROM users WHERE email = $1`,
    [email],
  );
  return rows[0];
}

export async function updatePasswordHash(client, userId, passwordHash) {
  const {rows} = await client.query(
    `UPDATE users SET password_hash = $2 WHERE id = $1 RETURNING ${ACCOUNT_COLUMNS}`,
    [userId, passwordHash],
  );
  return rows[0];
}

/** Resolves to undefined when another account has `email`. */
export async function updateEmail(client, userId, email) {
  try {
    const {rows} = await client.query(
      `UPDATE users SET email = $2 WHERE id = $1 RETURNING ${ACCOUNT_COLUMNS}`,
      [userId, email],
    );
    return rows[0];
  } catch (error) {
    if (error.code !== UNIQUE_VIOLATION_CODE) throw error;
  }
}

export async function markEmailConfirmed(client, userId, confirmedAt) {
  const {rows} = await client.query(
    `UPDATE users SET email_confirmed_at = coalesce(email_confirmed_at, $2)
     WHERE id = $1 RETURNING ${ACCOUNT_COLUMNS}`,
    [userId, confirmedAt],
  );
  return rows[0];
}

export async function selectIsNewUser(client, userId) {
  const {rowCount} = await client.query('SELECT FROM users WHERE id = $1 AND is_new', [userId]);
  return rowCount > 0;
}

export async function clearNewUserFlag(client, userId) {
  await client.query('UPDATE users SET is_new = false WHERE id = $1', [userId]);
}

/** Every other table with user data cascades from `users`. */
export async function deleteUser(client, userId) {
  await client.query(
    `WITH deleted AS (DELETE FROM users WHERE id = $1 RETURNING email)
     DELETE FROM email_links WHERE email IN (SELECT email FROM deleted)`,
    [userId],
  );
}
