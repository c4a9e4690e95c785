import path from 'node:path';
import {runner} from 'node-pg-migrate';
import pg from 'pg';

/** For work that reads or writes whole tables. */
export const BULK_TIMEOUT_MS = 30 * 60_000;
// How long an answer may take when PostgreSQL has no work left to do for it.
const RESPONSE_TIMEOUT_MS = 1000;
// A transaction can stay open during one Strava request.
const MIN_IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

// A DATE stays a string, because a Date object would shift it by the process's UTC offset.
pg.types.setTypeParser(pg.types.builtins.DATE, text => text);

/**
 * A firewall or a failover can silence a connection without closing it. PostgreSQL cancels a statement
 * after `timeoutMs`, so a connection that has not answered by then is dead, and the pool replaces it.
 */
export function createPool({databaseUrl, logger, timeoutMs}) {
  // PostgreSQL otherwise keeps the locks of a transaction whose connection is silent.
  const idleTransactionTimeoutMs = Math.max(timeoutMs, MIN_IDLE_TRANSACTION_TIMEOUT_MS);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: timeoutMs,
    query_timeout: timeoutMs + RESPONSE_TIMEOUT_MS,
    // Not start-up parameters, which PgBouncer refuses. JIT would compile a batched read for longer than it runs.
    onConnect: client =>
      client.query(
        `SET jit = off;
         SET statement_timeout = ${timeoutMs};
         SET idle_in_transaction_session_timeout = ${idleTransactionTimeoutMs}`,
      ),
  });
  pool.on('error', error => logger.warn({err: error}, 'idle database connection failed'));
  return pool;
}

/** Any statement would do. This one keeps the connection recognisable in pg_stat_activity. */
export const pingListener = client => client.query('LISTEN heartbeat');

export async function runMigrations({databaseUrl, logger}) {
  await runner({
    databaseUrl,
    dir: path.join(import.meta.dirname, '../migrations'),
    direction: 'up',
    migrationsTable: 'schema_migrations',
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
}

/** Runs `operation(client)` in one transaction, and rolls back if it throws. */
export async function runTransaction(pool, operation) {
  const client = await pool.connect();
  let connectionError;
  const recordConnectionError = error => {
    connectionError = error;
  };
  // A checked-out client without an error listener crashes the process when PostgreSQL restarts.
  client.on('error', recordConnectionError);
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client
      .query({text: 'ROLLBACK', query_timeout: RESPONSE_TIMEOUT_MS})
      .catch(recordConnectionError);
    throw error;
  } finally {
    client.off('error', recordConnectionError);
    client.release(connectionError);
  }
}
