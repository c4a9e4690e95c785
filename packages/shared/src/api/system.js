import {z} from 'zod';
import {defineEndpoint} from './defineEndpoint.js';

export const systemEndpoints = {
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/api/health',
    access: 'public',
    response: z.object({status: z.literal('ok')}),
  }),
};
