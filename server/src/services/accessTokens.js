import {createSecretKey} from 'node:crypto';
import jwt from 'jsonwebtoken';
import {ApiError} from '../ApiError.js';
import {selectSession} from '../repositories/sessions.js';
import {clearNewUserFlag} from '../repositories/users.js';

const ACCESS_TOKEN_LIFETIME_S = 15 * 60;

// Given a string, jsonwebtoken first tries to parse it as an asymmetric key, which is slow.
const createSigningKey = config => createSecretKey(config.accessTokenSecret, 'utf8');

export const createAccessTokenError = () =>
  new ApiError(401, 'invalidAccessToken', 'The access token is missing, invalid or expired.');

export function signAccessToken({config, clock}, {userId, sessionId}) {
  const claims = {sub: userId, sid: sessionId, iat: Math.floor(clock.getNowMs() / 1000)};
  return jwt.sign(claims, createSigningKey(config), {expiresIn: ACCESS_TOKEN_LIFETIME_S});
}

function verifyClaims({config, clock}, accessToken) {
  try {
    return jwt.verify(accessToken, createSigningKey(config), {
      algorithms: ['HS256'],
      clockTimestamp: clock.getNowMs() / 1000,
    });
  } catch (error) {
    throw createAccessTokenError().withCause(error);
  }
}

/**
 * Resolves to `{userId, sessionId, expiresAtMs, isEmailConfirmed}`. Rejects with a 401 ApiError when
 * the token is invalid or its session has ended; any other rejection is a database failure.
 */
export async function verifyAccessToken(context, accessToken) {
  const claims = verifyClaims(context, accessToken);
  const session = await selectSession(context.pool, claims.sid);
  if (!session) throw createAccessTokenError();
  if (session.isNewUser) await clearNewUserFlag(context.pool, claims.sub);
  const {isEmailConfirmed} = session;
  return {
    userId: claims.sub,
    sessionId: claims.sid,
    expiresAtMs: claims.exp * 1000,
    isEmailConfirmed,
  };
}
