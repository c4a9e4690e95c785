// These counters live in PostgreSQL, so they hold across processes and restarts.
import {MINUTE_MS} from '@ridgepace/shared';
import {ApiError} from '../../ApiError.js';
import {deleteCounter, incrementCounter} from '../../repositories/attemptCounters.js';
import {computeKeyedHash} from '../secretTokens.js';

const WINDOW_MS = 15 * MINUTE_MS;
const MAX_ATTEMPT_COUNTS = {
  signInByIp: 300,
  passwordByEmailAndIp: 10,
  passwordByEmail: 50,
  passwordChangeByUser: 5,
  creatorPasswordByAccount: 10,
  magicLinkByRecipient: 5,
  confirmationByRecipient: 5,
  deletionLinkByRecipient: 5,
};

export function createRateLimitError(retryAfterMs) {
  return new ApiError(429, 'tooManyRequests', 'The request rate limit is exceeded.', {
    retryAfterS: Math.ceil(retryAfterMs / 1000),
    retryAfterMinutes: Math.ceil(retryAfterMs / MINUTE_MS),
  });
}

/** Counts one attempt of `subject`, and rejects with a 429 ApiError beyond the limit `limitName`. */
export async function countAttempt({config, pool, clock}, limitName, subject) {
  const nowMs = clock.getNowMs();
  const {attemptCount, expiresAt} = await incrementCounter(pool, {
    keyHash: computeKeyedHash(config, limitName, subject),
    now: new Date(nowMs),
    expiresAt: new Date(nowMs + WINDOW_MS),
  });
  if (attemptCount > MAX_ATTEMPT_COUNTS[limitName]) throw createRateLimitError(expiresAt - nowMs);
}

export function resetAttempts({config, pool}, limitName, subject) {
  return deleteCounter(pool, computeKeyedHash(config, limitName, subject));
}
