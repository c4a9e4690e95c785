import {once} from 'node:events';
import {loadConfig} from './config.js';
import {createServer} from './createServer.js';
import {createPool, runMigrations} from './database.js';
import {loadEnvironmentFile} from './environmentFile.js';
import {createLogger} from './logger.js';
import {loadPlaceIndex} from './services/places/placeIndex.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function runServer() {
  loadEnvironmentFile();
  const config = loadConfig(process.env);
  const {databaseUrl} = config;
  const logger = createLogger(config.logLevel);
  if (!config.operator.name || !config.operator.email) {
    logger.warn('OPERATOR_NAME or OPERATOR_EMAIL is not set; the privacy page is incomplete');
  }
  await runMigrations({databaseUrl, logger});
  await loadPlaceIndex();
  const pool = createPool({databaseUrl, logger, timeoutMs: config.databaseTimeoutMs});
  const server = createServer({config, pool, clock: {getNowMs: Date.now}, logger});
  const terminationSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({host: config.host, port: await server.listen()}, 'server listening');

  const [signal] = await terminationSignal;
  logger.info({signal}, 'server stopping');
  setTimeout(() => {
    logger.error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
  await pool.end();
}

try {
  await runServer();
  // A silent database connection never finishes closing, and would keep the process alive.
  process.exit(0);
} catch (error) {
  console.error(`Ridgepace server failed. ${error.message || error.code}`);
  if (error.code === 'EADDRINUSE') console.error('Each process needs its own PORT.');
  process.exit(1);
}
