import {describe, expect, test} from 'vitest';
import {
  INITIAL_STEP_CURSOR,
  advanceWorkoutSteps,
  computeCurrentPace,
  createStopwatch,
  locateStrengthPhase,
  measureRunStep,
  resumeStopwatch,
} from '../../index.js';

describe('run steps', () => {
  const steps = [{durationS: 600}, {durationS: 60}, {distanceM: 400}];

  test('timed steps end on schedule even when they are checked late', () => {
    const cursor = advanceWorkoutSteps(steps, INITIAL_STEP_CURSOR, {activeS: 700, distanceM: 2000});
    expect(cursor).toEqual({stepIndex: 2, fromS: 660, fromM: 2000});
    expect(measureRunStep(steps[2], cursor, {distanceM: 2100})).toEqual({
      remainingM: 300,
      fraction: 0.25,
    });
    expect(advanceWorkoutSteps(steps, cursor, {activeS: 9000, distanceM: 2399})).toBe(cursor);
    expect(advanceWorkoutSteps(steps, cursor, {activeS: 800, distanceM: 2400}).stepIndex).toBe(3);
  });

  test('the current pace covers the last 30 s, and is null without recent movement', () => {
    const buildPoints = distancesM =>
      distancesM.map((distanceM, index) => ({distanceM, timeMs: index * 15_000}));
    const points = buildPoints([0, 10, 20, 80, 140]);
    expect(computeCurrentPace(points, 61_000)).toBe(250);
    expect(computeCurrentPace(points, 100_000)).toBeNull();
    expect(computeCurrentPace(buildPoints([0, 50, 51, 52]), 45_000)).toBeNull();
  });
});

describe('strength timeline', () => {
  const workout = {
    ...createStopwatch(0),
    skippedMs: 0,
    exercises: [
      {sets: 1, workS: 30, restS: 60, isPerSide: true},
      {sets: 2, workS: 40, restS: 20},
    ],
  };

  test.each([
    [0, {kind: 'warmUp'}, 300],
    [300, {kind: 'work', side: 'left', exerciseIndex: 0}, 30],
    [332, {kind: 'switch'}, 3],
    [340, {kind: 'work', side: 'right'}, 25],
    [365, {kind: 'rest'}, 60],
    [490, {kind: 'work', exerciseIndex: 1, setIndex: 1}, 35],
  ])('at %i s the phase is %o', (timeS, phase, remainingS) => {
    expect(locateStrengthPhase(workout, timeS * 1000)).toMatchObject({
      phase,
      phaseRemainingMs: remainingS * 1000,
    });
  });

  test('a pause holds the phase', () => {
    const paused = {...workout, pausedAtMs: 310_000};
    const resumed = {...paused, ...resumeStopwatch(paused, 900_000)};
    expect(locateStrengthPhase(paused, 800_000).phaseRemainingMs).toBe(20_000);
    expect(locateStrengthPhase(resumed, 905_000).phaseRemainingMs).toBe(15_000);
  });

  test('the time spent excludes skipped phases and stops with the last set', () => {
    const position = locateStrengthPhase({...workout, skippedMs: 290_000}, 86_400_000);
    expect(position).toMatchObject({phase: null, activeS: 235, fraction: 1});
  });
});
