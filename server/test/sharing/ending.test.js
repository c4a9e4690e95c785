import {randomUUID} from 'node:crypto';
import {
  DAY_MS,
  HOUR_MS,
  accountEndpoints,
  authEndpoints,
  sharingEndpoints,
  syncEndpoints,
} from '@ridgepace/shared';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {buildPositionBatch, buildShareRequest} from '../../../test/builders/sharing.js';
import {startTestServer} from '../../../test/support/startTestServer.js';
import {runSharingMaintenance} from '../../src/services/sharing.js';
import {connectRunner, joinShare, pollValue, startShare} from './sharingFixture.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function deleteRace(user, id) {
  const edits = {id: {writerId: randomUUID(), sequence: 1}};
  const changes = [{type: 'race', id, record: null, edits}];
  return server.callEndpoint(syncEndpoints.pushChanges, {user, body: {changes, knownRevision: 0}});
}

test.each([
  ['the switch', 'stopped', share => share.sendStop('stopped')],
  ['the finish', 'finished', share => share.sendStop('finished')],
  ['race deletion on another phone', 'stopped', share => deleteRace(share.user, 'shared-race')],
  [
    'account deletion',
    'stopped',
    ({user}) => server.callEndpoint(accountEndpoints.deleteAccount, {user}),
  ],
  [
    'sign-out',
    'stopped',
    async ({user}) => {
      const body = {refreshToken: user.refreshToken};
      await server.callEndpoint(authEndpoints.signOut, {user, body});
      await server.context.realtime.reconcileRooms();
    },
  ],
  [
    'the 24-hour limit',
    'expired',
    () => {
      server.clock.advanceTime(DAY_MS);
      return server.context.realtime.reconcileRooms();
    },
  ],
])(
  '%s ends sharing, deletes its data and revokes the link',
  async (_, expectedReason, endShare) => {
    const share = await startShare(server);
    await share.sendPositions([1, 2]);
    const follower = await joinShare(share);
    await endShare(share);
    await pollValue(() => follower.endReason).toBe(expectedReason);
    await pollValue(share.countRows).toBe(0);
    expect(await joinShare(share)).toMatchObject({endReason: null, snapshots: []});
  },
);

test('a repeated stop succeeds and a later position is refused', async () => {
  const share = await startShare(server);
  expect([await share.sendStop('stopped'), await share.sendStop('stopped')]).toEqual([{}, {}]);
  expect((await share.sendPositions([1])).error.code).toBe('shareEnded');
});

test('a link works for 24 hours and is refused afterwards, before any clean-up has run', async () => {
  const share = await startShare(server);
  server.clock.advanceTime(23.9 * HOUR_MS);
  await runSharingMaintenance(server.context);
  const {accessToken} = await server.addUserSession(share.user);
  const sendEvent = await connectRunner(server.url, {accessToken});
  const sendPosition = sequence =>
    sendEvent('position', buildPositionBatch(share.shareId, [sequence]));
  expect(await sendPosition(1)).toEqual({lastSequence: 1});

  server.clock.advanceTime(0.1 * HOUR_MS);
  expect((await sendPosition(2)).error.code).toBe('shareEnded');
  expect(await joinShare(share)).toMatchObject({endReason: null, snapshots: []});
  await runSharingMaintenance(server.context);
  expect(await share.countRows()).toBe(0);
});

test('an unknown token is refused', async () => {
  const follower = await joinShare({url: `${server.url}/follow#${'0'.repeat(36)}`});
  expect(follower).toMatchObject({endReason: null, snapshots: []});
});

test("an account's eleventh share ends its oldest", async () => {
  const user = await server.createUser();
  const shares = [];
  for (let index = 0; index < 11; index++) {
    shares.push(await startShare(server, {user}));
    server.clock.advanceTime(1000);
  }
  expect(await Promise.all(shares.map(share => share.countRows()))).toEqual([
    0,
    ...Array(10).fill(1),
  ]);
});

test('100 concurrent share requests to two processes all succeed and leave ten shares', async () => {
  const user = await server.createUser();
  const replica = await server.startReplica();
  const responses = await Promise.all(
    Array.from({length: 100}, (_, index) =>
      server.callEndpoint(sharingEndpoints.createShare, {
        user,
        body: buildShareRequest(),
        serverUrl: [server, replica][index % 2].url,
      }),
    ),
  ).finally(replica.close);
  expect(responses.map(response => response.status)).toEqual(Array(100).fill(200));
  const rows = await server.queryRows('SELECT FROM live_sessions WHERE user_id = $1', [user.id]);
  expect(rows).toHaveLength(10);
});
