import {CodedError} from '../../../CodedError.js';
import {runSteps} from '../../core/index.js';
import {buildCourseInSteps} from '../../course/buildCourse.js';
import {joinPointListsInSteps} from '../../track/pointList.js';
import {readDocumentsInSteps} from '../readDocuments.js';
import {isValidPosition} from '../trackDocument.js';
import {groupAlternativesInSteps} from './groupAlternatives.js';
import {orderStagesInSteps} from './orderStages.js';
import {removeStrayPointsInSteps} from './removeStrayPoints.js';

/** The tracks of `document`, or its routes when it has no track. */
function* selectLinesInSteps(document) {
  const lines = [];
  for (const storedLine of document.lines) {
    const line = yield* removeStrayPointsInSteps(storedLine);
    if (line.lats.length > 1) lines.push(line);
  }
  const tracks = lines.filter(line => !line.isRoute);
  return tracks.length > 0 ? tracks : lines;
}

/** The input of `buildCourse` for each course in `document`. */
function* listCoursePointsInSteps(document) {
  if (document.isPartial) throw new CodedError('fileTruncated', 'The file ends before its course.');
  const lines = yield* selectLinesInSteps(document);
  if (lines.length === 0) return [];
  const waypoints = document.waypoints.filter(({lat, lon}) => isValidPosition(lat, lon));
  const choices = yield* groupAlternativesInSteps(lines);
  const lineName = choices.length === 1 ? lines.find(line => line.name)?.name : null;
  // The name of a first stage is not that of the race.
  const defaultName = (lines.length > 1 ? document.name : null) ?? lineName ?? document.name;
  const pointLists = [];
  for (const choice of choices) {
    const points = yield* orderStagesInSteps(yield* joinPointListsInSteps(choice.lines));
    const name = choice.lines.length === lines.length ? defaultName : choice.name;
    pointLists.push({...points, name, waypoints, isAllLoops: choice.isAllLoops});
  }
  return pointLists;
}

/**
 * The courses in the file `bytes`, one per alternative. One with `isAllLoops` joins the others.
 * Throws a CodedError that names the cause.
 */
export function* parseCoursesInSteps(bytes) {
  const courses = [];
  let firstError = null;
  for (const document of yield* readDocumentsInSteps(bytes, {isCourse: true})) {
    for (const points of yield* listCoursePointsInSteps(document)) {
      try {
        const course = yield* buildCourseInSteps(points);
        courses.push(points.isAllLoops ? {...course, isAllLoops: true} : course);
      } catch (error) {
        if (!(error instanceof CodedError)) throw error;
        firstError ??= error;
      }
    }
  }
  if (courses.length > 0) return courses;
  throw firstError ?? new CodedError('fileTooFewPoints', 'No line has 2 points with a position.');
}

/** The first course in the file `bytes`, a Uint8Array. Throws a CodedError that names the cause. */
export const parseCourse = bytes => runSteps(parseCoursesInSteps(bytes))[0];
