import {expect, test} from 'vitest';
import {
  rejoinActivity,
  saveActivity,
  separateActivity,
} from '../../app/src/data/activities/activityActions.js';
import {listActivities} from '../../app/src/data/activities/listActivities.js';
import {
  buildActivityFormValues,
  createActivityFormSchema,
} from '../../app/src/screens/ActivityForm/activityFormSchema.js';
import {formatDurationInput} from '../../app/src/components/form/fieldSchemas.js';
import {createFakeDevices} from '../../dev/fakes/createFakeDevices.js';
import {createImportRuntime} from '../../dev/fakes/createImportRuntime.js';
import {buildActivity, buildRace} from '../builders/records.js';

const clock = {getNowMs: () => Date.UTC(2026, 5, 10)};
const STRAVA_COPY = {id: 'strava:1', source: 'strava', name: 'Morning Run', elevGainM: 120};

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
