import {expect, test} from 'vitest';
import {buildRace} from '../../../../../test/builders/records.js';
import {buildRunOn, buildTrainingHistory} from '../../../../../test/builders/training.js';
import {assessRaceTraining} from '../../index.js';

const TAPER_DATE = '2027-06-05';
const ULTRA = buildRace({date: '2027-06-19', distanceM: 100_000, elevGainM: 5000});
// 50 km, 1,000 m and 6 h 15 min a week.
const HISTORY = buildTrainingHistory(TAPER_DATE, [0, 10, 0, 10, 0, 20, 10], {gainMPerKm: 20});

const getFigures = (race, activities) =>
  Object.fromEntries(
    assessRaceTraining({race, activities}).figures.map(figure => [figure.name, figure]),
  );

test('from 45 km the training is compared with the quartiles of finishers', () => {
  expect(assessRaceTraining({race: ULTRA, activities: HISTORY})).toMatchObject({
    isReady: false,
    activityCount: 16,
    figures: [
      {name: 'longestDayS', value: 2.5 * 3600, minimum: 17_280, median: 23_040, isShort: true},
      {name: 'weekGainM', value: 1000, minimum: 1650, median: 2350, isShort: true},
      {name: 'weekS', value: 6.25 * 3600, minimum: 18_720, median: 24_120, isShort: false},
    ],
  });
});

test('the longest day adds a hike to a run, and ignores the taper and a watch left running', () => {
  const activities = [
    ...HISTORY,
    buildRunOn('2027-06-03', 12_000, {kind: 'hike', paceS: 900, startAt: '2027-06-03T16:00:00Z'}),
    buildRunOn('2027-05-01', 4000, {movingTimeS: 20 * 3600}),
    buildRunOn(TAPER_DATE, 70_000),
  ];
  expect(getFigures(ULTRA, activities).longestDayS).toMatchObject({
    value: 5.5 * 3600,
    isShort: false,
  });
});

test('under 45 km the long run must reach 60% of the race, and a week its distance', () => {
  const activities = buildTrainingHistory('2027-06-07', [0, 5, 0, 6, 0, 18, 0]);
  expect(getFigures({...ULTRA, distanceM: 30_000}, activities)).toMatchObject({
    longRunM: {value: 18_000, minimum: 18_000, isShort: false},
    weekM: {value: 29_000, minimum: 30_000, isShort: true},
  });
});
