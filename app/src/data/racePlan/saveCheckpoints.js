import {v4 as createUuid, v5 as deriveUuid} from 'uuid';
import {CodedError, RACE_PLAN_LIMITS} from '@ridgepace/shared';

/** A station from a table or a waypoint gets the same id on each phone that adds it. */
function createCheckpointId({raceId, name, distanceM, courseShare, raceDistanceM}, usedIds) {
  const key = JSON.stringify([raceId, name, distanceM]);
  const derivedId = (courseShare || raceDistanceM) && deriveUuid(key, deriveUuid.URL);
  return derivedId && !usedIds.has(derivedId) ? derivedId : createUuid();
}

/** A checkpoint without an `id` is created. The last three options are the other changes that a table brings. */
export async function saveCheckpoints(
  database,
  {raceId, checkpoints, removedCheckpoints = [], finishCutoff, raceDistanceM},
) {
  const {maxCheckpointCount: maximum} = RACE_PLAN_LIMITS;
  const addedCount = checkpoints.filter(({id}) => !id).length - removedCheckpoints.length;
  const usedIds = new Set(
    database
      .listRecords('checkpoint')
      .flatMap(record => (record.raceId === raceId ? record.id : [])),
  );
  if (addedCount > 0 && usedIds.size + addedCount > maximum) {
    throw new CodedError(
      'tooManyCheckpoints',
      `Race "${raceId}" would have more than ${maximum} checkpoints.`,
      {maximum},
    );
  }
  await database.runTransaction(transaction => {
    for (const checkpoint of checkpoints) {
      const id = checkpoint.id ?? createCheckpointId({...checkpoint, raceId}, usedIds);
      const writeRecord = checkpoint.id ? transaction.saveRecord : transaction.createRecord;
      writeRecord('checkpoint', {...checkpoint, id, raceId});
      usedIds.add(id);
    }
    for (const {id} of removedCheckpoints) transaction.deleteRecord('checkpoint', id);
    if (finishCutoff) transaction.saveRecord('racePlan', {id: raceId, finishCutoff});
    if (raceDistanceM) transaction.saveRecord('race', {id: raceId, distanceM: raceDistanceM});
  });
}
