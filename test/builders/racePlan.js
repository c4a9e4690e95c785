import {buildPlanSchedules, buildRacePlan, createRaceProfile} from '@ridgepace/shared';

export function buildCheckpoint(distanceKm, fields) {
  return {
    id: `checkpoint-${distanceKm}`,
    name: `Aid ${distanceKm}`,
    distanceM: distanceKm * 1000,
    ...fields,
  };
}

/** A race plan with its `profile` and `schedules`, for a runner with no calibrated races. */
export function planRace({race, course, checkpoints, finishCutoff, plannedS, goalS, ...options}) {
  const profile = createRaceProfile(race, course);
  const planTime = plannedS && {plannedS, calibratedRaceCount: 0};
  const schedules = buildPlanSchedules({race, profile, checkpoints, finishCutoff, planTime, goalS});
  return {...buildRacePlan({race, profile, schedules, ...options}), profile, schedules};
}
