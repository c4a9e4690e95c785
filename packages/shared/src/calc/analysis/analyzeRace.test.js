import {describe, expect, it} from 'vitest';
import {buildQualifyingActivities, buildRace} from '../../../../../test/builders/records.js';
import {buildLegTrack} from '../../../../../test/builders/tracks.js';
import {
  HOUR_MS,
  analyzeRace,
  classifyResult,
  computeCalibrationEffect,
  findImplausibility,
  getRaceStartMs,
  measureSplits,
  sumBy,
} from '../../index.js';

const race = buildRace({distanceM: 40_000, elevGainM: 0, elevLossM: 0, type: 'road'});
const startMs = getRaceStartMs(race);
const shortTraining = buildQualifyingActivities(startMs);
const times = {
  prediction: {predictedS: 12_000},
  finishEstimate: {estimatedS: 14_000, highS: 16_000},
};
const listCodes = items => items.map(item => item.code);

/** Analyses the race run as `legs`, each `[kilometres, seconds]`. */
function analyzeLegs(legs, {result: fields, ...inputs} = {}) {
  const track = buildLegTrack(
    startMs,
    legs.map(([distanceKm, durationS]) => ({distanceM: distanceKm * 1000, durationS})),
  );
  const result = {finishS: sumBy(legs, leg => leg[1]), ...fields};
  return analyzeRace({race, result, splits: measureSplits({race, result, track}), ...inputs});
}

describe('limiters', () => {
  it('reports half of the second-half excess for a fast start', () => {
    const {limiters, fade} = analyzeLegs(
      [
        [20, 6000],
        [20, 8400],
      ],
      {activities: shortTraining},
    );
    // Over 4 h the drift is 0.08 × ln 4, so the first half typically takes 47.435% of the time.
    expect(fade.expectedRatio).toBeCloseTo(1.1081, 3);
    expect(limiters).toEqual([{code: 'fastStart', costS: expect.closeTo(876, -1)}]);
  });

  it('blames short training for a late fade only when the training is known', () => {
    const legs = [
      [10, 3400],
      [10, 3000],
      [20, 8000],
    ];
    expect(analyzeLegs(legs, {activities: shortTraining}).limiters).toEqual([
      {code: 'underTraining', costS: expect.closeTo(8000 - 6400 * 1.1081, -1)},
    ]);
    expect(analyzeLegs(legs).limiters).toEqual([]);
  });

  it('compares stops with the entered plan, or else with the usual share', () => {
    const legs = [
      [15, 4500],
      [0, 900],
      [25, 8100],
    ];
    const checkpoints = [{name: 'Bridge', distanceM: 15_200, stopMinutes: 5}];
    const planned = analyzeLegs(legs, {checkpoints});
    expect(planned.limiters).toEqual([{code: 'stops', costS: 600}]);
    expect(planned.stops.longest.name).toBe('Bridge');
    expect(analyzeLegs(legs).limiters).toEqual([{code: 'stops', costS: 900 - 135}]);
  });

  const slowMiddleLegs = [
    [18, 5700],
    [5, 2400],
    [17, 5700],
  ];

  it('names fuelling only with a reported intake below 70% of the plan', () => {
    const listLimiters = reportedGelCount =>
      listCodes(analyzeLegs(slowMiddleLegs, {result: {reportedGelCount}}).limiters);
    // 3 h 50 min at 60 g an hour is 9.2 gels of 25 g.
    expect([6, 7, null].map(listLimiters)).toEqual([['fuelling'], [], []]);
  });

  it('names heat only when the hot part was slower', () => {
    function listLimiters(hotFromS, hotToS, offsetMs = 0) {
      const temperatures = Array.from({length: 47}, (_, index) => ({
        timeMs: startMs + offsetMs + index * 300_000,
        temperatureC: index * 300 >= hotFromS && index * 300 <= hotToS ? 27 : 20,
      }));
      return listCodes(analyzeLegs(slowMiddleLegs, {result: {temperatures}}).limiters);
    }
    expect(listLimiters(5700, 8100)).toEqual(['heat']);
    expect(listLimiters(9000, 13_800)).toEqual([]);
    expect(listLimiters(5700, 8100, 24 * HOUR_MS)).toEqual([]);
  });
});

