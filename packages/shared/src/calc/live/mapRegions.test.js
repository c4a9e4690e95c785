import fc from 'fast-check';
import {expect, test} from 'vitest';
import {generateCourse} from '../../../../../dev/seed/generateCourse.js';
import {METRES_PER_DEGREE, buildCourse, listMapRegions} from '../../index.js';

test('the regions reach 2 km from every point of the course', () => {
  const courseOptions = fc.record({
    shape: fc.constantFrom('loop', 'pointToPoint'),
    distanceM: fc.integer({min: 1000, max: 120_000}),
    start: fc.record({
      lat: fc.integer({min: -70, max: 70}),
      lon: fc.integer({min: -170, max: 170}),
    }),
  });
  fc.assert(
    fc.property(courseOptions, options => {
      const course = generateCourse({...options, elevGainM: 0});
      const regions = listMapRegions(course);
      const latReach = 2000 / METRES_PER_DEGREE;
      const uncovered = course.lats.filter((lat, index) => {
        const [lon, lonReach] = [course.lons[index], latReach / Math.cos((lat * Math.PI) / 180)];
        return !regions.some(
          ({south, north, west, east}) =>
            Math.min(lat - south, north - lat) >= latReach &&
            Math.min(lon - west, east - lon) >= lonReach,
        );
      });
      expect(uncovered).toHaveLength(0);
    }),
    {numRuns: 10},
  );
});

// Mapbox allows 750 tile packs, and one for zoom levels 11 to 14 covers a tile of level 11.
test.each([
  ['a 400 km diagonal', [45, 47.5], [5, 8.7]],
  ['a course across the antimeridian', [-17, -17], [179.8, -179.8]],
])('%s touches fewer than 100 tiles of zoom level 11', (_, lats, lons) => {
  const getColumn = lon => Math.floor((2048 * lon) / 360);
  const getRow = lat => Math.floor((1024 * Math.asinh(Math.tan((lat * Math.PI) / 180))) / Math.PI);
  const tiles = new Set();
  for (const {south, north, west, east} of listMapRegions(
    buildCourse({lats, lons, elevationsM: [5, 5]}),
  )) {
    for (let row = getRow(south); row <= getRow(north); row++) {
      for (let column = getColumn(west); column <= getColumn(east); column++)
        tiles.add(`${row}/${column}`);
    }
  }
  expect(tiles.size).toBeLessThan(100);
});
