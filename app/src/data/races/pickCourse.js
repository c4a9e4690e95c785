import {CodedError, RACE_LIMITS, parseCoursesInSteps} from '@ridgepace/shared';
import {readFileBytes} from '../../lib/readFileBytes.js';
import {runStepsAsync} from '../../lib/runStepsAsync.js';

/** Resolves to the courses that `file` offers, each with its `fileName`, or to [] if `signal` aborts. */
export async function readCourses({clock}, file, {onProgress, signal} = {}) {
  const steps = parseCoursesInSteps(await readFileBytes(file));
  const courses = await runStepsAsync(steps, {clock, onProgress, signal});
  if (!courses) return [];
  const {minDistanceM} = RACE_LIMITS;
  const raceCourses = courses.filter(course => Math.round(course.distanceM) >= minDistanceM);
  if (raceCourses.length === 0) {
    throw new CodedError(
      'courseTooShort',
      `distanceM ${courses[0].distanceM} is below ${minDistanceM}.`,
    );
  }
  return raceCourses.map(course => ({...course, fileName: file.name}));
}

/** `readCourses` for the file that the runner picks. Resolves to [] on cancel. */
export async function pickCourses(services, options) {
  const [file] = await services.filePicker.pickFiles({allowMultiple: false});
  return file ? readCourses(services, file, options) : [];
}
