import {useMemo} from 'react';
import {listWaypointChoices} from '@ridgepace/shared';
import {useCheckpoints} from './useRacePlanRecords.js';

export function useWaypointChoices({race, course}) {
  const checkpoints = useCheckpoints(race.id);
  return useMemo(
    () => listWaypointChoices({race, course, checkpoints}),
    [race, course, checkpoints],
  );
}
