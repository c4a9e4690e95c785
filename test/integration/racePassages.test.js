import {afterEach, beforeEach, describe, expect, onTestFinished, test} from 'vitest';
import {
  DAY_MS,
  MINUTE_MS,
  accountEndpoints,
  findLaterCheckpoint,
  getRaceStartMs,
} from '@ridgepace/shared';
import {getApplication} from '../../app/src/data/application.js';
import {getLiveOutlook} from '../../app/src/data/live/race/getLiveOutlook.js';
import {getRacePassages, listPassageRecords} from '../../app/src/data/passages/passageRecords.js';
import {startTcpRelay} from '../../dev/backend/startTcpRelay.js';
import {buildLiveRace, listCourseFixes} from '../builders/liveRace.js';
import {connectFollower} from '../support/connectFollower.js';
import {createSyncDevice} from '../support/createSyncDevice.js';
import {createManualClock, launchRecordingPhone} from '../support/recordingPhone.js';
import {startTestServer} from '../support/startTestServer.js';

const POLL_OPTIONS = {timeout: 30_000};
const PASSWORD = 'the first long password';
// A flat race of under an hour has an even pace: 1,000 s for each of its three legs.
const {raceId, course, ...liveRace} = buildLiveRace({elevGainM: 0, isInLocalZone: true});
const records = [...liveRace.records, {type: 'racePlan', fields: {id: raceId, goalS: 3000}}];
const START_MS = getRaceStartMs(records[0].fields);
let phone;
afterEach(() => phone.stopApp());

const runCourse = (fromM, toM) => phone.emitFixes(listCourseFixes(course, {fromM, toM, stepM: 20}));
const getRecord = type => phone.runtime.database.getRecord(type, raceId);
const getPassages = () => getRacePassages(phone.runtime.database, raceId).passages;
const getOutlook = () =>
  getLiveOutlook({
    recording: phone.getRecording(),
    plan: phone.runtime.liveRace.store.getState().plan,
    records: listPassageRecords(phone.runtime.database, raceId),
    nowMs: phone.runtime.liveRace.clock.getNowMs(),
  });

async function setGoal(goalS) {
  await phone.runtime.database.saveRecord('racePlan', {id: raceId, goalS});
  await phone.emitFixes([]);
}

async function launchAt(offsetMs) {
  phone = await launchRecordingPhone({records, clock: createManualClock(START_MS + offsetMs)});
}

async function startOnlineRace() {
  const clock = createManualClock(START_MS);
  const server = await startTestServer({clock});
  const network = await startTcpRelay({port: Number(new URL(server.url).port)});
  onTestFinished(server.close);
  onTestFinished(() => network.close());
  const user = await server.createUser({password: PASSWORD});
  phone = await launchRecordingPhone({server: {url: network.url, clock}, user, records});
  phone.services.notificationScheduler.setPermission('granted');
  await phone.startRace(raceId);
  return {server, network, user};
}

async function followNewLink() {
  const {sharing} = phone.runtime;
  await sharing.startSharing({race: getRecord('race'), startMs: START_MS});
  const follower = connectFollower(sharing.store.getState().activeShare.url);
  onTestFinished(() => follower.close());
  await expect.poll(() => follower.snapshots.length, POLL_OPTIONS).toBe(1);
  return follower;
}

