import {afterEach, expect, onTestFinished, test} from 'vitest';
import {MINUTE_MS, getRaceStartMs, isLateStartLikely} from '@ridgepace/shared';
import {buildLinePoints} from '../builders/gpx.js';
import {buildLiveRace, listCourseFixes} from '../builders/liveRace.js';
import {buildRace} from '../builders/records.js';
import {connectFollower} from '../support/connectFollower.js';
import {launchRecordingPhone} from '../support/recordingPhone.js';
import {startTestServer} from '../support/startTestServer.js';

const {raceId, course, records} = buildLiveRace({distanceM: 12_000, elevGainM: 0, lapCount: 6});
let phone;
afterEach(() => phone.stopApp());

const runCourse = (fromM, toM) => phone.emitFixes(listCourseFixes(course, {fromM, toM}));
const getDetails = () => phone.getRecording().details;
const getPlan = () => phone.runtime.liveRace.store.getState().plan;
const getRace = () => phone.runtime.database.getRecord('race', raceId);

function selectCorrection(isSelected) {
  const {listCorrections, correctProgress} = phone.runtime.liveRace;
  return correctProgress(listCorrections(phone.getRecording(), getPlan(), 'km').find(isSelected));
}

test('a corrected lap reaches followers without a new fix, and survives a kill and a new start time', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  phone = await launchRecordingPhone({server, user: await server.createUser(), records});
  await phone.startRace(raceId);
  const {startMs} = phone.getRecording();
  const {sharing} = phone.runtime;
  await sharing.startSharing({race: getRace(), startMs});
  const follower = connectFollower(sharing.store.getState().activeShare.url, {
    serverUrl: server.url,
  });
  onTestFinished(follower.close);

  // Two whole laps without fixes look like a stop.
  await runCourse(0, 3000);
  phone.services.clock.advanceTime(22 * MINUTE_MS);
  await runCourse(7000, 8500);
  expect(getDetails().progress.progressM).toBeCloseTo(4500, -1);
  expect(getDetails().uncertainSinceMs).toBeGreaterThan(startMs);
  expect(Object.keys(getDetails().progress.arrivalsMs)).toEqual(['checkpoint-1']);

  await selectCorrection(({lapNumber}) => lapNumber === 5);
  expect(getDetails().uncertainSinceMs).toBeNull();
  expect(getDetails().progress.arrivalsMs).toEqual({});
  await expect.poll(() => follower.positions.at(-1)?.progressM, {timeout: 30_000}).toBe(8500);

  await phone.killApp();
  await runCourse(8500, 9000);
  await phone.runtime.liveRace.setActualStart(startMs - 10_000);
  expect(getDetails().progress.progressM).toBeCloseTo(9000, -1);
});

test.each([
  ['by itself', 7000, 32, false],
  ['when asked, if it began beside the start line', 6140, 28, true],
])(
  'a recording begun in mid-race finds its start and lap %s',
  async (_, fromM, minutes, isAsked) => {
    phone = await launchRecordingPhone({records});
    const {clock} = phone.services;
    const scheduledMs = getRaceStartMs(getRace());
    // The estimate is 3,240 s, so 7 km take about 32 minutes.
    clock.advanceTime(scheduledMs + minutes * MINUTE_MS - clock.getNowMs());
    await phone.startRace(raceId);
    await runCourse(fromM, fromM + 300);
    expect(isLateStartLikely(getPlan(), phone.getRecording(), clock.getNowMs())).toBe(isAsked);

    if (isAsked) await phone.runtime.liveRace.setActualStart(scheduledMs);
    expect(phone.getRecording().startMs).toBe(scheduledMs);
    expect(getDetails().progress.progressM).toBeCloseTo(fromM + 300, -1);
    expect(isLateStartLikely(getPlan(), phone.getRecording(), clock.getNowMs())).toBe(false);
  },
);

test('without a course, distance counts on from the chosen marker', async () => {
  phone = await launchRecordingPhone({records: [{type: 'race', fields: buildRace({id: raceId})}]});
  await phone.startRace(raceId);
  const fixes = buildLinePoints({distanceM: 1500, stepM: 10});
  await phone.emitFixes(fixes.slice(0, 101));
  await selectCorrection(({progressM}) => progressM === 21_000);
  await phone.emitFixes(fixes.slice(101));
  expect(getDetails().progress.progressM).toBeCloseTo(21_500, 0);
});

test.each([13_200, 10_800])(
  'a distance edited to %d m in mid-race is no shortcut',
  async distanceM => {
    phone = await launchRecordingPhone({records});
    await phone.startRace(raceId);
    await runCourse(0, 6000);
    await phone.runtime.database.saveRecord('race', {id: raceId, distanceM});
    await phone.emitFixes([]);
    await runCourse(6000, 6300);
    expect(await phone.runtime.liveRace.endRace('abandoned')).toMatchObject({
      reached: {distanceM: expect.closeTo((6300 / 12_000) * distanceM, -2)},
      question: null,
    });
  },
);
