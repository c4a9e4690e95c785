import {useCallback} from 'react';
import {useRuntime} from '../contexts.js';
import {useAsyncValue} from '../useAsyncValue.js';
import {loadActivityTrack} from './loadActivityTrack.js';

/** See `loadActivityTrack`. `activity` may be null. */
export function useActivityTrack(activity, {isLocalOnly = false} = {}) {
  const runtime = useRuntime();
  const {value, isLoading, error, reloadValue} = useAsyncValue(
    useCallback(
      () => activity && loadActivityTrack(runtime, activity, {isLocalOnly}),
      [runtime, activity, isLocalOnly],
    ),
  );
  return {track: value, isLoading, error, reloadTrack: reloadValue};
}
