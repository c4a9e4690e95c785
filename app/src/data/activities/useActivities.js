import {listSeparateIds} from '@ridgepace/shared';
import {useCallback} from 'react';
import {useRuntime} from '../contexts.js';
import {useAsyncValue} from '../useAsyncValue.js';
import {useDatabaseValue} from '../useDatabaseValue.js';
import {getActivity, listActivities, loadAllActivities} from './listActivities.js';

/** See `listActivities`. */
export const useActivities = () => useDatabaseValue(listActivities);

/** Loads the activities that launch left in storage, if `isRequired`. */
function useOlderActivities(isRequired) {
  const {database} = useRuntime();
  const isLoaded = useDatabaseValue(({store}) =>
    store.getState().fullyLoadedTypes.includes('activity'),
  );
  const shouldLoad = isRequired && !isLoaded;
  const {error, reloadValue} = useAsyncValue(
    useCallback(() => shouldLoad && loadAllActivities(database), [database, shouldLoad]),
  );
  return {isLoading: shouldLoad && !error, error, reloadActivities: reloadValue};
}

/** The whole history. While `isLoading`, `activities` holds the recent ones. */
export function useAllActivities() {
  return {activities: useActivities(), ...useOlderActivities(true)};
}

/** `activity` is the merged activity that has a member with `activityId`, or null. */
export function useActivityLookup(activityId) {
  const activity = useDatabaseValue(database => getActivity(database, activityId));
  return {activity, ...useOlderActivities(Boolean(activityId) && !activity)};
}

/** Null without `activityId`, while an old activity loads, and when it no longer exists. */
export const useActivity = activityId => useActivityLookup(activityId).activity;

export const useHasSeparatedCopy = activity =>
  useDatabaseValue(database =>
    listSeparateIds(activity).some(id => database.getRecord('activity', id)),
  );
