import {projectArrivals} from '../arrivals/index.js';
import {GOAL_TARGET_SD, computeEstimateSd} from '../arrivals/predictArrival.js';
import {getCachedProfile} from './cachedProfile.js';
import {listGoalTimes} from './goals.js';
import {fitProfileToFinishers} from './pastFinishers.js';
import {listCourseLegs, scheduleLegs} from './schedule.js';

/** The slow end of whichever of `schedules` is later at each station. */
function buildLatestTimes(schedules, windowLists) {
  const legs = schedules[0].legs.map(({arrivalS, departureS}, index) => {
    const lateS = Math.max(...windowLists.map(windows => windows[index].lateS));
    return {arrivalS: lateS, departureS: lateS + departureS - arrivalS};
  });
  return {finishS: legs.at(-1).arrivalS, legs};
}

/**
 * The schedules that a race plan compares, or null with neither `finishEstimate` nor a goal.
 * - `estimate`: the finish estimate plus extra stops, or null. `goals`: `{goalS, isTarget, schedule}`.
 * - `target`: the goal `goalS`, else `estimate`, else the slowest goal. `windows` are its arrival windows.
 * - `packing`: the longer of `target` and `estimate`. `latest` holds the later of their slow ends, so an
 *   optimistic goal neither hides a cut-off nor reduces the supplies.
 * - `profile`: the course's, fitted to `pastFinishers`. `scheduleGoal(goalS)` schedules any other time.
 */
export function buildPlanSchedules({finishEstimate, goalS, otherGoalsS, ...course}) {
  const goalTimesS = listGoalTimes({goalS, otherGoalsS});
  if (!finishEstimate && goalTimesS.length === 0) return null;
  const profile = fitProfileToFinishers({...course, profile: getCachedProfile(course.profile)});
  const courseLegs = listCourseLegs({...course, profile});
  const estimate = finishEstimate && {
    kind: 'estimate',
    targetSd: computeEstimateSd(finishEstimate),
    ...scheduleLegs({profile, courseLegs, baseS: finishEstimate.estimatedS}),
  };
  const scheduleGoal = finishS => ({
    kind: 'goal',
    targetSd: GOAL_TARGET_SD,
    ...scheduleLegs({profile, courseLegs, finishS}),
  });
  const goalSchedules = goalTimesS.map(scheduleGoal);
  const target = goalSchedules[goalTimesS.indexOf(goalS)] ?? estimate ?? goalSchedules.at(-1);
  const compared = estimate && estimate !== target ? [target, estimate] : [target];
  const windowLists = compared.map(schedule =>
    projectArrivals({target: schedule, legs: schedule.legs}),
  );
  return {
    profile,
    scheduleGoal,
    estimate: estimate ?? null,
    goals: goalSchedules.map(schedule => ({
      goalS: schedule.finishS,
      isTarget: schedule === target,
      schedule,
    })),
    target,
    windows: windowLists[0],
    packing: estimate?.finishS > target.finishS ? estimate : target,
    latest: buildLatestTimes(compared, windowLists),
  };
}
