import {randomUUID} from 'node:crypto';
import request from 'supertest';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {MINUTE_MS, authEndpoints, rankingEndpoints} from '@ridgepace/shared';
import {startTestServer} from '../../../test/support/startTestServer.js';
import {generateEmail, refreshSession, signIn} from './accountRequests.js';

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

test('one recipient gets at most five magic links in 15 minutes', async () => {
  const email = generateEmail();
  const responses = await Promise.all(
    Array.from({length: 7}, () =>
      server.callEndpoint(authEndpoints.sendMagicLink, {body: {email}}),
    ),
  );
  expect(responses.filter(({status}) => status === 429)).toHaveLength(2);
  expect(server.mail.messages.filter(({to}) => to === email)).toHaveLength(5);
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
