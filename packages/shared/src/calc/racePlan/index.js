export {buildRacePlan} from './buildRacePlan.js';
export {partitionCheckpoints} from './checkpoints.js';
export {computeLegMarginS, findCutoffFaults} from './cutoffs.js';
export {
  convertToClockCutoff,
  estimateCutoffS,
  inferCutoffDayOffset,
  listCutoffDayOffsets,
} from './cutoffSuggestion.js';
export {buildGoalFields, isGoalTimePlausible, listGoalTimes, reviseGoals} from './goals.js';
export {listForecastPoints} from './legWeather.js';
export {buildPlanSchedules} from './planSchedules.js';
export {relocateCheckpoints} from './relocateCheckpoints.js';
export {buildRaceSchedule, resolveCutoffS} from './schedule.js';
export {buildPredictedSchedule, buildSplits} from './splits.js';
export {filterWaypointChoices, listWaypointChoices} from './waypointChoices.js';
