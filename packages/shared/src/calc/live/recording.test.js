import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {createRandom} from '../../../../../dev/seed/random.js';
import {
  INITIAL_ODOMETER,
  METRES_PER_DEGREE,
  advanceOdometer,
  createFixFilter,
} from '../../index.js';

const listSteps = (count, getValue) => Array.from({length: count}, (_, index) => getValue(index));

/** Filters fixes 5 s apart, each a distance north in metres or an object with `northM`, and totals them. */
function recordFixes(entries) {
  const filterFix = createFixFilter();
  const accepted = entries.flatMap((entry, index) => {
    const fields = typeof entry === 'number' ? {northM: entry} : entry;
    const lat = fields.northM / METRES_PER_DEGREE;
    return filterFix({
      lat,
      lon: 0,
      elevationM: null,
      accuracyM: 8,
      timeMs: index * 5000,
      ...fields,
    });
  });
  return {...accepted.reduce(advanceOdometer, INITIAL_ODOMETER), accepted};
}

describe('fix filter', () => {
  test('discards a distant first fix, not the later ones', () => {
    const {accepted, distanceM} = recordFixes([-2000, ...listSteps(21, index => index * 15)]);
    expect(accepted).toHaveLength(21);
    expect(distanceM).toBeCloseTo(300);
  });

  test('recovers from a first fix that is repeated, without counting the jump', () => {
    const {accepted, distanceM} = recordFixes([
      -2000,
      -2000,
      ...listSteps(21, index => index * 15),
    ]);
    expect(accepted.filter(fix => fix.isSegmentStart).map(fix => fix.northM)).toEqual([-2000, 0]);
    expect(distanceM).toBeCloseTo(300);
  });

  test('rejects any pattern of short outlier bursts', () => {
    const burstLengths = fc.array(fc.integer({min: 0, max: 5}), {minLength: 1, maxLength: 30});
    fc.assert(
      fc.property(burstLengths, lengths => {
        const entries = [0, 15];
        for (const length of lengths) {
          entries.push(...Array(length).fill(-5000));
          entries.push(entries.length * 15);
        }
        const {accepted, distanceM} = recordFixes(entries);
        expect(accepted.map(fix => fix.northM)).toEqual(entries.filter(northM => northM >= 0));
        expect(distanceM).toBeCloseTo(entries.at(-1));
      }),
    );
  });

  test('does not trust a single fix after a gap', () => {
    const afterGap = [9000, 4000, 4015].map((northM, index) => ({
      northM,
      timeMs: 1.8e6 + index * 5000,
    }));
    expect(recordFixes([0, 15, ...afterGap]).distanceM).toBeCloseTo(4015);
  });

  test.each([{accuracyM: 65}, {accuracyM: -1}, {lat: NaN}, {lon: 200}, {timeMs: 0}])(
    'rejects %o',
    fields => {
      const {accepted} = recordFixes([0, 15, {northM: 30, ...fields}, 45]);
      expect(accepted.map(fix => fix.northM)).toEqual([0, 15, 45]);
    },
  );

  test.each([
    [1000, 12],
    [4950, 60],
  ])('keeps one fix per 5 s of 60 that are %i ms apart', (intervalMs, expectedCount) => {
    const entries = listSteps(60, index => ({northM: index, timeMs: index * intervalMs}));
    expect(recordFixes(entries).accepted).toHaveLength(expectedCount);
  });
});

describe('odometer', () => {
  test('adds almost nothing during an hour of drift at an aid station', () => {
    const random = createRandom(1);
    const entries = listSteps(720, () => ({
      northM: 9 * random(),
      elevationM: 1000 + 20 * random(),
    }));
    const {distanceM, elevGainM} = recordFixes(entries);
    expect(distanceM).toBeLessThan(10);
    expect(elevGainM).toBe(0);
  });

  test('measures a climb that is slower than the drift, and not the noise of the descent', () => {
    const random = createRandom(2);
    const entries = listSteps(1001, index => ({
      northM: 2 * index,
      elevationM: 1250 - Math.abs(index - 500) / 2 + 6 * (random() - 0.5),
    }));
    const {distanceM, elevGainM} = recordFixes(entries);
    expect(distanceM).toBeCloseTo(2000);
    expect(Math.abs(elevGainM - 250)).toBeLessThan(10);
  });
});
