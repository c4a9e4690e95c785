import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {buildWeeklyLog, createLogBuilder} from '../../../../../test/builders/trainingLog.js';
import {DAY_MS, HOUR_S} from '../core/index.js';
import {computeFinishOdds, computeRaceTimes} from './index.js';

const nowMs = Date.parse('2026-08-01T12:00:00Z');
const {buildRun, buildCourse, buildFinish} = createLogBuilder(nowMs);
const activities = buildWeeklyLog(nowMs);
const MARATHON = buildCourse(42.195, 100, {type: 'road'});
const MOUNTAIN_50K = buildCourse(50, 2500);

const estimateTime = (race, inputs) =>
  computeRaceTimes({race, activities, results: [], nowMs, ...inputs}).finishEstimate;
const parseMinutes = text => text.split(':').reduce((hours, minutes) => hours * 60 + +minutes);

describe('from training', () => {
  test.each([
    [MARATHON, '4:00 3:35 4:40'],
    [MOUNTAIN_50K, '8:22 7:14 10:15'],
    [buildCourse(161, 9000), '38:44 32:30 49:33'],
  ])('gives the documented time and range for $distanceM m', (race, expected) => {
    const {estimatedS, lowS, highS} = estimateTime(race);
    expected.split(' ').forEach((text, index) => {
      const timeS = [estimatedS, lowS, highS][index];
      expect(Math.abs(timeS - 60 * parseMinutes(text))).toBeLessThanOrEqual(30);
    });
  });

  test('widens the range by 15% from twelve weeks ahead, and keeps the time', () => {
    const [near, far] = [0, -200].map(ageDays => estimateTime(buildCourse(50, 2500, {ageDays})));
    const getSpread = ({estimatedS, lowS}) => Math.log(estimatedS / lowS);
    expect(far.estimatedS).toBe(near.estimatedS);
    expect(getSpread(far) / getSpread(near)).toBeCloseTo(1.15, 3);
  });

  test('exists without a prediction from three runs of 3 km, and is rough', () => {
    const shortRuns = [1, 2, 3].map(ageDays => buildRun(ageDays, 3, 1000));
    expect(computeRaceTimes({race: MARATHON, activities: shortRuns, nowMs})).toMatchObject({
      prediction: null,
      finishEstimate: {isRough: true},
    });
    expect(estimateTime(MARATHON, {activities: shortRuns.slice(1)})).toBeNull();
    expect(estimateTime(MARATHON).isRough).toBe(false);
  });

  test('uses nothing from after the start of a past race', () => {
    const race = buildCourse(50, 2500, {ageDays: 30});
    const laterInputs = {
      activities: [...activities, buildRun(10, 10, 2400)],
      results: [buildFinish(5, 50, 2500, 40_000)],
    };
    expect(estimateTime(race, laterInputs)).toEqual(
      estimateTime(race, {nowMs: nowMs - 30 * DAY_MS}),
    );
    const olderRace = buildCourse(50, 2500, {ageDays: 400});
    expect(computeRaceTimes({race: olderRace, nowMs, ...laterInputs})).toMatchObject({
      prediction: null,
      finishEstimate: null,
    });
  });
});

describe('with results', () => {
  const trainingS = estimateTime(MOUNTAIN_50K).estimatedS;
  const getRatio = (...results) => estimateTime(MOUNTAIN_50K, {results}).estimatedS / trainingS;

  test('a finish of the same course has the weight exp(−age / 365 days) against 1 for training', () => {
    const buildResult = ageDays => buildFinish(ageDays, 50, 2500, 1.21 * trainingS);
    expect(getRatio(buildResult(0))).toBeCloseTo(1.1, 4);
    expect(getRatio(buildResult(365))).toBeCloseTo(1.21 ** (1 / (1 + Math.E)), 4);
  });

  test('a mistyped finish counts as a ratio of exp(0.4), and a DNF not at all', () => {
    const result = buildFinish(0, 50, 2500, 10 * trainingS);
    expect(getRatio(result)).toBeCloseTo(Math.exp(0.2), 4);
    expect(getRatio({...result, dnfKm: 30})).toBe(1);
  });

  test('one result alone gives its own time back, with the range of a road race of 4 h', () => {
    const results = [buildFinish(500, 42.195, 100, 4 * HOUR_S, {type: 'road'})];
    // The spread is 0.08 + 0.02 × ln 4 = 0.1077.
    expect(estimateTime(MARATHON, {activities: [], results})).toEqual({
      estimatedS: 14_400,
      lowS: 12_929,
      highS: 16_744,
      isRough: true,
    });
  });

  test('three races are not taken for training, and a race with a result counts once', () => {
    const race = buildCourse(10, 0, {type: 'road'});
    const races = [10, 20, 30].map(ageDays => buildRun(ageDays, 10, 3000, {isRace: true}));
    expect(estimateTime(race, {activities: races}).estimatedS).toBe(3000);
    const results = [buildFinish(10, 10, 0, 3300, {type: 'road'})];
    expect(estimateTime(race, {activities: [races[0]], results}).estimatedS).toBe(3300);
  });
});

