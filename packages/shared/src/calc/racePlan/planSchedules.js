import {MIN_HUMAN_PACE_S_PER_KM} from '../core/effort.js';
import {buildPlanRange} from '../prediction/finishTimes.js';
import {buildRaceSchedule} from './schedule.js';

export const isGoalTimePlausible = (race, goalS) =>
  goalS >= (race.distanceM / 1000) * MIN_HUMAN_PACE_S_PER_KM;

/**
 * The schedules that a race plan compares, or null with neither `planTime` nor `goalS`.
 * - `target`: the goal, else the plan time. `earliest` is the fast end of its range.
 * - `packing`: the longer of the two. `latest` is the slow end of its range, so an optimistic goal
 *   neither hides a cut-off nor reduces the supplies.
 */
export function buildPlanSchedules({planTime, goalS, ...course}) {
  const targetS = goalS ?? planTime?.plannedS;
  if (!targetS) return null;
  const packingS = Math.max(targetS, planTime?.plannedS ?? 0);
  const buildRange = timeS =>
    buildPlanRange(course.race, timeS, planTime?.calibratedRaceCount ?? 0);
  const buildSchedule = finishS => buildRaceSchedule({...course, finishS});
  const target = buildSchedule(targetS);
  return {
    target,
    packing: packingS === targetS ? target : buildSchedule(packingS),
    earliest: buildSchedule(buildRange(targetS).lowS),
    latest: buildSchedule(buildRange(packingS).highS),
  };
}
