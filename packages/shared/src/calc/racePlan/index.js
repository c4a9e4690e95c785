export {buildRacePlan} from './buildRacePlan.js';
export {partitionCheckpoints} from './checkpoints.js';
export {listForecastPoints} from './legWeather.js';
export {buildPlanSchedules} from './planSchedules.js';
export {buildRaceSchedule, resolveCutoffS} from './schedule.js';
export {buildPredictedSchedule, buildSplits} from './splits.js';
