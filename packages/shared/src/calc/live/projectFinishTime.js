import {HOUR_S} from '../core/units.js';
import {computeTimeShare} from '../prediction/timeModels.js';

const PLAN_FADE_OUT_SHARE = 0.25;
// Beyond this the time-share curve is no longer increasing, and its inverse does not exist.
const MAX_FINISH_S = 1000 * HOUR_S;
const ITERATION_COUNT = 8;

/** Solves `elapsedS = finishS × computeTimeShare({effortShare, finishS})` by fixed-point iteration. */
function solveFinishTime(elapsedS, effortShare) {
  let finishS = elapsedS;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    finishS = Math.min(MAX_FINISH_S, elapsedS / computeTimeShare({effortShare, finishS}));
  }
  return finishS;
}

/**
 * The finish time in seconds at the pace so far. During the first quarter it is blended with the
 * optional `plannedS`. Before any progress it is `plannedS`, or null without one.
 */
export function projectFinishTime({elapsedS, effortShare, plannedS}) {
  if (!(effortShare > 0 && elapsedS > 0)) return plannedS ? Math.max(plannedS, elapsedS) : null;
  const solvedS = solveFinishTime(elapsedS, effortShare);
  if (!plannedS || effortShare >= PLAN_FADE_OUT_SHARE) return Math.max(elapsedS, solvedS);
  const paceWeight = effortShare / PLAN_FADE_OUT_SHARE;
  return Math.max(elapsedS, plannedS * (solvedS / plannedS) ** paceWeight);
}
