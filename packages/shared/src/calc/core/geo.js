const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Great-circle (haversine) distance. */
export function computeDistanceM(fromLat, fromLon, toLat, toLon) {
  const latTerm = Math.sin(((toLat - fromLat) * RADIANS_PER_DEGREE) / 2);
  const lonTerm = Math.sin(((toLon - fromLon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(fromLat * RADIANS_PER_DEGREE) * Math.cos(toLat * RADIANS_PER_DEGREE);
  const haversine = latTerm * latTerm + cosineProduct * lonTerm * lonTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine < 1 ? haversine : 1));
}
