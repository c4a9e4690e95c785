import {weatherEndpoints} from '@ridgepace/shared';
import {getForecasts} from '../services/weather/index.js';

export const weatherRoutes = [
  {
    endpoint: weatherEndpoints.getForecasts,
    handleRequest: ({context, body}) => getForecasts(context, body.points),
  },
];
