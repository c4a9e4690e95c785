import {z} from 'zod';
import {decodeLine, encodeLine} from '../calc/course/line.js';
import {latitudeSchema, longitudeSchema, recordIdSchema} from '../schemas/common.js';
import {RACE_LIMITS, utcOffsetsSchema} from '../schemas/races.js';
import {declareEndpoint} from './declareEndpoint.js';
import {SHARE_LIMITS} from './sharingConstants.js';

export * from './sharingConstants.js';

const MAX_POLYLINE_POINT_LENGTH = 12;
const MAX_ELEVATION_M = 10_000;
const MAX_UTC_OFFSET_MINUTES = 24 * 60;

export const sharedInstantSchema = z.int().min(0).max(Date.UTC(2200, 0));
const distanceSchema = z
  .number()
  .min(0)
  .max(10 * RACE_LIMITS.maxDistanceM);
const nameSchema = z.string().min(1).max(RACE_LIMITS.maxNameLength);
const sequenceSchema = z.int().min(0).max(SHARE_LIMITS.maxSequence);
const polylineSchema = z.string().regex(/^[?-~]*$/);

/** The decoder accepts any text, so a truncated line shows only in the round trip. */
function isCourseLine(text) {
  const {lats, lons} = decodeLine(text);
  return (
    lats.length >= 2 &&
    lats.length <= SHARE_LIMITS.maxLinePointCount &&
    lats.every((lat, index) => Math.abs(lat) <= 90 && Math.abs(lons[index]) <= 180) &&
    encodeLine({lats, lons}) === text
  );
}

// These four schemas are all that a follower can receive; zod removes any other field.
const sharedRaceSchema = z.object({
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
const sharedCourseSchema = z.object({
  line: polylineSchema
    .max(SHARE_LIMITS.maxLinePointCount * MAX_POLYLINE_POINT_LENGTH, {abort: true})
    .refine(
      isCourseLine,
      `Expected an encoded polyline of 2 to ${SHARE_LIMITS.maxLinePointCount} valid coordinates`,
    ),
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

const sharedTimingSchema = z.object({
  startMs: sharedInstantSchema.nullable(),
  projectedFinishMs: sharedInstantSchema.nullable(),
  // The first arrival at the line.
  finishedMs: sharedInstantSchema.nullish(),
  // The passed or expected time at each of the race's checkpoints.
  checkpointTimesMs: z.array(sharedInstantSchema.nullable()).max(SHARE_LIMITS.maxCheckpointCount),
});

const endReasonSchema = z.enum(['stopped', 'finished', 'expired', 'renewed']);

export const sharingEndpoints = {
  createShare: declareEndpoint({
    method: 'POST',
    path: '/api/shares',
    bodyLimit: '256kb',
    body: z.object({
      raceId: recordIdSchema,
      // By the phone's clock, which also stamps the positions. Earlier positions are never stored.
      sharedFromMs: sharedInstantSchema,
      race: sharedRaceSchema,
      course: sharedCourseSchema.nullable(),
    }),
    response: z.object({shareId: z.uuid(), url: z.string(), expiresAtMs: z.number()}),
  }),
};

/**
 * The Socket.IO contract: each role's handshake `auth` and the events, by name. A refused handshake
 * or event gives `{code, message}`, as the error's `data` or as the acknowledgement's `error`.
 */
export const socketContract = {
  runner: {
    auth: z.object({accessToken: z.string()}),
    emits: {
      position: {
        payload: z.object({
          shareId: z.uuid(),
          positions: z.array(sharedPositionSchema).min(1).max(SHARE_LIMITS.maxBatchSize),
          timing: sharedTimingSchema,
          // Present when the race or its checkpoints were edited.
          race: sharedRaceSchema.optional(),
        }),
        acknowledgement: z.object({lastSequence: sequenceSchema}),
      },
      stop: {
        payload: z.object({shareId: z.uuid(), reason: endReasonSchema}),
        acknowledgement: z.object({}),
      },
    },
  },
  follower: {
    auth: z.object({shareToken: z.string(), afterSequence: sequenceSchema.optional()}),
    receives: {
      // Without `afterSequence`: `course`, the latest position, and `track` for those before it.
      // With it: every later position.
      snapshot: z.object({
        serverNowMs: z.number(),
        expiresAtMs: z.number(),
        mapboxToken: z.string().nullable(),
        race: sharedRaceSchema,
        course: sharedCourseSchema.nullish(),
        track: polylineSchema.optional(),
        positions: z.array(sharedPositionSchema),
        timing: sharedTimingSchema.nullable(),
      }),
      position: z.object({
        positions: z.array(sharedPositionSchema).min(1),
        timing: sharedTimingSchema,
        race: sharedRaceSchema.optional(),
      }),
      ended: z.object({reason: endReasonSchema}),
    },
  },
};
