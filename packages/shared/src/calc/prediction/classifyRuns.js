import {isTyped, listMembers} from '../activities/mergeActivities.js';
import {HOUR_S, computeEffortKm, computeMedian} from '../core/index.js';
import {computeDistanceFactor, computeFlatKm, removeFatigue} from './fatigueModel.js';

export const REFERENCE_RULES = {minActivityCount: 3, minDistanceM: 5000, windowDays: 180};

const RUN_KINDS = ['run', 'trail', 'hike'];
const MIN_RUN_DISTANCE_M = 3000;
// Limits of the time for a flat 10 km. The lower one is just below the world record.
const MIN_EQUIVALENT_S = 26 * 60;
const MAX_EQUIVALENT_S = 4 * HOUR_S + 10 * 60;
const MIN_QUARTILE_RUN_COUNT = 8;
const MIN_QUARTILE_RATIO = 0.7;
// Paces are seconds per effort km.
const MIN_PACE_S = 180;
const FAST_RUNNER_MIN_PACE_S = 140;
const FAST_RUNNER_MEDIAN_PACE_S = 240;

/** The figures of a workout that the models use. `equivalentS` is its time for a flat 10 km. */
export function createRun(activity) {
  const {kind, distanceM, movingTimeS} = activity;
  const flatKm = computeFlatKm(activity);
  const equivalentS = removeFatigue(movingTimeS) / computeDistanceFactor(flatKm);
  return {
    activity,
    startMs: Date.parse(activity.startAt),
    flatKm,
    equivalentS,
    logEquivalentS: Math.log(equivalentS),
    paceS: movingTimeS / computeEffortKm(activity),
    isEligible:
      RUN_KINDS.includes(kind) &&
      distanceM >= MIN_RUN_DISTANCE_M &&
      movingTimeS > 0 &&
      !(activity.isExcluded || activity.isIndoor || activity.isUnmeasured),
    isPossible: equivalentS >= MIN_EQUIVALENT_S && equivalentS <= MAX_EQUIVALENT_S,
    hasReferenceDistance: distanceM >= REFERENCE_RULES.minDistanceM,
  };
}

/** Whether the runner answered "This was a run" for a copy of the workout. */
export const isConfirmedRun = activity => listMembers(activity).some(member => member.isConfirmed);

/** Below these limits a run is too fast for this runner. */
function computeSpeedLimits(runs) {
  const equivalentsS = [];
  const pacesS = [];
  for (let index = 0; index < runs.length; index++) {
    const run = runs[index];
    if (!run.isEligible) continue;
    if (run.hasReferenceDistance) pacesS.push(run.paceS);
    // With hikes in the quartile, the runs of a frequent hiker would count as errors.
    if (run.isPossible && run.activity.kind !== 'hike') equivalentsS.push(run.equivalentS);
  }
  const quartileS =
    equivalentsS.length < MIN_QUARTILE_RUN_COUNT
      ? 0
      : new Float64Array(equivalentsS).sort()[Math.ceil((equivalentsS.length - 1) / 4)];
  const isFastRunner = computeMedian(pacesS) < FAST_RUNNER_MEDIAN_PACE_S;
  return {
    minEquivalentS: MIN_QUARTILE_RATIO * quartileS,
    minPaceS: isFastRunner ? FAST_RUNNER_MIN_PACE_S : MIN_PACE_S,
  };
}

/**
 * Splits the eligible `runs` into `validRuns` and `recordingErrors`, each `{activity, cause}`. `cause`
 * is 'tooFast', 'tooSlow' or 'outlier'; only an outlier can be confirmed. `qualifyingCount` of the
 * valid runs can be the reference, and `fastestRun` has the best effort pace among those.
 */
export function classifyRuns(runs, isRace) {
  const {minEquivalentS, minPaceS} = computeSpeedLimits(runs);
  const validRuns = [];
  const recordingErrors = [];
  let fastestRun = null;
  let qualifyingCount = 0;
  for (let index = 0; index < runs.length; index++) {
    const run = runs[index];
    if (!run.isEligible) continue;
    const {activity, equivalentS, paceS, hasReferenceDistance} = run;
    const isBelowMinPace = hasReferenceDistance && paceS < minPaceS;
    const isOutlier = (isBelowMinPace || equivalentS < minEquivalentS) && !isConfirmedRun(activity);
    if (!run.isPossible) {
      recordingErrors.push({
        activity,
        cause: equivalentS < MIN_EQUIVALENT_S ? 'tooFast' : 'tooSlow',
      });
    } else if (isOutlier && !isTyped(activity) && !isRace(activity)) {
      recordingErrors.push({activity, cause: 'outlier'});
    } else {
      validRuns.push(run);
      if (!hasReferenceDistance || (isOutlier && isBelowMinPace)) continue;
      qualifyingCount++;
      if (!fastestRun || paceS <= fastestRun.paceS) fastestRun = run;
    }
  }
  return {validRuns, recordingErrors, fastestRun, qualifyingCount};
}
