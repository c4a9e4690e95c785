import {expect, test} from 'vitest';
import {DAY_MS} from '@ridgepace/shared';
import {
  deleteActivities,
  saveActivity,
  setOnFootOnly,
  shareActivityGpx,
} from '../../app/src/data/activities/activityActions.js';
import {buildStravaList} from '../builders/activityLists.js';
import {buildFitActivity} from '../builders/fit.js';
import {buildGpx, buildLinePoints, buildMultiTrackGpx, buildPhasePoints} from '../builders/gpx.js';
import {IMPORT_NOW_MS as NOW_MS, setUpFileImport} from '../support/setUpFileImport.js';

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

test('each file has its own outcome', async () => {
  const {importContents, listActivities} = await setUpFileImport();
  const run = buildRecording({elevGainM: 300});
  const outcomesByText = [
    [run.slice(0, 250), 'fileTruncated'],
    [run, 'imported'],
    [run, 'duplicate'],
    [buildRecording({type: 'cycling'}), 'otherSport'],
    [buildRecording({startMs: 0}), 'recordingDateImplausible'],
    [buildRecording({startMs: NOW_MS + 30 * DAY_MS}), 'recordingDateImplausible'],
    [buildRecording({startMs: NOW_MS - 2 * DAY_MS, distanceM: 0}), 'recordingStationary'],
  ];
  expect(await importContents(...outcomesByText.map(([text]) => text))).toEqual(
    outcomesByText.map(([, outcome]) => outcome),
  );
  expect(await listActivities()).toMatchObject([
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
  const {runtime, services, importContents, listActivities} = await setUpFileImport();
  const text = buildRecording({startMs: Date.UTC(2019, 6, 1)});
  await importContents(text);
  await shareActivityGpx(runtime, (await listActivities())[0], 'Run');
  const [exported] = services.shareSheet.sharedItems;
  const restarted = await setUpFileImport(services);
  expect(await restarted.importContents(text, exported.text)).toEqual(['duplicate', 'duplicate']);
});

test('the whole file replaces one that was cut off, but for the edits', async () => {
  const {runtime, importContents, listActivities} = await setUpFileImport();
  const text = buildRecording({});
  const firstHalf = text.slice(0, text.length / 2);
  expect(await importContents(firstHalf, firstHalf)).toEqual(['imported', 'duplicate']);
  await saveActivity(runtime, {name: 'Lake'}, (await listActivities())[0]);
  expect(await importContents(text, firstHalf)).toEqual(['completed', 'duplicate']);
  expect(await listActivities()).toMatchObject([
    {name: 'Lake', distanceM: 6000, movingTimeS: 1800},
  ]);
});

test('a stated gain outranks a derived one, in whichever order the files arrive', async () => {
  const startMs = NOW_MS - DAY_MS;
  const points = buildLinePoints({startMs, distanceM: 6000, durationS: 1800, elevGainM: 60});
  const totals = {distanceM: 5900, elevGainM: 95, elevLossM: 35};
  const gpx = buildGpx({points});
  const fit = buildFitActivity({points, session: totals});
  const list = buildStravaList([{startMs, movingTimeS: 1800, ...totals}]);
  for (const [contents, expected] of [
    [[gpx, fit], totals],
    [[fit, gpx], totals],
    [[gpx, list], {elevGainM: 95}],
    [[list, gpx], {elevGainM: 95}],
  ]) {
    const {importContents, listActivities} = await setUpFileImport();
    await importContents(...contents);
    expect(await listActivities()).toMatchObject([expected]);
  }
});

test('a deleted activity returns only from its own file, and an undone import returns whole', async () => {
  const {runtime, files, importContents, listActivities} = await setUpFileImport();
  const list = buildStravaList([1, 2].map(dayCount => ({startMs: NOW_MS - dayCount * DAY_MS})));
  await importContents(list);
  await files.undoImport();
  await importContents(list);
  await deleteActivities(runtime, (await listActivities())[0].members);
  await importContents(list);
  expect(files.store.getState().counts).toEqual({deleted: 1, duplicate: 1});
  expect(await importContents(buildRecording({}), list)).toEqual(['deleted', 'summary']);
  expect(await listActivities()).toHaveLength(1);
  expect(await importContents(buildRecording({}))).toEqual(['imported']);
});

test('a given file with several sports has an outcome for each', async () => {
  const {services, files} = await setUpFileImport();
  const tracks = ['running', 'cycling', 'running'].map((type, index) => ({
    type,
    points: buildLinePoints({
      distanceM: 3000,
      durationS: 900,
      startMs: NOW_MS - DAY_MS + index * 1e6,
    }),
  }));
  const uri = services.filePicker.addDocument({bytes: Buffer.from(buildMultiTrackGpx(tracks))});
  await files.importFiles([services.filePicker.createFile({uri})]);
  expect(files.store.getState().counts).toEqual({imported: 2, otherSport: 1});
});

test('a file takes a drive out of a listed activity, and the runner can put it back', async () => {
  const {runtime, importContents, listActivities} = await setUpFileImport();
  const startMs = NOW_MS - DAY_MS;
  const points = buildPhasePoints(
    [
      {durationS: 2000, speedMPerS: 3},
      {durationS: 600, speedMPerS: 15},
    ],
    startMs,
  );
  await importContents(buildStravaList([{startMs, distanceM: 15_000, movingTimeS: 2600}]));
  expect(await importContents(buildGpx({points, type: 'running'}))).toEqual(['completed']);
  for (const [expectedM, isOnFootOnly] of [
    [6000, false],
    [15_000, true],
    [6000, false],
  ]) {
    const [activity] = await listActivities();
    expect(activity.distanceM).toBeCloseTo(expectedM, -2);
    await setOnFootOnly(runtime, activity.members[0], isOnFootOnly);
  }
});

test('a planned route and a date 1,024 weeks early wait for an answer', async () => {
  const {importContents, answerQuestion, listActivities} = await setUpFileImport();
  const route = buildRecording({}).replace('Ridgepace tests', 'Route Planner');
  expect(
    await importContents(route, route, buildRecording({startMs: Date.UTC(2006, 9, 21)})),
  ).toEqual(Array(3).fill('question'));
  expect(await listActivities()).toEqual([]);
  await answerQuestion('planned');
  await answerQuestion('recorded');
  expect(await answerQuestion('2026-06-06T00:00:00.000Z')).toEqual([
    'plannedRoute',
    'imported',
    'imported',
  ]);
  expect((await listActivities()).map(({startAt}) => startAt.slice(0, 10))).toEqual([
    '2026-06-09',
    '2026-06-06',
  ]);
});

test('a list is imported once its date order and unit are known', async () => {
  const {importContents, answerQuestion, listActivities} = await setUpFileImport();
  const list = 'Activity Type,Date,Title,Distance,Time\nRunning,3/4/26 7:00,Easy,10,1:25:00';
  expect(await importContents(list)).toEqual(['listDateOrderUnknown']);
  expect(await answerQuestion('monthFirst')).toEqual(['listUnitsUnknown']);
  expect(await answerQuestion('mi')).toEqual(['summary']);
  expect(await listActivities()).toMatchObject([
    {startAt: new Date(2026, 2, 4, 7).toISOString(), distanceM: 16_093.44},
  ]);
});
