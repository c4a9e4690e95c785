// The arrivals and departures that the fixes show.
import {MINUTE_MS, clampNumber} from '../core/index.js';
import {FINISH_ID} from '../passages/index.js';
import {
  ARRIVAL_RADIUS_M,
  BACKTRACK_M,
  MAX_TOLERANCE_M,
  STATION_LENGTH_M,
  computeToleranceM,
  selectVisit,
} from './stationVisits.js';

// Faster progress is a new match of the position, which tells nothing about the time at points between.
const MAX_TIMED_SPEED_M_PER_S = 30;
const STATION_REACH_M = MAX_TOLERANCE_M + 2 * STATION_LENGTH_M;

/** When the runner passed `distanceM` between two `{progressM, timeMs}`, or undefined. */
function interpolateArrivalMs({getEffortShare}, from, to, distanceM) {
  if (from.progressM >= distanceM || to.progressM < distanceM - ARRIVAL_RADIUS_M) return undefined;
  const durationMs = to.timeMs - from.timeMs;
  if (to.progressM - from.progressM > BACKTRACK_M + (MAX_TIMED_SPEED_M_PER_S * durationMs) / 1000)
    return undefined;
  const [fromShare, share, toShare] = [from.progressM, distanceM, to.progressM].map(getEffortShare);
  const fraction = clampNumber((share - fromShare) / (toShare - fromShare), 0, 1);
  return Math.round(from.timeMs + durationMs * fraction);
}

/** Returns `valuesById` itself if nothing changes. An undefined `value` removes the entry. */
function replaceEntry(valuesById, id, value) {
  if (valuesById[id] === value) return valuesById;
  const {[id]: previous, ...others} = valuesById;
  return value === undefined ? others : {...others, [id]: value};
}

/** The fields of a progress that hold values by checkpoint id, after the step `from` it `to` the next. */
export function advanceStations(plan, from, to) {
  let {arrivalsMs, departuresMs, visits, estimatedArrivals} = from;
  const {progressM, dwell} = to;
  const furthestM = to.furthest.progressM;
  const isGap = to.timeMs - from.timeMs > MINUTE_MS;

  plan.checkpoints.forEach((checkpoint, index) => {
    const {id, distanceM} = checkpoint;
    const hasArrived = id in arrivalsMs;
    if (!hasArrived && furthestM < distanceM - STATION_REACH_M) return;
    if (Math.min(from.progressM, progressM) > distanceM + STATION_REACH_M) return;
    // A runner who has turned back keeps the first passage.
    if (hasArrived && furthestM - progressM > BACKTRACK_M) return;

    const visit = selectVisit(visits[id], dwell, checkpoint, computeToleranceM(plan, index));
    const stationM = visit?.progressM ?? distanceM;
    const isReached = furthestM > stationM - BACKTRACK_M;
    const arrivalMs = isReached
      ? (visit?.timeMs ?? arrivalsMs[id] ?? interpolateArrivalMs(plan.profile, from, to, distanceM))
      : undefined;
    const isEstimated =
      arrivalMs !== undefined && !visit && (hasArrived ? id in estimatedArrivals : isGap);

    const exitM = stationM + STATION_LENGTH_M;
    const isLeaving = from.furthest.progressM <= exitM && !isGap && arrivalMs !== undefined;
    const stopEndMs = to.stopEndMs > arrivalMs ? to.stopEndMs : undefined;
    const departureMs = isLeaving
      ? (stopEndMs ?? (isEstimated ? undefined : arrivalMs))
      : departuresMs[id];

    visits = replaceEntry(visits, id, isReached ? visit : undefined);
    arrivalsMs = replaceEntry(arrivalsMs, id, arrivalMs);
    departuresMs = replaceEntry(departuresMs, id, furthestM > exitM ? departureMs : undefined);
    estimatedArrivals = replaceEntry(estimatedArrivals, id, isEstimated || undefined);
  });
  return {arrivalsMs, departuresMs, visits, estimatedArrivals};
}

/** The `passage` fields of `progress`. Passing a typed distance counts only once its tolerance is over. */
export function listGpsPassages(plan, progress) {
  const {arrivalsMs, departuresMs, visits, estimatedArrivals, furthest, finishArrival} = progress;
  const createPassage = (stationId, arrivalMs, isEstimated) => ({
    stationId,
    source: 'gps',
    arrivalMs,
    departureMs: departuresMs[stationId] ?? null,
    distanceM: visits[stationId]?.progressM ?? null,
    isEstimated,
  });
  const passages = plan.checkpoints
    .filter(
      ({id, distanceM}, index) =>
        id in arrivalsMs &&
        (id in visits ||
          furthest.progressM >= distanceM + computeToleranceM(plan, index) - ARRIVAL_RADIUS_M),
    )
    .map(({id}) => createPassage(id, arrivalsMs[id], id in estimatedArrivals));
  return finishArrival
    ? [...passages, createPassage(FINISH_ID, finishArrival.timeMs, finishArrival.isEstimated)]
    : passages;
}
