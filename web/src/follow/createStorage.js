/**
 * JSON values in `getWebStorage()`. A browser that blocks site data, or has no room, throws on its use;
 * such a value then lasts until reload.
 */
export function createStorage(getWebStorage) {
  const unsavedValues = new Map();

  function runOrDefault(operation, defaultValue) {
    try {
      return operation(getWebStorage());
    } catch {
      return defaultValue;
    }
  }

  return {
    listKeys: () => runOrDefault(Object.keys, []),
    isPersisted: key => !unsavedValues.has(key),
    readValue: key =>
      unsavedValues.has(key)
        ? unsavedValues.get(key)
        : runOrDefault(storage => JSON.parse(storage.getItem(key)), null),
    /** Null removes the value. */
    writeValue(key, value) {
      unsavedValues.set(key, value);
      runOrDefault(storage => {
        if (value === null) storage.removeItem(key);
        else storage.setItem(key, JSON.stringify(value));
        unsavedValues.delete(key);
      });
    },
  };
}
