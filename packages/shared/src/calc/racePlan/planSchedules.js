import {MIN_HUMAN_PACE_S_PER_KM} from '../core/effort.js';
import {buildRaceSchedule} from './schedule.js';

const GOAL_RANGE = {estimatedS: 1, lowS: 0.88, highS: 1.14};

export const isGoalTimePlausible = (race, goalS) =>
  goalS >= (race.distanceM / 1000) * MIN_HUMAN_PACE_S_PER_KM;

/**
 * The schedules that a race plan compares, or null with neither `finishEstimate` nor `goalS`.
 * - `target`: the goal, else the finish estimate. `earliest` is the fast end of its range.
 * - `packing`: the longer of the two. `latest` is the slow end of its range, so an optimistic goal
 *   neither hides a cut-off nor reduces the supplies.
 */
export function buildPlanSchedules({finishEstimate, goalS, ...course}) {
  const targetS = goalS ?? finishEstimate?.estimatedS;
  if (!targetS) return null;
  const packingS = Math.max(targetS, finishEstimate?.estimatedS ?? 0);
  const range = finishEstimate ?? GOAL_RANGE;
  const buildSchedule = finishS => buildRaceSchedule({...course, finishS});
  const target = buildSchedule(targetS);
  return {
    target,
    packing: packingS === targetS ? target : buildSchedule(packingS),
    earliest: buildSchedule(Math.round((targetS * range.lowS) / range.estimatedS)),
    latest: buildSchedule(Math.round((packingS * range.highS) / range.estimatedS)),
  };
}
