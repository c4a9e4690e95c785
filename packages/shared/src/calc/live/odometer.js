import {computeDistanceM} from '../core/index.js';
import {REVERSAL_M} from '../course/elevationProfile.js';

// Distance is measured from an anchor that moves in steps, so that drift during a stop adds none.
const MIN_STEP_M = 10;
// Incremental counterpart of the moving mean that a saved track goes through.
const SMOOTHING_DISTANCE_M = 40;

export const INITIAL_ODOMETER = {distanceM: 0, elevGainM: 0, anchor: null, slope: null};

/** `slope` is `{smoothedM, extremeM, isClimbing}`; `extremeM` is the turning point not yet confirmed. */
function advanceGain({elevGainM, slope}, elevationM, stepM) {
  if (elevationM === null) return {elevGainM, slope};
  if (!slope)
    return {elevGainM, slope: {smoothedM: elevationM, extremeM: elevationM, isClimbing: false}};
  const smoothedM =
    slope.smoothedM + (elevationM - slope.smoothedM) * Math.min(1, stepM / SMOOTHING_DISTANCE_M);
  const riseM = smoothedM - slope.extremeM;
  const isClimbing = slope.isClimbing ? riseM > -REVERSAL_M : riseM >= REVERSAL_M;
  const isExtreme = isClimbing === riseM > 0;
  return {
    elevGainM: elevGainM + (isClimbing && isExtreme ? riseM : 0),
    slope: {smoothedM, extremeM: isExtreme ? smoothedM : slope.extremeM, isClimbing},
  };
}

/** Adds an accepted `fix` to the running distance and gain. The way to a segment start counts for neither. */
export function advanceOdometer(odometer, {lat, lon, elevationM, accuracyM, isSegmentStart}) {
  const {anchor} = odometer;
  if (isSegmentStart) {
    return {
      ...odometer,
      ...advanceGain({...odometer, slope: null}, elevationM, 0),
      anchor: {lat, lon, distanceM: odometer.distanceM},
    };
  }
  const stepM = computeDistanceM(anchor.lat, anchor.lon, lat, lon);
  const distanceM = Math.max(odometer.distanceM, anchor.distanceM + stepM);
  if (stepM < Math.max(MIN_STEP_M, accuracyM)) return {...odometer, distanceM};
  return {distanceM, anchor: {lat, lon, distanceM}, ...advanceGain(odometer, elevationM, stepM)};
}
