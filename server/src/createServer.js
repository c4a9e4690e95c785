import {once} from 'node:events';
import http from 'node:http';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import {startMaintenance} from './maintenance.js';
import {createErrorHandler, rejectUnknownRoute} from './middleware/errors.js';
import {mountRoutes} from './middleware/mountRoutes.js';
import {createRequestLogger} from './middleware/requestLogging.js';
import {createWebPagesRouter} from './middleware/webPages.js';
import {createRealtime} from './realtime/createRealtime.js';
import {routes} from './routes/index.js';
import {revokeRestoredCredentials} from './services/restoreDetection.js';

// Longer than the usual 60 s of a reverse proxy, so that the proxy closes an idle connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// A stalled upload holds one of its account's request slots until then.
const REQUEST_TIMEOUT_MS = 60_000;
// After a restart every follower reconnects within seconds.
const LISTEN_BACKLOG = 4096;
const DRAIN_TIMEOUT_MS = 10_000;
const DRAIN_POLL_INTERVAL_MS = 25;

/** Stops listening and lets active requests finish, for at most DRAIN_TIMEOUT_MS. */
async function drainConnections(httpServer) {
  const pollTimer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await new Promise(resolve => httpServer.close(resolve));
  clearInterval(pollTimer);
  clearTimeout(timeoutTimer);
}

/** Builds the server. Every service takes the returned `context` as its first parameter. */
export function createServer({config, pool, clock, logger}) {
  const app = express();
  const httpServer = http.createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS},
    app,
  );
  const context = {config, pool, clock, logger};
  context.realtime = createRealtime(context, httpServer);
  let stopMaintenance;

  app.set('trust proxy', config.trustedProxyCount);
  // API responses are never cached, and static files get their ETag from express.static.
  app.set('etag', false);
  app.use(createRequestLogger(logger), helmet(), compression());
  mountRoutes(app, context, routes);
  app.use(createWebPagesRouter(context), rejectUnknownRoute, createErrorHandler(logger));

  return {
    context,
    /** Resolves to the bound port. */
    async listen() {
      await revokeRestoredCredentials(context);
      await once(httpServer.listen(config.port, config.host, LISTEN_BACKLOG), 'listening');
      stopMaintenance = startMaintenance(context);
      return httpServer.address().port;
    },
    async close() {
      await Promise.all([
        drainConnections(httpServer),
        context.realtime.close(),
        stopMaintenance?.(),
      ]);
    },
  };
}
