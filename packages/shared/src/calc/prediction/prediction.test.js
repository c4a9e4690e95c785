import {describe, expect, test} from 'vitest';
import {
  buildActivity,
  buildQualifyingActivities,
  buildRace,
} from '../../../../../test/builders/records.js';
import {DAY_MS} from '../core/index.js';
import {
  computeRaceTimes,
  estimatePlanTime,
  isPlanTimeDistinct,
  predictFinishTime,
  selectReference,
} from './index.js';

const nowMs = Date.parse('2026-08-01T12:00:00Z');
const activities = buildQualifyingActivities(nowMs);
const MARATHON = buildRace({type: 'road', distanceM: 42_200, elevGainM: 200, elevLossM: 200});

const buildPastActivity = (ageDays, fields) =>
  buildActivity({startAt: new Date(nowMs - ageDays * DAY_MS).toISOString(), ...fields});
const selectWith = (...extra) => selectReference({activities: [...activities, ...extra], nowMs});

describe('selectReference', () => {
  test('ranks by pace per effort km', () => {
    // 10 + 8 + 2 = 20 effort km in 5,000 s is 250 s, against 300 s on the flat.
    const hike = buildPastActivity(30, {
      kind: 'hike',
      movingTimeS: 5000,
      elevGainM: 800,
      elevLossM: 800,
    });
    expect(selectWith(hike)).toMatchObject({
      reference: {activity: {id: hike.id}, refEffortKm: 20, refTimeS: 5000},
      qualifyingCount: 4,
    });
  });

  test.each([
    ['under 5 km', 30, {distanceM: 4999, movingTimeS: 1200}],
    ['older than 180 days', 180.01, {}],
    ['in the future', -1, {}],
    ['a strength workout', 30, {kind: 'strength'}],
    ['indoors', 30, {isIndoor: true}],
    ['unmeasured', 30, {isUnmeasured: true}],
    ['excluded', 30, {isExcluded: true}],
    ['faster than 180 s per effort km', 30, {movingTimeS: 1799}],
    ['without a time', 30, {movingTimeS: 0}],
  ])('ignores an activity that is %s', (_, ageDays, fields) => {
    expect(selectWith(buildPastActivity(ageDays, {movingTimeS: 2400, ...fields}))).toMatchObject({
      reference: {refTimeS: 3000},
      qualifyingCount: 3,
    });
  });

  test('accepts an activity on every limit', () => {
    const activity = buildPastActivity(180, {distanceM: 5000, movingTimeS: 900});
    expect(selectWith(activity).reference.refTimeS).toBe(900);
  });

  test('lowers the error limit to 140 s when the median pace is under 240 s', () => {
    const fastRuns = [1390, 1700, 2300, 2350, 2500].map((movingTimeS, index) =>
      buildPastActivity(index + 1, {movingTimeS}),
    );
    expect(selectReference({activities: fastRuns, nowMs}).reference.refTimeS).toBe(1700);
  });

  test('counts two records of one workout once', () => {
    const copies = [
      buildPastActivity(1, {source: 'strava', externalId: '1'}),
      buildPastActivity(1.0002, {source: 'health', externalId: '2', distanceM: 10_200}),
      buildPastActivity(0.5),
    ];
    expect(selectReference({activities: copies, nowMs})).toEqual({
      reference: null,
      qualifyingCount: 2,
    });
  });
});

describe('predictFinishTime', () => {
  test('scales the reference by effort km to the power 1.06, within ±12%', () => {
    // 3,000 s × (87.5 / 10)^1.06
    expect(predictFinishTime({race: buildRace(), activities, results: [], nowMs})).toMatchObject({
      predictedS: 29_899,
      lowS: 26_311,
      highS: 33_487,
    });
  });

  test('is null with two qualifying activities, as is the plan time', () => {
    const inputs = {race: MARATHON, activities: activities.slice(1), results: [], nowMs};
    expect([predictFinishTime(inputs), estimatePlanTime(inputs)]).toEqual([null, null]);
  });

  test('needs no ids, start time or elevation loss', () => {
    const race = {date: '2026-08-01', type: 'ultra', distanceM: 50_000, elevGainM: 3000};
    const prediction = predictFinishTime({
      race,
      activities: activities.map(({id, source, elevLossM, ...fields}) => fields),
      results: [{race, finishS: 32_888}],
      nowMs,
    });
    expect(prediction).toMatchObject({predictedS: 30_795, rangePct: 10});
  });
});

describe('estimatePlanTime', () => {
  test('adds fatigue beyond three hours, within ±20% off road', () => {
    // 29,898.5 s × (29,898.5 / 10,800)^0.17
    expect(estimatePlanTime({race: buildRace(), activities, nowMs})).toMatchObject({
      plannedS: 35_549,
      lowS: 28_439,
      highS: 42_659,
    });
  });

  test('equals the prediction up to three hours, within ±10% on road', () => {
    const race = {...MARATHON, distanceM: 10_000, elevGainM: 0, elevLossM: 0};
    const times = computeRaceTimes({race, activities, nowMs});
    expect(times.planTime).toMatchObject({plannedS: 3000, lowS: 2700, highS: 3300});
    expect(isPlanTimeDistinct(times)).toBe(false);
    expect(isPlanTimeDistinct(computeRaceTimes({race: MARATHON, activities, nowMs}))).toBe(true);
  });

  describe('with a reference of 60 km in 8 h', () => {
    const buildInputs = distanceM => ({
      race: buildRace({distanceM, elevGainM: 0, elevLossM: 0}),
      activities: [10, 20, 30].map(ageDays =>
        buildPastActivity(ageDays, {distanceM: 60_000, movingTimeS: 28_800}),
      ),
      nowMs,
    });

    test('does not add fatigue twice', () => {
      expect(estimatePlanTime(buildInputs(60_000)).plannedS).toBe(28_800);
    });

    test('is below the prediction for 30 km, which then becomes the plan time', () => {
      // 28,800 s × 0.5^(1.06 × 1.17), against 28,800 s × 0.5^1.06
      expect(estimatePlanTime(buildInputs(30_000)).plannedS).toBe(12_191);
      expect(computeRaceTimes(buildInputs(30_000)).planTime).toMatchObject({
        plannedS: 13_813,
        highS: 16_576,
      });
    });
  });
});
