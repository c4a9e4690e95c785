export {CAFFEINE_LIMIT, assessFood} from './assessFood.js';
export {buildShoppingList, hasOwnSupplies, isSupplyLineCovered, listBags} from './bags.js';
export {getNameKey, matchBags, parseChecklistText} from './checklists.js';
export {areGelsOptional, assessNutritionSettings, needsSolidFood} from './guidance.js';
export {HEAT_RULE, computeIntake, isHotTemperature} from './intake.js';
export {
  STARTER_PRODUCTS,
  balanceMixItems,
  findNextMixValue,
  suggestIntervalMinutes,
} from './mixChoices.js';
export {buildNutritionRows} from './nutritionRows.js';
export {buildPackingList} from './packing.js';
export {NO_FOOD, countServings, createServingSchedule, hasOwnFood} from './servings.js';
