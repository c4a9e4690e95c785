import {stravaEndpoints} from '@ridgepace/shared';
import * as strava from '../services/strava/index.js';

export const stravaRoutes = [
  {
    endpoint: stravaEndpoints.getLink,
    handleRequest: ({context, userId, query}) => strava.getLink(context, userId, query.revision),
  },
  {
    endpoint: stravaEndpoints.startAuthorization,
    handleRequest: ({context, userId}) => strava.startAuthorization(context, userId),
  },
  {
    endpoint: stravaEndpoints.receiveCallback,
    handleRequest: ({context, query}) => strava.receiveCallback(context, query),
  },
  {
    endpoint: stravaEndpoints.createLink,
    handleRequest: ({context, userId, body}) => strava.createLink(context, userId, body.ticket),
  },
  {
    endpoint: stravaEndpoints.deleteLink,
    handleRequest: ({context, userId}) => strava.disconnectStrava(context, userId),
  },
  {
    endpoint: stravaEndpoints.listActivities,
    handleRequest: ({context, userId, query}) => strava.listActivities(context, userId, query),
  },
  {
    endpoint: stravaEndpoints.getActivity,
    handleRequest: ({context, userId, params}) =>
      strava.getActivity(context, userId, params.activityId),
  },
  {
    endpoint: stravaEndpoints.getActivitySeries,
    handleRequest: ({context, userId, params}) =>
      strava.getActivitySeries(context, userId, params.activityId),
  },
  {
    endpoint: stravaEndpoints.verifyWebhook,
    handleRequest: ({context, params, query}) =>
      strava.verifyWebhook(context, params.secret, query),
  },
  {
    endpoint: stravaEndpoints.receiveWebhookEvent,
    handleRequest: ({context, params, body}) =>
      strava.receiveWebhookEvent(context, params.secret, body),
  },
];
