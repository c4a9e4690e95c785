import {useCallback, useMemo} from 'react';
import {createRaceProfile} from '@ridgepace/shared';
import {useRuntime} from '../contexts.js';
import {useAsyncValue} from '../useAsyncValue.js';
import {getCachedCourse, loadCourse} from './loadCourse.js';

/**
 * `course` is null for a race without one. `profile` is null only when `race` is: while the course
 * loads, or after an `error`, it spreads the race's totals evenly.
 */
export function useCourse(race) {
  const {database} = useRuntime();
  // A sync replaces the reference object, so the load depends on its values.
  const {id, chunkCount} = race?.course ?? {};
  const {value, error, reloadValue} = useAsyncValue(
    useCallback(
      () => loadCourse(database, {course: id && {id, chunkCount}}),
      [database, id, chunkCount],
    ),
  );
  const course = value ?? getCachedCourse(database, race);
  const profile = useMemo(() => (race ? createRaceProfile(race, course) : null), [race, course]);
  return {
    course,
    profile,
    error,
    isLoading: Boolean(id) && !course && !error,
    reloadCourse: reloadValue,
  };
}
