import {computeGoalProgress} from '@ridgepace/shared';
import {listActivities} from '../activities/listActivities.js';
import {listRaceResults} from '../prediction/raceResults.js';

const INPUT_TYPES = ['activity', 'race', 'raceResult', 'planSession', 'mentalEntry', 'goal'];

const cachesByDatabase = new WeakMap();

export const hasGoalInputChanged = (records, previousRecords) =>
  INPUT_TYPES.some(type => records[type] !== previousRecords[type]);

/** Every goal with its progress and its `unlockedAt` or null. The array is referentially stable. */
export function listGoals(database, today) {
  const {records} = database.store.getState();
  const cache = cachesByDatabase.get(database);
  if (cache?.today === today && !hasGoalInputChanged(records, cache.records)) return cache.goals;

  const goals = computeGoalProgress({
    activities: listActivities(database),
    results: listRaceResults(database),
    planSessions: database.listRecords('planSession'),
    mentalEntries: database.listRecords('mentalEntry'),
    today,
  }).map(goal => ({...goal, unlockedAt: records.goal.get(goal.code)?.unlockedAt ?? null}));
  cachesByDatabase.set(database, {today, records, goals});
  return goals;
}
