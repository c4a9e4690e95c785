// Applies the file import's rule for slow vehicles one leg at a time.
import {
  MAX_INTERRUPTION_S,
  MIN_OWN_SPEEDS_M_PER_S,
  MIN_SPEED_RATIO,
  isSlowRide,
} from '../track/findSlowRides.js';

const EMPTY_STRETCH = {distanceM: 0, durationS: 0, riseM: 0, interruptionS: 0, isRide: false};

/**
 * The stretch that is fast for this runner up to the end of `leg`, or null. `before` is the progress at
 * its beginning. `effortSpeed` is the runner's own, or null while that is unknown.
 */
export function advanceFastStretch(previous, leg, {effortSpeed, progress}) {
  if (!effortSpeed) return null;
  const ownSpeed = Math.max(MIN_OWN_SPEEDS_M_PER_S.run, effortSpeed);
  const isFast = ({distanceM, durationS}) => distanceM >= MIN_SPEED_RATIO * ownSpeed * durationS;
  const {distanceM, durationS, riseM, interruptionS, isRide} = previous ?? EMPTY_STRETCH;
  const stretch = {
    before: previous?.before ?? progress,
    distanceM: distanceM + leg.distanceM,
    durationS: durationS + leg.durationS,
    riseM: riseM + leg.riseM,
    interruptionS: isFast(leg) ? 0 : interruptionS + leg.durationS,
  };
  return isFast(stretch) && stretch.interruptionS <= MAX_INTERRUPTION_S
    ? {...stretch, isRide: isRide || isSlowRide(stretch, ownSpeed)}
    : null;
}
