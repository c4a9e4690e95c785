// The relation between a course, a time on it, and the time for a flat 10 km at the same effort.
import {HOUR_S, computeEffortKm} from '../core/index.js';

export const FITNESS_DISTANCE_KM = 10;
/** The climb share assumed for a runner whose activities have no gain. */
export const DEFAULT_CLIMB_SHARE = 0.2;

const CLIMB_WEIGHT = 0.5;
const DISTANCE_EXPONENT = 1.1;
const FATIGUE_THRESHOLD_S = 2 * HOUR_S;
const FATIGUE_EXPONENT = 0.15;
const OFF_ROAD_FACTOR = 1.03;
const CLIMB_EXCESS_SLOPE = 0.8;

/** The distance plus half of the climbing part of the effort km. */
export function computeFlatKm(totals) {
  const distanceKm = totals.distanceM / 1000;
  return distanceKm + CLIMB_WEIGHT * (computeEffortKm(totals) - distanceKm);
}

export const computeDistanceFactor = flatKm => (flatKm / FITNESS_DISTANCE_KM) ** DISTANCE_EXPONENT;

export const addFatigue = freshS =>
  freshS > FATIGUE_THRESHOLD_S
    ? freshS * (freshS / FATIGUE_THRESHOLD_S) ** FATIGUE_EXPONENT
    : freshS;

/** The inverse of `addFatigue`. */
export const removeFatigue = timeS =>
  timeS > FATIGUE_THRESHOLD_S
    ? FATIGUE_THRESHOLD_S * (timeS / FATIGUE_THRESHOLD_S) ** (1 / (1 + FATIGUE_EXPONENT))
    : timeS;

/** The time of `race` before fatigue, as a multiple of the runner's flat 10 km race time. */
export function computeCourseFactor(race, trainingClimbShare) {
  const flatKm = computeFlatKm(race);
  const climbExcess = Math.max(0, 1 - race.distanceM / 1000 / flatKm - trainingClimbShare);
  return (
    computeDistanceFactor(flatKm) *
    (race.type === 'road' ? 1 : OFF_ROAD_FACTOR) *
    Math.exp(CLIMB_EXCESS_SLOPE * climbExcess)
  );
}
