export {getTerrainCalibration, replayCalibration} from './calibration.js';
export {REFERENCE_RULES} from './classifyRuns.js';
export {computeFinishOdds} from './finishEstimate.js';
export {listFinishHistory} from './finishHistory.js';
export {buildPredictionRecord, computeRaceTimes, summarizePreRaceTraining} from './finishTimes.js';
export {restoreSavedTraining} from './preRaceTraining.js';
export {selectReference} from './trainingHistory.js';
