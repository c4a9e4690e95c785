import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {generateCourse} from '../../../../../dev/seed/generateCourse.js';
import {buildCheckpoint, planRace} from '../../../../../test/builders/racePlan.js';
import {buildRace} from '../../../../../test/builders/records.js';
import {HOUR_S, getRaceWallClock, sumBy} from '../core/index.js';
import {buildPredictedSchedule, buildSplits} from './index.js';

// Europe/Paris: clocks go back from 03:00 to 02:00 on 25 October 2026.
const PARIS_OFFSETS = [
  {fromMs: 0, offsetMinutes: 120},
  {fromMs: Date.parse('2026-10-25T01:00:00Z'), offsetMinutes: 60},
];
const race = buildRace({
  distanceM: 100_000,
  date: '2026-08-28',
  startTime: '18:00',
  utcOffsets: PARIS_OFFSETS,
});
const course = generateCourse({distanceM: 30_000, elevGainM: 2000});
const createElapsedCutoff = hours => ({kind: 'elapsed', elapsedS: hours * HOUR_S});
const planTenHours = options => planRace({race, estimatedS: 10 * HOUR_S, ...options});

describe('schedule', () => {
  test('stops come out of the finish time', () => {
    const {legs, schedules} = planTenHours({checkpoints: [buildCheckpoint(50, {stopMinutes: 60})]});
    // 9 h of running × (0.5 − 0.08 × ln 10 × 0.25 × 0.925)
    expect(legs).toMatchObject([
      {fromM: 0, toM: 50_000, arrivalS: 14_820, departureS: 18_420},
      {checkpoint: null, arrivalS: 36_000, movingS: 17_580},
    ]);
    expect(schedules.target.getElapsedS(50_000)).toBeCloseTo(14_820, 0);
    expect(schedules.target.getElapsedS(50_000.1)).toBeCloseTo(18_420, 0);
  });

  test('stops longer than half of the race are shortened, and reported', () => {
    const plan = planTenHours({checkpoints: [buildCheckpoint(50, {stopMinutes: 720})]});
    expect(plan).toMatchObject({finishS: 36_000, totalStopS: 18_000, areStopsShortened: true});
  });

  test('a waypoint follows the race distance, and a checkpoint beyond the finish is left out', () => {
    const checkpoints = [
      buildCheckpoint(120),
      buildCheckpoint(70),
      buildCheckpoint(24, {courseShare: 0.25}),
    ];
    expect(planTenHours({checkpoints}).legs.map(leg => leg.toM)).toEqual([25_000, 70_000, 100_000]);
  });

  test.each([
    ['2026-08-28', {date: '2026-08-29', time: '04:00'}, 12],
    ['2026-10-24', {date: '2026-10-25', time: '03:00'}, 13],
  ])(
    '10 h from 18:00 on %s ends at %j, and 06:00 is after %i h',
    (date, expectedFinish, cutoffHours) => {
      const finishCutoff = {kind: 'clock', dayOffset: 1, time: '06:00'};
      const {startMs, legs} = planTenHours({race: {...race, date}, finishCutoff});
      expect(getRaceWallClock(race, startMs + legs[0].arrivalS * 1000)).toEqual(expectedFinish);
      expect(legs[0].cutoff.cutoffS).toBe(cutoffHours * HOUR_S);
    },
  );

  test('legs and splits sum to the totals, in km and in miles', () => {
    const inputs = fc.record({
      distanceM: fc.integer({min: 1000, max: 400_000}),
      elevGainM: fc.nat(15_000),
      estimatedS: fc.integer({min: 600, max: 150 * HOUR_S}),
      units: fc.constantFrom('km', 'mi'),
      course: fc.constantFrom(null, course),
      stops: fc.array(fc.tuple(fc.integer({min: 1, max: 99}), fc.nat(45)), {maxLength: 25}),
    });
    fc.assert(
      fc.property(inputs, ({distanceM, elevGainM, stops, ...options}) => {
        const {legs, packing, profile, schedules} = planRace({
          race: {...race, distanceM, elevGainM},
          checkpoints: stops.map(([percent, stopMinutes]) =>
            buildCheckpoint((distanceM * percent) / 100_000, {stopMinutes}),
          ),
          ...options,
        });
        const {estimatedS, units} = options;
        expect(sumBy(legs, leg => leg.distanceM)).toBeCloseTo(distanceM, 6);
        expect([sumBy(legs, leg => leg.gainM), sumBy(legs, leg => leg.lossM)]).toEqual([
          elevGainM,
          3000,
        ]);
        expect(sumBy(legs, leg => leg.movingS + leg.departureS - leg.arrivalS)).toBe(estimatedS);
        expect(Math.abs(packing.supplies.gelCount - estimatedS / 1500)).toBeLessThan(0.501);
        for (const part of ['supplies', 'reserve']) {
          for (const name of ['gelCount', 'waterMl', 'saltG']) {
            expect(sumBy(legs, leg => Math.abs(leg[part][name]))).toBeCloseTo(
              packing[part][name],
              6,
            );
          }
        }
        for (const schedule of [
          schedules.target,
          buildPredictedSchedule({profile, predictedS: estimatedS}),
        ]) {
          expect(
            sumBy(buildSplits({profile, schedule, units}), split => Math.abs(split.splitS)),
          ).toBe(estimatedS);
        }
      }),
    );
  });

  test('predicted splits are proportional to effort km', () => {
    const {profile} = planTenHours({
      race: {...race, distanceM: 30_000, elevGainM: 2000, elevLossM: 2000},
      course,
    });
    // 55 effort km at 400 s each.
    const schedule = buildPredictedSchedule({profile, predictedS: 22_000});
    const splits = buildSplits({profile, schedule, units: 'km'});
    expect(new Set(splits.map(split => split.splitS)).size).toBeGreaterThan(20);
    for (const {splitS, gainM, lossM} of splits) {
      expect(Math.abs(splitS - (400 + 4 * gainM + lossM))).toBeLessThanOrEqual(1);
    }
  });
});

