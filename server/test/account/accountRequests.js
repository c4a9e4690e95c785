import {randomUUID} from 'node:crypto';
import {accountEndpoints, authEndpoints} from '@ridgepace/shared';

export const generateEmail = () => `${randomUUID()}@ridgepace.test`;

export const signIn = (server, {email, password}, headers) =>
  server.callEndpoint(authEndpoints.signIn, {body: {email, password}, headers});

export const refreshSession = (server, {refreshToken}) =>
  server.callEndpoint(authEndpoints.refreshSession, {body: {refreshToken}});

export const setPassword = (server, user, body) =>
  server.callEndpoint(accountEndpoints.setPassword, {user, body});

export const redeemMagicLink = (server, token) =>
  server.callEndpoint(authEndpoints.redeemMagicLink, {body: {token}});

export const redeemDeletionLink = (server, token) =>
  server.callEndpoint(authEndpoints.redeemDeletionLink, {body: {token}});

/** Resolves to the account, or to `{error}`. */
export const getAccount = async (server, user) =>
  (await server.callEndpoint(accountEndpoints.getAccount, {user})).body;

async function requestLinkToken(server, endpoint, email) {
  await server.callEndpoint(endpoint, {body: {email}});
  return server.mail.messages.findLast(message => message.to === email && message.token).token;
}

export const requestMagicLinkToken = (server, email) =>
  requestLinkToken(server, authEndpoints.sendMagicLink, email);

export const requestDeletionToken = (server, email) =>
  requestLinkToken(server, authEndpoints.sendDeletionLink, email);

export const signInByLink = async (server, email) =>
  redeemMagicLink(server, await requestMagicLinkToken(server, email));

/** Creates an unconfirmed account through the API, and reads its confirmation mail. */
export async function signUpUser(server) {
  const body = {email: generateEmail(), password: 'sign-up-password'};
  const {user, ...tokens} = (await server.callEndpoint(authEndpoints.signUp, {body})).body;
  const {token} = await server.mail.takeMessage(body.email);
  return {...user, ...tokens, password: body.password, confirmationToken: token};
}
