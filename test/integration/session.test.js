import {afterAll, beforeAll, describe, expect, test, vi} from 'vitest';
import {DAY_MS, HOUR_MS, accountEndpoints} from '@ridgepace/shared';
import {generateEmail, requestMagicLinkToken} from '../../server/test/account/accountRequests.js';
import {buildRace} from '../builders/records.js';
import {launchProxiedPhone} from '../support/launchProxiedPhone.js';
import {startTestServer} from '../support/startTestServer.js';

const REFRESH_LINE = 'POST /api/auth/refresh';
const POLL_OPTIONS = {timeout: 30_000, interval: 10};

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** The launch's own requests use a valid token, so that only the test triggers a refresh. */
async function launchSyncedPhone(options) {
  const phone = await launchProxiedPhone({server, ...options});
  await phone.runtime.sync.syncNow();
  return phone;
}

const getSessionState = phone => phone.getApplication().session.store.getState();
const fetchAccount = phone =>
  phone.getApplication().session.api.callEndpoint(accountEndpoints.getAccount);
const endServerSessions = ({user}) =>
  server.queryRows('DELETE FROM sessions WHERE user_id = $1', [user.id]);
const listStoredKeys = phone => phone.services.keyValueStorage.getAllKeys();
const waitForStatus = (phone, status) =>
  expect.poll(() => getSessionState(phone).status, POLL_OPTIONS).toBe(status);

/** Resolves to the new runtime. */
async function signIn(phone, {email, password}) {
  const application = phone.getApplication();
  await application.account.signIn({email, password});
  await application.start();
  return application.store.getState().runtime;
}

describe('refresh', () => {
  test('concurrent requests with an expired token share one refresh', async () => {
    const phone = await launchSyncedPhone();
    server.clock.advanceTime(HOUR_MS);
    const accounts = await Promise.all([1, 2, 3, 4, 5].map(() => fetchAccount(phone)));
    expect(accounts.map(account => account.id)).toEqual(Array(5).fill(phone.user.id));
    expect(phone.proxy.countRequests(REFRESH_LINE)).toBe(1);
  });

  test.each([500, 503, 429, 200, 'dropRequest', 'dropResponse'])(
    'a refresh that meets %s keeps the session, also after a restart a day later',
    async fault => {
      const phone = await launchSyncedPhone();
      phone.proxy.faults.set(REFRESH_LINE, fault);
      server.clock.advanceTime(HOUR_MS);
      await expect(fetchAccount(phone)).rejects.toMatchObject({name: 'CodedError'});

      server.clock.advanceTime(DAY_MS);
      phone.proxy.faults.clear();
      await phone.restartApp();
      expect((await fetchAccount(phone)).id).toBe(phone.user.id);
    },
  );

  test('a keychain read error fails the request but keeps the session', async () => {
    const phone = await launchSyncedPhone();
    const readSecret = vi.spyOn(phone.services.secureStorage, 'readSecret');
    readSecret.mockRejectedValue(new Error('User interaction is not allowed.'));
    await phone.restartApp();
    await expect(fetchAccount(phone)).rejects.toMatchObject({code: 'secureStorageUnavailable'});
    readSecret.mockRestore();
    expect((await fetchAccount(phone)).id).toBe(phone.user.id);
  });

  test('failed keychain writes do not leave a reused token for the next launch', async () => {
    const phone = await launchSyncedPhone();
    vi.spyOn(phone.services.secureStorage, 'writeSecret').mockRejectedValue(new Error('No space.'));
    for (let index = 0; index < 3; index++) {
      server.clock.advanceTime(HOUR_MS);
      await fetchAccount(phone);
    }
    await phone.restartApp();
    expect((await fetchAccount(phone)).id).toBe(phone.user.id);
  });

  test('a refused refresh signs out, and unsynced records sync after the next sign-in', async () => {
    const phone = await launchSyncedPhone();
    await endServerSessions(phone);
    await phone.runtime.database.saveRecord('race', buildRace({id: 'unsynced'}));
    await expect(fetchAccount(phone)).rejects.toMatchObject({code: 'sessionEnded'});
    await waitForStatus(phone, 'signedOut');
    expect(phone.proxy.countRequests(REFRESH_LINE)).toBe(1);
    expect(getSessionState(phone).endedSession).toEqual({
      reason: 'expired',
      email: phone.user.email,
    });

    await (await signIn(phone, phone.user)).sync.syncNow();
    const sql = "SELECT id FROM sync_records WHERE user_id = $1 AND type = 'race'";
    expect(await server.queryRows(sql, [phone.user.id])).toEqual([{id: 'unsynced'}]);
  });

  test('a deferral postpones a refusal and blocks sign-out and deletion', async () => {
    const phone = await launchSyncedPhone();
    const {session, account} = phone.getApplication();
    const releaseDeferral = session.deferSignOut();
    await expect(account.deleteAccount()).rejects.toMatchObject({code: 'signOutDeferred'});
    await endServerSessions(phone);
    await expect(fetchAccount(phone)).rejects.toMatchObject({code: 'sessionEnded'});
    await expect(account.signOut()).rejects.toMatchObject({code: 'signOutDeferred'});
    expect(getSessionState(phone).status).toBe('signedIn');

    releaseDeferral();
    await waitForStatus(phone, 'signedOut');
  });
});

