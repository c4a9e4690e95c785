import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {DAY_MS, HOUR_MS, MINUTE_MS, accountEndpoints, authEndpoints} from '@ridgepace/shared';
import {startTestServer} from '../../../test/support/startTestServer.js';
import {pruneExpiredCredentials} from '../../src/services/account/pruneExpiredCredentials.js';
import {
  generateEmail,
  getAccount,
  refreshSession,
  requestMagicLinkToken,
  setPassword,
  signIn,
  signInByLink,
  signUpUser,
} from './accountRequests.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const signUp = body => server.callEndpoint(authEndpoints.signUp, {body});
const getErrorCode = async user => (await getAccount(server, user)).error?.code;

describe('passwords', () => {
  test('an email ignores case and invisible characters, and a password ignores Unicode composition', async () => {
    const {body} = await signUp({email: ' Runner@Example.COM ', password: 'cr\u00eate du col'});
    expect(body).toMatchObject({
      isNewAccount: true,
      user: {email: 'runner@example.com', isEmailConfirmed: false, hasPassword: true},
    });
    await getAccount(server, body);
    const credentials = {email: '\u202aRUNNER@example.com\u202c', password: 'cre\u0302te du col'};
    expect((await signIn(server, credentials)).body).toMatchObject({
      isNewAccount: false,
      user: {id: body.user.id},
    });
  });

  test('a wrong password and an unknown address get the same reply', async () => {
    const {email} = await server.createUser();
    const known = await signIn(server, {email, password: 'wrong-password'});
    const unknown = await signIn(server, {email: generateEmail(), password: 'wrong-password'});
    expect([known.status, known.body.error.code]).toEqual([403, 'invalidCredentials']);
    expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
  });

  test('concurrent sign-ups create one account', async () => {
    const body = {email: generateEmail(), password: 'long-enough'};
    const responses = await Promise.all([signUp(body), signUp(body), signUp(body)]);
    expect(responses.map(({status}) => status).sort()).toEqual([200, 409, 409]);
  });

  test.each([
    ['email', {email: 'runner@example.com\r\nBcc: other@example.com', password: 'long-enough'}],
    ['password', {email: generateEmail(), password: '1234567'}],
    ['password', {email: generateEmail(), password: 'x'.repeat(129)}],
  ])('an invalid %s is refused by name', async (path, body) => {
    const {error} = (await signUp(body)).body;
    expect(error).toMatchObject({code: 'invalidRequest', details: {fields: [{path}]}});
  });

  test('a new password ends the other sessions and notifies the owner', async () => {
    const user = await server.createUser();
    const otherSession = await server.addUserSession(user);
    const password = 'replacement-password';
    await setPassword(server, user, {password, currentPassword: user.password});

    expect((await getAccount(server, user)).id).toBe(user.id);
    expect(await getErrorCode(otherSession)).toBe('invalidAccessToken');
    expect((await signIn(server, user)).status).toBe(403);
    expect((await signIn(server, {...user, password})).status).toBe(200);
    expect((await server.mail.takeMessage(user.email)).subject).toContain('password was changed');
  });

  test.each([undefined, 'wrong-password'])(
    'currentPassword %s sets no password',
    async currentPassword => {
      const user = await signUpUser(server);
      // A confirmation link lasts a day, so it is no proof.
      await server.callEndpoint(accountEndpoints.confirmEmail, {
        user,
        body: {token: user.confirmationToken},
      });
      const {body} = await setPassword(server, user, {password: 'replacement', currentPassword});
      expect(body.error.code).toBe('invalidCredentials');
      expect((await signIn(server, user)).status).toBe(200);
    },
  );

  test('a link replaces the current password for 15 minutes, in its own session only', async () => {
    const user = await server.createUser();
    const {body: linkSession} = await signInByLink(server, user.email);
    const body = {password: 'replacement'};
    expect((await setPassword(server, user, body)).status).toBe(403);
    server.clock.advanceTime(14 * MINUTE_MS);
    expect((await setPassword(server, linkSession, body)).status).toBe(200);
    server.clock.advanceTime(MINUTE_MS);
    const {body: tokens} = await refreshSession(server, linkSession);
    expect((await setPassword(server, tokens, body)).status).toBe(403);
  });

  test('a password set by link works at once after ten wrong ones', async () => {
    const {email} = await server.createUser();
    const credentials = {email, password: 'replacement'};
    await Promise.all(Array.from({length: 10}, () => signIn(server, credentials)));
    expect((await signIn(server, credentials)).status).toBe(429);
    await setPassword(server, (await signInByLink(server, email)).body, credentials);
    expect((await signIn(server, credentials)).status).toBe(200);
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes, and a refresh replaces it', async () => {
    const user = await server.createUser();
    server.clock.advanceTime(14 * MINUTE_MS);
    expect((await getAccount(server, user)).id).toBe(user.id);
    server.clock.advanceTime(MINUTE_MS);
    expect(await getErrorCode(user)).toBe('invalidAccessToken');

    const {body: tokens} = await refreshSession(server, user);
    expect(tokens.refreshToken).not.toBe(user.refreshToken);
    expect((await getAccount(server, tokens)).id).toBe(user.id);
  });

  test('a refresh whose response was lost can be retried 30 hours later', async () => {
    const user = await server.createUser();
    await refreshSession(server, user);
    server.clock.advanceTime(30 * HOUR_MS);
    const {body: tokens} = await refreshSession(server, user);
    expect((await getAccount(server, tokens)).id).toBe(user.id);
    expect((await refreshSession(server, tokens)).status).toBe(200);
  });

  test('concurrent refreshes agree on one successor', async () => {
    const user = await server.createUser();
    const responses = await Promise.all([1, 2, 3, 4, 5].map(() => refreshSession(server, user)));
    expect(new Set(responses.map(({body}) => body.refreshToken)).size).toBe(1);
    expect((await refreshSession(server, responses[0].body)).status).toBe(200);
  });

  test('reusing a token after its successor was used ends that session only', async () => {
    const user = await server.createUser();
    const otherSession = await server.addUserSession(user);
    const {body: second} = await refreshSession(server, user);
    const {body: third} = await refreshSession(server, second);

    expect((await refreshSession(server, user)).status).toBe(401);
    expect((await refreshSession(server, third)).status).toBe(401);
    expect(await getErrorCode(third)).toBe('invalidAccessToken');
    expect((await refreshSession(server, otherSession)).status).toBe(200);
  });

  test('the 51st session ends the one that was refreshed longest ago', async () => {
    const activeUser = await server.createUser();
    const idleUser = await server.addUserSession(activeUser);
    server.clock.advanceTime(MINUTE_MS);
    await refreshSession(server, activeUser);
    for (let index = 0; index < 48; index++) await server.addUserSession(activeUser);
    expect(await getErrorCode(idleUser)).toBeUndefined();

    await server.addUserSession(activeUser);
    expect(await getErrorCode(idleUser)).toBe('invalidAccessToken');
    expect(await getErrorCode(activeUser)).toBeUndefined();
  });

  test('a session expires after a year without use, and pruning keeps only live rows', async () => {
    const idleUser = await server.createUser();
    const activeUser = await server.createUser();
    await requestMagicLinkToken(server, idleUser.email);
    server.clock.advanceTime(364 * DAY_MS);
    await refreshSession(server, activeUser);
    server.clock.advanceTime(2 * DAY_MS);
    expect((await refreshSession(server, idleUser)).status).toBe(401);

    await requestMagicLinkToken(server, activeUser.email);
    await pruneExpiredCredentials(server.context);
    expect(await server.queryRows('SELECT user_id FROM sessions')).toEqual([
      {user_id: activeUser.id},
    ]);
    expect(await server.queryRows('SELECT email FROM email_links')).toEqual([
      {email: activeUser.email},
    ]);
    // One counter for the IP address, one for the mailbox and one for the pair.
    expect(await server.queryRows('SELECT FROM attempt_counters')).toHaveLength(3);
  });
});
