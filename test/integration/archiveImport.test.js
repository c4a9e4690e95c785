import fc from 'fast-check';
import {gzipSync, zipSync} from 'fflate';
import {describe, expect, test, vi} from 'vitest';
import {DAY_MS} from '@ridgepace/shared';
import {saveActivity} from '../../app/src/data/activities/activityActions.js';
import {buildGarminSummaries, buildStravaList} from '../builders/activityLists.js';
import {
  buildFileId,
  buildFitActivity,
  buildRecord,
  buildSession,
  encodeFit,
} from '../builders/fit.js';
import {buildGpx, buildLinePoints} from '../builders/gpx.js';
import {buildRace} from '../builders/records.js';
import {IMPORT_NOW_MS, setUpFileImport} from '../support/setUpFileImport.js';

const FIT_SPORTS = {cycling: 2, hiking: 17};

const getStartMs = daysAgo => IMPORT_NOW_MS - daysAgo * DAY_MS;
const buildPoints = (daysAgo, distanceM = 10_000) =>
  buildLinePoints({
    distanceM,
    stepM: 100,
    startMs: getStartMs(daysAgo),
    durationS: distanceM * 0.3,
  });
const buildFit = (daysAgo, {distanceM, ...options} = {}) =>
  buildFitActivity({points: buildPoints(daysAgo, distanceM), ...options});
const buildZip = (contentsByName, options) =>
  zipSync(
    Object.fromEntries(
      Object.entries(contentsByName).map(([name, content]) => [name, Buffer.from(content)]),
    ),
    options,
  );

/** An activity is `{daysAgo, content}` and the fields of its row; a null `content` makes it a typed one. */
function buildStravaExport(activities, options) {
  const route = buildGpx({points: buildPoints(90, 500)});
  const contentsByName = Object.fromEntries(
    Array.from({length: 20}, (_, index) => [`routes/${index}.gpx`, route]),
  );
  const rows = activities.map(({daysAgo, content, ...row}, index) => {
    const fileName = content === null ? '' : `activities/${index}.fit.gz`;
    if (fileName)
      contentsByName[fileName] = gzipSync(Buffer.from(content ?? buildFit(daysAgo, row)));
    return {startMs: getStartMs(daysAgo), fileName, ...row};
  });
  return buildZip({...contentsByName, 'activities.csv': buildStravaList(rows, options)});
}

const listTrackFlags = activities => activities.map(activity => Boolean(activity.track));

describe("Strava's export", () => {
  test('gives every run once, with the tracks of recent, long and race days', async () => {
    const {runtime, files, importContents, listActivities} = await setUpFileImport();
    const archive = buildStravaExport([
      {daysAgo: 1, name: 'Recent', movingTimeS: 2950},
      {daysAgo: 2, content: 'not a recording'},
      {daysAgo: 3, type: 'Ride'},
      {daysAgo: 4, content: null},
      {daysAgo: 4, content: null, distanceM: 4000, movingTimeS: 1200},
      {daysAgo: 400, distanceM: 35_000, movingTimeS: 10_500},
      {daysAgo: 500},
    ]);
    expect(await importContents(archive)).toEqual(['summary', 'fileUnknownFormat']);
    expect(files.store.getState().counts).toEqual({imported: 6, otherSport: 1, failed: 1});
    const activities = await listActivities();
    expect(activities[0]).toMatchObject({name: 'Recent', movingTimeS: 2950, elevGainM: 50});
    expect(listTrackFlags(activities)).toEqual([true, false, false, false, true, false]);

    await saveActivity(runtime, {name: null, distanceM: 10_100}, activities.at(-1));
    await runtime.database.saveRecord('race', buildRace({date: '2025-01-26'}));
    await importContents(archive);
    expect(files.store.getState().counts).toEqual({
      duplicate: 5,
      completed: 1,
      otherSport: 1,
      failed: 1,
    });
    expect((await listActivities()).slice(5)).toMatchObject([
      {name: null, distanceM: 10_100, track: {chunkCount: 1}},
    ]);
  });

  test('in an unknown language takes sports and dates from the files', async () => {
    const {importContents, listActivities} = await setUpFileImport();
    const rows = [
      {daysAgo: 1, type: 'Τρέξιμο', date: '9 Ιουν 2026, 12:00:00', name: 'Πρωί'},
      {daysAgo: 2, type: 'Ποδηλασία', sport: FIT_SPORTS.cycling},
      {daysAgo: 3, type: 'Πεζοπορία', sport: FIT_SPORTS.hiking},
      {daysAgo: 4, type: 'Τρέξιμο', content: null},
    ];
    await importContents(buildStravaExport(rows, {isTranslated: true}));
    expect(await listActivities()).toMatchObject([
      {kind: 'run', startAt: '2026-06-09T12:00:00.000Z', name: 'Πρωί', elevGainM: 50},
      {kind: 'hike'},
      {kind: 'run', isUnmeasured: true},
    ]);
    const list = buildStravaList([{startMs: getStartMs(1), type: 'Τρέξιμο'}], {isTranslated: true});
    expect(await importContents(list)).toEqual(['listLanguageUnknown']);
  });

  test('saves the newest summaries before it reads a track, and continues after a stop', async () => {
    const {runtime, files, importContents, listActivities} = await setUpFileImport();
    const archive = buildStravaExport(
      Array.from({length: 250}, (_, index) => ({
        daysAgo: 250 - index,
        content: index < 249 ? null : undefined,
      })),
    );
    const unsubscribe = runtime.database.store.subscribe(files.cancelImport);
    expect(await importContents(archive, buildFit(300))).toEqual(['importCancelled']);
    unsubscribe();
    const activities = await listActivities();
    expect(activities).toHaveLength(200);
    expect(activities[0]).toMatchObject({startAt: '2026-06-09T12:00:00.000Z', track: null});

    await importContents(archive);
    expect(files.store.getState().counts).toEqual({imported: 50, duplicate: 199, completed: 1});
    expect((await listActivities())[0].track).not.toBeNull();
    await files.undoImport();
    expect(await listActivities()).toHaveLength(200);
  });
});

