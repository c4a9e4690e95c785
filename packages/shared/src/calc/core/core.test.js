import fc from 'fast-check';
import {afterEach, describe, expect, test, vi} from 'vitest';
import * as core from './index.js';

afterEach(() => vi.unstubAllEnvs());

describe('effort', () => {
  test('adds gain per 100 m and loss per 400 m; a missing loss equals the gain', () => {
    expect(core.computeEffortKm({distanceM: 50_000, elevGainM: 3000, elevLossM: 2000})).toBe(85);
    expect(core.computeEffortKm({distanceM: 10_000, elevGainM: 400})).toBe(15);
  });

  test.each([
    [42_200, 200, 'flat'],
    [50_000, 999, 'flat'],
    [50_000, 1000, 'mountain'],
  ])('%d m with %d m of gain is %s', (distanceM, elevGainM, expected) => {
    expect(core.classifyTerrain({distanceM, elevGainM})).toBe(expected);
  });
});

test('distance is correct along a meridian and across the antimeridian', () => {
  expect(core.computeDistanceM(45, 6, 45.02, 6)).toBeCloseTo(2224, 0);
  expect(core.computeDistanceM(0, 179.99, 0, -179.99)).toBeCloseTo(2224, 0);
});

test('interpolation is linear inside the series and constant outside', () => {
  const values = [-5, 5, 10, 20, 99].map(x => core.interpolateSeries([0, 10, 30], [1, 3, 7], x));
  expect(values).toEqual([1, 2, 3, 5, 7]);
  expect(core.computeMedian([10, 9, 1, 100])).toBe(9.5);
});

describe('typed numbers', () => {
  test.each([
    ['42.2', 42.2],
    [' 42,2 ', 42.2],
    ['42,195', 42.195],
    ['3\u202f000', 3000],
    ['４２', 42],
    ['−6,5', -6.5],
    ['+3000', 3000],
    ['\u202a42.2\u202c', 42.2],
    ['\u0664\u0662\u066b\u06f5', 42.5],
  ])('parseDecimal(%j) is %d', (text, value) => {
    expect(core.parseDecimal(text)).toEqual({value});
  });

  test.each(['', '1e3', '0x10', '4 2', '1,2,3', 'Infinity'])(
    'parseDecimal(%j) is refused',
    text => {
      expect(core.parseDecimal(text)).toEqual({errorCode: 'notNumber'});
    },
  );

  test('a whole number survives the digit grouping of any locale', () => {
    fc.assert(
      fc.property(
        fc.nat(9_999_999),
        fc.constantFrom('en-US', 'fr-FR', 'de-DE', 'de-CH'),
        (value, locale) => {
          expect(core.parseWholeNumber(value.toLocaleString(locale))).toEqual({value});
        },
      ),
    );
    expect(core.parseWholeNumber('12,5')).toEqual({errorCode: 'notWholeNumber'});
  });
});

describe('dates', () => {
  test('an instant belongs to the local day', () => {
    vi.stubEnv('TZ', 'Australia/Sydney');
    expect(core.getLocalDate('2026-03-31T20:00:00Z')).toBe('2026-04-01');
  });

  test('weeks start on Monday', () => {
    expect(core.getWeekStartDate('2027-01-03')).toBe('2026-12-28');
    expect(core.countCalendarDays('2028-02-28', '2028-03-01')).toBe(2);
  });

  test('race-local time agrees with the named zone across a daylight-saving change', () => {
    const changeMs = Date.parse('2026-10-25T01:00:00Z');
    const race = {
      utcOffsets: [
        {fromMs: 0, offsetMinutes: 120},
        {fromMs: changeMs, offsetMinutes: 60},
      ],
    };
    vi.stubEnv('TZ', 'Europe/Paris');
    fc.assert(
      fc.property(fc.integer({min: -300, max: 300}), minutes => {
        const timeMs = changeMs + minutes * 60_000;
        const {date, time} = core.getRaceWallClock(race, timeMs);
        expect(`${date} ${time}:00`).toBe(
          new Date(timeMs).toLocaleString('sv', {timeZone: 'Europe/Paris'}),
        );
        expect(core.getRaceTimeMs(race, date, time)).toBe(new Date(`${date}T${time}`).getTime());
      }),
    );
  });
});
