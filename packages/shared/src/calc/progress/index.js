export {computeGoalProgress} from './goals.js';
export {buildMentalTrend} from './mentalTrend.js';
