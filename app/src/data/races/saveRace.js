import {v4 as createUuid} from 'uuid';
import {encodeCourse, selectChangedFields} from '@ridgepace/shared';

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
    const timeZoneReset = 'startLat' in changes && {
      timeZone: null,
      utcOffsets: null,
      utcOffsetsDate: null,
    };
    transaction.saveRecord('race', {...changes, ...timeZoneReset, id});
  });
  return id;
}
