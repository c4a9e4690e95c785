import {NO_FOOD} from '@ridgepace/shared';
import {shallow} from 'zustand/vanilla/shallow';
import {listCheckpoints} from '../racePlan/racePlanRecords.js';

const foodByRace = new WeakMap();

export const compareProducts = (first, second) =>
  first.name.localeCompare(second.name) || first.id.localeCompare(second.id);

const listRaceRecords = (database, type, raceId) =>
  database.listRecords(type).filter(record => record.raceId === raceId);

/** Adds each record's `product`, and leaves out a record whose product another phone has deleted. */
const listProductItems = (database, type, raceId) =>
  listRaceRecords(database, type, raceId)
    .map(item => ({...item, product: database.getRecord('product', item.productId)}))
    .filter(item => item.product)
    .sort((first, second) => compareProducts(first.product, second.product));

function buildFood(database, raceId) {
  const checkpointIds = new Set(listCheckpoints(database, raceId).map(({id}) => id));
  const meals = new Map();
  for (const {checkpointId, product, servingCount} of listProductItems(
    database,
    'mealItem',
    raceId,
  )) {
    if (!checkpointIds.has(checkpointId)) continue;
    meals.set(checkpointId, [...(meals.get(checkpointId) ?? []), {product, count: servingCount}]);
  }
  return {mix: listProductItems(database, 'mixItem', raceId), meals};
}

/** The `food` parameter of `buildRacePlan`, referentially stable until one of its records changes. */
export function getRaceFood(database, raceId) {
  const race = database.getRecord('race', raceId);
  if (!race) return NO_FOOD;
  const inputs = ['product', 'mixItem', 'mealItem', 'checkpoint'].map(type =>
    database.listRecords(type),
  );
  if (!shallow(foodByRace.get(race)?.inputs, inputs)) {
    foodByRace.set(race, {inputs, food: buildFood(database, raceId)});
  }
  return foodByRace.get(race).food;
}

/** The `checklistItem` records of the race `raceId`, in the order in which they were added. */
export const selectChecklistItems = (records, raceId) =>
  records
    .filter(item => item.raceId === raceId)
    .sort(
      (first, second) => first.sortIndex - second.sortIndex || first.id.localeCompare(second.id),
    );

export const listChecklistItems = (database, raceId) =>
  selectChecklistItems(database.listRecords('checklistItem'), raceId);
