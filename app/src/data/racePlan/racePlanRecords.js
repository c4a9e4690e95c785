import {
  DEFAULT_NUTRITION_SETTINGS,
  memoizeByIdentity,
  partitionCheckpoints,
} from '@ridgepace/shared';

const NO_CHECKPOINTS = {onCourse: [], beyondFinish: []};
const EMPTY_PLAN = {goalS: null, otherGoalsS: [], finishCutoff: null};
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

const getFinisherCache = memoizeByIdentity(() => new Map());

/** Fastest first; referentially stable until a `pastFinisher` record changes. */
export function listPastFinishers(database, raceId) {
  const records = database.listRecords('pastFinisher');
  const cache = getFinisherCache(records);
  if (!cache.has(raceId)) {
    const finishers = records.filter(record => record.raceId === raceId);
    cache.set(
      raceId,
      finishers.sort((left, right) => left.finishS - right.finishS),
    );
  }
  return cache.get(raceId);
}

export const getPlanRecord = (database, raceId) =>
  database.getRecord('racePlan', raceId) ?? EMPTY_PLAN;

export const getFinishCutoff = (database, raceId) => getPlanRecord(database, raceId).finishCutoff;

export const getNutritionSettings = (database, raceId) =>
  database.getRecord('nutritionSettings', raceId) ?? DEFAULT_NUTRITION_SETTINGS;