describe('passages', () => {
  test('from GPS reach another phone, with a correction that wins', async () => {
    const {server, user} = await startOnlineRace();
    await runCourse(20, 4500);
    await phone.emitFixes(Array(60).fill(listCourseFixes(course, {fromM: 4500})[0]));
    await runCourse(4520, 9000);
    expect(getPassages()).toMatchObject({
      'checkpoint-1': {
        arrivalMs: expect.closeTo(START_MS + 1125_000, -4.5),
        departureMs: expect.closeTo(START_MS + 1425_000, -4.5),
      },
      'checkpoint-2': {departureMs: expect.closeTo(START_MS + 2300_000, -4.5)},
    });

    const times = {arrivalMs: START_MS + 1100_000, departureMs: START_MS + 1500_000};
    await phone.runtime.liveRace.correctPassage('checkpoint-1', times);
    await phone.runtime.sync.syncNow();
    const other = await createSyncDevice(server, await server.addUserSession(user));
    await other.runSync();
    expect(getRacePassages(other.database, raceId).passages['checkpoint-1']).toMatchObject(times);
  });

  test('a tap 1.4 km early can be undone anywhere near the listed distance', async () => {
    const long = buildLiveRace({distanceM: 45_000});
    phone = await launchRecordingPhone({records: long.records});
    await phone.startRace(raceId);
    const runTo = (fromM, toM) => phone.emitFixes(listCourseFixes(long.course, {fromM, toM}));
    await runTo(0, 13_600);
    await phone.runtime.liveRace.tapArrival('checkpoint-1');
    await runTo(13_600, 14_800);
    expect(getOutlook().stations[0]).toMatchObject({status: 'passed', source: 'tap', isNear: true});
    await phone.runtime.liveRace.undoArrival('checkpoint-1');
    expect(getOutlook().next).toMatchObject({
      id: 'checkpoint-1',
      remainingM: expect.closeTo(200, -1),
    });
  });

  test('without GPS, taps give the delay and the projection, also after a kill', async () => {
    await launchAt(0);
    const {clock, locationProvider} = phone.services;
    locationProvider.setPermission('denied');
    await phone.runtime.liveRace.startRace(getRecord('race'), {isGpsOff: true});
    clock.advanceTime(1000_000);
    await phone.runtime.liveRace.tapArrival('checkpoint-1');
    await phone.killApp();
    clock.advanceTime(120_000);
    expect(getOutlook()).toMatchObject({current: {id: 'checkpoint-1'}, delayS: 120});
    await phone.runtime.liveRace.tapDeparture('checkpoint-1');
    clock.advanceTime(300_000);
    expect(getOutlook()).toMatchObject({delayS: 120, projectedS: expect.closeTo(3120, -1)});
    expect(phone.runtime.liveRace.assessRace('finished').isFinish).toBe(false);

    clock.advanceTime(1700_000);
    expect(locationProvider.isWatching()).toBe(false);
    expect(await phone.runtime.liveRace.endRace('finished')).toMatchObject({
      finishS: 3120,
      question: null,
    });
    expect(getPassages().finish.arrivalMs).toBe(START_MS + 3120_000);
    expect(await phone.readLiveActivities()).toEqual([]);
  });

  test('survive a mistaken Finish, after which Start live continues the race', async () => {
    await launchAt(0);
    await phone.startRace(raceId);
    await runCourse(20, 6000);
    const passage = getPassages()['checkpoint-1'];
    await phone.runtime.liveRace.endRace('finished');
    await phone.startRace(raceId);
    await runCourse(6020, 12_000);
    expect((await phone.runtime.liveRace.endRace('finished')).finishS).toBe(3000);
    expect(getPassages()['checkpoint-1']).toEqual(passage);
  });
});

describe('without GPS', () => {
  const startRace = () => phone.runtime.liveRace.startRace(getRecord('race'), {isGpsOff: true});

  async function tapAfter(delayS, actionName, stationId) {
    phone.services.clock.advanceTime(delayS * 1000);
    await phone.runtime.liveRace[actionName](stationId);
  }

  beforeEach(async () => {
    await launchAt(-10 * MINUTE_MS);
    await startRace();
    await tapAfter(1600, 'tapArrival', 'checkpoint-1');
  });

  test('a double tap on In is not also Out', async () => {
    await tapAfter(0.3, 'tapDeparture', 'checkpoint-1');
    expect(getOutlook().current.id).toBe('checkpoint-1');
  });

  test('a forgotten Out is neither a long stop nor a reason to doubt the finish', async () => {
    await tapAfter(995, 'tapDeparture', 'checkpoint-1');
    await tapAfter(5, 'tapArrival', 'checkpoint-2');
    expect(getPassages()['checkpoint-1'].departureMs).toBeNull();
    phone.services.clock.advanceTime(1000_000);
    expect(phone.runtime.liveRace.assessRace('finished')).toMatchObject({
      finishS: 3000,
      question: null,
    });
  });

  test('undoing an In that followed Out by mistake keeps that Out', async () => {
    await tapAfter(60, 'tapDeparture', 'checkpoint-1');
    await tapAfter(2, 'tapArrival', 'checkpoint-2');
    await tapAfter(5, 'undoArrival', 'checkpoint-2');
    expect(getPassages()['checkpoint-1'].departureMs).toBe(START_MS + 1060_000);
    expect(getOutlook().next.id).toBe('checkpoint-2');
  });

  test('after a forgotten Out the next checkpoint is offered once it is within reach', () => {
    const findLaterAfter = delayS => {
      phone.services.clock.advanceTime(delayS * 1000);
      return findLaterCheckpoint(getOutlook(), phone.services.clock.getNowMs())?.id;
    };
    expect([600, 200].map(findLaterAfter)).toEqual([undefined, 'checkpoint-2']);
  });

  test('a start in mid-race counts from the schedule, and the result offers the press too', async () => {
    await phone.runtime.liveRace.discardRace();
    await startRace();
    await tapAfter(1000, 'tapArrival', 'checkpoint-2');
    expect(getOutlook().delayS).toBe(0);
    phone.services.clock.advanceTime(1000_000);
    expect(phone.runtime.liveRace.assessRace('finished')).toMatchObject({
      finishS: 3000,
      question: {code: 'startPress', alternative: {elapsedS: 2000}},
    });
  });

  test('starting again after a mistaken Finish keeps the start and the taps', async () => {
    await tapAfter(1200, 'endRace', 'finished');
    await startRace();
    expect(phone.getRecording().startMs).toBe(START_MS);
    expect(Object.keys(getPassages())).toEqual(['checkpoint-1']);
    await phone.runtime.liveRace.discardRace();
    expect(getRacePassages(phone.runtime.database, raceId).hasStarted).toBe(true);
  });

  test('the clock follows an edited start time, also through a mistyped date', async () => {
    const {date} = getRecord('race');
    for (const fields of [{startTime: '07:05'}, {date: '2099-01-01'}, {date}]) {
      await phone.runtime.database.saveRecord('race', {id: raceId, ...fields});
      await phone.emitFixes([]);
    }
    expect(phone.getRecording().startMs).toBe(START_MS + 5 * MINUTE_MS);
    expect(getOutlook().delayS).toBe(-300);
  });
});

