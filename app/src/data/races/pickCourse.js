import {CodedError, RACE_LIMITS, parseCourse} from '@ridgepace/shared';
import {readGpxBytes} from './readGpxFile.js';

/** Resolves to the course in the file that the runner picks, with its `fileName`, or to null on cancel. */
export async function pickCourse(filePicker) {
  const [file] = await filePicker.pickFiles({allowMultiple: false});
  if (!file) return null;
  const course = parseCourse(await readGpxBytes(file));
  const {minDistanceM} = RACE_LIMITS;
  if (Math.round(course.distanceM) < minDistanceM) {
    throw new CodedError(
      'courseTooShort',
      `distanceM ${course.distanceM} is below ${minDistanceM}.`,
    );
  }
  return {...course, fileName: file.name};
}
