import {useMemo} from 'react';
import {useRecord} from '../useRecords.js';
import {deriveRaceTimes} from './raceTimes.js';
import {useModelInputs} from './useModelInputs.js';

/** `{prediction, finishEstimate, goalS, targetS, reference, qualifyingCount}`. `race` may be null. */
export function useRaceTimes(race) {
  const inputs = useModelInputs(race);
  const goalS = useRecord('racePlan', race?.id)?.goalS;
  return useMemo(() => deriveRaceTimes({...inputs, goalS}), [inputs, goalS]);
}
