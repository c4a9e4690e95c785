import {z} from 'zod';
import {HOUR_S} from '../calc/core/units.js';
import {allowNull, defineRecordType, terrainClassSchema} from './common.js';
import {RACE_LIMITS} from './races.js';

const MAX_FINISH_S = 30 * 24 * HOUR_S;

export const communityTimeSchema = z.strictObject({
  raceKey: z
    .string()
    .max(400)
    .regex(/^[\p{L}\p{M}\p{N}]+( [\p{L}\p{M}\p{N}]+)*:\d{4}$/u),
  finishS: z.int().min(1).max(MAX_FINISH_S),
  terrainClass: terrainClassSchema,
});

// These types share their id with the race.
export const rankingRecordTypes = {
  rankingEntry: defineRecordType({
    fields: {
      publicName: z.string().trim().min(1).max(RACE_LIMITS.maxNameLength),
      isUploaded: z.boolean().default(false),
    },
    parent: {type: 'race', field: 'id'},
  }),
  // The value that a phone of this account has uploaded. Like the server's row, it can outlive its race.
  rankedTime: defineRecordType({fields: {time: communityTimeSchema}}),
  // Never syncs, because `rowId` would link the community time to the account. It outlives its race
  // until the server's row is deleted.
  rankingUpload: defineRecordType({
    fields: {
      rowId: z.uuid(),
      isRequested: z.boolean(),
      sentTime: allowNull(communityTimeSchema),
    },
    isSynced: () => false,
  }),
};
