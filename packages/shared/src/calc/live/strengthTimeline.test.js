import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createStopwatch} from './stopwatch.js';
import {locateStrengthPhase, measureStrengthS} from './strengthTimeline.js';

const exerciseArbitrary = fc.record({
  sets: fc.integer({min: 1, max: 10}),
  workS: fc.integer({min: 1, max: 120}),
  restS: fc.integer({min: 0, max: 120}),
  isPerSide: fc.boolean(),
});

test('the planned duration is the time that the guided workout takes', () => {
  fc.assert(
    fc.property(fc.array(exerciseArbitrary, {maxLength: 8}), exercises => {
      const workout = {...createStopwatch(0), exercises, skippedMs: 0};
      expect(measureStrengthS(exercises)).toBe(locateStrengthPhase(workout, 0).remainingS);
    }),
  );
});
