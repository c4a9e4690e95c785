import {randomBytes} from 'node:crypto';
import {createDatabaseIfAbsent, dropDatabase, getDatabaseUrl} from '../../dev/backend/database.js';

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createScratchDatabase() {
  const url = new URL(getDatabaseUrl());
  url.pathname = `/ridgepace_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfAbsent(url.href);
  return {url: url.href, drop: () => dropDatabase(url.href)};
}
