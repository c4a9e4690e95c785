import {afterEach, describe, expect, it, vi} from 'vitest';
import {buildActivity, buildRace} from '../../../../../test/builders/records.js';
import {buildMentalTrend, evaluateGoals, groupActivities} from '../../index.js';

function computeGoals({activities = [], ...records}) {
  const goals = evaluateGoals({
    activities: groupActivities(activities),
    results: [],
    planSessions: [],
    mentalEntries: [],
    today: '2026-04-20',
    ...records,
  });
  return Object.fromEntries(goals.map(goal => [goal.code, goal]));
}

const listReachedCodes = goals => Object.keys(goals).filter(code => goals[code].isReached);
const buildRun = (date, fields) =>
  buildActivity({startAt: new Date(`${date}T12:00`).toISOString(), ...fields});

describe('evaluateGoals', () => {
  afterEach(() => vi.unstubAllEnvs());

  it('lists at least 12 locked goals for a new account', () => {
    const goals = Object.values(computeGoals({}));
    expect(goals.length).toBeGreaterThanOrEqual(12);
    expect(goals.filter(goal => goal.isReached || goal.value !== 0)).toEqual([]);
  });

  it('counts a finish but not a DNF', () => {
    const race = buildRace({distanceM: 42_000, elevGainM: 100});
    expect(listReachedCodes(computeGoals({results: [{race, dnfKm: 40}]}))).toEqual([]);
    expect(listReachedCodes(computeGoals({results: [{race, finishS: 14_400}]}))).toEqual([
      'firstRace',
      'raceDistance42',
    ]);
  });

  it.each([
    ['Australia/Sydney', 100_000, true],
    ['Europe/Paris', 75_000, false],
  ])('uses local months in %s', (timeZone, value, isReached) => {
    vi.stubEnv('TZ', timeZone);
    const activities = [
      buildActivity({startAt: '2026-03-31T20:00:00.000Z', distanceM: 25_000}),
      ...['05', '10', '15'].map(day => buildRun(`2026-04-${day}`, {distanceM: 25_000})),
    ];
    expect(computeGoals({activities}).monthDistance100).toMatchObject({value, isReached});
  });

  it('reaches a goal in a past month while showing the current month as progress', () => {
    const activities = [
      buildRun('2026-02-10', {elevGainM: 2500}),
      buildRun('2026-02-20', {elevGainM: 2500}),
      buildRun('2026-04-10', {elevGainM: 300}),
    ];
    const goals = computeGoals({activities});
    expect(goals.monthGain5000.isReached).toBe(true);
    expect(goals.monthGain8849).toMatchObject({value: 300, isReached: false});
  });

  it('counts two records of one workout once', () => {
    const activities = ['strava', 'health'].map(source =>
      buildRun('2026-04-10', {source, externalId: '1', distanceM: 60_000}),
    );
    expect(computeGoals({activities}).monthDistance100.value).toBe(60_000);
  });

  it('keeps a week streak until the current week has ended', () => {
    const activities = ['03-18', '04-01', '04-08', '04-09', '04-19'].map(day =>
      buildRun(`2026-${day}`),
    );
    expect(computeGoals({activities, today: '2026-04-26'}).weekStreak8.value).toBe(3);
    expect(computeGoals({activities, today: '2026-04-27'}).weekStreak8.value).toBe(0);
  });
});

describe('buildMentalTrend', () => {
  const entries = [
    {date: '2026-05-11', mood: 5, confidence: 2},
    {date: '2026-05-01', mood: 2, confidence: 3},
    {date: '2026-05-01', mood: 4, confidence: 5},
    {date: '2025-01-01', mood: 1, confidence: 1},
  ];

  it('averages each day and extends the axis to a nearby race', () => {
    const races = [buildRace({date: '2026-05-21'}), buildRace({date: '2026-09-01'})];
    expect(buildMentalTrend({entries, races})).toEqual({
      fromDate: '2026-05-01',
      toDate: '2026-05-21',
      days: [
        {date: '2026-05-01', fraction: 0, mood: 3, confidence: 4},
        {date: '2026-05-11', fraction: 0.5, mood: 5, confidence: 2},
      ],
      means: {mood: 4, confidence: 3},
      raceMarkers: [{race: races[0], fraction: 1}],
    });
  });

  it('returns null with fewer than two recent days', () => {
    expect(buildMentalTrend({entries: [], races: []})).toBeNull();
    expect(buildMentalTrend({entries: entries.slice(1), races: []})).toBeNull();
  });
});
