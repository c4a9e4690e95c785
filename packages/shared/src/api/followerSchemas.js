// All that a follower can receive about a race; zod removes any other field.
import {z} from 'zod';
import {decodeLine, encodeLine} from '../calc/course/line.js';
import {latitudeSchema, longitudeSchema, recordIdSchema} from '../schemas/common.js';
import {passageRecordTypes, stationScheduleSchema} from '../schemas/passages.js';
import {RACE_PLAN_LIMITS} from '../schemas/racePlan.js';
import {RACE_LIMITS, utcOffsetsSchema} from '../schemas/races.js';
import {SHARE_LIMITS} from './sharingConstants.js';

const MAX_POLYLINE_POINT_LENGTH = 12;
const MAX_ELEVATION_M = 10_000;
const MAX_UTC_OFFSET_MINUTES = 24 * 60;
const MAX_STATION_COUNT = SHARE_LIMITS.maxCheckpointCount + 2;

export const sharedInstantSchema = z.int().min(0).max(Date.UTC(2200, 0));
const distanceSchema = z
  .number()
  .min(0)
  .max(10 * RACE_LIMITS.maxDistanceM);
const nameSchema = z.string().min(1).max(RACE_LIMITS.maxNameLength);
const textLinesSchema = z.array(z.string().max(400)).max(600);
export const sequenceSchema = z.int().min(0).max(SHARE_LIMITS.maxSequence);
export const polylineSchema = z.string().regex(/^[?-~]*$/);

/** The decoder accepts any text, so a truncated line shows only in the round trip. */
function isValidLine(text) {
  const {lats, lons} = decodeLine(text);
  return (
    lats.length >= 2 &&
    lats.length <= SHARE_LIMITS.maxLinePointCount &&
    lats.every((lat, index) => Math.abs(lat) <= 90 && Math.abs(lons[index]) <= 180) &&
    encodeLine({lats, lons}) === text
  );
}

export const lineSchema = polylineSchema
  .max(SHARE_LIMITS.maxLinePointCount * MAX_POLYLINE_POINT_LENGTH, {abort: true})
  .refine(
    isValidLine,
    `Expected an encoded polyline of 2 to ${SHARE_LIMITS.maxLinePointCount} valid coordinates`,
  );

export const sharedRaceSchema = z.object({
  name: nameSchema,
  distanceM: distanceSchema.min(1),
  elevGainM: z.number().min(0).max(RACE_LIMITS.maxElevGainM),
  units: z.enum(['km', 'mi']),
  utcOffsets: utcOffsetsSchema.refine(
    offsets =>
      offsets.every(({offsetMinutes}) => Math.abs(offsetMinutes) <= MAX_UTC_OFFSET_MINUTES),
    `Expected offsetMinutes within ±${MAX_UTC_OFFSET_MINUTES}`,
  ),
  checkpoints: z
    .array(z.object({name: nameSchema, distanceM: distanceSchema}))
    .max(SHARE_LIMITS.maxCheckpointCount),
});

// The points of both fields are evenly spaced from the start to the finish.
export const sharedCourseSchema = z.object({
  line: lineSchema,
  elevationsM: z
    .array(z.int().min(-MAX_ELEVATION_M).max(MAX_ELEVATION_M))
    .min(2)
    .max(SHARE_LIMITS.maxElevationCount),
});

export const sharedPositionSchema = z.object({
  sequence: sequenceSchema.positive(),
  timeMs: sharedInstantSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  progressM: distanceSchema,
});

export const sharedTimingSchema = z.object({
  startMs: sharedInstantSchema.nullable(),
  projectedFinishMs: sharedInstantSchema.nullable(),
  // The first arrival at the line.
  finishedMs: sharedInstantSchema.nullish(),
  // Of the latest position.
  effortShare: z.number().min(0).max(1).nullish(),
  // The passed or expected time at each of the race's checkpoints.
  checkpointTimesMs: z.array(sharedInstantSchema.nullable()).max(SHARE_LIMITS.maxCheckpointCount),
});

const listByStation = fields =>
  z.array(z.object({stationId: recordIdSchema, ...fields})).max(MAX_STATION_COUNT);

export const sharedPlanSchema = z.object({
  race: sharedRaceSchema.omit({checkpoints: true}),
  schedule: stationScheduleSchema,
  locations: listByStation({
    lat: latitudeSchema.nullable(),
    lon: longitudeSchema.nullable(),
    hasCrewAccess: z.boolean(),
  }),
});

export const crewDetailsSchema = listByStation({
  note: z.string().max(RACE_PLAN_LIMITS.maxNoteLength),
  hasPacer: z.boolean(),
  meal: textLinesSchema,
  // `distanceM` is how far the contents must last.
  bag: z.object({distanceM: distanceSchema, contents: textLinesSchema}).nullable(),
});

export const sharedProgressSchema = z.object({
  scheduledStartMs: z.number(),
  records: z.array(
    passageRecordTypes.passage.schema.pick({
      stationId: true,
      source: true,
      arrivalMs: true,
      departureMs: true,
      isEstimated: true,
      rejectedUntilMs: true,
    }),
  ),
  // From the runner's result.
  finishS: z.number().nullable(),
  withdrawal: z.object({timeMs: z.number(), isConfirmed: z.boolean()}).nullable(),
});
