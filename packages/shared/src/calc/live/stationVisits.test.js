import fc from 'fast-check';
import {expect, test} from 'vitest';
import {buildRace} from '../../../../../test/builders/records.js';
import {
  INITIAL_RACE_PROGRESS,
  METRES_PER_DEGREE,
  advanceRaceProgress,
  computeRaceOutlook,
  confirmArrival,
  createRaceProfile,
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
  const plan = {race, profile: createRaceProfile(race), checkpoints, targetS: 30_000};
  let progress = INITIAL_RACE_PROGRESS;

  function addPoint(durationS, advanceM) {
    const progressM = progress.progressM + advanceM;
    const timeMs = (progress.timeMs ?? 0) + durationS * 1000;
    const point = {timeMs, lat: progressM / METRES_PER_DEGREE, lon: 0, distanceM: progressM};
    progress = advanceRaceProgress(progress, {...plan, startMs: 0, point, progressM});
  }

  function getStatus() {
    const {stops, delayS} = computeRaceOutlook({plan, startMs: 0, progress});
    return {...stops[0], delayS, nowMs: progress.timeMs};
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
    confirmStation: () => (progress = confirmArrival(progress, 'aid')),
  };
}

const expectArrivalAt = (stop, expectedS) =>
  expect(Math.abs(stop.timeMs / 1000 - expectedS)).toBeLessThanOrEqual(15);

test('the stop is the arrival, and no delay, up to 1.5 km from the listed distance', () => {
  fc.assert(
    fc.property(fc.integer({min: -150, max: 150}), stepCount => {
      const stationM = LISTED_M + 10 * stepCount;
      const runner = createRunner();
      const {delayS} = runner.runTo(stationM);
      const stop = runner.standFor(14 * 60);
      expect(stop.isCurrent).toBe(true);
      expectArrivalAt(stop, stationM / SPEED_M_PER_S);
      expect(Math.abs(stop.delayS - delayS)).toBeLessThan(15);
      expect(runner.runTo(7000)).toMatchObject({
        isPassed: true,
        isCurrent: false,
        timeMs: stop.timeMs,
      });
    }),
  );
});

test('the cut-off and the stop stay ahead beyond the listed distance, until the tolerance ends', () => {
  const runner = createRunner();
  const stop = runner.runTo(6000);
  expect(stop).toMatchObject({
    isPassed: false,
    isDue: true,
    maxRemainingM: 600,
    marginS: 7200 - 3000 - 900,
  });
  expect(stop.timeMs).toBeGreaterThan(stop.nowMs);
  expect(runner.runTo(6600)).toMatchObject({isPassed: true, isDue: false});
  expectArrivalAt(runner.getStatus(), LISTED_M / SPEED_M_PER_S);
});

test('a longer stop replaces a rest on the way', () => {
  const runner = createRunner();
  runner.runTo(4200);
  runner.standFor(240);
  expect(runner.runTo(5600).isUnconfirmed).toBe(true);
  expectArrivalAt(runner.standFor(600), 2800 + 240);
});

test('a stop without fixes counts, and a climb at 1 km/h does not', () => {
  const runner = createRunner();
  runner.runTo(3500);
  const {isPassed, nowMs} = runner.runTo(4500, 0.28);
  expect(isPassed).toBe(false);
  runner.runTo(5800);
  runner.addPoint(1200, 80);
  expectArrivalAt(runner.getStatus(), nowMs / 1000 + 650);
});

test('a confirmed station stays, whatever stops follow', () => {
  const runner = createRunner();
  runner.runTo(4000);
  runner.confirmStation();
  expect(runner.getStatus()).toMatchObject({isCurrent: true, isUnconfirmed: false});
  runner.runTo(5000);
  expectArrivalAt(runner.standFor(1800), 2000);
});

test('a GPX waypoint is reached at its own distance, even after a long rest before it', () => {
  const runner = createRunner({courseShare: 0.1});
  runner.runTo(4500);
  expect(runner.standFor(1200).isPassed).toBe(false);
  const stop = runner.runTo(LISTED_M);
  expect(stop).toMatchObject({isCurrent: true, isUnconfirmed: false});
  expectArrivalAt(stop, 2500 + 1200);
});
