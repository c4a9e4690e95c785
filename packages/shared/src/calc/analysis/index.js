export {analyzeRace, classifyResult} from './analyzeRace.js';
export {computeCalibrationEffect} from './calibrationEffect.js';
export {BUILD_UP_DAY_COUNT} from './conditions.js';
export {measureSplits, measureSplitsInSteps} from './measureSplits.js';
export {findImplausibility, findRaceActivities, hasRaceRecording} from './resultEntry.js';
export {getResultTotals, sortResultsNewestFirst} from './resultTotals.js';
export {assessTerrainAbility} from './terrain.js';
export {listActualSplits} from './timeDifferences.js';
