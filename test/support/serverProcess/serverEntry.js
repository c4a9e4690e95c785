import {startLocalServer} from '../../../dev/backend/startLocalServer.js';
import {createLogger} from '../../../server/src/logger.js';
import {reportToParent} from './reportToParent.js';

const server = await startLocalServer({
  databaseUrl: process.env.DATABASE_URL,
  clock: {getNowMs: Date.now},
  logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
});
reportToParent(server.url);
