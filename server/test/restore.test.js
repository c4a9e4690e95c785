import {afterAll, beforeAll, expect, test} from 'vitest';
import {accountEndpoints, authEndpoints} from '@ridgepace/shared';
import {backUpDatabase} from '../../test/support/backUpDatabase.js';
import {accessCases, startServerWithStrava} from './access/accessCases.js';
import {redeemMagicLink, requestMagicLinkToken} from './account/accountRequests.js';
import {joinShare, startShare} from './sharing/sharingFixture.js';

let fixture;
let server;
beforeAll(async () => {
  fixture = await startServerWithStrava();
  server = fixture.server;
});
afterAll(() => fixture.close());

const getStatus = async (endpoint, options) =>
  (await server.callEndpoint(endpoint, options)).status;

test('a restore revives no stopped link, ended session or used email link', async () => {
  const share = await startShare(server);
  const {user} = share;
  await share.sendPositions([1]);
  const linkToken = await requestMagicLinkToken(server, user.email);
  const restoreDatabase = await backUpDatabase(server);
  const body = {refreshToken: user.refreshToken};
  await share.sendStop('stopped');
  await server.callEndpoint(authEndpoints.signOut, {body});
  await redeemMagicLink(server, linkToken);

  await restoreDatabase();
  await server.restartServer();
  expect(await joinShare(share)).toMatchObject({endReason: null, snapshots: []});
  expect(await share.countRows()).toBe(0);
  expect(await getStatus(accountEndpoints.getAccount, {user})).toBe(401);
  expect(await getStatus(authEndpoints.refreshSession, {body})).toBe(401);
  expect((await redeemMagicLink(server, linkToken)).status).toBe(410);
  expect(await getStatus(authEndpoints.signIn, {body: user})).toBe(200);
});

test('a restore empties every table that stores the digest of a token', async () => {
  for (const {accessCase} of accessCases) await fixture.arrangeScenario(accessCase);
  const tables = await server.queryRows(
    `SELECT table_name AS name FROM information_schema.columns
     WHERE table_schema = 'public' AND column_name ~ '(token|state)_hash$'`,
  );
  const listFilledTables = () =>
    server.queryRows(tables.map(({name}) => `SELECT '${name}' FROM ${name}`).join(' UNION '));
  expect(await listFilledTables()).toHaveLength(tables.length);

  const restoreDatabase = await backUpDatabase(server);
  await restoreDatabase();
  await server.restartServer();
  expect(await listFilledTables()).toEqual([]);
});

test('a restart, a second process and a table rewrite revoke nothing', async () => {
  const share = await startShare(server);
  await server.queryRows('VACUUM (FULL, FREEZE) restore_marker');
  await server.restartServer();
  await (await server.startReplica()).close();
  expect((await joinShare(share)).snapshots).toHaveLength(1);
  expect(await getStatus(accountEndpoints.getAccount, share)).toBe(200);
});
