import {METRES_PER_DEGREE, RADIANS_PER_DEGREE} from '../core/geo.js';
import {wrapLongitude} from '../course/line.js';
import {formatPoint} from './pathData.js';

const MIN_OUTLINE_SPAN_DEGREES = 100 / METRES_PER_DEGREE;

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
