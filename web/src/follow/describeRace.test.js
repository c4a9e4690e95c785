import {expect, test} from 'vitest';
import {HOUR_MS, MINUTE_MS} from '@ridgepace/shared';
import {describeRace} from './describeRace.js';
import {applyPositions, applySnapshot} from './shareState.js';

// Saturday 22:00 in Paris. Clocks go back at 03:00 that night.
const START_MS = Date.parse('2027-10-30T20:00Z');
const POSITION_MS = START_MS + 2 * HOUR_MS;
const PREFERENCES = {units: 'km', timeZone: 'race'};

const snapshot = {
  serverNowMs: POSITION_MS,
  expiresAtMs: START_MS + 24 * HOUR_MS,
  race: {
    name: 'Night 50K',
    distanceM: 50_000,
    elevGainM: 3048,
    utcOffsets: [
      {fromMs: 0, offsetMinutes: 120},
      {fromMs: Date.parse('2027-10-31T01:00Z'), offsetMinutes: 60},
    ],
    checkpoints: [
      {name: 'Bridge', distanceM: 5000},
      {name: 'Col', distanceM: 25_000},
    ],
  },
  course: {line: '', elevationsM: [1000, 2048, 1000]},
  track: '_p~iF~ps|U',
  positions: [{sequence: 2, timeMs: POSITION_MS, lat: 38.6, lon: -120.3, progressM: 12_500}],
  timing: {
    startMs: START_MS,
    projectedFinishMs: START_MS + 9 * HOUR_MS,
    checkpointTimesMs: [null, START_MS + 4.5 * HOUR_MS],
  },
};
const state = applySnapshot(null, snapshot, POSITION_MS + HOUR_MS);

test('times are race-local across midnight and a clock change', () => {
  const {stops, ...description} = describeRace(state, PREFERENCES, POSITION_MS + 1000);
  expect(stops.map(stop => [stop.name, stop.state, stop.time])).toEqual([
    ['Bridge', 'passed', ''],
    ['Col', 'next', 'Sun 02:30'],
    ['Finish', 'later', 'Sun 06:00'],
  ]);
  expect(description).toMatchObject({
    elapsed: '2\u00a0h',
    nextWait: 'in 2\u00a0h\u00a030\u00a0min',
    progressShare: 0.25,
    coordinates: '38.60000, -120.30000',
  });
});

test.each([
  [4980, 'Arrived'],
  [5100, 'Arrived'],
  [5300, 'Passed'],
])('at %i m, a checkpoint at 5 km with an arrival time reads "%s"', (progressM, expected) => {
  const stationState = {
    ...state,
    position: {...state.position, progressM},
    timing: {...state.timing, checkpointTimesMs: [POSITION_MS - 10 * MINUTE_MS, null]},
  };
  const {stops, nextName} = describeRace(stationState, PREFERENCES, POSITION_MS);
  expect(stops.map(stop => stop.timeLabel)).toEqual([expected, '', 'Expected']);
  expect(nextName).toBe('Col');
});

test('a checkpoint beyond its listed distance is expected until the phone reports the arrival', () => {
  const dueState = {
    ...state,
    position: {...state.position, progressM: 5900},
    timing: {...state.timing, checkpointTimesMs: [POSITION_MS + 1, null]},
  };
  expect(describeRace(dueState, PREFERENCES, POSITION_MS)).toMatchObject({
    nextName: 'Bridge',
    nextDistance: 'Close by',
    nextTime: 'About now',
  });
});

test('an arrival that has happened is not rounded up into the future', () => {
  const timeMs = POSITION_MS + 40_000;
  const timing = {...state.timing, checkpointTimesMs: [timeMs, timeMs + HOUR_MS]};
  const {stops} = describeRace(
    {...state, timing, position: {...state.position, timeMs}},
    PREFERENCES,
    timeMs,
  );
  expect([stops[0].time, stops[1].time]).toEqual(['Sun 00:00', 'Sun 01:01']);
});

test("times follow the browser's 12-hour clock", () => {
  const regionalSettings = {uses24HourClock: false, isMonthFirst: true};
  expect(describeRace(state, {...PREFERENCES, regionalSettings}, POSITION_MS)).toMatchObject({
    status: 'Last position Sun 12:00\u00a0am',
    projectedFinish: 'Sun 6:00\u00a0am',
  });
});

test('miles convert distances and elevations', () => {
  expect(describeRace(state, {...PREFERENCES, units: 'mi'}, POSITION_MS)).toMatchObject({
    distanceDone: '7.8',
    distanceTotal: 'of 31.1',
    nextDistance: '7.8\u00a0mi to go',
    elevationSummary: 'At 5,000\u00a0ft\u00a0· 10,000\u00a0ft total climb',
  });
});

test("the no-signal notice starts after five minutes, and not for the page's own connection", () => {
  const getNotice = (currentState, ageMs) =>
    describeRace(currentState, PREFERENCES, POSITION_MS + ageMs).noticeTitle;
  expect(getNotice(state, 5 * MINUTE_MS - 1)).toBeUndefined();
  expect(getNotice(state, 5 * MINUTE_MS)).toBe('No signal since Sun 00:00');
  expect(getNotice({...state, connection: 'offline'}, HOUR_MS)).toBe('Reconnecting…');
});

test('the race time stops at the line, before the runner presses Finish', () => {
  const timing = {...state.timing, finishedMs: POSITION_MS - 90_000};
  expect(describeRace({...state, timing}, PREFERENCES, POSITION_MS + HOUR_MS)).toMatchObject({
    elapsedLabel: 'Finish time',
    elapsed: '1:58:30',
    finishLabel: 'Finished',
    projectedFinish: 'Sat 23:58',
  });
});

test('an expected time that has passed without a signal is not shown', () => {
  const {stops, nextTime} = describeRace(state, PREFERENCES, START_MS + 5 * HOUR_MS);
  expect([nextTime, stops[1].time, stops[2].time]).toEqual([
    'No news yet',
    'No news yet',
    'Sun 06:00',
  ]);
});

test('before the start, without estimates, the page counts down', () => {
  const timing = {
    startMs: POSITION_MS + 20 * MINUTE_MS,
    projectedFinishMs: null,
    checkpointTimesMs: [],
  };
  expect(describeRace({...state, timing}, PREFERENCES, POSITION_MS)).toMatchObject({
    elapsedLabel: 'Starts in',
    elapsed: '20\u00a0min',
    projectedFinish: '–',
    nextWait: '',
  });
});

test('updates and the snapshot after a reconnection extend the track and keep the course', () => {
  const {course, track, ...resumedSnapshot} = snapshot;
  const updatedState = applyPositions(state, {positions: [{lat: 38.7, lon: -120.4}]});
  const positions = [{lat: 38.8, lon: -120.5}];
  expect(state.clockOffsetMs).toBe(-HOUR_MS);
  expect(applySnapshot(updatedState, {...resumedSnapshot, positions}, 0)).toMatchObject({
    course,
    track: {lats: [38.5, 38.6, 38.7, 38.8]},
    position: positions[0],
  });
});
