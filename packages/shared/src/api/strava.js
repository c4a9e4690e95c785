import {z} from 'zod';
import {activityRecordTypes} from '../schemas/activities.js';
import {declareEndpoint, urlIntegerSchema} from './declareEndpoint.js';

/** Above this many changed activities, listing the history costs fewer requests than reading each one. */
export const MAX_STRAVA_LOOKUP_COUNT = 10;

const activityParamsSchema = z.object({activityId: z.string().regex(/^\d{1,20}$/)});
const webhookParamsSchema = z.object({secret: z.string().max(128)});
// A series can have over 100,000 values, and z.array allocates for each.
const seriesSchema = z.custom(values => Array.isArray(values) && values.every(Number.isFinite));

const activityBatchSchema = z.object({
  activities: z.array(activityRecordTypes.activity.schema),
  skippedActivities: z.array(activityRecordTypes.skippedActivity.schema),
});

export const stravaEndpoints = {
  getLink: declareEndpoint({
    method: 'GET',
    path: '/api/strava/link',
    query: z.object({revision: urlIntegerSchema.default(0)}),
    response: z.object({
      status: z.enum(['unavailable', 'disconnected', 'connected', 'expired', 'revoked']),
      athleteId: z.string().nullable(),
      // Changes with each authorization, whose scope may differ from the previous one.
      authorizationId: z.string().nullable(),
      hasWebhook: z.boolean(),
      // Counts the webhook's activity events.
      revision: z.int(),
      // The activities changed after `query.revision`; null when the history must be listed instead.
      changedActivityIds: z.array(z.string()).nullable(),
    }),
  }),
  startAuthorization: declareEndpoint({
    method: 'POST',
    path: '/api/strava/authorizations',
    response: z.object({authorizationUrl: z.string()}),
  }),
  receiveCallback: declareEndpoint({
    method: 'GET',
    path: '/api/strava/callback',
    access: 'public',
    isRedirect: true,
    query: z.object({
      state: z.string().max(200).default(''),
      code: z.string().max(200).optional(),
      scope: z.string().max(200).default(''),
    }),
  }),
  createLink: declareEndpoint({
    method: 'POST',
    path: '/api/strava/link',
    body: z.object({ticket: z.string().max(1000)}),
  }),
  deleteLink: declareEndpoint({method: 'DELETE', path: '/api/strava/link'}),
  listActivities: declareEndpoint({
    method: 'GET',
    path: '/api/strava/activities',
    query: z.object({
      afterS: urlIntegerSchema,
      beforeS: urlIntegerSchema,
      page: urlIntegerSchema.min(1),
    }),
    response: activityBatchSchema.extend({hasMore: z.boolean()}),
  }),
  getActivity: declareEndpoint({
    method: 'GET',
    path: '/api/strava/activities/:activityId',
    params: activityParamsSchema,
    response: activityBatchSchema.extend({deletedIds: z.array(z.string())}),
  }),
  getActivitySeries: declareEndpoint({
    method: 'GET',
    path: '/api/strava/activities/:activityId/series',
    params: activityParamsSchema,
    response: z.object({
      series: z
        .object({
          elapsedTimesS: seriesSchema,
          distancesM: seriesSchema.nullable(),
          elevationsM: seriesSchema.nullable(),
          lats: seriesSchema.nullable(),
          lons: seriesSchema.nullable(),
        })
        .nullable(),
    }),
  }),
  verifyWebhook: declareEndpoint({
    method: 'GET',
    path: '/api/strava/webhook/:secret',
    access: 'public',
    rateLimit: 'webhook',
    params: webhookParamsSchema,
    query: z.object({
      'hub.verify_token': z.string().max(128),
      'hub.challenge': z.string().max(200),
    }),
    response: z.object({'hub.challenge': z.string()}),
  }),
  receiveWebhookEvent: declareEndpoint({
    method: 'POST',
    path: '/api/strava/webhook/:secret',
    access: 'public',
    rateLimit: 'webhook',
    params: webhookParamsSchema,
    body: z.object({
      object_type: z.string(),
      object_id: z.number().optional(),
      object_id_str: z.string().optional(),
      owner_id: z.number().optional(),
      owner_id_str: z.string().optional(),
      updates: z.object({authorized: z.unknown().optional()}).nullish(),
    }),
  }),
};
