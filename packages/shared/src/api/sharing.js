import {z} from 'zod';
import {recordIdSchema} from '../schemas/common.js';
import {declareEndpoint} from './declareEndpoint.js';
import {
  crewDetailsSchema,
  lineSchema,
  polylineSchema,
  sequenceSchema,
  sharedCourseSchema,
  sharedInstantSchema,
  sharedPlanSchema,
  sharedPositionSchema,
  sharedProgressSchema,
  sharedRaceSchema,
  sharedTimingSchema,
} from './followerSchemas.js';
import {RACE_LINK_ROLES, SHARE_LIMITS} from './sharingConstants.js';

export {sharedInstantSchema, sharedPositionSchema};
export * from './sharingConstants.js';

const endReasonSchema = z.enum(['stopped', 'finished', 'expired', 'renewed']);

const raceCursorSchema = z.object({
  version: z.int32(),
  shareId: z.uuid().nullable(),
  sequence: sequenceSchema.nullable(),
});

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
      // What earlier links of this race have shared.
      track: lineSchema.optional(),
      isUntilFinish: z.boolean().default(false),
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
          // Race links keep receiving positions after the follow link has expired.
          isUntilFinish: z.boolean().default(false),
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
    // A follow link resumes from `afterSequence`, and a race link from `cursor`.
    auth: z.object({
      shareToken: z.string(),
      afterSequence: sequenceSchema.optional(),
      cursor: raceCursorSchema.optional(),
    }),
    receives: {
      // Without `afterSequence`: `course`, the latest position, and `track` for those before it.
      // With it: every later position or, if there are too many, `track` and the latest one.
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
      // A race link's only data event. A part that is absent has not changed since the last `cursor`.
      race: z.object({
        cursor: raceCursorSchema,
        serverNowMs: z.number(),
        expiresAtMs: z.number(),
        mapboxToken: z.string().nullable(),
        role: z.enum(RACE_LINK_ROLES),
        plan: sharedPlanSchema.optional(),
        crewDetails: crewDetailsSchema.optional(),
        course: sharedCourseSchema.nullish(),
        progress: sharedProgressSchema.optional(),
        // Null while the position is not shared. `track` replaces the follower's.
        share: z
          .object({
            track: polylineSchema.optional(),
            positions: z.array(sharedPositionSchema),
            timing: sharedTimingSchema,
          })
          .nullable(),
      }),
      ended: z.object({reason: endReasonSchema}),
    },
  },
};
