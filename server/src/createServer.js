import {once} from 'node:events';
import http from 'node:http';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import {createErrorHandler, rejectUnknownRoute} from './middleware/errors.js';
import {mountRoutes} from './middleware/mountRoutes.js';
import {createWebPagesRouter} from './middleware/webPages.js';
import {createRealtime} from './realtime/createRealtime.js';
import {routes} from './routes/index.js';

/** Builds the server. Every service takes the returned `context` as its first parameter. */
export function createServer({config, pool, clock, logger}) {
  const app = express();
  const httpServer = http.createServer(app);
  const context = {config, pool, clock, logger};
  context.realtime = createRealtime(context, httpServer);

  app.set('trust proxy', config.trustedProxyCount);
  app.use(helmet(), compression());
  mountRoutes(app, context, routes);
  app.use(createWebPagesRouter(context), rejectUnknownRoute, createErrorHandler(logger));

  return {
    context,
    /** Resolves to the bound port. */
    async listen() {
      await once(httpServer.listen(config.port, config.host), 'listening');
      return httpServer.address().port;
    },
    async close() {
      await context.realtime.close();
      await new Promise(resolve => httpServer.close(resolve));
    },
  };
}
