import {execFile, execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {HOUR_MS} from '@ridgepace/shared';
import {getForecasts} from '../../server/src/services/weather/index.js';
import {getCorpusPath} from '../support/corpus.js';
import {startTestServer} from '../support/startTestServer.js';

const CLI_PATH = path.join(import.meta.dirname, '../../server/src/cli/importWeather.js');
const VALID_TIMES = {
  'gfs_2p5deg_2011100800_f072.grib2': '2011-10-11T00:00Z',
  'gfs_2p5deg_2011011012_f120.grib2': '2011-01-15T12:00Z',
  'gefs_mean_0p5deg_2025103012_f000.grib2': '2025-10-30T12:00Z',
};
const [MAIN_FILE_NAME, OLDER_FILE_NAME] = Object.keys(VALID_TIMES);
const MAIN_TIME_MS = Date.parse(VALID_TIMES[MAIN_FILE_NAME]);
const CHAMONIX = {lat: 45.9237, lon: 6.8694};
const CILAOS = {lat: -21.1356, lon: 55.4719};
const getFixturePath = fileName => getCorpusPath('weather', fileName);

let server;
let scratchDirectory;
beforeAll(async () => {
  server = await startTestServer();
  scratchDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'ridgepace-weather-'));
});
beforeEach(async () => void (await server.queryRows('DELETE FROM weather_runs')));
afterAll(async () => {
  fs.rmSync(scratchDirectory, {recursive: true});
  await server.close();
});

const runImport = (importArguments, environment) =>
  promisify(execFile)(process.execPath, [CLI_PATH, ...importArguments], {
    env: {...process.env, DATABASE_URL: server.databaseUrl, ...environment},
  });

async function getForecast(point) {
  const {forecasts} = await getForecasts(server.context, [
    {timeMs: MAIN_TIME_MS, hourCount: 1, ...point},
  ]);
  return forecasts[0][0];
}

function writeScratchFile(fileName, content) {
  const filePath = path.join(scratchDirectory, fileName);
  fs.writeFileSync(filePath, content);
  return filePath;
}

/** Writes the main fixture's temperature and terrain on 2 × 2 points, the last nearest to Chamonix. */
function writeSmallGribFile(fileName, extraRules) {
  const input = `if (shortName is "2t" || shortName is "orog") {
    set packingType = "grid_simple"; set Ni = 2; set Nj = 2; set numberOfDataPoints = 4;
    set latitudeOfFirstGridPointInDegrees = 47.5; set latitudeOfLastGridPointInDegrees = 45;
    set longitudeOfFirstGridPointInDegrees = 5; set longitudeOfLastGridPointInDegrees = 7.5;
    ${extraRules} write;
  }`;
  const filePath = path.join(scratchDirectory, fileName);
  execFileSync('grib_filter', ['-o', filePath, '-', getFixturePath(MAIN_FILE_NAME)], {input});
  return filePath;
}

function listReferenceLocations(fileName) {
  const locations = {};
  for (const line of fs.readFileSync(getFixturePath('reference_values.csv'), 'utf8').split('\n')) {
    const [file, name, lat, lon, , , shortName, , value] = line.split(',');
    if (file !== fileName) continue;
    locations[name] = {
      ...locations[name],
      lat: Number(lat),
      lon: Number(lon),
      [shortName]: Number(value),
    };
  }
  return Object.values(locations);
}

test.each(Object.entries(VALID_TIMES))(
  '%s gives the reference values',
  async (fileName, validTime) => {
    const {stdout} = await runImport([getFixturePath(fileName)]);
    expect(stdout).toMatch(
      new RegExp(`^\\[1/1\\] .*${fileName}\\nStored run kwbc .* until ${validTime}`),
    );
    const locations = listReferenceLocations(fileName);
    expect(locations).toHaveLength(3);
    for (const {lat, lon, orog, tp, ...reference} of locations) {
      const point = {lat, lon, timeMs: Date.parse(validTime)};
      const temperatureC = reference['2t'] - 273.15;
      expect(await getForecast(point)).toEqual({
        temperatureC: expect.closeTo(temperatureC, 2),
        windSpeedMPerS: expect.closeTo(Math.hypot(reference['10u'], reference['10v']), 2),
        // Both GFS files hold a six-hour total.
        precipitationMmPerH: tp === undefined ? null : expect.closeTo(tp / 6, 2),
      });
      const corrected = await getForecast({...point, elevationM: orog + 1000});
      expect(corrected.temperatureC).toBeCloseTo(temperatureC - 6.5, 2);
    }
  },
);

