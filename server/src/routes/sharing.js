import {sharingEndpoints} from '@ridgepace/shared';
import {createShare} from '../services/sharing.js';

export const sharingRoutes = [
  {
    endpoint: sharingEndpoints.createShare,
    handleRequest: ({context, userId, sessionId, body}) =>
      createShare(context, {userId, sessionId}, body),
  },
];
