export {projectRace} from './projectRace.js';
export {
  FINISH_ID,
  PASSAGE_SOURCES,
  START_ID,
  buildPassageId,
  resolvePassages,
} from './resolvePassages.js';
export {buildStationSchedule} from './stationSchedule.js';
