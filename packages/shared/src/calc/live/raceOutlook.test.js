import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  INITIAL_RACE_PROGRESS,
  METRES_PER_DEGREE,
  advanceRaceProgress,
  computeNutritionCue,
  computeRaceOutlook,
  createRaceProfile,
} from '../../index.js';

// A flat race of under an hour has an even pace, so expected times are proportions.
const race = {
  date: '2026-09-05',
  startTime: '07:00',
  distanceM: 10_000,
  elevGainM: 0,
  elevLossM: 0,
};
const plan = {
  race,
  profile: {...createRaceProfile(race), hasCourse: true},
  target: {kind: 'goal', finishS: 2500, targetSd: {early: 0.1, late: 0.1}},
  checkpoints: [
    {id: 'first', distanceM: 3000},
    {id: 'second', distanceM: 8000, cutoff: {kind: 'elapsed', elapsedS: 2700}},
  ],
};

const trackProgress = samples =>
  samples.reduce(
    (previous, [timeS, progressM]) =>
      advanceRaceProgress(previous, {
        plan,
        startMs: 0,
        matchedM: progressM,
        point: {
          timeMs: timeS * 1000,
          lat: progressM / METRES_PER_DEGREE,
          lon: 0,
          distanceM: progressM,
        },
      }),
    INITIAL_RACE_PROGRESS,
  );

// The usual stop in so short a race is about one second, which the expected times leave out.
const ON_TARGET = {delayS: expect.closeTo(0, -1), projectedS: expect.closeTo(2500, -1)};

const computeOutlook = (progress, planFields) =>
  computeRaceOutlook({
    plan: {...plan, ...planFields},
    startMs: 0,
    progress,
    nowMs: progress.timeMs,
  });

describe('race outlook', () => {
  test('gives passed and expected times, the cut-off margin and the delay', () => {
    const progress = trackProgress([
      [500, 2000],
      [1100, 4000],
      [1500, 5000],
    ]);
    // 2,500 s × 1.2^(0.5 / 0.525) = 2,974 s, of which half remains, and the last tenth took 350 s for 300.
    const paceSPerM = (2974 / 10_000) * (350 / 300) ** 0.25;
    expect(computeOutlook(progress)).toMatchObject({
      projectedS: Math.round(1500 + 5000 * paceSPerM),
      delayS: 250,
      stations: [
        {status: 'passed', arrivalMs: 800_000},
        {expectedMs: 1000 * Math.round(1500 + 3000 * paceSPerM), remainingM: 3000, marginS: 300},
        {status: 'ahead', marginS: null},
      ],
    });
  });

  test('after 40 minutes without a fix, a cut-off that has passed is closed', () => {
    const progress = trackProgress([[1620, 6000]]);
    const {next} = computeRaceOutlook({plan, startMs: 0, progress, nowMs: 4020_000});
    expect(next).toMatchObject({id: 'second', isClosed: true, marginS: -22 * 60});
  });

  test.each([
    ['ten minutes late', '2026-09-05T07:10Z', 29 * 3600 - 600],
    ['mid-race on the next day', '2026-09-06T07:00Z', 5 * 3600],
    ['five days before the saved date', '2026-08-31T07:00Z', 29 * 3600],
    ['months after the saved date', '2026-12-05T07:00Z', 29 * 3600],
  ])('resolves a clock cut-off for a start %s', (_, startAt, expectedS) => {
    const startMs = Date.parse(startAt);
    const {stations} = computeRaceOutlook({
      plan: {
        ...plan,
        race: {...race, utcOffsets: [{fromMs: 0, offsetMinutes: 0}]},
        finishCutoff: {kind: 'clock', dayOffset: 1, time: '12:00'},
      },
      startMs,
      progress: INITIAL_RACE_PROGRESS,
      nowMs: startMs,
    });
    expect(stations.at(-1).cutoffMs).toBe(startMs + expectedS * 1000);
  });

  test('projects the target for a runner who is on plan before a long stop', () => {
    const checkpoints = [{id: 'first', distanceM: 8000, stopMinutes: 10}];
    const progress = trackProgress([[(2500 - 600) / 2, 5000]]);
    const outlook = computeOutlook(progress, {checkpoints});
    expect(outlook).toMatchObject(ON_TARGET);
  });

  // 1,900 s of running reach 5 km after 950 s, and the stop ends at 1,550 s.
  test.each([
    [1250, 4990, ON_TARGET, true],
    [1250, 5010, ON_TARGET, true],
    [1670, 5000, {delayS: 119}, true],
    [1740, 6000, ON_TARGET, false],
  ])('a planned stop is no delay: %i s at %i m', (timeS, atM, expected, isCurrent) => {
    const checkpoints = [{id: 'first', distanceM: 5000, courseShare: 0.5, stopMinutes: 10}];
    const progress = {
      ...trackProgress([[timeS, atM]]),
      arrivalsMs: {first: 950_000},
      departuresMs: {},
    };
    const outlook = computeOutlook(progress, {checkpoints});
    expect(outlook).toMatchObject(expected);
    expect(outlook.current?.id).toBe(isCurrent ? 'first' : undefined);
  });

  test('has no times without a plan until there is a pace', () => {
    const computeFinishMs = samples =>
      computeOutlook(trackProgress(samples), {target: null}).stations[2].expectedMs;
    expect(computeFinishMs([[60, 20]])).toBeNull();
    expect(computeFinishMs([[300, 1000]])).toBe(3_000_000);
  });

  test('expects every remaining station in order and not in the past', () => {
    const checkpoints = plan.checkpoints.map(checkpoint => ({...checkpoint, stopMinutes: 20}));
    fc.assert(
      fc.property(fc.nat(50_000), fc.nat(11_000), (timeS, progressM) => {
        const progress = trackProgress([[timeS, progressM]]);
        const {stations} = computeOutlook(progress, {checkpoints});
        const timesMs = [
          timeS * 1000,
          ...stations.filter(station => !station.isReached).map(station => station.expectedMs),
        ];
        timesMs
          .slice(1)
          .forEach((timeMs, index) => expect(timeMs).toBeGreaterThanOrEqual(timesMs[index]));
      }),
    );
  });

  test('keeps an arrival and the furthest point when the runner turns back', () => {
    const samples = [
      [900, 3000],
      [1000, 2900],
      [1200, 2500],
    ];
    expect(trackProgress(samples)).toMatchObject({
      arrivalsMs: {first: 900_000},
      furthest: {progressM: 3000, timeMs: 900_000},
    });
  });
});

describe('nutrition cue', () => {
  test('adds up to 96 gels and 20 L over 40 hours, whatever the pace', () => {
    fc.assert(
      fc.property(fc.uniqueArray(fc.integer({min: 1, max: 143_999})), splitTimesS => {
        const timesS = [0, ...splitTimesS.sort((left, right) => left - right), 144_000];
        const cues = timesS
          .slice(1)
          .map((endS, index) =>
            computeNutritionCue({elapsedS: timesS[index], durationS: endS - timesS[index]}),
          );
        expect(cues.reduce((total, cue) => total + cue.gelCount, 0)).toBe(96);
        expect(cues.reduce((total, cue) => total + cue.waterMl, 0)).toBeCloseTo(20_000);
      }),
    );
  });

  test('names the next gel and raises water in the heat', () => {
    expect(computeNutritionCue({elapsedS: 3600, durationS: 360, temperatureC: 25})).toMatchObject({
      dueGelCount: 2,
      gelCount: 1,
      nextGelInS: expect.closeTo(150),
      waterMl: expect.closeTo(60),
    });
  });
});
