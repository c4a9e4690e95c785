/** Serialises imports until the transaction ends. Readers are not blocked. */
export async function lockRuns(client) {
  await client.query("SELECT pg_advisory_xact_lock(hashtext('weather_runs'))");
}

export async function upsertRun(client, {centre, grid, runAt, validAt}) {
  const {rows} = await client.query(
    `INSERT INTO weather_runs (centre, grid, run_at, last_valid_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (centre, grid, run_at)
     DO UPDATE SET last_valid_at = greatest(weather_runs.last_valid_at, $4)
     RETURNING id`,
    [centre, grid, runAt, validAt],
  );
  return rows[0].id;
}

/** `tiles` holds the field's tiles in index order, each `tileByteLength` bytes long. */
export async function replaceField(
  client,
  {runId, name, validFrom, validAt},
  tiles,
  tileByteLength,
) {
  const key = [runId, name, validFrom, validAt];
  await client.query(
    'DELETE FROM weather_fields WHERE (run_id, name, valid_from, valid_at) = ($1, $2, $3, $4)',
    key,
  );
  await client.query(
    `WITH field AS (
       INSERT INTO weather_fields (run_id, name, valid_from, valid_at) VALUES ($1, $2, $3, $4)
       RETURNING id)
     INSERT INTO weather_tiles
     SELECT id, tile_index, substring($5::bytea FROM tile_index * $6::integer + 1 FOR $6::integer)
     FROM field, generate_series(0, length($5::bytea) / $6::integer - 1) AS tile_index`,
    [...key, tiles, tileByteLength],
  );
}

/** Deletes each run for which a newer one on the same grid reaches as far. Returns their ids. */
export async function deleteSupersededRuns(client) {
  const {rows} = await client.query(
    `DELETE FROM weather_runs AS older USING weather_runs AS newer
     WHERE (newer.centre, newer.grid) = (older.centre, older.grid)
       AND newer.run_at > older.run_at AND newer.last_valid_at >= older.last_valid_at
     RETURNING older.id`,
  );
  return rows.map(row => row.id);
}

/** Skips runs that an import in progress has locked. */
export async function deleteRunsEndingBefore(client, time) {
  await client.query(
    `DELETE FROM weather_runs WHERE id IN (
       SELECT id FROM weather_runs WHERE last_valid_at < $1 FOR UPDATE SKIP LOCKED)`,
    [time],
  );
}

export async function selectFieldNames(client, runId) {
  const {rows} = await client.query('SELECT DISTINCT name FROM weather_fields WHERE run_id = $1', [
    runId,
  ]);
  return rows.map(row => row.name);
}

/** Newest first; of two runs with the same time, the finer grid first. */
export async function selectRuns(client) {
  const {rows} = await client.query(
    "SELECT id, grid FROM weather_runs ORDER BY run_at DESC, grid -> 'latStep', id",
  );
  return rows;
}

/** Every field of the run in time order; `samples` holds 4 bytes for each of `addresses`, in order. */
export async function selectSamples(client, runId, addresses) {
  const {rows} = await client.query(
    `SELECT name, date_part('epoch', valid_from) * 1000 AS "fromMs",
       date_part('epoch', valid_at) * 1000 AS "toMs",
       (SELECT string_agg(substring(samples FROM byte_offset + 1 FOR 4), '' ORDER BY ordinal)
        FROM unnest($2::integer[], $3::integer[])
          WITH ORDINALITY AS addresses (tile_index, byte_offset, ordinal)
        JOIN weather_tiles USING (tile_index)
        WHERE field_id = weather_fields.id AND weather_tiles.tile_index = ANY ($2)) AS samples
     FROM weather_fields WHERE run_id = $1 ORDER BY valid_at`,
    [
      runId,
      addresses.map(address => address.tileIndex),
      addresses.map(address => address.byteOffset),
    ],
  );
  return rows;
}
