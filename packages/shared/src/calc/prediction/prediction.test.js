import {describe, expect, test} from 'vitest';
import {
  buildActivity,
  buildQualifyingActivities,
  buildRace,
} from '../../../../../test/builders/records.js';
import {DAY_MS} from '../core/index.js';
import {computeRaceTimes, selectReference} from './index.js';

const nowMs = Date.parse('2026-08-01T12:00:00Z');
const activities = buildQualifyingActivities(nowMs);
const MARATHON = buildRace({type: 'road', distanceM: 42_200, elevGainM: 200, elevLossM: 200});

const buildPastActivity = (ageDays, fields) =>
  buildActivity({startAt: new Date(nowMs - ageDays * DAY_MS).toISOString(), ...fields});
const predictFinishTime = inputs => computeRaceTimes(inputs).prediction;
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

  describe('with a ride of 54 km at 18 km/h among 40 runs at 5:30 /km', () => {
    const runs = Array.from({length: 40}, (_, index) =>
      buildPastActivity(index + 1, {movingTimeS: 3300}),
    );
    const ride = buildPastActivity(50, {source: 'live', distanceM: 54_000, movingTimeS: 10_800});
    const computeTimes = (extra, results) =>
      computeRaceTimes({race: MARATHON, activities: [...runs, ...extra], results, nowMs});

    test('ignores the ride', () => {
      expect(computeTimes([ride])).toEqual({...computeTimes([]), recordingErrorCount: 1});
    });

    test.each([
      ['typed', {source: 'manual'}, []],
      ['tagged as a race', {isRace: true}, []],
      ['confirmed', {isConfirmed: true}, []],
      ['linked to a result', {}, [{race: buildRace(), dnfKm: 54, activityId: ride.id}]],
    ])('accepts it if it is %s', (_, fields, results) => {
      expect(computeTimes([{...ride, ...fields}], results).reference.refTimeS).toBe(10_800);
    });

    test('never accepts a time beyond the world record', () => {
      const confirmed = {...ride, movingTimeS: 9000, isConfirmed: true};
      expect(computeTimes([confirmed]).reference.refTimeS).toBe(3300);
    });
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

describe('the prediction', () => {
  test('scales the reference by effort km to the power 1.06, within ±12%', () => {
    // 3,000 s × (87.5 / 10)^1.06
    expect(predictFinishTime({race: buildRace(), activities, results: [], nowMs})).toMatchObject({
      predictedS: 29_899,
      lowS: 26_311,
      highS: 33_487,
    });
  });

  test('is null with two qualifying activities, as is the estimate', () => {
    const inputs = {race: MARATHON, activities: activities.slice(1), results: [], nowMs};
    expect(computeRaceTimes(inputs)).toMatchObject({prediction: null, finishEstimate: null});
  });

  test('counts a run after the start only on race day, and only to reach the minimum', () => {
    const race = buildRace({date: '2026-08-01', utcOffsets: [{fromMs: 0, offsetMinutes: 0}]});
    const laterRun = buildPastActivity(0.1, {movingTimeS: 2700});
    const getRefTimeS = (earlierRuns, timeMs) =>
      computeRaceTimes({race, activities: [...earlierRuns, laterRun], nowMs: timeMs}).reference
        ?.refTimeS;
    expect(getRefTimeS(activities, nowMs)).toBe(3000);
    expect(getRefTimeS(activities.slice(1), nowMs)).toBe(2700);
    expect(getRefTimeS(activities.slice(1), nowMs + DAY_MS)).toBeUndefined();
  });

  test('needs no ids, start time or elevation loss', () => {
    const race = {date: '2026-08-01', type: 'ultra', distanceM: 50_000, elevGainM: 3000};
    const prediction = predictFinishTime({
      race,
      activities: activities.map(({id, source, elevLossM, ...fields}) => fields),
      results: [{race: {...race}, finishS: 32_888}],
      nowMs,
    });
    expect(prediction).toMatchObject({predictedS: 30_795, rangePct: 10});
  });
});
