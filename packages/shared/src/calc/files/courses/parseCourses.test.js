import fc from 'fast-check';
import {gzipSync, zipSync} from 'fflate';
import {describe, expect, test} from 'vitest';
import {buildFitCourse} from '../../../../../../test/builders/fit.js';
import {
  buildGpx,
  buildLinePoints,
  buildMultiTrackGpx,
} from '../../../../../../test/builders/gpx.js';
import {buildGeoJson, buildKml} from '../../../../../../test/builders/mapFormats.js';
import {buildTcxCourse} from '../../../../../../test/builders/tcx.js';
import {METRES_PER_DEGREE, parseCourse, parseCoursesInSteps, runSteps} from '../../../index.js';

const parseContent = content => runSteps(parseCoursesInSteps(Buffer.from(content)));
const points = buildLinePoints({distanceM: 6000, elevGainM: 300, stepM: 50});
const buildOptions = type => ({
  name: 'Tête & Lac',
  points,
  waypoints: [{...points[40], name: 'Refuge', type}],
});
const kml = buildKml(buildOptions());

test.each([
  ['FIT', buildFitCourse(buildOptions(3)), 'water'],
  ['TCX', buildTcxCourse(buildOptions('Water')), 'water'],
  ['KML', kml, null],
  ['KML with spaces in its tuples', kml.replaceAll(',', ', '), null],
  ['KML with the line in two forms', buildKml({...buildOptions(), hasTrack: true}), null],
  ['KMZ', zipSync({'doc.kml': Buffer.from(kml), 'files/pin.png': new Uint8Array(9)}), null],
  ['GeoJSON', `\ufeff${buildGeoJson(buildOptions())}`, null],
  ['gzipped GPX', gzipSync(Buffer.from(buildGpx(buildOptions('water')))), 'water'],
])('reads a course and its aid station from %s', (label, content, type) => {
  expect(parseContent(content)).toMatchObject([
    {
      name: 'Tête & Lac',
      distanceM: expect.closeTo(6000, 0),
      elevGainM: 300,
      elevLossM: 0,
      waypoints: [{name: 'Refuge', type, distanceM: expect.closeTo(2000, 0)}],
    },
  ]);
});

const flatPoints = points.map(({lat, lon}) => ({lat, lon}));
test.each([
  ['KML whose altitudes are all 0', buildKml({points: flatPoints}), 'fileNoElevation'],
  ['GeoJSON whose altitudes are all 0', buildGeoJson({points: flatPoints}), 'fileNoElevation'],
  ['KML with only a polygon', kml.replace(/<LineString>.*<\/LineString>/s, ''), 'fileTooFewPoints'],
  ['half a FIT course', buildFitCourse(buildOptions()).slice(0, 1200), 'fileTruncated'],
  ['other JSON', '{"activities": []}', 'fileUnknownFormat'],
])('refuses %s', (label, content, code) => {
  expect(() => parseContent(content)).toThrow(expect.objectContaining({code}));
});

describe('stray points', () => {
  test.each([[[0]], [[60]], [[60, 61]], [[120]]])('at %j add nothing', indexes => {
    const withStrays = points.flatMap((point, index) => {
      const strays = indexes.includes(index) ? [{...point, lon: 6.14}] : [];
      return index === 0 ? [...strays, point] : [point, ...strays];
    });
    expect(parseCourse(Buffer.from(buildGpx({points: withStrays}))).distanceM).toBeCloseTo(6000, 0);
  });

  test('a long straight is not stray', () => {
    const sparse = points.filter(
      (_, index) => index === 0 || (index >= 25 && index <= 60) || index >= 100,
    );
    expect(parseContent(buildGpx({points: sparse}))[0].distanceM).toBeCloseTo(6000, 0);
  });
});

test('stages are joined end to end in any order, and with one of them reversed', () => {
  const stages = [0, 30, 60, 90].map(index => points.slice(index, index + 31));
  fc.assert(
    fc.property(
      fc.shuffledSubarray(stages, {minLength: 4}),
      fc.nat(4),
      fc.boolean(),
      (shuffled, reversedIndex, isOneTrack) => {
        const segments = shuffled.map((stage, index) =>
          index === reversedIndex ? stage.toReversed() : stage,
        );
        const content = isOneTrack
          ? buildGpx({segments})
          : buildMultiTrackGpx(segments.map(stage => ({points: stage})));
        const courses = parseContent(content);
        expect(courses).toMatchObject([
          {distanceM: expect.closeTo(6000, 0), elevGainM: 300, elevLossM: 0},
        ]);
        expect(courses[0].lats).toEqual(courses[0].lats.toSorted((left, right) => left - right));
      },
    ),
    {numRuns: 40},
  );
});

/** A track through `corners`, which are "east,north" in kilometres from a point on the equator. */
function buildPath(corners, name) {
  const positions = corners
    .split(' ')
    .map(corner => corner.split(',').map(km => (1000 * km) / METRES_PER_DEGREE));
  return {
    name,
    points: positions.map(([east, north]) => ({lat: north, lon: 30 + east, elevationM: 100})),
  };
}
const LARGE_LOOP = '0,0 0,3 2,3 2,0 0,0';
const SMALL_LOOP = '0,0 0,-1 -1,-1 -1,0 0,0';

test.each([
  ['two distances from one start', [['0,0 0,10'], ['0,0 0,5']], [10, 5]],
  ['two starts for one finish', [['0,0 0,10'], ['2,6 0,6 0,10']], [10, 6]],
  [
    'two named races that part at once',
    [
      ['0,0 0,10', '10 km'],
      ['0,0 5,0', '5K'],
    ],
    [10, 5],
  ],
  [
    'two named loops',
    [
      [LARGE_LOOP, 'Trail 10 km'],
      [SMALL_LOOP, 'Trail 4 km'],
    ],
    [10, 4],
  ],
  [
    'two loops that may be laps',
    [
      [LARGE_LOOP, 'Red'],
      [SMALL_LOOP, 'Blue'],
    ],
    [10, 4, 14],
  ],
  [
    'two numbered laps',
    [
      [LARGE_LOOP, 'Lap 1'],
      [LARGE_LOOP, 'Lap 2'],
    ],
    [20],
  ],
  ['a way out and a way back', [['0,0 0,5'], ['0,5 0,0']], [10]],
  [
    'stages named for their length',
    [
      ['0,0 0,5', 'To the hut, 5 km'],
      ['0,5 3,5', 'To the lake, 3 km'],
    ],
    [8],
  ],
  ['a shared first stage and two endings', [['0,0 0,2'], ['0,2 0,9'], ['0,2 0,6']], [9, 6]],
])('the courses of %s', (label, paths, expectedKm) => {
  const courses = parseContent(buildMultiTrackGpx(paths.map(path => buildPath(...path))));
  expect(courses.map(course => Math.round(course.distanceM / 1000))).toEqual(expectedKm);
});
