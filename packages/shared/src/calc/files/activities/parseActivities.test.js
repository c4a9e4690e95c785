import {gzipSync, zipSync} from 'fflate';
import FitParser from 'fit-file-parser';
import {describe, expect, test} from 'vitest';
import {
  buildFileId,
  buildFitActivity,
  buildFitCourse,
  buildRecord,
  buildSession,
  buildTimerEvent,
  encodeFit,
} from '../../../../../../test/builders/fit.js';
import {
  buildGpx,
  buildLinePoints,
  buildMultiTrackGpx,
} from '../../../../../../test/builders/gpx.js';
import {buildTcx} from '../../../../../../test/builders/tcx.js';
import {listFileActivities} from '../../../../../../test/builders/tracks.js';
import {
  DAY_MS,
  HOUR_MS,
  detectFilePurposeInSteps,
  moveActivityStart,
  parseActivities,
  peekFitFile,
  runSteps,
} from '../../../index.js';

const START_AT = '2026-05-01T07:00:00.000Z';
const startMs = Date.parse(START_AT);
// 201 points, 15 m and 5 s apart. The heart rate is 140 for the first half and 160 for the second.
const points = buildLinePoints({
  distanceM: 3000,
  elevGainM: 40,
  stepM: 15,
  startMs,
  durationS: 1000,
}).map((point, index) => ({
  ...point,
  distanceM: 15 * index,
  heartRateBpm: index <= 100 ? 140 : 160,
}));
const expectedFields = {
  startAt: START_AT,
  kind: 'run',
  isIndoor: false,
  distanceM: 3000,
  movingTimeS: 1000,
  elapsedTimeS: 1000,
  elevGainM: 40,
  elevLossM: 0,
  averageHeartRateBpm: 150,
  omittedParts: [],
};
const fitBytes = buildFitActivity({points});
const records = points.map(buildRecord);
const listFields = content => listFileActivities(content).map(activity => activity.fields);
const parseContent = content =>
  parseActivities(Buffer.from(content), {nowMs: startMs + 30 * DAY_MS});
const shiftPoints = (items, shiftMs) =>
  items.map(point => ({...point, timeMs: point.timeMs + shiftMs}));
const shiftFrom = (index, shiftMs) => [
  ...points.slice(0, index),
  ...shiftPoints(points.slice(index), shiftMs),
];

test('the generated FIT file is valid for another decoder', async () => {
  const parsed = await new FitParser({force: false}).parseAsync(Buffer.from(fitBytes));
  expect(parsed.records).toHaveLength(201);
  expect(parsed.records[200]).toMatchObject({
    position_lat: expect.closeTo(45.02698, 5),
    distance: 3000,
    heart_rate: 160,
    timestamp: new Date(startMs + 1_000_000),
  });
});

