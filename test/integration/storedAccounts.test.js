import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {DAY_MS, accountEndpoints, authEndpoints} from '@ridgepace/shared';
import {pruneExpiredCredentials} from '../../server/src/services/account/pruneExpiredCredentials.js';
import {
  generateEmail,
  redeemDeletionLink,
  requestDeletionToken,
  requestMagicLinkToken,
  signInByLink,
} from '../../server/test/account/accountRequests.js';
import {buildRace} from '../builders/records.js';
import {backUpDatabase} from '../support/backUpDatabase.js';
import {createSyncDevice} from '../support/createSyncDevice.js';
import {launchProxiedPhone} from '../support/launchProxiedPhone.js';
import {startTestServer} from '../support/startTestServer.js';

const POLL_OPTIONS = {timeout: 30_000, interval: 10};
const RECORDS = [{type: 'race', fields: buildRace({id: 'race'}), blobs: {course: 'line'}}];

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function launchAccountPhone(userOptions) {
  const user = await server.createUser(userOptions);
  const phone = await launchProxiedPhone({server, user, records: RECORDS});
  await phone.runtime.sync.syncNow();
  const {entries} = phone.services.keyValueStorage;
  const {getApplication} = phone;

  async function checkAccounts() {
    await getApplication().start();
    await getApplication().storedAccounts.checkAccounts();
  }

  return Object.assign(phone, {
    entries,
    checkAccounts,
    hasRace: () => entries.has(`user/${user.id}/record/race/race`),
    getSession: () => getApplication().session.store.getState(),
    getRuntime: () => getApplication().store.getState().runtime,
    getTransferSource: () => getApplication().storedAccounts.store.getState().transferSource,
    transferRecords: password => getApplication().storedAccounts.transferRecords(password),
    async waitForSignOut() {
      getApplication().handleForeground();
      await expect.poll(() => phone.getSession().status, POLL_OPTIONS).toBe('signedOut');
      await checkAccounts();
    },
    async signInByLink(email) {
      const token = await requestMagicLinkToken(server, email);
      await getApplication().account.openEmailLink({purpose: 'sign-in', token});
      await checkAccounts();
    },
    signOut: () => getApplication().account.signOut(),
  });
}

const deleteAccount = async user =>
  server.callEndpoint(accountEndpoints.deleteAccount, {user: await server.addUserSession(user)});

async function expectBackedUpCourse(phone) {
  await phone.getRuntime().sync.syncNow();
  const user = await server.addUserSession(phone.getSession().user);
  const {database, runSync} = await createSyncDevice(server, user);
  await runSync();
  expect(await database.readBlob(database.getRecord('race', 'race').course)).toBe('line');
}

describe('a deletion on another phone', () => {
  test.each([true, false])('leaves no data (isEmailConfirmed: %s)', async isEmailConfirmed => {
    const phone = await launchAccountPhone({isEmailConfirmed});
    await deleteAccount(phone.user);
    await phone.waitForSignOut();
    await expect
      .poll(() => [...phone.entries.keys()], POLL_OPTIONS)
      .toEqual(['device/formatVersion']);
    expect(phone.getSession().endedSession.reason).toBe('deleted');
  });

  test('erases a signed-out account of a store without the registry, and no other', async () => {
    const phone = await launchAccountPhone();
    await phone.signOut();
    await phone.signInByLink(generateEmail());
    await phone.getRuntime().database.saveRecord('race', buildRace({id: 'other'}));
    await phone.stopApp();
    phone.entries.delete('device/accounts');
    phone.entries.delete('device/formatVersion');
    await deleteAccount(phone.user);

    await phone.restartApp();
    await expect
      .poll(() => [...phone.entries].join().includes(phone.user.id), POLL_OPTIONS)
      .toBe(false);
    await phone.restartApp();
    expect(phone.runtime.database.getRecord('race', 'other')).not.toBeNull();
    expect(phone.entries.get('device/formatVersion')).toBe('2');
  });

  test('waits for the end of a recording', async () => {
    const phone = await launchAccountPhone();
    const releaseDeferral = phone.getApplication().session.deferSignOut();
    await deleteAccount(phone.user);
    await phone.runtime.sync.syncNow();
    expect(phone.runtime.sync.store.getState().error.code).toBe('sessionEnded');
    await phone.checkAccounts();
    expect(phone.hasRace()).toBe(true);

    releaseDeferral();
    await expect.poll(phone.hasRace, POLL_OPTIONS).toBe(false);
  });

  test.each([200, 401, 404, 'dropResponse'])('is not inferred from the answer %s', async fault => {
    const phone = await launchAccountPhone();
    phone.proxy.faults.set('POST /api/auth/account-status', fault);
    await deleteAccount(phone.user);
    await phone.waitForSignOut();
    expect(phone.hasRace()).toBe(true);

    phone.proxy.faults.clear();
    phone.getApplication().handleForeground();
    await expect.poll(phone.hasRace, POLL_OPTIONS).toBe(false);
  });
});

