import {afterEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {HOUR_MS, METRES_PER_DEGREE, MINUTE_MS, getRaceStartMs} from '@ridgepace/shared';
import {getResultOffer} from '../../app/src/data/live/race/resultOffer.js';
import {saveRaceResult} from '../../app/src/data/results/saveRaceResult.js';
import {buildLinePoints} from '../builders/gpx.js';
import {buildLiveRace, listCourseFixes} from '../builders/liveRace.js';
import {buildActivity, buildRace} from '../builders/records.js';
import {launchRecordingPhone} from '../support/recordingPhone.js';
import {startTestServer} from '../support/startTestServer.js';

const {raceId, course, records} = buildLiveRace({distanceM: 20_000});
let phone;
afterEach(() => phone.stopApp());

const runCourse = (fromM, toM) => phone.emitFixes(listCourseFixes(course, {fromM, toM, stepM: 10}));
const getProgressM = () => phone.getRecording().details.progress.progressM;
const getResult = () => phone.runtime.database.getRecord('raceResult', raceId);
const getOffer = () =>
  getResultOffer(phone.runtime.database, phone.runtime.database.getRecord('race', raceId), 0);
const listAlertTitles = async () =>
  (await phone.services.notificationScheduler.listShown()).map(request => request.title);

async function startRace() {
  phone = await launchRecordingPhone({records, platform: 'android'});
  phone.services.notificationScheduler.setPermission('granted');
  await phone.startRace(raceId);
}

describe('recording', () => {
  test('continues the same session after 30 minutes without fixes, and warns the runner meanwhile', async () => {
    await startRace();
    const {id} = phone.getRecording();
    await runCourse(0, 8000);
    expect(await listAlertTitles()).toEqual([]);
    phone.services.clock.advanceTime(30 * MINUTE_MS);
    expect(await listAlertTitles()).toEqual(Array(3).fill('Recording may have stopped'));

    await runCourse(11_990, 12_000);
    expect(getProgressM()).toBeCloseTo(12_000, -1);
    await phone.runtime.liveRace.endRace('abandoned');
    expect(getOffer()).toMatchObject({
      activityId: id,
      reached: {
        distanceM: expect.closeTo(12_000, -1),
        elapsedS: expect.closeTo(803 * 5 + 1800, -1.1),
      },
    });
    expect(await phone.services.notificationScheduler.listScheduled()).toEqual([]);
  });

  test('restores 100 fixes in order after a kill', async () => {
    await startRace();
    const {startMs} = phone.getRecording();
    await runCourse(0, 990);
    await phone.killApp();
    const points = await phone.runtime.recorder.readPoints();
    expect(points.map(point => point.timeMs)).toEqual(
      Array.from({length: 100}, (_, index) => startMs + (index + 1) * 5000),
    );
    expect(phone.services.locationProvider.isWatching()).toBe(true);
  });

  test('neither counts nor publishes an old position between valid ones', async () => {
    await startRace();
    const publishPosition = vi.spyOn(phone.runtime.sharing, 'publishPosition');
    const toLat = northM => 45 + northM / METRES_PER_DEGREE;
    await phone.emitFixes([0, 15, 5000, 45, 60].map(northM => ({lat: toLat(northM), lon: 6})));
    expect(phone.getRecording().odometer.distanceM).toBeCloseTo(60);
    expect(publishPosition.mock.calls.map(([{lat}]) => lat)).toEqual([0, 15, 45, 60].map(toLat));
  });

  test('keeps fixes while storage is full, and writes them when it is not', async () => {
    await startRace();
    const {keyValueStorage} = phone.services;
    keyValueStorage.writeError = new Error('SQLITE_FULL');
    await runCourse(0, 2000);
    expect(phone.runtime.recorder.store.getState().storageStatus).toBe('full');
    keyValueStorage.writeError = null;
    await runCourse(2010, 2020);
    expect(phone.runtime.recorder.store.getState().storageStatus).toBe('low');
    await phone.killApp();
    expect(await phone.runtime.recorder.readPoints()).toHaveLength(203);
  });

  test('resumes when a permission that was revoked during the race is granted again', async () => {
    await startRace();
    await runCourse(0, 500);
    phone.services.locationProvider.setPermission('denied');
    await phone.killApp();
    expect(phone.runtime.recorder.store.getState().locationStatus).toBe('denied');
    phone.services.locationProvider.setPermission('granted');
    await phone.runtime.recorder.handleForeground();
    await runCourse(510, 1000);
    expect(getProgressM()).toBeCloseTo(1000, -1);
  });

  test('records when satellite time is an hour behind the clock of the phone', async () => {
    await startRace();
    const {startMs} = phone.getRecording();
    const fixes = listCourseFixes(course, {toM: 300});
    await phone.emitFixes(
      fixes.map((fix, index) => ({...fix, timeMs: startMs - HOUR_MS + index * 5000})),
    );
    expect(phone.getRecording().pointCount).toBe(21);
  });

  test('refuses a second recording and a sign-out', async () => {
    await startRace();
    await expect(phone.runtime.workouts.run.startRun({name: 'Run'})).rejects.toMatchObject({
      code: 'recordingInProgress',
    });
    await expect(phone.runtime.session.endSession('signedOut')).rejects.toMatchObject({
      code: 'signOutDeferred',
    });
  });

  test('outlasts a session that the server has ended, which closes once the race is saved', async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    phone = await launchRecordingPhone({server, user: await server.createUser(), records});
    await phone.startRace(raceId);
    const {session, liveRace} = phone.runtime;
    await server.queryRows('DELETE FROM sessions');
    await expect(session.refreshAccessToken()).rejects.toMatchObject({code: 'sessionEnded'});
    await runCourse(0, 1000);
    expect(session.store.getState().status).toBe('signedIn');

    await liveRace.endRace('abandoned');
    expect(getOffer().reached.distanceM).toBeCloseTo(1000, -1);
    await expect.poll(() => session.store.getState().status).toBe('signedOut');
  });

  test('drops a warm-up lap when the start is corrected, and survives a mistyped correction', async () => {
    const laps = buildLiveRace({distanceM: 12_000, lapCount: 6});
    phone = await launchRecordingPhone({records: laps.records});
    await phone.startRace(raceId);
    const {startMs} = phone.getRecording();
    await phone.emitFixes(listCourseFixes(laps.course, {toM: 7000, stepM: 10}));
    await phone.runtime.liveRace.setActualStart(startMs + 12 * HOUR_MS);
    expect(getProgressM()).toBe(0);
    await phone.runtime.liveRace.setActualStart(startMs + 201 * 5000);
    await phone.emitFixes(listCourseFixes(laps.course, {fromM: 7000, toM: 7300}));
    expect(getProgressM()).toBeCloseTo(5300, -1);
  });

  test('follows a corrected race distance', async () => {
    await startRace();
    await runCourse(0, 1000);
    await phone.runtime.database.saveRecord('race', {id: raceId, distanceM: 22_000});
    await phone.emitFixes([]);
    await runCourse(1010, 2000);
    expect(getProgressM()).toBeCloseTo(2200, -1);
  });
});

