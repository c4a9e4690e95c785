import {useMemo} from 'react';
import {HOUR_MS} from '@ridgepace/shared';
import {useActivities} from '../activities/useActivities.js';
import {useServices} from '../contexts.js';
import {useNowMs} from '../useClock.js';
import {useRecord} from '../useRecords.js';
import {deriveRaceTimes} from './raceTimes.js';
import {useRaceResults} from './useRaceResults.js';

/** `{prediction, planTime, goalS, targetS, reference, qualifyingCount}`. `race` may be null. */
export function useRaceTimes(race) {
  const {clock} = useServices();
  const activities = useActivities();
  const results = useRaceResults();
  const goalS = useRecord('racePlan', race?.id)?.goalS;
  const tickMs = useNowMs(HOUR_MS);
  return useMemo(() => {
    // The tick expires old activities; reading the clock admits one that started since the last tick.
    const nowMs = Math.max(tickMs, clock.getNowMs());
    return deriveRaceTimes({race, activities, results, goalS, nowMs});
  }, [race, activities, results, goalS, tickMs, clock]);
}
