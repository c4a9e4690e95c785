import {DAY_MS, HOUR_MS, buildEndpointPath, stravaEndpoints} from '@ridgepace/shared';
import {claimWebhookCheck, markWebhookSubscribed} from '../../repositories/stravaApplications.js';
import {hashToken} from '../secretTokens.js';
import {
  createResponseError,
  createUnavailableError,
  ignoreApiError,
  sendStravaRequest,
} from './httpClient.js';

const buildCallbackUrl = ({publicUrl}, secret) =>
  publicUrl + buildEndpointPath(stravaEndpoints.verifyWebhook, {secret});

async function subscribeWebhook(context, callbackUrl) {
  const {apiUrl, clientId, clientSecret, webhookVerifyToken} = context.config.strava;
  const credentials = {client_id: clientId, client_secret: clientSecret};
  const url = `${apiUrl}/push_subscriptions`;
  async function sendRequest(request) {
    const response = await sendStravaRequest(context, request);
    if (response.status >= 300) throw createResponseError(context, response);
    return response.data;
  }

  const subscriptions = await sendRequest({url, params: credentials});
  const subscribedUrl = subscriptions?.[0]?.callback_url;
  if (subscribedUrl === callbackUrl) return;
  if (subscribedUrl) {
    // An application has one subscription, so a staging server must not take it from production.
    if (!subscribedUrl.startsWith(buildCallbackUrl(context.config, ''))) {
      throw createUnavailableError(context, 'another PUBLIC_URL holds the webhook subscription');
    }
    await sendRequest({
      method: 'DELETE',
      url: `${url}/${subscriptions[0].id}`,
      params: credentials,
    });
  }
  const fields = {...credentials, callback_url: callbackUrl, verify_token: webhookVerifyToken};
  await sendRequest({method: 'POST', url, data: new URLSearchParams(fields)});
}

/** Subscribes the configured webhook. It checks daily after a success and hourly after a failure. */
export async function ensureWebhookSubscription(context) {
  const {config, pool, clock} = context;
  if (!config.strava?.webhookVerifyToken) return;
  const {clientId, webhookVerifyToken} = config.strava;
  const callbackUrl = buildCallbackUrl(config, webhookVerifyToken);
  const nowMs = clock.getNowMs();
  const isDue = await claimWebhookCheck(pool, {
    clientId,
    urlHash: hashToken(callbackUrl),
    now: new Date(nowMs),
    retryAt: new Date(nowMs + HOUR_MS),
  });
  if (!isDue) return;
  await subscribeWebhook(context, callbackUrl).then(
    () => markWebhookSubscribed(pool, clientId, new Date(nowMs + DAY_MS)),
    ignoreApiError,
  );
}
