import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {buildCheckpoint, planRace} from '../../../../../test/builders/racePlan.js';
import {buildRace} from '../../../../../test/builders/records.js';
import {DEFAULT_NUTRITION_SETTINGS} from '../../schemas/racePlan.js';
import {HOUR_S, sumBy} from '../core/index.js';
import {createRaceProfile} from '../course/index.js';
import {
  assessFood,
  buildPackingList,
  buildShoppingList,
  createServingSchedule,
  findNextMixValue,
  isSupplyLineCovered,
  listBags,
  matchBags,
  parseChecklistText,
  suggestIntervalMinutes,
} from './index.js';

const buildProduct = (id, fields) => ({
  id,
  name: id,
  carbsG: 0,
  sodiumMg: 0,
  caffeineMg: 0,
  fluidMl: 0,
  ...fields,
});
const gel = buildProduct('gel', {carbsG: 25, sodiumMg: 100});
const caffeineGel = buildProduct('caffeineGel', {carbsG: 20, caffeineMg: 100});
const drink = buildProduct('drink', {carbsG: 40, sodiumMg: 400, fluidMl: 500});
const capsule = buildProduct('capsule', {sodiumMg: 250});
const pasta = buildProduct('pasta', {carbsG: 60, sodiumMg: 400});
const coffee = buildProduct('coffee', {caffeineMg: 80, fluidMl: 200});

const buildMixItem = (product, intervalMinutes, startHour = 0) => ({
  product,
  intervalMinutes,
  startHour,
});
const listCounts = ({products}) => products.map(({product, count}) => `${count} ${product.id}`);

/** A race of `hours` at an even pace, with checkpoints "a" and "b" after 4 and 8 h, and 2 h of reserve. */
function packRace({mix = [], meals = {}, hours = 10, settings = DEFAULT_NUTRITION_SETTINGS}) {
  const finishS = hours * HOUR_S;
  const profile = createRaceProfile(buildRace({distanceM: 100_000}));
  const legs = [
    {checkpoint: {id: 'a'}, arrivalS: 4 * HOUR_S},
    {checkpoint: {id: 'b'}, arrivalS: 8 * HOUR_S},
    {checkpoint: null, arrivalS: finishS},
  ];
  const schedule = {finishS, legs, getElapsedS: distanceM => (finishS * distanceM) / 100_000};
  const schedules = {packing: schedule, latest: {finishS: finishS + 2 * HOUR_S}};
  const food = {mix, meals: new Map(Object.entries(meals))};
  const packing = buildPackingList({profile, schedules, settings, food});
  return {
    ...packing,
    ...assessFood({settings, food, schedule, packing}),
    ...createServingSchedule({food, legs}),
    legSupplies: legs.map((_, index) => packing.sumSupplies(index, index).supplies),
  };
}

describe('an hourly mix', () => {
  test('replaces the gels, and its sodium comes off the salt', () => {
    const packing = packRace({mix: [buildMixItem(gel, 60), buildMixItem(drink, 120)]});
    expect(packing.legSupplies.map(listCounts)).toEqual([
      ['4 gel', '2 drink'],
      ['4 gel', '2 drink'],
      ['2 gel', '1 drink'],
    ]);
    // 5,000 − 10 × 100 − 5 × 400 = 2,000 mg of sodium, which is 5.08 g of salt.
    expect(packing.supplies).toMatchObject({gelCount: 0, saltG: 5.1, waterMl: 5000, drinkMl: 2500});
    expect([listCounts(packing.reserve), packing.reserve.saltG]).toEqual([['2 gel', '1 drink'], 1]);
    expect(packing.rates).toEqual({carbsGPerH: 45, waterMlPerH: 500, sodiumMgPerH: 500});
    expect(packing.warnings).toEqual([
      {name: 'carbsGPerH', direction: 'belowSetting', rate: 45, limit: 60},
    ]);
  });

  test('with more sodium and fluid than the settings needs no salt, and warns', () => {
    const {supplies, warnings} = packRace({
      mix: [buildMixItem(drink, 30), buildMixItem(capsule, 60)],
    });
    expect(supplies).toMatchObject({saltG: 0, waterMl: 10_000});
    expect(warnings.map(({name, rate}) => [name, rate])).toEqual([
      ['waterMlPerH', 1000],
      ['sodiumMgPerH', 1050],
    ]);
  });

  test('that only supplements keeps the plain gels', () => {
    const {supplies} = packRace({mix: [buildMixItem(capsule, 60), buildMixItem(caffeineGel, 120)]});
    // The caffeine gels give 10 of the 60 g an hour.
    expect([supplies.gelCount, ...listCounts(supplies)]).toEqual([
      20,
      '10 capsule',
      '5 caffeineGel',
    ]);
  });

  test('at the usual limits causes no warning through rounding', () => {
    const settings = {carbsGPerH: 90, waterMlPerH: 800, sodiumMgPerH: 1000, gelCarbsG: 40};
    // 8.32 h need 18.72 gels and 6,656 ml.
    const {rates, warnings} = packRace({mix: [buildMixItem(capsule, 60)], hours: 8.32, settings});
    expect(rates).toEqual({carbsGPerH: 91, waterMlPerH: 800, sodiumMgPerH: 1000});
    expect(warnings).toEqual([]);
  });

  test('can start a product later in the race', () => {
    const {legSupplies, reserve} = packRace({mix: [buildMixItem(caffeineGel, 120, 6)]});
    expect([...legSupplies, reserve].map(listCounts)).toEqual([
      [],
      ['1 caffeineGel'],
      ['1 caffeineGel'],
      ['1 caffeineGel'],
    ]);
  });

  test('never adds a missed serving to a later period', () => {
    const {listServings} = packRace({mix: [buildMixItem(gel, 30)]});
    expect(listCounts(listServings(5 * HOUR_S, 6.5 * HOUR_S))).toEqual(['3 gel']);
  });
});

