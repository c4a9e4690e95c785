import {createAdapter} from '@socket.io/postgres-adapter';

/**
 * The PostgreSQL adapter, with a managed LISTEN connection. On its own, version 0.5 leaves that
 * connection's `error` event unhandled, which ends the process when PostgreSQL restarts, and never
 * releases a connection that breaks or that opens during shutdown.
 */
export function createClusterAdapter({pool, logger}) {
  const logError = error => logger.warn({err: error}, 'realtime database connection failed');
  let listenerClient;
  let isClosed = false;

  async function connectListener() {
    const client = isClosed ? null : await pool.connect();
    if (isClosed) {
      client?.release();
      // A rejection would make the adapter retry forever.
      return new Promise(() => {});
    }
    const {release} = client;
    client.release = () => {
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
