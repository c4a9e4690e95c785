import {useCallback} from 'react';
import {useStore} from 'zustand';
import {useRuntime} from '../contexts.js';
import {useAsyncValue} from '../useAsyncValue.js';
import {getActivity, listActivities} from './listActivities.js';

/** See `listActivities`. */
export function useActivities() {
  const {database} = useRuntime();
  return useStore(database.store, () => listActivities(database));
}

/** Loads the activities that launch left in storage, if `isRequired`. */
function useOlderActivities(isRequired) {
  const {database} = useRuntime();
  const isLoaded = useStore(database.store, state => state.fullyLoadedTypes.includes('activity'));
  const shouldLoad = isRequired && !isLoaded;
  const {error, reloadValue} = useAsyncValue(
    useCallback(() => shouldLoad && database.loadAllRecords('activity'), [database, shouldLoad]),
  );
  return {isLoading: shouldLoad && !error, error, reloadActivities: reloadValue};
}

/** The whole history. While `isLoading`, `activities` holds the recent ones. */
export function useAllActivities() {
  return {activities: useActivities(), ...useOlderActivities(true)};
}

/** `activity` is the merged activity that has a member with `activityId`, or null. */
export function useActivityLookup(activityId) {
  const {database} = useRuntime();
  const activity = useStore(database.store, () => getActivity(database, activityId));
  return {activity, ...useOlderActivities(Boolean(activityId) && !activity)};
}

/** Null without `activityId`, while an old activity loads, and when it no longer exists. */
export const useActivity = activityId => useActivityLookup(activityId).activity;
