import {useEffect, useState} from 'preact/hooks';

const DOUBLE_TAP_MS = 800;

/** `[value, setValue]`, where a value returns to null after `durationMs`. */
export function useExpiringValue(durationMs, initialValue = null) {
  const [value, setValue] = useState(initialValue);
  useEffect(() => {
    const timer = value && setTimeout(setValue, durationMs, null);
    return () => clearTimeout(timer);
  }, [value, durationMs]);
  return [value, setValue];
}

/** `[isLocked, lockButtons]`, for buttons that appear where the second half of a double tap lands. */
export function useTapLock({isInitiallyLocked = false} = {}) {
  const [lock, setLock] = useExpiringValue(DOUBLE_TAP_MS, isInitiallyLocked);
  return [Boolean(lock), () => setLock({})];
}
