import {useEffect, useState} from 'react';
import {useServices} from './contexts.js';

/** Runs the memoised `loadValue` whenever it changes. The result of an earlier call is never returned. */
export function useAsyncValue(loadValue) {
  const {logger} = useServices();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const settleResult = outcome => isCurrent && setResult({loadValue, attemptIndex, ...outcome});
    Promise.resolve()
      .then(loadValue)
      .then(
        value => settleResult({value}),
        error => {
          logger.logError('screen:load', error);
          settleResult({error});
        },
      );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, attemptIndex, logger]);

  const current =
    result?.loadValue === loadValue && result.attemptIndex === attemptIndex ? result : null;
  return {
    value: current?.value ?? null,
    error: current?.error ?? null,
    isLoading: current === null,
    reloadValue: () => setAttemptIndex(index => index + 1),
  };
}
