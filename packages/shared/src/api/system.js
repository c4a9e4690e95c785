import {z} from 'zod';
import {declareEndpoint} from './declareEndpoint.js';

export const systemEndpoints = {
  getHealth: declareEndpoint({
    method: 'GET',
    path: '/api/health',
    access: 'public',
    response: z.object({status: z.literal('ok')}),
  }),
};
