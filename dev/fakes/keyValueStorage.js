const MAX_VALUE_BYTES = 256 * 1024;

/** In-memory AsyncStorage 3 instance. It refuses a value above 256 KB, the storage format's limit. */
export function createFakeKeyValueStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const storage = {
    entries,
    /** While set, `setMany` rejects with this error and stores nothing. */
    writeError: null,
    /** `setMany` rejects if it would add more characters than this. */
    freeBytes: Infinity,
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    async setMany(values) {
      if (storage.writeError) throw storage.writeError;
      let {freeBytes} = storage;
      for (const [key, value] of Object.entries(values)) {
        freeBytes -= value.length - (entries.get(key)?.length ?? 0);
        if (
          value.length * 3 > MAX_VALUE_BYTES &&
          new TextEncoder().encode(value).length > MAX_VALUE_BYTES
        ) {
          throw new Error(`Value of key "${key}" exceeds ${MAX_VALUE_BYTES} bytes.`);
        }
      }
      if (freeBytes < 0) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      storage.freeBytes = freeBytes;
      for (const [key, value] of Object.entries(values)) entries.set(key, value);
    },
    async removeMany(keys) {
      for (const key of keys) {
        storage.freeBytes += entries.get(key)?.length ?? 0;
        entries.delete(key);
      }
    },
  };
  return storage;
}
