import {describe, expect, test} from 'vitest';
import {HOUR_MS, getRaceStartMs} from '@ridgepace/shared';
import {saveRaceResult} from '../../app/src/data/results/saveRaceResult.js';
import {buildLinePoints} from '../builders/gpx.js';
import {buildLiveRace} from '../builders/liveRace.js';
import {buildRace} from '../builders/records.js';
import {
  POLL_OPTIONS,
  loop,
  raceId,
  phone,
  walker,
  getRace,
  getResult,
  getOffer,
  listPassedIds,
  emitWalk,
  expectWithin,
  expectReached,
  endRace,
  startRace,
} from '../support/walkedRace.js';

describe('Finish', () => {
  test('after a walk of 600 m gives the time at the line, which followers learn at once', async () => {
    const follower = await startRace(loop, {isShared: true});
    walker.followCourse(30_000, 4);
    walker.moveStraightTo(walker.locateAside(600, 1), 2 / 3);
    await emitWalk();
    await expect
      .poll(() => follower.updates.at(-1)?.timing.finishedMs, POLL_OPTIONS)
      .toEqual(expectWithin(getRaceStartMs(getRace()) + 7500_000, 10_000));
    expect(await endRace('finished')).toMatchObject({
      finishS: expectWithin(7500, 10),
      question: null,
    });
    expect((await phone.readLiveActivities())[0].distanceM).toEqual(expectWithin(30_000, 100));
    expect(listPassedIds()).toEqual(['checkpoint-1', 'checkpoint-2', 'finish']);
  });

  test('after a rest at a line 80 m before the end of the course gives the arrival', async () => {
    await startRace();
    walker.followCourse(29_920, 4);
    walker.standFor(25 * 60);
    walker.followCourse(30_050, 1);
    expect(await endRace('finished')).toMatchObject({
      finishS: expectWithin(7480, 10),
      question: null,
    });
  });

  test('asks if the runner raced on beyond the end of the course, and keeps the track', async () => {
    await startRace();
    walker.followCourse(31_000, 4);
    expect(await endRace('finished')).toMatchObject({
      finishS: expectWithin(7500, 10),
      question: {code: 'line', alternative: {elapsedS: 7750}},
    });
    expect((await phone.readLiveActivities())[0].elapsedTimeS).toBe(7750);
  });

  test('at 20 of 30 km saves no result, offers 20 km and does not tell followers "finished"', async () => {
    const follower = await startRace(loop, {isShared: true});
    walker.followCourse(20_000, 4);
    await endRace('finished');
    await expect.poll(() => follower.endReason, POLL_OPTIONS).toBe('stopped');
    expect(getResult()).toBeNull();
    expect(getOffer()).toMatchObject({
      reached: {distanceM: expectWithin(20_000, 10), elapsedS: 5000},
      question: {code: 'short'},
    });
    expect(listPassedIds()).not.toContain('finish');
  });

  test.each([
    ['does not ask after a gap that ends before the line', 27_000, 29_700, 0, null],
    ['does not ask if the last 500 m have no fixes and the press is due', 29_500, 30_000, 0, null],
    ['asks if that press is later', 29_500, 30_000, 180, {code: 'lineUnseen'}],
  ])('%s', async (_, fromM, toM, restS, question) => {
    await startRace();
    walker.followCourse(fromM, 4);
    await emitWalk();
    phone.services.clock.advanceTime(((toM - fromM) / 4 + restS) * 1000);
    walker.courseM = toM;
    walker.followCourse(30_000, 4);
    expect(await endRace('finished')).toMatchObject({
      finishS: expectWithin(7500 + restS, 10),
      question,
    });
  });

  test('is not needed after the result is entered: recording and sharing end, and the time stays', async () => {
    const follower = await startRace(loop, {isShared: true});
    walker.followCourse(3000, 4);
    await emitWalk();
    await saveRaceResult(phone.runtime, getRace(), {finishS: 9000});
    await expect.poll(() => follower.endReason, POLL_OPTIONS).toBe('finished');
    await expect.poll(phone.getRecording, POLL_OPTIONS).toBeNull();
    await endRace('finished');
    expect(getResult().finishS).toBe(9000);
    expect(await phone.readLiveActivities()).toMatchObject([{id: getResult().activityId}]);
    expect(listPassedIds()).not.toContain('finish');
  });

  test.each([
    ['at once gives the press', 0, null],
    ['after a walk gives the end of the run, and asks', 300, {alternative: {elapsedS: 3650}}],
  ])('without a course, %s', async (_, walkM, question) => {
    await startRace({
      records: [{type: 'race', fields: buildRace({id: raceId, distanceM: 10_000})}],
    });
    const points = buildLinePoints({distanceM: 10_050 + walkM, stepM: 5});
    await phone.emitFixes(points.slice(1).filter((_, index) => index >= 2010 || index % 3 === 2));
    expect(await phone.runtime.liveRace.endRace('finished')).toMatchObject({
      finishS: expectWithin(3350, 10),
      question,
    });
  });
});

