import {addTickedActivities} from '@ridgepace/shared';
import {listPassageRecords} from '../passages/passageRecords.js';
import {listRaceResults} from '../prediction/raceResults.js';
import {getNutritionSettings, listCheckpoints} from '../racePlan/racePlanRecords.js';
import {memoizeByRace} from '../recordChanges.js';
import {getActivePlan} from '../training/planState.js';
import {TRAINING_INPUT_TYPES, listTrainingActivities} from './trainingActivities.js';

/** The parameters of `analyzeRace` that need no loading. Workouts that were marked done count as training. */
export const getAnalysisInputs = memoizeByRace(
  [
    ...TRAINING_INPUT_TYPES,
    'trainingPlan',
    'planSession',
    'checkpoint',
    'passage',
    'nutritionSettings',
  ],
  (database, raceId) => {
    const {plan, planSessions} = getActivePlan(database);
    const activities = listTrainingActivities(database);
    return {
      activities: plan
        ? addTickedActivities({planSessions, activities, fromDate: plan.startDate})
        : activities,
      results: listRaceResults(database),
      checkpoints: listCheckpoints(database, raceId),
      passageRecords: listPassageRecords(database, raceId),
      nutritionSettings: getNutritionSettings(database, raceId),
    };
  },
);
