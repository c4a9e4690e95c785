import {
  buildCourseInSteps,
  buildHeartRateCurveInSteps,
  createRaceProfile,
  listActivitySplitsInSteps,
} from '@ridgepace/shared';
import {useCallback} from 'react';
import {useServices} from '../contexts.js';
import {runStepsAsync} from '../../lib/runStepsAsync.js';
import {useAsyncValue} from '../useAsyncValue.js';

/** Returns null without elevations, or if the position never changes, as on a treadmill. */
function* buildProfileInSteps(track) {
  if (!track.lats || !track.elevationsM) return null;
  try {
    const course = yield* buildCourseInSteps(track);
    yield 1;
    return createRaceProfile(course, course);
  } catch (error) {
    if (error.code === 'fileTooFewPoints' || error.code === 'fileNoElevation') return null;
    throw error;
  }
}

/** A `useAsyncValue` result whose `value` is `{profile, heartRateCurve, splits}`, or null without `track`. */
export function useTrackDetails(track, units) {
  const {clock} = useServices();
  return useAsyncValue(
    useCallback(
      async () =>
        track && {
          profile: await runStepsAsync(buildProfileInSteps(track), {clock}),
          heartRateCurve: await runStepsAsync(buildHeartRateCurveInSteps(track), {clock}),
          splits: await runStepsAsync(listActivitySplitsInSteps(track, units), {clock}),
        },
      [clock, track, units],
    ),
  );
}
