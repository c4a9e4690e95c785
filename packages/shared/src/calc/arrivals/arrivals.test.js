import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {HOUR_S} from '../core/index.js';
import {computeTimeShare, predictArrival, projectArrivals} from './index.js';
import {GOAL_TARGET_SD, computeEstimateSd} from './predictArrival.js';

describe('computeTimeShare', () => {
  test('is even up to one hour, and drifts with the logarithm of longer times', () => {
    expect(computeTimeShare({effortShare: 0.5, finishS: 3000})).toBe(0.5);
    // 0.5 − 0.08 × ln 40 × 0.25 × (1 − 0.6 × 0.125)
    expect(computeTimeShare({effortShare: 0.5, finishS: 144_000})).toBeCloseTo(0.431756, 6);
  });

  test('rises from 0 to 1', () => {
    fc.assert(
      fc.property(fc.integer({min: 60, max: 4_000_000}), finishS => {
        const shares = Array.from({length: 101}, (_, index) =>
          computeTimeShare({effortShare: index / 100, finishS}),
        );
        expect([shares[0], shares[100]]).toEqual([0, 1]);
        expect(shares.slice(1).every((share, index) => share > shares[index])).toBe(true);
      }),
    );
  });
});

describe('predictArrival', () => {
  test('before the start, the window at the finish is the range of the estimate', () => {
    const targetSd = computeEstimateSd({estimatedS: 36_000, lowS: 31_000, highS: 44_000});
    expect(predictArrival({passages: [], targetS: 36_000, effortShare: 1, targetSd})).toMatchObject(
      {
        arrivalS: 36_000,
        earlyS: expect.closeTo(31_000),
        lateS: expect.closeTo(44_000),
      },
    );
  });

  test('weighs the pace so far against the target', () => {
    // At half way the pace has the weight 0.5 / 0.525; a race under an hour has an even pace.
    const passages = [{effortShare: 0.5, elapsedS: 1500}];
    expect(predictArrival({passages, targetS: 2500, effortShare: 1}).arrivalS).toBeCloseTo(
      1500 + 1250 * 1.2 ** (20 / 21),
    );
  });

  test('gives finite, ordered times that are not before the last passage', () => {
    const shares = fc.double({min: 0, max: 1, noNaN: true});
    const times = fc.integer({min: 300, max: 200 * HOUR_S});
    fc.assert(
      fc.property(shares, fc.nat(200 * HOUR_S), shares, times, (from, elapsedS, to, targetS) => {
        const passages = [{effortShare: from, elapsedS}];
        const result = predictArrival({passages, targetS, effortShare: to});
        const timesS = [
          elapsedS,
          result.crewDeadlineS,
          result.earlyS,
          result.arrivalS,
          result.lateS,
        ];
        expect(timesS.every(Number.isFinite)).toBe(true);
        expect(timesS).toEqual([...timesS].sort((left, right) => left - right));
      }),
    );
  });
});

describe('projectArrivals', () => {
  const target = {baseS: 3000, targetSd: GOAL_TARGET_SD};
  const legs = [
    {effortShare: 0.25, usualStopS: 0, extraStopS: 600},
    {effortShare: 0.5, usualStopS: 0, extraStopS: 0},
    {effortShare: 1, usualStopS: 0, extraStopS: 0},
  ];

  test.each([
    ['before the start', [], [750, 2100, 3600]],
    ['during the stop', [{legIndex: 0, arrivalS: 750}], [undefined, 2100, 3600]],
    [
      'after a short stop',
      [{legIndex: 0, arrivalS: 750, departureS: 850}],
      [undefined, 1600, 3100],
    ],
    ['after an unrecorded stop', [{legIndex: 1, arrivalS: 2100}], [undefined, undefined, 3600]],
  ])('an extra stop is no loss of pace %s', (_, passages, expected) => {
    const windows = projectArrivals({target, legs, passages});
    expect(windows.map(arrivalWindow => arrivalWindow?.arrivalS)).toEqual(expected);
  });

  test('assumes no stop for which there was no time', () => {
    const passages = [{legIndex: 1, arrivalS: 1100}];
    expect(projectArrivals({target, legs, passages})[2].arrivalS).toBeGreaterThan(2200);
  });
});
