import {useEffect, useState} from 'react';

const DEBOUNCE_MS = 250;

/** Follows `value` once it has stopped changing, for a request that depends on typed text. */
export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
