import path from 'node:path';
import {runner} from 'node-pg-migrate';
import pg from 'pg';

// A DATE stays a string, because a Date object would shift it by the process's UTC offset.
pg.types.setTypeParser(pg.types.builtins.DATE, text => text);

export function createPool({databaseUrl, logger}) {
  const pool = new pg.Pool({connectionString: databaseUrl, connectionTimeoutMillis: 10_000});
  pool.on('error', error => logger.warn({err: error}, 'idle database connection failed'));
  return pool;
}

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
    await client.query('ROLLBACK').catch(recordConnectionError);
    throw error;
  } finally {
    client.off('error', recordConnectionError);
    client.release(connectionError);
  }
}
