import {MINUTE_MS, clampNumber} from '../core/index.js';
import {STATION_LENGTH_M, advanceDwell, computeToleranceM, selectVisit} from './stationVisits.js';

const ARRIVAL_RADIUS_M = 30;
// A runner this far back from a point has not passed it after all.
const BACKTRACK_M = 300;
// Faster progress is a new match of the position, which tells nothing about the time at points between.
const MAX_TIMED_SPEED_M_PER_S = 30;
// A runner who goes further than this after the end of the line had not finished there.
const MAX_DISTANCE_AFTER_FINISH_M = 500;

/**
 * `progressM` is race distance at `timeMs`. `arrivalsMs` maps each passed checkpoint's id to its time.
 * `finishArrival` is the `{timeMs, distanceM}` of the recorded point that reached the end of the course.
 * `dwell` and `visits`, by checkpoint id, are those of stationVisits.js; format version 1 has neither.
 */
export const INITIAL_RACE_PROGRESS = {
  progressM: 0,
  timeMs: null,
  arrivalsMs: {},
  finishArrival: null,
  dwell: null,
  visits: {},
};

export const isNearCheckpoint = ({distanceM}, progressM) =>
  progressM > distanceM - BACKTRACK_M && progressM <= distanceM + STATION_LENGTH_M;

/** When the runner passed `distanceM` between two `{progressM, timeMs}`, or undefined. */
function interpolateArrivalMs(from, to, distanceM) {
  if (from.progressM >= distanceM || to.progressM < distanceM - ARRIVAL_RADIUS_M) return undefined;
  const advanceM = to.progressM - from.progressM;
  const durationMs = to.timeMs - from.timeMs;
  if (advanceM > BACKTRACK_M + (MAX_TIMED_SPEED_M_PER_S * durationMs) / 1000) return undefined;
  return Math.round(
    from.timeMs + durationMs * clampNumber((distanceM - from.progressM) / advanceM, 0, 1),
  );
}

/** `point` is a recorded `{timeMs, lat, lon, distanceM}`, and `progressM` its race distance. */
export function advanceRaceProgress(
  previous,
  {race, profile, checkpoints, startMs, point, progressM},
) {
  const from = {progressM: previous.progressM, timeMs: previous.timeMs ?? startMs};
  const to = {progressM, timeMs: point.timeMs};
  const dwell = advanceDwell(previous.dwell, point, progressM);
  const arrivalsMs = {};
  const visits = {};
  checkpoints.forEach((checkpoint, index) => {
    const {id, distanceM} = checkpoint;
    const toleranceM = computeToleranceM({race, checkpoints}, index);
    const visit = selectVisit(previous.visits?.[id], dwell, checkpoint, toleranceM);
    if (progressM <= (visit?.progressM ?? distanceM) - BACKTRACK_M) return;
    const arrivalMs =
      visit?.timeMs ?? previous.arrivalsMs[id] ?? interpolateArrivalMs(from, to, distanceM);
    if (arrivalMs !== undefined) arrivalsMs[id] = arrivalMs;
    if (visit) visits[id] = visit;
  });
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
    dwell,
    visits,
  };
}

/** Moves the runner to `progressM` at the last `point`. Arrivals since `uncertainSinceMs` were on a wrong lap. */
export function correctRaceProgress(previous, {uncertainSinceMs, ...inputs}) {
  const shiftM = inputs.progressM - previous.progressM;
  const wrongSinceMs = Math.abs(shiftM) > STATION_LENGTH_M ? uncertainSinceMs : null;
  const keepEarlier = valuesById =>
    Object.fromEntries(
      Object.entries(valuesById).filter(
        ([id]) => previous.arrivalsMs[id] < (wrongSinceMs ?? Infinity),
      ),
    );
  const {arrivalsMs, visits = {}, dwell} = previous;
  const corrected = {
    ...previous,
    progressM: inputs.progressM,
    arrivalsMs: keepEarlier(arrivalsMs),
    visits: keepEarlier(visits),
    dwell: dwell && {...dwell, progressM: Math.round(dwell.progressM + shiftM)},
  };
  return advanceRaceProgress(corrected, inputs);
}

/** The runner is at the station of `checkpointId`, and arrived when the current stop began. */
export function confirmArrival(progress, checkpointId) {
  const detected = progress.visits?.[checkpointId];
  const isAtDetected =
    detected && Math.abs(progress.progressM - detected.progressM) <= STATION_LENGTH_M;
  const {progressM, timeMs} = isAtDetected ? detected : (progress.dwell ?? progress);
  return {
    ...progress,
    arrivalsMs: {...progress.arrivalsMs, [checkpointId]: timeMs},
    visits: {...progress.visits, [checkpointId]: {progressM, timeMs, isConfirmed: true}},
  };
}

/** Reverses `confirmArrival`. */
export function withdrawArrival(progress, checkpointId) {
  const omitCheckpoint = valuesById =>
    Object.fromEntries(Object.entries(valuesById).filter(([id]) => id !== checkpointId));
  return {
    ...progress,
    arrivalsMs: omitCheckpoint(progress.arrivalsMs),
    visits: omitCheckpoint(progress.visits),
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
