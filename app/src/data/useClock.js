import {useContext, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {MINUTE_MS, getLocalDate} from '@ridgepace/shared';
import {useServices} from './contexts.js';
import {PauseStoreContext} from './useDatabaseValue.js';
import {subscribeToForeground} from '../lib/subscribeToForeground.js';

/**
 * `deriveValue(nowMs)` for `clock`, refreshed every `intervalMs` and on return to the foreground. Like
 * `useDatabaseValue`, it keeps its value while the nearest PauseStoreContext is paused.
 */
export function useClockValue(clock, deriveValue, intervalMs) {
  const [value, setValue] = useState(() => deriveValue(clock.getNowMs()));
  const pauseStore = useContext(PauseStoreContext);
  useEffect(() => {
    function updateValue() {
      if (!pauseStore.getState().isPaused) setValue(deriveValue(clock.getNowMs()));
    }
    // Timers keep running during a background recording, where a render only costs battery.
    const timer = setInterval(
      () => AppState.currentState !== 'background' && updateValue(),
      intervalMs,
    );
    const subscriptions = [subscribeToForeground(updateValue), pauseStore.subscribe(updateValue)];
    return () => {
      clearInterval(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [clock, deriveValue, intervalMs, pauseStore]);
  return value;
}

export const useNowMs = (intervalMs = MINUTE_MS) =>
  useClockValue(useServices().clock, Number, intervalMs);

/** The runner's local date. It causes a render only when the date changes. */
export const useToday = () => useClockValue(useServices().clock, getLocalDate, MINUTE_MS);
