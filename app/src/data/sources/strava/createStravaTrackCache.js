import {DAY_MS, buildTrack, decodeTrack, encodeTrack, stravaEndpoints} from '@ridgepace/shared';
import {createSerialQueue} from '../../createSerialQueue.js';

// The cache limit of Strava's API policy.
const CACHE_LIFETIME_MS = 7 * DAY_MS;

export function createStravaTrackCache({api, database, services: {clock}}) {
  // Concurrent loads of one activity then cost one request.
  const enqueueTask = createSerialQueue();

  async function downloadTrack({id, externalId, startAt, distanceM}) {
    const {series} = await api.callEndpoint(stravaEndpoints.getActivitySeries, {
      params: {activityId: externalId},
    });
    const startMs = Date.parse(startAt);
    const timesMs = series?.elapsedTimesS.map(elapsedS => startMs + elapsedS * 1000);
    const text = series && encodeTrack(buildTrack({...series, timesMs}));
    await database.runTransaction(transaction => {
      // Strava may have been disconnected during the request.
      if (!database.getRecord('activity', id)) return;
      transaction.saveRecord('cachedTrack', {
        id,
        distanceM,
        fetchedAtMs: clock.getNowMs(),
        track: text && transaction.createBlob(text),
      });
    });
    return text && decodeTrack(text);
  }

  async function readTrack(activity, isLocalOnly) {
    const cached = database.getRecord('cachedTrack', activity.id);
    if (cached?.distanceM === activity.distanceM) {
      return cached.track && decodeTrack(await database.readBlob(cached.track));
    }
    return isLocalOnly || activity.isUnmeasured ? null : downloadTrack(activity);
  }

  return {
    loadTrack: (activity, {isLocalOnly}) =>
      isLocalOnly ? readTrack(activity, true) : enqueueTask(() => readTrack(activity, false)),

    pruneExpiredTracks: () =>
      database.runTransaction(transaction => {
        for (const {id, fetchedAtMs} of database.listRecords('cachedTrack')) {
          if (clock.getNowMs() - fetchedAtMs >= CACHE_LIFETIME_MS) {
            transaction.deleteRecord('cachedTrack', id);
          }
        }
      }),
  };
}
