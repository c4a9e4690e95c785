import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {createRandom} from '../../../../../dev/seed/random.js';
import {buildGpx, buildLinePoints} from '../../../../../test/builders/gpx.js';
import {getMeridianLat} from '../../../../../test/builders/meridianCourse.js';
import {listFileActivities, parseTrack} from '../../../../../test/builders/tracks.js';
import {buildTrack, decodeLine, decodeTrack, encodeTrack, summarizeTrack} from '../../index.js';

const START_AT = '2026-05-01T07:00:00.000Z';
const startMs = Date.parse(START_AT);
const points = buildLinePoints({
  distanceM: 3000,
  elevGainM: 150,
  stepM: 15,
  startMs,
  durationS: 1000,
});
const text = buildGpx({points, name: 'Morning run', type: 'trail_running'});
const expectedSummary = {
  startAt: START_AT,
  distanceM: 3000,
  movingTimeS: 1000,
  elapsedTimeS: 1000,
  elevGainM: 150,
  elevLossM: 0,
  averageHeartRateBpm: null,
};
const summarizeGpx = content => summarizeTrack(parseTrack(content));
const replacePoint = (index, fields) =>
  buildGpx({points: points.with(index, {...points[index], ...fields})});

describe('a GPX recording', () => {
  test('reads the name, type, totals and outline', () => {
    expect(listFileActivities(text)[0].fields).toMatchObject({
      name: 'Morning run',
      kind: 'trail',
    });
    const {trackPolyline, ...summary} = summarizeGpx(text);
    expect(summary).toEqual(expectedSummary);
    expect(decodeLine(trackPolyline)).toEqual({lats: [45, 45.02698], lons: [6, 6]});
  });

  test.each(
    Object.entries({
      'times without a zone': text.replaceAll('.000Z', ''),
      'a space before the time': text.replaceAll('T07', ' 07'),
      'an offset': text.replaceAll('T07', 'T09').replaceAll('Z<', '+02:00<'),
      'an offset without a colon': text.replaceAll('T07', 'T02').replaceAll('Z<', '-0500<'),
      'seven decimals': text.replaceAll('.000Z', '.0000000Z'),
      'a point without a time': replacePoint(80, {timeMs: null}),
      'a point dated 1970': replacePoint(80, {timeMs: 0}),
      'a point dated next year': replacePoint(80, {timeMs: startMs + 4e10}),
      'a position 5 km off': replacePoint(80, {lon: 6.07}),
      'a first fix 2 km away': buildGpx({
        points: [{lat: 45.02, lon: 6, timeMs: startMs - 5000}, ...points],
      }),
      'segments out of order': buildGpx({segments: [points.slice(100), points.slice(0, 101)]}),
      'the track twice': buildGpx({segments: [points, points]}),
      'an untimed course beside it': buildGpx({
        segments: [buildLinePoints({distanceM: 900}), points],
      }),
    }),
  )('a recording with %s gives the same totals', (label, content) => {
    expect(summarizeGpx(content)).toMatchObject(expectedSummary);
  });

  test('a lasting jump in position adds neither distance nor moving time', () => {
    const shiftedPoints = points.map((point, index) => ({...point, lon: index < 100 ? 6 : 6.1}));
    expect(summarizeGpx(buildGpx({points: shiftedPoints}))).toMatchObject({
      distanceM: 2985,
      movingTimeS: 995,
    });
  });

  test('a pause between segments is elapsed time only', () => {
    expect(
      summarizeGpx(buildGpx({segments: [points.slice(0, 81), points.slice(120)]})),
    ).toMatchObject({
      distanceM: 2400,
      elevGainM: 120,
      movingTimeS: 800,
      elapsedTimeS: 1000,
    });
  });

  test('separates the runs of two days, and ignores a stray point from the day before', () => {
    const previousDay = points.map(point => ({...point, timeMs: point.timeMs - 86_400_000}));
    expect(listFileActivities(buildGpx({points: [...previousDay, ...points]}))).toMatchObject([
      {fields: {...expectedSummary, startAt: '2026-04-30T07:00:00.000Z'}},
      {fields: expectedSummary},
    ]);
    expect(summarizeGpx(buildGpx({segments: [previousDay.slice(0, 1), points]}))).toMatchObject(
      expectedSummary,
    );
  });

  test('a drive is not trimmed into a run', () => {
    const drive = buildLinePoints({distanceM: 30_000, stepM: 300, startMs, durationS: 1000});
    expect(listFileActivities(buildGpx({points: drive}))).toEqual([]);
  });

  test('accepts a recording without elevation', () => {
    const track = parseTrack(text.replace(/<ele>.*?<\/ele>/g, ''));
    expect(track.elevationsM).toBeNull();
    expect(summarizeTrack(track)).toMatchObject({...expectedSummary, elevGainM: 0});
  });

  test.each([
    ['no times', text.replace(/<time>.*?<\/time>/g, '')],
    ['one time throughout', text.replace(/T07:\d\d:\d\d/g, 'T07:00:00')],
    ['only a route', buildGpx({points, isRoute: true})],
  ])('refuses a file with %s', (label, content) => {
    expect(() => summarizeGpx(content)).toThrow(
      expect.objectContaining({code: 'fileNoTimestamps'}),
    );
  });
});