describe('totals only', () => {
  it('has no finding that needs a recording, and still gives advice', () => {
    const nextRace = {race: buildRace(), predictedS: 30_000};
    const analysis = analyzeRace({race, result: {finishS: 13_200}, times, nextRace});
    expect(analysis).toMatchObject({hasSplits: false, differenceS: 1200, limiters: []});
    for (const name of ['pacing', 'fade', 'terrain', 'stops', 'curve', 'timeCategories']) {
      expect(analysis).not.toHaveProperty(name);
    }
    expect(listCodes(analysis.advice)).toEqual(['buildUp', 'recovery', 'nextRace']);
  });

  it.each([
    [{dnfReason: 'stomach'}, shortTraining, 'stomach'],
    [{dnfReason: 'injury'}, [], 'injury'],
    [{dnfReason: 'exhaustion'}, [], 'exhaustion'],
    [{dnfReason: 'other'}, shortTraining, null],
    [{dnfElapsedS: 7000}, shortTraining, 'fastStart'],
    [{dnfElapsedS: 9000, reportedGelCount: 1}, shortTraining, 'fuelling'],
    [{}, shortTraining, 'underTraining'],
    [{}, [], null],
  ])('explains a DNF with %j', (fields, activities, code) => {
    const analysis = analyzeRace({race, result: {dnfKm: 25, ...fields}, times, activities});
    expect(analysis).toMatchObject({predictedS: 7500, abandon: {code}, recovery: {restDays: 2}});
    expect(analysis.advice.length).toBeGreaterThanOrEqual(2);
  });

  it('compares effort pace with the last race finished before this one', () => {
    const totals = {distanceM: 10_000, elevGainM: 800, elevLossM: 800};
    const results = [
      {race: buildRace({date: '2026-03-01'}), finishS: 30_000},
      {race: buildRace({date: '2026-06-01', ...totals}), finishS: 6000},
      {race: buildRace({date: '2026-07-01'}), dnfKm: 10},
      {race: buildRace({date: '2026-10-01'}), finishS: 30_000},
    ];
    expect(analyzeRace({race, result: {finishS: 13_200}, results}).comparison).toEqual({
      race: results[1].race,
      effortPaceSPerKm: 300,
      deltaVsPrevPct: expect.closeTo(10),
      expectedDeltaPct: expect.closeTo(4.247),
    });
  });
});

it('classifies a result against the estimate and its range', () => {
  const finishTimesS = [13_500, 13_600, 14_400, 14_500, 16_001, null];
  expect(finishTimesS.map(finishS => classifyResult({finishS}, times)).join()).toBe(
    'faster,onTarget,onTarget,inRange,slower,dnf',
  );
});

it('reports the effect of a result on the next race of its terrain class', () => {
  const [mountainRace, flatRace] = [
    {date: '2026-09-20'},
    {...race, id: 'flat', date: '2026-10-01'},
  ].map(buildRace);
  // The 10 km reference of 3,000 s predicts 3,000 × 4^1.06 = 13,041 s.
  const effect = computeCalibrationEffect({
    race,
    races: [race, mountainRace, flatRace],
    results: [{race, finishS: 14_345}],
    activities: shortTraining,
    nowMs: startMs + 24 * HOUR_MS,
  });
  expect(effect).toMatchObject({
    nextRace: flatRace,
    before: {
      factor: 1,
      rangePct: 12,
      nextPredictedS: 13_041,
    },
    after: {
      factor: expect.closeTo(1.03, 4),
      rangePct: 10,
      nextPredictedS: 13_432,
    },
  });
  // A result of yesterday at the same length weighs as much as the training.
  const expectedS = Math.sqrt(effect.before.nextEstimatedS * 14_345);
  expect(effect.after.nextEstimatedS / expectedS).toBeCloseTo(1, 3);
});

describe('result entry', () => {
  it.each([
    [{finishS: 225}, {}, 'tooFast'],
    [{finishS: 34 * 3600}, {}, 'tooSlow'],
    [{finishS: 7500}, {}, null],
    [{finishS: 7500}, times, 'tooFast'],
    [{finishS: 29_000}, times, 'tooSlow'],
    [{finishS: 18_000}, times, null],
    [{dnfKm: 10, dnfElapsedS: 3000}, times, null],
    [{dnfKm: 10, dnfElapsedS: 50}, times, 'tooFast'],
    [{dnfKm: 10}, times, null],
  ])('checks the plausibility of %j', (result, raceTimes, expected) => {
    expect(findImplausibility({race, result, times: raceTimes})).toBe(expected);
  });
});
