export async function upsertTime(client, rowId, {raceKey, finishS, terrainClass}) {
  await client.query(
    `INSERT INTO community_times VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO UPDATE SET race_key = $2, finish_s = $3, terrain_class = $4`,
    [rowId, raceKey, finishS, terrainClass],
  );
}

export async function deleteTime(client, rowId) {
  await client.query('DELETE FROM community_times WHERE id = $1', [rowId]);
}

/** `quantilesS` has one time per element of `fractions`, and is null for a race without times. */
export async function selectStatistics(client, {raceKey, finishS, fractions}) {
  const {rows} = await client.query(
    `SELECT count(*)::int AS "totalCount",
       count(*) FILTER (WHERE finish_s < $2)::int AS "fasterCount",
       count(*) FILTER (WHERE finish_s > $2)::int AS "slowerCount",
       percentile_disc($3::float8[]) WITHIN GROUP (ORDER BY finish_s) AS "quantilesS"
     FROM community_times WHERE race_key = $1`,
    [raceKey, finishS, fractions],
  );
  return rows[0];
}

/** Times before `fromS` have a `binIndex` of 0 or less. */
export async function selectBinCounts(client, {raceKey, fromS, binWidthS}) {
  const {rows} = await client.query(
    `SELECT (finish_s - $2) / $3 AS "binIndex", count(*)::int AS "timeCount"
     FROM community_times WHERE race_key = $1 GROUP BY 1`,
    [raceKey, fromS, binWidthS],
  );
  return rows;
}

export async function selectRankedTimes(client, {raceKey, offset, limit}) {
  const {rows} = await client.query(
    `SELECT rank() OVER (ORDER BY finish_s)::int AS position, finish_s AS "finishS"
     FROM community_times WHERE race_key = $1 ORDER BY finish_s OFFSET $2 LIMIT $3`,
    [raceKey, offset, limit],
  );
  return rows;
}
