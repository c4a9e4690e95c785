import {runWithErrorCode, wrapError} from '@ridgepace/shared';

/** A view of `keyValueStorage` that prefixes every key and stores JSON. */
export function createJsonStorage({keyValueStorage, logger}, prefix) {
  async function writeTexts(entries) {
    await runWithErrorCode('storageWriteFailed', () =>
      keyValueStorage.setMany(
        Object.fromEntries(entries.map(([key, text]) => [prefix + key, text])),
      ),
    );
  }

  const storage = {
    /** Resolves to one value per key: null if the key is absent, undefined if its JSON is invalid. */
    async readValues(keys) {
      if (keys.length === 0) return [];
      const texts = await keyValueStorage.getMany(keys.map(key => prefix + key));
      return keys.map(key => {
        try {
          return JSON.parse(texts[prefix + key]);
        } catch (error) {
          logger.logError('storage:read', wrapError('valueUnreadable', error));
          return undefined;
        }
      });
    },
    readValue: async key => (await storage.readValues([key]))[0],

    /** Writes all of `valuesByKey` in one transaction. */
    writeValues: valuesByKey =>
      writeTexts(Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)])),

    /** Copies the stored text without parsing it. A full disk is only logged. */
    async copyValue(sourceKey, targetKey) {
      const texts = await keyValueStorage.getMany([prefix + sourceKey]);
      await writeTexts([[targetKey, texts[prefix + sourceKey]]]).catch(
        logger.createErrorHandler('storage:copy'),
      );
    },
    async removeValues(keys) {
      if (keys.length > 0) await keyValueStorage.removeMany(keys.map(key => prefix + key));
    },
    /** Removes keys that are no longer read. Never rejects. */
    discardValues: keys =>
      storage.removeValues(keys).catch(logger.createErrorHandler('storage:discard')),
    async listKeys() {
      const keys = await keyValueStorage.getAllKeys();
      return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    },
    removeAllValues: async () => storage.removeValues(await storage.listKeys()),
    createScope: name => createJsonStorage({keyValueStorage, logger}, `${prefix}${name}/`),
  };
  return storage;
}
