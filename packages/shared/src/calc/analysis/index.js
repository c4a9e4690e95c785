export {analyzeRace} from './analyzeRace.js';
export {BUILD_UP_DAY_COUNT} from './buildUp.js';
export {computeCalibrationEffect} from './calibrationEffect.js';
export {MIN_FUELLED_DURATION_S} from './conditions.js';
export {findImplausibility} from './findImplausibility.js';
export {assignLegNotes, getSeriesId, isSameCourse} from './legNotes.js';
export {
  findRaceActivities,
  hasRaceRecording,
  listOfferedRecordings,
  listOtherParts,
  measureRecordings,
  suggestRecordings,
} from './raceActivities.js';
export {joinTracks} from './recording/joinTracks.js';
export {isWholeDistance} from './recording/locateByDistance.js';
export {measureSplits, measureSplitsInSteps} from './recording/measureSplits.js';
export {addResultActivities} from './resultActivities.js';
export {
  getLinkFields,
  getResultTotals,
  listLinkedIds,
  sortResultsNewestFirst,
} from './resultTotals.js';
export {findNearestPoint} from './stations/listStations.js';
export {computeStationBounds} from './stations/timeStations.js';
export {compareWithTarget} from './target.js';
export {assessTerrainAbility} from './terrain.js';
export {listActualSplits} from './timeCurve.js';
