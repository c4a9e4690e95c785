import {randomUUID} from 'node:crypto';
import request from 'supertest';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {MINUTE_MS, authEndpoints, rankingEndpoints} from '@ridgepace/shared';
import {startTestServer} from '../../../test/support/startTestServer.js';
import {generateEmail, redeemMagicLink, refreshSession, signIn} from './accountRequests.js';

let server;
beforeAll(async () => {
  server = await startTestServer({environment: {TRUSTED_PROXY_COUNT: 1}});
});
afterAll(() => server.close());

// The addresses are from the documentation ranges, and appear only in this header.
const buildProxyHeaders = addresses => ({'X-Forwarded-For': addresses});

/** Resolves to the number of responses with each status. */
async function countStatuses(requestCount, sendRequest) {
  const counts = {};
  for (let index = 0; index < requestCount; index++) {
    const {status} = await sendRequest(index);
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

test('ten wrong passwords across two processes block that address for 15 minutes', async () => {
  const replica = await server.startReplica();
  onTestFinished(() => replica.close());
  const user = await server.createUser();
  const counts = await countStatuses(12, index =>
    request(index % 2 ? replica.url : server.url)
      .post(authEndpoints.signIn.path)
      // Only the last entry comes from the trusted proxy.
      .set(buildProxyHeaders(`198.51.100.${index}, 192.0.2.1`))
      .send({email: user.email, password: 'wrong-password'}),
  );
  expect(counts).toEqual({403: 10, 429: 2});

  const blocked = await signIn(server, user, buildProxyHeaders('192.0.2.1'));
  expect(blocked.body.error.code).toBe('tooManyRequests');
  expect(Number(blocked.headers['retry-after'])).toBeGreaterThan(600);
  expect((await signIn(server, user, buildProxyHeaders('192.0.2.2'))).status).toBe(200);
  server.clock.advanceTime(15 * MINUTE_MS);
  expect((await signIn(server, user, buildProxyHeaders('192.0.2.1'))).status).toBe(200);
});

const sendMagicLink = (email, address) =>
  server.callEndpoint(authEndpoints.sendMagicLink, {
    body: {email},
    headers: buildProxyHeaders(address),
  });
const listMessages = email => server.mail.messages.filter(({to}) => to === email);

test('concurrent requests from one address send five magic links', async () => {
  const email = generateEmail();
  await Promise.all(Array.from({length: 7}, () => sendMagicLink(email, '192.0.2.4')));
  expect(listMessages(email)).toHaveLength(5);
});

test.each([
  ['plus-tags', index => `tagged+${index}@ridgepace.test`],
  [
    'Gmail dots',
    index => `${[...'ridgepacetestmailboxname'].toSpliced(index + 1, 0, '.').join('')}@gmail.com`,
  ],
])('%s share the limits of their mailbox', async (name, buildAlias) => {
  const sendFromOneAddress = index => sendMagicLink(buildAlias(index), '192.0.2.5');
  expect(await countStatuses(7, sendFromOneAddress)).toEqual({200: 5, 429: 2});
  const sendFromManyAddresses = index => sendMagicLink(buildAlias(index + 7), `203.0.113.${index}`);
  expect(await countStatuses(12, sendFromManyAddresses)).toEqual({200: 10, 429: 2});
});

test('sign-ups beyond the limit of a mailbox succeed, and report that no link was sent', async () => {
  const flags = [];
  for (let index = 0; index < 6; index++) {
    const body = {email: `family+${index}@ridgepace.test`, password: 'long-enough'};
    flags.push(
      (await server.callEndpoint(authEndpoints.signUp, {body})).body.user.hasConfirmationLink,
    );
  }
  expect(flags).toEqual([true, true, true, true, true, false]);
  expect(listMessages('family+5@ridgepace.test')).toEqual([]);
});

test("strangers who use up a mailbox's limits leave its owner a working link", async () => {
  const {email} = await server.createUser({email: 'owner+running@ridgepace.test'});
  await countStatuses(5, () => sendMagicLink(email, '192.0.2.6'));
  await sendMagicLink(email, '192.0.2.7');
  expect(listMessages(email)).toHaveLength(6);

  await countStatuses(10, index =>
    sendMagicLink(`owner+${index}@ridgepace.test`, `203.0.113.${index}`),
  );
  server.clock.advanceTime(6 * MINUTE_MS);
  for (const ownerEmail of [email, email, 'owner@ridgepace.test']) {
    const previousCount = listMessages(ownerEmail).length;
    expect(await countStatuses(2, () => sendMagicLink(ownerEmail, '192.0.2.6'))).toEqual({200: 2});
    const messages = listMessages(ownerEmail).slice(previousCount);
    expect(messages).toHaveLength(1);
    expect((await redeemMagicLink(server, messages[0].token)).status).toBe(200);
  }
});

test('an address at its sign-in limit can still refresh sessions', async () => {
  const headers = buildProxyHeaders('192.0.2.3');
  const signInCounts = await countStatuses(301, () =>
    server.callEndpoint(authEndpoints.signIn, {headers, body: {}}),
  );
  expect(signInCounts).toEqual({400: 300, 429: 1});

  const {refreshToken} = await server.createUser();
  const refreshCounts = await countStatuses(350, () =>
    server.callEndpoint(authEndpoints.refreshSession, {headers, body: {refreshToken}}),
  );
  expect(refreshCounts).toEqual({200: 350});
});

test('a user at a request limit does not affect others at the same address', async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  const deleteTime = caller =>
    server.callEndpoint(rankingEndpoints.deleteTime, {user: caller, params: {rowId: randomUUID()}});
  expect(await countStatuses(61, () => deleteTime(user))).toEqual({200: 60, 429: 1});
  expect((await deleteTime(otherUser)).status).toBe(200);
  expect((await refreshSession(server, user)).status).toBe(200);
});
