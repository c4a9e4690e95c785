import {z} from 'zod';
import {
  allowNull,
  calendarDateSchema,
  defineRecordType,
  recordIdSchema,
  timestampSchema,
} from './common.js';
import {RACE_PLAN_LIMITS} from './racePlan.js';

export const DNF_REASONS = ['injury', 'stomach', 'exhaustion', 'cutoff', 'weather', 'other'];
export const MAX_MENTAL_NOTE_LENGTH = 500;
export const RESULT_LIMITS = {maxExtraActivityCount: 9, maxOfficialSplitCount: 200};

const stationNameSchema = allowNull(z.string().max(RACE_PLAN_LIMITS.maxCheckpointNameLength));
const shareSchema = z.number().min(0).max(1);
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
      // Further files of the race that `activityId` records in part.
      extraActivityIds: z
        .array(recordIdSchema)
        .max(RESULT_LIMITS.maxExtraActivityCount)
        .default([]),
      // A fitting recording that the runner chose not to link, and that is not offered again.
      declinedActivityId: allowNull(recordIdSchema),
      // From `readSplitsTable`. A split is at its checkpoint or, without one, at `distanceShare`.
      officialSplits: z
        .array(
          z.object({
            name: stationNameSchema,
            checkpointId: allowNull(recordIdSchema),
            distanceShare: z.number().gt(0).lt(1),
            elapsedS: z.number().positive(),
            departureS: allowNull(z.number().positive()),
          }),
        )
        .max(RESULT_LIMITS.maxOfficialSplitCount)
        .default([]),
      // Gels, or portions of food of the same size, that the runner reports having eaten.
      reportedGelCount: allowNull(z.number().nonnegative()),
      // The forecast along the course, copied from the phone's cache, which does not sync.
      temperatures: z.array(temperatureSampleSchema).default([]),
    },
    fieldGroups: [['finishS', 'dnfKm', 'dnfElapsedS', 'dnfReason']],
    parent: {type: 'race', field: 'id'},
  }),
  // The runner's note on the leg that ends at a station. The shares locate it when that station is gone.
  legNote: defineRecordType({
    fields: {
      raceId: recordIdSchema,
      stationId: recordIdSchema,
      stationName: stationNameSchema,
      fromShare: shareSchema,
      toShare: shareSchema,
      text: z.string().min(1).max(RACE_PLAN_LIMITS.maxNoteLength),
    },
    parent: {type: 'race', field: 'raceId'},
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
