import {v4 as createUuid} from 'uuid';
import {CodedError, RACE_PLAN_LIMITS} from '@ridgepace/shared';
import {useRuntime} from '../contexts.js';

/** Each action resolves when its change is stored. */
export function useRacePlanActions(raceId) {
  const {database} = useRuntime();

  /** A checkpoint without an `id` is created. */
  async function saveCheckpoints(checkpoints) {
    const {maxCheckpointCount: maximum} = RACE_PLAN_LIMITS;
    const addedCount = checkpoints.filter(checkpoint => !checkpoint.id).length;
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
    });
  }

  return {
    saveCheckpoints,
    deleteCheckpoint: id => database.deleteRecord('checkpoint', id),
    savePlanFields: fields => database.saveRecord('racePlan', {id: raceId, ...fields}),
    saveNutritionSettings: fields =>
      database.saveRecord('nutritionSettings', {id: raceId, ...fields}),
  };
}
