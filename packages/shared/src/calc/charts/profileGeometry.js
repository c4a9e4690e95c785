import {clampNumber, sumBy} from '../core/math.js';
import {sampleRaceProfile} from '../course/raceProfile.js';
import {buildPolylinePath, formatPoint} from './pathData.js';

/** Upper bounds of the grade classes, from the steepest descent. The last class has none. */
export const GRADE_BOUNDS_PCT = [-15, -4, 4, 10, 15, 25];

// A flat course must look flat, so the vertical axis never spans less than this.
const MIN_ELEVATION_SPAN_M = 150;
const FLOOR_MARGIN_SHARE = 0.08;
const GRADE_COLUMN_WIDTH = 4;

export const getGradeIndex = gradePct => GRADE_BOUNDS_PCT.filter(bound => gradePct >= bound).length;

function buildProfilePaths(points, floorY) {
  const linePath = buildPolylinePath(points);
  const floorCorners = [points.at(-1), points[0]].map(({x}) => formatPoint({x, y: floorY}));
  return {linePath, areaPath: `${linePath}L${floorCorners.join('L')}Z`};
}

function listGradeRuns(points, floorY) {
  const runs = [];
  for (let index = 0; index < points.length - 1; index += GRADE_COLUMN_WIDTH) {
    const column = points.slice(index, index + GRADE_COLUMN_WIDTH + 1);
    const meanGradePct = sumBy(column, point => point.gradePct) / column.length;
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

  const points = sampleRaceProfile(profile, Math.max(1, Math.round(width))).map(point => ({
    x: getX(point.distanceM),
    y: getY(point.elevationM),
    gradePct: point.gradePct,
  }));
  return {
    ...buildProfilePaths(points, height),
    gradeRuns: listGradeRuns(points, height),
    floorM,
    ceilingM,
    getX,
    getY,
  };
}
