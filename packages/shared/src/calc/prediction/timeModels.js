import {computeEffortKm} from '../core/index.js';

const RIEGEL_EXPONENT = 1.06;

export function scaleTimeByEffort(timeS, fromEffortKm, toEffortKm) {
  return timeS * (toEffortKm / fromEffortKm) ** RIEGEL_EXPONENT;
}

/** The predicted time before the terrain factor. */
export function computeBasePredictionS(race, {refEffortKm, refTimeS}) {
  return scaleTimeByEffort(refTimeS, refEffortKm, computeEffortKm(race));
}
