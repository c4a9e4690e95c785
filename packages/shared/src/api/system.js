import {z} from 'zod';
import {declareEndpoint} from './declareEndpoint.js';

export const systemEndpoints = {
  getHealth: declareEndpoint({
    method: 'GET',
    path: '/api/health',
    access: 'public',
    response: z.object({status: z.literal('ok')}),
  }),
  getOperator: declareEndpoint({
    method: 'GET',
    path: '/api/operator',
    access: 'public',
    response: z.object({
      name: z.string().nullable(),
      email: z.string().nullable(),
      backupRetentionDays: z.int().nullable(),
    }),
  }),
};
