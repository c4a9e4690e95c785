import express from 'express';
import {DAY_MS, MINUTE_MS} from '@ridgepace/shared';
import {formatId, sendFault} from './protocol.js';

const WINDOW_DURATIONS_MS = [15 * MINUTE_MS, DAY_MS];
const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 200;

const isVisible = (athlete, {payload}) =>
  !payload.private || athlete.grant.scopes.includes('activity:read_all');

export function createApiRouter(state, clock) {
  function countRequest(request, response, next) {
    const nowMs = clock.getNowMs();
    state.requestTimesMs.push(nowMs);
    const usage = WINDOW_DURATIONS_MS.map(
      durationMs =>
        state.requestTimesMs.filter(
          timeMs => Math.floor(timeMs / durationMs) === Math.floor(nowMs / durationMs),
        ).length,
    );
    let isExceeded = false;
    for (const [prefix, limits] of Object.entries(state.limits)) {
      response.set({[`${prefix}-Limit`]: limits.join(), [`${prefix}-Usage`]: usage.join()});
      isExceeded ||= limits.some((limit, index) => usage[index] > limit);
    }
    return isExceeded ? sendFault(response, 'rateLimited') : next();
  }

  function authenticateAthlete(request, response, next) {
    const athlete = [...state.athletes.values()].find(
      ({grant}) =>
        grant?.expiresAtMs > clock.getNowMs() &&
        request.get('authorization') === `Bearer ${grant.accessToken}`,
    );
    if (!athlete) return sendFault(response, 'accessTokenInvalid');
    athlete.requestedUrls.push(request.url);
    response.locals.athlete = athlete;
    const faultName = athlete.queuedFaults.shift();
    return faultName ? sendFault(response, faultName) : next();
  }

  function findActivity({params}, response, next) {
    const {athlete} = response.locals;
    const activity = athlete.activities.get(params.activityId);
    response.locals.activity = activity;
    return activity && isVisible(athlete, activity) ? next() : sendFault(response, 'notFound');
  }

  const router = express.Router().use(countRequest, authenticateAthlete);
  router.get('/athlete', (request, response) =>
    response.json(formatId(response.locals.athlete.id)),
  );

  router.get('/athlete/activities', ({query}, response) => {
    const {athlete} = response.locals;
    const {after = -Infinity, before = Infinity, page = 1} = query;
    const pageSize = Math.min(MAX_PAGE_SIZE, query.per_page ?? DEFAULT_PAGE_SIZE);
    const direction = query.after && !query.before ? 1 : -1;
    // Visibility is applied after paging, which leaves short pages in the middle of the list.
    const activities = [...athlete.activities.values()]
      .filter(({startS}) => startS > Number(after) && startS < Number(before))
      .sort((left, right) => direction * (left.startS - right.startS))
      .slice((page - 1) * pageSize, page * pageSize)
      .filter(activity => isVisible(athlete, activity));
    response.json(activities.map(activity => activity.payload));
  });

  router.get('/activities/:activityId', findActivity, (request, response) => {
    response.json(response.locals.activity.payload);
  });

  router.get('/activities/:activityId/streams', findActivity, ({query}, response) => {
    const {streams} = response.locals.activity;
    if (!streams) return sendFault(response, 'notFound');
    const keys = query.keys.split(',').filter(key => streams[key]);
    response.json(Object.fromEntries(keys.map(key => [key, {data: streams[key]}])));
  });
  return router;
}
