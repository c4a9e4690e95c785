import {describe, expect, test} from 'vitest';
import {buildRunOn} from '../../../../../test/builders/training.js';
import {
  addCalendarDays,
  listMoveOptions,
  matchActivitiesToSessions,
  summarizePlanWeeks,
} from '../../index.js';

const MONDAY = '2027-01-04';
const getDate = day => addCalendarDays(MONDAY, day);

const buildSession = (id, day, kind, targetDistanceM, fields) => ({
  id,
  date: getDate(day),
  kind,
  targetDistanceM,
  targetDurationS: targetDistanceM * 0.36 || 1800,
  ...fields,
});

test('a run before a mid-week start does not count toward the planned distance', () => {
  const [week] = summarizePlanWeeks({
    sessions: [buildSession('long', 5, 'long', 20_000)],
    activities: [buildRunOn(getDate(1), 10_000), buildRunOn(getDate(3), 6000)],
    fromDate: getDate(3),
  });
  expect(week).toMatchObject({weekStartDate: MONDAY, plannedM: 20_000, doneM: 6000});
});

describe('matching', () => {
  const WEEK = [
    buildSession('easy', 1, 'easy', 8000),
    buildSession('strength', 1, 'strength', null),
    buildSession('long', 5, 'long', 24_000),
    buildSession('sunday', 6, 'easy', 8000),
  ];
  const listMatchedIds = (activities, day, sessions = WEEK) =>
    matchActivitiesToSessions({sessions, activities, fromDate: MONDAY, today: getDate(day)}).map(
      match => match.sessionId,
    );

  test.each([
    ['a run on the day', [1, 7000], 1, ['easy']],
    ['a run of less than half the target', [1, 3000], 1, []],
    ['a run a day late', [2, 8000], 2, ['easy']],
    ['an extra run on the day before an easy run', [0, 8000], 0, []],
    ['a long run a day early', [4, 23_000], 4, ['long']],
    ['a long run on the day of an easy run', [6, 24_000], 6, ['long']],
  ])('%s', (description, [day, distanceM], today, expectedIds) => {
    expect(listMatchedIds([buildRunOn(getDate(day), distanceM)], today)).toEqual(expectedIds);
  });

  test('a strength activity completes only a strength session', () => {
    expect(
      listMatchedIds([buildRunOn(getDate(1), 0, {kind: 'strength', movingTimeS: 1500})], 1),
    ).toEqual(['strength']);
  });

  test('one workout does not complete a second session on a phone that knows it by another id', () => {
    const sessions = [
      buildSession('first', 1, 'easy', 8000),
      buildSession('second', 2, 'easy', 8000, {done: true, activityId: 'health:1'}),
    ];
    expect(listMatchedIds([buildRunOn(getDate(2), 8000, {id: 'strava:1'})], 2, sessions)).toEqual(
      [],
    );
  });
});

test('move options end before the race and name a spacing conflict', () => {
  const sessions = [
    buildSession('hard', 1, 'intervals', 8000),
    buildSession('long', 5, 'long', 20_000),
  ];
  const options = listMoveOptions({
    plan: {basis: {race: {date: getDate(5)}}},
    sessions,
    session: sessions[0],
    today: getDate(1),
  });
  expect(options.map(({date, conflict}) => [date, conflict])).toEqual([
    [getDate(2), null],
    [getDate(3), null],
    [getDate(4), 'keyRuns'],
  ]);
});
