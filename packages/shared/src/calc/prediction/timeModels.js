import {HOUR_S, computeEffortKm} from '../core/index.js';

const RIEGEL_EXPONENT = 1.06;
const FATIGUE_THRESHOLD_S = 3 * HOUR_S;
const FATIGUE_EXPONENT = 0.17;

export function scaleTimeByEffort(timeS, fromEffortKm, toEffortKm) {
  return timeS * (toEffortKm / fromEffortKm) ** RIEGEL_EXPONENT;
}

/** The predicted time before the terrain factor. */
export function computeBasePredictionS(race, {refEffortKm, refTimeS}) {
  return scaleTimeByEffort(refTimeS, refEffortKm, computeEffortKm(race));
}

/** The plan-time estimate before its terrain factor. */
export function computeBasePlanS(race, {refEffortKm, refTimeS}) {
  // A reference above the threshold already contains the fatigue term, so the term is inverted first.
  const freshRefTimeS = Math.min(
    refTimeS,
    FATIGUE_THRESHOLD_S * (refTimeS / FATIGUE_THRESHOLD_S) ** (1 / (1 + FATIGUE_EXPONENT)),
  );
  const baseTimeS = computeBasePredictionS(race, {refEffortKm, refTimeS: freshRefTimeS});
  return baseTimeS * Math.max(1, baseTimeS / FATIGUE_THRESHOLD_S) ** FATIGUE_EXPONENT;
}
