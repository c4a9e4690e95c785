import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {DAY_MS, MINUTE_MS} from '@ridgepace/shared';
import {loadAllActivities} from '../../app/src/data/activities/listActivities.js';
import {loadActivityTrack} from '../../app/src/data/activities/loadActivityTrack.js';
import {createHealthSource} from '../../app/src/data/sources/health/createHealthSource.js';
import {openUserDatabase} from '../../app/src/data/storage/openUserDatabase.js';
import {createFakeDevices} from '../../dev/fakes/createFakeDevices.js';
import {buildLinePoints} from '../builders/gpx.js';

const NOW_MS = Date.UTC(2026, 5, 10, 12);

const buildWorkout = (daysAgo, fields) => ({
  uuid: `UUID-${daysAgo}`,
  startMs: NOW_MS - daysAgo * DAY_MS,
  durationS: 3000,
  distanceM: 10_000,
  ...fields,
});
const buildDailyWorkouts = count =>
  Array.from({length: count}, (_, index) => buildWorkout(index + 1));
const buildRoute = () =>
  buildLinePoints({distanceM: 1000, stepM: 100, startMs: NOW_MS - DAY_MS, durationS: 300});

async function createRuntime(services) {
  const runtime = {services, database: await openUserDatabase({...services, userId: 'runner'})};
  runtime.sources = {health: createHealthSource(runtime)};
  onTestFinished(runtime.sources.health.scheduler.stopImports);
  return runtime;
}

async function connectStore(platform, workouts, state) {
  const clock = {nowMs: NOW_MS, getNowMs: () => clock.nowMs};
  const runtime = await createRuntime(createFakeDevices({clock, platform}));
  const {healthStore} = runtime.services;
  const {health} = runtime.sources;
  healthStore.updateState({log: workouts, ...state});
  const onCommit = vi.fn();
  runtime.database.store.subscribe(({records}, previous) => {
    if (records.activity !== previous.records.activity) onCommit(records.activity.size);
  });
  await health.connectSource();
  await health.scheduler.requestImport();
  return {
    runtime,
    clock,
    healthStore,
    health,
    onCommit,
    listActivities: () => loadAllActivities(runtime.database),
    async importForErrorCode(options) {
      await health.scheduler.requestImport(options);
      return health.scheduler.store.getState().error?.code;
    },
  };
}

