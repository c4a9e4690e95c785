import {v4 as createUuid} from 'uuid';
import {
  computeDistanceM,
  createRaceProfile,
  encodeCourse,
  relocateCheckpoints,
  selectChangedFields,
} from '@ridgepace/shared';
import {getCachedCourse} from './loadCourse.js';

// Within this range the old zone is at most an hour off until the server answers; the phone's can be more.
const KEPT_TIME_ZONE_RADIUS_M = 100_000;

/** The fields that make the time zone follow the start from `from` to `to`, each a `{race, course}`. */
function buildTimeZoneReset(from, to) {
  const [before, after] = [from, to].map(({race, course}) =>
    createRaceProfile(race, course).getPointAt(0),
  );
  if (before.lat === after.lat && before.lon === after.lon) return {};
  const isNear =
    before.lat !== null &&
    after.lat !== null &&
    computeDistanceM(before.lat, before.lon, after.lat, after.lon) <= KEPT_TIME_ZONE_RADIUS_M;
  return {utcOffsetsDate: null, ...(!isNear && {timeZone: null, utcOffsets: null})};
}

/**
 * Saves the race form's `values`, in which `course` is a Course or null, and resolves to the race id.
 * With the `initialRace` and `initialCourse` that the form opened with, it writes only what differs
 * from them, so that an edit which another phone made in the meantime survives.
 */
export async function saveRace(database, {values, initialRace, initialCourse = null}) {
  const id = initialRace?.id ?? createUuid();
  await database.runTransaction(transaction => {
    const currentRecord = database.getRecord('race', id);
    const createCourseBlob = () =>
      values.course && transaction.createBlob(encodeCourse(values.course));
    const isCourseKept = initialRace && values.course === initialCourse;
    const changes = selectChangedFields('race', {
      fields: {...values, course: isCourseKept ? initialRace.course : createCourseBlob()},
      initialRecord: initialRace,
      currentRecord,
    });
    // New totals belong to the course in the form, whose blob is gone if another phone replaced it.
    if (isCourseKept && changes.course && changes.course.id !== currentRecord?.course?.id) {
      changes.course = createCourseBlob();
    }
    if (!currentRecord) {
      transaction.saveRecord('race', {...changes, id});
      return;
    }
    const isInitialCourse = currentRecord.course?.id === initialRace.course?.id;
    const storedCourse = isInitialCourse ? initialCourse : getCachedCourse(database, currentRecord);
    const from = {race: currentRecord, course: storedCourse};
    const to = {
      race: {...currentRecord, ...changes},
      course: 'course' in changes ? values.course : storedCourse,
    };
    transaction.saveRecord('race', {...changes, ...buildTimeZoneReset(from, to), id});
    if (!to.course || to.course === from.course) return;
    const checkpoints = database.listRecords('checkpoint').filter(({raceId}) => raceId === id);
    for (const fields of relocateCheckpoints({checkpoints, from, to})) {
      transaction.saveRecord('checkpoint', fields);
    }
  });
  return id;
}
