// Events carry no signature. They only mark what to read from the API, and delete nothing themselves.
import {timingSafeEqual} from 'node:crypto';
import {MINUTE_MS} from '@ridgepace/shared';
import {ApiError} from '../../ApiError.js';
import * as repository from '../../repositories/stravaEvents.js';
import {revokeExpiredLink} from '../../repositories/stravaLinks.js';
import {getClockDate} from '../getClockDate.js';
import {hashToken} from '../secretTokens.js';
import {readStravaId} from './convertActivities.js';
import {ignoreApiError} from './httpClient.js';
import {readResource, requireConnectedLink} from './readResource.js';

const CHECK_RETRY_DELAY_MS = 15 * MINUTE_MS;

function requireWebhookSecret({config}, secret) {
  const expectedSecret = config.strava?.webhookVerifyToken;
  if (!expectedSecret || !timingSafeEqual(hashToken(secret), hashToken(expectedSecret))) {
    throw new ApiError(403, 'invalidWebhookSecret', 'The webhook secret does not match.');
  }
}

export function verifyWebhook(context, secret, query) {
  requireWebhookSecret(context, secret);
  requireWebhookSecret(context, query['hub.verify_token']);
  return {'hub.challenge': query['hub.challenge']};
}

/** Makes no request to Strava, which expects the answer within two seconds. */
export async function receiveWebhookEvent(context, secret, event) {
  requireWebhookSecret(context, secret);
  const athleteId = readStravaId(event, 'owner_id');
  const activityId = readStravaId(event, 'object_id');
  const now = getClockDate(context.clock);
  if (event.object_type === 'activity' && activityId) {
    await repository.insertActivityChange(context.pool, {athleteId, activityId, now});
  } else if (event.updates?.authorized === 'false') {
    await repository.requestRevocationCheck(context.pool, athleteId, now);
  }
}

/** Revokes each link, of `userId` or of all users, whose reported revocation the API confirms. */
export async function checkReportedRevocations(context, userId) {
  const {config, pool, clock} = context;
  if (!config.strava) return;
  const now = getClockDate(clock);
  const retryAt = new Date(now.getTime() + CHECK_RETRY_DELAY_MS);
  for (const dueUserId of await repository.claimRevocationChecks(pool, {userId, now, retryAt})) {
    try {
      await readResource(context, await requireConnectedLink(context, dueUserId), '/athlete');
      await repository.completeRevocationCheck(pool, dueUserId, retryAt);
    } catch (error) {
      if (error.code === 'stravaLinkExpired') await revokeExpiredLink(pool, dueUserId);
      else ignoreApiError(error);
    }
  }
}
