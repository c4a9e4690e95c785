export {buildCourse, buildCourseInSteps} from './buildCourse.js';
export {decodeCourse, encodeCourse} from './courseBlob.js';
export {buildLine, decodeLine, encodeLine} from './line.js';
export {listMainClimbs} from './mainClimbs.js';
export {normalizeLabel} from './normalizeLabel.js';
export {getCourseTotals, suggestRaceType} from './raceDefaults.js';
export {createRaceProfile, listSplitDistances, sampleRaceProfile} from './raceProfile.js';
export {countDaysToRace, groupRaces} from './raceStatus.js';
export {parseCoordinate, splitCoordinatePair} from './typedCoordinates.js';
