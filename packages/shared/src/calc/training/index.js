export {generateTrainingPlan} from './generateTrainingPlan.js';
export {
  addTickedActivities,
  matchActivitiesToPlanSessions,
  pairDoneSessions,
} from './matchPlanSessions.js';
export {assessPlanReadiness} from './planReadiness.js';
export {
  getRevisionNumber,
  getPlanSessionStatus,
  listMoveOptions,
  selectActivePlan,
  selectPlanSessions,
} from './planSessions.js';
export {assessReadiness, getRecoveryDays} from './raceRules.js';
export {assessRaceTraining} from './raceTraining.js';
export {IMPORT_SOURCES, listPlanSources, revisePlan} from './revisePlan.js';
export {ABSENCE_REASONS, listRevisionReasons, measureTrainingGap} from './revisionReasons.js';
export {listWorkoutSteps} from './workoutSteps.js';
export {isOpenSession} from './planSessionKinds.js';
export {classifyTrainingGap} from './startingPoint.js';
export {STRENGTH_WARM_UP_S} from './strengthWorkouts.js';
export {summarizePlanWeeks} from './summarizePlanWeeks.js';
export {summarizeWeeks} from './summarizeWeeks.js';
export {ALL_WEEKDAYS, selectLongRunDay} from './weekLayout.js';
