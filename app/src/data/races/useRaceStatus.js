import {getRaceStatus} from '@ridgepace/shared';
import {useLiveRaceId} from '../live/race/useLiveRaceId.js';
import {useRecord} from '../useRecords.js';

/** 'planned', 'live', 'finished' or 'dnf'. */
export function useRaceStatus(raceId) {
  const result = useRecord('raceResult', raceId);
  return getRaceStatus({result, isLive: useLiveRaceId() === raceId});
}
