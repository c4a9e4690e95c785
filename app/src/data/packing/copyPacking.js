// Each function writes to `transaction`, which may also be creating the race `toRaceId`. Copying twice
// adds nothing. `checkpointIds` is a Map from the checkpoints of `fromRaceId` to those of `toRaceId`.
import {PACKING_LIMITS, hasOwnSupplies, matchBags} from '@ridgepace/shared';
import {listCheckpoints} from '../racePlan/racePlanRecords.js';
import {appendChecklistItems} from './createChecklistActions.js';
import {getRaceFood, listChecklistItems} from './packingRecords.js';

// The id of a copy is `raceId:originalId`, so that two phones which copy offline create the same record.
const getOriginalId = item => item.id.split(':').at(-1);

function listBagCheckpoints(database, raceId) {
  const race = database.getRecord('race', raceId);
  return listCheckpoints(database, raceId)
    .filter(hasOwnSupplies)
    .map(({id, name, distanceM}) => ({id, name, courseShare: distanceM / race.distanceM}));
}

/** Copies the hourly mix, and the meals at `checkpointIds`. */
export function copyFood(
  transaction,
  database,
  {fromRaceId, toRaceId: raceId, checkpointIds = new Map()},
) {
  const {mix, meals} = getRaceFood(database, fromRaceId);
  const freeCount = PACKING_LIMITS.maxMixItemCount - getRaceFood(database, raceId).mix.length;
  for (const {productId, intervalMinutes, startHour} of mix.slice(0, Math.max(0, freeCount))) {
    const id = `${raceId}:${productId}`;
    transaction.createRecord('mixItem', {id, raceId, productId, intervalMinutes, startHour});
  }
  for (const [sourceId, checkpointId] of checkpointIds) {
    for (const {
      product: {id: productId},
      count: servingCount,
    } of meals.get(sourceId) ?? []) {
      const id = `${checkpointId}:${productId}`;
      transaction.createRecord('mealItem', {id, raceId, checkpointId, productId, servingCount});
    }
  }
}

/**
 * Copies the checklists without their ticks, and returns the number of items. Without `checkpointIds`
 * the bags are matched by `matchBags`. An item without a matching bag is in none, until a later copy finds one.
 */
export function copyChecklists(transaction, database, {fromRaceId, toRaceId, checkpointIds}) {
  const targetBags = listBagCheckpoints(database, toRaceId);
  const targetIds =
    checkpointIds ?? matchBags(listBagCheckpoints(database, fromRaceId), targetBags);
  const bagIds = new Set([null, ...targetBags.map(({id}) => id)]);
  const copies = new Map(
    listChecklistItems(database, toRaceId).map(item => [getOriginalId(item), item]),
  );
  const entries = listChecklistItems(database, fromRaceId).flatMap(item => {
    const copy = copies.get(getOriginalId(item));
    if (copy && bagIds.has(copy.checkpointId)) return [];
    return {
      id: copy?.id ?? `${toRaceId}:${getOriginalId(item)}`,
      checkpointId: targetIds.get(item.checkpointId) ?? item.checkpointId,
      name: (copy ?? item).name,
    };
  });
  return appendChecklistItems(transaction, database, {raceId: toRaceId, entries});
}
