import {expect, test} from 'vitest';
import {buildHillCourse} from '../../../../../test/builders/meridianCourse.js';
import {
  METRES_PER_DEGREE,
  buildNearbyGeometry,
  buildProfileGeometry,
  createOutlineProjection,
  createRaceProfile,
} from '../../index.js';
import {listAxisTicks} from './axisTicks.js';

test('the profile is split by grade class and its summit touches the padding', () => {
  const hill = buildHillCourse();
  const geometry = buildProfileGeometry(createRaceProfile(hill, hill), {
    width: 200,
    height: 100,
    paddingTop: 10,
  });
  expect(geometry.gradeRuns.map(run => run.gradeIndex)).toEqual([2, 5, 2, 1, 2]);
  expect(geometry.getX(2500)).toBeCloseTo(50);
  expect(geometry.getY(900)).toBeCloseTo(10);
});

test.each([
  [0, 172, 5, [0, 50, 100, 150]],
  [0, 42.2, 5, [0, 10, 20, 30, 40]],
  [0, 0.62, 5, [0]],
  [0, 3, 5, [0, 1, 2, 3]],
  [-70, 90, 4, [-50, 0, 50]],
])('ticks from %d to %d', (minimum, maximum, maxCount, expected) => {
  expect(listAxisTicks(minimum, maximum, maxCount)).toEqual(expected);
});

test.each([[[10, 10.2]], [[179.9, -179.9]]])(
  'an outline over %j keeps its proportions with north up',
  lons => {
    // At 60° a degree of longitude is half a degree of latitude, so this line is a square's diagonal.
    const line = {lats: [59.95, 60.05], lons};
    const {buildPath} = createOutlineProjection([line], {width: 300, height: 120, padding: 10});
    expect(buildPath(line)).toBe('M100 110L200 10');
  },
);

test('the nearby map keeps a long edge that crosses the view and drops those outside it', () => {
  const {buildPath, pointsPerM} = buildNearbyGeometry({lat: 0, lon: 0}, {width: 400, height: 350});
  const lats = [-3000, -1000, 1000, 3000].map(northM => northM / METRES_PER_DEGREE);
  expect(pointsPerM).toBe(0.5);
  expect(buildPath({lats, lons: [0, 0, 0, 0]})).toBe('M200 675L200 -325');
});
