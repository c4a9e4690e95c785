import {solveFinishS} from '../arrivals/timeShare.js';

const PLAN_FADE_OUT_SHARE = 0.25;

/**
 * The finish time in seconds at the pace so far. During the first quarter it is blended with the
 * optional `plannedS`. Before any progress it is `plannedS`, or null without one.
 */
export function projectFinishTime({elapsedS, effortShare, plannedS}) {
  if (!(effortShare > 0 && elapsedS > 0)) return plannedS ? Math.max(plannedS, elapsedS) : null;
  const solvedS = solveFinishS({effortShare, elapsedS});
  if (!plannedS || effortShare >= PLAN_FADE_OUT_SHARE) return Math.max(elapsedS, solvedS);
  const paceWeight = effortShare / PLAN_FADE_OUT_SHARE;
  return Math.max(elapsedS, plannedS * (solvedS / plannedS) ** paceWeight);
}
