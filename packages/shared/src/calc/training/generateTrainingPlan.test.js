import {describe, expect, test} from 'vitest';
import {buildRace} from '../../../../../test/builders/records.js';
import {buildRunOn, buildTrainingHistory} from '../../../../../test/builders/training.js';
import {groupPlanWeeks} from '../../../../../test/support/checkTrainingPlan.js';
import {addCalendarDays, generateTrainingPlan, listWorkoutSteps} from '../../index.js';

const MONDAY = '2027-01-04';
const MARATHON = buildRace({
  date: '2027-05-09',
  type: 'road',
  distanceM: 42_195,
  elevGainM: 0,
  elevLossM: 0,
});
const HUNDRED_MILES = buildRace({
  date: '2027-07-03',
  distanceM: 161_000,
  elevGainM: 9000,
  elevLossM: 9000,
});
const ROAD_HISTORY = buildTrainingHistory(MONDAY, [0, 11, 9, 12, 0, 20, 8], {paceS: 330});
const TRAIL_HISTORY = buildTrainingHistory(MONDAY, [0, 13, 12, 14, 0, 27, 14], {
  paceS: 300,
  gainMPerKm: 22,
});

const generatePlan = options =>
  generateTrainingPlan({
    startDate: MONDAY,
    format: 'running',
    race: MARATHON,
    activities: ROAD_HISTORY,
    ...options,
  });
const generateWeeks = options => groupPlanWeeks(generatePlan(options), MONDAY);
const countWorkouts = (planSessions, workout) =>
  planSessions.filter(planSession => planSession.workout === workout).length;

describe('baseline', () => {
  test('counts a duplicate once, a hike at half, and nothing older than 28 days', () => {
    const activities = [
      ...ROAD_HISTORY,
      {...ROAD_HISTORY[0], id: 'health:1', source: 'health'},
      buildRunOn('2027-01-01', 16_000, {kind: 'hike'}),
      buildRunOn('2026-12-06', 30_000),
    ];
    expect(generateWeeks({activities})[0].distanceM).toBe(60_000 + 8000 / 4);
  });

  test('a ride saved as a run raises neither the volume nor the long run', () => {
    const ride = buildRunOn('2027-01-01', 75_000, {movingTimeS: 3 * 3600});
    expect(generatePlan({activities: [...ROAD_HISTORY, ride]})).toEqual(generatePlan());
  });

  test('a plan that starts on Thursday keeps the baseline for its first whole week', () => {
    const startDate = '2027-01-07';
    const weeks = generateWeeks({
      startDate,
      activities: buildTrainingHistory(startDate, [12, 0, 20, 8, 0, 11, 9]),
    });
    expect(weeks[0].runs.map(run => run.date)).toEqual(['2027-01-07', '2027-01-09', '2027-01-10']);
    expect(weeks[1].distanceM).toBe(60_000);
  });

  test.each([
    // 60 km a week. The weekend of a normal week is a long run of about 21 km and an easy run.
    {weekdaysKm: [0, 11, 9, 12], expectedKinds: ['long', 'easy']},
    {weekdaysKm: [20, 11, 9, 12], expectedKinds: ['long']},
    {weekdaysKm: [20, 20, 8, 12], expectedKinds: []},
  ])('after $weekdaysKm km, a Friday start adds $expectedKinds', ({weekdaysKm, expectedKinds}) => {
    const startDate = '2027-01-08';
    const weekendKm = 60 - weekdaysKm.reduce((total, distanceKm) => total + distanceKm);
    const dailyKm = [0, 0.7 * weekendKm, 0.3 * weekendKm, ...weekdaysKm];
    const planSessions = generatePlan({
      startDate,
      activities: buildTrainingHistory(startDate, dailyKm),
    });
    expect(planSessions.filter(({date}) => date <= '2027-01-10').map(({kind}) => kind)).toEqual(
      expectedKinds,
    );
  });

  test('the day after a recorded long run is easy', () => {
    const startDate = '2027-01-09';
    const activities = buildTrainingHistory(startDate, [14, 14, 0, 12, 0, 0, 20]);
    expect(generatePlan({startDate, activities})[0]).toMatchObject({date: startDate, kind: 'easy'});
  });

  test('a baseline above the ceiling is kept', () => {
    const weeks = generateWeeks({race: {...MARATHON, distanceM: 10_000}});
    expect(weeks.filter(week => week.phase === 'build').map(week => week.distanceM)).toEqual([
      60_000, 60_000, 60_000, 60_000,
    ]);
  });
});