test('an account that a restore lost keeps its records, for the same address only', async () => {
  const restoreDatabase = await backUpDatabase(server);
  const phone = await launchAccountPhone();
  await phone.stopApp();
  await restoreDatabase();
  await phone.restartApp();
  await phone.waitForSignOut();
  await phone.signInByLink(generateEmail());
  expect(phone.getTransferSource()).toBeNull();

  await phone.signOut();
  await phone.signInByLink(phone.user.email);
  await phone.transferRecords();
  await expectBackedUpCourse(phone);
});

describe('a mistyped address', () => {
  const claimAccount = user => signInByLink(server, user.email);

  /** Resolves to the creator's phone, signed in to a new account. */
  async function launchCreatorPhone(runStrangerAction = claimAccount) {
    const phone = await launchAccountPhone({isEmailConfirmed: false});
    await runStrangerAction(phone.user);
    await phone.waitForSignOut();
    await phone.signInByLink(generateEmail());
    return phone;
  }

  test.each([
    ['signs in', claimAccount],
    [
      'signs in and deletes the account',
      user => claimAccount(user).then(() => deleteAccount(user)),
    ],
    [
      'uses a deletion link',
      async ({email}) => redeemDeletionLink(server, await requestDeletionToken(server, email)),
    ],
  ])(
    'after a stranger %s, only the old password moves the records',
    async (_, runStrangerAction) => {
      const phone = await launchCreatorPhone(runStrangerAction);
      await expect(phone.transferRecords('wrong')).rejects.toMatchObject({
        code: 'invalidCredentials',
      });
      expect(phone.getRuntime().database.listRecords('race')).toEqual([]);

      await phone.transferRecords(phone.user.password);
      await expectBackedUpCourse(phone);
      expect([phone.hasRace(), phone.getTransferSource()]).toEqual([false, null]);
      const sql = 'SELECT FROM sync_records WHERE user_id = $1';
      expect(await server.queryRows(sql, [phone.user.id])).toEqual([]);
    },
  );

  test.each([
    {isDeleted: true, dayCount: 0, isTransferable: true, expectedReason: 'deleted'},
    {isDeleted: false, dayCount: 366, isTransferable: false, expectedReason: undefined},
  ])(
    'the records can be erased while signed out: %j',
    async ({dayCount, expectedReason, ...source}) => {
      const phone = await launchAccountPhone({isEmailConfirmed: false});
      await claimAccount(phone.user);
      if (source.isDeleted) await deleteAccount(phone.user);
      server.clock.advanceTime(dayCount * DAY_MS);
      await pruneExpiredCredentials(server.context);
      await phone.waitForSignOut();
      expect(phone.getTransferSource()).toMatchObject(source);

      await phone.getApplication().storedAccounts.eraseRecords(phone.getTransferSource());
      await phone.checkAccounts();
      expect([...phone.entries].join()).not.toContain(phone.user.id);
      expect([...phone.entries].join()).not.toContain(phone.user.email);
      expect(phone.getSession().endedSession?.reason).toBe(expectedReason);
    },
  );

  test('a transfer is refused during a recording, and survives a full disk', async () => {
    const phone = await launchCreatorPhone();
    const transferRecords = () => phone.transferRecords(phone.user.password);
    const releaseDeferral = phone.getApplication().session.deferSignOut();
    await expect(transferRecords()).rejects.toMatchObject({code: 'signOutDeferred'});
    releaseDeferral();

    phone.services.keyValueStorage.writeError = new Error('No space.');
    await expect(transferRecords()).rejects.toMatchObject({code: 'storageWriteFailed'});
    phone.services.keyValueStorage.writeError = null;
    await transferRecords();
    await expectBackedUpCourse(phone);
  });

  test("the creator's password does not open the claimant's records", async () => {
    const phone = await launchAccountPhone({isEmailConfirmed: false});
    await phone.signOut();
    await phone.signInByLink(phone.user.email);
    await phone.signOut();
    await phone.signInByLink(generateEmail());
    expect(phone.getTransferSource()).toBeNull();

    await deleteAccount(phone.user);
    await phone.checkAccounts();
    expect(phone.hasRace()).toBe(false);
  });

  test('the old password allows ten attempts, and its hash is pruned after a year', async () => {
    const user = await server.createUser({isEmailConfirmed: false});
    await claimAccount(user);
    const verifyPassword = async password =>
      (await server.callEndpoint(authEndpoints.verifyCreator, {body: {userId: user.id, password}}))
        .status;
    await Promise.all(Array(10).fill('wrong').map(verifyPassword));
    expect(await verifyPassword(user.password)).toBe(429);

    for (const [dayCount, expectedStatus] of [
      [364, 200],
      [1, 403],
    ]) {
      server.clock.advanceTime(dayCount * DAY_MS);
      await pruneExpiredCredentials(server.context);
      expect(await verifyPassword(user.password)).toBe(expectedStatus);
    }
  });
});
