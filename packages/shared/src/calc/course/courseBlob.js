import {
  DEGREE_SCALE,
  METRE_SCALE,
  decodeSeries,
  encodeSeries,
  parseBlob,
  serializeBlob,
} from './blobFormat.js';

const convertCourseSeries = (course, convertSeries) => ({
  ...course,
  lats: convertSeries(course.lats, DEGREE_SCALE),
  lons: convertSeries(course.lons, DEGREE_SCALE),
  distancesM: convertSeries(course.distancesM, METRE_SCALE),
  profile: {...course.profile, elevationsM: convertSeries(course.profile.elevationsM, METRE_SCALE)},
});

/** The text of a `race.course` blob. */
export const encodeCourse = course => serializeBlob(convertCourseSeries(course, encodeSeries));

export function decodeCourse(text) {
  const course = convertCourseSeries(parseBlob(text), decodeSeries);
  // Rounding must not move the end of the line away from the course's length.
  course.distancesM[course.distancesM.length - 1] = course.distanceM;
  return course;
}
