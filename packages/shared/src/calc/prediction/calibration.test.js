import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  buildActivity,
  buildQualifyingActivities,
  buildRace,
} from '../../../../../test/builders/records.js';
import {createLogBuilder} from '../../../../../test/builders/trainingLog.js';
import {addCalendarDays} from '../core/index.js';
import {buildPredictionRecord, computeRaceTimes, replayCalibration} from './index.js';

const nowMs = Date.parse('2026-08-01T12:00:00Z');
const activities = buildQualifyingActivities(nowMs);
const UTC_OFFSETS = [{fromMs: 0, offsetMinutes: 0}];
const TOTALS = {
  flat: {distanceM: 20_000, elevGainM: 0, elevLossM: 0},
  mountain: {distanceM: 10_000, elevGainM: 800, elevLossM: 800},
};

/** Both terrains have 20 effort km, as does the reference, so the base time is 6,000 s. */
function buildResult({terrainClass = 'mountain', dayIndex = 0, timeRatio}) {
  return {
    race: buildRace({date: addCalendarDays('2025-01-01', dayIndex), ...TOTALS[terrainClass]}),
    finishS: Math.round(6000 * timeRatio),
    dnfKm: null,
    prediction: {refActivityId: 'strava:1', refEffortKm: 20, refTimeS: 6000},
  };
}

const getFactors = results => replayCalibration({results, activities: []});

const buildSeason = timeRatios =>
  timeRatios.map((timeRatio, dayIndex) => buildResult({dayIndex, timeRatio}));

// Few distinct days, so that many races share a start.
const resultArbitrary = fc
  .record({
    terrainClass: fc.constantFrom('flat', 'mountain'),
    dayIndex: fc.nat(5),
    timeRatio: fc.double({min: 0.05, max: 8, noNaN: true}),
  })
  .map(buildResult);
const seasonArbitrary = fc.array(resultArbitrary, {maxLength: 12});

describe('replayCalibration', () => {
  test('a mountain race 10% slower raises only the mountain factor, by 0.03', () => {
    const expected = {
      flatFactor: 1,
      flatRaces: 0,
      mountainFactor: expect.closeTo(1.03, 9),
      mountainRaces: 1,
    };
    expect(getFactors(buildSeason([1.1]))).toEqual(expected);
  });

  test('compares each finish with the time before the factor, in date order', () => {
    // 0.7 + 0.3 × 1.5, then 0.7 × 1.15 + 0.3 × 1.265
    expect(getFactors(buildSeason([1.5, 1.265]).reverse()).mountainFactor).toBeCloseTo(1.1845, 9);
  });

  test('a race with too little training before it does not calibrate', () => {
    const results = [{race: buildRace({date: '2026-07-28'}), finishS: 40_000}];
    expect(replayCalibration({results, activities}).mountainRaces).toBe(0);
  });

  test('uses the reference that the race itself shows, among any recording errors', () => {
    const {buildRun, buildFinish} = createLogBuilder(nowMs);
    const result = buildFinish(0, 10, 0, 3000);
    const runArbitrary = fc.tuple(
      fc.constantFrom(3, 10, 40),
      fc.constantFrom(130, 170, 200, 230, 300, 330, 335, 340, 350, 360, 2000),
      fc.constantFrom({}, {}, {kind: 'hike'}, {isRace: true}, {isExcluded: true}, {gainM: 900}),
    );
    fc.assert(
      fc.property(fc.array(runArbitrary, {maxLength: 16, size: 'max'}), runs => {
        const log = runs.map(([distanceKm, paceS, fields], index) =>
          buildRun(index + 1, distanceKm, distanceKm * paceS, fields),
        );
        const inputs = {race: result.race, activities: log, results: [result], nowMs};
        const predictedS = computeRaceTimes(inputs).prediction?.predictedS ?? result.finishS;
        const expected = Math.min(1.6, 0.7 + (0.3 * result.finishS) / predictedS);
        expect(replayCalibration(inputs).flatFactor).toBeCloseTo(expected, 2);
      }),
      {numRuns: 300},
    );
  });

  test('the order of entry does not change the factors', () => {
    const permutations = seasonArbitrary.chain(results =>
      fc.tuple(fc.constant(results), fc.shuffledSubarray(results, {minLength: results.length})),
    );
    fc.assert(
      fc.property(permutations, ([results, shuffled]) => {
        expect(getFactors(shuffled)).toEqual(getFactors(results));
      }),
    );
  });

  test('a DNF changes nothing, with or without a time', () => {
    fc.assert(
      fc.property(seasonArbitrary, resultArbitrary, fc.boolean(), (results, result, hasTime) => {
        const abandoned = {...result, dnfKm: 6, finishS: hasTime ? result.finishS : null};
        expect(getFactors([...results, abandoned])).toEqual(getFactors(results));
      }),
    );
  });

  test('a runner who is always 30% slower converges on 1.3 after any history', () => {
    const laterResults = Array.from({length: 25}, (_, index) =>
      buildResult({dayIndex: 10 + index, timeRatio: 1.3}),
    );
    fc.assert(
      fc.property(seasonArbitrary, results => {
        expect(getFactors([...results, ...laterResults]).mountainFactor).toBeCloseTo(1.3, 3);
      }),
    );
  });

  test('factors stay within 0.6 to 1.6', () => {
    expect(getFactors(buildSeason([9])).mountainFactor).toBe(1.6);
    expect(getFactors(buildSeason([0.1, 0.1])).mountainFactor).toBe(0.6);
    fc.assert(
      fc.property(seasonArbitrary, results => {
        const {flatFactor, mountainFactor} = getFactors(results);
        const factors = [flatFactor, mountainFactor];
        expect(factors.filter(factor => !(factor >= 0.6 && factor <= 1.6))).toEqual([]);
      }),
    );
  });

  test.each([
    [0, 12],
    [1, 10],
    [2, 8],
    [3, 6],
    [4, 4],
    [9, 4],
  ])('after %i races the range is ±%i percent', (raceCount, rangePct) => {
    const results = buildSeason(Array(raceCount).fill(1));
    const {prediction} = computeRaceTimes({race: buildRace(), activities, results, nowMs});
    expect(prediction.highS / prediction.predictedS).toBeCloseTo(1 + rangePct / 100, 4);
  });
});