describe('moving time', () => {
  /** Each phase is `[durationS, speedMPerS, intervalS]`. Positions scatter by up to 2 m. */
  function measureMovingTimeS(phases) {
    const random = createRandom(1);
    const [timesMs, lats] = [[startMs], [45]];
    let northM = 0;
    for (const [durationS, speedMPerS, intervalS = 1] of phases) {
      for (let elapsedS = 0; elapsedS < durationS; elapsedS += intervalS) {
        northM += speedMPerS * intervalS;
        timesMs.push(timesMs.at(-1) + 1000 * intervalS);
        lats.push(getMeridianLat(northM + 4 * (random() - 0.5)));
      }
    }
    return summarizeTrack(buildTrack({timesMs, lats, lons: lats.map(() => 6)})).movingTimeS;
  }

  test.each([
    ['a steep climb at 0.9 km/h', [[3600, 0.25]], 3600],
    [
      'a steep climb between two runs',
      [
        [600, 3],
        [1800, 0.3],
        [600, 3],
      ],
      3000,
    ],
    [
      'a walk break',
      [
        [600, 3.5],
        [30, 1.1],
        [600, 3.5],
      ],
      1230,
    ],
    [
      'a traffic light',
      [
        [600, 3],
        [40, 0],
        [600, 3],
      ],
      1200,
    ],
    [
      'a rest during a steep climb',
      [
        [1800, 0.3],
        [900, 0],
        [1800, 0.3],
      ],
      3600,
    ],
    [
      'standing at the start and finish',
      [
        [300, 0],
        [1200, 3],
        [300, 0],
      ],
      1200,
    ],
    [
      'a watch paused for ten minutes',
      [
        [600, 3],
        [600, 0.05, 600],
        [600, 3],
      ],
      1210,
    ],
    [
      'five minutes without a signal',
      [
        [600, 3],
        [300, 3, 300],
        [600, 3],
      ],
      1500,
    ],
    ['a point every two minutes', [[7200, 1.2, 120]], 7200],
    [
      'a stop with a point every minute',
      [
        [1200, 3, 60],
        [180, 0, 60],
        [1200, 3, 60],
      ],
      2400,
    ],
  ])('%s', (label, phases, expectedS) => {
    expect(Math.abs(measureMovingTimeS(phases) - expectedS)).toBeLessThan(0.005 * expectedS);
  });

  test('uses distances when there are no positions', () => {
    const distancesM = [0, 150, 300, 300, 300, 450, 600];
    const track = buildTrack({distancesM, timesMs: distancesM.map((_, index) => 60_000 * index)});
    expect(summarizeTrack(track)).toMatchObject({
      movingTimeS: 240,
      elapsedTimeS: 360,
      trackPolyline: null,
    });
  });
});

test('any track survives its blob, and its moving time is within its elapsed time', () => {
  const step = fc.record({
    durationMs: fc.nat(600_000),
    lengthM: fc.nat(500),
    elevationM: fc.integer({min: 100, max: 120}),
  });
  fc.assert(
    fc.property(fc.array(step, {minLength: 1}), fc.array(fc.nat(12)), (steps, segmentStarts) => {
      let timeMs = startMs;
      let distanceM = 0;
      const distancesM = steps.map(({lengthM}) => (distanceM += lengthM));
      const track = buildTrack({
        timesMs: steps.map(({durationMs}) => (timeMs += durationMs)),
        distancesM,
        lats: distancesM.map(northM => (45e6 + 9 * northM) / 1e6),
        lons: steps.map(() => -106.292291),
        elevationsM: steps.map(({elevationM}) => elevationM),
        segmentStarts,
      });
      expect(decodeTrack(encodeTrack(track))).toEqual(track);
      const {movingTimeS, elapsedTimeS, elevGainM} = summarizeTrack(track);
      expect(movingTimeS).toBeLessThanOrEqual(elapsedTimeS);
      expect(elevGainM).toBeLessThanOrEqual(20 * steps.length);
    }),
  );
});
