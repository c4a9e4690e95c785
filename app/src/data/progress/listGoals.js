import {evaluateGoals} from '@ridgepace/shared';
import {listRaceResults} from '../prediction/raceResults.js';
import {memoizeByRecords} from '../recordChanges.js';
import {listTrainingActivities} from '../results/trainingActivities.js';

export const GOAL_INPUT_TYPES = [
  'activity',
  'race',
  'raceResult',
  'planSession',
  'mentalEntry',
  'goal',
];

/** Every goal with its progress and its `unlockedAt` or null. */
export const listGoals = memoizeByRecords(GOAL_INPUT_TYPES, (database, today) =>
  evaluateGoals({
    activities: listTrainingActivities(database),
    results: listRaceResults(database),
    planSessions: database.listRecords('planSession'),
    mentalEntries: database.listRecords('mentalEntry'),
    today,
  }).map(goal => {
    const unlockedAt = database.getRecord('goal', goal.code)?.unlockedAt ?? null;
    const isUnlocked = goal.isReached || unlockedAt !== null;
    return {...goal, unlockedAt, isUnlocked, fraction: isUnlocked ? 1 : goal.value / goal.target};
  }),
);
