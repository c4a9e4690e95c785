export async function insertEmailLink(client, {tokenHash, email, purpose, expiresAt}) {
  await client.query('INSERT INTO email_links VALUES ($1, $2, $3, $4)', [
    tokenHash,
    email,
    purpose,
    expiresAt,
  ]);
}

export async function selectEmailLink(client, tokenHash, now) {
  const {rows} = await client.query(
    `SELECT token_hash AS "tokenHash", email, purpose FROM email_links
     WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, now],
  );
  return rows[0];
}

export async function selectHasEmailLink(client, {email, purpose, minExpiresAt}) {
  const {rowCount} = await client.query(
    'SELECT FROM email_links WHERE email = $1 AND purpose = $2 AND expires_at > $3 LIMIT 1',
    [email, purpose, minExpiresAt],
  );
  return rowCount > 0;
}

/** Serialises the link requests for `mailbox` until the transaction ends. */
export async function lockMailbox(client, mailbox) {
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [mailbox]);
}

export async function deleteEmailLink(client, tokenHash) {
  await client.query('DELETE FROM email_links WHERE token_hash = $1', [tokenHash]);
}

/** Deletes every link of `email`, and resolves to whether `tokenHash` was among them. */
export async function deleteEmailLinks(client, {email, tokenHash}) {
  const {rows} = await client.query(
    'DELETE FROM email_links WHERE email = $1 RETURNING token_hash = $2 AS "isMatch"',
    [email, tokenHash],
  );
  return rows.some(row => row.isMatch);
}

export async function deleteExpiredEmailLinks(client, now) {
  await client.query('DELETE FROM email_links WHERE expires_at <= $1', [now]);
}
