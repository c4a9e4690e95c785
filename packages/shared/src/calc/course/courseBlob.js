import {z} from 'zod';
import {normalizeSegmentStarts} from '../track/pointList.js';
import {
  assertBlobIntact,
  decodeSeries,
  encodeSeries,
  encodedSeriesSchema,
  parseBlob,
  serializeBlob,
} from './blobFormat.js';

const LENGTH_TOLERANCE_M = 1;

const courseSchema = z.looseObject({
  name: z.string().nullish(),
  distanceM: z.number().positive(),
  elevGainM: z.number().nonnegative(),
  elevLossM: z.number().nonnegative(),
  lats: encodedSeriesSchema,
  lons: encodedSeriesSchema,
  distancesM: encodedSeriesSchema,
  segmentStarts: z.array(z.int()),
  profile: z.looseObject({
    stepM: z.number().positive(),
    elevationsM: encodedSeriesSchema,
    gaps: z.array(z.object({index: z.int(), riseM: z.number()})),
  }),
  waypoints: z.array(
    z.looseObject({
      name: z.string(),
      lat: z.number(),
      lon: z.number(),
      distanceM: z.number(),
      passDistancesM: z.array(z.number()),
    }),
  ),
});

const convertCourseSeries = (course, convertSeries) => ({
  ...course,
  lats: convertSeries(course.lats, 'lats'),
  lons: convertSeries(course.lons, 'lons'),
  distancesM: convertSeries(course.distancesM, 'distancesM'),
  profile: {
    ...course.profile,
    elevationsM: convertSeries(course.profile.elevationsM, 'elevationsM'),
  },
});

/** The text of a `race.course` blob. */
export const encodeCourse = course => serializeBlob(convertCourseSeries(course, encodeSeries));

/** Throws `blobUnreadable` if `text` is damaged. */
export function decodeCourse(text) {
  const course = convertCourseSeries(parseBlob(text, courseSchema), decodeSeries);
  const {distanceM, distancesM, lats, lons, profile} = course;
  const pointCount = distancesM.length;
  assertBlobIntact(
    pointCount > 1 && lats.length === pointCount && lons.length === pointCount,
    'the series differ in length',
  );
  const lengthsM = [distancesM.at(-1), profile.stepM * (profile.elevationsM.length - 1)];
  assertBlobIntact(
    lengthsM.every(lengthM => Math.abs(lengthM - distanceM) < LENGTH_TOLERANCE_M),
    `the line or profile does not end at distanceM ${distanceM}`,
  );
  // Rounding must not move the end of the line away from the course's length.
  distancesM[pointCount - 1] = distanceM;
  return {...course, segmentStarts: normalizeSegmentStarts(course.segmentStarts, pointCount)};
}
