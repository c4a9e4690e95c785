export {evaluateGoals} from './goals.js';
export {buildMentalTrend} from './mentalTrend.js';
