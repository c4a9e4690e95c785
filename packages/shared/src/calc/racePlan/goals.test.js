import {expect, test} from 'vitest';
import {listGoalTimes, reviseGoals} from './goals.js';

test.each([
  ['the first goal becomes the target', {}, [30, 20], {goalS: 30, otherGoalsS: [20]}],
  [
    'an edited target stays it',
    {goalS: 30, otherGoalsS: [20]},
    [20, 31],
    {goalS: 31, otherGoalsS: [20]},
  ],
  [
    'a removed target is replaced',
    {goalS: 30, otherGoalsS: [20]},
    [20, null],
    {goalS: 20, otherGoalsS: []},
  ],
  [
    'the estimate stays the target',
    {otherGoalsS: [20]},
    [21, 21],
    {goalS: null, otherGoalsS: [21]},
  ],
])('%s', (_, record, editedTimesS, expected) => {
  expect(reviseGoals(record, editedTimesS)).toEqual(expected);
});

test('a goal set by a phone that knows only goalS is always among the three', () => {
  expect(listGoalTimes({goalS: 25, otherGoalsS: [20, 30, 40]})).toEqual([20, 25, 30]);
});
