import {buildPlanSchedules, buildStationSchedule, createRaceProfile} from '@ridgepace/shared';

/** Checkpoints from `[name, kilometres, stopMinutes]`, each with its name as its id. */
export const buildCheckpoints = rows =>
  rows.map(([name, distanceKm, stopMinutes = 0]) => ({
    id: name.replace(/\W/g, '-'),
    name,
    distanceM: distanceKm * 1000,
    stopMinutes,
  }));

/** The `startPlan` record of a runner with the given times, each of which may be absent. */
export function planStart({
  race,
  course = null,
  checkpoints = [],
  goalS = null,
  estimatedS = null,
  predictedS = null,
}) {
  const plan = {race, checkpoints, profile: createRaceProfile(race, course)};
  const finishEstimate = estimatedS && {
    estimatedS,
    lowS: 0.88 * estimatedS,
    highS: 1.2 * estimatedS,
  };
  const schedules = buildPlanSchedules({...plan, goalS, otherGoalsS: [], finishEstimate});
  const schedule = buildStationSchedule({...plan, target: schedules?.target ?? null});
  return {id: race.id, schedule, estimatedS, predictedS};
}
