export {assessReadiness, getRecoveryDays} from './raceRules.js';
export {listRunSteps} from './runSteps.js';
export {STRENGTH_WARM_UP_S} from './strengthWorkouts.js';
export {summarizeWeeks} from './summarizeWeeks.js';
