import http from 'node:http';
import path from 'node:path';
import express from 'express';
import {createLogger as createViteLogger} from 'vite';
import {createFakeClock} from '../fakes/clock.js';
import {startFakeMailServer} from '../fakes/mailServer.js';
import {startFakeStravaServer} from '../fakes/strava/index.js';
import {createDemoLinks} from '../seed/linkedRace.js';
import {listenOnLoopback} from './listenOnLoopback.js';
import {startLocalServer} from './startLocalServer.js';
import {startTcpRelay} from './startTcpRelay.js';

async function startControlServer(controls, serverUrl) {
  const app = express().post(
    '/controls/:name',
    express.json({limit: '10mb'}),
    async (request, response) => {
      response.json({result: await controls[request.params.name](...request.body)});
    },
  );
  // The app's API origin is Vite, which cannot proxy the page's /assets.
  app.get('/privacy', (request, response) => response.redirect(`${serverUrl}/privacy`));
  const server = http.createServer(app);
  const {url} = await listenOnLoopback(server);
  return {url, close: () => void server.close()};
}

/** Proxy errors are the expected result of taking the phone offline. */
function createQuietViteLogger() {
  const logger = createViteLogger('warn');
  return {
    ...logger,
    error: (message, options) =>
      /proxy (socket )?error/.test(message) || logger.error(message, options),
  };
}

/** An offline phone gets no response at all, where Vite's proxy would answer 502. */
function dropFailedRequests(proxy) {
  proxy.on('error', (error, request, response) => response.destroy());
}

/** Starts the real server with a local SMTP server and a fake Strava, for an app served on `appPort`. */
export async function startBackend({databaseUrl, logger, appPort}) {
  const appUrl = `http://localhost:${appPort}`;
  const clock = createFakeClock();
  const mail = await startFakeMailServer();
  const strava = await startFakeStravaServer({clock});
  const environment = {
    APP_LINK_PREFIX: `${appUrl}/link.html#`,
    ...mail.environment,
    ...strava.environment,
  };
  const serverOptions = {databaseUrl, clock, logger, environment};
  let server = await startLocalServer(serverOptions);
  const {port, url: serverUrl} = server;
  const network = await startTcpRelay({port});

  const controls = {
    getState: () => ({isOffline: network.isOffline, serverNowMs: clock.getNowMs()}),
    setPhoneOffline: network.setOffline,
    setNowMs: clock.setNowMs,
    createDemoLinks: () => createDemoLinks({context: server.context, serverUrl}),
    ...mail.controls,
    ...strava.controls,
  };
  const controlServer = await startControlServer(controls, serverUrl);

  async function stopServer() {
    await server?.close();
    server = null;
  }

  return {
    appUrl,
    serverUrl,
    clock,
    mail,
    strava,
    controls,
    get context() {
      return server.context;
    },
    /** Inline configuration for Vite's dev server and preview server. */
    viteConfig: {
      configFile: path.join(import.meta.dirname, '../vite.config.js'),
      customLogger: createQuietViteLogger(),
      preview: {port: appPort},
      server: {
        host: '127.0.0.1',
        port: appPort,
        strictPort: true,
        proxy: {
          '/api/': {target: network.url, configure: dropFailedRequests},
          '/socket.io/': {target: network.url, ws: true},
          '/controls/': controlServer.url,
          '/privacy': controlServer.url,
        },
      },
    },
    stopServer,
    async startServer() {
      server ??= await startLocalServer({...serverOptions, port});
    },
    async close() {
      network.close();
      await stopServer();
      await Promise.all([mail, strava, controlServer].map(part => part.close()));
    },
  };
}
