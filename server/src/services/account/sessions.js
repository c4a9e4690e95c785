// A refresh token is `<selector>.<secret>`. The selector identifies the session for its whole life.
import {DAY_MS} from '@ridgepace/shared';
import {ApiError} from '../../ApiError.js';
import * as repository from '../../repositories/sessions.js';
import {signAccessToken} from '../accessTokens.js';
import {getClockDate} from '../getClockDate.js';
import {computeKeyedHash, generateToken, hashToken} from '../secretTokens.js';

const SESSION_IDLE_TIMEOUT_MS = 365 * DAY_MS;
const MAX_SESSIONS_PER_USER = 50;

const getSelector = refreshToken => refreshToken.split('.')[0];
const computeExpiry = clock => getClockDate(clock, SESSION_IDLE_TIMEOUT_MS);

/** Resolves to `{accessToken, refreshToken}`. */
export async function startSession(context, client, userId, {linkVerifiedAt = null} = {}) {
  await repository.deleteOldestSessions(client, userId, MAX_SESSIONS_PER_USER - 1);
  const selector = generateToken();
  const refreshToken = `${selector}.${generateToken()}`;
  const session = await repository.insertSession(client, {
    userId,
    selectorHash: hashToken(selector),
    refreshTokenHash: hashToken(refreshToken),
    expiresAt: computeExpiry(context.clock),
    linkVerifiedAt,
  });
  return {accessToken: signAccessToken(context, session), refreshToken};
}

/** Resolves to `{userId, sessionId}`, or to undefined. */
export function findSession({pool}, refreshToken) {
  return repository.selectSessionBySelector(pool, hashToken(getSelector(refreshToken)));
}

export function endSession({pool}, refreshToken) {
  return repository.deleteSession(pool, hashToken(getSelector(refreshToken)));
}

/**
 * The successor is a keyed hash of `refreshToken`, so a retry after a lost response receives the same
 * one, however late. A token whose successor has been used proves that a copy exists, and ends the session.
 */
export async function refreshSession(context, refreshToken) {
  const {config, pool, clock} = context;
  const selector = getSelector(refreshToken);
  const secret = computeKeyedHash(config, 'refreshToken', refreshToken).toString('base64url');
  const successor = `${selector}.${secret}`;
  const session = await repository.rotateRefreshToken(pool, {
    selectorHash: hashToken(selector),
    presentedHash: hashToken(refreshToken),
    successorHash: hashToken(successor),
    now: getClockDate(clock),
    expiresAt: computeExpiry(clock),
  });
  if (!session) {
    await endSession(context, refreshToken);
    throw new ApiError(401, 'invalidRefreshToken', 'refreshToken is unknown, expired or reused.');
  }
  return {accessToken: signAccessToken(context, session), refreshToken: successor};
}
