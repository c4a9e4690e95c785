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
