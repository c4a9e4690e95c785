import {describe, expect, test} from 'vitest';
import {buildRace} from '../../../../../test/builders/records.js';
import {buildRunOn, buildTrainingHistory} from '../../../../../test/builders/training.js';
import {groupPlanWeeks} from '../../../../../test/support/checkTrainingPlan.js';
import {isHard, isLongDay, listPairs} from '../../../../../test/support/planTerms.js';
import {
  HOUR_S,
  addCalendarDays,
  applyTargetEdits,
  countCalendarDays,
  generateTrainingPlan,
  getWeekStartDate,
  sumBy,
} from '../../index.js';

const MONDAY = '2027-04-05';
const RACE = buildRace({
  date: '2027-08-27',
  startTime: '17:45',
  distanceM: 174_000,
  elevGainM: 9900,
});
// 80 km and 1,840 m a week at 5:48 /km, and a day of eight hours six weeks ago.
const HISTORY = [
  ...buildTrainingHistory(MONDAY, [0, 13, 12, 14, 0, 27, 14], {paceS: 270, gainMPerKm: 23}),
  buildRunOn('2027-02-27', 48_000, {gainMPerKm: 55, movingTimeS: 8 * HOUR_S}),
];

const generatePlan = options =>
  generateTrainingPlan({
    race: RACE,
    activities: HISTORY,
    format: 'running',
    startDate: MONDAY,
    ...options,
  });
const listBetween = (planSessions, fromDate, toDate) =>
  planSessions.filter(({date}) => date >= fromDate && date <= toDate);
const findWeek = (planSessions, date) =>
  groupPlanWeeks(planSessions, MONDAY).find(
    ({runs}) => getWeekStartDate(runs[0].date) === getWeekStartDate(date),
  );

describe('a mountain 100-miler', () => {
  test('has long days that grow to near eight hours, the last three to four weeks before it', () => {
    const longDays = generatePlan().filter(isLongDay);
    expect(longDays.map(({workout}) => workout)).toEqual(['longDay', 'nightDay', 'rehearsalDay']);
    expect(longDays.map(run => run.targetDurationS / HOUR_S)).toEqual([6.5, 7.25, 8]);
    expect(longDays.at(-1).steps).toEqual([{kind: 'run', durationS: 8 * HOUR_S}]);
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 13, 20, 27])(
    'keeps that last long day for a race %i days later',
    offset => {
      const date = addCalendarDays(RACE.date, offset);
      const lastLongDay = generatePlan({race: {...RACE, date}}).findLast(isLongDay);
      expect(countCalendarDays(lastLongDay.date, date)).toBeGreaterThanOrEqual(21);
      expect(countCalendarDays(lastLongDay.date, date)).toBeLessThanOrEqual(28);
    },
  );

  test('keeps the climbing of the baseline in week 1, and no easy run is faster than usual', () => {
    const planSessions = generatePlan();
    const {gainM, runs} = findWeek(planSessions, MONDAY);
    const easyPacesS = planSessions
      .filter(({kind}) => kind === 'easy')
      .map(run => (1000 * run.targetDurationS) / run.targetDistanceM);
    expect(gainM / 1840).toBeGreaterThan(0.98);
    expect(runs.find(isHard).targetElevGainM).toBeGreaterThan(300);
    expect(Math.min(...easyPacesS)).toBeGreaterThan(347);
  });

  test('from little climbing, gain grows at its cap through downhill weeks and long days', () => {
    const activities = buildTrainingHistory(MONDAY, [0, 6, 0, 6, 0, 12, 6], {
      paceS: 250,
      gainMPerKm: 10,
    });
    const race = buildRace({date: '2027-08-21', distanceM: 76_000, elevGainM: 4600});
    const gainsM = groupPlanWeeks(generatePlan({race, activities}), MONDAY)
      .filter(({phase}) => phase === 'build')
      .map(week => week.gainM);
    expect(gainsM.length).toBeGreaterThan(3);
    for (const [earlierM, laterM] of listPairs(gainsM))
      expect(laterM / earlierM).toBeGreaterThan(1.125);
  });

  test.each([
    // 700 m an hour.
    [700, [{durationS: 2 * HOUR_S}, {durationS: HOUR_S, elevGainM: 700}]],
    [0, [{durationS: 3 * HOUR_S}]],
  ])('on stairs, a long run edited to %i m has a climb of that length', (gainM, expectedSteps) => {
    const longRun = generatePlan({hillAccess: 'stairs'}).find(({kind}) => kind === 'long');
    expect(
      applyTargetEdits({...longRun, editedDurationS: 3 * HOUR_S, editedElevGainM: gainM}).steps,
    ).toMatchObject(expectedSteps);
  });

  test.each(['stairs', 'treadmill'])(
    'without hills, its gain is climbed by time on %s',
    hillAccess => {
      const climbs = generatePlan({hillAccess}).filter(run => run.targetElevGainM > 0);
      expect([...new Set(climbs.map(({kind, venue}) => `${kind} ${venue}`))].sort()).toEqual([
        `hills ${hillAccess}`,
        `long ${hillAccess}`,
      ]);
      expect(climbs.flatMap(({steps}) => steps).filter(step => step.distanceM)).toEqual([]);
    },
  );
});

