import {expect, test} from 'vitest';
import {scoreCheckpoints} from '../../bench/accuracy/scoreCheckpoints.js';
import {listTrailPairCases} from '../../bench/accuracy/scoreFinishTimes.js';
import {summarizeOutcomes} from '../../bench/accuracy/statistics.js';

test('checkpoint times are within 2% of the finish time on average', () => {
  expect(scoreCheckpoints().meanErrorsPct.planTime).toBeLessThanOrEqual(2);
});

test('estimatePlanTime is within 12.5% from one trail race to the next on average', () => {
  const outcomes = listTrailPairCases().map(({models}) => models.estimate);
  expect(summarizeOutcomes(outcomes).errorPct).toBeLessThanOrEqual(12.5);
});
