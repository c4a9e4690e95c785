import {SYNC_PROTOCOL_VERSION, syncEndpoints} from '@ridgepace/shared';
import {downloadChunk, pullChanges, pushChanges, uploadChunk} from '../services/sync/index.js';

export const syncRoutes = [
  {endpoint: syncEndpoints.getProtocol, handleRequest: () => ({version: SYNC_PROTOCOL_VERSION})},
  {
    endpoint: syncEndpoints.pushChanges,
    handleRequest: ({context, userId, body}) => pushChanges(context, userId, body),
  },
  {
    endpoint: syncEndpoints.pullChanges,
    handleRequest: ({context, userId, query}) => pullChanges(context, userId, query),
  },
  {
    endpoint: syncEndpoints.uploadChunk,
    handleRequest: ({context, userId, params, body}) =>
      uploadChunk(context, userId, {...params, ...body}),
  },
  {
    endpoint: syncEndpoints.downloadChunk,
    handleRequest: ({context, userId, params}) => downloadChunk(context, userId, params),
  },
];
