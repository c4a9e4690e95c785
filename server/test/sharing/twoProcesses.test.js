import pg from 'pg';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {buildPositionBatch} from '../../../test/builders/sharing.js';
import {connectFollower} from '../../../test/support/connectFollower.js';
import {forkServer} from '../../../test/support/serverProcess/forkServer.js';
import {startTestServer} from '../../../test/support/startTestServer.js';
import {connectRunner, joinShare, listSequences, pollValue, startShare} from './sharingFixture.js';

let server;
let otherServer;

async function waitUntilBothListen() {
  const countListeners = async () => {
    const rows = await server.queryRows(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%' AND state = 'idle'",
    );
    return rows.length;
  };
  await pollValue(countListeners).toBe(2);
}

beforeAll(async () => {
  server = await startTestServer();
  otherServer = await forkServer(server);
});
afterAll(async () => {
  await otherServer.close();
  await server.close();
});

/** Ends and refuses the scratch database's connections, as a restart does, while `whileDown` runs. */
async function restartDatabase(whileDown) {
  const url = new URL(server.databaseUrl);
  const name = url.pathname.slice(1);
  url.pathname = '/postgres';
  const client = new pg.Client({connectionString: url.href});
  await client.connect();
  try {
    await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    const terminateConnections = () =>
      client.query(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
        [name],
      );
    await pollValue(terminateConnections).toMatchObject({rowCount: 0});
    await whileDown();
  } finally {
    await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    await client.end();
  }
}

test('positions and the end reach a follower on the other process', async () => {
  await waitUntilBothListen();
  const share = await startShare(server);
  const follower = await joinShare(share, {serverUrl: otherServer.url});
  const sequences = Array.from({length: 102}, (_, index) => index + 1);
  for (const batch of [[1], sequences.slice(1, 101), [102]]) await share.sendPositions(batch);
  await pollValue(() => listSequences(follower)).toEqual(sequences);
  await share.sendStop('finished');
  // Only the adapter's message carries this reason; reconciliation alone would give 'stopped'.
  await pollValue(() => follower.endReason).toBe('finished');
});

test('a batch sent to both processes at once is delivered once', async () => {
  const share = await startShare(server);
  const sendToOther = await connectRunner(otherServer.url, {accessToken: share.user.accessToken});
  const followers = [await joinShare(share), await joinShare(share, {serverUrl: otherServer.url})];
  const sequences = [];
  while (sequences.length < 20) {
    sequences.push(sequences.length + 1);
    const batch = buildPositionBatch(share.shareId, sequences.slice(-3));
    await Promise.all([share.sendEvent('position', batch), sendToOther('position', batch)]);
  }
  await pollValue(() => followers.map(listSequences)).toEqual([sequences, sequences]);
});

test('both processes survive a database restart, and no follower is told that sharing ended', async () => {
  const share = await startShare(server);
  const followers = [await joinShare(share, {serverUrl: otherServer.url})];
  await restartDatabase(async () => {
    followers.push(connectFollower(share.url));
    onTestFinished(followers[1].close);
    await pollValue(() => server.logLines.join()).toContain('socket request failed');
    await server.context.realtime.reconcileRooms();
    expect((await share.sendPositions([1])).error.code).toBe('internalError');
  });

  // The other process has not resubscribed yet, so it must find this position without a notification.
  expect(await share.sendPositions([1])).toEqual({lastSequence: 1});
  await pollValue(() => followers.map(listSequences)).toEqual([[1], [1]]);
  await waitUntilBothListen();
  await share.sendStop('finished');
  await pollValue(() => followers.map(follower => follower.endReason)).toEqual([
    'finished',
    'finished',
  ]);
});
