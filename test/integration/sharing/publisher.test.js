import {setTimeout as delay} from 'node:timers/promises';
import {HOUR_MS, decodeLine} from '@ridgepace/shared';
import {afterAll, beforeAll, expect, onTestFinished, test, vi} from 'vitest';
import {endUserShares} from '../../../server/src/services/sharing.js';
import {pollValue} from '../../../server/test/sharing/sharingFixture.js';
import {startTestServer} from '../../support/startTestServer.js';
import {launchSharingPhone} from './launchSharingPhone.js';

let nowMs = Date.UTC(2027, 7, 21, 5);
let server;
beforeAll(async () => {
  const clock = {getNowMs: () => nowMs, advanceTime: durationMs => (nowMs += durationMs)};
  server = await startTestServer({clock});
});
afterAll(() => server.close());

const listFixIndexes = follower => follower.positions.map(position => position.progressM);
const listEveryThirdIndex = count => Array.from({length: count}, (_, index) => 3 * index);

test('followers get one position per 15 s, and nothing from before sharing was on', async () => {
  const phone = await launchSharingPhone(server);
  const startMs = nowMs;
  await phone.publishFixes(9);
  server.clock.advanceTime(1.5 * HOUR_MS);
  const follower = await phone.shareWithFollower();
  await phone.publishFixes(1, {timeMs: nowMs - 1});
  await phone.publishFixes(7);

  await pollValue(() => listFixIndexes(follower)).toEqual([10, 13, 16]);
  expect(follower.updates.at(-1).timing.checkpointTimesMs).toEqual([null, startMs + 2 * HOUR_MS]);
  const [{course, race}] = follower.snapshots;
  expect(race.checkpoints.map(({name}) => name)).toEqual(['Larch Refuge', 'Ibex Pass']);
  const {startLat} = phone.runtime.database.getRecord('race', phone.raceId);
  expect(decodeLine(course.line).lats[0]).toBeCloseTo(startLat, 4);
});

test('an invalid fix is skipped and an invalid estimate does not hold back its position', async () => {
  const phone = await launchSharingPhone(server);
  const follower = await phone.shareWithFollower();
  await phone.publishFixes(1, {lat: NaN});
  await phone.publishFixes(1, {projectedFinishMs: 1e18, checkpointTimesMs: null});
  await pollValue(() => listFixIndexes(follower)).toEqual([1]);
  expect(follower.updates[0].timing).toMatchObject({
    projectedFinishMs: null,
    finishedMs: null,
    checkpointTimesMs: [null, null],
  });
});

test('three hours offline, a restart and an offline stop arrive in order, with a refreshed token', async () => {
  const phone = await launchSharingPhone(server);
  const follower = await phone.shareWithFollower();
  phone.network.setOffline(true);
  await phone.publishFixes(1000);
  await phone.restartApp();
  await phone.publishFixes(1160);
  await phone.runtime.sharing.stopSharing('finished');
  await phone.publishFixes(6);
  await phone.runtime.sharing.flushOutbox();
  expect(phone.getSharingState()).toMatchObject({
    activeShare: null,
    queuedCount: 720,
    isStopQueued: true,
    isOnline: false,
  });
  expect(follower.endReason).toBeUndefined();

  phone.network.setOffline(false);
  await phone.restartApp();
  await pollValue(() => follower.endReason).toBe('finished');
  expect(listFixIndexes(follower)).toEqual(listEveryThirdIndex(720));
  expect(Math.max(...follower.updates.map(update => update.positions.length))).toBe(100);
  await pollValue(() => phone.runtime.database.createScopedStorage('sharing').listKeys()).toEqual([
    'state',
  ]);
});

test('an access token that expired while disconnected is refreshed within one attempt', async () => {
  const phone = await launchSharingPhone(server);
  await phone.shareWithFollower();
  await phone.runtime.sync.syncNow();
  server.clock.advanceTime(HOUR_MS);
  await phone.publishFixes(1);
  await phone.runtime.sharing.flushOutbox();
  expect(phone.getSharingState()).toMatchObject({queuedCount: 0, activeShare: {sentSequence: 1}});
});

test('after a lost acknowledgement, fixes alone drive the reconnection and nothing is repeated', async () => {
  const phone = await launchSharingPhone(server);
  const follower = await phone.shareWithFollower();
  await phone.publishFixes(3);
  await phone.runtime.sharing.flushOutbox();

  vi.useFakeTimers({toFake: ['setTimeout']});
  onTestFinished(() => void vi.useRealTimers());
  // expect.poll would advance the fake timers.
  async function waitForPositionCount(count) {
    for (let attempt = 0; attempt < 3000 && follower.positions.length < count; attempt++)
      await delay(5);
  }
  phone.lossyRelay.isDroppingResponses = true;
  await phone.publishFixes(3);
  await waitForPositionCount(2);
  await phone.publishFixes(5);
  phone.lossyRelay.isDroppingResponses = false;
  await delay(0);
  expect(phone.getSharingState()).toMatchObject({queuedCount: 3, isOnline: false});
  await phone.publishFixes(2);
  await waitForPositionCount(5);
  expect(listFixIndexes(follower)).toEqual(listEveryThirdIndex(5));
});

