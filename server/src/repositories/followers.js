// What followers read. Each function finds nothing once its link has ended or, at `now`, expired.
import {SHARE_LIMITS} from '@ridgepace/shared';
import {selectEpochMs, selectPositionsAfter} from './sharing.js';

/** Resolves to `{id, kind}`, where `kind` is 'share' or 'raceLink'. */
export async function selectLinkByTokenHash(client, tokenHash, now) {
  const {rows} = await client.query({
    name: 'selectLinkByTokenHash',
    text: `SELECT id, 'share' AS kind FROM live_sessions WHERE token_hash = $1 AND expires_at > $2
      UNION ALL
      SELECT race_links.id, 'raceLink'
      FROM race_links JOIN shared_races ON shared_races.id = shared_race_id
      WHERE token_hash = $1 AND expires_at > $2
      LIMIT 1`,
    values: [tokenHash, now],
  });
  return rows[0];
}

/** SQL for the positions after `sequence` or, if that is null or far behind, the track and its tail. */
function selectTrackOrPositions(sequence) {
  const isResumable = `${sequence} >= last_sequence - ${SHARE_LIMITS.maxBatchSize}`;
  return `CASE WHEN ${isResumable} THEN NULL ELSE track END AS track, track_end AS "trackEnd",
    ${selectPositionsAfter(`CASE WHEN ${isResumable} THEN ${sequence} ELSE track_sequence END`)}`;
}

async function selectShare(client, name, columns, {id, cursor = null, now}) {
  const {rows} = await client.query({
    name,
    text: `SELECT last_sequence AS cursor, ${selectEpochMs('expires_at')} AS "expiresAtMs", timing,
        ${columns}
      FROM live_sessions WHERE id = $1 AND expires_at > $3`,
    values: [id, cursor, now],
  });
  return rows[0];
}

const SHARE_STATE_COLUMNS = `race, ${selectTrackOrPositions('$2::integer')},
  CASE WHEN $2 IS NULL THEN course END AS course`;
const SHARE_CHANGE_COLUMNS = `${selectPositionsAfter('$2')},
  CASE WHEN race_sequence > $2 THEN race END AS race`;

export const selectShareState = (client, request) =>
  selectShare(client, 'selectShareState', SHARE_STATE_COLUMNS, request);

/** `race` is null if it has not changed since `request.cursor`. */
export const selectShareChanges = (client, request) =>
  selectShare(client, 'selectShareChanges', SHARE_CHANGE_COLUMNS, request);

// A share without a position may be one whose creation the phone never learned of, and cannot stop.
const ACTIVE_RACE_LINKS = `race_links
  JOIN shared_races ON shared_races.id = shared_race_id AND shared_races.expires_at > $2
  LEFT JOIN LATERAL (
    SELECT * FROM live_sessions
    WHERE user_id = shared_races.user_id AND race_id = shared_races.race_id
      AND last_sequence > 0 AND (expires_at > $2 OR is_until_finish)
    ORDER BY expires_at DESC LIMIT 1) AS live_sessions ON true`;
const RACE_CURSOR = `json_build_object(
  'version', version, 'shareId', live_sessions.id, 'sequence', last_sequence) AS cursor`;

/** A part that has not changed since `cursor` is null. */
export async function selectRaceLinkChanges(client, {id, cursor, now}) {
  const {rows} = await client.query({
    name: 'selectRaceLinkChanges',
    text: `SELECT ${RACE_CURSOR}, ${selectEpochMs('shared_races.expires_at')} AS "expiresAtMs", role,
        CASE WHEN plan_version > $3 THEN plan END AS plan,
        CASE WHEN plan_version > $3 AND role = 'crew' THEN crew_details END AS "crewDetails",
        course_version > $3 AS "isCourseChanged",
        CASE WHEN course_version > $3 THEN shared_races.course END AS course,
        CASE WHEN version > $3 THEN progress END AS progress,
        timing, ${selectTrackOrPositions('CASE WHEN live_sessions.id = $4 THEN $5::integer END')}
      FROM ${ACTIVE_RACE_LINKS} WHERE race_links.id = $1`,
    values: [id, now, cursor?.version ?? 0, cursor?.shareId, cursor?.sequence],
  });
  return rows[0];
}

async function selectCursors(client, text, values) {
  return new Map((await client.query({text, values, rowMode: 'array'})).rows);
}

// Each of these resolves to a Map from id to current cursor.
export const selectShareCursors = (client, ids, now) =>
  selectCursors(
    client,
    'SELECT id, last_sequence FROM live_sessions WHERE id = ANY ($1) AND expires_at > $2',
    [ids, now],
  );

export const selectRaceLinkCursors = (client, ids, now) =>
  selectCursors(
    client,
    `SELECT race_links.id, ${RACE_CURSOR} FROM ${ACTIVE_RACE_LINKS} WHERE race_links.id = ANY ($1)`,
    [ids, now],
  );
