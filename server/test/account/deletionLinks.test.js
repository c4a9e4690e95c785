import {afterAll, beforeAll, expect, test} from 'vitest';
import {MINUTE_MS, authEndpoints} from '@ridgepace/shared';
import {listTablesContaining} from '../../../test/support/listTablesContaining.js';
import {startTestServer} from '../../../test/support/startTestServer.js';
import {
  generateEmail,
  redeemDeletionLink,
  redeemMagicLink,
  requestDeletionToken,
  requestMagicLinkToken,
  signIn,
} from './accountRequests.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const sendDeletionLink = email =>
  server.callEndpoint(authEndpoints.sendDeletionLink, {body: {email}});
const getSignInStatus = async user => (await signIn(server, user)).status;

test('replies, mails and the limit of five are the same with and without an account', async () => {
  async function requestLinks(email) {
    const statuses = [];
    for (let index = 0; index < 6; index++) statuses.push((await sendDeletionLink(email)).status);
    const {text, token} = await server.mail.takeMessage(email);
    const mailCount = server.mail.messages.filter(({to}) => to === email).length;
    return {statuses, mailCount, text: text.replace(token, '')};
  }
  const known = await requestLinks((await server.createUser()).email);
  expect(known).toMatchObject({statuses: Array(6).fill(200), mailCount: 5});
  expect(await requestLinks(generateEmail())).toEqual(known);
});

test('a GET of the link deletes nothing, and its token deletes the account once', async () => {
  const user = await server.createUser();
  await sendDeletionLink(` ${user.email.toUpperCase()} `);
  const {url, token} = await server.mail.takeMessage(user.email);
  expect(url).toBe(`${server.url}/delete-account#purpose=delete-account&token=${token}`);
  await (await fetch(url)).text();
  expect(await getSignInStatus(user)).toBe(200);

  expect((await redeemDeletionLink(server, token)).body).toEqual({isDeleted: true});
  for (const text of [user.id, user.email]) {
    expect(await listTablesContaining(server, text)).toEqual([]);
  }
  const nextUser = await server.createUser({email: user.email});
  expect((await redeemDeletionLink(server, token)).status).toBe(410);
  expect(await getSignInStatus(nextUser)).toBe(200);
});

test('the link of an address without an account says so, once', async () => {
  const token = await requestDeletionToken(server, generateEmail());
  expect((await redeemDeletionLink(server, token)).body).toEqual({isDeleted: false});
  expect((await redeemDeletionLink(server, token)).status).toBe(410);
});

test('the link expires after 15 minutes', async () => {
  const user = await server.createUser();
  const token = await requestDeletionToken(server, user.email);
  server.clock.advanceTime(15 * MINUTE_MS);
  expect((await redeemDeletionLink(server, token)).status).toBe(410);
  expect(await getSignInStatus(user)).toBe(200);
});

test('a sign-in token does not delete, and a deletion token does not sign in', async () => {
  const user = await server.createUser();
  const signInToken = await requestMagicLinkToken(server, user.email);
  const deletionToken = await requestDeletionToken(server, user.email);
  expect((await redeemDeletionLink(server, signInToken)).status).toBe(410);
  expect((await redeemMagicLink(server, deletionToken)).status).toBe(410);
  expect(await getSignInStatus(user)).toBe(200);
});
