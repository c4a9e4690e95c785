import {buildPlanSchedules, buildRacePlan, createRaceProfile} from '@ridgepace/shared';

export function buildCheckpoint(distanceKm, fields) {
  return {
    id: `checkpoint-${distanceKm}`,
    name: `Aid ${distanceKm}`,
    distanceM: distanceKm * 1000,
    ...fields,
  };
}

/** A race plan with its `profile` and `schedules`, for an estimate with a range of ±20%. */
export function planRace({race, course, estimatedS, ...options}) {
  const profile = createRaceProfile(race, course);
  const finishEstimate = estimatedS && {
    estimatedS,
    lowS: 0.8 * estimatedS,
    highS: 1.2 * estimatedS,
  };
  const schedules = buildPlanSchedules({race, profile, finishEstimate, ...options});
  return {...buildRacePlan({race, profile, schedules, ...options}), profile, schedules};
}
