import {computeDistanceAtPaceM, floorMetres} from './paces.js';

// One stage a week: [repeat count, run seconds, walk seconds].
// prettier-ignore
const STAGES = [
  [8, 60, 90], [6, 90, 120], [5, 150, 120], [4, 240, 120], [3, 360, 120], [2, 600, 120],
  [1, 1440, 0], [1, 1620, 0], [1, 1800, 0],
];
const RUN_PACE_S = 450;
const WALK_PACE_S = 720;

export const RUN_WALK_STAGE_COUNT = STAGES.length;

/** The run is prescribed by time; its distance is an estimate. */
export function buildRunWalk(stage) {
  const [repeatCount, runS, walkS] = STAGES[stage];
  const runStep = {kind: 'run', durationS: runS};
  return {
    kind: 'easy',
    workout: walkS ? 'runWalk' : 'continuous',
    level: stage,
    targetDistanceM: floorMetres(
      repeatCount *
        (computeDistanceAtPaceM(runS, RUN_PACE_S) + computeDistanceAtPaceM(walkS, WALK_PACE_S)),
    ),
    targetDurationS: repeatCount * (runS + walkS),
    steps: walkS
      ? [{kind: 'repeat', repeatCount, steps: [runStep, {kind: 'walk', durationS: walkS}]}]
      : [runStep],
  };
}
