import {createSerialQueue} from '../../lib/createSerialQueue.js';
import {migrateDeviceStorage} from './migrateDeviceStorage.js';

const STORAGE_KEY = 'accounts';

/** The `{id, email, isEmailConfirmed}` of each account with records on this phone, latest last. */
export function createAccountRegistry(services) {
  const enqueueMigration = createSerialQueue();
  let storage = null;

  // The migration runs on first use, so that a full disk delays it without preventing the launch.
  async function listAccounts() {
    storage ??= await enqueueMigration(() => migrateDeviceStorage(services));
    return (await storage.readValue(STORAGE_KEY)) ?? [];
  }

  const listAccountsExcept = async userId =>
    (await listAccounts()).filter(account => account.id !== userId);

  return {
    listAccountsExcept,
    async saveAccount({id, email, isEmailConfirmed}) {
      const accounts = [...(await listAccountsExcept(id)), {id, email, isEmailConfirmed}];
      await storage.writeValues({[STORAGE_KEY]: accounts});
    },
    async removeAccount(userId) {
      const accounts = await listAccountsExcept(userId);
      if (accounts.length > 0) await storage.writeValues({[STORAGE_KEY]: accounts});
      else await storage.removeValues([STORAGE_KEY]);
    },
  };
}
