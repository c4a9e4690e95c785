export async function upsertTime(client, rowId, {raceKey, finishS, terrainClass, raceName}) {
  await client.query(
    `INSERT INTO community_times VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO UPDATE SET race_key = $2, finish_s = $3, terrain_class = $4, race_name = $5`,
    [rowId, raceKey, finishS, terrainClass, raceName],
  );
}

export async function selectHasTime(client, rowId) {
  return (await client.query('SELECT FROM community_times WHERE id = $1', [rowId])).rowCount > 0;
}

/**
 * The races of `year` that have `raceKey` or a name with one of `requiredWords`, ordered by the letters
 * of `words` that they contain. `name` is the commonest one with spaces, which version 1.1 omitted.
 */
export async function selectSimilarRaces(client, {raceKey, year, requiredWords, words, limit}) {
  const {rows} = await client.query(
    `WITH names AS (
       SELECT race_key, race_name, count(*) AS time_count FROM community_times
       WHERE right(race_key, 4) = $2 GROUP BY 1, 2
     ), races AS (
       SELECT race_key, sum(time_count)::int AS "timeCount",
         (array_agg(race_name ORDER BY race_name LIKE '% %' DESC, time_count DESC, race_name))[1] AS name
       FROM names GROUP BY 1
       HAVING race_key = $1 OR bool_or(replace(race_name, ' ', '') LIKE ANY ($3))
     )
     SELECT name, "timeCount" FROM races
     ORDER BY race_key = $1 DESC,
       (SELECT sum(length(word)) FROM unnest($4::text[]) AS word
        WHERE strpos(replace(name, ' ', ''), word) > 0) DESC NULLS LAST,
       "timeCount" DESC, name
     LIMIT $5`,
    [raceKey, year, requiredWords.map(word => `%${word}%`), words, limit],
  );
  return rows;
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
