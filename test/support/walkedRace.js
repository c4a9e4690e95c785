// A live race run by a simulated walker. `startRace` replaces `phone` and `walker`.
import {afterEach, expect, onTestFinished} from 'vitest';
import {MINUTE_MS, getRaceStartMs} from '@ridgepace/shared';
import {getResultOffer} from '../../app/src/data/live/race/resultOffer.js';
import {getRacePassages} from '../../app/src/data/passages/passageRecords.js';
import {buildLiveRace} from '../builders/liveRace.js';
import {connectFollower} from './connectFollower.js';
import {createWalker} from './raceSimulation/createWalker.js';
import {createManualClock, launchRecordingPhone} from './recordingPhone.js';
import {startTestServer} from './startTestServer.js';

export const POLL_OPTIONS = {timeout: 30_000};
export const loop = buildLiveRace({distanceM: 30_000, elevGainM: 300, isInLocalZone: true});
export const {raceId} = loop;
export let phone;
export let walker;
afterEach(() => phone?.stopApp());

export const getRace = () => phone.runtime.database.getRecord('race', raceId);
export const getResult = () => phone.runtime.database.getRecord('raceResult', raceId);
export const getOffer = () =>
  getResultOffer(phone.runtime.database, getRace(), phone.services.clock.getNowMs());
export const listPassedIds = () =>
  Object.keys(getRacePassages(phone.runtime.database, raceId).passages);
export const emitWalk = () => phone.emitFixes(walker.fixes.splice(0));
export const expectWithin = (expected, tolerance) =>
  expect.toSatisfy(value => Math.abs(value - expected) <= tolerance);
export const expectReached = (distanceM, elapsedS) => ({
  distanceM: expectWithin(distanceM, 100),
  elapsedS: expectWithin(elapsedS, 15),
});

export async function endRace(outcome) {
  await emitWalk();
  return phone.runtime.liveRace.endRace(outcome);
}

/** Presses Start live `delayMinutes` after the scheduled start. */
export async function startRace({course, records} = loop, {delayMinutes = 0, isShared} = {}) {
  const clock = createManualClock(getRaceStartMs(records[0].fields) + delayMinutes * MINUTE_MS);
  const server = isShared && (await startTestServer({clock}));
  const account = server ? {server, user: await server.createUser()} : {clock};
  phone = await launchRecordingPhone({...account, records});
  walker = course && createWalker(course, {random: () => 0.5});
  await phone.startRace(raceId);
  if (!server) return;
  onTestFinished(server.close);
  const {sharing} = phone.runtime;
  await sharing.startSharing({race: getRace(), startMs: clock.getNowMs()});
  const follower = connectFollower(sharing.store.getState().activeShare.url);
  onTestFinished(() => follower.close());
  await expect.poll(() => follower.snapshots.length, POLL_OPTIONS).toBe(1);
  return follower;
}
