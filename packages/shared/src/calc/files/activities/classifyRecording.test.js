import {expect, test} from 'vitest';
import {buildGpx, buildLinePoints, buildPhasePoints} from '../../../../../../test/builders/gpx.js';
import {getMeridianLat} from '../../../../../../test/builders/meridianCourse.js';
import {buildTcx} from '../../../../../../test/builders/tcx.js';
import {listFileActivities} from '../../../../../../test/builders/tracks.js';

const startMs = Date.UTC(2026, 4, 1, 7);

test.each([
  ['computed from the length of each step', () => 1, true],
  ['as irregular, but with a recording’s noise', index => [0.8, 1.25][index % 2], false],
])('tells whether a route is planned from times %s', (label, getNoise, expected) => {
  let [northM, timeMs] = [0, startMs];
  const route = Array.from({length: 100}, (_, index) => {
    const stepM = [13, 71, 29][index % 3];
    return {
      lat: getMeridianLat((northM += stepM)),
      lon: 6,
      timeMs: (timeMs += 370 * stepM * getNoise(index)),
    };
  });
  expect(listFileActivities(buildGpx({points: route}))[0].isPlannedRoute).toBe(expected);
});

test.each([
  ['running', {}, {kind: 'run', isIndoor: false}],
  ['Run', {elevGainM: 210}, {kind: 'trail', isIndoor: false}],
  ['trail_running', {}, {kind: 'trail', isIndoor: false}],
  ['9', {}, {kind: 'run', isIndoor: false}],
  ['VirtualRun', {}, {kind: 'run', isIndoor: true}],
  ['Hiking', {}, {kind: 'hike', isIndoor: false}],
  ['mountain_biking', {}, null],
  ['walking', {}, null],
  ['Radfahren', {}, null],
  ['Randonnée à vélo', {}, null],
  ['Wandern', {}, {kind: 'hike', isIndoor: false}],
  ['Laufband', {}, {kind: 'run', isIndoor: true}],
  ['Workout', {}, {kind: 'run', isIndoor: false}],
  ['1', {}, null],
  [null, {}, {kind: 'run', isIndoor: false}],
  ['other', {durationS: 9000}, {kind: 'hike', isIndoor: false}],
  [null, {durationS: 1440}, null],
  ['running', {durationS: 400}, null],
])('a 10 km recording of type %s with %o is %o', (type, line, expected) => {
  const recording = buildLinePoints({distanceM: 10_000, durationS: 3000, startMs, ...line});
  expect(listFileActivities(buildGpx({points: recording, type}))).toMatchObject(
    expected ? [{fields: expected}] : [],
  );
});

test('a slow ride is skipped wherever its app names the sport', () => {
  const points = buildLinePoints({distanceM: 4500, durationS: 1000, startMs});
  const gpx = buildGpx({points});
  const extension = '<extensions><app:activity>cycling</app:activity></extensions>';
  const contents = [
    gpx,
    gpx.replace('<trk>', `<metadata>${extension}</metadata><trk>`),
    gpx.replace('<trk>', `<trk>${extension}`),
    buildGpx({points, name: 'Cycling 5/1/26 7:00 am'}).replace('Ridgepace tests', 'Runkeeper'),
    buildTcx({sport: 'Other', points}).replace(
      '</Activity>',
      '<Training><Plan><Name>Skiing</Name></Plan></Training></Activity>',
    ),
  ];
  expect(contents.map(content => listFileActivities(content).length)).toEqual([1, 0, 0, 0, 0]);
});

const buildHillyRide = climbSpeedMPerS =>
  Array(4)
    .fill([
      {durationS: 400, speedMPerS: climbSpeedMPerS},
      {durationS: 500, speedMPerS: 11},
    ])
    .flat();
test.each([
  ['a hilly ride recorded as a run', 'running', buildHillyRide(4.5), []],
  ['a ride with steep climbs recorded as a run', 'running', buildHillyRide(2.5), []],
  [
    'a run and a longer drive',
    null,
    [
      {durationS: 1800, speedMPerS: 3},
      {durationS: 2400, speedMPerS: 20},
    ],
    [5400],
  ],
  [
    'a drive that starts in traffic',
    null,
    [
      {durationS: 300, speedMPerS: 3},
      {durationS: 2400, speedMPerS: 20},
    ],
    [],
  ],
])('the runs in %s', (label, type, phases, expectedM) => {
  const activities = listFileActivities(
    buildGpx({type, points: buildPhasePoints(phases, startMs)}),
  );
  expect(activities.map(({fields}) => fields.distanceM)).toEqual(expectedM);
});

test('a pool swim, which TCX calls "Other", is no hike', () => {
  const points = [{timeMs: startMs}, {timeMs: startMs + 1_800_000}];
  expect(
    listFileActivities(buildTcx({sport: 'Other', points, distanceM: 1500, timerTimeS: 1800})),
  ).toEqual([]);
});
