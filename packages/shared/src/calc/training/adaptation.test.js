import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {buildRace} from '../../../../../test/builders/records.js';
import {buildRunOn, buildTrainingHistory} from '../../../../../test/builders/training.js';
import {createSimulatedRunner} from '../../../../../test/support/createSimulatedRunner.js';
import {addCalendarDays, assessPlanReadiness, listRevisionCauses} from '../../index.js';

const MONDAY = '2027-01-04';
const getDate = day => addCalendarDays(MONDAY, day);
const RACE = buildRace({
  date: getDate(69),
  type: 'trail',
  distanceM: 30_000,
  elevGainM: 0,
  elevLossM: 0,
});
const LOW_HISTORY = buildTrainingHistory(MONDAY, [0, 4.5, 0, 4.5, 0, 6, 0]);

const createRunner = options =>
  createSimulatedRunner({startDate: MONDAY, race: RACE, activities: LOW_HISTORY, ...options});

test('the result of a tune-up race does not lower the weeks after it', () => {
  const runner = createRunner({race: {...RACE, date: getDate(97)}});
  const tuneUp = {...RACE, id: 'tune-up', date: getDate(47), distanceM: 5000};
  runner.state.races.push(tuneUp);
  runner.adaptPlan();
  const {plannedM, longRunM} = runner.listWeeks()[8];
  runner.trainDays(48);
  runner.state.activities.push(buildRunOn(tuneUp.date, tuneUp.distanceM));
  runner.state.results.push({id: tuneUp.id, finishS: 1700});
  runner.adaptPlan();

  expect(runner.reasons.at(-1)).toBe('raceCompleted');
  expect(runner.listWeeks()[8].plannedM / plannedM).toBeCloseTo(1, 1);
  expect(runner.listWeeks()[8].longRunM / longRunM).toBeCloseTo(1, 1);
});

describe('a runner of 90 km a week', () => {
  function createMarathonRunner(dayCount) {
    const runner = createRunner({
      race: {...RACE, date: getDate(139), type: 'road', distanceM: 42_195},
      activities: buildTrainingHistory(MONDAY, [0, 14, 12, 14, 10, 28, 12], {paceS: 300}),
    });
    runner.trainDays(dayCount);
    return runner;
  }

  test.each([4, 13, 14])('keeps the rest of week index %i after a revision on Wednesday', index => {
    const runner = createMarathonRunner(7 * index + 2);
    const listKinds = ({planSessions}) => planSessions.map(({date, kind}) => `${date} ${kind}`);
    const before = runner.listWeeks()[index];
    runner.applyRevision('settingsChanged');
    const after = runner.listWeeks()[index];
    expect(listKinds(after)).toEqual(listKinds(before));
    expect(after.longRunM / before.longRunM).toBeGreaterThan(0.9);
  });

  test.each([
    {missedDayCount: 20, editDay: null},
    {missedDayCount: 27, editDay: null},
    {missedDayCount: 16, editDay: 1},
  ])(
    'resumes at 60% after $missedDayCount days, with an edit on day $editDay',
    ({missedDayCount, editDay}) => {
      const runner = createMarathonRunner(56);
      runner.missDays(missedDayCount);
      if (editDay) {
        runner.trainDays(editDay);
        runner.applyRevision('settingsChanged');
      }
      runner.trainDays(7);
      // The week after the return: from a recovery week at 60% of the 84 km mean, to 54 km plus 10%.
      const {plannedM} = runner.listWeeks()[Math.ceil((56 + missedDayCount) / 7)];
      expect(plannedM).toBeGreaterThan(37_000);
      expect(plannedM).toBeLessThanOrEqual(59_400);
    },
  );
});

