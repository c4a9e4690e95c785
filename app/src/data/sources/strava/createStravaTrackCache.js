import {DAY_MS, buildTrackInSteps, stravaEndpoints} from '@ridgepace/shared';
import {readTrackBlob} from '../../activities/readTrackBlob.js';
import {createSerialQueue} from '../../../lib/createSerialQueue.js';
import {runStepsAsync} from '../../../lib/runStepsAsync.js';
import {saveCachedTrack} from '../saveCachedTrack.js';

// The cache limit of Strava's API policy.
const CACHE_LIFETIME_MS = 7 * DAY_MS;

function convertSeriesInSteps(series, startMs) {
  const timesMs = series.elapsedTimesS.map(elapsedS => startMs + elapsedS * 1000);
  return buildTrackInSteps({...series, timesMs});
}

export function createStravaTrackCache(runtime) {
  const {api, database} = runtime;
  const {clock} = runtime.services;
  // Concurrent loads of one activity then cost one request.
  const enqueueTask = createSerialQueue();

  async function downloadTrack(activity) {
    const {series} = await api.callEndpoint(stravaEndpoints.getActivitySeries, {
      params: {activityId: activity.externalId},
    });
    const steps = series && convertSeriesInSteps(series, Date.parse(activity.startAt));
    await saveCachedTrack(runtime, activity, steps && (await runStepsAsync(steps, {clock})));
  }

  async function readTrack(activity, isLocalOnly) {
    const getCachedRecord = () => database.getRecord('cachedTrack', activity.id);
    if (getCachedRecord()?.distanceM !== activity.distanceM) {
      if (isLocalOnly || activity.isUnmeasured) return null;
      await downloadTrack(activity);
    }
    return readTrackBlob(runtime, getCachedRecord()?.track);
  }

  return {
    loadTrack: (activity, {isLocalOnly}) =>
      isLocalOnly ? readTrack(activity, true) : enqueueTask(() => readTrack(activity, false)),

    pruneExpiredTracks: () =>
      database.runTransaction(transaction => {
        for (const {id, fetchedAtMs} of database.listRecords('cachedTrack')) {
          if (id.startsWith('strava:') && clock.getNowMs() - fetchedAtMs >= CACHE_LIFETIME_MS) {
            transaction.deleteRecord('cachedTrack', id);
          }
        }
      }),
  };
}
