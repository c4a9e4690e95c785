import {describe, expect, onTestFinished, test} from 'vitest';
import {DAY_MS} from '@ridgepace/shared';
import {shareActivityGpx} from '../../app/src/data/activities/activityActions.js';
import {loadAllActivities} from '../../app/src/data/activities/listActivities.js';
import {loadActivityTrack} from '../../app/src/data/activities/loadActivityTrack.js';
import {createSourcesController} from '../../app/src/data/sources/createSourcesController.js';
import {openUserDatabase} from '../../app/src/data/storage/openUserDatabase.js';
import {createFakeDevices} from '../../dev/fakes/createFakeDevices.js';
import {buildGpx, buildLinePoints} from '../builders/gpx.js';

const NOW_MS = Date.UTC(2026, 5, 10, 12);

async function createRuntime(services = createFakeDevices({clock: {getNowMs: () => NOW_MS}})) {
  const runtime = {services, database: await openUserDatabase({...services, userId: 'runner'})};
  runtime.sources = createSourcesController(runtime);
  onTestFinished(runtime.sources.stop);
  return runtime;
}

describe('Apple Health', () => {
  const buildWorkout = (daysAgo, fields) => ({
    uuid: `UUID-${daysAgo}`,
    startMs: NOW_MS - daysAgo * DAY_MS,
    durationS: 3000,
    distanceM: 10_000,
    ...fields,
  });

  async function connectHealth(workouts, {isReadDenied = false} = {}) {
    const runtime = await createRuntime();
    const {healthStore} = runtime.services;
    const {health} = runtime.sources;
    healthStore.setWorkouts(workouts);
    healthStore.setReadDenied(isReadDenied);
    await health.connectSource();
    await health.scheduler.requestImport();
    return {
      runtime,
      healthStore,
      health,
      listActivities: () => loadAllActivities(runtime.database),
    };
  }

  test('converts running and hiking workouts and skips the others', async () => {
    const {health, listActivities} = await connectHealth([
      buildWorkout(1, {durationS: 3000.4, elapsedS: 3200, elevGainM: 50, elevLossM: -70}),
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
        elevLossM: 70,
        isLossEstimated: false,
      },
      {
        kind: 'trail',
        elevGainM: 200,
        elevLossM: 200,
        isLossEstimated: true,
        isElevationUnknown: false,
      },
      {kind: 'hike', elevGainM: 0, isElevationUnknown: true},
      {kind: 'run', distanceM: 0, isIndoor: true, isUnmeasured: true},
    ]);
    expect(health.getState()).toMatchObject({importedCount: 4, skippedCount: 2, addedCount: 4});
  });

  test('pages by anchor, applies deletions after a restart and disposes of every proxy', async () => {
    const {runtime, healthStore} = await connectHealth(
      Array.from({length: 450}, (_, index) => buildWorkout(index + 1)),
    );
    healthStore.deleteWorkout('UUID-400');
    healthStore.addWorkouts([buildWorkout(0.5)]);
    const {sources, database} = await createRuntime(runtime.services);
    await sources.health.scheduler.requestImport();

    expect(sources.health.getState()).toMatchObject({importedCount: 450, addedCount: 1});
    const ids = (await loadAllActivities(database)).map(activity => activity.externalId);
    expect([ids.length, ids[0], ids.includes('UUID-400')]).toEqual([450, 'UUID-0.5', false]);
    expect(healthStore.countUndisposedProxies()).toBe(0);
    expect(await database.loadAllRecords('outbox')).toEqual([]);

    await sources.health.scheduler.requestImport({isManual: true});
    expect(sources.health.getState()).toMatchObject({importedCount: 450, addedCount: 0});
    await sources.health.disconnectSource();
    expect(await loadAllActivities(database)).toEqual([]);
  });

  test('imports the whole history once a denied read is granted', async () => {
    const {health, healthStore} = await connectHealth([buildWorkout(1)], {isReadDenied: true});
    expect(health.getState()).toMatchObject({importedCount: 0, lastSyncMs: NOW_MS});
    healthStore.setReadDenied(false);
    await health.scheduler.requestImport();
    expect(health.getState().importedCount).toBe(1);
  });

  test('reports a failed read or write, and loses nothing', async () => {
    const {runtime, health, healthStore, listActivities} = await connectHealth([buildWorkout(2)]);
    const {keyValueStorage} = runtime.services;
    async function importForErrorCode() {
      await health.scheduler.requestImport();
      return health.scheduler.store.getState().error?.code;
    }
    healthStore.addWorkouts([buildWorkout(1)]);
    healthStore.setLocked(true);
    expect(await importForErrorCode()).toBe('healthReadFailed');
    healthStore.setLocked(false);
    keyValueStorage.writeError = new Error('The disk is full.');
    expect(await importForErrorCode()).toBe('storageWriteFailed');
    keyValueStorage.writeError = null;
    expect(await importForErrorCode()).toBeUndefined();
    expect(await listActivities()).toHaveLength(2);
  });

  test('reads a route on demand, with its parts in time order and no distance across the pause', async () => {
    const points = buildLinePoints({
      distanceM: 1000,
      stepM: 100,
      startMs: NOW_MS - DAY_MS,
      durationS: 300,
    });
    points[1].elevationM = null;
    const {runtime, healthStore, listActivities} = await connectHealth([
      buildWorkout(1, {routes: [points.slice(7), [], points.slice(0, 5)]}),
      buildWorkout(2),
    ]);
    const [routedActivity, plainActivity] = await listActivities();
    const track = await loadActivityTrack(runtime, routedActivity);
    expect(track.segmentStarts).toEqual([0, 5]);
    expect(track.distancesM.at(-1)).toBeCloseTo(700, 0);
    expect(track.elevationsM[1]).toBe(1000);
    expect(await loadActivityTrack(runtime, plainActivity)).toBeNull();
    expect(healthStore.countUndisposedProxies()).toBe(0);
  });
});

