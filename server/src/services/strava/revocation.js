import {HOUR_MS} from '@ridgepace/shared';
import {runTransaction} from '../../database.js';
import {deleteLink} from '../../repositories/stravaLinks.js';
import {
  claimPendingRevocations,
  deletePendingRevocation,
  upsertPendingRevocation,
} from '../../repositories/stravaRevocations.js';
import {getClockDate} from '../getClockDate.js';
import {createResponseError, ignoreApiError, sendStravaRequest} from './httpClient.js';
import {decryptTokens} from './tokens.js';

async function sendRevocation(context, revocation) {
  const {oauthUrl, clientId, clientSecret} = context.config.strava;
  const tokens = decryptTokens(context, revocation);
  if (tokens) {
    const response = await sendStravaRequest(context, {
      method: 'POST',
      url: `${oauthUrl}/revoke`,
      auth: {username: clientId, password: clientSecret},
      data: new URLSearchParams({token: tokens.refreshToken, token_type_hint: 'refresh_token'}),
    });
    if (response.status !== 200) throw createResponseError(context, response);
  }
  await deletePendingRevocation(context.pool, revocation.athleteId);
}

/** Sends the due revocations of `athleteId`, or of all athletes. One that fails is due again in an hour. */
export async function sendPendingRevocations(context, athleteId) {
  if (!context.config.strava) return;
  const nowMs = context.clock.getNowMs();
  const revocations = await claimPendingRevocations(context.pool, {
    athleteId,
    now: new Date(nowMs),
    retryAt: new Date(nowMs + HOUR_MS),
  });
  for (const revocation of revocations) {
    await sendRevocation(context, revocation).catch(ignoreApiError);
  }
}

/** Deletes the user's link and queues its tokens for revocation. Resolves to its athlete id, if any. */
export async function removeLink({clock}, client, userId) {
  const link = await deleteLink(client, userId);
  if (link?.athleteId) await upsertPendingRevocation(client, link, getClockDate(clock));
  return link?.athleteId;
}

/** Succeeds while Strava is unreachable; maintenance then completes the revocation. */
export async function disconnectStrava(context, userId) {
  const athleteId = await runTransaction(context.pool, client =>
    removeLink(context, client, userId),
  );
  if (athleteId) await sendPendingRevocations(context, athleteId);
}