describe('missed days', () => {
  test('15 km a week to a 30 km race in week 10, with week 5 missed', () => {
    const runner = createRunner();
    runner.trainDays(28);
    runner.missDays(7);
    runner.trainDays(34);
    const weeks = runner.listWeeks();
    const readiness = assessPlanReadiness({...runner.state, race: RACE});

    expect(runner.reasons).toEqual(['created', 'missedDays']);
    [15, 16.5, 18.2, 13.6, 0, 18.2, 20, 22, 13.2, 8.8].forEach((expectedKm, index) =>
      expect(
        Math.abs(weeks[index].doneM / 1000 - expectedKm),
        `week ${index + 1}`,
      ).toBeLessThanOrEqual(0.1),
    );
    expect(readiness.shortfalls.map(({name}) => name)).toEqual(['longRunM', 'weekM']);
    expect(Math.abs(readiness.shortfalls[0].value - 9700)).toBeLessThanOrEqual(100);
    expect(readiness.supportedDistanceM).toBe(16_000);
  });

  test('after 14 days the plan resumes at 60% with an easy week, and after 29 it starts again', () => {
    const runner = createRunner({
      race: {...RACE, date: getDate(139)},
      activities: buildTrainingHistory(MONDAY, [0, 10, 0, 10, 0, 20, 10]),
    });
    runner.trainDays(7);
    runner.missDays(14);
    expect(runner.listWeeks()[3].plannedM).toBe(30_000);
    expect(runner.listUpcoming(7).every(run => run.steps.length === 1)).toBe(true);
    expect(
      runner
        .listWeeks()
        .slice(3, 7)
        .map(week => week.phase),
    ).toEqual(['base', 'base', 'base', 'recovery']);
    expect(runner.listWeeks().findIndex(week => week.phase === 'taper')).toBe(18);
    runner.missDays(15);
    expect(runner.listUpcoming(7)[0].workout).toBe('runWalk');
  });

  test('a runner who keeps leaving out the long run is not given a longer one', () => {
    const runner = createRunner({race: {...RACE, date: getDate(139)}});
    runner.trainDays(56, planSession => planSession.kind !== 'long');
    const longestM = Math.max(...runner.state.activities.slice(-8).map(run => run.distanceM));
    expect(runner.reasons).toContain('missedLongRun');
    expect(Math.max(...runner.listUpcoming(7).map(run => run.targetDistanceM))).toBeLessThanOrEqual(
      1.25 * longestM,
    );
  });

  test('any pattern of training settles after one revision, and full compliance needs none', () => {
    const patternArbitrary = fc.array(
      fc.tuple(fc.integer({min: 1, max: 20}), fc.constantFrom('all', 'easy', 'none')),
      {minLength: 2, maxLength: 5},
    );
    fc.assert(
      fc.property(
        fc.nat(7),
        fc.integer({min: 30, max: 120}),
        patternArbitrary,
        (scale, raceDay, pattern) => {
          const runner = createRunner({
            format: 'full',
            race: {...RACE, date: getDate(raceDay), distanceM: 60_000, elevGainM: 3000},
            activities: buildTrainingHistory(
              MONDAY,
              [0, 3, 0, 4, 0, 6, 2].map(km => km * scale),
            ),
          });
          runner.trainDays(Math.floor(raceDay / 2));
          expect(runner.reasons).toEqual(['created']);
          for (const [dayCount, kind] of pattern)
            runner.trainDays(dayCount, planSession => kind === 'all' || planSession.kind === kind);
          const runDates = runner.state.planSessions
            .filter(({kind}) => kind !== 'strength')
            .map(({date}) => date);
          expect(new Set(runDates).size).toBe(runDates.length);
          expect(
            runner.state.planSessions.filter(planSession => !(planSession.targetDurationS > 0)),
          ).toEqual([]);
        },
      ),
      {numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 10)},
    );
  });

  test('a beginner repeats the last stage after a missed week', () => {
    const runner = createRunner({race: null, activities: []});
    runner.trainDays(28);
    runner.missDays(7);
    expect(runner.listUpcoming(14).map(run => run.level)).toEqual([3, 3, 3, 4, 4, 4]);
  });

  test('missed strength is no reason to revise once none is left before the race', () => {
    const {state} = createRunner({format: 'full'});
    expect(listRevisionCauses({...state, today: getDate(20)})).toContain('missedStrength');
    expect(listRevisionCauses({...state, today: RACE.date})).not.toContain('missedStrength');
  });

  test('strength does not progress while only the runs are done', () => {
    const runner = createRunner({format: 'full'});
    runner.trainDays(14, planSession => planSession.kind !== 'strength');
    expect(runner.reasons).toEqual(['created', 'missedStrength']);
    expect(
      runner.listUpcoming(7).find(planSession => planSession.exercises).exercises[0],
    ).toMatchObject({
      code: 'squat',
      sets: 2,
      workS: 40,
    });
    expect(runner.listWeeks()[2].plannedM).toBe(18_150);
  });
});

describe('revisions', () => {
  test('a changed target keeps the progression, past sessions and a moved session', () => {
    const runner = createRunner();
    runner.trainDays(14);
    const longRun = runner.listUpcoming(7).find(run => run.kind === 'long');
    Object.assign(longRun, {date: getDate(20), movedToDate: getDate(20), isEdited: true});
    runner.state.races = [{...RACE, date: getDate(139)}];
    runner.adaptPlan();

    expect(runner.reasons.at(-1)).toBe('targetChanged');
    expect(runner.listUpcoming(7).filter(run => run.kind === 'long')).toEqual([longRun]);
    expect(runner.listWeeks()).toHaveLength(20);
    expect(
      runner
        .listWeeks()
        .slice(0, 4)
        .map(week => Math.round(week.plannedM / 1000)),
    ).toEqual([15, 17, 18, 14]);
  });

  test('recovery after an abandoned race follows the distance reached', () => {
    const race = {...RACE, distanceM: 100_000};
    const runner = createRunner({race});
    runner.trainDays(70);
    expect(runner.reasons.at(-1)).toBe('raceCompleted');
    expect(runner.listUpcoming(14)[0].date).toBe(getDate(78));
    runner.state.results = [{id: race.id, dnfKm: 25}];
    runner.adaptPlan();
    expect(runner.listUpcoming(14)[0].date).toBe(getDate(73));
  });

  test('a history imported after the plan was made replaces the beginner programme', () => {
    const runner = createRunner({activities: []});
    runner.state.activities.push(...LOW_HISTORY);
    runner.adaptPlan();
    expect(runner.reasons.at(-1)).toBe('historyUpdated');
    expect(runner.listWeeks()[0].plannedM).toBe(15_000);
  });

  test('a plan without a race is extended before it ends', () => {
    const runner = createRunner({race: null});
    runner.trainDays(84);
    const weeks = runner.listWeeks();
    expect(runner.reasons).toEqual(['created', 'extended']);
    expect(weeks[11].phase).toBe('recovery');
    expect(weeks[12].plannedM).toBeGreaterThan(weeks[10].plannedM);
    expect(weeks[12].plannedM).toBeLessThanOrEqual(1.1 * weeks[10].plannedM);
  });
});
