import fc from 'fast-check';
import {afterEach, describe, expect, test, vi} from 'vitest';
import {buildActivity} from '../../../../../test/builders/records.js';
import {parseTrack} from '../../../../../test/builders/tracks.js';
import {runSteps} from '../core/index.js';
import {buildTrack} from '../track/index.js';
import {buildGpxDocument, listActivitySplitsInSteps, summarizeActivityMonths} from './index.js';

afterEach(() => vi.unstubAllEnvs());

test('a run at 20:00 UTC on 31 March counts toward April in Sydney', () => {
  vi.stubEnv('TZ', 'Australia/Sydney');
  const activities = ['2026-04-12T02:00:00Z', '2026-03-31T20:00:00Z', '2026-03-31T12:59:00Z'].map(
    startAt => buildActivity({startAt, elevGainM: 150}),
  );
  expect(summarizeActivityMonths(activities)).toMatchObject([
    {startDate: '2026-04-01', distanceM: 20_000, elevGainM: 300, movingTimeS: 6000},
    {startDate: '2026-03-01', distanceM: 10_000, elevGainM: 150, movingTimeS: 3000},
  ]);
});

test('splits give the moving pace and net rise of each kilometre or mile', () => {
  // 300 s/km and level to 1,500 m, a 10-minute pause, then 400 s/km at 10% to 2,500 m.
  const distancesM = [0, 500, 1000, 1500, 1500, 2000, 2500];
  const track = buildTrack({
    distancesM,
    timesMs: [0, 150, 300, 450, 1050, 1250, 1450].map(timeS => timeS * 1000),
    elevationsM: [0, 0, 0, 0, 0, 50, 100],
    segmentStarts: [0, 4],
  });
  expect(runSteps(listActivitySplitsInSteps(track, 'km'))).toEqual([
    {endM: 1000, paceSPerKm: 300, riseM: 0, gradePct: 0},
    {endM: 2000, paceSPerKm: 350, riseM: 50, gradePct: 5},
    {endM: 2500, paceSPerKm: 400, riseM: 50, gradePct: 10},
  ]);
  expect(runSteps(listActivitySplitsInSteps(track, 'mi')).map(split => split.endM)).toEqual([
    1609.344, 2500,
  ]);
});

describe('buildGpxDocument', () => {
  test('keeps text as text, drops what XML forbids and writes no exponent', () => {
    const text = buildGpxDocument({
      name: '</name>&\u0000\ud800 Mürren 🏔',
      lats: [1e-7, 0],
      lons: [-120, 100.5],
      elevationsM: [1000, null],
      waypoints: [{name: 'A"', description: '<b>', lat: 10, lon: 20, elevationM: 0, type: 'Water'}],
    });
    expect(text).toContain('<trk><name>&lt;/name&gt;&amp; Mürren 🏔</name>');
    expect(text).toContain('<trkpt lat="0.0000001" lon="-120"><ele>1000</ele></trkpt>');
    expect(text).toContain('<trkpt lat="0" lon="100.5"></trkpt>');
    expect(text).toContain(
      '<wpt lat="10" lon="20"><ele>0</ele><name>A&quot;</name><desc>&lt;b&gt;</desc><type>Water</type></wpt>',
    );
  });

  test('round-trips any recording through the parser, whatever its name', () => {
    const recordingArbitrary = fc.record({
      name: fc.string({unit: 'binary'}),
      lat: fc.double({min: -80, max: 80, noNaN: true}),
      lon: fc.double({min: -179, max: 179, noNaN: true}),
      pointCount: fc.integer({min: 20, max: 60}),
      pauseIndex: fc.integer({min: 5, max: 15}),
    });
    fc.assert(
      fc.property(recordingArbitrary, ({name, lat, lon, pointCount, pauseIndex}) => {
        const buildSeries = (first, step) =>
          Array.from({length: pointCount}, (_, index) => first + step * index);
        const points = {
          lats: buildSeries(lat, 1e-4),
          lons: buildSeries(lon, 5e-5),
          elevationsM: buildSeries(800, 0.5),
          timesMs: buildSeries(Date.UTC(2026, 5, 1), 5000),
          segmentStarts: [0, pauseIndex],
        };
        const track = parseTrack(new TextEncoder().encode(buildGpxDocument({name, ...points})));
        for (const [seriesName, values] of Object.entries(points)) {
          expect([...track[seriesName]]).toEqual(values.map(value => expect.closeTo(value, 6)));
        }
      }),
    );
  });
});
