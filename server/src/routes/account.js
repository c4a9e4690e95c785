import {accountEndpoints} from '@ridgepace/shared';
import {
  confirmEmail,
  getAccount,
  sendConfirmationLink,
  setPassword,
} from '../services/account/accountSettings.js';
import {deleteAccount} from '../services/account/deletion.js';

export const accountRoutes = [
  {
    endpoint: accountEndpoints.getAccount,
    handleRequest: ({context, userId}) => getAccount(context, userId),
  },
  {
    endpoint: accountEndpoints.deleteAccount,
    handleRequest: ({context, userId}) => deleteAccount(context, userId),
  },
  {
    endpoint: accountEndpoints.setPassword,
    handleRequest: ({context, userId, sessionId, body, clientIp}) =>
      setPassword(context, {userId, sessionId}, {...body, clientIp}),
  },
  {
    endpoint: accountEndpoints.sendConfirmationLink,
    handleRequest: ({context, userId, sessionId, body, clientIp}) =>
      sendConfirmationLink(context, {userId, sessionId}, {...body, clientIp}),
  },
  {
    endpoint: accountEndpoints.confirmEmail,
    handleRequest: ({context, userId, sessionId, body}) =>
      confirmEmail(context, {userId, sessionId}, body.token),
  },
];
