import {DEFAULT_NUTRITION_SETTINGS, partitionCheckpoints} from '@ridgepace/shared';

const NO_CHECKPOINTS = {onCourse: [], beyondFinish: []};
const partitionsByRace = new WeakMap();

/** `{onCourse, beyondFinish}`, referentially stable until the race or a checkpoint changes. */
export function getCheckpointPartition(database, raceId) {
  const race = database.getRecord('race', raceId);
  if (!race) return NO_CHECKPOINTS;
  const records = database.listRecords('checkpoint');
  if (partitionsByRace.get(race)?.records !== records) {
    const checkpoints = records.filter(checkpoint => checkpoint.raceId === raceId);
    partitionsByRace.set(race, {records, partition: partitionCheckpoints(race, checkpoints)});
  }
  return partitionsByRace.get(race).partition;
}

/** The checkpoints before the finish, by distance: one for each leg of a schedule except the last. */
export const listCheckpoints = (database, raceId) =>
  getCheckpointPartition(database, raceId).onCourse;

export const getFinishCutoff = (database, raceId) =>
  database.getRecord('racePlan', raceId)?.finishCutoff ?? null;

export const getNutritionSettings = (database, raceId) =>
  database.getRecord('nutritionSettings', raceId) ?? DEFAULT_NUTRITION_SETTINGS;