describe('sign-out', () => {
  test('it ends the session on the server, and the next account sees nothing', async () => {
    const phone = await launchSyncedPhone({records: [{type: 'race', fields: buildRace()}]});
    const {notificationScheduler, secureStorage} = phone.services;
    const timeMs = server.clock.getNowMs() + DAY_MS;
    await notificationScheduler.scheduleNotification({id: 'race', title: 'Ridge 50K', timeMs});
    await phone.getApplication().account.signOut();
    expect(await secureStorage.readSecret()).toBeNull();
    const countSessions = async () =>
      (await server.queryRows('SELECT FROM sessions WHERE user_id = $1', [phone.user.id])).length;
    await expect.poll(countSessions, POLL_OPTIONS).toBe(0);

    const runtime = await signIn(phone, await server.createUser());
    await runtime.sync.syncNow();
    expect(runtime.database.listRecords('race')).toEqual([]);
    expect(await notificationScheduler.listScheduled()).toEqual([]);
  });

  test('it works offline on a full disk', async () => {
    const phone = await launchSyncedPhone();
    phone.proxy.faults.set('', 'dropRequest');
    phone.services.keyValueStorage.writeError = new Error('No space.');
    await phone.getApplication().account.signOut();
    await phone.restartApp();
    expect(getSessionState(phone).status).toBe('signedOut');
  });
});

describe('account deletion', () => {
  const records = [{type: 'race', fields: buildRace({id: 'kept'})}];

  test('it leaves only the format version on the phone', async () => {
    const phone = await launchSyncedPhone({records});
    await phone.getApplication().account.deleteAccount();
    await expect.poll(() => listStoredKeys(phone), POLL_OPTIONS).toEqual(['device/formatVersion']);
  });

  test('after a lost response, the next launch erases the phone', async () => {
    const phone = await launchSyncedPhone({records});
    phone.proxy.faults.set('DELETE /api/account', 'dropResponse');
    const deletion = phone.getApplication().account.deleteAccount();
    await expect(deletion).rejects.toMatchObject({code: 'network'});
    await phone.restartApp();
    await expect.poll(() => listStoredKeys(phone), POLL_OPTIONS).toEqual(['device/formatVersion']);
  });

  test('after a lost request, a later sign-out by the server erases nothing', async () => {
    const phone = await launchSyncedPhone({records});
    const {account} = phone.getApplication();
    phone.proxy.faults.set('DELETE /api/account', 'dropRequest');
    await expect(account.deleteAccount()).rejects.toMatchObject({code: 'network'});

    await endServerSessions(phone);
    await expect(fetchAccount(phone)).rejects.toMatchObject({code: 'sessionEnded'});
    await waitForStatus(phone, 'signedOut');
    await phone.restartApp();
    expect(await listStoredKeys(phone)).toContain(`user/${phone.user.id}/record/race/kept`);
  });
});

test('a confirmation link opened while signed out is applied after the password sign-in', async () => {
  const user = await server.createUser({isEmailConfirmed: false});
  const phone = await launchProxiedPhone({server, user});
  const {account} = phone.getApplication();
  await account.sendConfirmationLink(user.email);
  const {token} = await server.mail.takeMessage(user.email);
  await account.signOut();

  expect(await account.openEmailLink({purpose: 'confirm-email', token})).toBe('signInRequired');
  await signIn(phone, user);
  expect(getSessionState(phone).user).toMatchObject({isEmailConfirmed: true, hasPassword: true});
});

test.each([
  ['signUp', 'signIn'],
  ['signUp', 'openEmailLink'],
  ['openEmailLink', 'openEmailLink'],
])('after a lost response to %s, %s starts onboarding, once', async (firstAction, nextAction) => {
  const phone = await launchSyncedPhone();
  const {account} = phone.getApplication();
  const email = generateEmail();
  const runAction = async name =>
    account[name](
      name === 'openEmailLink'
        ? {purpose: 'sign-in', token: await requestMagicLinkToken(server, email)}
        : {email, password: 'sign-up-password'},
    );
  await account.signOut();
  phone.proxy.faults.set('POST /api/auth/', 'dropResponse');
  await expect(runAction(firstAction)).rejects.toMatchObject({code: 'network'});
  await server.mail.takeMessage(email);
  phone.proxy.faults.clear();

  await runAction(nextAction);
  expect(getSessionState(phone).needsOnboarding).toBe(true);
  await fetchAccount(phone);
  await account.signOut();
  await runAction(nextAction);
  expect(getSessionState(phone).needsOnboarding).toBe(false);
});
