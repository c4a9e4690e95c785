import {clampNumber, computeEffortKm} from '../core/index.js';
import {buildEasyStep} from './easyWorkouts.js';
import {computeDistanceAtPaceM, computeTerrainPaceS, floorMetres, getEffortPaceS} from './paces.js';

// Each level is [repeat count, work seconds, recovery seconds]. `paceRatio` estimates the work pace
// from the easy pace. `grade` is the slope of a hill, whose recovery returns to the start.
// prettier-ignore
const HARD_WORKOUTS = {
  speed: {
    kind: 'intervals', stepKind: 'work', paceRatio: 0.85,
    levels: [[4, 30, 60], [4, 60, 90], [6, 60, 90], [6, 120, 120], [5, 180, 120], [6, 180, 120], [5, 240, 150]],
  },
  tempo: {
    kind: 'intervals', stepKind: 'work', paceRatio: 0.9,
    levels: [[3, 120, 60], [3, 180, 90], [3, 300, 90], [4, 300, 90], [3, 480, 120], [3, 600, 120], [3, 720, 120]],
  },
  hillRepeats: {
    kind: 'hills', stepKind: 'uphill', paceRatio: 0.7, grade: 0.08,
    levels: [[4, 30, 60], [6, 30, 60], [6, 60, 90], [8, 60, 90], [8, 90, 120], [8, 120, 150], [6, 180, 180]],
  },
  longClimbs: {
    kind: 'hills', stepKind: 'uphill', paceRatio: 0.85, grade: 0.15,
    levels: [[2, 180, 150], [2, 300, 210], [3, 300, 210], [3, 480, 330], [3, 600, 420], [3, 720, 480]],
  },
  downhill: {
    kind: 'hills', stepKind: 'downhill', paceRatio: 0.85, grade: 0.08,
    levels: [[4, 60, 120], [5, 90, 180], [6, 120, 240], [6, 180, 360]],
  },
};
// Warm-up and cool-down together.
const MIN_EASY_S = 12 * 60;
const PREFERRED_MIN_EASY_S = 20 * 60;
const MAX_EASY_S = 50 * 60;
const WARM_UP_SHARE = 0.6;
const MAX_WORK_SHARE = 0.55;

/** The m/km of the warm-up and cool-down that gives a hill workout `budget.gainMPerKm` as a whole. */
function computeEasyGainMPerKm({paces, budget, repeatsM, gainM}) {
  const easyM = Math.min(
    budget.distanceM - repeatsM,
    computeDistanceAtPaceM(MAX_EASY_S, computeTerrainPaceS(paces, budget.gainMPerKm)),
  );
  const gainMPerKm = (budget.gainMPerKm * (repeatsM + easyM) - 1000 * gainM) / easyM;
  return clampNumber(gainMPerKm || 0, 0, 1.5 * budget.gainMPerKm);
}

function buildLevel({workout, level, paces, budget}) {
  const {kind, stepKind, paceRatio, grade = 0, levels} = HARD_WORKOUTS[workout];
  const [repeatCount, workS, recoveryS] = levels[level];
  const targetPaceS = paces[workout];
  const slopeFactor =
    stepKind === 'uphill'
      ? computeEffortKm({distanceM: 1000, elevGainM: grade * 1000, elevLossM: 0})
      : 1;
  const easyPaceS = stepKind === 'uphill' ? getEffortPaceS(paces) : paces.easy;
  const workM = computeDistanceAtPaceM(workS, (targetPaceS ?? easyPaceS * paceRatio) * slopeFactor);
  const repeatsM =
    repeatCount * (workM + (grade ? workM : computeDistanceAtPaceM(recoveryS, paces.easy)));
  const repeatsS = repeatCount * (workS + recoveryS);
  const gainM = floorMetres(repeatCount * workM * grade);
  const easyGainMPerKm = grade ? computeEasyGainMPerKm({paces, budget, repeatsM, gainM}) : 0;
  const terrainPaceS = computeTerrainPaceS(paces, easyGainMPerKm);
  const easyS = Math.min(
    MAX_EASY_S,
    budget.durationS - repeatsS,
    ((budget.distanceM - repeatsM) / 1000) * terrainPaceS,
  );
  const isFeasible =
    easyS >= clampNumber(repeatsS, MIN_EASY_S, PREFERRED_MIN_EASY_S) &&
    repeatCount * workS <= MAX_WORK_SHARE * (repeatsS + easyS) &&
    gainM <= budget.gainM;
  if (!isFeasible) return null;

  const easyGainM = Math.min(budget.gainM - gainM, (easyGainMPerKm * easyS) / terrainPaceS);
  function buildEdgeStep(edgeKind, share) {
    const distanceM = Math.floor(computeDistanceAtPaceM(share * easyS, terrainPaceS) / 100) * 100;
    const elevGainM = floorMetres(share * easyGainM);
    return {
      ...buildEasyStep(edgeKind, distanceM, paces, easyGainMPerKm),
      ...(elevGainM > 0 && {elevGainM}),
    };
  }
  const warmUp = buildEdgeStep('warmUp', WARM_UP_SHARE);
  const coolDown = buildEdgeStep('coolDown', 1 - WARM_UP_SHARE);
  const easyM = warmUp.distanceM + coolDown.distanceM;
  const workStep = {
    kind: stepKind,
    durationS: workS,
    ...(targetPaceS && {paceSPerKm: targetPaceS}),
  };
  return {
    kind,
    workout,
    level,
    targetDistanceM: floorMetres(easyM + repeatsM),
    targetDurationS: Math.floor(repeatsS + (easyM / 1000) * terrainPaceS),
    targetElevGainM: grade ? gainM + (warmUp.elevGainM ?? 0) + (coolDown.elevGainM ?? 0) : null,
    steps: [
      warmUp,
      {kind: 'repeat', repeatCount, steps: [workStep, {kind: 'recovery', durationS: recoveryS}]},
      coolDown,
    ],
  };
}

/**
 * The highest level of `workout`, up to `maxLevel`, that fits `budget` (`{distanceM, durationS, gainM,
 * gainMPerKm}`) with its warm-up and cool-down. Returns null when none fits.
 */
export function buildHardRun({workout, maxLevel, paces, budget}) {
  for (
    let level = Math.min(maxLevel, HARD_WORKOUTS[workout].levels.length - 1);
    level >= 0;
    level--
  ) {
    const run = buildLevel({workout, level, paces, budget});
    if (run) return run;
  }
  return null;
}
