import {HOUR_MS, MINUTE_MS, predictArrival} from '@ridgepace/shared';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildPublication} from '../../../../test/builders/sharing.js';
import {describeRace} from '../describeRace.js';
import {createFormatters} from '../formatters.js';
import {applyProgress, applyRaceUpdate} from '../shareState.js';
import {t} from '../translate.js';
import {assessEntry} from './assessEntry.js';
import {buildMapUrl} from './buildMapUrl.js';
import {projectRaceLink} from './projectRaceLink.js';
import {parseElapsedMs, resolveClockTime, selectLikelyDate} from './typedTimes.js';

// Saturday 07:00 at the race: 50 km in 10 h, with crew at the second and fourth of four checkpoints.
const START_MS = Date.UTC(2027, 7, 21, 5);
const PREFERENCES = {units: 'km', timeZone: 'race'};
const getTimeMs = hours => START_MS + hours * HOUR_MS;

function buildState({records = [], share = null, role = 'crew', ...progress} = {}) {
  const update = {
    ...buildPublication({startMs: START_MS}),
    ...{role, share, cursor: {version: 2}, serverNowMs: START_MS, expiresAtMs: getTimeMs(200)},
    progress: {scheduledStartMs: START_MS, records, finishS: null, withdrawal: null, ...progress},
  };
  return applyRaceUpdate(null, update, START_MS);
}

const buildRecord = (number, source, arrivalHours, departureHours) => ({
  stationId: number === 5 ? 'finish' : `checkpoint-${number}`,
  source,
  arrivalMs: getTimeMs(arrivalHours),
  departureMs: departureHours ? getTimeMs(departureHours) : null,
});

const buildStartRecord = (source, hours) => ({
  stationId: 'start',
  source,
  arrivalMs: null,
  departureMs: getTimeMs(hours),
});

const buildStartEntry = hours => ({
  stationId: 'start',
  fieldName: 'departureMs',
  timeMs: getTimeMs(hours),
});

const buildEntry = (number, hours, fieldName = 'arrivalMs') => ({
  stationId: `checkpoint-${number}`,
  fieldName,
  timeMs: getTimeMs(hours),
});

const buildShare = (progressM, hours, checkpointHours = []) => ({
  track: '',
  positions: [{lat: 45.9, lon: 6.87, progressM, timeMs: getTimeMs(hours)}],
  timing: {effortShare: progressM / 50_000, checkpointTimesMs: checkpointHours.map(getTimeMs)},
});

const listRemainingIds = (state, hours, entries = []) =>
  projectRaceLink(state, entries, getTimeMs(hours)).remainingStops.map(stop => stop.id);

test("an unsent entry gives predictArrival's times", () => {
  const {stations} = projectRaceLink(buildState(), [buildEntry(2, 4)], getTimeMs(4));
  const expected = predictArrival({
    passages: [{effortShare: 0.4, elapsedS: 4 * 3600}],
    targetS: 36_000,
    effortShare: 0.8,
    targetSd: {early: 0.1, late: 0.1},
  });
  const {expectedMs, earlyMs, lateMs, crewDeadlineMs} = stations[3];
  expect(
    [expectedMs, earlyMs, lateMs, crewDeadlineMs].map(timeMs => (timeMs - START_MS) / 1000),
  ).toEqual(
    ['arrivalS', 'earlyS', 'lateS', 'crewDeadlineS'].map(name => Math.round(expected[name])),
  );
});

test('no expected time is in the past, and a passed window says so', () => {
  const state = buildState({records: [buildRecord(1, 'crew', 2)]});
  fc.assert(
    fc.property(fc.integer({min: 120, max: 2000}), minutes => {
      const nowMs = START_MS + minutes * MINUTE_MS;
      for (const stop of describeRace(state, PREFERENCES, nowMs).stops.slice(2)) {
        expect(Math.min(stop.crewDeadlineMs, stop.earlyMs, stop.expectedMs)).toBeGreaterThanOrEqual(
          nowMs,
        );
        expect(/\d/.test(stop.time)).toBe(stop.expectedMs >= nowMs + MINUTE_MS);
      }
    }),
  );
  expect(describeRace(state, PREFERENCES, getTimeMs(6)).stops[2].time).toBe('No news yet');
});

