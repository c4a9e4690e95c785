import {afterAll, beforeAll, expect, test} from 'vitest';
import {HOUR_S, STARTER_PRODUCTS} from '@ridgepace/shared';
import {copyChecklists, copyFood} from '../../app/src/data/packing/copyPacking.js';
import {createChecklistActions} from '../../app/src/data/packing/createChecklistActions.js';
import {createFoodActions} from '../../app/src/data/packing/createFoodActions.js';
import {getRaceFood, listChecklistItems} from '../../app/src/data/packing/packingRecords.js';
import {listCheckpoints} from '../../app/src/data/racePlan/racePlanRecords.js';
import {saveCheckpoints} from '../../app/src/data/racePlan/saveCheckpoints.js';
import {buildCheckpoint} from '../builders/racePlan.js';
import {buildRace} from '../builders/records.js';
import {createSyncDevice} from '../support/createSyncDevice.js';
import {startTestServer} from '../support/startTestServer.js';

const gel = {id: 'starter-gel', name: 'Energy gel', ...STARTER_PRODUCTS.carried.gel};
const soup = {id: 'starter-soup', name: 'Cup of soup', ...STARTER_PRODUCTS.station.soup};
const OLD_TO_NEW = {fromRaceId: 'old', toRaceId: 'new'};

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const saveBag = (database, raceId, id, distanceKm) =>
  database.saveRecord('checkpoint', buildCheckpoint(distanceKm, {id, raceId, hasDropBag: true}));
const listItems = ({database}, raceId) =>
  listChecklistItems(database, raceId).map(({checkpointId, name, isChecked}) => [
    checkpointId,
    name,
    isChecked,
  ]);
const runCopy = ({database}, copyRecords, options) =>
  database.runTransaction(transaction =>
    copyRecords(transaction, database, {...OLD_TO_NEW, ...options}),
  );

/** Two synced phones with the races "old", which has a bag at "hut", and "new". Their actions edit "old". */
async function createPhones() {
  const user = await server.createUser();
  const phones = [];
  for (let index = 0; index < 2; index++) {
    const device = await createSyncDevice(server, user);
    phones.push({
      ...device,
      ...createFoodActions(device.database, 'old'),
      ...createChecklistActions(device.database, 'old'),
    });
  }
  const [first, second] = phones;
  async function syncPhones() {
    for (const phone of [first, second, first]) await phone.runSync();
  }
  for (const id of ['old', 'new']) await first.database.saveRecord('race', buildRace({id}));
  await saveBag(first.database, 'old', 'hut', 20);
  await syncPhones();
  return {first, second, syncPhones};
}

test('ticks, renames and starters from two offline phones merge', async () => {
  const {first, second, syncPhones} = await createPhones();
  await first.addItems(null, ['Poles', 'Cup', 'cup']);
  await syncPhones();
  const [poles, cup] = listChecklistItems(first.database, 'old');
  await first.saveItem(poles.id, {isChecked: true});
  await second.saveItem(poles.id, {name: 'Long poles'});
  await second.saveItem(cup.id, {isChecked: true});
  await first.addMixItem(gel, 10 * HOUR_S);
  await first.saveProduct({id: gel.id, carbsG: 40});
  await first.stepMixItem('old:starter-gel', 'intervalMinutes', 1);
  await second.addMixItem(gel, 10 * HOUR_S);
  await syncPhones();

  for (const phone of [first, second]) {
    expect(listItems(phone, 'old')).toEqual([
      [null, 'Long poles', true],
      [null, 'Cup', true],
    ]);
    expect(getRaceFood(phone.database, 'old').mix).toMatchObject([
      {intervalMinutes: 30, product: {carbsG: 40}},
    ]);
  }
});

test('quick taps all count, and a deleted product or checkpoint leaves the food', async () => {
  const {first, second, syncPhones} = await createPhones();
  await Promise.all([1, 1, 1, -1].map(direction => first.stepMealItem('hut', soup, direction)));
  await first.saveProduct(gel);
  await syncPhones();
  expect(getRaceFood(second.database, 'old').meals.get('hut')).toEqual([{product: soup, count: 2}]);

  await first.deleteProduct(gel.id);
  await first.database.deleteRecord('checkpoint', 'hut');
  await second.addMixItem(gel, 10 * HOUR_S);
  await syncPhones();
  expect(getRaceFood(second.database, 'old')).toEqual({mix: [], meals: new Map()});
});

