import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildRace} from '../../../../../test/builders/records.js';
import {
  INITIAL_RACE_PROGRESS,
  METRES_PER_DEGREE,
  advanceRaceProgress,
  computeRaceOutlook,
  createRaceProfile,
  locateArrival,
} from '../../index.js';

const SPEED_M_PER_S = 2;
const LISTED_M = 5000;
const race = buildRace({elevGainM: 0, elevLossM: 0});

/** A runner on a flat 50 km race with a 15-minute stop and a cut-off at a checkpoint listed at 5 km. */
function createRunner(checkpointFields) {
  const cutoff = {kind: 'elapsed', elapsedS: 7200};
  const checkpoints = [
    {id: 'aid', distanceM: LISTED_M, stopMinutes: 15, cutoff, ...checkpointFields},
  ];
  const target = {kind: 'goal', finishS: 30_000, targetSd: {early: 0.1, late: 0.1}};
  const plan = {race, profile: createRaceProfile(race), checkpoints, target};
  const records = [];
  let progress = INITIAL_RACE_PROGRESS;

  function addPoint(durationS, advanceM) {
    const progressM = progress.progressM + advanceM;
    const timeMs = (progress.timeMs ?? 0) + durationS * 1000;
    const point = {timeMs, lat: progressM / METRES_PER_DEGREE, lon: 0, distanceM: progressM};
    progress = advanceRaceProgress(progress, {plan, startMs: 0, point, matchedM: progressM});
  }

  function getStatus() {
    const nowMs = progress.timeMs;
    const {stations, current, delayS} = computeRaceOutlook({
      plan,
      startMs: 0,
      progress,
      records,
      nowMs,
    });
    return {...stations[0], isCurrent: Boolean(current), delayS, nowMs};
  }

  return {
    addPoint,
    getStatus,
    runTo(toM, speedMPerS = SPEED_M_PER_S) {
      while (progress.progressM < toM) addPoint(5, 5 * speedMPerS);
      return getStatus();
    },
    standFor(durationS) {
      for (let elapsedS = 0; elapsedS < durationS; elapsedS += 5) addPoint(5, 0);
      return getStatus();
    },
    confirmStation: () =>
      records.push({stationId: 'aid', source: 'tap', ...locateArrival(progress, 'aid')}),
  };
}

const expectArrivalAt = (station, expectedS) =>
  expect(Math.abs(station.arrivalMs / 1000 - expectedS)).toBeLessThanOrEqual(15);

test('the stop is the arrival, and no delay, up to 1.5 km from the listed distance', () => {
  fc.assert(
    fc.property(fc.integer({min: -150, max: 150}), stepCount => {
      const stationM = LISTED_M + 10 * stepCount;
      const runner = createRunner();
      const {delayS} = runner.runTo(stationM);
      const station = runner.standFor(14 * 60);
      expect(station.isCurrent).toBe(true);
      expectArrivalAt(station, stationM / SPEED_M_PER_S);
      expect(Math.abs(station.delayS - delayS)).toBeLessThan(15);
      expect(runner.runTo(7000)).toMatchObject({
        isReached: true,
        isCurrent: false,
        arrivalMs: station.arrivalMs,
        departureMs: expect.closeTo(station.nowMs, -4.5),
      });
    }),
  );
});

test('the cut-off and the stop stay ahead beyond the listed distance, until the tolerance ends', () => {
  const runner = createRunner();
  const station = runner.runTo(6000);
  expect(station).toMatchObject({
    isReached: false,
    isDue: true,
    maxRemainingM: 600,
    marginS: 7200 - 3000 - 900,
  });
  expect(station.expectedMs).toBe(station.nowMs);
  expect(runner.runTo(6600)).toMatchObject({isReached: true, isDue: false});
  expectArrivalAt(runner.getStatus(), LISTED_M / SPEED_M_PER_S);
});

test('a longer stop replaces a rest on the way', () => {
  const runner = createRunner();
  runner.runTo(4200);
  runner.standFor(240);
  expect(runner.runTo(5600).isNear).toBe(true);
  expectArrivalAt(runner.standFor(600), 2800 + 240);
});

test('a stop without fixes counts, and a climb at 1 km/h does not', () => {
  const runner = createRunner();
  runner.runTo(3500);
  const {isReached, nowMs} = runner.runTo(4500, 0.28);
  expect(isReached).toBe(false);
  runner.runTo(5800);
  runner.addPoint(1200, 80);
  expectArrivalAt(runner.getStatus(), nowMs / 1000 + 650);
});

test('a confirmed station stays, whatever stops follow', () => {
  const runner = createRunner();
  runner.runTo(4000);
  runner.confirmStation();
  expect(runner.getStatus()).toMatchObject({isCurrent: true, source: 'tap'});
  runner.runTo(5000);
  expectArrivalAt(runner.standFor(1800), 2000);
});

test('a GPX waypoint is reached at its own distance, even after a long rest before it', () => {
  const runner = createRunner({courseShare: 0.1});
  runner.runTo(4500);
  expect(runner.standFor(1200).isReached).toBe(false);
  const station = runner.runTo(LISTED_M);
  expect(station).toMatchObject({isCurrent: true, isNear: false});
  expectArrivalAt(station, 2500 + 1200);
});