describe('the start plan', () => {
  test('follows the target until the gun, and stays when the runner switches it later', async () => {
    await launchAt(-5 * MINUTE_MS);
    await phone.startRace(raceId);
    await setGoal(2700);
    phone.services.clock.advanceTime(5 * MINUTE_MS);
    await runCourse(20, 2000);
    expect(getOutlook().delayS).toBeCloseTo(50, 0);
    await setGoal(3300);
    expect(getOutlook().delayS).toBeCloseTo(-50, 0);
    expect(getRecord('startPlan').schedule).toMatchObject({kind: 'goal', targetS: 2700});
  });

  test('is stored without a live race when the app first runs after the start', async () => {
    await launchAt(-DAY_MS);
    await setGoal(2700);
    phone.services.clock.advanceTime(2 * DAY_MS);
    await phone.killApp();
    await setGoal(3300);
    expect(getRecord('startPlan').schedule.targetS).toBe(2700);
  });
});

describe('the account', () => {
  test('a password change on another phone notifies, and signing in keeps the race', async () => {
    const {server, user} = await startOnlineRace();
    const {id} = phone.getRecording();
    const listTitles = async () =>
      (await phone.services.notificationScheduler.listShown()).map(({title}) => title);
    await followNewLink();
    await runCourse(20, 400);
    await phone.runtime.sync.syncNow();
    const password = 'the second long password';
    await server.callEndpoint(accountEndpoints.setPassword, {
      user: await server.addUserSession(user),
      body: {password, currentPassword: PASSWORD},
    });
    await runCourse(420, 800);
    await expect.poll(listTitles, POLL_OPTIONS).toEqual(['Sign in to keep sharing']);

    const {account} = getApplication(phone.services);
    const {email} = await server.createUser({password});
    await expect(account.signIn({email, password})).rejects.toMatchObject({
      code: 'signOutDeferred',
    });
    await account.signIn({email: user.email, password});
    const follower = await followNewLink();
    await runCourse(820, 1200);
    await expect
      .poll(() => follower.positions.at(-1)?.progressM, POLL_OPTIONS)
      .toBeGreaterThan(1100);
    expect(phone.getRecording()).toMatchObject({id, pointCount: 60});
    expect(await listTitles()).toEqual([]);
  });

  test('the link ends when the signal returns after Abandon and sign-out', async () => {
    const {network} = await startOnlineRace();
    const follower = await followNewLink();
    network.setOffline(true);
    await runCourse(20, 400);
    await phone.runtime.liveRace.endRace('abandoned');
    await getApplication(phone.services).account.signOut();
    await phone.restartApp();
    await getApplication(phone.services).session.revocations.flushRevocations();
    expect(follower.endReason).toBeUndefined();

    network.setOffline(false);
    await expect.poll(() => follower.endReason, POLL_OPTIONS).toBe('stopped');
    await expect.poll(() => phone.services.secureStorage.readSecret('revocations')).toBeNull();
  });
});
