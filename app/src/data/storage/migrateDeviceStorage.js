import {createJsonStorage} from './createJsonStorage.js';
import {migrateStorage} from './migrateStorage.js';

/** Lists the accounts of a store that has no such list. Only a confirmed account has a sync cursor. */
async function addAccountList(storage, keyValueStorage) {
  if (await storage.readValue('accounts')) return {};
  const keys = await keyValueStorage.getAllKeys();
  const accounts = keys
    .flatMap(key => key.match(/^user\/([^/]+)\/formatVersion$/)?.[1] ?? [])
    .map(id => ({
      id,
      email: null,
      isEmailConfirmed: keys.includes(`user/${id}/record/localValue/syncCursor`),
    }));
  return {accounts};
}

/** Upgrades the values that belong to no account, and resolves to their storage. */
export async function migrateDeviceStorage(services) {
  const storage = createJsonStorage(services, 'device/');
  // Format 1 stored no version.
  if (!(await storage.readValue('formatVersion'))) await storage.writeValues({formatVersion: 1});
  await migrateStorage(storage, [() => addAccountList(storage, services.keyValueStorage)]);
  return storage;
}
