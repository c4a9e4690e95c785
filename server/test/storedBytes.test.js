import {randomBytes, randomUUID} from 'node:crypto';
import {expect, onTestFinished, test} from 'vitest';
import {DAY_MS, syncEndpoints} from '@ridgepace/shared';
import {buildActivity} from '../../test/builders/records.js';
import {createSyncDevice} from '../../test/support/createSyncDevice.js';
import {expectExactStoredBytes} from '../../test/support/expectExactStoredBytes.js';
import {startTestServer} from '../../test/support/startTestServer.js';
import {pruneUnreferencedChunks} from '../src/services/sync/index.js';

test('the storage counter equals the sum of the rows after every kind of write', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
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
