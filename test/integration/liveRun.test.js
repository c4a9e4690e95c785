import {
  HOUR_MS,
  MINUTE_MS,
  getActiveS,
  listActivitySplitsInSteps,
  runSteps,
} from '@ridgepace/shared';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {buildLinePoints} from '../builders/gpx.js';
import {launchRecordingPhone} from '../support/recordingPhone.js';

// One fix every 20 m and 5 s.
const FIXES = buildLinePoints({distanceM: 8000, elevGainM: 80});
let phone;
beforeEach(async () => void (phone = await launchRecordingPhone()));
afterEach(async () => {
  await phone.stopApp();
  vi.useRealTimers();
});

async function runFourKilometres() {
  await phone.runtime.workouts.run.startRun({name: 'Free run'});
  await phone.emitFixes(FIXES.slice(0, 201));
}

test('a run resumes by itself after a short interruption', async () => {
  await runFourKilometres();
  phone.services.clock.advanceTime(500_000);
  await phone.killApp();
  await phone.emitFixes(FIXES.slice(301));
  await phone.runtime.workouts.run.stopRun();
  expect(await phone.readLiveActivities()).toMatchObject([
    {kind: 'run', distanceM: 8000, elevGainM: 80, movingTimeS: 2000},
  ]);
});

test('a run that was killed hours ago is offered, and saved, with its 4 km and its own duration', async () => {
  await runFourKilometres();
  phone.services.clock.advanceTime(9 * HOUR_MS);
  await phone.killApp();
  expect(getActiveS(phone.getRecording(), phone.services.clock.getNowMs())).toBe(1005);
  await phone.runtime.workouts.run.stopRun();
  expect(await phone.readLiveActivities()).toMatchObject([{distanceM: 4000, elapsedTimeS: 1005}]);
});

test('a pause adds no distance, height or moving time, also across a kill', async () => {
  await runFourKilometres();
  await phone.runtime.workouts.run.pauseRun();
  await phone.killApp();
  await phone.emitFixes(FIXES.slice(201, 300));
  await phone.runtime.workouts.run.resumeRun();
  await phone.emitFixes(FIXES.slice(300));
  await phone.runtime.workouts.run.stopRun();
  expect(await phone.readLiveActivities()).toMatchObject([
    {distanceM: 6000, elevGainM: 60, movingTimeS: 1500, elapsedTimeS: 2005},
  ]);
  // The course rises 10 m a kilometre, and rose 20 m during the pause.
  const [{track}] = await phone.readLiveActivities();
  const splits = runSteps(listActivitySplitsInSteps(track, 'km'));
  expect(splits.map(({riseM}) => Math.round(riseM))).toEqual(Array(6).fill(10));
});

test('timed steps are cued by notification without any fix, and the run is saved by its time', async () => {
  vi.useFakeTimers({toFake: ['setInterval', 'clearInterval'], shouldClearNativeTimers: true});
  const {clock, notificationScheduler} = phone.services;
  notificationScheduler.setPermission('granted');
  const steps = [
    {kind: 'warmUp', durationS: 120},
    {kind: 'repeat', repeatCount: 4, steps: [{kind: 'work', durationS: 90, paceSPerKm: 255}]},
  ];
  await phone.runtime.workouts.run.startRun({
    name: 'Intervals',
    planSession: {id: 'deleted', steps},
  });
  clock.advanceTime(2 * MINUTE_MS);
  await vi.advanceTimersByTimeAsync(1000);
  expect(await notificationScheduler.listShown()).toMatchObject([
    {title: 'Run fast 1/4', body: '1:30\u00a0· Aim for 4:15\u00a0/km'},
  ]);

  await phone.runtime.workouts.run.stopRun();
  expect(await phone.readLiveActivities()).toMatchObject([
    {distanceM: 0, movingTimeS: 120, track: null},
  ]);
});
