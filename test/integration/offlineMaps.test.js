import {afterEach, expect, onTestFinished, test, vi} from 'vitest';
import {MINUTE_MS} from '@ridgepace/shared';
import {getApplication} from '../../app/src/data/application.js';
import {buildLiveRace} from '../builders/liveRace.js';
import {launchRecordingPhone} from '../support/recordingPhone.js';
import {startTestServer} from '../support/startTestServer.js';

// The course spans between 0.25° and 0.5° of longitude, so it has two regions.
const {raceId, records} = buildLiveRace({shape: 'pointToPoint', distanceM: 42_000});
const POLL_OPTIONS = {timeout: 30_000};
let phone;
afterEach(() => {
  vi.useRealTimers();
  return phone.stopApp();
});

const getRace = () => phone.runtime.database.getRecord('race', raceId);
const getMapState = () => phone.runtime.offlineMaps.store.getState()[getRace().course.id];
const downloadMap = () => phone.runtime.offlineMaps.downloadMap(getRace());
const listPacks = () => phone.services.mapStore.listPacks('');

async function restartApp() {
  await phone.restartApp();
  await phone.runtime.offlineMaps.refreshMap(getRace().course.id);
}

test('a failed download continues after a restart with the regions that are missing', async () => {
  phone = await launchRecordingPhone({records});
  const {mapStore} = phone.services;
  mapStore.setFetchResource(async name => {
    if (name.endsWith('_1')) throw new Error('No connection.');
  });
  await downloadMap();
  expect(getMapState().status).toBe('failed');
  await restartApp();
  expect(getMapState().status).toBe('incomplete');

  const fractions = [];
  mapStore.setFetchResource(async () => fractions.push(getMapState().fraction));
  await downloadMap();
  expect(fractions).toEqual([0, 5 / 8, 6 / 8, 7 / 8]);
  expect(getMapState().status).toBe('ready');

  await mapStore.deletePacks('');
  await restartApp();
  expect(getMapState().status).toBe('incomplete');
});

test('a download that receives nothing fails after three minutes', async () => {
  phone = await launchRecordingPhone({records});
  phone.services.mapStore.setFetchResource(() => new Promise(() => {}));
  vi.useFakeTimers({toFake: ['setTimeout']});
  downloadMap();
  await vi.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(getMapState().status).toBe('downloading');
  await vi.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(getMapState().status).toBe('failed');
});

test('a slow download advances and completes after the library has stopped its events', async () => {
  phone = await launchRecordingPhone({records});
  const {mapStore} = phone.services;
  mapStore.setFetchResource(name => {
    mapStore.emitProgress(name);
    return new Promise(resolve => setTimeout(resolve, MINUTE_MS));
  });
  vi.useFakeTimers({toFake: ['setTimeout']});
  downloadMap();
  await vi.advanceTimersByTimeAsync(2.5 * MINUTE_MS);
  expect(getMapState().fraction).toBe(2 / 8);
  await vi.advanceTimersByTimeAsync(6 * MINUTE_MS);
  expect(getMapState().status).toBe('ready');
});

test('a map whose style fails after its tiles is not ready', async () => {
  phone = await launchRecordingPhone({records});
  phone.services.logger.allowErrors('mapStore:loadStyle');
  await downloadMap();
  phone.services.mapStore.failStyle((await listPacks())[1].name);
  await expect.poll(getMapState).toEqual({status: 'failed'});
  await restartApp();
  expect(getMapState().status).toBe('incomplete');
});

test('a map that was downloaded in another style is not ready', async () => {
  const deviceState = new Map();
  phone = await launchRecordingPhone({records, deviceState});
  await downloadMap();
  deviceState.delete('mapPackMetadata');
  await restartApp();
  expect(getMapState().status).toBe('incomplete');
});

test('deleting the race cancels its download and deletes its packs', async () => {
  phone = await launchRecordingPhone({records});
  phone.services.mapStore.setFetchResource(name => name.endsWith('_1') && new Promise(() => {}));
  const download = downloadMap();
  await expect.poll(listPacks, POLL_OPTIONS).toHaveLength(2);
  await phone.runtime.database.deleteRecord('race', raceId);
  await download;
  await expect.poll(listPacks, POLL_OPTIONS).toEqual([]);
});

test("deleting the account deletes its packs, and keeps another account's", async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const deviceState = new Map([['mapPacks', {other_course_0: 4}]]);
  phone = await launchRecordingPhone({
    server,
    user: await server.createUser(),
    records,
    deviceState,
  });
  await downloadMap();
  expect(await listPacks()).toHaveLength(3);
  await getApplication(phone.services).account.deleteAccount();
  await expect.poll(listPacks, POLL_OPTIONS).toMatchObject([{name: 'other_course_0'}]);
});