describe('cut-offs and goal time', () => {
  test.each([
    [13, {status: 'clear', marginS: 3 * HOUR_S, slowMarginS: HOUR_S}],
    [11, {status: 'atRisk', marginS: HOUR_S, slowMarginS: -HOUR_S}],
    [9, {status: 'missed', marginS: -HOUR_S, slowMarginS: -3 * HOUR_S}],
  ])('a limit of %i h on a 10 h plan gives %j', (hours, expected) => {
    expect(
      planTenHours({finishCutoff: createElapsedCutoff(hours)}).tightestLeg.cutoff,
    ).toMatchObject(expected);
  });

  test('a margin counts to the end of the stop, and a missed cut-off outranks one at risk', () => {
    const checkpoints = [buildCheckpoint(50, {stopMinutes: 60, cutoff: createElapsedCutoff(5)})];
    const {tightestLeg} = planTenHours({checkpoints, finishCutoff: createElapsedCutoff(10.1)});
    expect(tightestLeg).toMatchObject({number: 1, cutoff: {status: 'missed', marginS: -420}});
  });

  test('a few minutes at an early cut-off are tighter than an hour at the finish', () => {
    // A tenth of the course takes 36,000 s × (0.1 − 0.1842 × 0.09) = 3,003 s: minute 50 of 53.
    const checkpoints = [buildCheckpoint(10, {cutoff: createElapsedCutoff(0.875)})];
    const {tightestLeg} = planTenHours({checkpoints, finishCutoff: createElapsedCutoff(11)});
    expect(tightestLeg).toMatchObject({number: 1, cutoff: {status: 'atRisk', marginS: 180}});
  });

  test.each([
    [8, {finishS: 8 * HOUR_S, latestFinishS: 12 * HOUR_S, packing: {supplies: {gelCount: 24}}}],
    [15, {finishS: 15 * HOUR_S, latestFinishS: 18 * HOUR_S, packing: {supplies: {gelCount: 36}}}],
  ])(
    'a goal of %i h sets the times, and the longer time sets packing and the slow end',
    (hours, expected) => {
      expect(planTenHours({goalS: hours * HOUR_S})).toMatchObject(expected);
    },
  );
});

describe('darkness', () => {
  const planAt = (fields, options) =>
    planTenHours({race: {...race, startLat: 45.92, startLon: 6.87, ...fields}, ...options});

  test('runs from sunset to sunrise', () => {
    // In Chamonix the sun sets at 20:18 on 28 August and rises at 06:50.
    const [night, ...otherNights] = planAt({}).nights;
    expect(Math.abs(night.fromS / 60 - 138)).toBeLessThan(2);
    expect(Math.abs(night.toS / 60 - 770)).toBeLessThan(2);
    expect([night.toM, otherNights]).toEqual([100_000, []]);
    expect(planAt({}, {estimatedS: 40 * HOUR_S}).nights).toHaveLength(2);
  });

  test('a headlamp is needed on plan, or possible within the range', () => {
    const checkpoints = [10, 50].map(distanceKm => buildCheckpoint(distanceKm));
    const listHeadlamps = startTime =>
      planAt({startTime}, {checkpoints}).legs.map(leg => leg.headlamp);
    expect(listHeadlamps('18:00')).toEqual([null, 'needed', 'needed']);
    expect(listHeadlamps('09:00')).toEqual([null, null, 'possible']);
    expect(listHeadlamps('06:30')).toEqual(['needed', null, null]);
  });

  test('covers polar day, polar night and an unknown location', () => {
    expect(planAt({startLat: 78, date: '2026-06-20'}).nights).toEqual([]);
    expect(planAt({startLat: 78, date: '2026-12-20'}).nights).toMatchObject([
      {fromM: 0, toM: 100_000},
    ]);
    expect(planTenHours()).toMatchObject({
      hasLocation: false,
      nights: [],
      legs: [{headlamp: null}],
    });
  });
});

test('water lasts to the next water point, and food to the next crew or drop bag', () => {
  const checkpoints = [
    buildCheckpoint(20, {hasWater: false}),
    buildCheckpoint(50),
    buildCheckpoint(80, {hasDropBag: true}),
  ];
  const {legs} = planTenHours({checkpoints});
  expect(legs.map(leg => leg.waterCarry?.distanceM)).toEqual([50_000, undefined, 30_000, 20_000]);
  // 4.57 h to km 50 and 7.80 h to km 80.
  expect(legs[0].waterCarry.supplies.waterMl).toBe(2300);
  expect(legs.map(leg => leg.resupply?.supplies.gelCount)).toEqual([19, undefined, undefined, 5]);
});

test('a leg reports the extremes of its forecast, and no value that the forecast lacks', () => {
  const forecasts = [8, 26, 3, 30].map(temperatureC => ({
    temperatureC,
    windSpeedMPerS: temperatureC / 2,
    precipitationMmPerH: null,
  }));
  const {legs} = planTenHours({
    checkpoints: [3, 4].map(distanceKm => buildCheckpoint(distanceKm)),
    forecasts,
  });
  expect(legs).toMatchObject([
    {
      hasHeat: true,
      weather: {
        minTemperatureC: 3,
        maxTemperatureC: 26,
        windSpeedMPerS: 13,
        precipitationMmPerH: null,
      },
    },
    {hasHeat: true, weather: {minTemperatureC: 30}},
    {hasHeat: false, weather: null},
  ]);
});
