import {groupActivities} from '../activities/index.js';
import {
  DAY_MS,
  computeEffortKm,
  computeMedian,
  getRaceStartMs,
  getRaceTimeMs,
  memoizeByIdentity,
} from '../core/index.js';

export const REFERENCE_RULES = {minActivityCount: 3, minDistanceM: 5000, windowDays: 180};

const REFERENCE_KINDS = ['run', 'trail', 'hike'];
// Paces are seconds per effort km. An activity below the minimum is a recording error.
const MIN_PACE_S = 180;
const FAST_RUNNER_MIN_PACE_S = 140;
const FAST_RUNNER_MEDIAN_PACE_S = 240;
const RACE_DISTANCE_TOLERANCE = 0.1;

const isEligible = activity =>
  REFERENCE_KINDS.includes(activity.kind) &&
  activity.distanceM >= REFERENCE_RULES.minDistanceM &&
  activity.movingTimeS > 0 &&
  !(activity.isExcluded || activity.isIndoor || activity.isUnmeasured);

function createCandidate(activity) {
  const startMs = Date.parse(activity.startAt);
  const effortKm = computeEffortKm(activity);
  return {
    activity,
    effortKm,
    startMs,
    endMs: startMs + (activity.elapsedTimeS ?? activity.movingTimeS) * 1000,
    paceS: activity.movingTimeS / effortKm,
  };
}

const listEligibleCandidates = memoizeByIdentity(workouts =>
  workouts.filter(isEligible).map(createCandidate),
);

function listCandidates(activities, nowMs) {
  const fromMs = nowMs - REFERENCE_RULES.windowDays * DAY_MS;
  return listEligibleCandidates(groupActivities(activities)).filter(
    ({startMs}) => startMs >= fromMs && startMs <= nowMs,
  );
}

function selectFastestCandidate(candidates) {
  const medianPaceS = computeMedian(candidates.map(candidate => candidate.paceS));
  const minPaceS = medianPaceS < FAST_RUNNER_MEDIAN_PACE_S ? FAST_RUNNER_MIN_PACE_S : MIN_PACE_S;
  const qualifying = candidates.filter(candidate => candidate.paceS >= minPaceS);
  const qualifyingCount = qualifying.length;
  if (qualifyingCount < REFERENCE_RULES.minActivityCount) return {reference: null, qualifyingCount};

  const {activity, effortKm} = qualifying.reduce((fastest, candidate) =>
    candidate.paceS < fastest.paceS ? candidate : fastest,
  );
  return {
    reference: {activity, refEffortKm: effortKm, refTimeS: activity.movingTimeS},
    qualifyingCount,
  };
}

/** The qualifying workout with the best effort-km pace in the 180 days up to `nowMs`. */
export function selectReference({activities, nowMs}) {
  return selectFastestCandidate(listCandidates(activities, nowMs));
}

/**
 * The reference as of the start of `race`, or `nowMs` if that is earlier. The race's own recording is
 * left out, also when the watch started early or `race.startTime` is later than the real start.
 */
export function selectPreRaceReference({race, activities, nowMs = Infinity}) {
  const raceStartMs = getRaceStartMs(race);
  const raceDayStartMs = getRaceTimeMs(race, race.date.slice(0, 10), '00:00');
  const isRaceRecording = ({activity, startMs, endMs}) =>
    endMs > raceStartMs ||
    (startMs >= raceDayStartMs &&
      Math.abs(activity.distanceM / race.distanceM - 1) <= RACE_DISTANCE_TOLERANCE);
  return selectFastestCandidate(
    listCandidates(activities, Math.min(raceStartMs, nowMs)).filter(
      candidate => !isRaceRecording(candidate),
    ),
  );
}
