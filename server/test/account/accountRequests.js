import {randomUUID} from 'node:crypto';
import {accountEndpoints, authEndpoints} from '@ridgepace/shared';

export const generateEmail = () => `${randomUUID()}@ridgepace.test`;

export const signIn = (server, {email, password}, headers) =>
  server.callEndpoint(authEndpoints.signIn, {body: {email, password}, headers});

export const refreshSession = (server, {refreshToken}) =>
  server.callEndpoint(authEndpoints.refreshSession, {body: {refreshToken}});

export const redeemMagicLink = (server, token) =>
  server.callEndpoint(authEndpoints.redeemMagicLink, {body: {token}});

/** Resolves to the account, or to `{error}`. */
export const getAccount = async (server, user) =>
  (await server.callEndpoint(accountEndpoints.getAccount, {user})).body;

export async function requestMagicLinkToken(server, email) {
  await server.callEndpoint(authEndpoints.sendMagicLink, {body: {email}});
  return server.mail.messages.findLast(message => message.to === email && message.token).token;
}

/** Creates an unconfirmed account through the API, and reads its confirmation mail. */
export async function signUpUser(server) {
  const body = {email: generateEmail(), password: 'sign-up-password'};
  const {user, ...tokens} = (await server.callEndpoint(authEndpoints.signUp, {body})).body;
  const {token} = await server.mail.takeMessage(body.email);
  return {...user, ...tokens, password: body.password, confirmationToken: token};
}
