import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {communityTimeSchema} from '../../schemas/ranking.js';
import {buildRaceKey, computeStanding, isPossibleTime, planHistogram} from './index.js';

describe('buildRaceKey', () => {
  test.each([
    ['Sierre-Zinal', 'sierrezinal:2026'],
    ['  SIERRE – ZINAL 2026!', 'sierrezinal:2026'],
    ['2026 Sierre Zinal (2026)', 'sierrezinal:2026'],
    ['Sierre-Zinal ’26 ⛰️', 'sierrezinal:2026'],
    ['U.T.M.B.® 2026', 'utmb:2026'],
    ['UTMB™2026', 'utmb:2026'],
    ['L’Échappée Belle', 'lechappeebelle:2026'],
    ["l'e\u0301chappe\u0301e belle", 'lechappeebelle:2026'],
    ['Großglockner 57 K', 'grossglockner57k:2026'],
    ['Tromsø Skyrace', 'tromsoskyrace:2026'],
    ['İZNİK Ultra', 'iznikultra:2026'],
    ['Vertical 2000', 'vertical2000:2026'],
    ['富士登山競走', '富士登山競走:2026'],
    ['2026', null],
    ['🏃 !', null],
  ])('%j gives %j', (name, expectedKey) => {
    expect(buildRaceKey(name, '2026-08-08')).toBe(expectedKey);
  });

  test.each(['', ' Skyrace', ' Mountain Run', ' Leadville', ' Istria', ' Run'])(
    'the spelling of a unit before %j does not matter',
    suffix => {
      const listKeys = units => [
        ...new Set(units.map(unit => buildRaceKey(`Test Trail 50${unit}${suffix}`, '2026-08-08'))),
      ];
      const kilometreKeys = listKeys(['K', ' km', 'kms', ' Kilometres', '-kilometer']);
      const mileKeys = listKeys(['M', ' mi', ' Mile', ' miles', '-Miler']);
      expect([kilometreKeys.length, mileKeys.length]).toEqual([1, 1]);
      expect(kilometreKeys).not.toEqual(mileKeys);
    },
  );

  test('a key is valid for the server and unchanged by an added year or punctuation', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary', maxLength: 30}), name => {
        const key = buildRaceKey(name, '2026-08-08');
        if (key) expect(communityTimeSchema.shape.raceKey.parse(key)).toBe(key);
        expect(buildRaceKey(`« ${name} », 2026`, '2026-01-01')).toBe(key);
      }),
      {numRuns: 500},
    );
  });
});

test.each([
  ['parkrun:2026', 1, false],
  ['town kilometre:2026', 131, true],
  ['valencia 10k:2026', 26 * 60 + 24, true],
  ['test trail 50 km:2026', 2 * 3600, false],
  ['spartanion 100 miles:2026', 10 * 3600 + 51 * 60, true],
  ['spartanion 100 miles:2026', 7 * 3600, false],
  ['city 21 100 km:2026', 3600, true],
  ['hill 5k 200 m:2026', 29 * 60, true],
])('isPossibleTime for %s in %i s is %s', (raceKey, finishS, expected) => {
  expect(isPossibleTime({raceKey, finishS})).toBe(expected);
});

describe('computeStanding', () => {
  test.each([
    ['uploaded', [101, 25, 75, true], {position: 26, runnerCount: 101, slowerPct: 75}],
    ['not uploaded', [100, 25, 75, false], {position: 26, runnerCount: 101, slowerPct: 75}],
    ['tied', [4, 1, 1, true], {position: 2, runnerCount: 4, slowerPct: 33}],
    ['the only time', [1, 0, 0, true], {position: 1, runnerCount: 1, slowerPct: null}],
    ['awaiting correction', [3, 3, 0, true], {position: 4, runnerCount: 4, slowerPct: 0}],
  ])('%s', (name, [totalCount, fasterCount, slowerCount, isUploaded], expected) => {
    expect(computeStanding({totalCount, fasterCount, slowerCount, isUploaded})).toEqual({
      ...expected,
      isCounted: expected.runnerCount === totalCount,
    });
  });
});

describe('planHistogram', () => {
  test('marathon times from 2:20 to 6:10 get 15-minute bins from 2:15', () => {
    expect(planHistogram(8400, 22_200)).toEqual({fromS: 8100, binWidthS: 900, binCount: 16});
  });

  test('at most 20 bins cover any range of valid times', () => {
    const timeArbitrary = fc.integer({min: 1, max: communityTimeSchema.shape.finishS.maxValue});
    fc.assert(
      fc.property(timeArbitrary, timeArbitrary, (...timesS) => {
        const [lowS, highS] = [Math.min(...timesS), Math.max(...timesS)];
        const {fromS, binWidthS, binCount} = planHistogram(lowS, highS);
        expect(binCount).toBeLessThanOrEqual(20);
        expect(fromS).toBeLessThanOrEqual(lowS);
        expect(fromS + binCount * binWidthS).toBeGreaterThan(highS);
      }),
    );
  });
});
