export {analyzeRace, classifyResult} from './analyzeRace.js';
export {computeCalibrationEffect} from './calibrationEffect.js';
export {BUILD_UP_DAY_COUNT} from './conditions.js';
export {measureSplits, measureSplitsInSteps} from './measureSplits.js';
export {findImplausibility} from './findImplausibility.js';
export {
  findRaceActivities,
  hasRaceRecording,
  listOtherParts,
  measureRecordings,
  suggestRecordings,
} from './raceActivities.js';
export {addResultActivities} from './resultActivities.js';
export {getResultTotals, listLinkedIds, sortResultsNewestFirst} from './resultTotals.js';
export {assessTerrainAbility} from './terrain.js';
export {listActualSplits} from './timeDifferences.js';
