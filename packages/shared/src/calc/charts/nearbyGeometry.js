import {METRES_PER_DEGREE} from '../core/geo.js';
import {createOutlineProjection} from './outlineProjection.js';

const VIEW_HEIGHT_M = 700;

/** A `width` × `height` view centred on `position`. `buildPath(line)` keeps the edges that may cross it. */
export function buildNearbyGeometry({lat, lon}, {width, height}) {
  const halfSpan = VIEW_HEIGHT_M / 2 / METRES_PER_DEGREE;
  const frame = {lats: [lat - halfSpan, lat + halfSpan], lons: [lon, lon]};
  const projection = createOutlineProjection([frame], {width, height});

  function isEdgeVisible({lats, lons}, index) {
    if (Math.min(lats[index], lats[index + 1]) > lat + halfSpan) return false;
    if (Math.max(lats[index], lats[index + 1]) < lat - halfSpan) return false;
    const fromX = projection.projectPoint(lat, lons[index]).x;
    const toX = projection.projectPoint(lat, lons[index + 1]).x;
    return Math.max(fromX, toX) >= 0 && Math.min(fromX, toX) <= width;
  }

  function buildPath(line) {
    let path = '';
    let firstIndex = 0;
    for (let index = 0; index < line.lats.length; index++) {
      if (index + 1 < line.lats.length && isEdgeVisible(line, index)) continue;
      if (index > firstIndex) {
        const [lats, lons] = [line.lats, line.lons].map(all => all.slice(firstIndex, index + 1));
        path += projection.buildPath({lats, lons});
      }
      firstIndex = index + 1;
    }
    return path;
  }

  return {buildPath, pointsPerM: height / VIEW_HEIGHT_M};
}
