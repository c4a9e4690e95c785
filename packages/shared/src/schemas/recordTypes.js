import {z} from 'zod';
import {activityRecordTypes} from './activities.js';
import {blobReferenceSchema, defineRecordType} from './common.js';
import {packingRecordTypes} from './packing.js';
import {passageRecordTypes} from './passages.js';
import {profileRecordTypes} from './profile.js';
import {raceCacheRecordTypes} from './raceConditions.js';
import {racePlanRecordTypes} from './racePlan.js';
import {raceRecordTypes} from './races.js';
import {rankingRecordTypes} from './ranking.js';
import {resultRecordTypes} from './results.js';
import {sharingRecordTypes} from './sharing.js';
import {trainingRecordTypes} from './training.js';

export const recordTypes = {
  // Small per-device state, such as the sync cursor, addressed by name.
  localValue: defineRecordType({fields: {value: z.unknown()}, isSynced: () => false}),
  ...profileRecordTypes,
  ...activityRecordTypes,
  ...raceRecordTypes,
  ...raceCacheRecordTypes,
  ...racePlanRecordTypes,
  ...packingRecordTypes,
  ...passageRecordTypes,
  ...resultRecordTypes,
  ...rankingRecordTypes,
  ...sharingRecordTypes,
  ...trainingRecordTypes,
};

/** Blobs are recognised by their shape, so that those in a later version's fields are kept too. */
export const listBlobFieldNames = record =>
  Object.keys(record ?? {}).filter(
    name => record[name]?.chunkCount && z.validate(blobReferenceSchema, record[name]),
  );

export const listBlobReferences = record => listBlobFieldNames(record).map(name => record[name]);

/** `{type, id}` of the record's parent, or null. */
export function getParentRef(type, record) {
  const {parent} = recordTypes[type];
  return parent && record && {type: parent.type, id: record[parent.field]};
}

/** Whether this version can read the change, a record or a tombstone, and it is of a kind that syncs. */
export function isValidChange({type, id, record}) {
  if (!Object.hasOwn(recordTypes, type)) return false;
  const {schema, isSynced} = recordTypes[type];
  return record === null || (record.id === id && z.validate(schema, record) && isSynced(record));
}
