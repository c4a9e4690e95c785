import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {buildWeeklyLog, createLogBuilder} from '../../../../../test/builders/trainingLog.js';
import {buildTrendLayout} from '../charts/index.js';
import {DAY_MS, roundToMultiple, sumBy} from '../core/index.js';
import {buildEstimateTrend, computeRaceTimes, explainFinishEstimate} from './index.js';

const nowMs = Date.parse('2026-08-01T12:00:00Z');
const {buildRun, buildCourse, buildFinish} = createLogBuilder(nowMs);
const log = buildWeeklyLog(nowMs, 60);
const race = buildCourse(50, 2500, {ageDays: -60});

const buildInputs = ({extra = [], ...inputs} = {}) => ({
  race,
  activities: [...log, ...extra],
  results: [],
  nowMs,
  ...inputs,
});
const getShownS = inputs => roundToMultiple(computeRaceTimes(inputs).finishEstimate.estimatedS, 60);

describe('explainFinishEstimate', () => {
  test('divides the time into pace, distance, climbing, fatigue and conditions', () => {
    const {steps} = explainFinishEstimate({
      race: {...race, ground: 'runnable'},
      results: [buildFinish(10, 10, 0, 3000, {type: 'road'})],
      nowMs,
    });
    // In minutes: 5 × 50 = 250; 50 × 5^1.1 = 293.7; 50 × 6.5625^1.1 × 1.03 × exp(0.8 × 0.0381) = 420.6;
    // × (420.6 / 120)^0.15 = 507.6; × 0.93 = 472.1.
    expect(steps.map(({name, durationS}) => `${name} ${durationS / 60}`)).toEqual([
      'pace 250',
      'distance 44',
      'climbing 127',
      'fatigue 87',
      'ground -36',
    ]);
  });

  test('the parts sum to the time on screen', () => {
    const courseArbitrary = fc.tuple(fc.integer({min: 1, max: 400}), fc.nat(9000), fc.nat(40));
    const inputs = buildInputs({results: [buildFinish(40, 30, 900, 14_000)]});
    fc.assert(
      fc.property(courseArbitrary, ([distanceKm, gainM, expectedHighC]) => {
        const raceInputs = {...inputs, race: buildCourse(distanceKm, gainM, {expectedHighC})};
        const {steps} = explainFinishEstimate(raceInputs);
        expect(sumBy(steps, step => step.durationS)).toBe(getShownS(raceInputs));
      }),
    );
  });

  test('lists the best runs, and what each result adds or takes off', () => {
    const fastRun = buildRun(100.5, 10, 2600);
    const results = [buildFinish(300, 21, 0, 5400), buildFinish(30, 48, 2400, 36_000)];
    const inputs = buildInputs({extra: [fastRun]});
    const {runCount, bestRuns, finishes} = explainFinishEstimate({...inputs, results});
    // 0.7 × √78 = 6.2
    expect([runCount, bestRuns.length, bestRuns[0].activity.id]).toEqual([78, 7, fastRun.id]);
    expect(finishes.map(finish => [finish.finishS, Math.sign(finish.effectS)])).toEqual([
      [36_000, 1],
      [5400, -1],
    ]);
    const expectedS = getShownS({...inputs, results}) - getShownS(inputs);
    expect(Math.abs(sumBy(finishes, finish => finish.effectS) - expectedS)).toBeLessThanOrEqual(60);
  });

  test('lists what was set aside, and what the runner confirmed', () => {
    const extra = [
      buildRun(1, 54, 10_800),
      buildRun(3, 10, 1200),
      buildRun(5, 4, 20_000),
      buildRun(7, 10, 2000, {isConfirmed: true}),
      buildRun(8, 10, 1200, {isExcluded: true}),
    ];
    const {doubtfulRuns} = explainFinishEstimate(buildInputs({extra}));
    expect(doubtfulRuns.map(run => run.cause).join()).toBe('outlier,tooFast,tooSlow,confirmed');
  });

  test.each([
    ['the weekly long run', {}, 20_000],
    ['a ride that was set aside', {extra: [buildRun(1, 54, 10_800)]}, 20_000],
    ['a long run two years ago', {extra: [buildRun(700, 40, 16_000)]}, undefined],
    ['a DNF', {results: [{...buildFinish(900, 160, 0, null), dnfKm: 30}]}, 30_000],
    ['a finish', {results: [buildFinish(900, 42, 0, 15_000)]}, undefined],
  ])('compares the race with the longest effort, given %s', (_, inputs, expectedM) => {
    expect(explainFinishEstimate(buildInputs(inputs)).exceededEffort?.distanceM).toBe(expectedM);
  });
});