test('a bad file is refused by name and leaves the stored forecast intact', async () => {
  await runImport([getFixturePath(OLDER_FILE_NAME)]);
  const readStoredRows = () =>
    server.queryRows('SELECT field_id, tile_index, md5(samples) FROM weather_tiles ORDER BY 1, 2');
  const expectedRows = await readStoredRows();
  const mainBytes = fs.readFileSync(getFixturePath(MAIN_FILE_NAME));
  const badFiles = [
    [writeScratchFile('cut.grib2', mainBytes.subarray(0, 100_000)), 'truncated'],
    [writeScratchFile('page.grib2', '<html>404 Not Found</html>'), 'not GRIB2'],
    [writeScratchFile('empty.grib2', ''), 'not GRIB2'],
    [path.join(scratchDirectory, 'absent.grib2'), 'No such file'],
    [getFixturePath('icon_icosahedral_2021112018_f000_tp.grib2'), 'gridType unstructured_grid'],
    [getFixturePath('ecmwf_ifs_0p25deg_2026031000_f000_tcc.grib2'), 'none of the fields'],
    [getFixturePath('ecmwf_ifs_0p4deg_2024010100_f000_tp.grib2'), 'no 2 m temperature'],
  ];
  for (const [filePath, expectedCause] of badFiles) {
    const failure = await runImport([getFixturePath(MAIN_FILE_NAME), filePath]).catch(
      error => error,
    );
    expect(failure.code).toBe(1);
    expect(failure.stderr).toContain(`Nothing was imported. ${filePath}: `);
    expect(failure.stderr).toContain(expectedCause);
    expect(await readStoredRows()).toEqual(expectedRows);
  }
});

test('a bounding box across the prime meridian keeps only its area', async () => {
  await runImport(['--bbox=-10,35,20,60', getFixturePath(MAIN_FILE_NAME)]);
  expect((await getForecast(CHAMONIX)).temperatureC).toBe(13.85);
  expect(await getForecast(CILAOS)).toBeNull();
});

test('consecutive steps are interpolated, also with CCSDS packing', async () => {
  await runImport([
    writeSmallGribFile(
      'f078.grib2',
      'set step = 78; set values = {280, 281, 282, 293}; set packingType = "grid_ccsds";',
    ),
    writeSmallGribFile('f072.grib2', 'set values = {280, 281, 282, 287};'),
  ]);
  const forecast = await getForecast({...CHAMONIX, timeMs: MAIN_TIME_MS + 2 * HOUR_MS});
  expect(forecast.temperatureC).toBe(15.85);
});

test('a point that the bitmap marks as missing has no forecast', async () => {
  const filePath = writeSmallGribFile(
    'bitmap.grib2',
    'set bitmapPresent = 1; set values = {280, 281, 282, 9999};',
  );
  await runImport([filePath]);
  expect(await getForecast(CHAMONIX)).toBeNull();
  expect((await getForecast({lat: 45, lon: 5})).temperatureC).toBe(8.85);
});

test.each([
  [[], {}, 'No FILE was given'],
  [['--bbox=5,50,10,40', 'a.grib2'], {}, '--bbox is "5,50,10,40"'],
  [['--bbox=5,,10,40', 'a.grib2'], {}, '--bbox is "5,,10,40"'],
  [['a.grib2'], {PATH: import.meta.dirname}, 'Install the ecCodes tools'],
])('the arguments %j are refused with their cause', (importArguments, environment, expectedCause) =>
  expect(runImport(importArguments, environment)).rejects.toMatchObject({
    stderr: expect.stringContaining(expectedCause),
  }),
);
