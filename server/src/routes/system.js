import {systemEndpoints} from '@ridgepace/shared';
import {checkHealth} from '../services/system.js';

export const systemRoutes = [
  {endpoint: systemEndpoints.getHealth, handleRequest: ({context}) => checkHealth(context)},
  {endpoint: systemEndpoints.getOperator, handleRequest: ({context}) => context.config.operator},
];
