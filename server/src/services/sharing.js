import {randomBytes} from 'node:crypto';
import {SHARE_DURATION_MS, buildLine, encodeLine} from '@ridgepace/shared';
import {ApiError} from '../ApiError.js';
import * as repository from '../repositories/sharing.js';
import {runWithSession} from './account/accountSettings.js';
import {getClockDate} from './getClockDate.js';
import {hashToken} from './secretTokens.js';

// A phone needs two while it replaces a link. The rest allows for lost responses and other phones.
const MAX_SHARES_PER_USER = 10;

// Ended, expired, unknown and other users' shares are deliberately indistinguishable.
const createEndedError = () => new ApiError(404, 'shareEnded', 'The share is not active.');

function announceEnds({realtime}, shareIds, reason = 'stopped') {
  for (const shareId of shareIds) realtime.announceEnd(shareId, reason);
}

export async function createShare(context, {userId, sessionId}, share) {
  const {clock, config} = context;
  // Hexadecimal, because messaging apps cut a link at a trailing '-' or '_'.
  const shareToken = randomBytes(18).toString('hex');
  const expiresAtMs = clock.getNowMs() + SHARE_DURATION_MS;
  // The lock on the user makes concurrent requests count each other's shares.
  const [shareId, endedShareIds] = await runWithSession(
    context,
    {userId, sessionId},
    async client => {
      const newShareId = await repository.insertShare(client, {
        ...share,
        userId,
        sessionId,
        tokenHash: hashToken(shareToken),
        expiresAt: new Date(expiresAtMs),
      });
      const keptCount = MAX_SHARES_PER_USER - 1;
      return [
        newShareId,
        await repository.deleteOldestShares(client, {userId, newShareId, keptCount}),
      ];
    },
  );
  announceEnds(context, endedShareIds);
  // A browser does not send the fragment, so the token reaches no access log or Referer header.
  return {shareId, url: `${config.publicUrl}/follow#${shareToken}`, expiresAtMs};
}

/** A batch that overtook a refused one would make its repetition look like a duplicate. */
async function requireNoSequenceGap({pool}, userId, {shareId, positions}) {
  const lastSequence = await repository.selectLastSequence(pool, userId, shareId);
  if (lastSequence === undefined) throw createEndedError();
  if (positions.some(position => position.sequence <= lastSequence + 1)) return;
  const message = `An earlier event was refused; send again from sequence ${lastSequence + 1}.`;
  throw new ApiError(409, 'sequenceGap', message);
}

export async function publishPositions(context, userId, batch, {isAfterRefusal} = {}) {
  if (isAfterRefusal) await requireNoSequenceGap(context, userId, batch);
  const lastSequence = await repository.appendPositions(
    context.pool,
    userId,
    batch,
    getClockDate(context.clock),
  );
  if (lastSequence === undefined) throw createEndedError();
  await context.realtime.announceUpdate(batch.shareId);
  return {lastSequence};
}

/** Succeeds for a share that has already ended, so that the phone can repeat it. */
export async function stopShare(context, userId, {shareId, reason}) {
  announceEnds(context, await repository.deleteShare(context.pool, userId, shareId), reason);
}

export async function endUserShares(context, userId) {
  announceEnds(context, await repository.deleteUserShares(context.pool, userId));
}

export async function endRaceShares(context, userId, raceIds) {
  announceEnds(context, await repository.deleteRaceShares(context.pool, userId, raceIds));
}

export async function runSharingMaintenance(context) {
  const shareIds = await repository.deleteExpiredShares(context.pool, getClockDate(context.clock));
  announceEnds(context, shareIds, 'expired');
}

/** Resolves to the `{id, expiresAtMs}` of the active share that `shareToken` opens. */
export async function findFollowedShare(context, shareToken) {
  const tokenHash = hashToken(shareToken);
  const share = await repository.selectShareByTokenHash(
    context.pool,
    tokenHash,
    getClockDate(context.clock),
  );
  if (!share) throw createEndedError();
  return share;
}

/** Resolves to `{snapshot, lastSequence}`, or to null once sharing has ended. */
export async function getShareSnapshot({pool, clock, config}, shareId, afterSequence) {
  const isFirstLoad = afterSequence === undefined;
  const state = await repository.selectShareState(pool, shareId, afterSequence ?? 0, isFirstLoad);
  if (!state) return null;
  const {lastSequence, course, ...fields} = state;
  const snapshot = {
    ...fields,
    serverNowMs: clock.getNowMs(),
    mapboxToken: config.mapboxPublicToken,
  };
  if (!isFirstLoad) return {lastSequence, snapshot};
  const track = encodeLine(buildLine(fields.positions.slice(0, -1)));
  return {
    lastSequence,
    snapshot: {...snapshot, course, track, positions: fields.positions.slice(-1)},
  };
}

export const getShareChanges = ({pool}, shareId, afterSequence) =>
  repository.selectShareChanges(pool, shareId, afterSequence);

/** Resolves to a Map from the id of each of `shareIds` that still exists to its last sequence. */
export const listLastSequences = ({pool}, shareIds) =>
  repository.selectLastSequences(pool, shareIds);
