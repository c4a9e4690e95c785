import fc from 'fast-check';
import {expect, test} from 'vitest';
import {assertSupportedMessage, convertGribMessage} from '../../src/cli/grib/convertGribMessage.js';
import {TILE_BYTE_LENGTH, locateGridPoint, packTiles} from '../../src/services/weather/tiles.js';

const GLOBAL_KEYS = {
  shortName: 'orog',
  units: 'm',
  gridType: 'regular_ll',
  centre: 'kwbc',
  dataDate: 20271231,
  dataTime: 1830,
  startMinutes: 180,
  endMinutes: 360,
  Ni: 72,
  Nj: 37,
  scanningMode: 0,
  firstLat: 90,
  lastLat: -90,
  firstLon: 0,
  lastLon: 355,
};
const ANTIMERIDIAN_KEYS = {firstLon: 180, lastLon: 175};
const EUROPE_KEYS = {
  Ni: 15,
  Nj: 9,
  scanningMode: 64,
  firstLat: 30,
  lastLat: 70,
  firstLon: 335,
  lastLon: 45,
};

const encodePosition = (lat, lon) => (lat + 90) * 1000 + ((lon + 720) % 360);

/** A message on a 5° grid in which each value identifies its position, unless `value` is given. */
function buildMessage(changedKeys, value) {
  const keys = {...GLOBAL_KEYS, ...changedKeys};
  const latStep = keys.scanningMode === 64 ? 5 : -5;
  const values = Array.from(
    {length: keys.Ni * keys.Nj},
    (_, index) =>
      value ??
      encodePosition(
        keys.firstLat + Math.floor(index / keys.Ni) * latStep,
        keys.firstLon + (index % keys.Ni) * 5,
      ),
  );
  return {sourceName: 'test.grib2', keys, values};
}

function readStoredValue({grid, values}, point) {
  const address = locateGridPoint(grid, point);
  return (
    address &&
    packTiles(grid, values).readFloatLE(address.tileIndex * TILE_BYTE_LENGTH + address.byteOffset)
  );
}

test('any point inside a bounding box keeps its nearest grid value, in every grid layout', () => {
  const generateRange = (min, max) =>
    fc
      .array(fc.integer({min, max}), {minLength: 3, maxLength: 3})
      .map(values => values.sort((left, right) => left - right));
  const wrapLongitude = lon => ((lon + 540) % 360) - 180;
  fc.assert(
    fc.property(
      fc.constantFrom({}, ANTIMERIDIAN_KEYS, EUROPE_KEYS),
      generateRange(-90, 89),
      generateRange(0, 359),
      fc.integer({min: -180, max: 180}),
      (keys, [south, lat, north], offsets, originLon) => {
        const [west, lon, east] = offsets.map(offset => wrapLongitude(originLon + offset));
        fc.pre(keys !== EUROPE_KEYS || (lat >= 30 && lat <= 70 && lon >= -25 && lon <= 45));
        const expectedValue = encodePosition(Math.round(lat / 5) * 5, Math.round(lon / 5) * 5);
        for (const bounds of [null, {west, south, east: east + 1, north: north + 1}]) {
          const field = convertGribMessage(buildMessage(keys), bounds);
          expect(readStoredValue(field, {lat, lon})).toBe(expectedValue);
        }
      },
    ),
    {numRuns: 300},
  );
});

test('a bounding box excludes the rest of the grid, and must overlap it', () => {
  const bounds = {west: 170, south: -50, east: -170, north: -10};
  const field = convertGribMessage(buildMessage(), bounds);
  expect(field.grid).toMatchObject({west: 165, south: -55, columnCount: 7, rowCount: 11});
  expect(readStoredValue(field, {lat: -20, lon: 55})).toBeNull();
  expect(() => convertGribMessage(buildMessage(EUROPE_KEYS), {...bounds, north: 60})).toThrow(
    'test.grib2: the grid has no point inside the bounding box.',
  );
});

test.each([
  ['2t', 'K', 298.15, 'temperature', 25],
  ['tp', 'kg m**-2', 4, 'precipitation', 4],
  ['tp', 'm', 0.004, 'precipitation', 4],
  ['z', 'm**2 s**-2', 9806.65, 'terrain', 1000],
  ['10v', 'm s**-1', -3, 'windV', -3],
])('%s in %s is converted', (shortName, units, value, expectedName, expectedValue) => {
  const field = convertGribMessage(buildMessage({shortName, units}, value), null);
  expect([field.name, field.values[0]]).toEqual([expectedName, expectedValue]);
});

test('steps count from the run time', () => {
  expect(convertGribMessage(buildMessage(), null)).toMatchObject({
    runMs: Date.parse('2027-12-31T18:30Z'),
    fromMs: Date.parse('2027-12-31T21:30Z'),
    validMs: Date.parse('2028-01-01T00:30Z'),
  });
});

test.each([
  [{gridType: 'unstructured_grid'}, 'gridType unstructured_grid'],
  [{scanningMode: 128}, 'scanningMode 128'],
  [{Ni: 1}, '1 × 37 grid points'],
  [{units: 'ft'}, 'unknown units "ft"'],
])('a message with %j is refused', (keys, expectedCause) => {
  expect(() => assertSupportedMessage('test.grib2', {...GLOBAL_KEYS, ...keys})).toThrow(
    `test.grib2: field orog has ${expectedCause}`,
  );
});
