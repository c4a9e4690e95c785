import {loadConfig} from '../../server/src/config.js';
import {createServer} from '../../server/src/createServer.js';
import {createPool, runMigrations} from '../../server/src/database.js';
import {findFreePort} from './findFreePort.js';

/** The required variables, with development secrets and no mail server. */
export const buildLocalEnvironment = async (databaseUrl, publicUrl) => ({
  DATABASE_URL: databaseUrl,
  PUBLIC_URL: publicUrl,
  ACCESS_TOKEN_SECRET: 'development-only-access-token-secret',
  ENCRYPTION_KEY: 'de'.repeat(32),
  SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
  MAIL_FROM: 'Ridgepace <no-reply@ridgepace.test>',
});

/** Migrates `databaseUrl` and starts the real server on loopback with development secrets. */
export async function startLocalServer({databaseUrl, clock, logger, port, environment}) {
  port ??= await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const config = loadConfig({
    ...(await buildLocalEnvironment(databaseUrl, url)),
    PORT: port,
    ...environment,
  });
  await runMigrations({databaseUrl, logger});
  const pool = createPool({databaseUrl, logger, timeoutMs: config.databaseTimeoutMs});
  const server = createServer({config, pool, clock, logger});
  await server.listen();
  return {
    url,
    port,
    context: server.context,
    async close() {
      await server.close();
      await pool.end();
    },
  };
}
