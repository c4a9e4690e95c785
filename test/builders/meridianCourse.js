import {METRES_PER_DEGREE, buildCourse} from '@ridgepace/shared';

export const getMeridianLat = northM => 45 + northM / METRES_PER_DEGREE;

/** A course on 6° E through `knots`, each `[metres north of 45° N, elevationM]`. */
export function buildMeridianCourse(knots, options) {
  return buildCourse({
    lats: knots.map(([northM]) => getMeridianLat(northM)),
    lons: knots.map(() => 6),
    elevationsM: knots.map(([, elevationM]) => elevationM),
    ...options,
  });
}

/** Level, 2 km up at 20%, level, 4 km down at 10%, level. */
export const buildHillCourse = () =>
  buildMeridianCourse([
    [0, 500],
    [1000, 500],
    [3000, 900],
    [5000, 900],
    [9000, 500],
    [10_000, 500],
  ]);
