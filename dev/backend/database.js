import os from 'node:os';
import pg from 'pg';

const UNKNOWN_DATABASE_CODE = '3D000';

export function getDatabaseUrl() {
  const user = encodeURIComponent(process.env.PGUSER ?? os.userInfo().username);
  return process.env.DATABASE_URL ?? `postgresql://${user}@localhost:5432/ridgepace_dev`;
}

async function runStatement(databaseUrl, statement) {
  const client = new pg.Client({connectionString: databaseUrl, connectionTimeoutMillis: 15_000});
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(databaseUrl, buildStatement) {
  const url = new URL(databaseUrl);
  const identifier = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = '/postgres';
  return runStatement(url.href, buildStatement(identifier));
}

export async function createDatabaseIfAbsent(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1').catch(error => {
      if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
      return runMaintenanceStatement(databaseUrl, identifier => `CREATE DATABASE ${identifier}`);
    });
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL (${error.message || error.code}). Start the server and set DATABASE_URL ` +
        'to postgresql://USER:PASSWORD@localhost:5432/ridgepace_dev, where USER may create databases.',
      {cause: error},
    );
  }
}

export function dropDatabase(databaseUrl) {
  return runMaintenanceStatement(
    databaseUrl,
    identifier => `DROP DATABASE IF EXISTS ${identifier}`,
  );
}
