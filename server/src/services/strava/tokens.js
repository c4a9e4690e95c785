import {z} from 'zod';
import {MINUTE_MS} from '@ridgepace/shared';
import {runTransaction} from '../../database.js';
import {selectLink, updateLinkTokens} from '../../repositories/stravaLinks.js';
import {decryptJson, encryptJson} from './encryption.js';
import {createResponseError, hasFault, sendStravaRequest} from './httpClient.js';

const REFRESH_MARGIN_MS = 5 * MINUTE_MS;

const tokenResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_at: z.number(),
});

export const encryptTokens = (config, athleteId, tokens) =>
  encryptJson(config, `tokens/${athleteId}`, tokens);

/** Returns null after ENCRYPTION_KEY has changed. */
export const decryptTokens = (context, {athleteId, encryptedTokens}) =>
  decryptJson(context, `tokens/${athleteId}`, encryptedTokens);

/** Resolves to `{tokens, athlete}`, or to null if Strava refuses `grantResource`. */
async function requestTokens(context, grant, grantResource) {
  const {oauthUrl, clientId, clientSecret} = context.config.strava;
  const response = await sendStravaRequest(context, {
    method: 'POST',
    url: `${oauthUrl}/token`,
    data: new URLSearchParams({client_id: clientId, client_secret: clientSecret, ...grant}),
  });
  if (response.status === 400 && hasFault(response, 'resource', grantResource)) return null;
  const {data} = tokenResponseSchema.safeParse(response.data);
  if (!data) throw createResponseError(context, response);
  return {
    athlete: response.data.athlete,
    tokens: {
      accessToken: data.access_token,
      refreshToken: data.refresh_token,
      expiresAtMs: data.expires_at * 1000,
    },
  };
}

export const exchangeAuthorizationCode = (context, code) =>
  requestTokens(context, {grant_type: 'authorization_code', code}, 'AuthorizationCode');

/** Resolves to an access token other than `rejectedToken`, or to null if the link cannot provide one. */
export async function getAccessToken(context, link, rejectedToken) {
  const {config, pool, clock} = context;
  const isUsable = tokens =>
    tokens?.expiresAtMs > clock.getNowMs() + REFRESH_MARGIN_MS &&
    tokens.accessToken !== rejectedToken;
  const knownTokens = decryptTokens(context, link);
  if (isUsable(knownTokens)) return knownTokens.accessToken;

  // Rotation invalidates the previous refresh token, so one request refreshes while the others wait.
  return runTransaction(pool, async client => {
    const lockedLink = await selectLink(client, link.userId, {isLocking: true});
    const tokens = lockedLink?.athleteId === link.athleteId && decryptTokens(context, lockedLink);
    if (!tokens) return null;
    if (isUsable(tokens)) return tokens.accessToken;

    const grant = {grant_type: 'refresh_token', refresh_token: tokens.refreshToken};
    const refreshed = await requestTokens(context, grant, 'RefreshToken');
    if (!refreshed) return null;
    const encryptedTokens = encryptTokens(config, link.athleteId, refreshed.tokens);
    await updateLinkTokens(client, link.userId, encryptedTokens);
    return refreshed.tokens.accessToken;
  });
}
