import {createJsonStorage} from './createJsonStorage.js';

const STORAGE_KEY = 'accounts';

/** The `{id, email, isEmailConfirmed}` of each account with records on this phone, latest last. */
export function createAccountRegistry(services) {
  const storage = createJsonStorage(services, 'device/');

  /** For a store without the list. Only a confirmed account can have a sync cursor. */
  async function scanAccounts() {
    const keys = await services.keyValueStorage.getAllKeys();
    return keys
      .flatMap(key => key.match(/^user\/([^/]+)\/formatVersion$/)?.[1] ?? [])
      .map(id => ({
        id,
        email: null,
        isEmailConfirmed: keys.includes(`user/${id}/record/localValue/syncCursor`),
      }));
  }

  const listAccounts = async () => (await storage.readValue(STORAGE_KEY)) ?? scanAccounts();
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
