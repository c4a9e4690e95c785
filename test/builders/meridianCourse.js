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
