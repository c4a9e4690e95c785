import {expect, onTestFinished, test} from 'vitest';
import {encodeTrack} from '@ridgepace/shared';
import {
  rejoinActivity,
  saveActivity,
  separateActivity,
  setOnFootOnly,
} from '../../app/src/data/activities/activityActions.js';
import {createActivityEditController} from '../../app/src/data/activities/createActivityEditController.js';
import {createFileImporter} from '../../app/src/data/sources/files/createFileImporter.js';
import {listActivities} from '../../app/src/data/activities/listActivities.js';
import {
  buildActivityFormValues,
  createActivityFormSchema,
} from '../../app/src/screens/ActivityForm/activityFormSchema.js';
import {formatDurationInput} from '../../app/src/components/form/fieldSchemas.js';
import {createFakeDevices} from '../../dev/fakes/createFakeDevices.js';
import {createImportRuntime} from '../../dev/fakes/createImportRuntime.js';
import {buildStravaList} from '../builders/activityLists.js';
import {buildGpx, buildLinePoints, buildPhasePoints} from '../builders/gpx.js';
import {buildActivity, buildRace} from '../builders/records.js';
import {listFileActivities} from '../builders/tracks.js';
import {createSyncDevice} from '../support/createSyncDevice.js';
import {startTestServer} from '../support/startTestServer.js';

const clock = {getNowMs: () => Date.UTC(2026, 5, 10)};
const STRAVA_COPY = {id: 'strava:1', source: 'strava', name: 'Morning Run', elevGainM: 120};

const startMs = Date.UTC(2026, 5, 1, 7);
const RECORDING_TEXT = buildGpx({
  points: buildLinePoints({startMs, distanceM: 10_000, durationS: 3000, elevGainM: 80}),
});

function importText(runtime, text) {
  runtime.services.filePicker.queueFiles([{name: 'file', bytes: Buffer.from(text)}]);
  return createFileImporter(runtime).importFiles();
}

async function setUpActivities(...activities) {
  const runtime = await createImportRuntime(createFakeDevices({clock}));
  const {database} = runtime;
  const addActivity = fields => database.saveRecord('activity', buildActivity(fields));
  for (const fields of activities) await addActivity(fields);
  const getWorkout = () => listActivities(database)[0];

  /** Submits the form of the workout with `values` typed over its own. */
  function editWorkout(values) {
    const opening = {record: getWorkout(), units: 'km', clock};
    const schema = createActivityFormSchema(opening);
    return saveActivity(
      runtime,
      schema.parse({...buildActivityFormValues(opening), ...values}),
      opening.record,
    );
  }
  return {runtime, database, addActivity, getWorkout, editWorkout};
}

test('an edit shows although the figures come from another copy, and changes no measurement', async () => {
  const partialRecording = {id: 'live', source: 'live', distanceM: 4000, movingTimeS: 1200};
  const {database, getWorkout, editWorkout} = await setUpActivities(partialRecording, STRAVA_COPY);
  await editWorkout({name: 'Ridge', kind: 'hike', distanceM: '10.5'});
  expect(getWorkout()).toMatchObject({
    name: 'Ridge',
    kind: 'hike',
    distanceM: 10_500,
    movingTimeS: 3000,
    elevGainM: 120,
  });
  expect(database.getRecord('activity', 'live')).toMatchObject(partialRecording);
});

test('an edit outranks a later copy and a repeated import, but not a later edit of the record', async () => {
  const recording = {id: 'live', source: 'live', elevGainM: 400};
  const {database, addActivity, getWorkout, editWorkout} = await setUpActivities(recording);
  await editWorkout({elevGainM: '200'});
  await addActivity(STRAVA_COPY);
  expect(getWorkout().elevGainM).toBe(200);
  await database.saveRecord('activity', recording);
  expect(getWorkout().elevGainM).toBe(200);
  await database.saveRecord('activity', {id: 'live', elevGainM: 250});
  expect(getWorkout().elevGainM).toBe(250);
});