describe('GPX recordings', () => {
  const buildRecording = ({type, ...line}) =>
    buildGpx({
      type,
      points: buildLinePoints({
        distanceM: 6000,
        durationS: 1800,
        startMs: NOW_MS - DAY_MS,
        ...line,
      }),
    });

  /** Resolves to the status or error code of each file. */
  async function importTexts({services, sources}, texts) {
    services.filePicker.queueFiles(
      texts.map(text => ({name: 'run.gpx', bytes: Buffer.from(text)})),
    );
    await sources.files.importFiles();
    return sources.files.store.getState().outcomes.map(({status, error}) => error?.code ?? status);
  }

  test('each file has its own outcome', async () => {
    const runtime = await createRuntime();
    const run = buildRecording({elevGainM: 300});
    const outcomesByText = [
      [run.slice(0, 2000), 'gpxTruncated'],
      [run, 'imported'],
      [run, 'duplicate'],
      [buildRecording({type: 'cycling'}), 'otherSport'],
      [buildRecording({startMs: 0}), 'recordingDateImplausible'],
      [buildRecording({startMs: NOW_MS + 30 * DAY_MS}), 'recordingDateImplausible'],
      [buildRecording({startMs: NOW_MS - 2 * DAY_MS, distanceM: 0}), 'recordingStationary'],
    ];
    expect(
      await importTexts(
        runtime,
        outcomesByText.map(([text]) => text),
      ),
    ).toEqual(outcomesByText.map(([, outcome]) => outcome));
    expect(await loadAllActivities(runtime.database)).toMatchObject([
      {
        source: 'manual',
        externalId: '2026-06-09T12:00:00.000Z',
        kind: 'trail',
        distanceM: 6000,
        movingTimeS: 1800,
        elevGainM: 300,
        elevLossM: 0,
      },
    ]);
  });

  test('an old recording and its own export add nothing after a restart', async () => {
    const runtime = await createRuntime();
    const text = buildRecording({startMs: Date.UTC(2019, 6, 1)});
    await importTexts(runtime, [text]);
    await shareActivityGpx(runtime, (await loadAllActivities(runtime.database))[0], 'Run');
    const [exported] = runtime.services.shareSheet.sharedItems;
    expect(await importTexts(await createRuntime(runtime.services), [text, exported.text])).toEqual(
      ['duplicate', 'duplicate'],
    );
  });
});
