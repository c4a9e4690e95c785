export {moveActivityStart} from './activities/activityDates.js';
export {parseActivities, parseActivitiesInSteps} from './activities/parseActivities.js';
export * from './containers/inflate.js';
export {locateZipData, readZipDirectory} from './containers/zip.js';
export {parseCourse, parseCoursesInSteps} from './courses/parseCourses.js';
export {detectFormat} from './detectFormat.js';
export {FILE_LIMITS, assertFileSize} from './fileLimits.js';
export {peekFitFile} from './fit/readFit.js';
export {detectFilePurposeInSteps} from './detectFilePurpose.js';
