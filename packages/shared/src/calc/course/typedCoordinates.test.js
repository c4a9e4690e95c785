import {expect, test} from 'vitest';
import {parseCoordinate, splitCoordinatePair} from '../../index.js';

test.each([
  ['45.92', 'lat', 45.92],
  [' 45,92° n ', 'lat', 45.92],
  ['S 33.5', 'lat', -33.5],
  ['−106.25', 'lon', -106.25],
  [`6°52'30"W`, 'lon', -6.875],
  ['6º52′30″', 'lon', 6.875],
  [`6°52'30''E`, 'lon', 6.875],
  ['E 006° 52.5', 'lon', 6.875],
  ['0', 'lon', 0],
  ['90.1', 'lat', null],
  ['6.87 E', 'lat', null],
  ['-6.87 W', 'lon', null],
  [`45°61'`, 'lat', null],
  ['45.9.2', 'lat', null],
  ['', 'lat', null],
])('%j as %s is %s', (text, axis, expected) => {
  expect(parseCoordinate(text, axis)).toEqual(expected && expect.closeTo(expected, 9));
});

test.each([
  ['45.9237, 6.8694', ['45.9237', '6.8694']],
  ['39.25,-106.29', ['39.25', '-106.29']],
  ['45,92; 6,87', ['45,92', '6,87']],
  ['45,92, 6,87', ['45,92', '6,87']],
  ['45.92° N, 6.87° E', ['45.92° N', '6.87° E']],
  ['(45.9237, 6.8694)', ['45.9237', '6.8694']],
  ['\u202a45, 6\u202c', ['45', '6']],
  ['N 45° 55.422 E 006° 52.164', ['N 45° 55.422', 'E 006° 52.164']],
  ['45,92', null],
  ['106.29, 39.25', null],
])('%j splits into %j', (text, expected) => {
  expect(splitCoordinatePair(text)).toEqual(expected);
});