test('correcting a mistyped moving time restores the elapsed time', async () => {
  const {getWorkout, editWorkout} = await setUpActivities({source: 'live', elapsedTimeS: 8000});
  await editWorkout({movingTimeS: formatDurationInput(22 * 3600)});
  expect(getWorkout()).toMatchObject({movingTimeS: 79_200, elapsedTimeS: 79_200});
  await editWorkout({movingTimeS: formatDurationInput(2 * 3600)});
  expect(getWorkout()).toMatchObject({movingTimeS: 7200, elapsedTimeS: 8000});
});

test('copies can be separated and joined again', async () => {
  const {runtime, database, getWorkout} = await setUpActivities({}, STRAVA_COPY);
  await separateActivity(runtime, getWorkout(), getWorkout().members[1]);
  expect(listActivities(database)).toHaveLength(2);
  await rejoinActivity(runtime, getWorkout());
  expect(listActivities(database)).toHaveLength(1);
});

test('a recording has its race’s gain for as long as the result exists', async () => {
  const {database, getWorkout, editWorkout} = await setUpActivities({id: 'run', elevGainM: 416});
  const race = buildRace({date: '2026-06-01', distanceM: 10_000, elevGainM: 73, elevLossM: 73});
  await database.saveRecord('race', race);
  await database.saveRecord('raceResult', {id: race.id, finishS: 3000, activityId: 'run'});
  await editWorkout({distanceM: '10.1'});
  expect(getWorkout().elevGainM).toBe(73);
  await database.deleteRecord('raceResult', race.id);
  expect(getWorkout().elevGainM).toBe(416);
});

async function importAsVersion11({database}, text) {
  const [{fields, track}] = listFileActivities(text);
  await database.runTransaction(transaction =>
    transaction.saveRecord('activity', {
      ...buildActivity({...fields, externalId: fields.startAt}),
      track: transaction.createBlob(encodeTrack(track)),
    }),
  );
}

test.each([
  ['1.1', importAsVersion11],
  ['this version', importText],
])('only what 1.1 edited in a file imported by %s outranks a copy', async (label, importFile) => {
  for (const edits of [{}, {name: 'Ridge', kind: 'hike', elevGainM: 300, elevLossM: 0}]) {
    const {runtime, database, addActivity, getWorkout} = await setUpActivities();
    await importFile(runtime, RECORDING_TEXT);
    await database.saveRecord('activity', {id: getWorkout().id, ...edits});
    await addActivity({...STRAVA_COPY, kind: 'trail', elevLossM: 40});
    await createActivityEditController(runtime).handleForeground();
    expect(getWorkout()).toMatchObject({
      name: 'Morning Run',
      kind: 'trail',
      elevGainM: 120,
      elevLossM: 40,
      ...edits,
    });
  }
});

test('an outdated phone that adds a track undoes no edit and no "Count it anyway"', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const {clock} = server;
  const recentMs = Math.floor(clock.getNowMs() / 1e7 - 9) * 1e7;
  const phases = [
    {durationS: 2000, speedMPerS: 3},
    {durationS: 600, speedMPerS: 15},
  ];
  const text = buildGpx({points: buildPhasePoints(phases, recentMs), type: 'running'});
  const getWorkout = phone => listActivities(phone.database)[0];
  const editDistance = phone => saveActivity(phone, {distanceM: 6500}, getWorkout(phone));
  async function countDrive(phone) {
    await importText(phone, text);
    await setOnFootOnly(phone, getWorkout(phone).members[0], false);
  }

  for (const [changeActivity, expectedM] of [
    [editDistance, 6500],
    [countDrive, 15_000],
  ]) {
    const user = await server.createUser();
    const createPhone = async () =>
      Object.assign(await createSyncDevice(server, user), {services: createFakeDevices({clock})});
    const [first, second] = [await createPhone(), await createPhone()];
    await importText(
      first,
      buildStravaList([{startMs: recentMs, distanceM: 15_000, movingTimeS: 2600}]),
    );
    for (const phone of [first, second]) await phone.runSync();
    await changeActivity(first);
    await importText(second, text);
    for (const phone of [first, second, first]) await phone.runSync();
    for (const phone of [first, second]) {
      await createActivityEditController(phone).handleForeground();
      expect(getWorkout(phone)).toMatchObject({distanceM: expectedM, track: {chunkCount: 1}});
    }
  }
});
