export async function selectApplication(client, clientId) {
  const {rows} = await client.query(
    `SELECT quota_resets_at AS "quotaResetsAt", is_webhook_subscribed AS "isWebhookSubscribed"
     FROM strava_applications WHERE client_id = $1`,
    [clientId],
  );
  return rows[0];
}

export async function postponeQuotaReset(client, clientId, resetsAt) {
  await client.query(
    `INSERT INTO strava_applications AS application (client_id, quota_resets_at) VALUES ($1, $2)
     ON CONFLICT (client_id) DO UPDATE SET quota_resets_at = greatest(application.quota_resets_at, $2)`,
    [clientId, resetsAt],
  );
}

/** Resolves to true for the one caller that must check a subscription that is due or whose URL changed. */
export async function claimWebhookCheck(client, {clientId, urlHash, now, retryAt}) {
  const {rowCount} = await client.query(
    `INSERT INTO strava_applications AS application (client_id, webhook_url_hash, webhook_check_due_at)
     VALUES ($1, $2, $4)
     ON CONFLICT (client_id) DO UPDATE
       SET webhook_url_hash = $2, webhook_check_due_at = $4, is_webhook_subscribed = false
       WHERE application.webhook_url_hash IS DISTINCT FROM $2 OR application.webhook_check_due_at <= $3`,
    [clientId, urlHash, now, retryAt],
  );
  return rowCount === 1;
}

export async function markWebhookSubscribed(client, clientId, checkDueAt) {
  await client.query(
    `UPDATE strava_applications SET is_webhook_subscribed = true, webhook_check_due_at = $2
     WHERE client_id = $1`,
    [clientId, checkDueAt],
  );
}
