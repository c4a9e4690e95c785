import {solveFinishS} from '../arrivals/timeShare.js';

const PLAN_FADE_OUT_SHARE = 0.25;

/**
 * The finish time in seconds at the pace so far. During the first quarter it is blended with the
 * optional `targetS`. Before any progress it is `targetS`, or null without one.
 */
export function projectFinishTime({elapsedS, effortShare, targetS}) {
  if (!(effortShare > 0 && elapsedS > 0)) return targetS ? Math.max(targetS, elapsedS) : null;
  const solvedS = solveFinishS({effortShare, elapsedS});
  if (!targetS || effortShare >= PLAN_FADE_OUT_SHARE) return Math.max(elapsedS, solvedS);
  const paceWeight = effortShare / PLAN_FADE_OUT_SHARE;
  return Math.max(elapsedS, targetS * (solvedS / targetS) ** paceWeight);
}
