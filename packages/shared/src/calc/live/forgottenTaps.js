// Where a runner who taps In and Out can be, beside what the taps say.
import {MAX_FOOT_SPEED_M_PER_S} from './progressGuard.js';
import {MAX_TOLERANCE_M} from './stationVisits.js';

// A runner can be this much faster than the schedule.
const MAX_SPEED_RATIO = 1.5;

/**
 * The checkpoint at which a runner who forgot to tap is most likely, or undefined if that can only be the
 * one whose button is shown. The first argument is a result of `computeRaceOutlook`.
 */
export function findLaterCheckpoint(
  {stations, current, next, lastSeenMs, schedule, delayS},
  nowMs,
) {
  const shown = current ?? next;
  const later = stations.slice(stations.indexOf(shown) + 1, -1);
  if (shown.status === 'ahead') return undefined;
  if (shown.plannedMs === null) return current ? undefined : later[0];
  const sinceMs = current?.arrivalMs ?? lastSeenMs ?? schedule.startMs;
  const plannedSinceMs = current?.plannedMs ?? sinceMs - (delayS ?? 0) * 1000;
  const elapsedMs = nowMs - sinceMs;
  const measureErrorMs = ({plannedMs}) => Math.abs(plannedMs - plannedSinceMs - elapsedMs);
  return later
    .filter(({plannedMs}) => plannedMs - plannedSinceMs <= MAX_SPEED_RATIO * elapsedMs)
    .sort((left, right) => measureErrorMs(left) - measureErrorMs(right))[0];
}

/** False if the last fix of `progress` is too far before `station` for the runner to be there at `nowMs`. */
export const isStationReachable = (station, {progressM, timeMs}, nowMs) =>
  timeMs === null ||
  station.distanceM - progressM <=
    MAX_TOLERANCE_M + (MAX_FOOT_SPEED_M_PER_S * (nowMs - timeMs)) / 1000;
