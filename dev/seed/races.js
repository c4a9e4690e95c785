import {addCalendarDays, encodeCourse, getLocalDate, getWeekStartDate} from '@ridgepace/shared';
import {generateCourse} from './generateCourse.js';

const SATURDAY_INDEX = 5;

/** The Saturday `weekOffset` weeks after the local week of `nowMs`. */
export function getSaturdayDate(nowMs, weekOffset) {
  return addCalendarDays(getWeekStartDate(getLocalDate(nowMs)), 7 * weekOffset + SATURDAY_INDEX);
}

/** A seed record for a race on `course`. Its totals and start are the course's unless `fields` has others. */
export function createRaceSeedRecord(fields, course) {
  return {
    type: 'race',
    fields: {
      distanceM: Math.round(course.distanceM),
      elevGainM: course.elevGainM,
      elevLossM: course.elevLossM,
      startLat: course.lats[0],
      startLon: course.lons[0],
      ...fields,
    },
    blobs: {course: encodeCourse(course)},
  };
}

export function createRaceSeed({nowMs}) {
  const today = getLocalDate(nowMs);
  return [
    createRaceSeedRecord(
      {
        id: 'seed-target-race',
        name: 'Aiguilles Ultra',
        date: getSaturdayDate(nowMs, 12),
        startTime: '05:00',
        type: 'ultra',
        placeName: 'Chamonix, France',
        ground: 'technical',
        expectedHighC: 24,
      },
      generateCourse({distanceM: 68_000, elevGainM: 4100, waypointCount: 5, seed: 11}),
    ),
    createRaceSeedRecord(
      {
        id: 'seed-next-race',
        name: 'Balcony Trail',
        date: addCalendarDays(today, 5),
        startTime: '08:30',
        type: 'trail',
        placeName: 'Les Houches, France',
      },
      generateCourse({
        distanceM: 24_000,
        elevGainM: 1300,
        waypointCount: 2,
        seed: 4,
        start: {lat: 45.8903, lon: 6.7986, elevationM: 1008},
      }),
    ),
  ];
}