test("Garmin's export matches the files in its inner archives to its summaries", async () => {
  const {services, files, importContents, listActivities} = await setUpFileImport();
  const appendFile = vi.spyOn(services.filePicker.libraries.fileSystem, 'appendFile');
  const summaries = buildGarminSummaries([
    {startMs: getStartMs(1) + 2000, name: 'Lake'},
    {startMs: getStartMs(2), type: 'cycling'},
    {startMs: getStartMs(400)},
  ]);
  const uploads = {
    'sleep.fit': encodeFit([buildFileId(49, getStartMs(1))]),
    'relabelled.fit': buildFit(2),
    'old.fit': buildFit(400),
    'unlisted.fit': buildFit(5),
  };
  const largePart = buildZip(
    {'padding.txt': Buffer.alloc(9 * 2 ** 20), 'lake.fit': buildFit(1)},
    {level: 0},
  );
  await importContents(
    zipSync({
      'DI_CONNECT/Uploads/Part1.zip': [buildZip(uploads), {level: 0}],
      'DI_CONNECT/Uploads/Part2.zip': [largePart, {level: 1}],
      'DI_CONNECT/Fitness/me_0_summarizedActivities.json': Buffer.from(summaries),
    }),
  );
  expect(files.store.getState().counts).toEqual({imported: 3, otherSport: 1});
  const activities = await listActivities();
  expect(activities[0]).toMatchObject({name: 'Lake', members: {length: 1}});
  expect(listTrackFlags(activities)).toEqual([true, true, false]);
  expect(appendFile).toHaveBeenCalled();
  expect(services.filePicker.listCachedPaths()).toEqual([]);
});

test('any ZIP is read by content, newest first, and keeps old tracks only if it is small', async () => {
  const {files, importContents, listActivities} = await setUpFileImport();
  const daysAgo = Array.from({length: 21}, (_, index) => 10 + 10 * ((index * 8) % 21));
  const archive = buildZip({
    ...Object.fromEntries(
      daysAgo.map((dayCount, index) => [`export/${index}`, buildFit(dayCount)]),
    ),
    'device.xml': '<Device/>',
  });
  expect(await importContents(archive)).toEqual(['summary']);
  const activities = await listActivities();
  expect(files.store.getState().createdIds).toEqual(activities.map(activity => activity.id));
  expect(listTrackFlags(activities)).toEqual([...Array(18).fill(true), false, false, false]);
  await importContents(archive);
  expect(files.store.getState().counts).toEqual({duplicate: 21});
  expect(await importContents(buildZip({'ACTIVITY.fit': buildFit(210)}))).toEqual(['completed']);
});

