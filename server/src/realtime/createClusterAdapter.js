import {createAdapter} from '@socket.io/postgres-adapter';
import {pingListener} from '../database.js';

/**
 * The PostgreSQL adapter, with a managed LISTEN connection. On its own, version 0.5 leaves that
 * connection's `error` event unhandled, which ends the process when PostgreSQL restarts, never
 * releases a connection that breaks or that opens during shutdown, and does not notice a silent one.
 */
export function createClusterAdapter({config, pool, logger}) {
  const logError = error => logger.warn({err: error}, 'realtime database connection failed');
  let listenerClient;
  let isClosed = false;

  function sendHeartbeat(client) {
    pingListener(client).catch(error => {
      logError(error);
      client.release();
    });
  }

  async function connectListener() {
    const client = isClosed ? null : await pool.connect();
    if (isClosed) {
      client?.release();
      // A rejection would make the adapter retry forever.
      return new Promise(() => {});
    }
    // After a failed LISTEN the adapter connects again, and would do so twice if it saw the `end`.
    listenerClient?.removeAllListeners('end').release();
    const heartbeatTimer = setInterval(sendHeartbeat, config.databaseTimeoutMs, client);
    const {release} = client;
    client.release = () => {
      clearInterval(heartbeatTimer);
      client.release = () => {};
      release(true);
    };
    listenerClient = client.on('error', logError).once('end', () => client.release());
    return client;
  }

  return {
    adapter: createAdapter(
      {query: pool.query.bind(pool), connect: connectListener},
      {errorHandler: logError},
    ),
    close() {
      isClosed = true;
      listenerClient?.release();
    },
  };
}
