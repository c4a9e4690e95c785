import {randomUUID} from 'node:crypto';
import http from 'node:http';
import express from 'express';
import {listenOnLoopback} from '../../backend/listenOnLoopback.js';
import {createApiRouter} from './apiRouter.js';
import {createControls} from './createControls.js';
import {createOauthRouter} from './oauthRouter.js';
import {CLIENT_ID, CLIENT_SECRET, sendFault} from './protocol.js';
import {createSubscriptionRouter} from './webhooks.js';

/** Strava's OAuth pages, API and webhooks on loopback. `environment` points the real server at it. */
export async function startFakeStravaServer({clock}) {
  const state = {
    athletes: new Map(),
    codes: new Map(),
    subscription: null,
    outageFault: null,
    requestTimesMs: [],
    // Per 15 minutes and per day, by header prefix.
    limits: {'X-RateLimit': [200, 2000], 'X-ReadRateLimit': [100, 1000]},
  };
  const controls = createControls(state, clock);
  controls.createStravaAthlete();

  const app = express()
    .use((request, response, next) =>
      state.outageFault ? sendFault(response, state.outageFault) : next(),
    )
    .use(express.urlencoded())
    .use('/oauth', createOauthRouter(state, clock))
    .use('/api/v3/push_subscriptions', createSubscriptionRouter(state))
    .use('/api/v3', createApiRouter(state, clock));
  const server = http.createServer(app);
  const {url} = await listenOnLoopback(server);

  return {
    state,
    controls,
    environment: {
      STRAVA_CLIENT_ID: CLIENT_ID,
      STRAVA_CLIENT_SECRET: CLIENT_SECRET,
      STRAVA_WEBHOOK_VERIFY_TOKEN: randomUUID(),
      STRAVA_API_URL: `${url}/api/v3`,
      STRAVA_OAUTH_URL: `${url}/oauth`,
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