test('the page leads with a crew stop until the runner has left it', () => {
  const [second, fourth] = ['checkpoint-2', 'checkpoint-4'];
  const state = buildState();
  expect(listRemainingIds(state, 1)).toEqual([second, fourth, 'finish']);
  expect(listRemainingIds(state, 4.5, [buildEntry(2, 4)])[0]).toBe(second);
  expect(listRemainingIds(state, 5.1, [buildEntry(2, 4)])[0]).toBe(fourth);
  expect(listRemainingIds(state, 4.2, [buildEntry(2, 4.2, 'departureMs')])[0]).toBe(fourth);
  // Without news a crew may still be waiting; and the station can be 900 m further than listed.
  expect(listRemainingIds(state, 7.5)[0]).toBe(second);
  expect(listRemainingIds({...state, skippedStationId: second}, 7.5)[0]).toBe(fourth);
  expect(listRemainingIds(buildState({role: 'family'}), 7.5)[0]).toBe(fourth);
  expect(listRemainingIds(buildState({share: buildShare(20_900, 4, [2, 4.01])}), 4)[0]).toBe(
    second,
  );
  expect(listRemainingIds(buildState({share: buildShare(20_900, 4, [2, 3.8])}), 4)[0]).toBe(fourth);
});

test.each([
  ['the first arrival at the line', {records: [buildRecord(5, 'gps', 10)]}, 36_000],
  ["the runner's result", {records: [buildRecord(5, 'gps', 10)], finishS: 35_990}, 35_990],
  ['a result without passages', {finishS: 35_990}, 35_990],
  ['a withdrawal', {withdrawal: {timeMs: getTimeMs(3), isConfirmed: false}}, null],
])('%s ends the projection', (_, progress, expectedFinishS) => {
  const {outlook, stops} = describeRace(buildState(progress), PREFERENCES, getTimeMs(11));
  expect(outlook).toMatchObject({ending: {finishS: expectedFinishS}, remainingStops: []});
  expect(stops.filter(stop => stop.expectedMs)).toEqual([]);
});

test('a race that is abandoned and then moved to the next day counts down again', () => {
  const state = buildState({
    scheduledStartMs: getTimeMs(24),
    records: [buildStartRecord('gps', 0), buildRecord(1, 'tap', 2)],
    withdrawal: {timeMs: getTimeMs(3), isConfirmed: false},
  });
  const {startMs, ending, progressM} = projectRaceLink(state, [], getTimeMs(4));
  expect([startMs, ending, progressM]).toEqual([getTimeMs(24), null, null]);
});

test.each([
  ['applies', 1, {records: [buildRecord(1, 'gps', 0.5)]}],
  ["yields to the runner's earlier tap", 0, {records: [buildRecord(1, 'tap', 0.5)]}],
  ['lapses when the race moves to the next day', 24, {scheduledStartMs: getTimeMs(24)}],
])("the crew's start %s", (_, expectedHours, progress) => {
  const {startMs} = projectRaceLink(buildState(progress), [buildStartEntry(1)], getTimeMs(2));
  expect(startMs).toBe(getTimeMs(expectedHours));
});

const FIRST_PASSAGE = buildRecord(1, 'tap', 1.7, 1.8);

test.each([
  [null, null, buildEntry(2, 4), [FIRST_PASSAGE]],
  [null, null, buildEntry(2, 4.05), [buildRecord(2, 'gps', 4, 4)]],
  [null, null, buildEntry(2, 6.5, 'departureMs'), [buildRecord(2, 'crew', 4)]],
  ['future', true, buildEntry(2, 12.1), []],
  ['beforeEarlier', true, buildEntry(2, -1), []],
  ['beforeEarlier', true, buildEntry(2, 1.75), [FIRST_PASSAGE]],
  ['beforeEarlier', true, buildEntry(2, 3.9, 'departureMs'), [buildRecord(2, 'crew', 4)]],
  ['afterLater', false, buildEntry(2, 6), [buildRecord(3, 'gps', 5.5)]],
  ['setByRunner', true, buildEntry(1, 1.6), [FIRST_PASSAGE]],
  ['tooFast', false, buildEntry(4, 4), [FIRST_PASSAGE]],
  ['tooFast', false, buildEntry(2, 5.4), [buildRecord(3, 'gps', 5.5)]],
  ['tooSlow', false, buildEntry(2, 11), [FIRST_PASSAGE]],
  ['longStop', false, buildEntry(2, 11, 'departureMs'), [buildRecord(2, 'crew', 4)]],
  ['shortStop', false, buildEntry(2, 4.001, 'departureMs'), [buildRecord(2, 'gps', 4)]],
  [null, null, buildEntry(2, 4.01, 'departureMs'), [buildRecord(2, 'crew', 4)]],
  [null, null, buildStartEntry(0.5), []],
  ['shiftedStart', false, buildStartEntry(6), []],
  ['afterLater', true, buildStartEntry(2), [FIRST_PASSAGE]],
  ['farAway', false, buildEntry(2, 4), [], buildShare(15_000, 4)],
])('an entry is assessed as %s (case %#)', (expectedCode, isRefused, entry, records, share) => {
  const state = buildState({records, share});
  const view = {state, entries: [], nowMs: getTimeMs(12)};
  const query = assessEntry(entry, view, createFormatters(state.race, PREFERENCES));
  expect([query?.code ?? null, query?.isRefused ?? null]).toEqual([expectedCode, isRefused]);
  if (query) expect(t(`entry.queries.${query.code}`, query.values)).not.toMatch(/undefined|NaN/);
});

