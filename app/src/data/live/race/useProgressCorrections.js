import {useMemo} from 'react';
import {useLiveRaceActions} from './useLiveRace.js';

/** The distances that the runner can choose, ascending. `nearestIndex` is that nearest to the progress, or -1. */
export function useProgressCorrections({recording, plan}, units) {
  const {listCorrections} = useLiveRaceActions();
  return useMemo(() => {
    const corrections = listCorrections(recording, plan, units);
    const errorsM = corrections.map(({progressM}) =>
      Math.abs(progressM - recording.details.progress.progressM),
    );
    return {corrections, nearestIndex: errorsM.indexOf(Math.min(...errorsM))};
  }, [listCorrections, recording, plan, units]);
}