describe('buildEstimateTrend', () => {
  test('has for each week the time that the app would have shown then', () => {
    const results = [buildFinish(45, 48, 2400, 36_000)];
    const inputs = buildInputs({extra: [buildRun(80.5, 10, 2600)], results});
    const {weeks} = buildEstimateTrend(inputs);
    expect(weeks).toHaveLength(27);
    weeks.forEach((week, index) => {
      const ageDays = 7 * (26 - index);
      const asOfMs = nowMs - ageDays * DAY_MS;
      const estimatedS = getShownS({
        ...inputs,
        results: ageDays > 45 ? [] : results,
        nowMs: asOfMs,
      });
      expect(week).toEqual({asOfMs, estimatedS});
    });
  });

  const fastRun = buildRun(3, 10, 2600);
  const oldFastRun = buildRun(183, 10, 2200);
  const result = buildFinish(1, 48, 2400, 40_000);
  const buildEasyRuns = ageDaysList => ageDaysList.map(ageDays => buildRun(ageDays, 10, 3900));

  test.each([
    [{kind: 'run', activity: {id: fastRun.id}}, -1, {extra: [fastRun]}],
    [{kind: 'result', race: result.race}, 1, {extra: [fastRun], results: [result]}],
    [{kind: 'expired', activity: {id: oldFastRun.id}}, 1, {extra: [oldFastRun]}],
    [{kind: 'climbing'}, -1, {extra: [buildRun(1, 30, 30_000, {gainM: 3000})]}],
    [{kind: 'ageing'}, 1, {activities: log.slice(3, 60)}],
    [
      {kind: 'moreRuns'},
      1,
      {
        activities: [
          buildRun(9, 10, 3000),
          buildRun(10, 10, 3100),
          ...buildEasyRuns([11, 1, 2, 3]),
        ],
      },
    ],
  ])('names the cause %j', (expected, expectedSign, inputs) => {
    const {latestChange} = buildEstimateTrend(buildInputs(inputs));
    expect(latestChange).toMatchObject({...expected, asOfMs: nowMs});
    expect(Math.sign(latestChange.differenceS)).toBe(expectedSign);
  });

  test('begins with the first evidence, and finds a change of an earlier week', () => {
    const results = [buildFinish(30, 50, 2500, 30_000), buildFinish(16, 50, 2500, 27_000)];
    const {weeks, latestChange} = buildEstimateTrend({race, results, nowMs});
    expect([weeks.length, weeks[0].estimatedS]).toEqual([5, 30_000]);
    expect(latestChange).toMatchObject({kind: 'result', asOfMs: nowMs - 14 * DAY_MS});
    expect(buildEstimateTrend({race, results: [results[0]], nowMs}).latestChange).toBeNull();
    expect(buildEstimateTrend({race, nowMs})).toEqual({weeks: [], latestChange: null});
  });

  test('is drawn across weeks without an estimate, with round ticks', () => {
    const weeks = [36_000, null, 32_400].map((estimatedS, asOfMs) => ({asOfMs, estimatedS}));
    const {linePath, ticks} = buildTrendLayout({weeks, width: 220, height: 140});
    expect(linePath).toBe('M10 20L210 120');
    expect(ticks.map(tick => tick.timeS)).toEqual([32_400, 34_200, 36_000]);
  });
});
