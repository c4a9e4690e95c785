import {ipKeyGenerator, rateLimit} from 'express-rate-limit';
import {HOUR_MS, MINUTE_MS} from '@ridgepace/shared';
import {countAttempt, createRateLimitError} from '../services/account/attemptLimits.js';

// Counted in memory, per endpoint and process: by user, or by IP address on a public endpoint.
// `ipLimit` is high because a whole start line may share one address.
const REQUEST_POLICIES = {
  general: {windowMs: MINUTE_MS, userLimit: 600, ipLimit: 20_000},
  sync: {windowMs: MINUTE_MS, userLimit: 3000},
  rankingUpload: {windowMs: HOUR_MS, userLimit: 60},
  webhook: {windowMs: MINUTE_MS, ipLimit: 6000},
};

/** The client's IPv4 address or IPv6 subnet, after the trusted proxies. */
export const getClientIp = request => ipKeyGenerator(request.ip ?? '');

export function createRateLimiter(context, endpoint) {
  if (endpoint.rateLimit === 'signIn') {
    return async (request, response, next) => {
      await countAttempt(context, 'signInByIp', getClientIp(request));
      next();
    };
  }
  const {windowMs, userLimit, ipLimit} = REQUEST_POLICIES[endpoint.rateLimit];
  return rateLimit({
    windowMs,
    limit: endpoint.access === 'public' ? ipLimit : userLimit,
    legacyHeaders: false,
    keyGenerator: (request, response) => response.locals.identity?.userId ?? getClientIp(request),
    handler: (request, response, next) =>
      next(createRateLimitError(request.rateLimit.resetTime - Date.now())),
  });
}
