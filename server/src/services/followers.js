import * as repository from '../repositories/followers.js';
import {getClockDate} from './getClockDate.js';
import {hashToken} from './secretTokens.js';
import {buildTrackFields} from './sharedTracks.js';
import {createEndedError} from './sharing.js';

/**
 * The data of one kind of link. A cursor is a JSON value that says what a follower has received.
 * @typedef {object} Feed
 * @property {Function} readSnapshot Takes `(context, {id, cursor, now})`, with an optional `cursor`. Resolves
 *   to `{cursor, expiresAtMs, event}`, where `event` is `[name, payload]` or null, or to null after the end.
 * @property {Function} readChanges Likewise, for a follower that is connected.
 * @property {Function} selectCursors Takes `(pool, ids, now)`; resolves to a Map of the active links' cursors.
 */

const describeServer = ({config}, now) => ({
  serverNowMs: now.getTime(),
  mapboxToken: config.mapboxPublicToken,
});

async function readShareSnapshot(context, request) {
  const row = await repository.selectShareState(context.pool, request);
  if (!row) return null;
  const {cursor, expiresAtMs, race, timing, course} = row;
  const snapshot = {
    ...describeServer(context, request.now),
    ...buildTrackFields(row),
    ...(request.cursor === undefined && {course}),
    expiresAtMs,
    race,
    timing,
  };
  return {cursor, expiresAtMs, event: ['snapshot', snapshot]};
}

async function readShareChanges({pool}, request) {
  const row = await repository.selectShareChanges(pool, request);
  if (!row) return null;
  const {cursor, expiresAtMs, positions, timing, race} = row;
  const update = {positions, timing, race: race ?? undefined};
  return {cursor, expiresAtMs, event: positions.length > 0 ? ['position', update] : null};
}

async function readRaceLinkChanges(context, request) {
  const row = await repository.selectRaceLinkChanges(context.pool, request);
  if (!row) return null;
  const {cursor, expiresAtMs, role, timing} = row;
  const update = {
    ...describeServer(context, request.now),
    cursor,
    expiresAtMs,
    role,
    plan: row.plan ?? undefined,
    crewDetails: row.crewDetails ?? undefined,
    course: row.isCourseChanged ? row.course : undefined,
    progress: row.progress ?? undefined,
    share: cursor.shareId && {...buildTrackFields(row), timing},
  };
  return {cursor, expiresAtMs, event: ['race', update]};
}

export const FEEDS = {
  share: {
    readSnapshot: readShareSnapshot,
    readChanges: readShareChanges,
    selectCursors: repository.selectShareCursors,
  },
  raceLink: {
    readSnapshot: readRaceLinkChanges,
    readChanges: readRaceLinkChanges,
    selectCursors: repository.selectRaceLinkCursors,
  },
};

/** Resolves to the `{id, kind}` of the active link that `shareToken` opens. `kind` is a key of FEEDS. */
export async function findFollowedLink({pool, clock}, shareToken) {
  const tokenHash = hashToken(shareToken);
  const link = await repository.selectLinkByTokenHash(pool, tokenHash, getClockDate(clock));
  if (!link) throw createEndedError();
  return link;
}
