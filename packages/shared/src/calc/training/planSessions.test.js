import {describe, expect, test} from 'vitest';
import {buildRunOn} from '../../../../../test/builders/training.js';
import {
  addCalendarDays,
  addTickedActivities,
  applyTargetEdits,
  listMoveOptions,
  matchActivitiesToPlanSessions,
  summarizePlanWeeks,
} from '../../index.js';

const MONDAY = '2027-01-04';
const getDate = day => addCalendarDays(MONDAY, day);

const buildPlanSession = (id, day, kind, targetDistanceM, fields) => ({
  id,
  date: getDate(day),
  kind,
  targetDistanceM,
  targetDurationS: targetDistanceM * 0.36 || 1800,
  ...fields,
});

test('a run before a mid-week start does not count toward the planned distance', () => {
  const [week] = summarizePlanWeeks({
    planSessions: [buildPlanSession('long', 5, 'long', 20_000)],
    activities: [buildRunOn(getDate(1), 10_000), buildRunOn(getDate(3), 6000)],
    fromDate: getDate(3),
  });
  expect(week).toMatchObject({weekStartDate: MONDAY, plannedM: 20_000, doneM: 6000});
});

describe('matching', () => {
  const WEEK = [
    buildPlanSession('easy', 1, 'easy', 8000),
    buildPlanSession('strength', 1, 'strength', null),
    buildPlanSession('long', 5, 'long', 24_000),
    buildPlanSession('sunday', 6, 'easy', 8000),
  ];
  const listMatchedIds = (activities, day, planSessions = WEEK) =>
    matchActivitiesToPlanSessions({
      planSessions,
      activities,
      fromDate: MONDAY,
      today: getDate(day),
    }).map(match => match.sessionId);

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
    const planSessions = [
      buildPlanSession('first', 1, 'easy', 8000),
      buildPlanSession('second', 2, 'easy', 8000, {done: true, activityId: 'health:1'}),
    ];
    expect(
      listMatchedIds([buildRunOn(getDate(2), 8000, {id: 'strava:1'})], 2, planSessions),
    ).toEqual([]);
  });
});

test.each([
  [120, {movingTimeS: 7200, distanceM: 20_000, elevGainM: 500}],
  [105, {movingTimeS: 6300, distanceM: 17_500, elevGainM: 250}],
  [90, {movingTimeS: 5400, distanceM: 16_000, elevGainM: 0}],
])('a level run and stairs that GPS missed, %i min in all, count as %o', (minutes, expected) => {
  const run = buildRunOn(MONDAY, 16_000, {movingTimeS: 5400, elapsedTimeS: 60 * minutes});
  const planSession = buildPlanSession('long', 0, 'long', 20_000, {
    ...{done: true, activityId: run.id, venue: 'stairs', targetElevGainM: 500},
    steps: [
      {kind: 'run', durationS: 5400},
      {kind: 'walk', durationS: 1800, elevGainM: 500},
    ],
  });
  expect(
    addTickedActivities({planSessions: [planSession], activities: [run], fromDate: MONDAY}),
  ).toMatchObject([expected]);
});

test('move options end before the race and name a conflict', () => {
  const planSessions = [
    buildPlanSession('hard', 1, 'intervals', 8000),
    buildPlanSession('long', 5, 'long', 20_000),
  ];
  const listConflicts = raceDay =>
    listMoveOptions({
      plan: {basis: {race: {date: getDate(raceDay)}}},
      planSessions,
      planSession: planSessions[0],
      today: getDate(1),
    }).map(({conflict}) => conflict);
  expect(listConflicts(30).slice(0, 3)).toEqual([null, null, 'keyRuns']);
  expect(listConflicts(5)).toEqual([null, 'beforeRace', 'beforeRace']);
});

describe('edited targets', () => {
  test('a run keeps its effort when its time and gain change', () => {
    const run = buildPlanSession('easy', 1, 'easy', 10_000, {
      steps: [{kind: 'run', distanceM: 10_000, paceSPerKm: 360}],
    });
    // Two hours at 6:00 are 20 effort km, of which 400 m up and down take 5.
    expect(applyTargetEdits({...run, editedDurationS: 7200, editedElevGainM: 400})).toMatchObject({
      targetDistanceM: 15_000,
      steps: [expect.not.objectContaining({paceSPerKm: 360})],
      prescribed: {targetDistanceM: 10_000, targetDurationS: 3600},
    });
  });

  test.each([
    [1800, [600, 3, 300]],
    [5400, [2400, 6, 1200]],
  ])('intervals of %i s never gain repeats', (editedDurationS, expected) => {
    const steps = [
      {kind: 'warmUp', durationS: 1200},
      {kind: 'repeat', repeatCount: 6, steps: [{kind: 'work', durationS: 300}]},
      {kind: 'coolDown', durationS: 600},
    ];
    const edited = applyTargetEdits(
      buildPlanSession('hard', 1, 'intervals', 10_000, {steps, editedDurationS}),
    );
    expect(edited.steps.map(step => step.durationS ?? step.repeatCount)).toEqual(expected);
  });
});