test.each([
  {startTime: '05:00', date: '2027-07-31', hasNight: false},
  {startTime: '22:00', date: '2027-07-31', hasNight: true},
  {startTime: '05:00', date: '2027-11-27', hasNight: true},
])('13 hours from $startTime on $date: night rehearsal $hasNight', ({hasNight, ...fields}) => {
  const race = {
    ...{...RACE, ...fields, distanceM: 80_000, elevGainM: 4000, finishS: 13 * HOUR_S},
    ...{startLat: 46, startLon: 7, utcOffsets: [{fromMs: 0, offsetMinutes: 60}]},
  };
  expect(generatePlan({race}).some(({workout}) => workout.startsWith('night'))).toBe(hasNight);
});

describe('another race', () => {
  const DATE = '2027-05-15';
  const planWith = fields =>
    generatePlan({otherRaces: [{date: DATE, distanceM: 25_000, ...fields}]});
  const getShare = (planSessions, offset) =>
    findWeek(planSessions, addCalendarDays(DATE, offset)).distanceM /
    findWeek(planSessions, '2027-04-19').distanceM;

  test.each([{priority: 'A'}, {priority: 'C', distanceM: 161_000}])('%o gets a taper', fields => {
    const planSessions = planWith(fields);
    const peakM = findWeek(planSessions, '2027-04-26').distanceM;
    expect(findWeek(planSessions, '2027-05-03')).toMatchObject({phase: 'taper'});
    expect(findWeek(planSessions, '2027-05-03').distanceM / peakM).toBeCloseTo(0.6, 2);
    expect(findWeek(planSessions, DATE).distanceM / peakM).toBeLessThanOrEqual(0.4);
  });

  test('a B race gets one easy week', () => {
    const planSessions = planWith({priority: 'B'});
    expect(
      listBetween(planSessions, '2027-05-09', DATE).filter(({kind}) => kind !== 'easy'),
    ).toEqual([]);
    expect(planSessions.filter(({phase, date}) => phase === 'taper' && date < DATE)).toEqual([]);
  });

  test.each([
    {date: '2027-05-14', longRunDay: 5},
    {date: DATE, longRunDay: 6},
  ])('a week that loses its long run to a B race on $date is lighter', ({date, longRunDay}) => {
    const planSessions = generatePlan({
      activities: buildTrainingHistory('2027-04-12', [0, 13, 12, 14, 0, 27, 14]),
      startDate: '2027-04-19',
      otherRaces: [{date, distanceM: 25_000}],
      longRunDay,
    });
    expect(getShare(planSessions, -7)).toBeLessThan(0.85);
  });

  test('50 km as a C race cost less of the next two weeks than as a B race', () => {
    const getRecoveryShare = priority =>
      sumBy([7, 14], offset => getShare(planWith({priority, distanceM: 50_000}), offset));
    expect(getRecoveryShare('C')).toBeGreaterThan(1.25 * getRecoveryShare('B'));
  });

  test('a C race replaces only the long run', () => {
    const planSessions = planWith({priority: 'C'});
    const {runs} = findWeek(planSessions, DATE);
    expect(runs.filter(({kind}) => kind !== 'easy').map(isHard)).toEqual([true]);
    expect(getShare(planSessions, 7)).toBeGreaterThan(1);
  });
});

describe('an absence', () => {
  const planWith = (reason, toDate) =>
    generatePlan({absences: [{reason, fromDate: '2027-04-19', toDate}]});

  test('three ill days are followed by three easy ones', () => {
    const planSessions = planWith('ill', '2027-04-21');
    expect(listBetween(planSessions, '2027-04-19', '2027-04-24')).toMatchObject([
      {date: '2027-04-22', workout: 'easy'},
      {date: '2027-04-24', workout: 'easy'},
    ]);
  });

  test.each([
    ['2027-04-25', 1],
    ['2027-05-02', 0.6],
  ])(
    'away until %s, the plan resumes at %f of the last week, without hard work',
    (toDate, share) => {
      const planSessions = planWith('away', toDate);
      const {distanceM, runs} = findWeek(planSessions, addCalendarDays(toDate, 1));
      expect(listBetween(planSessions, '2027-04-19', toDate)).toEqual([]);
      expect(distanceM / findWeek(planSessions, '2027-04-12').distanceM).toBeCloseTo(share, 2);
      expect(runs.filter(({steps}) => steps.length > 1)).toEqual([]);
    },
  );
});
