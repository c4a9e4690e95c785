/** Calls `computeValue(key)` once for each object `key`, and keeps the result for as long as the key lives. */
export function memoizeByIdentity(computeValue) {
  const valuesByKey = new WeakMap();
  return function getValue(key) {
    let value = valuesByKey.get(key);
    if (value === undefined) valuesByKey.set(key, (value = computeValue(key)));
    return value;
  };
}
