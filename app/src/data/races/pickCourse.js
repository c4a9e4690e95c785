import {CodedError, RACE_LIMITS, parseCourseInSteps} from '@ridgepace/shared';
import {runStepsAsync} from '../../lib/runStepsAsync.js';
import {readGpxBytes} from './readGpxFile.js';

/** Resolves to the course in the file that the runner picks, with its `fileName`, or to null on cancel. */
export async function pickCourse({filePicker, clock}, {onProgress, signal} = {}) {
  const [file] = await filePicker.pickFiles({allowMultiple: false});
  if (!file) return null;
  const steps = parseCourseInSteps(await readGpxBytes(file));
  const course = await runStepsAsync(steps, {clock, onProgress, signal});
  if (!course) return null;
  const {minDistanceM} = RACE_LIMITS;
  if (Math.round(course.distanceM) < minDistanceM) {
    throw new CodedError(
      'courseTooShort',
      `distanceM ${course.distanceM} is below ${minDistanceM}.`,
    );
  }
  return {...course, fileName: file.name};
}
