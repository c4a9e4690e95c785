export {
  computePredictionErrorPct,
  getTerrainCalibration,
  replayCalibration,
} from './calibration.js';
export {
  computeRaceTimes,
  estimatePlanTime,
  getDistinctPlanS,
  isPlanTimeDistinct,
  predictFinishTime,
  selectDistinctPlanS,
} from './finishTimes.js';
export {
  buildPredictionRecord,
  computePreRaceTimes,
  restoreSavedTimes,
} from './preRacePrediction.js';
export {REFERENCE_RULES, selectReference} from './reference.js';
