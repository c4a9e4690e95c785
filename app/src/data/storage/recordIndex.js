// The index lists record ids in buckets, so that launch needs no scan of all keys. A partitioned type
// has one bucket per month; other types are hashed into a fixed number of buckets.
import {RECORD_KEY_PREFIX, readStoredRecords, storedTypes} from './storedRecords.js';

const ROOT_KEY = 'index';
const HASH_BUCKET_COUNT = 8;

function hashId(id) {
  let hash = 0;
  for (let index = 0; index < id.length; index++) hash += id.charCodeAt(index);
  return hash % HASH_BUCKET_COUNT;
}

const getBucketKey = (type, record) =>
  `${ROOT_KEY}/${type}/${storedTypes[type].getPartition?.(record) ?? hashId(record.id)}`;

async function rebuildIndex(storage) {
  const recordRefs = (await storage.listKeys())
    .filter(key => key.startsWith(RECORD_KEY_PREFIX))
    .map(key => key.split('/'))
    .map(([, type, id]) => ({type, id}))
    .filter(({type}) => storedTypes[type]);
  const buckets = {};
  for (const {type, id, record} of await readStoredRecords(storage, recordRefs)) {
    if (record) (buckets[getBucketKey(type, record)] ??= []).push(id);
  }
  await storage.writeValues({...buckets, [ROOT_KEY]: Object.keys(buckets)});
}

/** Reads the buckets whose key satisfies `isSelected`, rebuilding a missing or damaged index first. */
async function readBuckets(storage, isSelected) {
  const bucketKeys = await storage.readValue(ROOT_KEY);
  if (Array.isArray(bucketKeys)) {
    const selectedKeys = bucketKeys.filter(isSelected);
    const idLists = await storage.readValues(selectedKeys);
    if (idLists.every(Array.isArray)) {
      return {
        bucketKeys,
        buckets: new Map(selectedKeys.map((key, index) => [key, idLists[index]])),
      };
    }
  }
  await rebuildIndex(storage);
  return readBuckets(storage, isSelected);
}

/** Lists `{type, id}` for the buckets that satisfy `isSelected(type, partition)`. */
export async function listIndexedRefs(storage, isSelected) {
  const {buckets} = await readBuckets(storage, key => isSelected(...key.split('/').slice(1)));
  return [...buckets].flatMap(([key, ids]) => {
    const type = key.split('/')[1];
    return ids.map(id => ({type, id}));
  });
}

/** Resolves to the index values to write with `changes`, each `{type, id, previous, record}`. */
export async function buildIndexUpdates(storage, changes) {
  const moves = changes
    .map(({type, id, previous, record}) => ({
      id,
      fromKey: previous && getBucketKey(type, previous),
      toKey: record && getBucketKey(type, record),
    }))
    .filter(move => move.fromKey !== move.toKey);
  if (moves.length === 0) return {};

  const touchedKeys = new Set(moves.flatMap(move => [move.fromKey, move.toKey]).filter(Boolean));
  const {bucketKeys, buckets} = await readBuckets(storage, key => touchedKeys.has(key));
  const idSets = new Map([...touchedKeys].map(key => [key, new Set(buckets.get(key))]));
  for (const {id, fromKey, toKey} of moves) {
    idSets.get(fromKey)?.delete(id);
    idSets.get(toKey)?.add(id);
  }
  return {
    ...Object.fromEntries([...idSets].map(([key, ids]) => [key, [...ids]])),
    [ROOT_KEY]: [...new Set([...bucketKeys, ...touchedKeys])],
  };
}
