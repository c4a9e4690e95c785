import {
  CodedError,
  PACKING_LIMITS,
  balanceMixItems,
  findNextMixValue,
  suggestIntervalMinutes,
} from '@ridgepace/shared';
import {v4 as createUuid} from 'uuid';
import {getNutritionSettings} from '../racePlan/racePlanRecords.js';
import {getRaceFood} from './packingRecords.js';

/**
 * Each action resolves when its change is stored. Steps are read inside the transaction, so that two
 * quick taps make two steps. A `product` that is not stored yet, such as a starter, is created.
 */
export function createFoodActions(database, raceId) {
  function storeProduct(transaction, {id = createUuid(), ...fields}) {
    transaction.createRecord('product', {id, ...fields});
    return id;
  }

  return {
    saveProduct: fields => database.saveRecord('product', fields),

    /** Also removes the product from every race. */
    deleteProduct: productId =>
      database.runTransaction(transaction => {
        transaction.deleteRecord('product', productId);
        for (const type of ['mixItem', 'mealItem']) {
          for (const item of database.listRecords(type)) {
            if (item.productId === productId) transaction.deleteRecord(type, item.id);
          }
        }
      }),

    addMixItem: (product, durationS) =>
      database.runTransaction(transaction => {
        const {mix} = getRaceFood(database, raceId);
        const maximum = PACKING_LIMITS.maxMixItemCount;
        if (mix.length >= maximum) {
          throw new CodedError('tooManyMixItems', `Race "${raceId}" has ${maximum} mix items.`, {
            maximum,
          });
        }
        const productId = storeProduct(transaction, product);
        const settings = getNutritionSettings(database, raceId);
        transaction.createRecord('mixItem', {
          id: `${raceId}:${productId}`,
          raceId,
          productId,
          intervalMinutes: suggestIntervalMinutes({product, mix, settings, durationS}),
        });
      }),

    removeMixItem: id => database.deleteRecord('mixItem', id),

    /** Shares the settings' rates among the items that are not in `fixedIds`. */
    balanceMix: ({fixedIds, durationS}) =>
      database.runTransaction(transaction => {
        const {mix} = getRaceFood(database, raceId);
        const balancedItems = balanceMixItems({
          items: mix.filter(item => !fixedIds.includes(item.id)),
          fixedItems: mix.filter(item => fixedIds.includes(item.id)),
          settings: getNutritionSettings(database, raceId),
          durationS,
        });
        for (const {id, intervalMinutes} of balancedItems) {
          transaction.saveRecord('mixItem', {id, intervalMinutes});
        }
      }),

    /** `fieldName` is 'intervalMinutes' or 'startHour', and `direction` is 1 or -1. */
    stepMixItem: (id, fieldName, direction) =>
      database.runTransaction(transaction => {
        const item = database.getRecord('mixItem', id);
        const value = item && findNextMixValue(item, fieldName, direction);
        if (value !== null) transaction.saveRecord('mixItem', {id, [fieldName]: value});
      }),

    /** Adds `direction` (1 or -1) servings of `product` to the meal at `checkpointId`. */
    stepMealItem: (checkpointId, product, direction) =>
      database.runTransaction(transaction => {
        const productId = storeProduct(transaction, product);
        const id = `${checkpointId}:${productId}`;
        const servingCount = Math.min(
          (database.getRecord('mealItem', id)?.servingCount ?? 0) + direction,
          PACKING_LIMITS.maxMealServingCount,
        );
        if (servingCount < 1) transaction.deleteRecord('mealItem', id);
        else
          transaction.saveRecord('mealItem', {id, raceId, checkpointId, productId, servingCount});
      }),
  };
}
