import {setImmediate} from 'node:timers/promises';
import {afterEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {
  HOUR_MS,
  MINUTE_MS,
  PROFILE_ID,
  createDateFormatters,
  overrideLocalTimeZone,
} from '@ridgepace/shared';
import {getApplication} from '../../app/src/data/application.js';
import {DEVICE_CHECKS} from '../../app/src/data/live/recorder/deviceChecks.js';
import {buildLiveRace, listCourseFixes} from '../builders/liveRace.js';
import {buildPlanRecords} from '../builders/training.js';
import {connectFollower} from '../support/connectFollower.js';
import {createManualClock, launchRecordingPhone} from '../support/recordingPhone.js';
import {startTestServer} from '../support/startTestServer.js';

const {raceId, course, records} = buildLiveRace({distanceM: 30_000});
// 2,001 fixes, 5 s apart.
const fixes = listCourseFixes(course, {stepM: course.distanceM / 2000});
let phone;
afterEach(() => {
  vi.useRealTimers();
  return phone.stopApp();
});

const emitFixes = (fromIndex, toIndex) => phone.emitFixes(fixes.slice(fromIndex, toIndex));
const getState = () => phone.runtime.recorder.store.getState();
const listIntervalsMs = points =>
  points.slice(1).map((point, index) => point.timeMs - points[index].timeMs);

async function listAlertDelaysMs() {
  const {clock, notificationScheduler} = phone.services;
  await setImmediate();
  return (await notificationScheduler.listScheduled())
    .map(request => request.timeMs - clock.getNowMs())
    .sort((left, right) => left - right);
}

async function startRun() {
  phone = await launchRecordingPhone({platform: 'android'});
  await phone.runtime.workouts.run.startRun({name: 'Run'});
}

describe("the phone's clock", () => {
  test.each([
    ['back 1 h', {600: -HOUR_MS}],
    ['back 3 h', {600: -3 * HOUR_MS}],
    ['forward 3 h for 15 s', {600: 3 * HOUR_MS, 603: -3 * HOUR_MS}],
    ['forward 2 days', {600: 48 * HOUR_MS}],
    ['back 30 s', {600: -30_000}],
  ])('steps %s in a shared race, which keeps its track, time and link', async (_, stepsMs) => {
    const server = await startTestServer({clock: createManualClock()});
    onTestFinished(server.close);
    phone = await launchRecordingPhone({
      server,
      user: await server.createUser(),
      records,
      platform: 'android',
    });
    await phone.startRace(raceId);
    const {startMs} = phone.getRecording();
    const {database, sharing} = phone.runtime;
    await sharing.startSharing({race: database.getRecord('race', raceId), startMs});
    const follower = connectFollower(sharing.store.getState().activeShare.url);
    onTestFinished(() => follower.close());
    await expect.poll(() => follower.snapshots.length, {timeout: 30_000}).toBe(1);

    let fromIndex = 0;
    for (const toIndex of [600, 603, 1200, 2001]) {
      await emitFixes(fromIndex, toIndex);
      await phone.runtime.sharing.flushOutbox();
      phone.services.clock.stepSystemTime(stepsMs[toIndex] ?? 0);
      if (toIndex === 1200) await phone.killApp();
      fromIndex = toIndex;
    }
    // The watchdog's four alerts, then the link's last hour and its end.
    const expectedDelaysMs = [23, 24].map(hours => hours * HOUR_MS - 2001 * 5000);
    expect((await listAlertDelaysMs()).slice(4)).toEqual(expectedDelaysMs);
    const expectedTimesMs = fixes.map((fix, index) => startMs + (index + 1) * 5000);
    await expect
      .poll(() => follower.positions.map(position => position.timeMs), {timeout: 30_000})
      .toEqual(expectedTimesMs.filter((timeMs, index) => index % 3 === 0));
    expect(await phone.runtime.liveRace.endRace('finished')).toMatchObject({finishS: 10_005});
    expect((await phone.readLiveActivities())[0].track.timesMs).toEqual(expectedTimesMs);
  });

  test.each([
    ['steps back while the app is dead', {stepMs: -3 * HOUR_MS}, 20],
    ['steps forward while the app is dead', {stepMs: 3 * HOUR_MS}, 20],
    ['measures a reboot', {isRebooted: true}, 20],
    ['measures a reboot although it is wrong', {errorMs: HOUR_MS, isRebooted: true}, 20],
    // Nothing measures the 15 minutes without power.
    ['is reset by a reboot, and the track stays in order', {stepMs: -1e11, isRebooted: true}, 5],
  ])('%s', async (_, {errorMs = 0, stepMs = 0, isRebooted}, expectedGapMinutes) => {
    await startRun();
    const {clock} = phone.services;
    clock.stepSystemTime(errorMs);
    await emitFixes(0, 3);
    await phone.stopApp();
    clock.advanceTime(15 * MINUTE_MS);
    if (isRebooted) clock.resetUptime();
    clock.stepSystemTime(stepMs);
    clock.advanceTime(5 * MINUTE_MS);
    await phone.killApp();
    await emitFixes(3, 6);
    expect(listIntervalsMs(await phone.runtime.recorder.readPoints())).toEqual(
      [0, 0, expectedGapMinutes, 0, 0].map(minutes => minutes * MINUTE_MS + 5000),
    );
  });

  test('is the time again once the recording has ended', async () => {
    await startRun();
    const {clock} = phone.services;
    clock.stepSystemTime(HOUR_MS);
    await emitFixes(0, 12);
    await phone.runtime.workouts.run.stopRun();
    expect(await phone.readLiveActivities()).toMatchObject([{elapsedTimeS: 60}]);
    expect(phone.runtime.recorder.clock.getNowMs()).toBe(clock.getNowMs());
  });
});

describe('storage', () => {
  test('fills repeatedly, the app is killed, and nothing is lost', async () => {
    await startRun();
    const {storageReserve} = phone.services;
    await emitFixes(0, 201);
    for (const fromIndex of [201, 401]) {
      storageReserve.setFreeBytes(0);
      await emitFixes(fromIndex, fromIndex + 200);
      await phone.killApp();
    }
    expect(await phone.runtime.recorder.readPoints()).toHaveLength(601);
    expect(getState().storageStatus).toBe('low');
    storageReserve.setFreeBytes(0);
    await phone.runtime.workouts.run.stopRun();
    expect((await phone.readLiveActivities())[0].track.timesMs).toHaveLength(601);
    // Each of the two failures cost one of the 24 blocks.
    expect((await storageReserve.getFreeBytes()) / 750_000).toBeCloseTo(22, 0);
  });

  test('that is nearly full at the start is left to the track, and reserved once there is room', async () => {
    phone = await launchRecordingPhone();
    const {storageReserve} = phone.services;
    storageReserve.setFreeBytes(1e6);
    await phone.runtime.workouts.run.startRun({name: 'Run'});
    await emitFixes(0, 10);
    expect(getState().storageStatus).toBe('low');
    storageReserve.setFreeBytes(100e6);
    await phone.runtime.recorder.handleForeground();
    await setImmediate();
    expect([getState().storageStatus, await storageReserve.getFreeBytes()]).toEqual([
      'available',
      82e6,
    ]);
  });
});

describe('location', () => {
  test.each([
    ['opened', () => phone.runtime.recorder.handleForeground()],
    ['launched', () => phone.killApp()],
  ])('resumes by itself after the app was %s while it was off', async (_, openApp) => {
    await startRun();
    await emitFixes(0, 100);
    const {locationProvider} = phone.services;
    vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
    locationProvider.setPermission('disabled');
    await openApp();
    await vi.advanceTimersByTimeAsync(25_000);
    expect(getState().locationStatus).toBe('disabled');
    locationProvider.setPermission('granted');
    await vi.advanceTimersByTimeAsync(10_000);
    await emitFixes(100, 820);
    expect(getState()).toMatchObject({locationStatus: 'granted', recording: {pointCount: 820}});
  });

  test('waits for the foreground if the phone is locked during the launch, and alerts at once', async () => {
    await startRun();
    const {locationProvider} = phone.services;
    expect(await listAlertDelaysMs()).toEqual([10, 15, 30, 60].map(minutes => minutes * MINUTE_MS));
    locationProvider.setAppState('background');
    await phone.killApp();
    expect((await listAlertDelaysMs())[0]).toBe(20_000);
    locationProvider.setAppState('active');
    expect((await listAlertDelaysMs())[0]).toBe(10 * MINUTE_MS);
    expect(getState().isResuming).toBe(true);
    await emitFixes(0, 10);
    expect(getState()).toMatchObject({isResuming: false, recording: {pointCount: 10}});
  });
});

test('the runner is warned of a killed recording although Android drops its alarms', async () => {
  await startRun();
  const {clock, notificationScheduler} = phone.services;
  notificationScheduler.setPermission('granted');
  await emitFixes(0, 10);
  await phone.stopApp();
  notificationScheduler.dropAlarms();
  clock.advanceTime(15 * MINUTE_MS);
  expect(await notificationScheduler.listShown()).toMatchObject([
    {title: 'Recording may have stopped'},
  ]);
});

test('after travel, dates and reminders follow the new time zone, also during a recording', async () => {
  vi.stubEnv('TZ', 'Europe/Paris');
  onTestFinished(() => {
    vi.unstubAllEnvs();
    overrideLocalTimeZone(null);
  });
  phone = await launchRecordingPhone({
    clock: createManualClock(Date.parse('2027-06-02T03:00Z')),
    records: buildPlanRecords([{date: '2027-06-03'}]),
  });
  const {database, training, workouts} = phone.runtime;
  await database.saveRecord('profile', {id: PROFILE_ID, reminderTime: '07:00'});
  await training.setRemindersEnabled(true);
  await workouts.run.startRun({name: 'Run'});
  phone.services.clock.changeTimeZone(-8 * 60);
  getApplication(phone.services).handleForeground();

  const {formatDateTime} = createDateFormatters();
  expect(formatDateTime('2027-06-02T03:00Z')).toBe('Tue 1 Jun 2027, 21:00');
  await expect
    .poll(phone.services.notificationScheduler.listScheduled)
    .toContainEqual(
      expect.objectContaining({channel: 'reminders', timeMs: Date.parse('2027-06-03T13:00Z')}),
    );
  phone.services.clock.changeTimeZone(-5 * 60);
  getApplication(phone.services).handleForeground();
  expect(formatDateTime('2027-06-02T03:00Z')).toBe('Tue 1 Jun 2027, 16:00');
});

describe('device checks', () => {
  const checks = Object.values(DEVICE_CHECKS);
  const readStatuses = () => Promise.all(checks.map(check => check.readStatus(phone.services)));

  test('a new iPhone is read without a dialog, and asked on request', async () => {
    phone = await launchRecordingPhone();
    phone.services.locationProvider.setPermission('undetermined');
    await readStatuses();
    expect(await readStatuses()).toEqual(['undetermined', 'undetermined', 'granted', 'granted']);
    for (const check of checks.slice(0, 2)) await check.requestChange(phone.services);
    expect(await readStatuses()).toEqual(Array(4).fill('granted'));
    expect(phone.services.linking.openedUrls).toEqual([]);
  });

  test('what no dialog resolves leads to the settings', async () => {
    phone = await launchRecordingPhone({platform: 'android'});
    const {services} = phone;
    services.locationProvider.setPermission('approximate');
    services.notificationScheduler.setPermission('denied');
    services.storageReserve.setFreeBytes(50e6);
    expect(await readStatuses()).toEqual(['approximate', 'denied', 'restricted', 'low']);
    for (const check of checks) await check.requestChange(services);
    expect(services.linking.openedUrls).toEqual([
      'app-settings:',
      'app-settings:',
      'storage-settings:',
    ]);
    expect(await services.batterySettings.isOptimized()).toBe(false);
  });

  test('a notification request that fails is not a refusal', async () => {
    phone = await launchRecordingPhone();
    const {logger, notificationScheduler} = phone.services;
    logger.allowErrors('notifications:request');
    notificationScheduler.setRequestError(
      new Error('Only the original thread can touch its views.'),
    );
    expect(await notificationScheduler.requestPermission()).toBe('undetermined');
    notificationScheduler.setPermission('granted');
    expect(await notificationScheduler.requestPermission()).toBe('granted');
  });
});
