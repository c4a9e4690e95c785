import {v4 as createUuid} from 'uuid';
import {CodedError, RACE_PLAN_LIMITS} from '@ridgepace/shared';
import {useRuntime} from '../contexts.js';

/** Each action resolves when its change is stored. */
export function useRacePlanActions(raceId) {
  const {database} = useRuntime();

  /** A checkpoint without an `id` is created. The options are the other changes that a table brings. */
  async function saveCheckpoints(
    checkpoints,
    {removedCheckpoints = [], finishCutoff, raceDistanceM} = {},
  ) {
    const {maxCheckpointCount: maximum} = RACE_PLAN_LIMITS;
    const addedCount =
      checkpoints.filter(checkpoint => !checkpoint.id).length - removedCheckpoints.length;
    const existing = database.listRecords('checkpoint').filter(record => record.raceId === raceId);
    if (addedCount > 0 && existing.length + addedCount > maximum) {
      throw new CodedError(
        'tooManyCheckpoints',
        `Race "${raceId}" would have more than ${maximum} checkpoints.`,
        {maximum},
      );
    }
    await database.runTransaction(transaction => {
      for (const {id = createUuid(), ...fields} of checkpoints) {
        transaction.saveRecord('checkpoint', {...fields, id, raceId});
      }
      for (const {id} of removedCheckpoints) transaction.deleteRecord('checkpoint', id);
      if (finishCutoff) transaction.saveRecord('racePlan', {id: raceId, finishCutoff});
      if (raceDistanceM && raceDistanceM !== database.getRecord('race', raceId).distanceM) {
        transaction.saveRecord('race', {id: raceId, distanceM: raceDistanceM});
      }
    });
  }

  /** `finishers` are from `readSplitsTable`, each with a finish time. */
  const addPastFinishers = finishers =>
    database.runTransaction(transaction => {
      for (const {name, finishS, splits} of finishers) {
        transaction.saveRecord('pastFinisher', {
          id: createUuid(),
          raceId,
          name,
          finishS,
          splits: splits
            .slice(0, RACE_PLAN_LIMITS.maxSplitCount)
            .map(({checkpointId, distanceShare, elapsedS}) => ({
              checkpointId,
              distanceShare,
              elapsedS,
            })),
        });
      }
    });

  return {
    saveCheckpoints,
    addPastFinishers,
    deletePastFinisher: id => database.deleteRecord('pastFinisher', id),
    deleteCheckpoint: id => database.deleteRecord('checkpoint', id),
    savePlanFields: fields => database.saveRecord('racePlan', {id: raceId, ...fields}),
    saveNutritionSettings: fields =>
      database.saveRecord('nutritionSettings', {id: raceId, ...fields}),
  };
}
