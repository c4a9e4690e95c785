import {MINUTE_MS, stravaEndpoints} from '@ridgepace/shared';
import {ApiError} from '../../ApiError.js';
import {runTransaction} from '../../database.js';
import {
  consumeAuthorizationState,
  insertAuthorizationState,
  upsertLink,
} from '../../repositories/stravaLinks.js';
import {deletePendingRevocation} from '../../repositories/stravaRevocations.js';
import {getClockDate} from '../getClockDate.js';
import {generateToken, hashToken} from '../secretTokens.js';
import {readStravaId} from './convertActivities.js';
import {decryptJson, encryptJson} from './encryption.js';
import {createUnavailableError, requireStravaConfig} from './httpClient.js';
import {removeLink, sendPendingRevocations} from './revocation.js';
import {encryptTokens, exchangeAuthorizationCode} from './tokens.js';
import {ensureWebhookSubscription} from './webhookSubscription.js';

const STATE_LIFETIME_MS = 30 * MINUTE_MS;
const TICKET_LIFETIME_MS = 10 * MINUTE_MS;
// The second omits "Only Me" activities. The athlete may deselect either one.
const ACTIVITY_SCOPES = ['activity:read_all', 'activity:read'];

export async function startAuthorization(context, userId) {
  const {clientId, oauthUrl} = requireStravaConfig(context);
  const state = generateToken();
  await insertAuthorizationState(context.pool, {
    stateHash: hashToken(state),
    userId,
    expiresAt: getClockDate(context.clock, STATE_LIFETIME_MS),
  });
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: context.config.publicUrl + stravaEndpoints.receiveCallback.path,
    response_type: 'code',
    // Otherwise Strava repeats an earlier approval, even one without the activity scope.
    approval_prompt: 'force',
    scope: ACTIVITY_SCOPES.join(','),
    state,
  });
  return {authorizationUrl: `${oauthUrl}/mobile/authorize?${query}`};
}

async function buildCallbackQuery({config, pool, clock}, {state, code, scope}) {
  const nowMs = clock.getNowMs();
  const userId = await consumeAuthorizationState(pool, hashToken(state), new Date(nowMs));
  if (!userId) return {error: 'stravaAuthorizationInvalid'};
  if (!code) return {error: 'stravaAccessDenied'};
  const hasActivityScope = scope.split(/[, ]/).some(name => ACTIVITY_SCOPES.includes(name));
  if (!hasActivityScope) return {error: 'stravaScopeMissing'};
  const expiresAtMs = nowMs + TICKET_LIFETIME_MS;
  return {ticket: encryptJson(config, `ticket/${userId}`, {code, expiresAtMs})};
}

/**
 * Resolves to the app link. The callback links nothing by itself: the approving phone must redeem the
 * ticket as the user who started, so a consent URL sent to another person does not yield their data.
 */
export async function receiveCallback(context, query) {
  const linkQuery = new URLSearchParams(await buildCallbackQuery(context, query));
  return `${context.config.appLinkPrefix}strava?${linkQuery}`;
}

export async function createLink(context, userId, ticket) {
  requireStravaConfig(context);
  const {config, pool, clock} = context;
  const claims = decryptJson(context, `ticket/${userId}`, ticket);
  const isValid = claims?.expiresAtMs > clock.getNowMs();
  const grant = isValid && (await exchangeAuthorizationCode(context, claims.code));
  if (!grant) {
    const message = 'ticket is expired, already redeemed or issued to another user.';
    throw new ApiError(400, 'stravaAuthorizationInvalid', message);
  }
  const athleteId = readStravaId(grant.athlete);
  if (!athleteId) throw createUnavailableError(context, 'the grant has no athlete id');

  const encryptedTokens = encryptTokens(config, athleteId, grant.tokens);
  const previousAthleteId = await runTransaction(pool, async client => {
    const removedAthleteId = await removeLink(context, client, userId);
    // Revoking this athlete's earlier tokens would end the new grant too.
    await deletePendingRevocation(client, athleteId);
    await upsertLink(client, {userId, athleteId, encryptedTokens});
    return removedAthleteId;
  });
  if (previousAthleteId) await sendPendingRevocations(context, previousAthleteId);
  await ensureWebhookSubscription(context);
}