test('the run of a duathlon is found although Garmin lists only the whole event', async () => {
  const {importContents, listActivities} = await setUpFileImport();
  const points = buildPoints(1);
  const sessions = [
    buildSession(points.slice(0, 40), {sport: FIT_SPORTS.cycling}),
    buildSession(points.slice(40), {}),
  ];
  await importContents(
    buildZip({
      'summarizedActivities.json': buildGarminSummaries([
        {startMs: getStartMs(1), type: 'multi_sport'},
      ]),
      'event.fit': encodeFit([
        buildFileId(4, getStartMs(1)),
        ...points.map(buildRecord),
        ...sessions,
      ]),
    }),
  );
  expect(await listActivities()).toMatchObject([{distanceM: 6000}]);
});

test('a GPX twin neither repeats a run nor turns a ride into one', async () => {
  const {importContents} = await setUpFileImport();
  const archive = buildZip({
    '1.fit': buildFit(1, {sport: FIT_SPORTS.cycling}),
    '1.gpx': buildGpx({points: buildPoints(1)}),
    '2.fit': buildFit(2),
    '2.gpx': buildGpx({points: buildPoints(2).slice(1)}),
    '3.fit': buildFit(3),
    '3.gpx': buildGpx({points: buildPoints(4)}),
  });
  expect(await importContents(archive)).toEqual(['otherSport', ...Array(3).fill('imported')]);
});

const nestArchive = (content, depth) =>
  depth ? nestArchive(buildZip({'a.zip': content}), depth - 1) : content;

test.each([
  ['exportFromPolar', () => buildZip({'training-session-2026-01-01-1.json': '{}'})],
  ['exportFromApple', () => buildZip({'apple_health_export/workout-routes/1.gpx': '<gpx/>'})],
  ['exportFromApple', () => '<?xml version="1.0"?>\n<!DOCTYPE HealthData ['],
  ['listIsWorkbook', () => buildZip({'xl/workbook.xml': '<workbook/>'})],
  ['archiveNoActivity', () => buildZip({'photo.jpg': 'JFIF', README: 'Hello'})],
  ['fileTruncated', () => buildZip({'run.fit': buildFit(1)}).subarray(0, 500)],
  ['fileHasNoActivities', () => 'Name,Email\nAna,ana@example.com'],
  ['archiveTooDeep', () => nestArchive(buildZip({'run.fit': buildFit(1)}), 3)],
  [
    'archiveTooLarge',
    () => {
      const content = Buffer.concat(Array(50).fill(gzipSync(Buffer.alloc(2 ** 20))));
      return buildZip({'1.fit.gz': content, '2.fit.gz': content, '3.fit.gz': content});
    },
  ],
])('refuses with %s', async (code, buildContent) => {
  const {importContents, listActivities} = await setUpFileImport();
  expect(await importContents(buildContent())).toContain(code);
  expect(await listActivities()).toEqual([]);
});

test('a full phone stops the import with one message', async () => {
  const {services, importContents} = await setUpFileImport();
  services.keyValueStorage.writeError = new Error('The disk is full.');
  const archive = buildStravaExport([{daysAgo: 1}, {daysAgo: 2}]);
  expect(await importContents(archive)).toEqual(['storageWriteFailed']);
});

// The strict logger fails the test on any error without a code.
test('a damaged archive gives coded errors and leaves no temporary file', async () => {
  const {services, importContents} = await setUpFileImport();
  const inner = buildZip({'run.fit': buildFit(1, {distanceM: 500})}, {level: 0});
  const archives = [
    buildZip(
      {
        'a.zip': inner,
        'summarizedActivities.json': buildGarminSummaries([{startMs: getStartMs(1)}]),
      },
      {level: 0},
    ),
    nestArchive(inner, 1),
    buildStravaExport([{daysAgo: 1, distanceM: 500}]),
  ];
  const editsArbitrary = fc.array(fc.tuple(fc.nat(), fc.constantFrom(0, 1, 8, 127, 255)), {
    minLength: 1,
    maxLength: 6,
  });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...archives), editsArbitrary, async (archive, edits) => {
      const bytes = archive.slice();
      for (const [offset, value] of edits)
        bytes[bytes.length - 1 - (offset % bytes.length)] = value;
      expect(await importContents(bytes)).not.toHaveLength(0);
    }),
    {numRuns: 300, timeout: 10_000},
  );
  expect(services.filePicker.listCachedPaths()).toEqual([]);
});
