import {BULK_TIMEOUT_MS, createPool, runMigrations} from '../database.js';
import {loadEnvironmentFile} from '../environmentFile.js';
import {createLogger} from '../logger.js';

/** Migrates the database that DATABASE_URL names, and resolves to `operation({pool, clock, logger})`. */
export async function runWithDatabase(operation) {
  loadEnvironmentFile();
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error('DATABASE_URL is not set.');

  const logger = createLogger('warn');
  await runMigrations({databaseUrl, logger});
  const pool = createPool({databaseUrl, logger, timeoutMs: BULK_TIMEOUT_MS});
  try {
    return await operation({pool, clock: {getNowMs: Date.now}, logger});
  } finally {
    await pool.end();
  }
}
