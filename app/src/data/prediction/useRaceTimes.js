import {DAY_MS, getLocalDate} from '@ridgepace/shared';
import {useMemo} from 'react';
import {useRuntime} from '../contexts.js';
import {useRecord} from '../useRecords.js';
import {deriveRaceTimes, getRaceTimes} from './raceTimes.js';
import {useModelInputs} from './useModelInputs.js';

/** `{prediction, finishEstimate, goalS, targetS, reference, qualifyingCount}`. `race` may be null. */
export function useRaceTimes(race) {
  const inputs = useModelInputs(race);
  const goalS = useRecord('racePlan', race?.id)?.goalS;
  return useMemo(() => deriveRaceTimes({...inputs, goalS}), [inputs, goalS]);
}

/** Returns `getCourseTimes(raceFields)`: the times of an unsaved race at the runner's level of today. */
export function useCourseTimes() {
  const {database, services} = useRuntime();
  return raceFields => {
    const nowMs = services.clock.getNowMs();
    return getRaceTimes(database, {...raceFields, date: getLocalDate(nowMs + DAY_MS)}, nowMs);
  };
}
