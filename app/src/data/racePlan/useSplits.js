import {useMemo} from 'react';
import {buildSplits} from '@ridgepace/shared';
import {useProfile} from '../profile/useProfile.js';

/** The splits of `schedule` in the runner's units, whether any has hills, and the slowest pace among them. */
export function useSplits(profile, schedule) {
  const {units} = useProfile();
  return useMemo(() => {
    const splits = buildSplits({profile, schedule, units});
    return {
      splits,
      hasHills: splits.some(split => split.gainM + split.lossM > 0),
      slowestPaceSPerKm: Math.max(...splits.map(split => split.paceSPerKm)),
    };
  }, [profile, schedule, units]);
}
