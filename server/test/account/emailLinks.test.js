import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {MINUTE_MS, accountEndpoints, authEndpoints} from '@ridgepace/shared';
import {startTestServer} from '../../../test/support/startTestServer.js';
import {
  generateEmail,
  getAccount,
  redeemMagicLink,
  refreshSession,
  requestMagicLinkToken,
  signIn,
  signUpUser,
} from './accountRequests.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const sendMagicLink = email => server.callEndpoint(authEndpoints.sendMagicLink, {body: {email}});
const confirmInApp = (user, token) =>
  server.callEndpoint(accountEndpoints.confirmEmail, {user, body: {token}});
const confirmInBrowser = (token, password) =>
  server.callEndpoint(authEndpoints.confirmEmailWithPassword, {body: {token, password}});
const changeEmail = (user, email) =>
  server.callEndpoint(accountEndpoints.sendConfirmationLink, {user, body: {email}});

describe('magic link', () => {
  test('the reply is the same with and without an account', async () => {
    const known = await sendMagicLink((await server.createUser()).email);
    const unknown = await sendMagicLink(generateEmail());
    expect([known.status, known.text]).toEqual([200, '{}']);
    expect([unknown.status, unknown.text]).toEqual([200, '{}']);
  });

  test('it survives a GET of its URL and creates a confirmed account without a password', async () => {
    const email = generateEmail();
    await sendMagicLink(email);
    const {url, html, token} = await server.mail.takeMessage(email);
    expect(url).toBe(`${server.url}/sign-in#purpose=sign-in&token=${token}`);
    expect(html).toContain(token);
    await (await fetch(url)).text();

    expect((await redeemMagicLink(server, token)).body).toMatchObject({
      isNewAccount: true,
      isPasswordRemoved: false,
      user: {email, isEmailConfirmed: true, hasPassword: false},
    });
  });

  test('concurrent redemptions start one session', async () => {
    const token = await requestMagicLinkToken(server, generateEmail());
    const responses = await Promise.all([1, 2, 3, 4].map(() => redeemMagicLink(server, token)));
    expect(responses.map(({status}) => status).sort()).toEqual([200, 410, 410, 410]);
  });

  test.each([
    [14, 200],
    [15, 410],
  ])('after %i minutes it answers %i', async (minutes, expectedStatus) => {
    const token = await requestMagicLinkToken(server, generateEmail());
    server.clock.advanceTime(minutes * MINUTE_MS);
    expect((await redeemMagicLink(server, token)).status).toBe(expectedStatus);
  });

  test('a delayed first mail still works, and invalidates the second', async () => {
    const email = generateEmail();
    const firstToken = await requestMagicLinkToken(server, email);
    const secondToken = await requestMagicLinkToken(server, email);
    expect((await redeemMagicLink(server, firstToken)).status).toBe(200);
    expect((await redeemMagicLink(server, secondToken)).status).toBe(410);
  });

  test('a confirmed account keeps its password and sessions', async () => {
    const user = await server.createUser();
    const {body} = await redeemMagicLink(server, await requestMagicLinkToken(server, user.email));
    expect(body).toMatchObject({isNewAccount: false, isPasswordRemoved: false});
    expect((await signIn(server, user)).status).toBe(200);
    expect((await refreshSession(server, user)).status).toBe(200);
  });

  test('the creator of an unconfirmed account loses its password and sessions', async () => {
    const creator = await signUpUser(server);
    const token = await requestMagicLinkToken(server, creator.email);
    expect((await redeemMagicLink(server, token)).body).toMatchObject({
      isPasswordRemoved: true,
      user: {id: creator.id, isEmailConfirmed: true, hasPassword: false},
    });
    expect((await getAccount(server, creator)).error.code).toBe('invalidAccessToken');
    expect((await refreshSession(server, creator)).status).toBe(401);
    expect((await signIn(server, creator)).status).toBe(403);
  });

  test('requests that overlap the redemption leave the creator no access', async () => {
    const creator = await signUpUser(server);
    const token = await requestMagicLinkToken(server, creator.email);
    const body = {password: 'overlapping-password', currentPassword: creator.password};
    await Promise.all([
      signIn(server, creator),
      server.callEndpoint(accountEndpoints.setPassword, {user: creator, body}),
      redeemMagicLink(server, token),
    ]);
    const sql =
      'SELECT password_hash FROM users JOIN sessions ON user_id = users.id WHERE email = $1';
    expect(await server.queryRows(sql, [creator.email])).toEqual([{password_hash: null}]);
  });
});

describe('confirmation', () => {
  test.each([
    ['the app', user => confirmInApp(user, user.confirmationToken)],
    ['a browser', user => confirmInBrowser(user.confirmationToken, user.password)],
  ])('the creator confirms in %s and keeps password and session', async (name, confirmEmail) => {
    const user = await signUpUser(server);
    expect((await confirmEmail(user)).status).toBe(200);
    expect((await getAccount(server, user)).isEmailConfirmed).toBe(true);
    expect((await signIn(server, user)).status).toBe(200);
    expect((await confirmEmail(user)).status).toBe(410);
  });

  test('the mail alone neither confirms nor signs in', async () => {
    const creator = await signUpUser(server);
    expect((await redeemMagicLink(server, creator.confirmationToken)).status).toBe(410);
    expect((await confirmInBrowser(creator.confirmationToken, 'other-password')).status).toBe(403);
    expect((await getAccount(server, creator)).isEmailConfirmed).toBe(false);
  });

  test('a mistyped address can be corrected until it is confirmed', async () => {
    const user = await signUpUser(server);
    const email = generateEmail();
    expect((await changeEmail(user, email)).body).toMatchObject({id: user.id, email});
    expect((await confirmInApp(user, user.confirmationToken)).status).toBe(403);
    expect((await confirmInBrowser(user.confirmationToken, user.password)).status).toBe(403);

    const {token} = await server.mail.takeMessage(email);
    expect((await confirmInApp(user, token)).body.isEmailConfirmed).toBe(true);
    const {error} = (await changeEmail(user, generateEmail())).body;
    expect(error.code).toBe('emailAlreadyConfirmed');
  });
});