describe('a meal at a station', () => {
  test('replaces food and salt after it, and no water', () => {
    const {legSupplies, rates} = packRace({
      meals: {
        a: [
          {product: pasta, count: 1},
          {product: coffee, count: 1},
        ],
      },
    });
    // 60 g last for one hour, so 4, 7 and 9 hours of eating need 9.6, 16.8 and 21.6 gels.
    expect(
      legSupplies.map(({gelCount, sodiumMg, waterMl}) => [gelCount, sodiumMg, waterMl]),
    ).toEqual([
      [10, 2000, 2000],
      [7, 1600, 2000],
      [5, 1000, 1000],
    ]);
    expect(rates).toEqual({carbsGPerH: 61, waterMlPerH: 520, sodiumMgPerH: 500});
  });

  test('replaces at most two hours of food', () => {
    expect(packRace({meals: {a: [{product: pasta, count: 9}]}}).supplies.gelCount).toBe(19);
  });
});

test.each([
  ['every 6 h', {mix: [buildMixItem(caffeineGel, 360)]}, 400],
  ['every 5 h', {mix: [buildMixItem(caffeineGel, 300)]}, 500],
  ['every 2 h in the last 8', {mix: [buildMixItem(caffeineGel, 120, 32)]}, 400],
  [
    'every 6 h, and a coffee',
    {mix: [buildMixItem(caffeineGel, 360)], meals: {b: [{product: coffee, count: 1}]}},
    480,
  ],
])('in 40 h, 100 mg of caffeine %s warns only above 400 mg in 24 h', (_, food, expectedMg) => {
  const {peakCaffeineMg, warnings} = packRace({...food, hours: 40});
  expect(peakCaffeineMg).toBe(expectedMg);
  expect(warnings.some(({name}) => name === 'caffeineMg')).toBe(expectedMg > 400);
});

