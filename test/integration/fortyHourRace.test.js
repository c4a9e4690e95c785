import {expect, onTestFinished, test, vi} from 'vitest';
import {startTcpRelay} from '../../dev/backend/startTcpRelay.js';
import {buildLiveRace, listCourseFixes} from '../builders/liveRace.js';
import {connectFollower} from '../support/connectFollower.js';
import {createManualClock, launchRecordingPhone} from '../support/recordingPhone.js';
import {startTestServer} from '../support/startTestServer.js';

const FIXES_PER_MINUTE = 12;
const RACE_MINUTES = 40 * 60;
const FIX_COUNT = RACE_MINUTES * FIXES_PER_MINUTE;
const STEP_MINUTES = 5;
const RENEWAL_MINUTE = 23 * 60;
const SERVER_RESTART_MINUTES = [7 * 60, 31 * 60];
const POLL_OPTIONS = {timeout: 30_000};

const isOfflineAt = minute => minute >= 14 * 60 && minute < 17 * 60;
const isKilledAt = minute => minute % 120 === 115;
const losesAcknowledgementAt = minute => minute % 120 === 110 || minute % 120 === 30;

/** Drops the phone's connection between the server's next commit and its acknowledgement. */
function loseNextAcknowledgement(server, network, onLoss) {
  const {realtime} = server.context;
  const {announceUpdate} = realtime;
  realtime.announceUpdate = shareId => {
    realtime.announceUpdate = announceUpdate;
    network.setOffline(true);
    onLoss();
    return announceUpdate(shareId);
  };
}

test('a 40-hour race with outages, kills and restarts loses no fix and repeats no position', async () => {
  const clock = createManualClock();
  const server = await startTestServer({clock});
  const network = await startTcpRelay({port: Number(new URL(server.url).port)});
  const {raceId, course, records} = buildLiveRace({distanceM: 170_000, elevGainM: 10_000});
  const phone = await launchRecordingPhone({
    server: {url: network.url, clock},
    user: await server.createUser(),
    records,
  });
  const followers = [];
  onTestFinished(async () => {
    followers.forEach(follower => follower.close());
    await phone.stopApp();
    network.close();
    await server.close();
  });

  const fixes = listCourseFixes(course, {stepM: course.distanceM / (FIX_COUNT - 1)});
  const startMs = clock.getNowMs();
  const expectedTimesMs = fixes.map((_, index) => startMs + (index + 1) * 5000);
  const accessTokens = new Set();
  const faults = {killCount: 0, lostAcknowledgementCount: 0, maxQueuedCount: 0};

  async function followNewLink() {
    const {sharing, database} = phone.runtime;
    await sharing.startSharing({race: database.getRecord('race', raceId), startMs});
    const follower = connectFollower(sharing.store.getState().activeShare.url);
    followers.push(follower);
    await expect.poll(() => follower.snapshots.length, POLL_OPTIONS).toBe(1);
  }

  /** Every third fix of the link's period, because followers get one position per 15 s. */
  async function expectSharedPositions(fromMinute, toMinute) {
    const sharedTimesMs = expectedTimesMs
      .slice(fromMinute * FIXES_PER_MINUTE, toMinute * FIXES_PER_MINUTE)
      .filter((_, index) => index % 3 === 0);
    const {positions} = followers.at(-1);
    await phone.runtime.sharing.flushOutbox();
    await expect.poll(() => positions.at(-1).timeMs, POLL_OPTIONS).toBe(sharedTimesMs.at(-1));
    expect(positions.map(position => position.timeMs)).toEqual(sharedTimesMs);
  }

  async function runStep(minute) {
    await phone.emitFixes(
      fixes.slice(minute * FIXES_PER_MINUTE, (minute + STEP_MINUTES) * FIXES_PER_MINUTE),
    );
    await phone.runtime.sharing.flushOutbox();
  }

  await phone.startRace(raceId);
  await followNewLink();
  let linkMinute = 0;
  for (let minute = 0; minute < RACE_MINUTES; minute += STEP_MINUTES) {
    network.setOffline(isOfflineAt(minute));
    if (minute === RENEWAL_MINUTE) {
      await expectSharedPositions(linkMinute, minute);
      await followNewLink();
      linkMinute = minute;
    }
    if (losesAcknowledgementAt(minute) && !isOfflineAt(minute))
      loseNextAcknowledgement(server, network, () => faults.lostAcknowledgementCount++);

    if (SERVER_RESTART_MINUTES.includes(minute)) {
      await server.restartServer(() => runStep(minute));
      await expectSharedPositions(linkMinute, minute + STEP_MINUTES);
    } else {
      await runStep(minute);
    }

    const {queuedCount} = phone.runtime.sharing.store.getState();
    faults.maxQueuedCount = Math.max(faults.maxQueuedCount, queuedCount);
    accessTokens.add(await phone.runtime.session.getAccessToken());
    if (isKilledAt(minute)) {
      await phone.killApp();
      faults.killCount++;
    }
  }

  const readValues = vi.spyOn(phone.services.keyValueStorage, 'getMany');
  await phone.restartApp();
  const chunkKeys = readValues.mock.calls.flat(2).filter(key => key.includes('/recording/points/'));
  expect(chunkKeys).toHaveLength(2);

  network.setOffline(false);
  await expectSharedPositions(linkMinute, RACE_MINUTES);
  expect(followers[1].positions.at(-1).progressM).toBeCloseTo(170_000, -2);
  expect(await phone.runtime.liveRace.endRace('finished')).toMatchObject({finishS: 144_000});
  await expect
    .poll(() => followers.map(follower => follower.endReason), POLL_OPTIONS)
    .toEqual(['renewed', 'finished']);

  const activities = await phone.readLiveActivities();
  expect(activities).toHaveLength(1);
  expect(activities[0].track.timesMs).toEqual(expectedTimesMs);
  expect(activities[0].distanceM).toBeCloseTo(170_000, -3);
  expect(activities[0].elevGainM).toBeCloseTo(10_000, -3);
  expect(faults).toMatchObject({killCount: 20, lostAcknowledgementCount: 37});
  expect(faults.maxQueuedCount).toBeGreaterThanOrEqual(3 * 240);
  expect(accessTokens.size).toBeGreaterThan(20);
});
