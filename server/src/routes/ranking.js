import {rankingEndpoints} from '@ridgepace/shared';
import {
  deleteCommunityTime,
  getRankingSummary,
  listRankedTimes,
  listSimilarRaces,
  saveCommunityTime,
} from '../services/ranking.js';

// Knowing the random `rowId` is what authorises a change. `userId` only selects an upload counter.
export const rankingRoutes = [
  {
    endpoint: rankingEndpoints.saveTime,
    handleRequest: ({context, userId, params, body}) =>
      saveCommunityTime(context, {userId, rowId: params.rowId}, body),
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
    endpoint: rankingEndpoints.listSimilarRaces,
    handleRequest: ({context, query}) => listSimilarRaces(context, query),
  },
  {
    endpoint: rankingEndpoints.listTimes,
    handleRequest: ({context, query}) => listRankedTimes(context, query),
  },
];
