import {expect, test} from 'vitest';
import {scoreArrivals} from '../../bench/accuracy/scoreArrivals.js';

test('the next checkpoint is predicted within 12.7% of the time ahead, with a calibrated window', () => {
  const {raceCount, errorPct, inWindowPct, crewInTimePct} = scoreArrivals();
  expect(raceCount).toBe(13);
  expect(errorPct).toBeLessThanOrEqual(12.7);
  expect(inWindowPct).toBeGreaterThanOrEqual(77);
  expect(inWindowPct).toBeLessThanOrEqual(85);
  expect(crewInTimePct).toBeGreaterThanOrEqual(94);
});
