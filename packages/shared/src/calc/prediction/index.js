export {getTerrainCalibration, replayCalibration} from './calibration.js';
export {REFERENCE_RULES} from './classifyRuns.js';
export {
  CONDITION_THRESHOLDS,
  computeConditionsEffectS,
  resolveConditions,
} from './conditionFactors.js';
export {explainFinishEstimate} from './explanation.js';
export {computeFinishOdds} from './finishEstimate.js';
export {listFinishHistory} from './finishHistory.js';
export {buildPredictionRecord, computeRaceTimes, summarizePreRaceTraining} from './finishTimes.js';
export {listHeatForecastPoints} from './forecastHigh.js';
export {restoreSavedTraining} from './preRaceTraining.js';
export {selectReference} from './trainingHistory.js';
export {TREND_DAY_COUNT, buildEstimateTrend} from './trend.js';
