import {createContext, useCallback, useContext, useRef, useSyncExternalStore} from 'react';
import {createStore} from 'zustand/vanilla';
import {useRuntime} from './contexts.js';

export const createPauseStore = () => createStore(() => ({isPaused: false}));
export const PauseStoreContext = createContext(createPauseStore());

/**
 * Subscribes to `selectValue(database)`, which must return a referentially stable value. While the
 * nearest PauseStoreContext is paused, it keeps its last value and causes no render.
 */
export function useDatabaseValue(selectValue) {
  const {database} = useRuntime();
  const pauseStore = useContext(PauseStoreContext);
  const snapshotRef = useRef(null);
  const subscribe = useCallback(
    listener => {
      const subscriptions = [database.store, pauseStore].map(store => store.subscribe(listener));
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [database, pauseStore],
  );
  return useSyncExternalStore(subscribe, () => {
    if (!snapshotRef.current || !pauseStore.getState().isPaused) {
      snapshotRef.current = {value: selectValue(database)};
    }
    return snapshotRef.current.value;
  });
}