describe.each(['ios', 'android'])('on %s', platform => {
  const isApple = platform === 'ios';
  const connectHealth = (workouts, state) =>
    connectStore(platform, workouts, {routeAccess: 'always', ...state});

  test('converts running and hiking workouts and skips the others', async () => {
    const {health, listActivities} = await connectHealth([
      buildWorkout(1, {
        durationS: 3000.4,
        elapsedS: 3200,
        elevGainM: 50,
        elevLossM: -70,
        heartRateBpm: 151.2,
      }),
      buildWorkout(2, {elevGainM: 200}),
      buildWorkout(3, {activityType: 'hiking'}),
      buildWorkout(4, {isIndoor: true, isUserEntered: true, distanceM: null}),
      buildWorkout(5, {activityType: 'walking'}),
      buildWorkout(6, {activityType: 'traditionalStrengthTraining'}),
    ]);
    expect(await listActivities()).toMatchObject([
      {
        id: 'health:UUID-1',
        kind: 'run',
        startAt: '2026-06-09T12:00:00.000Z',
        movingTimeS: 3000,
        elapsedTimeS: 3200,
        distanceM: 10_000,
        averageHeartRateBpm: 151,
        elevLossM: isApple ? 70 : 50,
        isLossEstimated: !isApple,
      },
      {
        kind: 'trail',
        elevGainM: 200,
        elevLossM: 200,
        isLossEstimated: true,
        isElevationUnknown: false,
      },
      {kind: 'hike', elevGainM: 0, isElevationUnknown: true, averageHeartRateBpm: null},
      {kind: 'run', distanceM: 0, isIndoor: true, isUnmeasured: true},
    ]);
    expect(health.getState()).toMatchObject({importedCount: 4, skippedCount: 2, addedCount: 4});
  });

  test('pages by anchor, applies deletions after a restart and disposes of every proxy', async () => {
    const {runtime, healthStore} = await connectHealth(buildDailyWorkouts(450));
    healthStore.deleteWorkout('UUID-400');
    healthStore.addWorkouts([buildWorkout(0.5)]);
    const {sources, database} = await createRuntime(runtime.services);
    await sources.health.scheduler.requestImport();

    expect(sources.health.getState()).toMatchObject({importedCount: 450, addedCount: 1});
    const ids = (await loadAllActivities(database)).map(activity => activity.externalId);
    expect([ids.length, ids[0], ids.includes('UUID-400')]).toEqual([450, 'UUID-0.5', false]);
    if (isApple) expect(healthStore.countUndisposedProxies()).toBe(0);
    expect(await database.loadAllRecords('outbox')).toEqual([]);

    await sources.health.scheduler.requestImport({isManual: true});
    expect(sources.health.getState()).toMatchObject({importedCount: 450, addedCount: 0});
    await sources.health.disconnectSource();
    expect(await loadAllActivities(database)).toEqual([]);
  });

  test.runIf(isApple)('imports the whole history once a denied read is granted', async () => {
    const {health, healthStore} = await connectHealth([buildWorkout(1)], {isReadDenied: true});
    expect(health.getState()).toMatchObject({importedCount: 0, lastSyncMs: NOW_MS});
    healthStore.setReadDenied(false);
    await health.scheduler.requestImport();
    expect(health.getState().importedCount).toBe(1);
  });

  test('reports a failed read or write, and loses nothing', async () => {
    const {runtime, healthStore, listActivities, importForErrorCode} = await connectHealth([
      buildWorkout(2),
    ]);
    const {keyValueStorage} = runtime.services;
    healthStore.addWorkouts([buildWorkout(1)]);
    healthStore.setLocked(true);
    expect(await importForErrorCode()).toBe(isApple ? 'healthReadFailed' : 'healthConnectFailed');
    healthStore.setLocked(false);
    keyValueStorage.writeError = new Error('The disk is full.');
    expect(await importForErrorCode()).toBe('storageWriteFailed');
    keyValueStorage.writeError = null;
    expect(await importForErrorCode()).toBeUndefined();
    expect(await listActivities()).toHaveLength(2);
  });

  test('reads a route on demand, with its parts in time order and no distance across the pause', async () => {
    const points = buildRoute();
    points[1].elevationM = null;
    const {runtime, healthStore, listActivities} = await connectHealth([
      buildWorkout(1, {
        durationS: 210,
        elapsedS: 300,
        pauseAtS: 120,
        routes: [points.slice(7), [], points.slice(0, 5)],
      }),
      buildWorkout(2),
    ]);
    const [routedActivity, plainActivity] = await listActivities();
    const track = await loadActivityTrack(runtime, routedActivity);
    expect(track.segmentStarts).toEqual([0, 5]);
    expect(track.distancesM.at(-1)).toBeCloseTo(700, 0);
    expect(track.elevationsM[1]).toBe(1000);
    expect(await loadActivityTrack(runtime, plainActivity)).toBeNull();
    if (isApple) expect(healthStore.countUndisposedProxies()).toBe(0);
  });
});

test('the activities that an import copies grow linearly with its size', async () => {
  const copiedCounts = [];
  for (const count of [600, 6000]) {
    const {onCommit} = await connectStore('ios', buildDailyWorkouts(count));
    copiedCounts.push(onCommit.mock.calls.reduce((sum, [size]) => sum + size, 0));
  }
  // A commit per page of 200 would copy 1,200 and 93,000.
  expect(copiedCounts[0]).toBe(1200);
  expect(copiedCounts[1]).toBeLessThan(4 * 6000);
});

