import {z} from 'zod';
import {DAY_MS} from '../calc/core/units.js';
import {recordIdSchema} from '../schemas/common.js';
import {declareEndpoint} from './declareEndpoint.js';
import {
  crewDetailsSchema,
  sharedCourseSchema,
  sharedInstantSchema,
  sharedPlanSchema,
  sharedProgressSchema,
} from './followerSchemas.js';
import {CREW_ENTRIES_PATH, MAX_ENTRY_BATCH_SIZE, RACE_LINK_ROLES} from './sharingConstants.js';

export {sharedProgressSchema};

const durationSchema = z
  .number()
  .min(0)
  .max((60 * DAY_MS) / 1000);
const roleSchema = z.enum(RACE_LINK_ROLES);

// What a publication was built from. Only the runner's phones receive it.
const sourceSchema = z.object({
  // The phone's sync cursor.
  revision: z.int().nonnegative(),
  digest: z.uuid(),
  courseKey: z.string().max(100),
  // The time limit, or else the slow end of the range.
  limitS: durationSchema,
  qualifyingCount: z.int().nonnegative(),
  finishEstimate: z
    .object({estimatedS: durationSchema, lowS: durationSchema, highS: durationSchema})
    .nullable(),
});

const publicationFields = {
  source: sourceSchema,
  plan: sharedPlanSchema,
  crewDetails: crewDetailsSchema,
  course: sharedCourseSchema.nullable(),
};

const sharedRacesSchema = z.object({
  races: z.array(
    z.object({
      raceId: recordIdSchema,
      expiresAtMs: z.number(),
      source: sourceSchema,
      links: z.array(z.object({id: z.uuid(), role: roleSchema, createdAtMs: z.number()})),
    }),
  ),
});

const declareRunnerEndpoint = definition =>
  declareEndpoint({access: 'confirmedUser', response: sharedRacesSchema, ...definition});

export const raceLinkEndpoints = {
  listRaceLinks: declareRunnerEndpoint({method: 'GET', path: '/api/race-links'}),
  createRaceLink: declareRunnerEndpoint({
    method: 'POST',
    path: '/api/race-links',
    bodyLimit: '512kb',
    body: z.object({raceId: recordIdSchema, role: roleSchema, ...publicationFields}),
    response: sharedRacesSchema.extend({linkId: z.uuid(), url: z.string()}),
  }),
  revokeRaceLink: declareRunnerEndpoint({
    method: 'DELETE',
    path: '/api/race-links/:linkId',
    params: z.object({linkId: z.uuid()}),
  }),
  publishRacePlan: declareRunnerEndpoint({
    method: 'PUT',
    path: '/api/shared-races/:raceId',
    bodyLimit: '512kb',
    params: z.object({raceId: recordIdSchema}),
    // `course` may be absent while `source.courseKey` is the stored one.
    body: z.object(publicationFields).partial({course: true}),
  }),
  saveCrewEntries: declareEndpoint({
    method: 'POST',
    path: CREW_ENTRIES_PATH,
    access: 'public',
    bodyLimit: '16kb',
    body: z.object({
      shareToken: z.string().max(100),
      entries: z
        .array(
          z.object({
            stationId: recordIdSchema,
            fieldName: z.enum(['arrivalMs', 'departureMs']),
            // Null removes the crew's time.
            timeMs: sharedInstantSchema.nullable(),
            enteredAtMs: sharedInstantSchema,
            // For an undo: the `enteredAtMs` of the entry to withdraw. `timeMs` is the time before it.
            undoneEntryMs: sharedInstantSchema.optional(),
          }),
        )
        .min(1)
        .max(MAX_ENTRY_BATCH_SIZE),
    }),
    response: z.object({version: z.int(), progress: sharedProgressSchema, rejectedCount: z.int()}),
  }),
};
