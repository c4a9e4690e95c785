import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {buildHillCourse, buildMeridianCourse} from '../../../../../test/builders/meridianCourse.js';
import {createRaceProfile, listMainClimbs, listSplitDistances} from '../../index.js';

const hill = buildHillCourse();
const approximateFields = fields =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, expect.closeTo(value, 3)]),
  );

describe('createRaceProfile', () => {
  test('follows the course', () => {
    const profile = createRaceProfile(hill, hill);
    expect(profile).toMatchObject(
      approximateFields({effortKm: 15, minElevationM: 500, maxElevationM: 900}),
    );
    expect(profile.getPointAt(2000)).toMatchObject(
      approximateFields({gainM: 200, lossM: 0, elevationM: 700, gradePct: 20, effortShare: 4 / 15}),
    );
    expect(profile.getPointAt(7000)).toMatchObject(
      approximateFields({gainM: 400, lossM: 200, gradePct: -10, effortShare: 11.5 / 15}),
    );
  });

  test('scales to overwritten totals and keeps the real elevation', () => {
    const profile = createRaceProfile({distanceM: 11_000, elevGainM: 600, elevLossM: 800}, hill);
    expect(profile.getPointAt(2200)).toMatchObject(
      approximateFields({gainM: 300, lossM: 0, elevationM: 700, effortShare: 5.2 / 19}),
    );
  });

  test('spreads evenly without a course, and over a course without any climb', () => {
    const race = {distanceM: 20_000, elevGainM: 1000, elevLossM: 400, startLat: 46, startLon: 7};
    const expected = approximateFields({gainM: 250, lossM: 100, effortShare: 0.25});
    expect(createRaceProfile(race, null).getPointAt(5000)).toMatchObject({
      ...expected,
      elevationM: null,
      lat: 46,
      lon: 7,
    });
    const levelCourse = buildMeridianCourse([
      [0, 10],
      [20_000, 10],
    ]);
    expect(createRaceProfile(race, levelCourse).getPointAt(5000)).toMatchObject(expected);
  });

  test('the effort share rises from 0 to 1 on any course with any totals', () => {
    const races = fc.record({
      distanceM: fc.integer({min: 1000, max: 400_000}),
      elevGainM: fc.nat(15_000),
      elevLossM: fc.nat(15_000),
    });
    fc.assert(
      fc.property(
        races,
        fc.array(fc.integer({min: 100, max: 300}), {minLength: 2}),
        (race, elevationsM) => {
          const course = buildMeridianCourse(
            elevationsM.map((elevationM, index) => [333 * index, elevationM]),
          );
          const {getEffortShare} = createRaceProfile(race, course);
          const shares = Array.from({length: 200}, (_, index) =>
            getEffortShare((race.distanceM * index) / 199),
          );
          expect([getEffortShare(-1), getEffortShare(race.distanceM + 1)]).toEqual([0, 1]);
          expect(shares.every((share, index) => index === 0 || share > shares[index - 1])).toBe(
            true,
          );
        },
      ),
    );
  });
});

test.each([
  [3000, 'km', [1000, 2000, 3000]],
  [2195, 'km', [1000, 2000, 2195]],
  [2000.0001, 'km', [1000, 2000.0001]],
  [1000, 'mi', [1000]],
  [3219, 'mi', [1609.344, 3219]],
])('the splits of %d m in %s', (distanceM, units, expected) => {
  expect(listSplitDistances(distanceM, units)).toEqual(expected);
});

describe('listMainClimbs', () => {
  function listClimbs(knots) {
    const course = buildMeridianCourse(knots);
    const roundToHundred = value => Math.round(value / 100) * 100;
    return listMainClimbs(course, createRaceProfile(course, course)).map(({fromM, toM, gainM}) =>
      [fromM, toM, gainM].map(roundToHundred),
    );
  }

  test('leaves out a gentle approach and runs through a short dip', () => {
    expect(
      listClimbs([
        [0, 450],
        [5000, 500],
        [8000, 950],
        [8300, 930],
        [12_000, 1500],
      ]),
    ).toEqual([[5000, 12_000, 1000]]);
  });

  test('a long plateau separates two climbs, and a bump beside them is none', () => {
    expect(
      listClimbs([
        [0, 100],
        [5000, 600],
        [15_000, 600],
        [19_000, 1000],
        [23_000, 600],
        [23_400, 660],
      ]),
    ).toEqual([
      [0, 5000, 500],
      [15_000, 19_000, 400],
    ]);
  });

  test('a flat course has none', () => {
    expect(
      listClimbs([
        [0, 30],
        [300, 50],
        [20_000, 90],
      ]),
    ).toEqual([]);
  });
});

test('160.94 km are 100 mile splits, without a second row that reads 100', () => {
  expect(listSplitDistances(160_940, 'mi')).toHaveLength(100);
});
