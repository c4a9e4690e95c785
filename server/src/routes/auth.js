import {authEndpoints} from '@ridgepace/shared';
import {getAccountStatus, verifyCreator} from '../services/account/accountStatus.js';
import {
  getDeletionLinkRecipient,
  redeemDeletionLink,
  sendDeletionLink,
} from '../services/account/deletion.js';
import {redeemMagicLink, sendMagicLink} from '../services/account/magicLinks.js';
import {confirmEmailWithPassword, signIn, signUp} from '../services/account/passwordSignIn.js';
import {refreshSession} from '../services/account/sessions.js';
import {signOut} from '../services/account/signOut.js';

export const authRoutes = [
  {
    endpoint: authEndpoints.signUp,
    handleRequest: ({context, body, clientIp}) => signUp(context, {...body, clientIp}),
  },
  {
    endpoint: authEndpoints.signIn,
    handleRequest: ({context, body, clientIp}) => signIn(context, {...body, clientIp}),
  },
  {
    endpoint: authEndpoints.sendMagicLink,
    handleRequest: ({context, body, clientIp}) => sendMagicLink(context, body.email, clientIp),
  },
  {
    endpoint: authEndpoints.redeemMagicLink,
    handleRequest: ({context, body}) => redeemMagicLink(context, body.token),
  },
  {
    endpoint: authEndpoints.confirmEmailWithPassword,
    handleRequest: ({context, body, clientIp}) =>
      confirmEmailWithPassword(context, {...body, clientIp}),
  },
  {
    endpoint: authEndpoints.getAppLinkPrefix,
    handleRequest: ({context}) => ({appLinkPrefix: context.config.appLinkPrefix}),
  },
  {
    endpoint: authEndpoints.refreshSession,
    handleRequest: ({context, body}) => refreshSession(context, body.refreshToken),
  },
  {
    endpoint: authEndpoints.signOut,
    handleRequest: ({context, body}) => signOut(context, body),
  },
  {
    endpoint: authEndpoints.sendDeletionLink,
    handleRequest: ({context, body, clientIp}) => sendDeletionLink(context, body.email, clientIp),
  },
  {
    endpoint: authEndpoints.getDeletionLinkRecipient,
    handleRequest: ({context, body}) => getDeletionLinkRecipient(context, body.token),
  },
  {
    endpoint: authEndpoints.redeemDeletionLink,
    handleRequest: ({context, body}) => redeemDeletionLink(context, body.token),
  },
  {
    endpoint: authEndpoints.getAccountStatus,
    handleRequest: ({context, body}) => getAccountStatus(context, body.userId),
  },
  {
    endpoint: authEndpoints.verifyCreator,
    handleRequest: ({context, body}) => verifyCreator(context, body),
  },
];
