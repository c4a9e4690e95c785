import {startLocalServer} from '../../../dev/backend/startLocalServer.js';
import {createLogger} from '../../../server/src/logger.js';

const server = await startLocalServer({
  databaseUrl: process.env.DATABASE_URL,
  clock: {getNowMs: Date.now},
  logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
});
process.send({url: server.url});
