import {computeDistanceM, computeMedian} from '../core/index.js';

// Indoors a few fixes stray far, so the radius holds this share of them.
const RADIUS_SHARE = 0.9;
// No run fits into this radius, however much distance the drift adds. A 400 m track needs 80 m.
const MAX_ROOM_RADIUS_M = 35;
const MAX_DRIFT_RADIUS_M = 100;
const MAX_DRIFT_SPEED_M_PER_S = 1;

/** Whether the recorded `points` of a run of `activeS` show only GPS drift, or nothing, as on a treadmill. */
export function isStationaryRun(points, activeS) {
  if (points.length < 2) return true;
  const [lat, lon] = ['lat', 'lon'].map(name => computeMedian(points.map(point => point[name])));
  const radiiM = Float64Array.from(points, point =>
    computeDistanceM(lat, lon, point.lat, point.lon),
  );
  const radiusM = radiiM.sort()[Math.floor(RADIUS_SHARE * (points.length - 1))];
  const isSlow = points.at(-1).distanceM < MAX_DRIFT_SPEED_M_PER_S * activeS;
  return radiusM <= (isSlow ? MAX_DRIFT_RADIUS_M : MAX_ROOM_RADIUS_M);
}
