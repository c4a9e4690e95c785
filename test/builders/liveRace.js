import {addCalendarDays, createRaceProfile, getLocalDate} from '@ridgepace/shared';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {createRaceSeedRecord} from '../../dev/seed/races.js';
import {buildTrainingRecords} from './records.js';

/**
 * A race on a generated course, with a prediction and the checkpoints "Larch Refuge" and "Ibex Pass" at
 * its thirds. It is scheduled in two days, so its clock starts when recording does. An online phone looks
 * up the time zone of the course, which moves the start, unless the race `isInLocalZone`.
 */
export function buildLiveRace({
  nowMs = Date.now(),
  name = 'Balcony Trail',
  isInLocalZone = false,
  ...courseOptions
} = {}) {
  const raceId = 'live-race';
  const course = generateCourse({distanceM: 12_000, elevGainM: 600, ...courseOptions});
  const date = addCalendarDays(getLocalDate(nowMs), 2);
  const utcOffsetsDate = isInLocalZone ? date : null;
  const records = [
    createRaceSeedRecord(
      {id: raceId, name, date, startTime: '07:00', type: 'trail', utcOffsetsDate},
      course,
    ),
    ...['Larch Refuge', 'Ibex Pass'].map((checkpointName, index) => ({
      type: 'checkpoint',
      fields: {
        id: `checkpoint-${index + 1}`,
        raceId,
        name: checkpointName,
        distanceM: Math.round((course.distanceM * (index + 1)) / 3),
      },
    })),
    ...buildTrainingRecords(nowMs),
  ];
  return {raceId, course, records};
}

/** Fixes on `course` from `fromM` to `toM` inclusive, about `stepM` apart. 15 m per fix is 5:33 per km. */
export function listCourseFixes(course, {fromM = 0, toM = course.distanceM, stepM = 15} = {}) {
  const {getPointAt} = createRaceProfile(course, course);
  const stepCount = Math.max(1, Math.round(Math.abs(toM - fromM) / stepM));
  return Array.from({length: stepCount + 1}, (_, index) => {
    const {lat, lon, elevationM} = getPointAt(fromM + ((toM - fromM) * index) / stepCount);
    return {lat, lon, elevationM};
  });
}
