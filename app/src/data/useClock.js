import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {MINUTE_MS, getLocalDate} from '@ridgepace/shared';
import {useServices} from './contexts.js';
import {subscribeToForeground} from '../lib/subscribeToForeground.js';

/** `deriveValue(nowMs)` for `clock`, refreshed every `intervalMs` and on return to the foreground. */
export function useClockValue(clock, deriveValue, intervalMs) {
  const [value, setValue] = useState(() => deriveValue(clock.getNowMs()));
  useEffect(() => {
    const updateValue = () => setValue(deriveValue(clock.getNowMs()));
    // Timers keep running during a background recording, where a render only costs battery.
    const timer = setInterval(
      () => AppState.currentState !== 'background' && updateValue(),
      intervalMs,
    );
    const unsubscribe = subscribeToForeground(updateValue);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, deriveValue, intervalMs]);
  return value;
}

export const useNowMs = (intervalMs = MINUTE_MS) =>
  useClockValue(useServices().clock, Number, intervalMs);

/** The runner's local date. It causes a render only when the date changes. */
export const useToday = () => useClockValue(useServices().clock, getLocalDate, MINUTE_MS);
