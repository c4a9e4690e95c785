export {findDateConflict} from './dayRules.js';
export {WORKOUT_LIMITS, applyTargetEdits, buildOwnWorkout} from './editedTargets.js';
export {listPlanEmphases} from './emphases.js';
export {generateTrainingPlan, prescribesGain} from './generateTrainingPlan.js';
export {
  addTickedActivities,
  coversPlanSession,
  matchActivitiesToPlanSessions,
  pairDoneSessions,
} from './matchPlanSessions.js';
export {findPlacementConflict, listMoveOptions} from './moveOptions.js';
export {assessPlanReadiness} from './planReadiness.js';
export {isLoadPhase, isLongDay, isOpenSession} from './planSessionKinds.js';
export {
  getPlanSessionStatus,
  getRevisionNumber,
  getSlotKey,
  isExcusedSession,
  selectActivePlan,
  selectPlanSessions,
} from './planSessions.js';
export {getRacePriority, getRecoveryDays, isLongUltra} from './raceRules.js';
export {assessRaceTraining} from './raceTraining.js';
export {PRESCRIPTION_FIELDS, listSessionRefits} from './refitSessions.js';
export {IMPORT_SOURCES, listPlanSources, revisePlan} from './revisePlan.js';
export {HISTORY_CAUSES, findInputChange, listRevisionCauses} from './revisionCauses.js';
export {countStrengthDays} from './planStrength.js';
export {STRENGTH_WARM_UP_S} from './strengthWorkouts.js';
export {summarizePlanWeeks} from './summarizePlanWeeks.js';
export {summarizeWeeks} from './summarizeWeeks.js';
export {findAbsence, findTrainingBreak} from './trainingBreaks.js';
export {ALL_WEEKDAYS, selectLongRunDay} from './weekLayout.js';
export {listWorkoutSteps} from './workoutSteps.js';
