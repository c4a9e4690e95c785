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
export function computeFlatKm(totals, effortKm = computeEffortKm(totals)) {
  const distanceKm = totals.distanceM / 1000;
  return distanceKm + CLIMB_WEIGHT * (effortKm - distanceKm);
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

/** The figures of `race` that do not depend on the runner. */
export function measureCourse(race) {
  const flatKm = computeFlatKm(race);
  return {
    flatKm,
    climbShare: 1 - race.distanceM / 1000 / flatKm,
    baseFactor: computeDistanceFactor(flatKm) * (race.type === 'road' ? 1 : OFF_ROAD_FACTOR),
  };
}

/** The time on a measured course before fatigue, as a multiple of the runner's flat 10 km race time. */
export const computeCourseFactor = ({baseFactor, climbShare}, trainingClimbShare) =>
  climbShare > trainingClimbShare
    ? baseFactor * Math.exp(CLIMB_EXCESS_SLOPE * (climbShare - trainingClimbShare))
    : baseFactor;
