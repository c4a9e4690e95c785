import {useMemo} from 'react';
import {groupRaces, hasRaceRecording} from '@ridgepace/shared';
import {useActivities} from '../activities/useActivities.js';
import {useLiveRaceId} from '../live/race/useLiveRaceId.js';
import {useToday} from '../useClock.js';
import {useRecords} from '../useRecords.js';
import {useUnderWayCheck} from './useUnderWayCheck.js';

/** The result of `groupRaces` for the runner's races, with the `today` that it used. */
export function useRaceGroups() {
  const races = useRecords('race');
  const results = useRecords('raceResult');
  const activities = useActivities();
  const liveRaceId = useLiveRaceId();
  const today = useToday();
  const isUnderWay = useUnderWayCheck();
  return useMemo(() => {
    const hasRecording = race => hasRaceRecording(race, activities);
    return {today, ...groupRaces({races, results, liveRaceId, today, hasRecording, isUnderWay})};
  }, [races, results, activities, liveRaceId, today, isUnderWay]);
}
