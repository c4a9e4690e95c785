// These counters live in PostgreSQL, so they hold across processes and restarts.
import {DAY_MS, MINUTE_MS} from '@ridgepace/shared';
import {ApiError} from '../../ApiError.js';
import {deleteCounter, incrementCounter} from '../../repositories/attemptCounters.js';
import {computeKeyedHash} from '../secretTokens.js';

const DEFAULT_WINDOW_MS = 15 * MINUTE_MS;
const LIMITS = {
  signInByIp: {maxCount: 300},
  passwordByEmailAndIp: {maxCount: 10},
  passwordByEmail: {maxCount: 50},
  passwordChangeByUser: {maxCount: 5},
  creatorPasswordByAccount: {maxCount: 10},
  linkByMailboxAndIp: {maxCount: 5},
  linkByMailbox: {maxCount: 15},
  crewEntriesByLink: {maxCount: 120},
  rankingTimeByUser: {maxCount: 20, windowMs: DAY_MS},
};

export function createRateLimitError(retryAfterMs) {
  return new ApiError(429, 'tooManyRequests', 'The request rate limit is exceeded.', {
    retryAfterS: Math.ceil(retryAfterMs / 1000),
    retryAfterMinutes: Math.ceil(retryAfterMs / MINUTE_MS),
  });
}

/** Counts one attempt of `subject`, and rejects with a 429 ApiError beyond the limit `limitName`. */
export async function countAttempt({config, pool, clock}, limitName, subject) {
  const {maxCount, windowMs = DEFAULT_WINDOW_MS} = LIMITS[limitName];
  const nowMs = clock.getNowMs();
  const {attemptCount, expiresAt} = await incrementCounter(pool, {
    keyHash: computeKeyedHash(config, limitName, subject),
    now: new Date(nowMs),
    expiresAt: new Date(nowMs + windowMs),
  });
  if (attemptCount > maxCount) throw createRateLimitError(expiresAt - nowMs);
}

export function resetAttempts({config, pool}, limitName, subject) {
  return deleteCounter(pool, computeKeyedHash(config, limitName, subject));
}
