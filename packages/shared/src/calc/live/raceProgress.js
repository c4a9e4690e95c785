import {MINUTE_MS, clampNumber} from '../core/index.js';

const ARRIVAL_RADIUS_M = 30;
// A runner this far back from a point has not passed it after all.
const BACKTRACK_M = 300;
// An aid station and its GPS drift extend this far beyond the checkpoint's distance.
const DEPARTURE_M = 200;
// A runner who goes further than this after the end of the line had not finished there.
const MAX_DISTANCE_AFTER_FINISH_M = 500;

/**
 * `progressM` is race distance at `timeMs`. `arrivalsMs` maps each passed checkpoint's id to its time.
 * `finishArrival` is the `{timeMs, distanceM}` of the recorded point that reached the end of the course.
 */
export const INITIAL_RACE_PROGRESS = {
  progressM: 0,
  timeMs: null,
  arrivalsMs: {},
  finishArrival: null,
};

export const isNearCheckpoint = ({distanceM}, progressM) =>
  progressM > distanceM - BACKTRACK_M && progressM <= distanceM + DEPARTURE_M;

/** `point` is a recorded `{timeMs, distanceM}`, and `progressM` its race distance. */
export function advanceRaceProgress(previous, {profile, checkpoints, startMs, point, progressM}) {
  const previousTimeMs = previous.timeMs ?? startMs;
  const arrivalsMs = {};
  for (const {id, distanceM} of checkpoints) {
    if (id in previous.arrivalsMs) {
      if (progressM > distanceM - BACKTRACK_M) arrivalsMs[id] = previous.arrivalsMs[id];
    } else if (previous.progressM < distanceM && progressM >= distanceM - ARRIVAL_RADIUS_M) {
      const fraction = (distanceM - previous.progressM) / (progressM - previous.progressM);
      arrivalsMs[id] = Math.round(
        previousTimeMs + (point.timeMs - previousTimeMs) * clampNumber(fraction, 0, 1),
      );
    }
  }
  const remainingM = profile.distanceM - progressM;
  const isAtFinish =
    profile.hasCourse && remainingM <= (previous.finishArrival ? BACKTRACK_M : ARRIVAL_RADIUS_M);
  return {
    progressM: clampNumber(progressM, 0, profile.distanceM),
    timeMs: point.timeMs,
    arrivalsMs,
    finishArrival: isAtFinish
      ? (previous.finishArrival ?? {timeMs: point.timeMs, distanceM: point.distanceM})
      : null,
  };
}

/** When the race ended for a runner who presses Finish at `nowMs`, having recorded `distanceM`. */
export function selectFinishTimeMs({finishArrival, distanceM, nowMs}) {
  const hasFinishedEarlier =
    finishArrival &&
    nowMs - finishArrival.timeMs > MINUTE_MS &&
    distanceM - finishArrival.distanceM <= MAX_DISTANCE_AFTER_FINISH_M;
  return hasFinishedEarlier ? finishArrival.timeMs : nowMs;
}