test('an 18-week marathon plan has its phases in order and peaks at 80 km with a 32 km run', () => {
  const weeks = generateWeeks({
    activities: [...ROAD_HISTORY, buildRunOn('2026-11-01', 10_000, {paceS: 270})],
  });
  expect(weeks.map(week => week.phase).join(' ')).toBe(
    'base base base recovery base base build recovery build build build recovery specific specific specific specific taper taper',
  );
  expect(weeks[14].distanceM).toBe(80_000);
  expect(weeks[14].runs.find(run => run.kind === 'long').targetDistanceM / 1000).toBeCloseTo(32, 1);
  expect(weeks[16].runs.map(run => run.kind)).toEqual(weeks[15].runs.map(run => run.kind));
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'the last two weeks drop 41–60% for a race on weekday %i',
  weekday => {
    const date = addCalendarDays('2027-06-28', weekday);
    const planSessions = generatePlan({race: {...HUNDRED_MILES, date}, activities: TRAIL_HISTORY});
    const peakM = Math.max(...groupPlanWeeks(planSessions, MONDAY).map(week => week.distanceM));
    const taperM = planSessions
      .filter(planSession => planSession.date > addCalendarDays(date, -14))
      .reduce((total, planSession) => total + planSession.targetDistanceM, 0);
    const reduction = 1 - taperM / (2 * peakM);
    expect(reduction).toBeGreaterThanOrEqual(0.41);
    expect(reduction).toBeLessThanOrEqual(0.6);
  },
);

test('target paces come from the reference', () => {
  const planSessions = generatePlan({
    activities: [...ROAD_HISTORY, buildRunOn('2026-11-01', 10_000, {paceS: 270})],
  });
  const findWorkPace = workout =>
    listWorkoutSteps(planSessions.find(planSession => planSession.workout === workout)).find(
      step => step.kind === 'work',
    ).paceSPerKm;
  // 270 s/km × (distance / 10 km)^0.06 for 5, 15 and 42.195 km.
  expect(['speed', 'tempo', 'racePaceLong'].map(findWorkPace)).toEqual([259, 277, 294]);
});

test('without a race the plan repeats base for 12 weeks', () => {
  expect(
    generateWeeks({race: null})
      .map(week => week.phase)
      .join(' '),
  ).toBe('base base base recovery '.repeat(3).trim());
});

test('a race today or in the past gives no sessions', () => {
  expect(generatePlan({race: {...MARATHON, date: MONDAY}})).toEqual([]);
  expect(generatePlan({race: {...MARATHON, date: '2020-01-01'}})).toEqual([]);
});

test('with no running history, nine weeks lead from run-walk to 30 minutes', () => {
  const weeks = generateWeeks({activities: [buildRunOn('2027-01-01', 40_000, {kind: 'hike'})]});
  const firstSteps = listWorkoutSteps(weeks[0].runs[0]);
  expect(weeks.slice(0, 13).map(week => week.runs.length)).toEqual(Array(13).fill(3));
  expect(firstSteps).toHaveLength(16);
  expect(firstSteps.slice(0, 2)).toMatchObject([
    {kind: 'run', durationS: 60},
    {kind: 'walk', durationS: 90},
  ]);
  expect(listWorkoutSteps(weeks[8].runs[2])).toEqual([{kind: 'run', durationS: 1800}]);
});

describe('a mountain 100-miler', () => {
  const generateUltra = traits =>
    generatePlan({race: HUNDRED_MILES, activities: TRAIL_HISTORY, traits});

  test('has back-to-backs, downhills up to 6 × 3 min, and long runs as steep as the race', () => {
    const planSessions = generateUltra();
    const lastDownhill = planSessions.findLast(planSession => planSession.workout === 'downhill');
    const steepestMPerKm = Math.max(
      ...planSessions
        .filter(({kind}) => kind === 'long')
        .map(run => (run.targetElevGainM * 1000) / run.targetDistanceM),
    );
    expect(countWorkouts(planSessions, 'backToBack')).toBe(1);
    expect(lastDownhill.steps[1]).toMatchObject({repeatCount: 6, steps: [{durationS: 180}, {}]});
    expect(steepestMPerKm).toBeCloseTo(9000 / 161, 0);
  });

  test.each([
    {date: '2027-03-27', distanceM: 100_000},
    {date: '2027-03-26', distanceM: 10_000},
  ])('resumes its long run after a $distanceM m race on $date', tuneUp => {
    const longRuns = generatePlan({
      race: HUNDRED_MILES,
      activities: TRAIL_HISTORY,
      otherRaces: [tuneUp],
    }).filter(({kind, phase}) => kind === 'long' && phase !== 'raceRecovery');
    const longestBeforeM = Math.max(
      ...longRuns.filter(({date}) => date < tuneUp.date).map(run => run.targetDistanceM),
    );
    expect(longRuns.find(({date}) => date > tuneUp.date).targetDistanceM).toBeGreaterThan(
      0.7 * longestBeforeM,
    );
  });

  test('gives more work to the weaker skill and to the last limiter', () => {
    const countFor = (traits, workout) => countWorkouts(generateUltra(traits), workout);
    expect(countFor({climbingRatio: 1, descendingRatio: 1.12}, 'downhill')).toBeGreaterThan(
      countFor({}, 'downhill'),
    );
    expect(countFor({climbingRatio: 1.12, descendingRatio: 1}, 'hillRepeats')).toBeGreaterThan(
      countFor({}, 'hillRepeats'),
    );
    expect(countFor({limiters: ['climbing', 'stops']}, 'aidStationLong')).toBeGreaterThan(5);
  });
});

test('strength adds 5 s after two workouts, then moves to the harder version', () => {
  const planSessions = generatePlan({format: 'strength', race: null});
  const squats = planSessions.flatMap(({exercises}) =>
    exercises.filter(({code}) => code === 'squat'),
  );
  expect(planSessions.slice(0, 3).map(({date}) => date)).toEqual(
    [1, 3, 5].map(day => addCalendarDays(MONDAY, day)),
  );
  expect(
    squats
      .slice(0, 9)
      .map(({sets, workS, isProgressed}) => `${sets}×${workS}${isProgressed ? '+' : ''}`)
      .join(' '),
  ).toBe('2×40 2×40 3×45 2×45 3×45 3×50 3×50 2×50 3×40+');
});
