// Drawing geometry as SVG path data, for Skia, react-native-svg and plain HTML alike.
import {METRES_PER_DEGREE, RADIANS_PER_DEGREE, clampNumber} from '../core/index.js';
import {wrapLongitude} from './line.js';

/** Upper bounds of the grade classes, from the steepest descent. The last class has none. */
export const GRADE_BOUNDS_PCT = [-15, -4, 4, 10, 15, 25];

// A flat course must look flat, so the vertical axis never spans less than this.
const MIN_ELEVATION_SPAN_M = 150;
const FLOOR_MARGIN_SHARE = 0.08;
const GRADE_COLUMN_WIDTH = 4;
const MIN_OUTLINE_SPAN_DEGREES = 100 / METRES_PER_DEGREE;

const formatPoint = ({x, y}) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

export const getGradeIndex = gradePct => GRADE_BOUNDS_PCT.filter(bound => gradePct >= bound).length;

/** At most `maxCount` round values from `minimum` to `maximum`, at a whole-number step. */
export function listAxisTicks(minimum, maximum, maxCount) {
  const minStep = Math.max(0.99, (maximum - minimum) / maxCount);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = Math.round(magnitude * [2, 5, 10].find(factor => factor * magnitude > minStep));
  const firstMultiple = Math.ceil(minimum / step);
  const count = Math.floor(maximum / step) - firstMultiple + 1;
  return Array.from({length: count}, (_, index) => (firstMultiple + index) * step);
}

function buildProfilePaths(points, floorY) {
  const linePath = `M${points.map(formatPoint).join('L')}`;
  const floorCorners = [points.at(-1), points[0]].map(({x}) => formatPoint({x, y: floorY}));
  return {linePath, areaPath: `${linePath}L${floorCorners.join('L')}Z`};
}

function listGradeRuns(points, floorY) {
  const runs = [];
  for (let index = 0; index < points.length - 1; index += GRADE_COLUMN_WIDTH) {
    const column = points.slice(index, index + GRADE_COLUMN_WIDTH + 1);
    const meanGradePct = column.reduce((sum, point) => sum + point.gradePct, 0) / column.length;
    const gradeIndex = getGradeIndex(meanGradePct);
    if (runs.at(-1)?.gradeIndex === gradeIndex) runs.at(-1).points.push(...column.slice(1));
    else runs.push({gradeIndex, points: column});
  }
  return runs.map(run => ({gradeIndex: run.gradeIndex, ...buildProfilePaths(run.points, floorY)}));
}

/**
 * Fits a race profile that has a course into `width` × `height`. Returns `linePath` and `areaPath`, the
 * same split into `gradeRuns`, the elevations `floorM` and `ceilingM` at the edges, and both scales.
 */
export function buildProfileGeometry(profile, {width, height, paddingTop = 0}) {
  const spanM = Math.max(MIN_ELEVATION_SPAN_M, profile.maxElevationM - profile.minElevationM);
  const floorM = profile.minElevationM - spanM * FLOOR_MARGIN_SHARE;
  const ceilingM = profile.minElevationM + spanM;
  const getX = distanceM => clampNumber(distanceM / profile.distanceM, 0, 1) * width;
  const getY = elevationM =>
    height - ((elevationM - floorM) / (ceilingM - floorM)) * (height - paddingTop);

  const stepCount = Math.max(1, Math.round(width));
  const points = Array.from({length: stepCount + 1}, (_, index) => {
    const point = profile.getPointAt((profile.distanceM * index) / stepCount);
    return {x: getX(point.distanceM), y: getY(point.elevationM), gradePct: point.gradePct};
  });
  return {
    ...buildProfilePaths(points, height),
    gradeRuns: listGradeRuns(points, height),
    floorM,
    ceilingM,
    getX,
    getY,
  };
}

function measureBounds(lines, originLon) {
  const bounds = {south: Infinity, north: -Infinity, west: Infinity, east: -Infinity};
  for (const {lats, lons} of lines) {
    for (let index = 0; index < lats.length; index++) {
      const lon = wrapLongitude(lons[index] - originLon);
      if (lats[index] < bounds.south) bounds.south = lats[index];
      if (lats[index] > bounds.north) bounds.north = lats[index];
      if (lon < bounds.west) bounds.west = lon;
      if (lon > bounds.east) bounds.east = lon;
    }
  }
  return bounds;
}

/**
 * Centres `lines`, each `{lats, lons}` and together at least one point, in `width` × `height` with
 * north up. Returns `projectPoint(lat, lon)` → `{x, y}` and `buildPath(line)` → path data.
 */
export function createOutlineProjection(lines, {width, height, padding = 0}) {
  const originLon = lines.find(line => line.lons.length > 0).lons[0];
  const {south, north, west, east} = measureBounds(lines, originLon);
  const lonScale = Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE);
  const scale = Math.min(
    (width - 2 * padding) / Math.max(MIN_OUTLINE_SPAN_DEGREES, (east - west) * lonScale),
    (height - 2 * padding) / Math.max(MIN_OUTLINE_SPAN_DEGREES, north - south),
  );
  const projectPoint = (lat, lon) => ({
    x: width / 2 + (wrapLongitude(lon - originLon) - (west + east) / 2) * lonScale * scale,
    y: height / 2 - (lat - (south + north) / 2) * scale,
  });

  /** Leaves out the gaps between segments, and points within one unit of the previous drawn one. */
  function buildPath({lats, lons, segmentStarts = []}) {
    const boundaryIndexes = new Set([0, ...segmentStarts, lats.length]);
    const commands = [];
    let drawn = null;
    for (let index = 0; index < lats.length; index++) {
      const point = projectPoint(lats[index], lons[index]);
      const isFirst = boundaryIndexes.has(index);
      const isEnd = isFirst || boundaryIndexes.has(index + 1);
      if (isEnd || Math.abs(point.x - drawn.x) + Math.abs(point.y - drawn.y) >= 1) {
        drawn = point;
        commands.push((isFirst ? 'M' : 'L') + formatPoint(point));
      }
    }
    return commands.join('');
  }
  return {projectPoint, buildPath};
}
