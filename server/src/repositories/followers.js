// What followers read. Each function finds nothing once its link has ended or, at `now`, expired.
import {SHARE_LIMITS} from '@ridgepace/shared';
import {selectEpochMs, selectPositionsAfter} from './sharing.js';

/** Resolves to the row of `subquery`, or to undefined, for each of `requests`. `now` is its $2. */
async function selectEach(client, {name, requestColumns, subquery}, requests, now) {
  const {rows} = await client.query({
    name,
    text: `SELECT request.index, found.*
      FROM json_to_recordset($1) AS request (index integer, ${requestColumns}),
        LATERAL (${subquery} LIMIT 1) AS found`,
    values: [JSON.stringify(requests.map((request, index) => ({...request, index}))), now],
  });
  const rowsByIndex = new Map(rows.map(row => [row.index, row]));
  return requests.map((_, index) => rowsByIndex.get(index));
}

const LINK_QUERY = {
  name: 'selectLinks',
  requestColumns: 'hash text',
  subquery: `SELECT id, 'share' AS kind FROM live_sessions
    WHERE token_hash = decode(request.hash, 'hex') AND expires_at > $2
    UNION ALL
    SELECT race_links.id, 'raceLink'
    FROM race_links JOIN shared_races ON shared_races.id = shared_race_id
    WHERE token_hash = decode(request.hash, 'hex') AND expires_at > $2`,
};

/** A row is `{id, kind}`, where `kind` is 'share' or 'raceLink'. */
export function selectLinks(client, tokenHashes, now) {
  const requests = tokenHashes.map(tokenHash => ({hash: tokenHash.toString('hex')}));
  return selectEach(client, LINK_QUERY, requests, now);
}

/** SQL for the positions after `sequence` or, if that is null or far behind, the track and its tail. */
function selectTrackOrPositions(sequence) {
  const isResumable = `${sequence} >= last_sequence - ${SHARE_LIMITS.maxBatchSize}`;
  return `CASE WHEN ${isResumable} THEN NULL ELSE track END AS track, track_end AS "trackEnd",
    ${selectPositionsAfter(`CASE WHEN ${isResumable} THEN ${sequence} ELSE track_sequence END`)}`;
}

const buildShareQuery = (name, columns) => ({
  name,
  requestColumns: 'id uuid, cursor integer',
  subquery: `SELECT last_sequence AS cursor, ${selectEpochMs('expires_at')} AS "expiresAtMs", timing,
      ${columns}
    FROM live_sessions WHERE live_sessions.id = request.id AND expires_at > $2`,
});
const SHARE_STATE_QUERY = buildShareQuery(
  'selectShareStates',
  `race, ${selectTrackOrPositions('request.cursor')},
    CASE WHEN request.cursor IS NULL THEN course END AS course`,
);
const SHARE_CHANGE_QUERY = buildShareQuery(
  'selectShareChanges',
  `${selectPositionsAfter('request.cursor')},
    CASE WHEN race_sequence > request.cursor THEN race END AS race`,
);

// Here and below, a request is `{id, cursor}`.
export const selectShareStates = (client, requests, now) =>
  selectEach(client, SHARE_STATE_QUERY, requests, now);

/** `race` is null if it has not changed since the cursor. */
export const selectShareChanges = (client, requests, now) =>
  selectEach(client, SHARE_CHANGE_QUERY, requests, now);

// A share without a position may be one whose creation the phone never learned of, and cannot stop.
const ACTIVE_RACE_LINKS = `race_links
  JOIN shared_races ON shared_races.id = shared_race_id AND shared_races.expires_at > $2
  LEFT JOIN LATERAL (
    SELECT * FROM live_sessions
    WHERE user_id = shared_races.user_id AND race_id = shared_races.race_id
      AND last_sequence > 0 AND (expires_at > $2 OR is_until_finish)
    ORDER BY expires_at DESC LIMIT 1) AS live_sessions ON true`;
const RACE_CURSOR = `json_build_object(
  'version', shared_races.version, 'shareId', live_sessions.id, 'sequence', last_sequence) AS cursor`;

const RACE_LINK_QUERY = {
  name: 'selectRaceLinkChanges',
  requestColumns: 'id uuid, version integer, "shareId" uuid, sequence integer',
  subquery: `SELECT ${RACE_CURSOR}, ${selectEpochMs('shared_races.expires_at')} AS "expiresAtMs", role,
      CASE WHEN plan_version > request.version THEN plan END AS plan,
      CASE WHEN plan_version > request.version AND role = 'crew' THEN crew_details END AS "crewDetails",
      course_version > request.version AS "isCourseChanged",
      CASE WHEN course_version > request.version THEN shared_races.course END AS course,
      CASE WHEN shared_races.version > request.version THEN progress END AS progress,
      timing,
      ${selectTrackOrPositions('CASE WHEN live_sessions.id = "shareId" THEN request.sequence END')}
    FROM ${ACTIVE_RACE_LINKS} WHERE race_links.id = request.id`,
};

/** A part that has not changed since the cursor is null. */
export function selectRaceLinkChanges(client, requests, now) {
  const flatRequests = requests.map(({id, cursor}) => ({version: 0, ...cursor, id}));
  return selectEach(client, RACE_LINK_QUERY, flatRequests, now);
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
