import {rankingEndpoints} from '@ridgepace/shared';
import {
  deleteCommunityTime,
  getRankingSummary,
  listRankedTimes,
  saveCommunityTime,
} from '../services/ranking.js';

// No handler takes `userId`: knowing the random `rowId` is what authorises a change.
export const rankingRoutes = [
  {
    endpoint: rankingEndpoints.saveTime,
    handleRequest: ({context, params, body}) => saveCommunityTime(context, params.rowId, body),
  },
  {
    endpoint: rankingEndpoints.deleteTime,
    handleRequest: ({context, params}) => deleteCommunityTime(context, params.rowId),
  },
  {
    endpoint: rankingEndpoints.getSummary,
    handleRequest: ({context, query}) => getRankingSummary(context, query),
  },
  {
    endpoint: rankingEndpoints.listTimes,
    handleRequest: ({context, query}) => listRankedTimes(context, query),
  },
];
