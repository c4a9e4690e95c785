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
export function createRun(activity, startMs) {
  const {kind, distanceM, movingTimeS} = activity;
  const effortKm = computeEffortKm(activity);
  const flatKm = computeFlatKm(activity, effortKm);
  const equivalentS = removeFatigue(movingTimeS) / computeDistanceFactor(flatKm);
  const paceS = movingTimeS / effortKm;
  const isEligible =
    RUN_KINDS.includes(kind) &&
    distanceM >= MIN_RUN_DISTANCE_M &&
    movingTimeS > 0 &&
    !(activity.isExcluded || activity.isIndoor || activity.isUnmeasured);
  const isPossible = equivalentS >= MIN_EQUIVALENT_S && equivalentS <= MAX_EQUIVALENT_S;
  // A run is read in many windows, so whatever does not depend on the window is decided here.
  return {
    activity,
    startMs,
    flatKm,
    equivalentS,
    paceS,
    isEligible,
    isPossible,
    // With hikes in the quartile, the runs of a frequent hiker would count as errors.
    isInQuartile: isEligible && isPossible && kind !== 'hike',
    hasReferenceDistance: distanceM >= REFERENCE_RULES.minDistanceM,
  };
}

/** Whether the runner answered "This was a run" for a copy of the workout. */
export const isConfirmedRun = activity => listMembers(activity).some(member => member.isConfirmed);

const getQuartileIndex = runCount => Math.ceil((runCount - 1) / 4);

const canQualify = run => run.isEligible && run.isPossible && run.hasReferenceDistance;

/** Whether `minCount` of `items` satisfy `isMatch`. It stops at that count. */
export function hasAtLeast(items, minCount, isMatch) {
  let count = 0;
  for (let index = 0; index < items.length && count < minCount; index++) {
    if (isMatch(items[index])) count++;
  }
  return count === minCount;
}

function isFastRunner(runs) {
  const candidates = runs.filter(run => run.isEligible && run.hasReferenceDistance);
  return computeMedian(candidates.map(run => run.paceS)) < FAST_RUNNER_MEDIAN_PACE_S;
}

/** A run whose `equivalentS` is below this is too fast for this runner. */
function computeMinEquivalentS(runs) {
  const equivalentsS = new Float64Array(runs.length);
  let runCount = 0;
  for (let index = 0; index < runs.length; index++) {
    if (runs[index].isInQuartile) equivalentsS[runCount++] = runs[index].equivalentS;
  }
  if (runCount < MIN_QUARTILE_RUN_COUNT) return 0;
  return MIN_QUARTILE_RATIO * equivalentsS.subarray(0, runCount).sort()[getQuartileIndex(runCount)];
}

/**
 * The `fastestRun` of `classifyRuns`, if it is plainly valid and enough runs qualify; else null. A
 * calibration reads one window per result, and this takes a third of the time of classifying one.
 */
export function findEvidentReference(runs) {
  let fastestRun = null;
  let fastestPaceS = Infinity;
  for (let index = runs.length - 1; index >= 0; index--) {
    const run = runs[index];
    if (run.paceS < fastestPaceS && canQualify(run)) [fastestRun, fastestPaceS] = [run, run.paceS];
  }
  if (!fastestRun || fastestPaceS < MIN_PACE_S) return null;
  const {equivalentS} = fastestRun;
  const maxQuartileS = equivalentS / MIN_QUARTILE_RATIO;
  const isNear = run => run.isInQuartile && run.equivalentS < maxQuartileS;
  const isQualifying = run => canQualify(run) && run.equivalentS >= equivalentS;
  return hasAtLeast(runs, getQuartileIndex(runs.length) + 1, isNear) &&
    hasAtLeast(runs, REFERENCE_RULES.minActivityCount, isQualifying)
    ? fastestRun
    : null;
}

/**
 * Splits the eligible `runs` into `validRuns` and `recordingErrors`, each `{activity, cause}`. `cause`
 * is 'tooFast', 'tooSlow' or 'outlier'; only an outlier can be confirmed. `qualifyingCount` of the
 * valid runs can be the reference, and `fastestRun` has the best effort pace among those.
 */
export function classifyRuns(runs, isRace) {
  const minEquivalentS = computeMinEquivalentS(runs);
  let minPaceS;
  const getMinPaceS = () => (minPaceS ??= isFastRunner(runs) ? FAST_RUNNER_MIN_PACE_S : MIN_PACE_S);
  const validRuns = [];
  const recordingErrors = [];
  let fastestRun = null;
  let qualifyingCount = 0;
  for (let index = 0; index < runs.length; index++) {
    const run = runs[index];
    if (!run.isEligible) continue;
    const {activity, equivalentS, paceS, hasReferenceDistance} = run;
    const isBelowMinPace = hasReferenceDistance && paceS < MIN_PACE_S && paceS < getMinPaceS();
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
