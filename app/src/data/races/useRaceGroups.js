import {useMemo} from 'react';
import {MINUTE_MS, groupRaces, hasRaceRecording} from '@ridgepace/shared';
import {useActivities} from '../activities/useActivities.js';
import {useRuntime} from '../contexts.js';
import {useLiveRaceId} from '../live/race/useLiveRaceId.js';
import {getRaceTimes} from '../prediction/raceTimes.js';
import {useNowMs} from '../useClock.js';
import {useRecords} from '../useRecords.js';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** The result of `groupRaces` for the runner's races, or only for the one with `raceId`. */
export function useRaceGroups(raceId) {
  const {database} = useRuntime();
  const races = useRecords('race');
  const results = useRecords('raceResult');
  const activities = useActivities();
  const liveRaceId = useLiveRaceId();
  const nowMs = useNowMs(REFRESH_INTERVAL_MS);
  return useMemo(
    () =>
      groupRaces({
        races: raceId ? races.filter(race => race.id === raceId) : races,
        results,
        liveRaceId,
        nowMs,
        hasRecording: race => hasRaceRecording(race, activities),
        getSlowEndS(race) {
          const {finishEstimate, goalS} = getRaceTimes(database, race, nowMs);
          return Math.max(finishEstimate?.highS ?? 0, goalS ?? 0);
        },
      }),
    [database, races, raceId, results, activities, liveRaceId, nowMs],
  );
}

/** The entry of `groupRaces` for `raceId`, or null if the race does not exist. */
export function useRaceEntry(raceId) {
  const {targets, past} = useRaceGroups(raceId);
  return targets[0] ?? past[0] ?? null;
}
