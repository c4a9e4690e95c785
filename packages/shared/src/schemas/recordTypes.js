import {z} from 'zod';
import {activityRecordTypes} from './activities.js';
import {defineRecordType} from './common.js';
import {profileRecordTypes} from './profile.js';
import {racePlanRecordTypes} from './racePlan.js';
import {raceRecordTypes} from './races.js';
import {rankingRecordTypes} from './ranking.js';
import {resultRecordTypes} from './results.js';
import {trainingRecordTypes} from './training.js';

export const recordTypes = {
  // Small per-device state, such as the sync cursor, addressed by name.
  localValue: defineRecordType({fields: {value: z.unknown()}, isSynced: () => false}),
  ...profileRecordTypes,
  ...activityRecordTypes,
  ...raceRecordTypes,
  ...racePlanRecordTypes,
  ...resultRecordTypes,
  ...rankingRecordTypes,
  ...trainingRecordTypes,
};

export function listBlobReferences(type, record) {
  return (record && recordTypes[type]?.blobFields.map(name => record[name]).filter(Boolean)) ?? [];
}

/** Returns the change's validated record, null for a tombstone, or undefined if it must not sync. */
export function parseSyncedRecord({type, id, record}) {
  if (!Object.hasOwn(recordTypes, type)) return undefined;
  if (record === null) return null;
  const {schema, isSynced} = recordTypes[type];
  const parsedRecord = schema.safeParse(record).data;
  return parsedRecord?.id === id && isSynced(parsedRecord) ? parsedRecord : undefined;
}
