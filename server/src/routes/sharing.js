import {sharingEndpoints} from '@ridgepace/shared';
import {createShare} from '../services/sharing/index.js';

export const sharingRoutes = [
  {
    endpoint: sharingEndpoints.createShare,
    handleRequest: ({context, userId, body}) => createShare(context, userId, body),
  },
];
