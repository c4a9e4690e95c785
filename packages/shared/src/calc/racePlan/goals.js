import {RACE_PLAN_LIMITS} from '../../schemas/racePlan.js';
import {MIN_HUMAN_PACE_S_PER_KM} from '../core/effort.js';

export const isGoalTimePlausible = (race, goalS) =>
  goalS >= (race.distanceM / 1000) * MIN_HUMAN_PACE_S_PER_KM;

/** The goals of a `racePlan` record, fastest first. A merge of two phones' edits can hold one too many. */
export function listGoalTimes({goalS, otherGoalsS = []}) {
  return [...new Set([goalS, ...otherGoalsS].filter(Boolean))]
    .slice(0, RACE_PLAN_LIMITS.maxGoalCount)
    .sort((left, right) => left - right);
}

/** The `racePlan` fields for `goalTimesS`, of which `goalS`, unless it is null, is the target. */
export const buildGoalFields = (goalTimesS, goalS) => ({
  goalS,
  otherGoalsS: listGoalTimes({otherGoalsS: goalTimesS.filter(timeS => timeS !== goalS)}),
});

/**
 * The `racePlan` fields after the goals of `record` were edited to `editedTimesS`, in which a removed goal
 * is null. An edited target stays the target, and so does the estimate once there are goals beside it.
 */
export function reviseGoals(record, editedTimesS) {
  const previousTimesS = listGoalTimes(record);
  const firstS = editedTimesS.find(Boolean) ?? null;
  if (!record.goalS)
    return buildGoalFields(editedTimesS, previousTimesS.length > 0 ? null : firstS);
  const goalS = editedTimesS.includes(record.goalS)
    ? record.goalS
    : (editedTimesS[previousTimesS.indexOf(record.goalS)] ?? firstS);
  return buildGoalFields(editedTimesS, goalS);
}
