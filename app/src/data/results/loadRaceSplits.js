import {
  BUILD_UP_DAY_COUNT,
  countCalendarDays,
  getLocalDate,
  joinTracks,
  listLinkedIds,
  measureSplitsInSteps,
  memoizeByIdentity,
} from '@ridgepace/shared';
import {shallow} from 'zustand/vanilla/shallow';
import {getActivity} from '../activities/listActivities.js';
import {listTrackMembers, loadActivityTrack} from '../activities/loadActivityTrack.js';
import {loadRaceActivities} from '../prediction/loadRaceActivities.js';
import {loadCourse} from '../races/loadCourse.js';
import {runStepsAsync} from '../../lib/runStepsAsync.js';
import {LOADED_DAY_COUNT} from '../storage/openUserDatabase.js';

const measurementsByRequest = new WeakMap();
const getRequestCache = memoizeByIdentity(() => new Map());

/** What the splits of `result` depend on. It is referentially stable while none of that changes. */
export function getSplitsRequest(database, race, result) {
  const ids = listLinkedIds(result);
  const activities = [...new Set(ids.flatMap(id => getActivity(database, id) ?? []))];
  const key = [result.finishS, result.dnfKm, result.dnfElapsedS, activities.length, ...ids].join();
  // The stored records carry no flags, which change a merged activity but not its track.
  const trackRecords = activities
    .flatMap(listTrackMembers)
    .map(member => database.getRecord('activity', member.id));
  const cache = getRequestCache(race);
  if (!shallow(cache.get(key)?.trackRecords, trackRecords)) {
    cache.set(key, {race, result, activities, trackRecords});
  }
  return cache.get(key);
}

/** Whether launch loads every activity from the build-up to `race`. */
export const isBuildUpLoaded = (race, today) =>
  countCalendarDays(race.date, today) + BUILD_UP_DAY_COUNT <= LOADED_DAY_COUNT;

/** Loads the activities of race day and of the build-up, if launch left them in storage. */
export async function loadRaceHistory({database, services}, race) {
  if (isBuildUpLoaded(race, getLocalDate(services.clock.getNowMs()))) return;
  await loadRaceActivities(database, [race]);
}

/**
 * Resolves to `{status, course, splits}` for the `raceResult` record `result`. `splits` is null unless
 * `status` is 'measured'; the other statuses are 'unlinked', 'activityMissing', 'noTrack' and
 * 'mismatched'. Rejects when the course or the track exists but cannot be loaded.
 */
export async function loadRaceSplits(runtime, race, result, trackOptions) {
  const request = getSplitsRequest(runtime.database, race, result);
  if (measurementsByRequest.has(request)) return measurementsByRequest.get(request);

  const {activities} = request;
  const course = await loadCourse(runtime.database, race);
  const loadedTracks = await Promise.all(
    activities.map(activity => loadActivityTrack(runtime, activity, trackOptions)),
  );
  const tracks = loadedTracks.filter(Boolean);
  const isComplete = tracks.length === activities.length;
  if (tracks.length === 0 || (trackOptions?.isLocalOnly && !isComplete)) {
    const linkedStatus = activities.length > 0 ? 'noTrack' : 'activityMissing';
    return {status: result.activityId ? linkedStatus : 'unlinked', course, splits: null};
  }
  const steps = measureSplitsInSteps({race, result, course, track: joinTracks(tracks)});
  const measurement = runStepsAsync(steps, {clock: runtime.services.clock}).then(splits => ({
    status: splits ? 'measured' : 'mismatched',
    course,
    splits,
  }));
  measurementsByRequest.set(request, measurement);
  return measurement;
}
