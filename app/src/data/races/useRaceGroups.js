import {useMemo} from 'react';
import {groupRaces} from '@ridgepace/shared';
import {useLiveRaceId} from '../liveRace/useLiveRaceId.js';
import {useToday} from '../useClock.js';
import {useRecords} from '../useRecords.js';

/** The result of `groupRaces` for the runner's races, with the `today` that it used. */
export function useRaceGroups() {
  const races = useRecords('race');
  const results = useRecords('raceResult');
  const liveRaceId = useLiveRaceId();
  const today = useToday();
  return useMemo(
    () => ({today, ...groupRaces({races, results, liveRaceId, today})}),
    [races, results, liveRaceId, today],
  );
}
