import {expect, test} from 'vitest';
import {listScenarios, listTargets} from '../../bench/accuracy/finishTimeTargets.js';
import {scoreCheckpoints} from '../../bench/accuracy/scoreCheckpoints.js';

test('checkpoint times are within 2% of the finish time on average', () => {
  expect(scoreCheckpoints().meanErrorsPct.schedule).toBeLessThanOrEqual(2);
});

test('the realistic finish meets its limits of error, bias and coverage', () => {
  const scenarios = listScenarios();
  expect(scenarios.Training.cases.length).toBeGreaterThan(1300);
  for (const [label, value, {minimum = 0, maximum = 100}] of listTargets(scenarios)) {
    expect.soft(value, label).toBeGreaterThanOrEqual(minimum);
    expect.soft(value, label).toBeLessThanOrEqual(maximum);
  }
});
