import {describe, expect, test} from 'vitest';
import {planRace} from '../../../../../test/builders/racePlan.js';
import {buildRace} from '../../../../../test/builders/records.js';
import {DEFAULT_NUTRITION_SETTINGS} from '../../schemas/racePlan.js';
import {sumBy} from '../core/index.js';
import {createRaceProfile} from '../course/index.js';
import {buildPredictedSchedule} from '../racePlan/index.js';
import {
  areGelsOptional,
  assessNutritionSettings,
  buildNutritionRows,
  computeIntake,
} from './index.js';

/** Six even kilometres of ten minutes each. */
function buildHourRows(options) {
  const profile = createRaceProfile(buildRace({distanceM: 6000}));
  const schedule = buildPredictedSchedule({profile, predictedS: 3600});
  return buildNutritionRows({profile, schedule, units: 'km', ...options});
}

describe.each(['km', 'mi'])('40 h at the default settings, in %s', units => {
  const race = buildRace({distanceM: 171_000, elevGainM: 10_000, elevLossM: 10_000});
  const {packing, profile, schedules} = planRace({race, estimatedS: 40 * 3600, units});

  test('packs 96 gels, 20 L and 50.8 g of salt, with a reserve for 48 h', () => {
    expect(packing.supplies).toMatchObject({gelCount: 96, sodiumMg: 20_000, saltG: 50.8});
    expect(packing.supplies.waterMl / 1000).toBeCloseTo(20, 1);
    expect(packing).toMatchObject({reserveUntilS: 48 * 3600, reserve: {gelCount: 19, saltG: 10.2}});
  });

  test('the table ends on the same totals', () => {
    const rows = buildNutritionRows({profile, schedule: schedules.target, units});
    expect(rows).toHaveLength({km: 171, mi: 107}[units]);
    expect(sumBy(rows, row => row.gelCount)).toBe(96);
    expect(sumBy(rows, row => row.waterMl)).toBeCloseTo(20_000, 6);
    expect(rows.at(-1).cumulative.saltG).toBeCloseTo(50.8, 9);
  });
});

test('gels are the differences of the rounded cumulative count', () => {
  // 0.4 gels per km accumulate to 0.4, 0.8, 1.2, 1.6, 2 and 2.4.
  expect(buildHourRows().map(row => row.gelCount)).toEqual([0, 1, 0, 1, 0, 0]);
  const settings = {...DEFAULT_NUTRITION_SETTINGS, carbsGPerH: 90};
  expect(buildHourRows({settings}).map(row => row.cumulative.gelCount)).toEqual([1, 1, 2, 2, 3, 4]);
});

test('water rises by 20% in each kilometre forecast at 25 °C or more', () => {
  const settings = {...DEFAULT_NUTRITION_SETTINGS, waterMlPerH: 600};
  const forecasts = [24.9, 25, 31, null, 10, 26].map(
    temperatureC => temperatureC && {temperatureC},
  );
  const rows = buildHourRows({settings, forecasts});
  expect(rows.map(row => Math.round(row.waterMl))).toEqual([100, 120, 120, 100, 100, 120]);
  expect(rows.map(row => row.isHot)).toEqual([false, true, true, false, false, true]);
  const {cumulative} = buildHourRows({settings, forecasts, units: 'mi'}).at(-1);
  expect(cumulative).toMatchObject({waterMl: expect.closeTo(660, 6), sodiumMg: 500});
});

test.each([
  [25, [], [120, 120, 120, 120, 120, 120]],
  [24, [], [100, 100, 100, 100, 100, 100]],
  // The forecast is raised by 8 °C, so its cool kilometres stay cool.
  [30, [5, 16.9, 17, 22, null, 10], [100, 100, 120, 120, 120, 100]],
  // A hot forecast counts whatever was typed.
  [15, [5, 24, 26, 31, null, 10], [100, 100, 120, 120, 100, 100]],
])(
  'an expected high of %i °C with the forecast %j gives %j ml',
  (expectedHighC, temperaturesC, expected) => {
    const settings = {...DEFAULT_NUTRITION_SETTINGS, waterMlPerH: 600};
    const forecasts = temperaturesC.map(temperatureC => temperatureC && {temperatureC});
    expect(
      buildHourRows({settings, forecasts, expectedHighC}).map(row => Math.round(row.waterMl)),
    ).toEqual(expected);
  },
);

test('zero rates give zero amounts', () => {
  const settings = {carbsGPerH: 0, waterMlPerH: 0, sodiumMgPerH: 0, gelCarbsG: 10};
  expect(computeIntake({settings, durationS: 7200})).toMatchObject({
    gelCount: 0,
    waterMl: 0,
    saltG: 0,
  });
});

test.each([
  [{}, 7200, true, []],
  [{carbsGPerH: 90, waterMlPerH: 800, sodiumMgPerH: 1000}, 7200, false, []],
  [
    {carbsGPerH: 29, waterMlPerH: 299, sodiumMgPerH: 0},
    5400,
    false,
    ['carbsGPerH low 29', 'waterMlPerH low 299'],
  ],
  [{carbsGPerH: 0, waterMlPerH: 0}, 5399, false, []],
  [
    {carbsGPerH: 91, sodiumMgPerH: 1001},
    1800,
    false,
    ['carbsGPerH high 91', 'sodiumMgPerH high 1001'],
  ],
  [{waterMlPerH: 750}, 7200, true, ['waterMlPerH high 900']],
])('%j for %i s with heat %s warns of %j', (overrides, durationS, hasHeat, expected) => {
  const settings = {...DEFAULT_NUTRITION_SETTINGS, ...overrides};
  const {warnings} = assessNutritionSettings({settings, durationS, hasHeat});
  expect(warnings.map(({name, direction, rate}) => `${name} ${direction} ${rate}`)).toEqual(
    expected,
  );
});

test('gels are optional up to 75 minutes', () => {
  expect([4500, 4501].map(areGelsOptional)).toEqual([true, false]);
});
