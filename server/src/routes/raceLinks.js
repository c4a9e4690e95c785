import {raceLinkEndpoints} from '@ridgepace/shared';
import {saveCrewEntries} from '../services/raceLinks/crewEntries.js';
import * as links from '../services/raceLinks/links.js';

export const raceLinkRoutes = [
  {
    endpoint: raceLinkEndpoints.listRaceLinks,
    handleRequest: ({context, userId}) => links.listRaceLinks(context, userId),
  },
  {
    endpoint: raceLinkEndpoints.createRaceLink,
    handleRequest: ({context, userId, body}) => links.createRaceLink(context, userId, body),
  },
  {
    endpoint: raceLinkEndpoints.revokeRaceLink,
    handleRequest: ({context, userId, sessionId, params}) =>
      links.revokeRaceLink(context, {userId, sessionId}, params.linkId),
  },
  {
    endpoint: raceLinkEndpoints.publishRacePlan,
    handleRequest: ({context, userId, params, body}) =>
      links.publishRacePlan(context, userId, {...body, ...params}),
  },
  {
    endpoint: raceLinkEndpoints.saveCrewEntries,
    handleRequest: ({context, body}) => saveCrewEntries(context, body),
  },
];
