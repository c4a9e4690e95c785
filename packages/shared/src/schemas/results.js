import {z} from 'zod';
import {allowNull, defineRecordType, recordIdSchema} from './common.js';

export const resultRecordTypes = {
  // Shares its id with the race.
  raceResult: defineRecordType({
    fields: {
      finishS: allowNull(z.int().positive()),
      dnfKm: allowNull(z.number().nonnegative()),
      activityId: allowNull(recordIdSchema),
    },
    fieldGroups: [['finishS', 'dnfKm']],
    parent: {type: 'race', field: 'id'},
  }),
};
