import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {generateCourse} from '../../../../../dev/seed/generateCourse.js';
import {buildGpx} from '../../../../../test/builders/gpx.js';
import {buildMeridianCourse, getMeridianLat} from '../../../../../test/builders/meridianCourse.js';
import {
  buildCourse,
  computeDistanceM,
  createRaceProfile,
  decodeCourse,
  decodeLine,
  encodeCourse,
  encodeLine,
  parseCourse,
} from '../../index.js';

const buildSteppedCourse = (elevationsM, stepM = 20) =>
  buildMeridianCourse(elevationsM.map((elevationM, index) => [index * stepM, elevationM]));
const repeatValue = (value, count) => Array(count).fill(value);

describe('gain and loss', () => {
  test('a missing elevation is interpolated, never 0', () => {
    const points = [1000, undefined, 1100].map((elevationM, index) => ({
      lat: 45 + index / 100,
      lon: 6,
      elevationM,
    }));
    const course = parseCourse(Buffer.from(buildGpx({points})));
    expect(course).toMatchObject({elevGainM: 100, elevLossM: 0});
    expect(createRaceProfile(course, course).getPointAt(1112).elevationM).toBeCloseTo(1050, 1);
  });

  test('smoothing lowers a sharp summit by the mean distance in its window', () => {
    // Eleven samples lie 27.3 m from the summit on average; at 10% that is 2.7 m.
    expect(buildSteppedCourse([500, 600, 500], 1000)).toMatchObject({elevGainM: 97, elevLossM: 97});
  });

  test('noise on a flat course adds nothing', () => {
    const elevationsM = Array.from({length: 501}, (_, index) => 30 + [0, 4, 0, -4][index % 4]);
    expect(buildSteppedCourse(elevationsM, 10)).toMatchObject({elevGainM: 0, elevLossM: 0});
  });

  test('a dip counts only from 3 m', () => {
    const buildDippedClimb = dipM =>
      buildSteppedCourse([100, 150, 150, 150 - dipM, 150 - dipM, 200], 500);
    expect(buildDippedClimb(2.9)).toMatchObject({elevGainM: 100, elevLossM: 0});
    expect(buildDippedClimb(4)).toMatchObject({elevGainM: 104, elevLossM: 4});
  });

  const level = repeatValue(1200, 20);
  test.each(
    Object.entries({
      'one zero': [...level, 0, ...level],
      'three high values': [...level, 1900, 2400, 1800, ...level],
      'a long run of zeros': [...level, ...repeatValue(0, 200), ...level],
      'zeros at both ends': [...repeatValue(0, 30), ...level, 0, 0],
      'a wrong first value': [1500, ...level],
      '"no data" markers': [...level, ...repeatValue(-32768, 9), 9999, ...level],
    }),
  )('%s adds no gain', (label, elevationsM) => {
    const course = buildSteppedCourse(elevationsM);
    expect(course).toMatchObject({elevGainM: 0, elevLossM: 0});
    expect(new Set(course.profile.elevationsM)).toEqual(new Set([1200]));
  });

  test('a steep climb from sea level is not a spike', () => {
    expect(buildSteppedCourse([0, 0, 200, 400, 600], 400).elevGainM).toBe(600);
  });

  test.each([
    {name: 'is a spike between two level points', beforeGapM: 545, expectedGainM: 0},
    {name: 'starts a climb from the level before the gap', beforeGapM: 507, expectedGainM: 38},
  ])('a low first point of a segment $name', ({beforeGapM, expectedGainM}) => {
    const points = [
      [0, beforeGapM],
      [1000, beforeGapM],
      [1500, 507],
      [1530, 545],
      [2500, 545],
    ];
    expect(buildMeridianCourse(points, {segmentStarts: [0, 2]}).elevGainM).toBe(expectedGainM);
  });

  test.each([1500, null])(
    'a gap between segments adds no distance or gain (first elevation %s)',
    firstM => {
      const course = buildMeridianCourse(
        [
          [0, 1000],
          [1000, 1100],
          [5000, firstM],
          [5020, 1500],
          [6000, 1550],
        ],
        {segmentStarts: [0, 2]},
      );
      expect(course).toMatchObject({distanceM: expect.closeTo(2000), elevGainM: 150, elevLossM: 0});
      const {getPointAt} = createRaceProfile(course, course);
      expect(getPointAt(500).gainM).toBeCloseTo(50);
      expect(getPointAt(1510)).toMatchObject({
        gainM: expect.closeTo(125),
        elevationM: expect.closeTo(1525),
        lat: expect.closeTo(getMeridianLat(5510), 6),
      });
    },
  );
});

