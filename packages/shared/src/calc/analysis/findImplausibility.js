import {computeEffortKm} from '../core/index.js';
import {computeFlatKm} from '../prediction/fatigueModel.js';
import {scaleTimeByEffort} from '../prediction/timeModels.js';
import {getResultTotals} from './resultTotals.js';

// Seconds per effort km: just below world-class mountain running, and slower than any cut-off.
export const MIN_EFFORT_PACE_S = 150;
const MAX_EFFORT_PACE_S = 1500;
// The world record, which scales to 1:59:36 for a marathon.
const RECORD = {timeS: 26 * 60, distanceKm: 10};
const MIN_ESTIMATE_RATIO = 0.65;
const MAX_ESTIMATE_RATIO = 2;

/** 'tooFast' or 'tooSlow' for a time that is probably mistyped, else null. */
export function findImplausibility({race, result, times: {finishEstimate}}) {
  const {isFinished, distanceM, elapsedS} = getResultTotals(race, result);
  if (!elapsedS || distanceM === 0) return null;
  // The terrain of a part of the course is unknown here, so a DNF is checked against the wider bounds.
  const maxEffortKm = computeEffortKm({...race, distanceM});
  const minEffortKm = isFinished ? maxEffortKm : distanceM / 1000;
  const isCompared = isFinished && finishEstimate;
  if (elapsedS < MIN_EFFORT_PACE_S * minEffortKm) return 'tooFast';
  const flatKm = computeFlatKm({distanceM}, minEffortKm);
  if (elapsedS < scaleTimeByEffort(RECORD.timeS, RECORD.distanceKm, flatKm)) return 'tooFast';
  if (elapsedS > MAX_EFFORT_PACE_S * maxEffortKm) return 'tooSlow';
  if (isCompared && elapsedS < MIN_ESTIMATE_RATIO * finishEstimate.estimatedS) return 'tooFast';
  return isCompared && elapsedS > MAX_ESTIMATE_RATIO * finishEstimate.estimatedS ? 'tooSlow' : null;
}
