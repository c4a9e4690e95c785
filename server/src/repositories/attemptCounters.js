/** An expired counter restarts at 1 and lasts until `expiresAt`. */
export async function incrementCounter(client, {keyHash, now, expiresAt}) {
  const {rows} = await client.query(
    `INSERT INTO attempt_counters AS counter VALUES ($1, 1, $3)
     ON CONFLICT (key_hash) DO UPDATE SET
       attempt_count = CASE WHEN counter.expires_at > $2 THEN counter.attempt_count + 1 ELSE 1 END,
       expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
     RETURNING attempt_count AS "attemptCount", expires_at AS "expiresAt"`,
    [keyHash, now, expiresAt],
  );
  return rows[0];
}

export async function deleteCounter(client, keyHash) {
  await client.query('DELETE FROM attempt_counters WHERE key_hash = $1', [keyHash]);
}

export async function deleteExpiredCounters(client, now) {
  await client.query('DELETE FROM attempt_counters WHERE expires_at <= $1', [now]);
}
