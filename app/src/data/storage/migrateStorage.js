import {CodedError} from '@ridgepace/shared';

const VERSION_KEY = 'formatVersion';

/**
 * `migrations[n]` upgrades format n + 1 to n + 2. It reads from `storage` and resolves to the values to
 * write, which are committed together with the new version.
 */
export async function migrateStorage(storage, migrations) {
  const currentVersion = migrations.length + 1;
  const storedVersion = await storage.readValue(VERSION_KEY);
  if (storedVersion === null) return storage.writeValues({[VERSION_KEY]: currentVersion});
  if (storedVersion > currentVersion) {
    throw new CodedError(
      'storageTooNew',
      `Stored format ${storedVersion} is newer than supported format ${currentVersion}.`,
    );
  }
  for (let version = storedVersion; version < currentVersion; version++) {
    await storage.writeValues({
      ...(await migrations[version - 1](storage)),
      [VERSION_KEY]: version + 1,
    });
  }
}