test('after a server restart the timer resends, and the follower catches up', async () => {
  const phone = await launchSharingPhone(server);
  const follower = await phone.shareWithFollower();
  await phone.publishFixes(3);
  await pollValue(() => follower.positions).toHaveLength(1);
  await server.restartServer(async () => {
    await phone.publishFixes(9);
    await phone.runtime.sharing.flushOutbox();
  });
  await pollValue(() => listFixIndexes(follower)).toEqual(listEveryThirdIndex(4));
  expect(follower.snapshots.map(snapshot => 'course' in snapshot)).toEqual([true, false]);
});

test('with a full disk, sharing and stopping still work', async () => {
  const phone = await launchSharingPhone(server);
  const follower = await phone.shareWithFollower();
  phone.services.keyValueStorage.writeError = new Error('disk full');
  await phone.publishFixes(6);
  await phone.runtime.sharing.stopSharing('abandoned');
  await pollValue(() => follower.endReason).toBe('stopped');
  expect(listFixIndexes(follower)).toEqual([0, 3]);
});

test('without a signal, sharing does not start and says why', async () => {
  const phone = await launchSharingPhone(server);
  phone.network.setOffline(true);
  await expect(phone.shareWithFollower()).rejects.toMatchObject({code: 'sharingNeedsSignal'});
  expect(phone.getSharingState().activeShare).toBeNull();
});

test('a finish while the link is being created ends it before anyone gets it', async () => {
  const {runtime, services, raceId, user} = await launchSharingPhone(server);
  const starting = runtime.sharing.startSharing({race: runtime.database.getRecord('race', raceId)});
  await runtime.sharing.stopSharing('finished');
  await starting;
  await runtime.sharing.flushOutbox();
  expect(services.shareSheet.sharedItems).toEqual([]);
  expect(await server.queryRows('SELECT FROM live_sessions WHERE user_id = $1', [user.id])).toEqual(
    [],
  );
});

test('followers see an edited checkpoint list, and deleting the race ends sharing', async () => {
  const phone = await launchSharingPhone(server);
  const follower = await phone.shareWithFollower();
  await phone.runtime.database.deleteRecord('checkpoint', 'checkpoint-1');
  await phone.publishFixes(1);
  await pollValue(() => follower.updates[0]?.race.checkpoints).toMatchObject([{name: 'Ibex Pass'}]);
  await phone.runtime.database.deleteRecord('race', phone.raceId);
  await pollValue(() => follower.endReason).toBe('stopped');
  expect(phone.getSharingState().activeShare).toBeNull();
  expect(await phone.services.notificationScheduler.listScheduled()).toEqual([]);
});

test('a long race is notified at 23 hours, and a new link replaces the old one', async () => {
  const phone = await launchSharingPhone(server);
  const {listShown} = phone.services.notificationScheduler;
  const firstFollower = await phone.shareWithFollower(40 * 3600);
  await phone.publishFixes(1);
  await phone.runtime.sharing.flushOutbox();
  server.clock.advanceTime(23 * HOUR_MS - 5001);
  expect(await listShown()).toEqual([]);
  server.clock.advanceTime(1);
  expect(await listShown()).toMatchObject([
    {title: 'Your follow link runs out in 1 hour', data: {route: 'LiveRace'}},
  ]);

  const secondFollower = await phone.shareWithFollower(40 * 3600);
  await phone.publishFixes(1);
  await pollValue(() => [firstFollower.endReason, listFixIndexes(secondFollower)]).toEqual([
    'renewed',
    [1],
  ]);
  expect(secondFollower.updates[0].timing.checkpointTimesMs).not.toContain(null);
  expect(await listShown()).toEqual([]);

  server.clock.advanceTime(24 * HOUR_MS);
  await phone.publishFixes(1);
  await pollValue(() => secondFollower.endReason).toBe('expired');
  await phone.runtime.sharing.flushOutbox();
  await phone.restartApp();
  expect(phone.getSharingState()).toMatchObject({
    activeShare: null,
    endedShare: {isExpired: true},
    queuedCount: 0,
  });
});

test.each([
  ['the share', user => endUserShares(server.context, user.id)],
  ['the sign-in', user => server.queryRows('DELETE FROM sessions WHERE user_id = $1', [user.id])],
])('the phone stops queueing when the server has ended %s', async (_, endOnServer) => {
  const phone = await launchSharingPhone(server);
  phone.runtime.session.deferSignOut();
  await phone.shareWithFollower();
  await endOnServer(phone.user);
  await phone.publishFixes(4);
  await pollValue(phone.getSharingState).toMatchObject({
    activeShare: null,
    endedShare: {isExpired: false},
    queuedCount: 0,
  });
});
