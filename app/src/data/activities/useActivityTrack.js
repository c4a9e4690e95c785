import {useCallback} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useRuntime} from '../contexts.js';
import {useAsyncValue} from '../useAsyncValue.js';
import {loadActivityTrack} from './loadActivityTrack.js';

/** See `loadActivityTrack`. `activity` is a merged activity or null. */
export function useActivityTrack(activity, {isLocalOnly = false} = {}) {
  const runtime = useRuntime();
  const {store, getRecord} = runtime.database;
  // The stored records carry no flags, so excluding the activity does not load its track again.
  const members = useStore(
    store,
    useShallow(() => activity?.members.map(member => getRecord('activity', member.id) ?? member)),
  );
  const {value, isLoading, error, reloadValue} = useAsyncValue(
    useCallback(
      () => members && loadActivityTrack(runtime, {...members[0], members}, {isLocalOnly}),
      [runtime, members, isLocalOnly],
    ),
  );
  return {track: value, isLoading, error, reloadTrack: reloadValue};
}
