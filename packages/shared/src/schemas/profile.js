import {z} from 'zod';
import {allowNull, clockTimeSchema, defineRecordType} from './common.js';

/** Each account has one profile record, under this id. */
export const PROFILE_ID = 'profile';

export const profileRecordTypes = {
  profile: defineRecordType({
    fields: {
      birthYear: allowNull(z.int().min(1900).max(2100)),
      sex: allowNull(z.enum(['female', 'male', 'other'])),
      units: z.enum(['km', 'mi']).default('km'),
      theme: z.enum(['system', 'light', 'dark']).default('system'),
      rankingOptIn: z.boolean().default(false),
      reminderTime: clockTimeSchema.default('07:00'),
    },
  }),
};