test.each(
  Object.entries({
    GPX: buildGpx({points}),
    TCX: buildTcx({points, distanceM: 3000, timerTimeS: 1000}),
    'TCX with spaces before it, gzipped': gzipSync(Buffer.from(`          ${buildTcx({points})}`)),
    'TCX whose distance restarts in each lap': buildTcx({
      laps: [
        {points: points.slice(0, 101)},
        {points: points.slice(101).map(point => ({...point, distanceM: point.distanceM - 1500}))},
      ],
    }),
    FIT: fitBytes,
    'big-endian FIT': buildFitActivity({points, isBigEndian: true}),
    'FIT with developer fields': buildFitActivity({points, hasDeveloperField: true}),
    'FIT with compressed times': buildFitActivity({points, hasCompressedTimes: true}),
    'FIT with position and altitude in separate records': buildFitActivity({
      points: points.flatMap(({lat, lon, ...point}) => [point, {lat, lon, timeMs: point.timeMs}]),
    }),
    'chained FIT with the session first': Buffer.concat([
      encodeFit([buildFileId(4), buildSession(points, {distanceM: 3000}), ...records.slice(0, 90)]),
      encodeFit(records.slice(90), {isBigEndian: true}),
    ]),
    'gzipped FIT': gzipSync(fitBytes),
    'a ZIP from macOS': zipSync({
      'run.fit': fitBytes,
      '__MACOSX/._run.fit': fitBytes,
      'notes.txt': Buffer.from('Easy'),
    }),
    'a stored ZIP of a gzipped file': zipSync({'run.fit.gz': gzipSync(fitBytes)}, {level: 0}),
    'GPX from the last point to the first': buildGpx({points: points.toReversed()}),
    'GPX with two points swapped': buildGpx({
      points: points.with(80, points[81]).with(81, points[80]),
    }),
    'GPX whose clock jumps 20 days': buildGpx({points: shiftFrom(100, 20 * DAY_MS + 77_000)}),
    'GPX whose clock steps back an hour': buildGpx({points: shiftFrom(100, -HOUR_MS)}),
    'GPX whose clock steps back a minute': buildGpx({points: shiftFrom(100, -60_000)}),
    'GPX whose clock is set after ten points': buildGpx({
      points: [...shiftPoints(points.slice(0, 10), -900 * DAY_MS), ...points.slice(10)],
    }),
    'FIT whose clock jumps 20 days': buildFitActivity({
      points: shiftFrom(100, 20 * DAY_MS),
      session: {distanceM: 3000},
    }),
  }),
)('the same run as %s has the same figures', (label, content) => {
  expect(listFields(content)).toMatchObject([expectedFields]);
});

describe('FIT', () => {
  test('the totals of the session outrank those of the track', () => {
    const session = {distanceM: 3050, elevGainM: 52, elevLossM: 9, averageHeartRateBpm: 147};
    expect(listFileActivities(buildFitActivity({points, subSport: 3, session}))).toMatchObject([
      {
        fields: {...session, kind: 'trail', deviceName: 'Garmin'},
        isGainStated: true,
        isKindGuessed: false,
      },
    ]);
  });

  test('each session is an activity, and other sports are skipped', () => {
    const legs = [points.slice(0, 61), points.slice(61, 120), points.slice(120)];
    const sessions = legs.map((leg, index) => buildSession(leg, {sport: index === 1 ? 2 : 1}));
    expect(parseContent(encodeFit([buildFileId(4), ...records, ...sessions]))).toMatchObject({
      activities: [{fields: {distanceM: 900}}, {fields: {distanceM: 1200}}],
      skipped: [{reason: 'otherSport', startAt: '2026-05-01T07:05:05.000Z'}],
    });
  });

  test('a night in a hut is part of the elapsed time', () => {
    const session = {distanceM: 3000, timerTimeS: 1000};
    expect(
      listFields(buildFitActivity({points: shiftFrom(100, 13.5 * HOUR_MS), session})),
    ).toMatchObject([{distanceM: 3000, movingTimeS: 995, elapsedTimeS: 49_600}]);
  });

  test('a session without records gives totals without a track', () => {
    const session = {startMs, distanceM: 5000, elapsedTimeS: 1600, timerTimeS: 1500};
    expect(listFileActivities(buildFitActivity({points: [], session}))).toMatchObject([
      {
        track: null,
        fields: {distanceM: 5000, movingTimeS: 1500, elapsedTimeS: 1600, isElevationUnknown: true},
      },
    ]);
  });

  test('sleep data is skipped, and is told from its first bytes', () => {
    const bytes = encodeFit([buildFileId(49, startMs)]);
    expect(parseContent(bytes)).toEqual({
      activities: [],
      skipped: [{reason: 'notActivity', startAt: null}],
    });
    expect(peekFitFile(bytes)).toEqual({isActivity: false, createdAtMs: startMs});
    expect(peekFitFile(fitBytes.slice(0, 64))).toEqual({isActivity: true, createdAtMs: startMs});
  });
});

test('a timer pause adds no distance, gain or moving time', () => {
  const segments = [points.slice(0, 81), points.slice(120)].map(segment =>
    segment.map(({distanceM, ...point}) => point),
  );
  const events = [
    buildTimerEvent(points[80].timeMs, false),
    buildTimerEvent(points[120].timeMs, true),
  ];
  const bytes = encodeFit([buildFileId(4), ...events, ...segments.flat().map(buildRecord)]);
  for (const content of [bytes, buildTcx({segments})]) {
    expect(listFields(content)).toMatchObject([
      {distanceM: 2400, elevGainM: 32, movingTimeS: 800, elapsedTimeS: 1000, omittedParts: []},
    ]);
  }
});

