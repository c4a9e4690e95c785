import {METRES_PER_DEGREE, RADIANS_PER_DEGREE, clampNumber, findFloorIndex} from '../core/index.js';
import {wrapLongitude} from './line.js';

const MAX_WAYPOINT_COUNT = 1000;
// On hundreds of short laps every edge is near every waypoint, so the work has its own limit.
const MAX_EDGE_VISIT_COUNT = 250_000;
const MAX_OFFSET_M = 300;
// Another approach is a pass when it comes within this margin of the nearest one…
const PASS_MARGIN_M = 30;
// …and lies this far along the course: more than a switchback, less than a lap of a running track.
const MIN_PASS_SPACING_M = 300;

/** The nearest position on each edge of `line` within MAX_OFFSET_M, as `{distanceM, offsetM}`. */
function listApproaches({lats, lons, distancesM}, {lat, lon}, work) {
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
  const approaches = [];
  for (let index = 0; index < lats.length - 1; index++) {
    work.edgeVisitCount++;
    const x = wrapLongitude(lons[index] - lon) * metresPerLonDegree;
    const y = (lats[index] - lat) * METRES_PER_DEGREE;
    const lengthM = distancesM[index + 1] - distancesM[index];
    // The line cannot come into range in less than this distance, so those edges are skipped.
    const clearanceM = Math.sqrt(x * x + y * y) * 0.9 - MAX_OFFSET_M;
    if (clearanceM > lengthM) {
      index = findFloorIndex(distancesM, distancesM[index] + clearanceM) - 1;
      continue;
    }
    const edgeX = wrapLongitude(lons[index + 1] - lons[index]) * metresPerLonDegree;
    const edgeY = (lats[index + 1] - lats[index]) * METRES_PER_DEGREE;
    const share = clampNumber(-(x * edgeX + y * edgeY) / (edgeX ** 2 + edgeY ** 2 || 1), 0, 1);
    const offsetM = Math.hypot(x + share * edgeX, y + share * edgeY);
    if (offsetM <= MAX_OFFSET_M) {
      approaches.push({distanceM: distancesM[index] + share * lengthM, offsetM});
    }
  }
  return approaches;
}

function locateWaypoint(segments, waypoint, work) {
  if (work.edgeVisitCount > MAX_EDGE_VISIT_COUNT) return [];
  const approaches = segments.flatMap(segment => listApproaches(segment, waypoint, work));
  if (approaches.length === 0) return [];
  const offsetM = approaches.reduce((minimum, next) => Math.min(minimum, next.offsetM), Infinity);
  const passes = [];
  for (const approach of approaches) {
    if (approach.offsetM > offsetM + PASS_MARGIN_M) continue;
    const lastPass = passes.at(-1);
    if (!lastPass || approach.distanceM - lastPass.distanceM >= MIN_PASS_SPACING_M) {
      passes.push(approach);
    } else if (approach.offsetM < lastPass.offsetM) {
      passes[passes.length - 1] = approach;
    }
  }
  return {
    ...waypoint,
    name: waypoint.name ?? '',
    offsetM: Math.round(offsetM),
    distanceM: passes[0].distanceM,
    passDistancesM: passes.map(pass => pass.distanceM),
  };
}

/**
 * The waypoints beside the course, in course order. `passDistancesM` lists every pass, as on laps and
 * out-and-backs, and `distanceM` is the first. `segments` holds one line per continuous section.
 */
export function locateWaypoints(segments, waypoints) {
  const work = {edgeVisitCount: 0};
  const lines = segments.filter(segment => segment.lats.length > 1);
  return waypoints
    .slice(0, MAX_WAYPOINT_COUNT)
    .flatMap(waypoint => locateWaypoint(lines, waypoint, work))
    .sort((left, right) => left.distanceM - right.distanceM);
}
