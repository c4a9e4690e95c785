import {z} from 'zod';
import {communityTimeSchema} from '../schemas/ranking.js';
import {declareEndpoint} from './declareEndpoint.js';

export const RANKING_PAGE_SIZE = 10;

const raceKeySchema = communityTimeSchema.shape.raceKey;
const queryIntegerSchema = z.coerce.number().pipe(z.int32().nonnegative());
const rowDefinition = {
  path: '/api/ranking/times/:rowId',
  rateLimit: 'rankingUpload',
  params: z.object({rowId: z.uuid()}),
};

export const rankingEndpoints = {
  saveTime: declareEndpoint({
    method: 'PUT',
    ...rowDefinition,
    access: 'confirmedUser',
    body: communityTimeSchema,
  }),
  deleteTime: declareEndpoint({method: 'DELETE', ...rowDefinition}),
  getSummary: declareEndpoint({
    method: 'GET',
    path: '/api/ranking/summary',
    query: z.object({raceKey: raceKeySchema, finishS: queryIntegerSchema.optional()}),
    response: z.object({
      totalCount: z.int(),
      fasterCount: z.int(),
      slowerCount: z.int(),
      fastestS: z.int().nullable(),
      medianS: z.int().nullable(),
      histogram: z
        .object({fromS: z.int(), binWidthS: z.int(), counts: z.array(z.int())})
        .nullable(),
    }),
  }),
  listSimilarRaces: declareEndpoint({
    method: 'GET',
    path: '/api/ranking/races',
    query: z.object({raceKey: raceKeySchema}),
    response: z.object({races: z.array(z.object({name: z.string(), timeCount: z.int()}))}),
  }),
  listTimes: declareEndpoint({
    method: 'GET',
    path: '/api/ranking/times',
    query: z.object({raceKey: raceKeySchema, pageIndex: queryIntegerSchema}),
    response: z.object({times: z.array(z.object({position: z.int(), finishS: z.int()}))}),
  }),
};
