import * as repository from '../repositories/followers.js';
import {getClockDate} from './getClockDate.js';
import {hashToken} from './secretTokens.js';
import {buildTrackFields} from './sharedTracks.js';

/**
 * The data of one kind of link. A cursor is a JSON value that says what a follower has received.
 * @typedef {object} Feed
 * @property {Function} readSnapshots Takes `(context, requests)`, each `{id, cursor?}`. Resolves, for each,
 *   to `{cursor, expiresAtMs, event}`, where `event` is `[name, payload]` or null, or to null after the end.
 * @property {Function} readChanges Likewise, for followers that are connected.
 * @property {Function} selectCursors Takes `(pool, ids, now)`; resolves to a Map of the active links' cursors.
 */

const createReader = (selectRows, buildEvent) => async (context, requests) => {
  const rows = await selectRows(context.pool, requests, getClockDate(context.clock));
  return rows.map((row, index) => {
    if (!row) return null;
    const {cursor, expiresAtMs} = row;
    return {cursor, expiresAtMs, event: buildEvent(row, context, requests[index])};
  });
};

const describeLink = ({expiresAtMs}, {clock, config}) => ({
  expiresAtMs,
  serverNowMs: clock.getNowMs(),
  mapboxToken: config.mapboxPublicToken,
});

function buildSnapshotEvent(row, context, request) {
  const {race, timing} = row;
  const course = request.cursor === undefined ? row.course : undefined;
  return [
    'snapshot',
    {...describeLink(row, context), ...buildTrackFields(row), race, timing, course},
  ];
}

const buildPositionEvent = ({positions, timing, race}) =>
  positions.length > 0 ? ['position', {positions, timing, race: race ?? undefined}] : null;

function buildRaceEvent(row, context) {
  const {cursor, role, timing} = row;
  const update = {
    ...describeLink(row, context),
    cursor,
    role,
    plan: row.plan ?? undefined,
    crewDetails: row.crewDetails ?? undefined,
    course: row.isCourseChanged ? row.course : undefined,
    progress: row.progress ?? undefined,
    share: cursor.shareId && {...buildTrackFields(row), timing},
  };
  return ['race', update];
}

const readRaceLinks = createReader(repository.selectRaceLinkChanges, buildRaceEvent);

export const FEEDS = {
  share: {
    readSnapshots: createReader(repository.selectShareStates, buildSnapshotEvent),
    readChanges: createReader(repository.selectShareChanges, buildPositionEvent),
    selectCursors: repository.selectShareCursors,
  },
  raceLink: {
    readSnapshots: readRaceLinks,
    readChanges: readRaceLinks,
    selectCursors: repository.selectRaceLinkCursors,
  },
};

/** Resolves to the `{id, kind}` of each token's active link, or to undefined. `kind` is a key of FEEDS. */
export const findFollowedLinks = ({pool, clock}, shareTokens) =>
  repository.selectLinks(pool, shareTokens.map(hashToken), getClockDate(clock));
