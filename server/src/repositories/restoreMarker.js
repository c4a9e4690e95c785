/** Resolves to whether the marker is still the row that this database wrote, and not a copy of it. */
export async function lockAndCheckMarker(client) {
  await client.query('LOCK restore_marker IN EXCLUSIVE MODE');
  const {rowCount} = await client.query(
    'SELECT FROM restore_marker WHERE table_id = tableoid AND transaction_id = xmin',
  );
  return rowCount > 0;
}

export async function replaceMarker(client) {
  await client.query('DELETE FROM restore_marker; INSERT INTO restore_marker DEFAULT VALUES');
}

/** Empties every table whose rows grant access by a token. Shares and race links cascade. */
export async function deleteCredentials(client) {
  await client.query(
    'TRUNCATE sessions, shared_races, email_links, strava_authorization_states CASCADE',
  );
}
