// The line that the map draws. Its size is bounded, whatever the length of the recording.
import {buildLine, roundToDecimals} from '@ridgepace/shared';

const MAX_OVERVIEW_POINT_COUNT = 400;
const RECENT_POINT_COUNT = 120;

/** The whole recording, with a point every `spacingM`. `distanceM` is that of its last point. */
export const EMPTY_OVERVIEW = {spacingM: 25, distanceM: 0, points: []};

/** Returns `overview` itself when `point` is too close to its end. A full overview halves its detail. */
export function extendOverview(overview, {timeMs, lat, lon, distanceM}) {
  const {spacingM, points} = overview;
  if (points.length > 0 && distanceM - overview.distanceM < spacingM) return overview;
  const isFull = points.length >= MAX_OVERVIEW_POINT_COUNT;
  const keptPoints = isFull ? points.filter((_, index) => index % 2 === 0) : points;
  return {
    spacingM: isFull ? 2 * spacingM : spacingM,
    distanceM,
    points: [...keptPoints, [timeMs, roundToDecimals(lat, 5), roundToDecimals(lon, 5)]],
  };
}

export const appendRecentPoint = (recentPoints, point) => [
  ...recentPoints.slice(1 - RECENT_POINT_COUNT),
  point,
];

/** `{lats, lons}`: the overview, followed by the recent points in full detail. */
export function buildTrail(overview, recentPoints) {
  const recentFromMs = recentPoints[0]?.timeMs ?? Infinity;
  const points = [
    ...overview.points.flatMap(([timeMs, lat, lon]) => (timeMs < recentFromMs ? {lat, lon} : [])),
    ...recentPoints,
  ];
  return buildLine(points);
}
