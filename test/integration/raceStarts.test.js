import {describe, expect, test} from 'vitest';
import {generateCourse} from '../../dev/seed/generateCourse.js';
import {buildLiveRace} from '../builders/liveRace.js';
import {simulateRaceDays} from '../support/raceSimulation/simulateRaceDays.js';
import {
  loop,
  walker,
  expectWithin,
  expectReached,
  endRace,
  startRace,
} from '../support/walkedRace.js';

describe('the start', () => {
  test.each([
    ['waits for the gun from 40 min before it', -40, 0],
    ['follows a wave 20 min after the scheduled time', -5, 20],
    ['follows a wave 10 min before it', -15, -10],
  ])('%s', async (_, pressMinute, gunMinute) => {
    await startRace(loop, {delayMinutes: pressMinute});
    walker.standFor((gunMinute - pressMinute) * 60);
    walker.followCourse(3000, 3);
    expect(await endRace('abandoned')).toMatchObject({
      reached: {distanceM: expectWithin(3000, 10), elapsedS: expectWithin(1000, 10)},
      question: null,
    });
  });

  test('follows an early wave on a course that doubles back', async () => {
    const race = buildLiveRace({shape: 'outAndBack', lapCount: 3, elevGainM: 0});
    await startRace(race, {delayMinutes: -60});
    walker.standFor(600);
    walker.followCourse(11_000, 3);
    expect(await endRace('abandoned')).toMatchObject({reached: expectReached(11_000, 3667)});
  });

  test('is the gun at a line 250 m along the course file, not the walk to it', async () => {
    await startRace(loop, {delayMinutes: -20});
    walker.standFor(60);
    walker.followCourse(250, 1.25);
    walker.standFor(940);
    walker.followCourse(3250, 2.5);
    expect(await endRace('abandoned')).toMatchObject({
      reached: expectReached(3250, 1200),
      question: null,
    });
  });

  test.each([
    ['is the scheduled one for a late press', 3000, null],
    ['is asked about if the pace does not fit it', 1000, {code: 'startUnseen'}],
    ['is asked about after a gun that was 4 min late', 2400, {code: 'startUnseen'}],
  ])('%s', async (_, fromM, question) => {
    await startRace(buildLiveRace({distanceM: 30_000, elevGainM: 0}), {delayMinutes: 20});
    walker.courseM = fromM;
    walker.followCourse(fromM + 3000, 2.5);
    expect(await endRace('abandoned')).toMatchObject({reached: {elapsedS: 2400}, question});
  });
});

test('simulated race days end with the right result or a question', async () => {
  const courses = ['loop', 'outAndBack', 'pointToPoint'].map((shape, index) => ({
    name: shape,
    course: generateCourse({distanceM: 12_000, elevGainM: 300 * index, shape}),
    isRoad: index === 0,
  }));
  const results = await simulateRaceDays(courses, {seed: 3, indexes: Array(18).keys()});
  expect(results.filter(result => !result.isAccurate && !result.questionCode)).toEqual([]);
  expect(results.filter(result => result.questionCode).length).toBeLessThan(results.length / 3);
});
