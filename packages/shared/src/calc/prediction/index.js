export {
  computePredictionErrorPct,
  getTerrainCalibration,
  replayCalibration,
} from './calibration.js';
export {
  computeRaceTimes,
  estimatePlanTime,
  isPlanTimeDistinct,
  predictFinishTime,
} from './finishTimes.js';
export {
  buildPredictionRecord,
  computePreRaceTimes,
  restoreSavedTimes,
} from './preRacePrediction.js';
export {REFERENCE_RULES, selectReference} from './reference.js';
export {computeTimeShare} from './timeModels.js';
