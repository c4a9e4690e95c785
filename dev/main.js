import {createServer as createViteServer} from 'vite';
import {createLogger} from '../server/src/logger.js';
import {buildPages} from './backend/buildPages.js';
import {createDatabaseIfAbsent, getDatabaseUrl} from './backend/database.js';
import {startBackend} from './backend/startBackend.js';
import {seedTestAccount} from './seed/seedTestAccount.js';
import {TEST_LOGIN} from './seed/testLogin.js';

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

const databaseUrl = getDatabaseUrl();
await createDatabaseIfAbsent(databaseUrl).catch(error => exitWithMessage(error.message));
await buildPages('web');

const backend = await startBackend({
  databaseUrl,
  logger: createLogger(process.env.LOG_LEVEL ?? 'warn'),
  appPort: Number(process.env.PORT ?? 5173),
});
await seedTestAccount(backend);

const viteServer = await createViteServer(backend.viteConfig);
await viteServer
  .listen()
  .catch(error => exitWithMessage(`${error.message}. Set PORT to a free port.`));

console.log(`
Ridgepace is running.
  App and control panel  ${backend.appUrl}
  App alone              ${backend.appUrl}/phone.html
  Test login             ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
`);
