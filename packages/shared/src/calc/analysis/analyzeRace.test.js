import {describe, expect, it} from 'vitest';
import {
  buildActivity,
  buildQualifyingActivities,
  buildRace,
} from '../../../../../test/builders/records.js';
import {buildCheckpoints, planStart} from '../../../../../test/builders/startPlan.js';
import {buildLegTrack} from '../../../../../test/builders/tracks.js';
import {
  HOUR_MS,
  analyzeRace,
  compareWithTarget,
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
const startPlan = planStart({race, estimatedS: 14_000, predictedS: 12_000});
const fullTraining = [
  ...shortTraining,
  buildActivity({distanceM: 42_000, movingTimeS: 15_000, startAt: '2026-08-01T07:00:00.000Z'}),
];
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
    expect(limiters).toMatchObject([{code: 'fastStart', costS: expect.closeTo(876, -1)}]);
  });

  it('blames short training for a late fade only when the training is known', () => {
    const legs = [
      [10, 3400],
      [10, 3000],
      [20, 8000],
    ];
    expect(analyzeLegs(legs, {activities: shortTraining}).limiters).toMatchObject([
      {code: 'underTraining', costS: expect.closeTo(8000 - 6400 * 1.1081, -1)},
    ]);
    expect(analyzeLegs(legs).limiters).toEqual([]);
  });

  it('does not take the slowing before a stated injury for a fast start', () => {
    const legs = [
      [20, 6000],
      [5, 4000],
    ];
    const listLimiters = dnfReason =>
      listCodes(analyzeLegs(legs, {result: {finishS: null, dnfKm: 25, dnfReason}}).limiters);
    expect([null, 'injury'].map(listLimiters)).toEqual([['fastStart'], []]);
  });

  it('compares stops with the entered plan, or else with the usual share', () => {
    const legs = [
      [15, 4500],
      [0, 900],
      [25, 8100],
    ];
    const checkpoints = buildCheckpoints([['Bridge', 15.2, 5]]);
    const planned = analyzeLegs(legs, {checkpoints, startPlan: planStart({race, checkpoints})});
    expect(planned.limiters).toMatchObject([{code: 'stops', costS: 600}]);
    expect(planned.stops.longest.distanceM).toBe(15_200);
    expect(analyzeLegs(legs).limiters).toMatchObject([{code: 'stops', costS: 900}]);
    // Over 10 h the usual share is 2%, or 720 s, and stops are a limiter from 1,080 s.
    const listLimiters = stopS =>
      analyzeLegs([
        [20, 16_400],
        [0, stopS],
        [20, 19_600 - stopS],
      ]).limiters;
    expect([1000, 1200].map(listLimiters)).toMatchObject([
      [],
      [{code: 'stops', costS: expect.closeTo(480, -2)}],
    ]);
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
    const analysis = analyzeRace({race, result: {finishS: 13_200}, startPlan, nextRace});
    expect(analysis).toMatchObject({hasSplits: false, differenceS: -780, limiters: []});
    for (const name of ['pacing', 'fade', 'terrain', 'stops', 'curve', 'timeCategories']) {
      expect(analysis).not.toHaveProperty(name);
    }
    expect(listCodes(analysis.advice)).toEqual(['buildUp', 'recovery', 'nextRace']);
  });

  // The estimate has the runner at 25 km after about 8,450 s.
  it.each([
    [{dnfReason: 'stomach'}, shortTraining, 'stomach', 'stated'],
    [{dnfReason: 'injury'}, fullTraining, 'injury', 'stated'],
    [{dnfElapsedS: 7000}, shortTraining, 'fastStart', 'likely'],
    [{dnfElapsedS: 8200}, fullTraining, 'fastStart', 'possible'],
    [{dnfElapsedS: 9000, reportedGelCount: 1}, shortTraining, 'fuelling', 'likely'],
    [{dnfElapsedS: 11_550}, fullTraining, 'exhaustion', 'likely'],
    [{dnfElapsedS: 11_550, dnfReason: 'other'}, fullTraining, 'exhaustion', 'likely'],
    [{}, shortTraining, 'underTraining', 'likely'],
    [{dnfElapsedS: 8450}, fullTraining, 'injury', 'common'],
    [{}, [], 'injury', 'common'],
  ])(
    'explains a DNF with %j, and advises on that first',
    (fields, activities, code, confidence) => {
      const analysis = analyzeRace({race, result: {dnfKm: 25, ...fields}, startPlan, activities});
      expect(analysis).toMatchObject({abandon: {code, confidence}, recovery: {restDays: 2}});
      expect(analysis.advice[0].code).toBe(code);
      expect(analysis.advice.length).toBeGreaterThanOrEqual(2);
    },
  );

  it.each([
    [4000, ['underTraining', 'fastStart']],
    [16_000, ['fastStart', 'buildUp']],
  ])('ranks a longest run of %i m against the splits of a DNF', (distanceM, codes) => {
    const activities = shortTraining.map(activity => ({...activity, distanceM}));
    const {advice} = analyzeLegs(
      [
        [12, 3600],
        [12, 6000],
      ],
      {result: {finishS: null, dnfKm: 24}, activities},
    );
    expect(listCodes(advice).slice(0, 2)).toEqual(codes);
  });

  it('does not blame a DNF within 90 minutes on fuelling', () => {
    const result = {dnfKm: 6, dnfElapsedS: 2400, reportedGelCount: 0};
    expect(analyzeRace({race, result}).abandon.confidence).toBe('common');
  });

  it('takes long stops as only a weak sign of what ended a race', () => {
    const legs = [
      [12, 3600],
      [0, 900],
      [12, 3600],
    ];
    expect(analyzeLegs(legs, {result: {finishS: null, dnfKm: 24}}).abandon).toMatchObject({
      code: 'stops',
      confidence: 'possible',
    });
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

it('compares a finish with the goal, and without one with the estimate to the minute', () => {
  const goalPlan = planStart({race, goalS: 12_600, estimatedS: 14_000});
  expect(compareWithTarget({finishS: 12_620}, goalPlan)).toEqual({
    verdict: 'behind',
    targetKind: 'goal',
    targetS: 12_600,
    differenceS: 20,
  });
  const verdicts = [13_900, 14_010, 14_100, null].map(
    finishS => compareWithTarget({finishS}, startPlan).verdict,
  );
  expect(verdicts).toEqual(['ahead', 'level', 'behind', 'dnf']);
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
    [{finishS: 6300}, {}, 'tooFast'],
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
