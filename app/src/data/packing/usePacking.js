import {
  STARTER_PRODUCTS,
  buildShoppingList,
  isSupplyLineCovered,
  listBags,
} from '@ridgepace/shared';
import {useMemo} from 'react';
import {i18n} from '../../i18n/index.js';
import {useRuntime} from '../contexts.js';
import {useDatabaseValue} from '../useDatabaseValue.js';
import {useRecords} from '../useRecords.js';
import {copyChecklists, copyFood} from './copyPacking.js';
import {createChecklistActions} from './createChecklistActions.js';
import {createFoodActions} from './createFoodActions.js';
import {compareProducts, getRaceFood, selectChecklistItems} from './packingRecords.js';

export const useRaceFood = raceId => useDatabaseValue(database => getRaceFood(database, raceId));

export function useChecklistItems(raceId) {
  const records = useRecords('checklistItem');
  return useMemo(() => selectChecklistItems(records, raceId), [records, raceId]);
}

/**
 * The runner's products and the starters of `kind`, a key of STARTER_PRODUCTS. A starter keeps its
 * index when it becomes a record, so that a list does not move under the runner's finger.
 */
export function useProductChoices(kind) {
  const products = useRecords('product');
  return useMemo(() => {
    const starters = Object.entries(STARTER_PRODUCTS[kind]).map(([code, nutrients]) => {
      const id = `starter-${code}`;
      return (
        products.find(product => product.id === id) ?? {
          id,
          name: i18n.t(`food.starters.${code}`),
          ...nutrients,
        }
      );
    });
    const others = products.filter(product => !starters.includes(product)).sort(compareProducts);
    const isStarter = product => product.id.startsWith('starter-');
    return {
      starters: [...starters, ...others.filter(isStarter)],
      others: others.filter(product => !isStarter(product)),
    };
  }, [kind, products]);
}

/** Returns a function that adds `isChecked` and the earlier `checkedAmount` to each supply line. */
function useLineChecker() {
  const checks = useRecords('supplyCheck');
  return useMemo(() => {
    const amounts = new Map(checks.map(({id, amount}) => [id, amount]));
    return lines =>
      lines.map(line => {
        const checkedAmount = amounts.get(line.id) ?? 0;
        return {...line, checkedAmount, isChecked: isSupplyLineCovered(line, checkedAmount)};
      });
  }, [checks]);
}

export const useShoppingList = (raceId, packing) =>
  useLineChecker()(buildShoppingList(raceId, packing));

/** The `bags` of a race plan's `legs` with their ticks, the `unassignedItems`, and the counts of both. */
export function useBags(raceId, legs) {
  const checklistItems = useChecklistItems(raceId);
  const checkLines = useLineChecker();
  return useMemo(() => {
    const bags = listBags({raceId, legs, checklistItems}).map(bag => ({
      ...bag,
      supplyLines: checkLines(bag.supplyLines),
    }));
    const assignedItems = new Set(bags.flatMap(bag => bag.items));
    const entries = [...bags.flatMap(bag => bag.supplyLines), ...checklistItems];
    return {
      bags,
      unassignedItems: checklistItems.filter(item => !assignedItems.has(item)),
      hasItems: checklistItems.length > 0,
      entryCount: entries.length,
      checkedCount: entries.filter(entry => entry.isChecked).length,
    };
  }, [raceId, legs, checklistItems, checkLines]);
}

/** `{race, itemCount}` for each other race that has records of `type`, latest first. */
export function useCopySources(raceId, type) {
  const races = useRecords('race');
  const items = useRecords(type);
  return useMemo(() => {
    const itemCounts = new Map();
    for (const item of items) itemCounts.set(item.raceId, (itemCounts.get(item.raceId) ?? 0) + 1);
    return races
      .filter(race => race.id !== raceId && itemCounts.has(race.id))
      .sort((first, second) => second.date.localeCompare(first.date))
      .map(race => ({race, itemCount: itemCounts.get(race.id)}));
  }, [races, items, raceId]);
}

export function usePackingActions(raceId) {
  const {database} = useRuntime();
  const createCopier = copyRecords => fromRaceId =>
    database.runTransaction(transaction =>
      copyRecords(transaction, database, {fromRaceId, toRaceId: raceId}),
    );
  return {
    ...createFoodActions(database, raceId),
    ...createChecklistActions(database, raceId),
    copyMixFrom: createCopier(copyFood),
    copyChecklistsFrom: createCopier(copyChecklists),
  };
}
