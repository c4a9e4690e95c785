// Finds where an aid station really is. A typed distance comes from the organiser's table, which can be
// 1.5 km off the course file, so the station is taken to be where the runner stops near that distance.
import {computeDistanceM} from '../core/index.js';

export const MAX_TOLERANCE_M = 1600;
const TOLERANCE_SHARE = 0.05;
const ROAD_TOLERANCE_SHARE = 0.01;
const GPS_DRIFT_M = 20;
// Below the speed on the steepest climbs.
const MAX_STOPPED_SPEED_M_PER_S = 0.25;
const MIN_STOP_S = 60;
const MIN_STOP_S_PER_OFFSET_M = 0.08;
// An aid station and its GPS drift extend this far beyond its entrance.
export const STATION_LENGTH_M = 200;
export const ARRIVAL_RADIUS_M = 30;
// A runner this far back from a point has turned back.
export const BACKTRACK_M = 300;

export const isNearCheckpoint = ({distanceM}, progressM) =>
  progressM > distanceM - BACKTRACK_M && progressM <= distanceM + STATION_LENGTH_M;

/** How far the station of `checkpoints[index]` can be from its distance. A GPX waypoint is exact. */
export function computeToleranceM({race, checkpoints}, index) {
  const {courseShare, distanceM} = checkpoints[index];
  if (courseShare) return 0;
  return Math.min(
    MAX_TOLERANCE_M,
    race.distanceM * (race.type === 'road' ? ROAD_TOLERANCE_SHARE : TOLERANCE_SHARE),
    (distanceM - (checkpoints[index - 1]?.distanceM ?? 0)) / 2,
    ((checkpoints[index + 1] ?? race).distanceM - distanceM) / 2,
  );
}

/** A dwell is the `{timeMs, progressM, lat, lon}` since which the runner has hardly moved, with its `stoppedS`. */
export function advanceDwell(dwell, {timeMs, lat, lon}, progressM) {
  if (dwell) {
    // Progress alone would count a wrong turn as a stop, and displacement alone a switchback.
    const movedM = Math.max(
      Math.abs(progressM - dwell.progressM),
      computeDistanceM(dwell.lat, dwell.lon, lat, lon),
    );
    const movingS = Math.max(0, movedM - GPS_DRIFT_M) / MAX_STOPPED_SPEED_M_PER_S;
    const stoppedS = Math.round((timeMs - dwell.timeMs) / 1000 - movingS);
    if (stoppedS >= 0 && movedM <= STATION_LENGTH_M) return {...dwell, stoppedS};
  }
  return {timeMs, progressM: Math.round(progressM), lat, lon, stoppedS: 0};
}

/** The longest stop near a checkpoint, as `{progressM, timeMs, stoppedS}`, or undefined. */
export function selectVisit(visit, dwell, {distanceM}, toleranceM) {
  // The checkpoint may have been edited since the visit.
  if (visit && Math.abs(visit.progressM - distanceM) > toleranceM + STATION_LENGTH_M)
    return undefined;
  const offsetM = Math.abs(dwell.progressM - distanceM);
  if (offsetM >= toleranceM) return visit;
  const {stoppedS} = dwell;
  const minStopS = MIN_STOP_S + MIN_STOP_S_PER_OFFSET_M * offsetM;
  if (stoppedS < Math.max(minStopS, visit?.stoppedS ?? 0)) return visit;
  const isSameStation = visit && Math.abs(dwell.progressM - visit.progressM) <= STATION_LENGTH_M;
  const {progressM, timeMs} = isSameStation ? visit : dwell;
  return {progressM, timeMs, stoppedS};
}

/** Where and when the stop began at which the runner, with a fresh `progress`, confirms `checkpointId`. */
export function locateArrival({progressM, visits, dwell}, checkpointId) {
  const visit = visits[checkpointId];
  const stop = Math.abs(progressM - visit?.progressM) <= STATION_LENGTH_M ? visit : dwell;
  return {distanceM: stop.progressM, arrivalMs: stop.timeMs};
}

/** `checkpoints` at the distances of their `visits`. */
export const locateCheckpoints = (checkpoints, visits = {}) =>
  checkpoints.map(checkpoint => {
    const visit = visits[checkpoint.id];
    return visit ? {...checkpoint, distanceM: visit.progressM} : checkpoint;
  });
