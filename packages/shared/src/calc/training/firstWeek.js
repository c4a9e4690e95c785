// Fits the start of a plan or revision to the runs that were recorded just before it.
import {sumBy} from '../core/index.js';
import {sumDistances} from './easyRuns.js';
import {isKeySession} from './planSessionKinds.js';
import {MAX_GROWTH_RATIO} from './weekTargets.js';

const MIN_LONG_TO_LONGEST_RATIO = 0.8;
const MIN_LONG_TO_MEAN_RATIO = 1.25;
const MAX_KEY_RUN_WEEK_RATIO = 1.3;

/** The day of the latest recorded run that was long for this runner, or -Infinity. */
export function findLastLongRunDay({recentRuns, start}) {
  const meanM = sumBy(recentRuns, run => run.distanceM) / recentRuns.length;
  const minM = Math.max(MIN_LONG_TO_LONGEST_RATIO * start.longRunM, MIN_LONG_TO_MEAN_RATIO * meanM);
  return Math.max(
    ...recentRuns.filter(run => !run.isAssumed && run.distanceM >= minM).map(run => run.day),
  );
}

/**
 * `plannedRuns` of the first week, without those for which the distance already recorded in that week
 * leaves no room within `targetM`. Easy runs go first, and shorter runs before longer ones.
 */
export function omitExcessRuns({recentRuns}, plannedRuns, targetM) {
  const recordedRuns = recentRuns.filter(run => !run.isAssumed && run.day >= 0);
  let weekM = sumBy(recordedRuns, run => run.distanceM) + sumDistances(plannedRuns);
  const omittedRuns = new Set();
  for (const run of [...plannedRuns].sort(
    (left, right) =>
      isKeySession(left) - isKeySession(right) || left.targetDistanceM - right.targetDistanceM,
  )) {
    const maxRatio = isKeySession(run) ? MAX_KEY_RUN_WEEK_RATIO : MAX_GROWTH_RATIO;
    if (weekM <= maxRatio * targetM) break;
    omittedRuns.add(run);
    weekM -= run.targetDistanceM;
  }
  return plannedRuns.filter(run => !omittedRuns.has(run));
}
