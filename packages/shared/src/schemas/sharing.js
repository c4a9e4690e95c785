import {z} from 'zod';
import {defineRecordType} from './common.js';

const parent = {type: 'race', field: 'id'};

// Both share their id with the race.
export const sharingRecordTypes = {
  sharingSettings: defineRecordType({fields: {isUntilFinish: z.boolean().default(false)}, parent}),
  // The runner abandoned the live race. Unlike a result, it affects only the race's links.
  withdrawal: defineRecordType({fields: {timeMs: z.number().nonnegative()}, parent}),
};
