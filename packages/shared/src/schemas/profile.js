import {z} from 'zod';
import {allowNull, clockTimeSchema, defineRecordType} from './common.js';

/** Each account has one profile record, under this id. */
export const PROFILE_ID = 'profile';
export const SEXES = ['female', 'male', 'other'];
export const PREFERENCE_VALUES = {units: ['km', 'mi'], theme: ['system', 'light', 'dark']};

export const profileRecordTypes = {
  profile: defineRecordType({
    fields: {
      birthYear: allowNull(z.int().min(1900).max(2100)),
      sex: allowNull(z.enum(SEXES)),
      units: z.enum(PREFERENCE_VALUES.units).default('km'),
      theme: z.enum(PREFERENCE_VALUES.theme).default('system'),
      rankingOptIn: z.boolean().default(false),
      reminderTime: clockTimeSchema.default('07:00'),
    },
  }),
};
