import {randomUUID} from 'node:crypto';
import express from 'express';
import {formatId, hasClientCredentials, sendFault} from './protocol.js';

async function validateCallback(fields) {
  const url = new URL(fields.callback_url);
  if (url.hostname !== '127.0.0.1') return false;
  const challenge = randomUUID();
  url.search = new URLSearchParams({
    'hub.mode': 'subscribe',
    'hub.challenge': challenge,
    'hub.verify_token': fields.verify_token,
  });
  return (await (await fetch(url)).json())['hub.challenge'] === challenge;
}

export function createSubscriptionRouter(state) {
  const router = express.Router();
  router.use(({query, body}, response, next) =>
    hasClientCredentials({...query, ...body}) ? next() : sendFault(response, 'applicationInvalid'),
  );
  router.get('/', (request, response) => response.json([state.subscription].filter(Boolean)));
  router.post('/', async ({body}, response) => {
    if (state.subscription || !(await validateCallback(body))) {
      return sendFault(response, 'subscriptionInvalid');
    }
    state.subscription = {id: 1, callback_url: body.callback_url};
    response.status(201).json({id: state.subscription.id});
  });
  router.delete('/:subscriptionId', (request, response) => {
    state.subscription = null;
    response.status(204).end();
  });
  return router;
}

/** Sends an event about `activityId`, or about the athlete if it is absent. */
export async function sendWebhookEvent({subscription}, event) {
  if (!subscription) return;
  const {athleteId, activityId, aspectType, updates = {}} = event;
  const response = await fetch(subscription.callback_url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({
      object_type: activityId ? 'activity' : 'athlete',
      aspect_type: aspectType,
      ...formatId(activityId ?? athleteId, 'object_id'),
      ...formatId(athleteId, 'owner_id'),
      subscription_id: subscription.id,
      updates,
    }),
  });
  if (!response.ok) throw new Error(`The webhook answered with status ${response.status}.`);
}
