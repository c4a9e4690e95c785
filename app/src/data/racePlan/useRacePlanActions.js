import {v4 as createUuid} from 'uuid';
import {RACE_PLAN_LIMITS} from '@ridgepace/shared';
import {useRuntime} from '../contexts.js';
import {saveCheckpoints} from './saveCheckpoints.js';

/** Each action resolves when its change is stored. */
export function useRacePlanActions(raceId) {
  const {database} = useRuntime();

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
    saveCheckpoints: (checkpoints, options) =>
      saveCheckpoints(database, {raceId, checkpoints, ...options}),
    addPastFinishers,
    deletePastFinisher: id => database.deleteRecord('pastFinisher', id),
    deleteCheckpoint: id => database.deleteRecord('checkpoint', id),
    savePlanFields: fields => database.saveRecord('racePlan', {id: raceId, ...fields}),
    saveNutritionSettings: fields =>
      database.saveRecord('nutritionSettings', {id: raceId, ...fields}),
  };
}