test.each([
  ...['27:05', ' 27.05', '27,05', '27h05', '27 h 5 min', '2705', '２７：０５\u200b'].map(text => [
    text,
    97_500,
  ]),
  ['27:05:30', 97_530],
  ['27h', 97_200],
  ['3:07', 11_220],
  ...['', '27', '27.5', '27:65', '-3:00', 'soon'].map(text => [text, null]),
])('the race time "%s" is %s s', (text, expectedS) => {
  expect(parseElapsedMs(text)).toBe(expectedS && expectedS * 1000);
});

test.each([
  ['23:50', 17, 17.2, '2027-08-21'],
  ['00:05', 17, 17.2, '2027-08-22'],
  ['10:00', 3, 30, '2027-08-21'],
  ['10:00', 26, 30, '2027-08-22'],
])(
  '%s, expected at hour %d and typed at hour %d, is on %s',
  (time, likelyHours, nowHours, expected) => {
    const times = {startMs: START_MS, likelyMs: getTimeMs(likelyHours), nowMs: getTimeMs(nowHours)};
    expect(selectLikelyDate(buildState().race, time, times)).toBe(expected);
  },
);

test.each([
  ['02:30', 0.75, 0.5],
  ['02:30', 1.75, 1.5],
  ['01:30', 1.75, -0.5],
])('%s, typed at %d h UTC on the night that summer time ends, is %d h', (time, now, expected) => {
  const getUtcMs = hours => Date.UTC(2027, 9, 31) + hours * HOUR_MS;
  const utcOffsets = [
    {fromMs: 0, offsetMinutes: 120},
    {fromMs: getUtcMs(1), offsetMinutes: 60},
  ];
  expect(resolveClockTime({utcOffsets}, {date: '2027-10-31', time}, getUtcMs(now))).toBe(
    getUtcMs(expected),
  );
});

test('an event that waited in a suspended tab does not set the clock back', () => {
  const update = {cursor: {version: 3}, share: null, serverNowMs: getTimeMs(1)};
  const getOffsetMs = state => applyRaceUpdate(state, update, getTimeMs(1.5)).clockOffsetMs;
  expect(getOffsetMs(buildState())).toBe(0);
  expect(getOffsetMs({...buildState(), connection: 'offline'})).toBe(-0.5 * HOUR_MS);
});

test("a page whose socket has gone silent gives its data's age", () => {
  const getStatus = hours => describeRace(buildState(), PREFERENCES, getTimeMs(hours)).status;
  expect(getStatus(0.01)).toBe('Crew page');
  expect(getStatus(3)).toMatch(/^Connecting · updated 3\sh ago$/);
});

test('a late response does not replace newer progress', () => {
  const state = buildState();
  expect(applyProgress(state, {version: 1, progress: {}})).toBe(state);
});

test("coordinates open the device's own map app", () => {
  const stop = {lat: 45.9, lon: -6.87, name: 'A & B (hut)'};
  expect(buildMapUrl(stop, 'Android')).toBe('geo:45.9,-6.87?q=45.9,-6.87(A%20%26%20B%20hut)');
  expect(buildMapUrl(stop, 'iPhone')).toBe('maps://?ll=45.9,-6.87&q=A%20%26%20B%20hut');
});
