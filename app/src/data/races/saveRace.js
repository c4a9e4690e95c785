import {v4 as createUuid} from 'uuid';
import {encodeCourse} from '@ridgepace/shared';

const COURSE_NAMES = ['course', 'distanceM', 'elevGainM', 'elevLossM'];
const LOCATION_NAMES = ['startLat', 'startLon', 'placeName'];
const VALUE_GROUPS = [['name'], ['date'], ['startTime'], ['type'], COURSE_NAMES, LOCATION_NAMES];

/**
 * Saves the race form's `values`, in which `course` is a Course or null, and resolves to the race id.
 * With the `initialRace` and `initialCourse` that the form opened with, it writes only what differs
 * from them, so that an edit which another phone made in the meantime survives.
 */
export async function saveRace(database, {values, initialRace, initialCourse = null}) {
  const id = initialRace?.id ?? createUuid();
  const initialValues = initialRace ? {...initialRace, course: initialCourse} : {};
  const isEdited = name => values[name] !== initialValues[name];
  const editedNames = VALUE_GROUPS.filter(names => names.some(isEdited)).flat();
  const fields = Object.fromEntries(editedNames.map(name => [name, values[name]]));
  if ('startLat' in fields) {
    Object.assign(fields, {timeZone: null, utcOffsets: null, utcOffsetsDate: null});
  }
  await database.runTransaction(transaction => {
    const storedBlobId = database.getRecord('race', id)?.course?.id;
    if (!isEdited('course') && storedBlobId === initialRace.course?.id) delete fields.course;
    fields.course &&= transaction.createBlob(encodeCourse(fields.course));
    transaction.saveRecord('race', {id, ...fields});
  });
  return id;
}