test('a treadmill run is indoors and keeps its heart rates', () => {
  const samples = points.map(({timeMs, heartRateBpm}) => ({timeMs, heartRateBpm}));
  const totals = {distanceM: 3000, timerTimeS: 990};
  for (const content of [
    buildFitActivity({points: samples, subSport: 1, session: totals}),
    buildTcx({points: samples, ...totals}),
  ]) {
    const [{fields, track}] = listFileActivities(content);
    expect(fields).toMatchObject({
      isIndoor: true,
      distanceM: 3000,
      movingTimeS: 990,
      trackPolyline: null,
    });
    expect(track.heartRatesBpm).toEqual(samples.map(sample => sample.heartRateBpm));
  }
});

test('GPX tracks are one activity until the sport changes or hours pass', () => {
  const content = buildMultiTrackGpx([
    {type: 'running', points: shiftPoints(points, 9 * HOUR_MS)},
    {type: 'running', points: points.slice(0, 31)},
    {points: points.slice(30, 61)},
    {type: 'cycling', points: points.slice(60, 121)},
    {type: 'running', points: points.slice(120)},
  ]);
  expect(listFields(content).map(fields => fields.distanceM)).toEqual([900, 1200, 3000]);
});

test('the same loop on two days is two activities, not a jump of the clock', () => {
  const loop = points.map((point, index) => ({
    ...point,
    lat: points[Math.min(index, 200 - index)].lat,
  }));
  const content = buildGpx({points: [...loop, ...shiftPoints(loop, 3 * DAY_MS)]});
  expect(listFields(content).map(fields => fields.distanceM)).toEqual([3000, 3000]);
});

test('a date 1,024 weeks early comes with its correction', () => {
  const [activity] = listFileActivities(buildGpx({points: shiftPoints(points, -7168 * DAY_MS)}));
  expect(activity).toMatchObject({
    fields: {startAt: '2006-09-15T07:00:00.000Z'},
    correctedStartAt: START_AT,
  });
  expect(moveActivityStart(activity, START_AT)).toEqual(listFileActivities(buildGpx({points}))[0]);
});

test.each([
  ['a FIT course', buildFitCourse({name: 'Plan', points}), 'fileNoTimestamps'],
  ['a FIT header alone', fitBytes.slice(0, 14), 'fileTruncated'],
  ['an unset clock', buildGpx({points: shiftPoints(points, -startMs)}), 'recordingDateImplausible'],
  [
    'a future date',
    buildGpx({points: shiftPoints(points, 90 * DAY_MS)}),
    'recordingDateImplausible',
  ],
  [
    'no movement',
    buildGpx({points: points.map(point => ({...point, lat: 45}))}),
    'recordingStationary',
  ],
  ['half a gzip file', gzipSync(fitBytes).slice(0, 900), 'fileDamaged'],
  ['half a ZIP', zipSync({'run.fit': fitBytes}).slice(0, 900), 'fileTruncated'],
  ['a ZIP of other files', zipSync({'notes.txt': Buffer.from('Easy')}), 'archiveNoTrackFile'],
])('refuses %s', (label, content, code) => {
  expect(() => parseContent(content)).toThrow(expect.objectContaining({code}));
});

test.each([
  ['a FIT activity', fitBytes, 'activity'],
  ['a TCX activity', buildTcx({points}), 'activity'],
  ['a FIT course', buildFitCourse({name: 'Plan', points}), 'course'],
  ['GPX without times', buildGpx({points: buildLinePoints({distanceM: 100})}), 'course'],
  ['GPX with times', buildGpx({points}), null],
])('the purpose of %s', (label, content, expected) => {
  expect(runSteps(detectFilePurposeInSteps(Buffer.from(content)))).toBe(expected);
});
