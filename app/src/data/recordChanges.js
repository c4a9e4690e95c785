import {memoizeByIdentity} from '@ridgepace/shared';

const hasChangedType = (types, records, previousRecords) =>
  types.some(type => records[type] !== previousRecords[type]);

/** Calls `listener` after each change to a record of one of `types`. Returns the unsubscribe function. */
export function subscribeToRecords(database, types, listener) {
  return database.store.subscribe(({records}, previous) => {
    if (hasChangedType(types, records, previous.records)) listener();
  });
}

/**
 * Memoises `computeValue(database, parameter)`. The result is referentially stable until `parameter` or
 * a record of one of `types` changes.
 */
export function memoizeByRecords(types, computeValue) {
  const getCache = memoizeByIdentity(() => ({records: {}}));
  return function getValue(database, parameter) {
    const {records} = database.store.getState();
    const cache = getCache(database);
    if (cache.parameter !== parameter || hasChangedType(types, records, cache.records)) {
      Object.assign(cache, {records, parameter, value: computeValue(database, parameter)});
    }
    return cache.value;
  };
}

/** Like `memoizeByRecords`, with one value per race. */
export function memoizeByRace(types, computeValue) {
  const getCache = memoizeByRecords(types, () => new Map());
  return function getValue(database, raceId) {
    const cache = getCache(database);
    if (!cache.has(raceId)) cache.set(raceId, computeValue(database, raceId));
    return cache.get(raceId);
  };
}