describe('waypoints', () => {
  const createWaypoint = (name, northM, lon = 6) => ({name, lat: getMeridianLat(northM), lon});
  const listPasses = course =>
    course.waypoints.map(({name, passDistancesM}) => [name, ...passDistancesM.map(Math.round)]);

  test('an out-and-back passes each one twice, and the turnaround once', () => {
    const course = buildMeridianCourse(
      [
        [0, 100],
        [5000, 100],
        [0, 100],
      ],
      {
        waypoints: [
          createWaypoint('Turn', 5000),
          createWaypoint('Hut', 2000, 6.001),
          createWaypoint('Car park', 2000, 6.02),
          createWaypoint('Start', 0),
        ],
      },
    );
    expect(listPasses(course)).toEqual([
      ['Start', 0, 10_000],
      ['Hut', 2000, 8000],
      ['Turn', 5000],
    ]);
  });

  test('the search is bounded when every edge is near every waypoint', () => {
    const course = buildMeridianCourse(
      Array.from({length: 20_001}, (_, index) => [20 * (index % 2), 100]),
      {waypoints: Array(1000).fill(createWaypoint('Lap', 0))},
    );
    // The 13th waypoint takes the total past 250,000 edges.
    expect(course.waypoints).toHaveLength(13);
  });

  test('each lap is a pass, even on a 400 m track', () => {
    const course = generateCourse({distanceM: 4000, elevGainM: 0, lapCount: 10, waypointCount: 1});
    expect(course.waypoints[0].passDistancesM).toEqual(
      Array.from({length: 10}, (_, lapIndex) => expect.closeTo(200 + 400 * lapIndex, -1.5)),
    );
  });
});

test('every point of a winding line is within 3 m of the simplified line at its distance', () => {
  const steps = fc.array(fc.tuple(fc.integer({min: -9, max: 9}), fc.integer({min: 2, max: 9})), {
    minLength: 2,
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(steps, fc.constantFrom(6, 179.999), (offsets, startLon) => {
      const [lats, lons, distancesM] = [[45], [startLon], [0]];
      for (const [northUnits, eastUnits] of offsets) {
        lats.push(lats.at(-1) + northUnits * 1e-5);
        lons.push(((lons.at(-1) + eastUnits * 1e-5 + 180) % 360) - 180);
        distancesM.push(
          distancesM.at(-1) + computeDistanceM(lats.at(-2), lons.at(-2), lats.at(-1), lons.at(-1)),
        );
      }
      const course = buildCourse({lats, lons, elevationsM: lats.map(() => 10)});
      const {getPointAt} = createRaceProfile(course, course);
      return distancesM
        .map(getPointAt)
        .every(({lat, lon}, index) => computeDistanceM(lat, lon, lats[index], lons[index]) < 3.01);
    }),
  );
});

describe('stored formats', () => {
  test('a course survives its blob to the centimetre', () => {
    const course = generateCourse({distanceM: 3000, elevGainM: 200, waypointCount: 2});
    const approximateValues = (values, digits) =>
      values.map(value => expect.closeTo(value, digits));
    expect(decodeCourse(encodeCourse(course))).toEqual({
      ...course,
      lats: approximateValues(course.lats, 6),
      lons: approximateValues(course.lons, 6),
      distancesM: approximateValues(course.distancesM, 2),
      profile: {...course.profile, elevationsM: approximateValues(course.profile.elevationsM, 2)},
    });
  });

  test('reads version 1 and refuses a later version', () => {
    const text =
      '{"version":1,"name":null,"elevGainM":0,"elevLossM":0,"segmentStarts":[0],"waypoints":[],"distanceM":20,"lats":[45000000,180],"lons":[6000000,0],"distancesM":[0,2000],"profile":{"stepM":10,"elevationsM":[100000,150,-50],"gaps":[]}}';
    expect(decodeCourse(text)).toMatchObject({
      lats: [45, 45.00018],
      lons: [6, 6],
      distancesM: [0, 20],
      profile: {elevationsM: [1000, 1001.5, 1001]},
    });
    expect(() => decodeCourse('{"version":2}')).toThrow('Blob version 2');
  });

  test('a line is a standard encoded polyline', () => {
    // 1 → "A", 2 → "C", -1 → "@" and 0 → "?", in units of 0.00001°.
    const line = {lats: [0.00001, 0], lons: [0.00002, 0.00002]};
    expect(encodeLine(line)).toBe('AC@?');
    expect(decodeLine('AC@?')).toEqual(line);
  });
});
