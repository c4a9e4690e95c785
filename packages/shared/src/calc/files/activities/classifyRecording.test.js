import {expect, test} from 'vitest';
import {buildGpx, buildLinePoints} from '../../../../../../test/builders/gpx.js';
import {getMeridianLat} from '../../../../../../test/builders/meridianCourse.js';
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
  ['1', {}, null],
  [null, {}, {kind: 'run', isIndoor: false}],
  ['other', {durationS: 9000}, {kind: 'hike', isIndoor: false}],
  [null, {durationS: 1440}, null],
  ['running', {durationS: 400}, null],
])('a 10 km recording of type %s with %o is %o', (type, line, expected) => {
  const recording = buildLinePoints({distanceM: 10_000, durationS: 3000, startMs, ...line});
  expect(listFileActivities(buildGpx({points: recording, type}))).toMatchObject(expected ? [{fields: expected}] : []);
});

