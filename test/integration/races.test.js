import {afterAll, beforeAll, describe, expect, onTestFinished, test} from 'vitest';
import {buildGoalFields, encodeCourse, getRaceStartMs} from '@ridgepace/shared';
import {exportAccountData} from '../../app/src/data/account/exportAccountData.js';
import {createLivePlanLoader} from '../../app/src/data/live/race/createLivePlanLoader.js';
import {loadCourse} from '../../app/src/data/races/loadCourse.js';
import {saveRace} from '../../app/src/data/races/saveRace.js';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {buildCheckpoint} from '../builders/racePlan.js';
import {buildRace} from '../builders/records.js';
import {launchPhone} from '../support/launchPhone.js';
import {startTestServer} from '../support/startTestServer.js';

const LEADVILLE = {startLat: 39.2508, startLon: -106.2925, placeName: 'Leadville'};
const TOKYO = {startLat: 35.6895, startLon: 139.6917, placeName: 'Tokyo'};
const values = buildRace({date: '2026-08-22', startTime: '04:00', course: null, ...LEADVILLE});

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function launchRuntime() {
  const phone = await launchPhone({server, user: await server.createUser()});
  onTestFinished(phone.stopApp);
  const {runtime} = phone;
  const getRace = () => runtime.database.listRecords('race')[0];
  const pollStartAt = () =>
    expect.poll(() => getRace().timeZone && new Date(getRaceStartMs(getRace())).toISOString(), {
      timeout: 20_000,
    });
  return {runtime, database: runtime.database, getRace, pollStartAt};
}

describe('time zone', () => {
  test('follows the location and the date', async () => {
    const {database, getRace, pollStartAt} = await launchRuntime();
    const editRace = fields =>
      saveRace(database, {initialRace: getRace(), values: {...getRace(), ...fields}});

    await saveRace(database, {values});
    await pollStartAt().toBe('2026-08-22T10:00:00.000Z');
    expect(getRace().timeZone).toBe('America/Denver');

    await editRace({date: '2026-12-05'});
    await pollStartAt().toBe('2026-12-05T11:00:00.000Z');

    await editRace(TOKYO);
    await pollStartAt().toBe('2026-12-04T19:00:00.000Z');

    await editRace({startLat: null, startLon: null, placeName: null});
    expect(getRace()).toMatchObject({timeZone: null, utcOffsets: null});
  });

  test('is the course’s, and stays known offline while the start moves little', async () => {
    const {database, getRace, pollStartAt} = await launchRuntime();
    const [course, nearbyCourse] = [45.92, 45.89].map(lat =>
      generateCourse({distanceM: 2000, elevGainM: 100, start: {lat, lon: 6.8, elevationM: 1000}}),
    );
    const raceId = await saveRace(database, {values: {...values, course}});
    await database.saveRecord('checkpoint', buildCheckpoint(20, {raceId}));
    await pollStartAt().toBe('2026-08-22T02:00:00.000Z');

    await saveRace(database, {
      initialRace: getRace(),
      initialCourse: course,
      values: {...values, course: nearbyCourse, startLat: null, startLon: null, placeName: null},
    });
    expect(getRace()).toMatchObject({timeZone: 'Europe/Paris', utcOffsetsDate: null});
    expect(database.listRecords('checkpoint')).toMatchObject([{needsReview: true}]);
  });

  test('of a race added on this phone does not wait for a long sync', async () => {
    const {runtime, database, getRace} = await launchRuntime();
    await runtime.sync.syncNow();
    runtime.sync.stop();
    await runtime.sync.syncNow();
    runtime.sync.store.setState({status: 'syncing'});
    await saveRace(database, {values});
    await runtime.raceTimeZones.handleForeground();
    expect(getRace().timeZone).toBe('America/Denver');
  });

  test('a race added offline gets its zone after the next successful sync', async () => {
    const {runtime, database, getRace, pollStartAt} = await launchRuntime();
    await server.restartServer(async () => {
      await saveRace(database, {values});
      await runtime.raceTimeZones.handleForeground();
      await runtime.sync.syncNow();
      expect(getRace().timeZone).toBeNull();
    });
    await runtime.sync.syncNow();
    await pollStartAt().toBe('2026-08-22T10:00:00.000Z');
  });
});

test('the live plan follows a target that is switched in mid-race', async () => {
  const {runtime, database} = await launchRuntime();
  const id = await saveRace(database, {values});
  const selectGoal = goalS =>
    database.saveRecord('racePlan', {id, ...buildGoalFields([30_000, 36_000], goalS)});
  const loader = createLivePlanLoader(runtime);
  onTestFinished(loader.stopWatching);
  await selectGoal(30_000);
  await loader.watchRace(id);
  expect(loader.store.getState().plan.targetS).toBe(30_000);
  await selectGoal(36_000);
  await expect.poll(() => loader.store.getState().plan.targetS).toBe(36_000);
});

describe('saveRace', () => {
  test('keeps a change that arrived while the form was open', async () => {
    const {database, getRace} = await launchRuntime();
    const id = await saveRace(database, {values});
    const initialRace = getRace();
    await database.saveRecord('race', {id, name: 'Renamed elsewhere'});
    await saveRace(database, {initialRace, values: {...values, elevGainM: 3200}});
    expect(getRace()).toMatchObject({name: 'Renamed elsewhere', elevGainM: 3200});
  });

  test('keeps the course under new totals, and replaces or removes it on request', async () => {
    const {database, getRace} = await launchRuntime();
    const [course, longerCourse] = [2000, 3000].map(distanceM =>
      generateCourse({distanceM, elevGainM: 100}),
    );
    const editRace = fields =>
      saveRace(database, {
        initialRace: getRace(),
        initialCourse: course,
        values: {...values, course, ...fields},
      });
    await saveRace(database, {values: {...values, course}});
    const reference = getRace().course;

    await editRace({distanceM: 51_000});
    expect(getRace()).toMatchObject({distanceM: 51_000, course: reference});
    expect(await loadCourse(database, getRace())).toBe(await loadCourse(database, getRace()));

    await editRace({course: longerCourse});
    expect((await loadCourse(database, getRace())).distanceM).toBeCloseTo(3000);

    await editRace({course: null});
    expect(await loadCourse(database, getRace())).toBeNull();
  });
});

test('a damaged course does not fail the export of the account', async () => {
  const {runtime, database} = await launchRuntime();
  const text = encodeCourse(generateCourse({distanceM: 3000, elevGainM: 100}));
  await database.runTransaction(transaction => {
    for (const [id, blobText] of Object.entries({damaged: text.replace('[', '('), intact: text})) {
      transaction.saveRecord('race', buildRace({id, course: transaction.createBlob(blobText)}));
    }
  });
  await exportAccountData(runtime);
  const races = JSON.parse(runtime.services.shareSheet.sharedItems[0].text).records.race;
  expect(Object.fromEntries(races.map(race => [race.id, race.course]))).toMatchObject({
    damaged: {error: 'blobUnreadable'},
    intact: {distanceM: expect.closeTo(3000, -1)},
  });
});
