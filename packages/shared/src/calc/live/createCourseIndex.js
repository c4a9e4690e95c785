import {METRES_PER_DEGREE, RADIANS_PER_DEGREE, clampNumber} from '../core/index.js';
import {wrapLongitude} from '../course/line.js';

export const SEARCH_RADIUS_M = 120;
// A segment is registered every SAMPLE_STEP_M, so the 3 × 3 cells around a point cover the radius.
const CELL_SIZE_M = 160;
const SAMPLE_STEP_M = 2 * (CELL_SIZE_M - SEARCH_RADIUS_M);
const COLUMN_STRIDE = 2 ** 15;
const NEIGHBOUR_OFFSETS = [-1, 0, 1].flatMap(column =>
  [-1, 0, 1].map(row => column * COLUMN_STRIDE + row),
);

const getCellKey = (x, y) =>
  Math.floor(x / CELL_SIZE_M) * COLUMN_STRIDE + Math.floor(y / CELL_SIZE_M);

/** Returns `projectPoint(lat, lon)`, which gives metres east (`x`) and north (`y`) of the origin. */
function createLocalProjection(originLat, originLon) {
  const metresPerDegreeLon = METRES_PER_DEGREE * Math.cos(originLat * RADIANS_PER_DEGREE);
  return (lat, lon) => ({
    x: wrapLongitude(lon - originLon) * metresPerDegreeLon,
    y: (lat - originLat) * METRES_PER_DEGREE,
  });
}

/** A grid over the course line, in a plane whose origin is the start. */
export function createCourseIndex({lats, lons, distancesM}) {
  const projectPoint = createLocalProjection(lats[0], lons[0]);
  const vertices = Array.from(lats, (lat, index) => projectPoint(lat, lons[index]));
  const segmentCount = vertices.length - 1;
  const cells = new Map();

  for (let index = 0; index < segmentCount; index++) {
    const from = vertices[index];
    const deltaX = vertices[index + 1].x - from.x;
    const deltaY = vertices[index + 1].y - from.y;
    const stepCount = Math.ceil(Math.hypot(deltaX, deltaY) / SAMPLE_STEP_M) || 1;
    for (let step = 0; step < stepCount; step++) {
      const fraction = (step + 0.5) / stepCount;
      const key = getCellKey(from.x + deltaX * fraction, from.y + deltaY * fraction);
      const cell = cells.get(key);
      if (!cell) cells.set(key, [index]);
      else if (cell[cell.length - 1] !== index) cell.push(index);
    }
  }

  /** Position of the point nearest to (`x`, `y`) on segment `index`, from 0 to 1. */
  function findNearestFraction(index, x, y) {
    const from = vertices[index];
    const deltaX = vertices[index + 1].x - from.x;
    const deltaY = vertices[index + 1].y - from.y;
    const dotProduct = (x - from.x) * deltaX + (y - from.y) * deltaY;
    return clampNumber(dotProduct / (deltaX * deltaX + deltaY * deltaY) || 0, 0, 1);
  }

  // Successive fixes are mostly in one cell.
  let nearby = {centreKey: null};

  function listNearbySegments(centreKey) {
    if (nearby.centreKey !== centreKey) {
      const indexes = NEIGHBOUR_OFFSETS.flatMap(offset => cells.get(centreKey + offset) ?? []);
      nearby = {centreKey, indexes: [...new Set(indexes)]};
    }
    return nearby.indexes;
  }

  /** Each `{progressM, offsetM}` at which the distance to the point has a local minimum within the radius. */
  function findPasses({x, y}) {
    const passes = [];
    for (const index of listNearbySegments(getCellKey(x, y))) {
      const fraction = findNearestFraction(index, x, y);
      // A vertex belongs to the segment that ends at it, and only if the next segment leads away.
      if (fraction === 0 && index > 0) continue;
      if (fraction === 1 && index + 1 < segmentCount && findNearestFraction(index + 1, x, y) > 0)
        continue;
      const from = vertices[index];
      const to = vertices[index + 1];
      const offsetM = Math.hypot(
        from.x + (to.x - from.x) * fraction - x,
        from.y + (to.y - from.y) * fraction - y,
      );
      if (offsetM > SEARCH_RADIUS_M) continue;
      const progressM = distancesM[index] + (distancesM[index + 1] - distancesM[index]) * fraction;
      passes.push({progressM, offsetM});
    }
    return passes;
  }

  return {projectPoint, findPasses};
}