describe('pre-race prediction', () => {
  const race = buildRace({date: '2026-07-31', startTime: '14:00', utcOffsets: UTC_OFFSETS});

  test.each([
    ['started before the gun', '2026-07-31T13:58:00Z'],
    ['ended before a mistyped start time', '2026-07-31T06:00:00Z'],
  ])('leaves out a recording of the race that %s', (_, startAt) => {
    const recording = buildActivity({
      startAt,
      distanceM: 49_000,
      elevGainM: 3000,
      movingTimeS: 20_000,
    });
    expect(
      buildPredictionRecord({race, activities: [...activities, recording], nowMs}),
    ).toMatchObject({
      id: race.id,
      predictedS: 29_899,
      refTimeS: 3000,
    });
  });

  test('leaves out the result of the race itself and those of later races', () => {
    const results = [race, {...race, id: 'later', date: '2026-08-01'}].map(finishedRace => ({
      race: finishedRace,
      finishS: 45_000,
    }));
    expect(buildPredictionRecord({race, activities, results, nowMs}).predictedS).toBe(29_899);
  });

  describe('with a saved record', () => {
    const imported = activities.map(run => ({...run, id: `strava:${run.id}`, source: 'strava'}));

    function computeLaterTimes(savedActivities, currentActivities, raceFields) {
      const prediction = buildPredictionRecord({race, activities: savedActivities, nowMs});
      const result = {race: {...race, ...raceFields}, finishS: 34_445, prediction};
      return computeRaceTimes({
        race: result.race,
        activities: currentActivities,
        results: [result],
        nowMs,
      });
    }

    test('survives the loss of its source, and follows a corrected course', () => {
      expect(computeLaterTimes(imported, []).finishEstimate).toEqual(
        computeLaterTimes(imported, imported).finishEstimate,
      );
      // 3,000 s × (100 / 10)^1.06
      expect(computeLaterTimes(imported, [], {distanceM: 62_500})).toMatchObject({
        prediction: {predictedS: 34_445},
        reference: {activity: null},
      });
    });

    test('keeps an own reference when the source of the other runs is gone', () => {
      const [ownRun] = activities;
      const {reference} = computeLaterTimes([ownRun, ...imported.slice(1)], [ownRun]);
      expect(reference.activity.id).toBe(ownRun.id);
    });

    test('gives way to a faster run from another source', () => {
      const fasterRun = {...activities[1], movingTimeS: 2700};
      expect(computeLaterTimes(imported, [fasterRun]).reference.refTimeS).toBe(2700);
    });

    test.each([
      ['its runs were deleted', activities, [], {}],
      ['its runs were excluded', imported, imported.map(run => ({...run, isExcluded: true})), {}],
      ['the race moved to before its runs', imported, [], {date: '2026-05-01'}],
    ])('is not used once %s', (_, ...parameters) => {
      expect(computeLaterTimes(...parameters).prediction).toBeNull();
    });

    test('gives an estimate from a record that has only the reference', () => {
      const result = buildResult({terrainClass: 'flat', timeRatio: 1});
      const times = computeRaceTimes({race: result.race, results: [result], nowMs});
      // The reference's 6,000 s, and 3% for a race off road.
      expect(times.finishEstimate).toMatchObject({estimatedS: 6180, isRough: true});
    });
  });
});