describe('Health Connect', () => {
  const connectHealth = (workouts, state) => connectStore('android', workouts, state);

  test.each([
    [{sdkStatus: 2}, 'healthUpdateRequired', [expect.stringContaining('play.google.com')]],
    [{deniedTypes: ['Distance']}, 'healthAccessDenied', []],
  ])('stays disconnected with %j, and opens the remedy', async (state, code, expectedUrls) => {
    const {runtime, health, healthStore} = await connectHealth([buildWorkout(1)], state);
    expect(health.getState()).toMatchObject({status: 'disconnected', connectionErrorCode: code});
    await healthStore.openSettings();
    expect(runtime.services.linking.openedUrls).toEqual(expectedUrls);
    expect(Boolean(healthStore.getState().wereSettingsOpened)).toBe(expectedUrls.length === 0);
  });

  test('follows permissions that are widened, narrowed and revoked, and deletes nothing', async () => {
    const deniedTypes = ['ReadHealthDataHistory', 'ElevationGained', 'HeartRate'];
    const {healthStore, listActivities, importForErrorCode} = await connectHealth(
      [buildWorkout(29, {elevGainM: 80}), buildWorkout(31)],
      {deniedTypes},
    );
    expect(await listActivities()).toMatchObject([{isElevationUnknown: true}]);
    healthStore.updateState({deniedTypes: []});
    await importForErrorCode({isManual: true});
    healthStore.updateState({deniedTypes: ['ReadHealthDataHistory']});
    await importForErrorCode({isManual: true});
    healthStore.setReadDenied(true);
    expect(await importForErrorCode()).toBe('healthAccessDenied');
    expect(await listActivities()).toMatchObject([{elevGainM: 80}, {externalId: 'UUID-31'}]);
  });

  test('takes the newest first, and continues after the quota is replenished', async () => {
    const {clock, health, listActivities, importForErrorCode} = await connectHealth(
      buildDailyWorkouts(700),
    );
    expect(health.scheduler.store.getState().resumeAtMs).toBe(NOW_MS + 15 * MINUTE_MS);
    // 2,000 calls cover 32 pages, each with 20 workouts and 61 calls.
    expect((await listActivities()).at(-1).externalId).toBe('UUID-640');
    clock.nowMs += 15 * MINUTE_MS;
    expect(await importForErrorCode({isManual: true})).toBeUndefined();
    expect(health.getState().importedCount).toBe(700);
  });

  test('imports a backfill that exceeds the quota', async () => {
    const {clock, health, healthStore, importForErrorCode} = await connectHealth([]);
    healthStore.addWorkouts(buildDailyWorkouts(700));
    expect(await importForErrorCode()).toBe('healthRateLimited');
    clock.nowMs += 15 * MINUTE_MS;
    await importForErrorCode();
    expect(health.getState().importedCount).toBe(700);
  });

  test('finds additions, edits and deletions after its token has expired', async () => {
    const {clock, healthStore, listActivities, importForErrorCode} = await connectHealth(
      buildDailyWorkouts(45),
    );
    for (const daysAgo of [1, 21, 30]) healthStore.deleteWorkout(`UUID-${daysAgo}`);
    healthStore.addWorkouts([buildWorkout(-5), buildWorkout(2, {distanceM: 9000})]);
    clock.nowMs += 31 * DAY_MS;
    await importForErrorCode();
    const activities = await listActivities();
    expect(activities).toHaveLength(43);
    expect(activities.slice(0, 2)).toMatchObject([{externalId: 'UUID--5'}, {distanceM: 9000}]);
  });

  test('adds totals that are written after their session', async () => {
    const {healthStore, listActivities, importForErrorCode} = await connectHealth([
      buildWorkout(1, {distanceM: null}),
    ]);
    healthStore.setWorkouts([buildWorkout(1, {elevGainM: 0, name: 'Evening run'})]);
    await importForErrorCode();
    expect(await listActivities()).toMatchObject([
      {distanceM: 10_000, isElevationUnknown: false, name: 'Evening run'},
    ]);
  });

  test('asks for a route only on request, and keeps it until the source is disconnected', async () => {
    const {runtime, health, healthStore, listActivities} = await connectHealth(
      [buildWorkout(1, {routes: [buildRoute()]})],
      {routeAccess: 'refused'},
    );
    const [activity] = await listActivities();
    expect(await health.requestRoute(activity.id)).toBe(false);
    healthStore.updateState({routeAccess: 'once'});
    await expect(loadActivityTrack(runtime, activity)).rejects.toMatchObject({
      code: 'healthRouteLocked',
    });
    expect(await health.requestRoute(activity.id)).toBe(true);
    const track = await loadActivityTrack(await createRuntime(runtime.services), activity);
    expect(track.distancesM.at(-1)).toBeCloseTo(1000, 0);
    await health.disconnectSource();
    expect(runtime.database.listRecords('cachedTrack')).toEqual([]);
  });
});
