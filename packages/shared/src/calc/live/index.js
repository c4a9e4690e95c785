export {createCourseMatcher} from './createCourseMatcher.js';
export {createFixFilter} from './createFixFilter.js';
export {listLiveForecastPoints} from './forecastPoints.js';
export {findLaterCheckpoint, isStationReachable} from './forgottenTaps.js';
export {listMapRegions} from './mapRegions.js';
export {computeNutritionCue} from './nutritionCue.js';
export {INITIAL_ODOMETER, advanceOdometer} from './odometer.js';
export {INITIAL_GUARD, MAX_FOOT_SPEED_M_PER_S, advanceGuardedProgress} from './progressGuard.js';
export {assessEnding} from './raceEnding.js';
export {computeRaceOutlook} from './raceOutlook.js';
export {
  INITIAL_RACE_PROGRESS,
  advanceRaceProgress,
  correctRaceProgress,
  createFurthest,
} from './raceProgress.js';
export {
  advanceRaceStart,
  createRaceStart,
  isLateStartLikely,
  isStartCredible,
  rescheduleRaceStart,
} from './raceStart.js';
export {
  INITIAL_STEP_CURSOR,
  advanceWorkoutSteps,
  computeCurrentPace,
  computeMovingPace,
  measureRunStep,
  skipRunStep,
} from './runProgress.js';
export {listGpsPassages} from './stationPassages.js';
export {isNearCheckpoint, locateArrival, locateCheckpoints} from './stationVisits.js';
export {createStopwatch, getActiveS, resumeStopwatch} from './stopwatch.js';
export {locateStrengthPhase} from './strengthTimeline.js';
export {isStationaryRun} from './indoorRun.js';