describe('Abandon', () => {
  test('beside the finish after 3 h without GPS offers the last seen point, and invents no passage', async () => {
    const follower = await startRace(loop, {isShared: true});
    walker.followCourse(13_000, 2);
    await emitWalk();
    phone.services.clock.advanceTime(3 * HOUR_MS);
    walker.courseM = 29_700;
    walker.followCourse(30_000, 1);
    expect(await endRace('abandoned')).toMatchObject({
      reached: expectReached(13_000, 6500),
      question: {code: 'gap'},
    });
    await expect.poll(() => follower.endReason, POLL_OPTIONS).toBe('stopped');
    const {timing, positions} = follower.updates.at(-1);
    expect(timing.finishedMs).toBeNull();
    expect(timing.checkpointTimesMs[1]).toBeGreaterThan(positions.at(-1).timeMs);
    expect(Math.max(...follower.positions.map(({progressM}) => progressM))).toBeLessThan(13_100);
    expect(listPassedIds()).toEqual(['checkpoint-1']);
    expect((await phone.readLiveActivities())[0].distanceM).toEqual(expectWithin(13_000, 100));
  });

  test('after the sweep bus gives the distance and time of the arrival, also in History', async () => {
    await startRace();
    walker.followCourse(14_000, 2);
    walker.standFor(20 * 60);
    walker.followCourse(15_500, 7); // Too short and slow for the on-foot rule alone.
    walker.standFor(180);
    walker.followCourse(18_000, 30 / 3.6);
    await emitWalk();
    await phone.killApp();
    walker.followCourse(29_700, 30 / 3.6);
    walker.followCourse(30_000, 1);
    expect(await endRace('abandoned')).toMatchObject({
      reached: expectReached(14_000, 7000),
      question: null,
    });
    expect(listPassedIds()).toEqual(['checkpoint-1']);
    expect((await phone.readLiveActivities())[0].distanceM).toEqual(expectWithin(14_000, 100));
  });

  test('after a sweep bus at 20 km/h gives the distance and time of the arrival', async () => {
    await startRace(buildLiveRace({distanceM: 30_000, elevGainM: 0}));
    walker.followCourse(8000, 2);
    for (const stopM of [12_000, 15_000]) {
      walker.standFor(180);
      walker.followCourse(stopM, 20 / 3.6);
    }
    expect(await endRace('abandoned')).toMatchObject({
      reached: expectReached(8000, 4000),
      question: null,
    });
    expect(listPassedIds()).toEqual([]);
  });

  test('after a bus that leaves shortly beyond an earlier stop gives the second stop', async () => {
    await startRace();
    for (const stopM of [8000, 8400]) {
      walker.followCourse(stopM, 2);
      walker.standFor(600);
    }
    walker.followCourse(14_000, 12);
    expect(await endRace('abandoned')).toMatchObject({reached: expectReached(8400, 4800)});
  });

  test('after a rest gives its beginning, although a position strayed ahead', async () => {
    await startRace();
    walker.followCourse(5000, 2);
    walker.standFor(300);
    for (const toM of [5095, 5000]) walker.followCourse(toM, 5);
    walker.standFor(120);
    expect(await endRace('abandoned')).toMatchObject({reached: expectReached(5000, 2500)});
  });

  test('asks after turning back just before a turnaround', async () => {
    await startRace(buildLiveRace({shape: 'outAndBack'}));
    walker.followCourse(5940, 2);
    walker.standFor(300);
    walker.followCourse(4500, 1.2);
    expect((await endRace('abandoned')).question).toEqual({
      code: 'turned',
      alternative: expectReached(5940, 2970),
    });
  });

  test('without a course leaves out a ride too', async () => {
    await startRace({records: [{type: 'race', fields: buildRace({id: raceId})}]});
    const points = buildLinePoints({distanceM: 9000, stepM: 15});
    await phone.emitFixes(points.filter((_, index) => index <= 200 || (index - 200) % 3 === 0));
    expect((await phone.runtime.liveRace.endRace('abandoned')).reached).toEqual(
      expectReached(3000, 1005),
    );
  });

  test.each(['loop', 'outAndBack'])(
    'back at the start of a %s gives the turning point',
    async shape => {
      await startRace(buildLiveRace({distanceM: 30_000, shape}));
      walker.followCourse(4000, 2);
      walker.followCourse(0, 1.5);
      expect(await endRace('abandoned')).toMatchObject({
        reached: expectReached(4000, 2000),
        question: null,
      });
      expect(listPassedIds()).toEqual([]);
      expect((await phone.readLiveActivities())[0].distanceM).toEqual(expectWithin(8000, 100));
    },
  );

  test('asks after a ride from which the runner raced on', async () => {
    await startRace();
    walker.followCourse(6000, 3);
    walker.followCourse(13_000, 10);
    walker.followCourse(16_000, 3);
    expect(await endRace('abandoned')).toMatchObject({
      reached: expectReached(16_000, 3700),
      question: {code: 'skipped', alternative: expectReached(6000, 2000)},
    });
    expect(listPassedIds()).toEqual([]);
    expect((await phone.readLiveActivities())[0].distanceM).toEqual(expectWithin(9000, 200));
  });

  test('of a trial 65 days ahead leaves no result, passage or start plan', async () => {
    await startRace(loop, {delayMinutes: -65 * 24 * 60});
    walker.followCourse(500, 3);
    await endRace('abandoned');
    const {listRecords} = phone.runtime.database;
    expect(['raceResult', 'passage', 'startPlan'].flatMap(listRecords)).toEqual([]);
    phone.services.clock.advanceTime(66 * 24 * HOUR_MS);
    expect(getOffer()).toBeNull();
  });
});

test('an unconfirmed run of the whole course before race day is forgotten a day later', async () => {
  await startRace(buildLiveRace({distanceM: 3000, elevGainM: 0}), {delayMinutes: -65 * 24 * 60});
  walker.followCourse(3000, 3);
  await endRace('finished');
  expect(listPassedIds()).toContain('finish');
  phone.services.clock.advanceTime(25 * HOUR_MS);
  await phone.killApp();
  expect(['passage', 'startPlan'].flatMap(phone.runtime.database.listRecords)).toEqual([]);
  expect(getOffer()).toBeNull();
});
