import {ApiError} from '../../ApiError.js';
import {markLinkExpired, selectLink} from '../../repositories/stravaLinks.js';
import {getClockDate} from '../getClockDate.js';
import {
  createResponseError,
  hasFault,
  isApplicationFault,
  requireStravaConfig,
  sendStravaRequest,
} from './httpClient.js';
import {recordQuotaUsage, reserveQuota} from './quota.js';
import {getAccessToken} from './tokens.js';

// The second attempt uses a refreshed token.
const MAX_ATTEMPT_COUNT = 2;

// Not a 401, which would make the phone refresh its own session.
const createLinkExpiredError = () =>
  new ApiError(409, 'stravaLinkExpired', 'The user has no connected Strava link.');

export async function requireConnectedLink(context, userId) {
  requireStravaConfig(context);
  const link = await selectLink(context.pool, userId);
  if (link?.status !== 'connected') throw createLinkExpiredError();
  return link;
}

/** GETs `path` as the athlete of `link`. Resolves to the body, or to null if the athlete cannot see it. */
export async function readResource(context, link, path, params) {
  let accessToken;
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    await reserveQuota(context, link.athleteId);
    accessToken = await getAccessToken(context, link, accessToken);
    if (!accessToken) break;

    const response = await sendStravaRequest(context, {
      url: context.config.strava.apiUrl + path,
      params,
      headers: {Authorization: `Bearer ${accessToken}`},
    });
    await recordQuotaUsage(context, response);
    if (response.status === 200) return response.data;
    if (isApplicationFault(response) || ![401, 403, 404].includes(response.status)) {
      throw createResponseError(context, response);
    }
    if (response.status !== 401) return null;
    if (hasFault(response, 'field', 'activity:read_permission')) break;
  }
  await markLinkExpired(context.pool, link, getClockDate(context.clock));
  throw createLinkExpiredError();
}
