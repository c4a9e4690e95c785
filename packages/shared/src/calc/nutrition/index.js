export {assessNutritionSettings, needsSolidFood} from './guidance.js';
export {HEAT_RULE, computeIntake} from './intake.js';
export {buildNutritionRows} from './nutritionRows.js';
export {buildPackingList} from './packing.js';
