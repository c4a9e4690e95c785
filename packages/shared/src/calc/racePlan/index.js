export {buildRaceSchedule, resolveCutoffS} from './schedule.js';
export {partitionCheckpoints} from './checkpoints.js';
