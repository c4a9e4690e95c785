export {buildRacePlan} from './buildRacePlan.js';
export {partitionCheckpoints} from './checkpoints.js';
export {
  convertToClockCutoff,
  estimateCutoffS,
  inferCutoffDayOffset,
  listCutoffDayOffsets,
} from './cutoffSuggestion.js';
export {listForecastPoints} from './legWeather.js';
export {buildPlanSchedules, isGoalTimePlausible} from './planSchedules.js';
export {buildRaceSchedule, resolveCutoffS} from './schedule.js';
export {buildPredictedSchedule, buildSplits} from './splits.js';
export {filterWaypointChoices, listWaypointChoices} from './waypointChoices.js';
