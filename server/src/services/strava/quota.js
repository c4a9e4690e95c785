import {DAY_MS, MINUTE_MS} from '@ridgepace/shared';
import {ApiError} from '../../ApiError.js';
import {incrementCounter} from '../../repositories/attemptCounters.js';
import {postponeQuotaReset, selectApplication} from '../../repositories/stravaApplications.js';
import {computeKeyedHash} from '../secretTokens.js';

const HEADER_PREFIXES = ['x-ratelimit', 'x-readratelimit'];

// In the order of the header values. `athleteLimit` keeps one athlete from spending the whole quota.
const QUOTA_WINDOWS = [
  {durationMs: 15 * MINUTE_MS, athleteLimit: 60},
  {durationMs: DAY_MS, athleteLimit: 300},
];

// Strava's windows are aligned to the UTC clock.
const getWindowEndMs = ({durationMs}, nowMs) => (Math.floor(nowMs / durationMs) + 1) * durationMs;

function createQuotaError(resetMs, nowMs) {
  const retryAfterS = Math.ceil((resetMs - nowMs) / 1000);
  return new ApiError(429, 'stravaRateLimited', `The Strava quota resets in ${retryAfterS} s.`, {
    retryAfterS,
  });
}

/** Throws while the quota is exhausted, because Strava counts refused requests toward the day. */
export async function reserveQuota({config, pool, clock}, athleteId) {
  const nowMs = clock.getNowMs();
  const application = await selectApplication(pool, config.strava.clientId);
  const resetMs = application?.quotaResetsAt?.getTime() ?? 0;
  if (resetMs > nowMs) throw createQuotaError(resetMs, nowMs);

  for (const quotaWindow of QUOTA_WINDOWS) {
    const {attemptCount, expiresAt} = await incrementCounter(pool, {
      keyHash: computeKeyedHash(config, `stravaQuota/${quotaWindow.durationMs}`, athleteId),
      now: new Date(nowMs),
      expiresAt: new Date(getWindowEndMs(quotaWindow, nowMs)),
    });
    if (attemptCount > quotaWindow.athleteLimit) {
      throw createQuotaError(expiresAt.getTime(), nowMs);
    }
  }
}

/** Stores the reset time if `response` reports an exhausted quota, and throws if it is a 429. */
export async function recordQuotaUsage({config, pool, clock}, {status, headers}) {
  const nowMs = clock.getNowMs();
  const readCount = (name, index) => Number(headers[name]?.split(',')[index]);
  const exhaustedWindow =
    QUOTA_WINDOWS.findLast((quotaWindow, index) =>
      HEADER_PREFIXES.some(
        prefix => readCount(`${prefix}-usage`, index) >= readCount(`${prefix}-limit`, index),
      ),
    ) ?? (status === 429 ? QUOTA_WINDOWS[0] : null);
  if (!exhaustedWindow) return;

  const resetMs = getWindowEndMs(exhaustedWindow, nowMs);
  await postponeQuotaReset(pool, config.strava.clientId, new Date(resetMs));
  if (status === 429) throw createQuotaError(resetMs, nowMs);
}
