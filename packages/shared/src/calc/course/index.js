export {assertGpxSize} from '../gpx/gpxLimits.js';
export {normalizeLabel} from '../gpx/gpxValues.js';
export {buildCourse, parseCourse, parseCourseInSteps} from './buildCourse.js';
export {decodeCourse, encodeCourse} from './courseBlob.js';
export {buildLine, decodeLine, encodeLine} from './line.js';
export {listMainClimbs} from './mainClimbs.js';
export {createRaceProfile, listSplitDistances, sampleRaceProfile} from './raceProfile.js';
export {getRaceStatus, groupRaces, suggestRaceType} from './raceStatus.js';
export {parseCoordinate, splitCoordinatePair} from './typedCoordinates.js';