describe('conditions', () => {
  test.each([
    [{ground: 'runnable'}, 0.93],
    [{ground: 'technical'}, 1.1],
    [{ground: 'technical', type: 'road'}, 1],
    [{expectedHighC: 22}, 1],
    [{forecastHighC: 32}, 1.05],
    [{expectedHighC: 38, forecastHighC: 32}, 1.08],
    [{expectedHighC: 0, forecastHighC: 32}, 1],
    [{courseAltitudeM: 3300}, 1.15],
    [{meanAltitudeM: 2300, courseAltitudeM: 3300}, 1.05],
    [{courseAltitudeM: 3300, isAcclimatized: true}, 1],
  ])('%j multiplies the estimate and its range by %d', ({type = 'ultra', ...fields}, expected) => {
    const [neutral, adjusted] = [{}, fields].map(conditions =>
      computeRaceTimes({race: {...MOUNTAIN_50K, type, ...conditions}, activities, nowMs}),
    );
    for (const name of ['estimatedS', 'lowS', 'highS']) {
      expect(adjusted.finishEstimate[name] / neutral.finishEstimate[name]).toBeCloseTo(expected, 3);
    }
    expect(adjusted.prediction).toEqual(neutral.prediction);
  });

  test('are taken out of an earlier result', () => {
    const results = [buildFinish(90, 50, 2500, 33_000, {ground: 'technical'})];
    expect(estimateTime(MOUNTAIN_50K, {activities: [], results}).estimatedS).toBe(30_000);
  });
});

test('the odds are 10%, 50% and 90% at the fast end, the estimate and the slow end', () => {
  const estimate = {estimatedS: 10_000, lowS: 9000, highS: 11_500};
  // ln(1.3) / ln(1.15) × 1.2816 = 2.406 standard deviations.
  expect(
    [0, 9000, 10_000, 11_500, 13_000].map(timeS => computeFinishOdds(estimate, timeS)),
  ).toEqual([0, 0.1, 0.5, 0.9, 0.9919].map(odds => expect.closeTo(odds, 3)));
});

describe('for any runner', () => {
  const createRange = (min, max) => fc.double({min, max, noNaN: true});
  const effortArbitrary = fc.record({
    ageDays: fc.integer({min: 1, max: 179}),
    distanceKm: createRange(5, 30),
    gainMPerKm: createRange(5, 40),
    paceFactor: createRange(1, 1.3),
  });
  const runnerArbitrary = fc.record({
    paceS: createRange(240, 480),
    runs: fc.uniqueArray(effortArbitrary, {
      selector: run => run.ageDays,
      maxLength: 60,
      size: 'max',
    }),
    races: fc.array(effortArbitrary, {maxLength: 4}),
  });
  const courseArbitrary = fc.tuple(createRange(1, 300), createRange(0, 100));

  function buildInputs({paceS, runs, races}, isRace = false) {
    const computeTimeS = (distanceKm, {gainMPerKm, paceFactor}) =>
      Math.round(10 * paceS * paceFactor * ((distanceKm * (1 + gainMPerKm / 160)) / 10) ** 1.1);
    return {
      activities: runs.map(run =>
        buildRun(run.ageDays, run.distanceKm, computeTimeS(run.distanceKm, run), {
          gainM: run.distanceKm * run.gainMPerKm,
          isRace,
        }),
      ),
      results: races.map(race => {
        const distanceKm = 5 * race.distanceKm;
        const finishS = computeTimeS(distanceKm, race);
        return buildFinish(3 * race.ageDays, distanceKm, distanceKm * race.gainMPerKm, finishS);
      }),
    };
  }

  test('the time rises with distance and with gain', () => {
    fc.assert(
      fc.property(runnerArbitrary, courseArbitrary, (runner, [distanceKm, gainMPerKm]) => {
        const inputs = buildInputs(runner);
        const gainM = distanceKm * gainMPerKm;
        const [base, longer, steeper] = [
          buildCourse(distanceKm, gainM),
          buildCourse(1.05 * distanceKm, gainM),
          buildCourse(distanceKm, gainM + 5 * distanceKm),
        ].map(race => estimateTime(race, inputs));
        fc.pre(base !== null);
        expect(longer.estimatedS).toBeGreaterThan(base.estimatedS);
        expect(steeper.estimatedS).toBeGreaterThan(base.estimatedS);
        expect(base.lowS < base.estimatedS && base.estimatedS < base.highS).toBe(true);
      }),
    );
  });

  test('one more ordinary run moves the time by less than 2%', () => {
    fc.assert(
      fc.property(runnerArbitrary, courseArbitrary, (runner, [distanceKm, gainMPerKm]) => {
        fc.pre(runner.runs.length >= 3);
        const race = buildCourse(distanceKm, distanceKm * gainMPerKm);
        const getMean = name =>
          runner.runs.reduce((total, run) => total + run[name], 0) / runner.runs.length;
        const ordinaryRun = {
          ageDays: Math.round(getMean('ageDays')) + 0.5,
          distanceKm: getMean('distanceKm'),
          gainMPerKm: getMean('gainMPerKm'),
          paceFactor: getMean('paceFactor'),
        };
        const [before, after] = [runner.runs, [...runner.runs, ordinaryRun]].map(
          runs => estimateTime(race, buildInputs({...runner, runs})).estimatedS,
        );
        // While the estimate is rough, each run also reduces the correction for a small sample.
        expect(Math.abs(after / before - 1)).toBeLessThan(runner.runs.length < 8 ? 0.05 : 0.02);
      }),
    );
  });

  test('the estimate exists whenever the prediction does', () => {
    fc.assert(
      fc.property(runnerArbitrary, fc.boolean(), (runner, isRace) => {
        const times = computeRaceTimes({race: MARATHON, nowMs, ...buildInputs(runner, isRace)});
        fc.pre(times.prediction !== null);
        expect(times.finishEstimate.estimatedS).toBeGreaterThan(0);
      }),
    );
  });
});
