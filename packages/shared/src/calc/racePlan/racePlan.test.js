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
  test('a long stop delays only what follows it, by what exceeds the usual stop', () => {
    const checkpoints = [buildCheckpoint(50, {stopMinutes: 60})];
    const {legs, schedules} = planTenHours({checkpoints});
    // 10 h × (0.5 − 0.08 × ln 10 × 0.25 × 0.925), and a usual stop of 2% of 3 h, which is 216 s.
    expect(legs).toMatchObject([
      {fromM: 0, toM: 50_000, arrivalS: 16_466, departureS: 20_066},
      {checkpoint: null, arrivalS: 39_384, latestArrivalS: 12 * HOUR_S + 3384},
    ]);
    expect(schedules.target.getElapsedS(50_000)).toBeCloseTo(16_466.5, 0);
    expect(schedules.target.getElapsedS(50_000.1)).toBeCloseTo(20_066.5, 0);
    expect(planTenHours({checkpoints, goalS: 39_384}).legs[0].arrivalS).toBe(16_466);
    expect(planTenHours({checkpoints: [buildCheckpoint(50, {stopMinutes: 3})]}).finishS).toBe(
      36_000,
    );
  });

  test('a past finisher’s splits move the legs half way to theirs, and not the finish', () => {
    const checkpoints = [buildCheckpoint(50)];
    // Under an hour the curve is a straight line, so the finisher's share is 0.6.
    const splits = [{checkpointId: checkpoints[0].id, distanceShare: 0.1, elapsedS: 1800}];
    const {legs} = planTenHours({
      checkpoints,
      estimatedS: 2000,
      pastFinishers: [{finishS: 3000, splits}],
    });
    expect(legs.map(leg => leg.arrivalS)).toEqual([1100, 2000]);
  });

  test('stops longer than half of a goal are shortened, and reported', () => {
    const plan = planTenHours({
      checkpoints: [buildCheckpoint(50, {stopMinutes: 720})],
      goalS: 36_000,
    });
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
        const {units} = options;
        const {finishS} = schedules.target;
        expect(sumBy(legs, leg => leg.distanceM)).toBeCloseTo(distanceM, 6);
        expect([sumBy(legs, leg => leg.gainM), sumBy(legs, leg => leg.lossM)]).toEqual([
          elevGainM,
          3000,
        ]);
        expect(sumBy(legs, leg => leg.movingS + leg.departureS - leg.arrivalS)).toBe(finishS);
        expect(Math.abs(packing.supplies.gelCount - finishS / 1500)).toBeLessThan(0.501);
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
          buildPredictedSchedule({profile, predictedS: finishS}),
        ]) {
          expect(
            sumBy(buildSplits({profile, schedule, units}), split => Math.abs(split.splitS)),
          ).toBe(finishS);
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
    const {tightestLeg} = planTenHours({checkpoints, finishCutoff: createElapsedCutoff(11)});
    expect(tightestLeg).toMatchObject({number: 1, cutoff: {status: 'missed', marginS: -2040}});
  });

  test('a few minutes at an early cut-off are tighter than an hour at the finish', () => {
    // A tenth of the course takes 36,000 s × (0.1 − 0.1842 × 0.09) = 3,003 s: minute 50 of 53.
    const checkpoints = [buildCheckpoint(10, {cutoff: createElapsedCutoff(0.875)})];
    const {tightestLeg} = planTenHours({checkpoints, finishCutoff: createElapsedCutoff(11)});
    expect(tightestLeg).toMatchObject({number: 1, cutoff: {status: 'atRisk', marginS: 180}});
  });

  test.each([
    [8, {finishS: 8 * HOUR_S, packing: {reserveUntilS: 12 * HOUR_S, supplies: {gelCount: 24}}}],
    // A goal's slow end is exp(1.282 × 0.1) times as long.
    [15, {finishS: 15 * HOUR_S, packing: {reserveUntilS: 61_386, supplies: {gelCount: 36}}}],
  ])(
    'a goal of %i h sets the times, and the longer time sets packing and the slow end',
    (hours, expected) => {
      expect(planTenHours({goalS: hours * HOUR_S})).toMatchObject(expected);
    },
  );
});

test.each([
  ['out of order', [3, 30, 9, 13], [null, 'tooLate', null, null]],
  ['a day early', [3, 6, 1, 13], [null, null, 'tooEarly', null]],
  ['after the time limit', [null, null, 33, 13], [undefined, undefined, 'tooLate', null]],
  ['before the start', [-1, 6, 9, 13], ['beforeStart', null, null, null]],
])('a cut-off %s is suspect, and is never the tightest', (_, hours, expected) => {
  const cutoffs = hours.map(value => value && createElapsedCutoff(value));
  const {legs, tightestLeg} = planTenHours({
    checkpoints: [25, 50, 75].map((distanceKm, index) =>
      buildCheckpoint(distanceKm, {cutoff: cutoffs[index]}),
    ),
    finishCutoff: cutoffs[3],
  });
  expect(legs.map(leg => leg.cutoff?.fault)).toEqual(expected);
  expect(legs.map(leg => leg.cutoff?.status === 'suspect')).toEqual(expected.map(Boolean));
  expect(tightestLeg.cutoff.fault).toBeNull();
});

test('the smallest margin can be at another station than the tightest cut-off', () => {
  const checkpoints = [buildCheckpoint(10, {cutoff: createElapsedCutoff(1.5)})];
  expect(planTenHours({checkpoints, finishCutoff: createElapsedCutoff(14)})).toMatchObject({
    tightestLeg: {number: 2},
    smallestMarginLeg: {number: 1, cutoff: {marginS: 2400}},
  });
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

  test('is not shown while the time zone is unknown', () => {
    expect(planAt({utcOffsets: null})).toMatchObject({
      isDarknessKnown: false,
      nights: [],
      legs: [{headlamp: null}],
    });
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
  expect(legs[0].weather.coveredShare).toBe(1);
  // 0.04 − 0.1842 × 0.04 × 0.96
  expect(planTenHours({forecasts}).legs[0].weather.coveredShare).toBeCloseTo(0.0329, 3);
});