test('legs, bags and the shopping list hold the same whole amounts', () => {
  const products = [gel, caffeineGel, drink, capsule, pasta, coffee];
  const productArbitrary = fc.constantFrom(...products);
  const stationArbitrary = fc.record({
    distanceKm: fc.integer({min: 1, max: 159}),
    hasDropBag: fc.boolean(),
    stopMinutes: fc.constantFrom(0, 5, 90),
    meal: fc.array(fc.record({product: productArbitrary, count: fc.integer({min: 1, max: 9})}), {
      maxLength: 2,
    }),
  });
  const mixItemArbitrary = fc.record({
    product: productArbitrary,
    intervalMinutes: fc.integer({min: 10, max: 720}),
    startHour: fc.constantFrom(0, 0, 12, 72),
  });
  fc.assert(
    fc.property(
      fc.uniqueArray(stationArbitrary, {selector: station => station.distanceKm}),
      fc.uniqueArray(mixItemArbitrary, {selector: item => item.product}),
      fc.record({
        estimatedS: fc.integer({min: 50_000, max: 200_000}),
        goalS: fc.option(fc.integer({min: 50_000, max: 200_000})),
        units: fc.constantFrom('km', 'mi'),
      }),
      (stations, mix, options) => {
        const checkpoints = stations.map(station => buildCheckpoint(station.distanceKm, station));
        const food = {mix, meals: new Map(checkpoints.map(({id, meal}) => [id, meal]))};
        const {legs, packing} = planRace({
          race: buildRace({distanceM: 160_000}),
          checkpoints,
          food,
          ...options,
        });
        const bagLines = listBags({raceId: 'race', legs, checklistItems: []}).flatMap(
          bag => bag.supplyLines,
        );
        const shoppingLines = buildShoppingList('race', packing);
        for (const name of ['gelCount', 'saltG', ...products.map(({id}) => id)]) {
          const getAmount = supplies =>
            supplies[name] ??
            supplies.products.find(({product}) => product.id === name)?.count ??
            0;
          for (const [part, fieldName] of [
            ['supplies', 'amount'],
            ['reserve', 'reserve'],
          ]) {
            const sumLines = lines =>
              sumBy(
                lines.filter(line => (line.product?.id ?? line.kind) === name),
                line => line[fieldName],
              );
            const total = getAmount(packing[part]);
            expect([
              sumBy(legs, leg => Math.abs(getAmount(leg[part]))),
              sumLines(bagLines),
              sumLines(shoppingLines),
            ]).toEqual(Array(3).fill(expect.closeTo(total, 6)));
            expect(
              name === 'saltG' || legs.every(leg => Number.isInteger(getAmount(leg[part]))),
            ).toBe(true);
          }
        }
        expect(sumBy(legs, leg => Math.abs(leg.supplies.waterMl))).toBeCloseTo(
          packing.supplies.waterMl,
          6,
        );
      },
    ),
  );
});

test.each([
  ['a gel alone gives the carbs', gel, [], 25],
  ['a gel gives what the drink lacks', gel, [buildMixItem(drink, 60)], 75],
  ['a drink stays within the water', drink, [], 60],
  ['broth stays within the sodium', buildProduct('broth', {carbsG: 10, sodiumMg: 700}), [], 90],
  ['a capsule gives the sodium', capsule, [], 30],
  ['caffeine stays within its limit', caffeineGel, [], 360],
])('suggested interval: %s', (_, product, mix, expectedMinutes) => {
  const settings = DEFAULT_NUTRITION_SETTINGS;
  expect(suggestIntervalMinutes({product, mix, settings, durationS: 30 * HOUR_S})).toBe(
    expectedMinutes,
  );
});

test('a value between two steps moves to its neighbour, and stops at the ends', () => {
  const stepInterval = (intervalMinutes, direction) =>
    findNextMixValue({intervalMinutes}, 'intervalMinutes', direction);
  expect([
    stepInterval(35, 1),
    stepInterval(35, -1),
    stepInterval(10, -1),
    stepInterval(1440, 1),
  ]).toEqual([40, 30, null, null]);
});

test('a tick lapses when one more serving is needed, but not for a little more salt', () => {
  expect(isSupplyLineCovered({kind: 'product', amount: 20, reserve: 4}, 23)).toBe(false);
  expect(isSupplyLineCovered({kind: 'product', amount: 18, reserve: 4}, 23)).toBe(true);
  expect(isSupplyLineCovered({kind: 'saltG', amount: 10.2, reserve: 2}, 12)).toBe(true);
});

test('a pasted kit list loses its markers and keeps its quantities', () => {
  const text = '• Whistle\r\n\r\n 1. 2 headlamps\n- [ ] 1.5 L\tof water\n-5 °C sleeping bag\n';
  expect(parseChecklistText(text)).toEqual([
    'Whistle',
    '2 headlamps',
    '1.5 L of water',
    '-5 °C sleeping bag',
  ]);
});

test('bags match by name before distance, and each at most once', () => {
  const buildBags = entries =>
    entries.map(([name, courseShare]) => ({id: name + courseShare, name, courseShare}));
  const sourceBags = buildBags([
    ['Hut', 0.2],
    ['Lake', 0.5],
    ['Pass', 0.9],
  ]);
  const targetBags = buildBags([
    ['Mill', 0.3],
    ['HUT', 0.5],
  ]);
  expect(Object.fromEntries(matchBags(sourceBags, targetBags))).toEqual({
    'Hut0.2': 'HUT0.5',
    'Lake0.5': 'Mill0.3',
  });
});
