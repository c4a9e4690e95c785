export {projectRace} from './projectRace.js';
export {FINISH_ID, START_ID, buildPassageId, resolvePassages} from './resolvePassages.js';
export {buildStationSchedule} from './stationSchedule.js';
