import {randomBytes} from 'node:crypto';
import {SHARE_DURATION_MS} from '@ridgepace/shared';
import {ApiError} from '../ApiError.js';
import * as linkRepository from '../repositories/raceLinks.js';
import * as repository from '../repositories/sharing.js';
import {runWithSession} from './account/accountSettings.js';
import {getClockDate} from './getClockDate.js';
import {hashToken} from './secretTokens.js';
import {compactTrack, findTrackEnd} from './sharedTracks.js';

// A phone needs two while it replaces a link. The rest allows for lost responses and other phones.
const MAX_SHARES_PER_USER = 10;

// Ended, expired, unknown and other users' links are deliberately indistinguishable.
export const createEndedError = () => new ApiError(404, 'shareEnded', 'The link is not active.');

export function announceLinkEnds({realtime}, ids, reason = 'stopped') {
  for (const id of ids) realtime.announceEnd(id, reason);
}

/** Ends the follow links of the deleted `shares`, and removes their positions from race links. */
function announceShareEnds(context, shares, reason) {
  const shareIds = shares.map(share => share.id);
  announceLinkEnds(context, shareIds, reason);
  for (const {linkIds} of shares) context.realtime.announceUpdate(...linkIds);
}

/** A new link's `url`, and the `tokenHash` to store. */
export function generateLink({config}) {
  // Hexadecimal, because messaging apps cut a link at a trailing '-' or '_'.
  const token = randomBytes(18).toString('hex');
  // A browser does not send the fragment, so the token reaches no access log or Referer header.
  return {url: `${config.publicUrl}/follow#${token}`, tokenHash: hashToken(token)};
}

export async function createShare(context, {userId, sessionId}, {track = '', ...share}) {
  const {clock} = context;
  const {url, tokenHash} = generateLink(context);
  const expiresAtMs = clock.getNowMs() + SHARE_DURATION_MS;
  // The lock on the user makes concurrent requests count each other's shares.
  const [shareId, endedShares] = await runWithSession(
    context,
    {userId, sessionId},
    async client => {
      const newShareId = await repository.insertShare(client, {
        ...share,
        userId,
        sessionId,
        tokenHash,
        track,
        trackEnd: findTrackEnd(track),
        expiresAt: new Date(expiresAtMs),
      });
      const keptCount = MAX_SHARES_PER_USER - 1;
      return [
        newShareId,
        await repository.deleteOldestShares(client, {userId, newShareId, keptCount}),
      ];
    },
  );
  announceShareEnds(context, endedShares);
  return {shareId, url, expiresAtMs};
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
  const share = await repository.appendPositions(
    context.pool,
    userId,
    batch,
    getClockDate(context.clock),
  );
  if (!share) throw createEndedError();
  await context.realtime.announceUpdate(batch.shareId, ...share.linkIds);
  await compactTrack(context, batch.shareId, share);
  return {lastSequence: share.lastSequence};
}

/** Succeeds for a share that has already ended, so that the phone can repeat it. */
export async function stopShare(context, userId, {shareId, reason}) {
  announceShareEnds(context, await repository.deleteShare(context.pool, userId, shareId), reason);
}

/** Ends the user's shares and race links. */
export async function endUserShares(context, userId) {
  announceLinkEnds(context, await linkRepository.deleteUserLinks(context.pool, userId));
  announceShareEnds(context, await repository.deleteUserShares(context.pool, userId));
}

/** Ends the shares and race links of `raceIds`. */
export async function endRaceShares(context, userId, raceIds) {
  announceLinkEnds(context, await linkRepository.deleteRaceLinks(context.pool, userId, raceIds));
  announceShareEnds(context, await repository.deleteRaceShares(context.pool, userId, raceIds));
}

export async function runSharingMaintenance(context) {
  const now = getClockDate(context.clock);
  announceLinkEnds(context, await linkRepository.deleteExpiredLinks(context.pool, now), 'expired');
  announceShareEnds(context, await repository.deleteExpiredShares(context.pool, now), 'expired');
}
