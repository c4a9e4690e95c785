import {clampNumber} from '../core/index.js';
import {MAX_RUNNING_SPEED_M_PER_S} from '../live/createPaceModel.js';

// 3:20 per km. Only a runner who averages nearly this exceeds it over a part of a race.
const FAST_SPEED_M_PER_S = 5;

/** The highest credible speed over a part of a race, between `factors` times its mean `speedMPerS`. */
export function computeMaxSpeed(speedMPerS, [minFactor, maxFactor]) {
  const credibleMPerS = clampNumber(
    FAST_SPEED_M_PER_S,
    minFactor * speedMPerS,
    maxFactor * speedMPerS,
  );
  return Math.min(MAX_RUNNING_SPEED_M_PER_S, credibleMPerS);
}