describe('ending', () => {
  test('a kill after any write of Finish leaves one activity and one offer', async () => {
    await startRace();
    await runCourse(0, 2000);
    const {keyValueStorage, clock} = phone.services;
    clock.advanceTime(2 * HOUR_MS);
    const snapshots = [];
    const spies = ['setMany', 'removeMany'].map(name => {
      const writeValues = keyValueStorage[name];
      return vi.spyOn(keyValueStorage, name).mockImplementation(async values => {
        await writeValues(values);
        snapshots.push(new Map(keyValueStorage.entries));
      });
    });
    await phone.runtime.liveRace.endRace('finished');
    spies.forEach(spy => spy.mockRestore());
    expect(snapshots.length).toBeGreaterThanOrEqual(5);

    for (const snapshot of snapshots) {
      clock.advanceTime(HOUR_MS);
      await phone.killApp(snapshot);
      const activities = await phone.readLiveActivities();
      expect(activities.map(activity => activity.track.timesMs.length)).toEqual([201]);
      expect(getOffer()).toMatchObject({finishS: 7200 + 1005, activityId: activities[0].id});
      expect(
        [...keyValueStorage.entries.keys()].filter(key => key.includes('/recording/')),
      ).toEqual([]);
      expect(phone.services.locationProvider.isWatching()).toBe(false);
    }
  });

  test('a Finish that cannot be stored can be repeated later with the same time', async () => {
    await startRace();
    await runCourse(0, 1000);
    phone.services.clock.advanceTime(2 * HOUR_MS);
    phone.services.keyValueStorage.writeError = new Error('SQLITE_FULL');
    await expect(phone.runtime.liveRace.endRace('finished')).rejects.toMatchObject({
      code: 'storageWriteFailed',
    });
    phone.services.keyValueStorage.writeError = null;
    phone.services.clock.advanceTime(HOUR_MS);
    await phone.runtime.liveRace.endRace();
    expect(getOffer().finishS).toBe(7200 + 505);
  });

  test('a trial saves no result, and its prediction does not apply to the real one', async () => {
    await startRace();
    await runCourse(0, 500);
    await phone.runtime.liveRace.endRace('finished');
    expect(getResult()).toBeNull();
    expect(await phone.readLiveActivities()).toHaveLength(1);

    const {database} = phone.runtime;
    const {clock} = phone.services;
    const startAt = new Date(clock.getNowMs() + 2 * HOUR_MS).toISOString();
    await database.saveRecord('activity', buildActivity({startAt, movingTimeS: 2700}));
    clock.advanceTime(72 * HOUR_MS);
    await saveRaceResult(phone.runtime, database.getRecord('race', raceId), {finishS: 9000});
    await expect
      .poll(() => database.getRecord('prediction', raceId).refTimeS, {timeout: 30_000})
      .toBe(2700);
  });

  test('a damaged chunk costs only its own points', async () => {
    await startRace();
    await runCourse(0, 2000);
    const {entries} = phone.services.keyValueStorage;
    entries.set(
      [...entries.keys()].find(key => key.endsWith('/points/1')),
      '[[17',
    );
    await phone.killApp();
    await phone.runtime.liveRace.endRace('finished');
    const [activity] = await phone.readLiveActivities();
    expect(activity.track.timesMs).toHaveLength(141);
    expect(activity.distanceM).toBeCloseTo(2000, -2);
  });

  test('a race that another phone deletes is still recorded and saved', async () => {
    await startRace();
    await runCourse(0, 1000);
    await phone.runtime.database.deleteRecord('race', raceId);
    await phone.killApp();
    await runCourse(1010, 3000);
    await phone.runtime.liveRace.endRace('abandoned');
    expect(await phone.readLiveActivities()).toMatchObject([
      {name: 'Balcony Trail', distanceM: expect.closeTo(3000, -2)},
    ]);
    expect(getResult()).toBeNull();
  });

  test('time and distance count from the gun, and then from a corrected start', async () => {
    const race = buildRace({
      id: raceId,
      date: '2099-06-01',
      distanceM: 3000,
      elevGainM: 0,
      elevLossM: 0,
    });
    phone = await launchRecordingPhone({records: [{type: 'race', fields: race}]});
    const {clock} = phone.services;
    const gunMs = getRaceStartMs(race);
    clock.advanceTime(gunMs - 505_000 - clock.getNowMs());
    await phone.startRace(raceId);
    const fixes = buildLinePoints({distanceM: 4000, stepM: 10});
    await phone.emitFixes(fixes.slice(0, 301));
    expect(getProgressM()).toBeCloseTo(2000, 0);

    await phone.runtime.liveRace.setActualStart(gunMs + 250_000);
    await phone.emitFixes(fixes.slice(301));
    expect(getProgressM()).toBeCloseTo(2500, 0);
    await phone.runtime.liveRace.endRace('finished');
    expect(getOffer().finishS).toBe(1250);
    expect(await phone.readLiveActivities()).toMatchObject([{distanceM: 2500, elapsedTimeS: 1250}]);
  });
});
