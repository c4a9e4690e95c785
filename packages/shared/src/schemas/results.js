import {z} from 'zod';
import {
  allowNull,
  calendarDateSchema,
  defineRecordType,
  recordIdSchema,
  timestampSchema,
} from './common.js';

export const DNF_REASONS = ['injury', 'stomach', 'exhaustion', 'cutoff', 'weather', 'other'];
export const MAX_MENTAL_NOTE_LENGTH = 500;

const ratingSchema = z.int().min(1).max(5);
const temperatureSampleSchema = z.object({
  timeMs: z.number(),
  temperatureC: z.number(),
});

export const resultRecordTypes = {
  // Shares its id with the race. Either `finishS` or `dnfKm` is set.
  raceResult: defineRecordType({
    fields: {
      finishS: allowNull(z.int().positive()),
      dnfKm: allowNull(z.number().nonnegative()),
      dnfElapsedS: allowNull(z.int().nonnegative()),
      dnfReason: allowNull(z.enum(DNF_REASONS)),
      activityId: allowNull(recordIdSchema),
      // Gels, or portions of food of the same size, that the runner reports having eaten.
      reportedGelCount: allowNull(z.number().nonnegative()),
      // The forecast along the course, copied from the phone's cache, which does not sync.
      temperatures: z.array(temperatureSampleSchema).default([]),
    },
    fieldGroups: [['finishS', 'dnfKm', 'dnfElapsedS', 'dnfReason']],
    parent: {type: 'race', field: 'id'},
  }),
  // An entry outlives its race, so `raceId` is not a parent reference.
  mentalEntry: defineRecordType({
    fields: {
      date: calendarDateSchema,
      mood: ratingSchema,
      confidence: ratingSchema,
      note: z.string().max(MAX_MENTAL_NOTE_LENGTH).default(''),
      raceId: allowNull(recordIdSchema),
      createdAt: allowNull(timestampSchema),
    },
  }),
  // Its id is the goal's code. A locked goal has no record.
  goal: defineRecordType({fields: {unlockedAt: timestampSchema}}),
};