test('products that are chosen together share the carbs, and leave earlier ones as they are', async () => {
  const {first} = await createPhones();
  const durationS = 10 * HOUR_S;
  const getMix = () => getRaceFood(first.database, 'old').mix;
  async function chooseStarters(codes) {
    const fixedIds = getMix().map(item => item.id);
    for (const id of codes) {
      await first.addMixItem({id, name: id, ...STARTER_PRODUCTS.carried[id]}, durationS);
      await first.balanceMix({fixedIds, durationS});
    }
  }
  await chooseStarters(['gel', 'drinkMix', 'chews', 'bar']);
  const mix = getMix();
  // Three of 40 g every 3 h, and 25 g every 75 min, make the setting's 60 g an hour.
  expect(mix.map(item => item.intervalMinutes)).toEqual([180, 180, 180, 75]);
  await chooseStarters(['caffeineGel']);
  expect(getMix()).toEqual(expect.arrayContaining(mix));
});

test('a deleted starter can be chosen again, and has its typical values', async () => {
  const {first, second, syncPhones} = await createPhones();
  await first.addMixItem({...gel, carbsG: 60}, 10 * HOUR_S);
  await syncPhones();
  await first.deleteProduct(gel.id);
  await syncPhones();
  await second.addMixItem(gel, 10 * HOUR_S);
  await syncPhones();
  expect(getRaceFood(first.database, 'old').mix).toMatchObject([
    {product: gel, intervalMinutes: 25},
  ]);
});

test('a table’s station that two offline phones add is one checkpoint, and keeps its note', async () => {
  const {first, second, syncPhones} = await createPhones();
  const checkpoints = [{name: 'Lake', distanceM: 35_000, raceDistanceM: 50_000, note: ''}];
  for (const {database} of [first, second])
    await saveCheckpoints(database, {raceId: 'new', checkpoints});
  const [{id}] = listCheckpoints(first.database, 'new');
  await first.database.saveRecord('checkpoint', {id, note: 'Socks'});
  await syncPhones();
  expect(listCheckpoints(second.database, 'new')).toMatchObject([{name: 'Lake', note: 'Socks'}]);
});

test('checklists copy once, without ticks, and find a bag that is added later', async () => {
  const {first, second, syncPhones} = await createPhones();
  await first.addItems(null, ['Whistle']);
  await first.addItems('hut', ['Socks']);
  await first.saveItem(listChecklistItems(first.database, 'old')[0].id, {isChecked: true});
  await syncPhones();
  for (const phone of [first, first, second]) await runCopy(phone, copyChecklists);
  await syncPhones();
  expect(listItems(second, 'new')).toEqual([
    [null, 'Whistle', false],
    ['hut', 'Socks', false],
  ]);

  await saveBag(first.database, 'new', 'lake', 35);
  await runCopy(first, copyChecklists);
  await first.database.deleteRecord('race', 'old');
  await syncPhones();
  expect(listItems(second, 'new')).toEqual([
    [null, 'Whistle', false],
    ['lake', 'Socks', false],
  ]);
  expect(listItems(second, 'old')).toEqual([]);
});

test('food copies with the meals of the given checkpoints', async () => {
  const {first} = await createPhones();
  await first.addMixItem(gel, 10 * HOUR_S);
  await first.stepMealItem('hut', soup, 1);
  await saveBag(first.database, 'new', 'lake', 35);
  await runCopy(first, copyFood, {checkpointIds: new Map([['hut', 'lake']])});
  expect(getRaceFood(first.database, 'new')).toMatchObject({
    mix: [{product: gel, intervalMinutes: 25}],
    meals: new Map([['lake', [{product: soup, count: 1}]]]),
  });
});

test('too many items are refused whole', async () => {
  const {first} = await createPhones();
  const names = Array.from({length: 501}, (_, index) => `Item ${index}`);
  await expect(first.addItems(null, names)).rejects.toMatchObject({code: 'tooManyChecklistItems'});
  expect(listItems(first, 'old')).toEqual([]);
});
