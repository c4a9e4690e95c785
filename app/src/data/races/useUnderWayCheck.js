import {MINUTE_MS, RACE_PLAN_LIMITS, getRaceStartMs, hasRaceRecording} from '@ridgepace/shared';
import {useCallback} from 'react';
import {useActivities} from '../activities/useActivities.js';
import {useRuntime} from '../contexts.js';
import {getRaceTimes} from '../prediction/raceTimes.js';
import {useNowMs} from '../useClock.js';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Returns `isUnderWay(race)`: the race has started, its slow end has not passed and it has no recording. */
export function useUnderWayCheck() {
  const {database} = useRuntime();
  const activities = useActivities();
  const nowMs = useNowMs(REFRESH_INTERVAL_MS);
  return useCallback(
    race => {
      const elapsedS = (nowMs - getRaceStartMs(race)) / 1000;
      if (elapsedS < 0 || elapsedS > RACE_PLAN_LIMITS.maxDurationS) return false;
      const {finishEstimate, goalS} = getRaceTimes(database, race, nowMs);
      return (
        elapsedS < Math.max(finishEstimate?.highS ?? 0, goalS ?? 0) &&
        !hasRaceRecording(race, activities)
      );
    },
    [database, activities, nowMs],
  );
}
