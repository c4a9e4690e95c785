import {z} from 'zod';
import {
  allowNull,
  blobReferenceSchema,
  calendarDateSchema,
  clockTimeSchema,
  defineRecordType,
  latitudeSchema,
  longitudeSchema,
  recordIdSchema,
} from './common.js';
import {raceConditionFields} from './raceConditions.js';

export const RACE_TYPES = ['road', 'trail', 'ultra'];

export const RACE_LIMITS = {
  maxNameLength: 60,
  minDistanceM: 1000,
  maxDistanceM: 400_000,
  maxElevGainM: 15_000,
  maxElevLossM: 20_000,
  minDate: '2000-01-01',
  maxDate: '2099-12-31',
};

export const utcOffsetsSchema = z
  .array(z.object({fromMs: z.number(), offsetMinutes: z.number()}))
  .min(1)
  .max(16);

export const raceRecordTypes = {
  // `terrainClass` and `status` are derived, not stored.
  race: defineRecordType({
    fields: {
      name: z.string().trim().min(1).max(RACE_LIMITS.maxNameLength),
      date: calendarDateSchema.refine(
        date => date >= RACE_LIMITS.minDate && date <= RACE_LIMITS.maxDate,
      ),
      startTime: clockTimeSchema,
      type: z.enum(RACE_TYPES),
      distanceM: z.number().min(RACE_LIMITS.minDistanceM).max(RACE_LIMITS.maxDistanceM),
      elevGainM: z.number().min(0).max(RACE_LIMITS.maxElevGainM),
      elevLossM: z.number().min(0).max(RACE_LIMITS.maxElevLossM),
      ...raceConditionFields,
      course: allowNull(blobReferenceSchema),
      startLat: allowNull(latitudeSchema),
      startLon: allowNull(longitudeSchema),
      placeName: allowNull(z.string().max(200)),
      timeZone: allowNull(z.string().max(64)),
      utcOffsets: allowNull(utcOffsetsSchema),
      // The race date for which `utcOffsets` was resolved.
      utcOffsetsDate: allowNull(calendarDateSchema),
      // Set on a copy of a race: the id of its first edition.
      seriesId: allowNull(recordIdSchema),
    },
    fieldGroups: [
      ['course', 'distanceM', 'elevGainM', 'elevLossM'],
      ['startLat', 'startLon', 'placeName', 'timeZone', 'utcOffsets', 'utcOffsetsDate'],
    ],
  }),
};
