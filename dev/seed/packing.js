import {STARTER_PRODUCTS} from '@ridgepace/shared';

const RACE_ID = 'seed-target-race';
const {carried, station} = STARTER_PRODUCTS;
const PRODUCTS = [
  {id: 'starter-gel', name: 'Energy gel', ...carried.gel},
  {id: 'starter-caffeineGel', name: 'Caffeine gel', ...carried.caffeineGel},
  {id: 'starter-drinkMix', name: 'Drink mix', ...carried.drinkMix},
  {id: 'seed-rice-ball', name: 'Rice ball', carbsG: 35, sodiumMg: 280},
  {id: 'starter-soup', name: 'Cup of soup', ...station.soup},
  {id: 'starter-pasta', name: 'Bowl of pasta', ...station.pasta},
];
const MIX = [
  {productId: 'starter-gel', intervalMinutes: 75},
  {productId: 'starter-caffeineGel', intervalMinutes: 180, startHour: 6},
  {productId: 'starter-drinkMix', intervalMinutes: 120},
  {productId: 'seed-rice-ball', intervalMinutes: 120},
];
const MEAL_CHECKPOINT_ID = `${RACE_ID}-checkpoint-3`;
const CHECKLISTS = [
  [null, ['Race number', 'Waterproof jacket', 'Survival blanket', 'Poles']],
  [MEAL_CHECKPOINT_ID, ['Dry socks', 'Sun cream']],
  [`${RACE_ID}-checkpoint-5`, ['Warm layer', 'Spare battery']],
];

const createRecord = (type, fields) => ({type, fields: {raceId: RACE_ID, ...fields}});

/** Food and kit for the target race. The next race has none, and can copy them. */
export const createPackingSeed = () => [
  ...PRODUCTS.map(fields => ({type: 'product', fields})),
  ...MIX.map(item => createRecord('mixItem', {id: `${RACE_ID}:${item.productId}`, ...item})),
  ...['starter-soup', 'starter-pasta'].map(productId =>
    createRecord('mealItem', {
      id: `${MEAL_CHECKPOINT_ID}:${productId}`,
      checkpointId: MEAL_CHECKPOINT_ID,
      productId,
      servingCount: 1,
    }),
  ),
  ...CHECKLISTS.flatMap(([checkpointId, names]) => names.map(name => ({checkpointId, name}))).map(
    (item, sortIndex) =>
      createRecord('checklistItem', {
        id: `seed-item-${sortIndex}`,
        ...item,
        sortIndex,
        isChecked: sortIndex < 3,
      }),
  ),
];
