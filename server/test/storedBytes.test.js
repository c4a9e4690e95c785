import {randomBytes, randomUUID} from 'node:crypto';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {DAY_MS, syncEndpoints} from '@ridgepace/shared';
import {buildActivity} from '../../test/builders/records.js';
import {createSyncDevice} from '../../test/support/createSyncDevice.js';
import {expectExactStoredBytes} from '../../test/support/expectExactStoredBytes.js';
import {startTestServer} from '../../test/support/startTestServer.js';
import {runTransaction} from '../src/database.js';
import * as repository from '../src/repositories/sync.js';
import {pruneUnreferencedChunks} from '../src/services/sync/index.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('the storage counter equals the sum of the rows after every kind of write', async () => {
  const user = await server.createUser();
  const {database, runSync} = await createSyncDevice(server, user);

  // PostgreSQL stores these inline, compressed and out of line.
  for (const text of ['short', 'ab'.repeat(50_000), randomBytes(60_000).toString('base64')]) {
    await database.runTransaction(transaction =>
      transaction.saveRecord(
        'activity',
        buildActivity({
          id: 'run',
          trackPolyline: text.slice(0, 20_000),
          track: transaction.createBlob(text),
        }),
      ),
    );
    await runSync();
    await expectExactStoredBytes(server, user.id);
  }

  const chunkRequest = {user, params: {blobId: randomUUID(), chunkIndex: 0}, body: {text: 'chunk'}};
  await database.deleteRecord('activity', 'run');
  await Promise.all([
    runSync(),
    ...[1, 2, 3].map(() => server.callEndpoint(syncEndpoints.uploadChunk, chunkRequest)),
  ]);
  expect(await server.queryRows('SELECT text FROM sync_blob_chunks')).toEqual([{text: 'chunk'}]);
  await expectExactStoredBytes(server, user.id);

  server.clock.advanceTime(8 * DAY_MS);
  await Promise.all([1, 2].map(() => pruneUnreferencedChunks(server.context)));
  expect(await server.queryRows('SELECT FROM sync_blob_chunks')).toEqual([]);
  await expectExactStoredBytes(server, user.id);
});

test('a push reads only its own rows of an account that the statistics do not include', async () => {
  async function createFilledAccount() {
    const {id} = await server.createUser();
    await server.queryRows(
      `INSERT INTO sync_records
       SELECT $1, 'race', gen_random_uuid(), NULL, '{}', '[]', generate_series(1, 2000)`,
      [id],
    );
    return id;
  }
  await createFilledAccount();
  await server.queryRows('ANALYZE sync_records');
  const userId = await createFilledAccount();
  const rows = [
    {type: 'race', id: 'new', record: null, blobIds: [], writerSequences: [], revision: 2001},
  ];

  await runTransaction(server.context.pool, async client => {
    const sql = `SELECT seq_tup_read + idx_tup_fetch AS count FROM pg_stat_xact_user_tables
      WHERE relname = 'sync_records'`;
    const countReadRows = async () => Number((await client.query(sql)).rows[0].count);
    const initialCount = await countReadRows();
    await repository.selectStoredBytes(client, userId);
    await repository.reserveRevisions(client, userId, 1);
    await repository.selectRecords(client, userId, rows);
    await repository.upsertRecords(client, userId, rows);
    expect((await countReadRows()) - initialCount).toBeLessThan(10);
  });
});
