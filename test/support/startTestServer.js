import request from 'supertest';
import {buildEndpointPath} from '@ridgepace/shared';
import {startLocalServer} from '../../dev/backend/startLocalServer.js';
import {createFakeClock} from '../../dev/fakes/clock.js';
import {startFakeMailServer} from '../../dev/fakes/mailServer.js';
import {addUserSession, createUser} from '../../dev/seed/createUser.js';
import {createLogger} from '../../server/src/logger.js';
import {createScratchDatabase} from './scratchDatabase.js';

/** Starts the real server on a scratch database. `environment` overrides configuration variables. */
export async function startTestServer({environment, database, clock = createFakeClock()} = {}) {
  database ??= await createScratchDatabase();
  const logLines = [];
  const logger = createLogger('info', {write: line => logLines.push(line)});
  const mail = await startFakeMailServer();
  const options = {
    databaseUrl: database.url,
    clock,
    logger,
    environment: {...mail.environment, ...environment},
  };
  let server = await startLocalServer(options);

  return {
    url: server.url,
    databaseUrl: database.url,
    clock,
    logLines,
    mail,
    get context() {
      return server.context;
    },
    createUser: userOptions => createUser(server.context, userOptions),
    /** Resolves to `user` with new tokens: for a second phone, or after the clock has advanced. */
    addUserSession: user => addUserSession(server.context, user),
    queryRows: async (sql, values) => (await server.context.pool.query(sql, values)).rows,

    /** Sends a request as `user`, and throws if a 200 response violates the contract. */
    async callEndpoint(endpoint, {user, params, query = {}, body, headers = {}, serverUrl} = {}) {
      const agent = request(serverUrl ?? server.url);
      const response = await agent[endpoint.method.toLowerCase()](
        buildEndpointPath(endpoint, params),
      )
        .set({...headers, ...(user && {Authorization: `Bearer ${user.accessToken}`})})
        .query(query)
        .send(body);
      if (response.status === 200) endpoint.response.parse(response.body);
      return response;
    },

    /** Starts another server on the same database. The caller closes it. */
    startReplica: () => startLocalServer(options),

    /** Stops the server, awaits `whileStopped`, and starts a new one on the same port. */
    async restartServer(whileStopped) {
      await server.close();
      await whileStopped?.();
      server = await startLocalServer({...options, port: server.port});
    },

    async close() {
      await server.close();
      await Promise.all([mail.close(), database.drop()]);
    },
  };
}
