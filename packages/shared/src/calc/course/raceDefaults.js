import {roundToMultiple} from '../core/math.js';

// GPS measures a marathon up to about 3% long.
const MIN_ULTRA_DISTANCE_M = 44_000;
const MAX_ROAD_GAIN_M_PER_KM = 10;

/** The type that the race form preselects. `elevGainM` may be unknown. */
export function suggestRaceType({distanceM, elevGainM = Infinity}) {
  if (distanceM >= MIN_ULTRA_DISTANCE_M) return 'ultra';
  return elevGainM * 1000 < MAX_ROAD_GAIN_M_PER_KM * distanceM ? 'road' : 'trail';
}

/** The totals that a race takes from its course. */
export const getCourseTotals = ({distanceM, elevGainM, elevLossM}) => ({
  distanceM: roundToMultiple(distanceM, 10),
  elevGainM,
  elevLossM,
});
