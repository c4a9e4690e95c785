import {CodedError, buildLine, buildTrackInSteps} from '@ridgepace/shared';
import {runStepsAsync} from '../../../lib/runStepsAsync.js';
import {readTrackBlob} from '../../activities/readTrackBlob.js';
import {saveCachedTrack} from '../saveCachedTrack.js';
import {callHealthStore} from './callHealthStore.js';

/** Reads routes on demand. Only a route that needed the runner's consent is stored. */
export function createHealthRoutes(runtime) {
  const {database} = runtime;
  const {healthStore, clock} = runtime.services;

  const readSegments = (readRoute, {externalId}) =>
    callHealthStore(async () => {
      await healthStore.assertAccess();
      return readRoute(externalId);
    });

  function buildRouteTrack(segments) {
    const points = segments.flat();
    if (points.length < 2) return null;
    const steps = buildTrackInSteps({
      timesMs: points.map(point => point.timeMs),
      ...buildLine(points),
      elevationsM: points.map(point => point.elevationM),
      segmentStarts: segments.map(segment => points.indexOf(segment[0])),
    });
    return runStepsAsync(steps, {clock});
  }

  return {
    /** Shows no dialog: it rejects with 'healthRouteLocked' until `requestRoute` has succeeded. */
    async loadTrack(activity) {
      const cached = database.getRecord('cachedTrack', activity.id);
      if (cached?.distanceM === activity.distanceM) return readTrackBlob(runtime, cached.track);
      const segments = await readSegments(healthStore.readRouteSegments, activity);
      if (segments) return buildRouteTrack(segments);
      throw new CodedError('healthRouteLocked', 'The route requires consent.', {
        activityId: activity.id,
      });
    },

    /** Resolves to whether the runner consented. */
    async requestRoute(activityId) {
      const activity = database.getRecord('activity', activityId);
      const segments = await readSegments(healthStore.requestRouteSegments, activity);
      if (segments) await saveCachedTrack(runtime, activity, await buildRouteTrack(segments));
      return segments !== null;
    },
  };
}
