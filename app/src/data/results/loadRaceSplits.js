import {
  BUILD_UP_DAY_COUNT,
  countCalendarDays,
  getLocalDate,
  measureSplitsInSteps,
} from '@ridgepace/shared';
import {getActivity} from '../activities/listActivities.js';
import {loadActivityTrack} from '../activities/loadActivityTrack.js';
import {loadRaceActivities} from '../prediction/loadRaceActivities.js';
import {loadCourse} from '../races/loadCourse.js';
import {runStepsAsync} from '../../lib/runStepsAsync.js';
import {LOADED_DAY_COUNT} from '../storage/openUserDatabase.js';

const measurementsByResult = new WeakMap();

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
  const activity = getActivity(runtime.database, result.activityId);
  const cached = measurementsByResult.get(result);
  if (cached?.race === race && cached.activity === activity) return cached.measurement;

  const course = await loadCourse(runtime.database, race);
  const track = activity && (await loadActivityTrack(runtime, activity, trackOptions));
  if (!track) {
    const linkedStatus = activity ? 'noTrack' : 'activityMissing';
    return {status: result.activityId ? linkedStatus : 'unlinked', course, splits: null};
  }
  const steps = measureSplitsInSteps({race, result, course, track});
  const measurement = runStepsAsync(steps, {clock: runtime.services.clock}).then(splits => ({
    status: splits ? 'measured' : 'mismatched',
    course,
    splits,
  }));
  measurementsByResult.set(result, {race, activity, measurement});
  return measurement;
}
