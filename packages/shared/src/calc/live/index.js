export {createCourseMatcher} from './createCourseMatcher.js';
export {createFixFilter} from './createFixFilter.js';
export {computeNutritionCue} from './nutritionCue.js';
export {INITIAL_ODOMETER, advanceOdometer} from './odometer.js';
export {projectFinishTime} from './projectFinishTime.js';
export {INITIAL_RACE_PROGRESS, advanceRaceProgress, selectFinishTimeMs} from './raceProgress.js';
export {computeRaceOutlook} from './raceOutlook.js';
