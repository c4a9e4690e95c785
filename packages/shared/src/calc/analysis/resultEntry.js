import {HOUR_MS, computeEffortKm, getRaceStartMs} from '../core/index.js';
import {getResultTotals} from './resultTotals.js';

// Wide enough for a start time that was left at its default or typed in another time zone.
const CANDIDATE_WINDOW_MS = 36 * HOUR_MS;
const MATCH_WINDOW_MS = 18 * HOUR_MS;
const MATCH_DISTANCE_SHARE = 0.15;
// Seconds per effort km: just below world-class mountain running, and slower than any cut-off.
const MIN_EFFORT_PACE_S = 150;
const MAX_EFFORT_PACE_S = 1500;
const MIN_ESTIMATE_RATIO = 0.65;
const MAX_ESTIMATE_RATIO = 2;

/**
 * The grouped `activities` around race day, best match first, and the one to suggest, which is null
 * unless its distance is close to the race's.
 */
export function findRaceActivities(race, activities) {
  const startMs = getRaceStartMs(race);
  const getOffsetMs = activity => Math.abs(Date.parse(activity.startAt) - startMs);
  const getDistanceError = activity => Math.abs(activity.distanceM / race.distanceM - 1);
  const getMismatch = activity =>
    getDistanceError(activity) + getOffsetMs(activity) / MATCH_WINDOW_MS;
  const candidates = activities
    .filter(activity => activity.kind !== 'strength' && getOffsetMs(activity) < CANDIDATE_WINDOW_MS)
    .sort((left, right) => getMismatch(left) - getMismatch(right));
  const suggestion = candidates.find(
    activity =>
      getOffsetMs(activity) < MATCH_WINDOW_MS && getDistanceError(activity) <= MATCH_DISTANCE_SHARE,
  );
  return {candidates, suggestion: suggestion ?? null};
}

/** Whether one of `activities` matches `race` and ended after its start. */
export function hasRaceRecording(race, activities) {
  const {suggestion} = findRaceActivities(race, activities);
  if (!suggestion) return false;
  const {startAt, elapsedTimeS, movingTimeS} = suggestion;
  return Date.parse(startAt) + (elapsedTimeS ?? movingTimeS) * 1000 > getRaceStartMs(race);
}

/** 'tooFast' or 'tooSlow' for a time that is probably mistyped, else null. */
export function findImplausibility({race, result, times: {finishEstimate}}) {
  const {isFinished, distanceM, elapsedS} = getResultTotals(race, result);
  if (!elapsedS || distanceM === 0) return null;
  // The terrain of a part of the course is unknown here, so a DNF is checked against the wider bounds.
  const maxEffortKm = computeEffortKm({...race, distanceM});
  const minEffortKm = isFinished ? maxEffortKm : distanceM / 1000;
  const isCompared = isFinished && finishEstimate;
  if (elapsedS < MIN_EFFORT_PACE_S * minEffortKm) return 'tooFast';
  if (elapsedS > MAX_EFFORT_PACE_S * maxEffortKm) return 'tooSlow';
  if (isCompared && elapsedS < MIN_ESTIMATE_RATIO * finishEstimate.estimatedS) return 'tooFast';
  return isCompared && elapsedS > MAX_ESTIMATE_RATIO * finishEstimate.estimatedS ? 'tooSlow' : null;
}
