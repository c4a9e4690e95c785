import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {generateCourse} from '../../../../../dev/seed/generateCourse.js';
import {createRandom} from '../../../../../dev/seed/random.js';
import {
  METRES_PER_DEGREE,
  buildCourse,
  createCourseMatcher,
  createRaceProfile,
} from '../../index.js';

const STEP_M = 15;
const INTERVAL_MS = 5000;

/** A point `x` metres east and `y` metres north of 0° N 0° E. */
const locatePoint = ([x, y]) => ({lat: y / METRES_PER_DEGREE, lon: x / METRES_PER_DEGREE});

function buildPolygonCourse(corners) {
  const points = corners.map(locatePoint);
  return buildCourse({
    lats: points.map(point => point.lat),
    lons: points.map(point => point.lon),
    elevationsM: points.map(() => 100),
  });
}

/** A runner at 3 m/s. `results` holds each match, and `errorsM` its error while following the course. */
function createRunner(course, getNoiseM = () => 0) {
  const {getPointAt} = createRaceProfile(course, course);
  let matcher = createCourseMatcher(course);
  let timeMs = 0;
  const runner = {
    results: [],
    errorsM: [],
    skipTime: durationMs => (timeMs += durationMs),
    restartMatcher() {
      matcher = createCourseMatcher(course, JSON.parse(JSON.stringify(matcher.getState())));
    },
    reportPosition({lat, lon}) {
      timeMs += INTERVAL_MS;
      const noise = locatePoint([getNoiseM(), getNoiseM()]);
      runner.results.push(
        matcher.matchPosition({lat: lat + noise.lat, lon: lon + noise.lon, timeMs}),
      );
      return runner.results.at(-1);
    },
    followCourse(fromM, toM) {
      const stepCount = Math.ceil(Math.abs(toM - fromM) / STEP_M);
      for (let index = 0; index <= stepCount; index++) {
        const distanceM = fromM + (toM - fromM) * (index / stepCount || 0);
        const {progressM} = runner.reportPosition(getPointAt(distanceM));
        runner.errorsM.push(Math.abs(progressM - distanceM));
      }
      return runner.results.at(-1);
    },
    runStraight([fromX, fromY], [toX, toY]) {
      const stepCount = Math.ceil(Math.hypot(toX - fromX, toY - fromY) / STEP_M);
      for (let index = 1; index <= stepCount; index++) {
        const share = index / stepCount;
        runner.reportPosition(
          locatePoint([fromX + (toX - fromX) * share, fromY + (toY - fromY) * share]),
        );
      }
      return runner.results.at(-1);
    },
  };
  return runner;
}

// prettier-ignore
const [OUT_AND_BACK, SQUARE_LOOP, FIGURE_OF_EIGHT] = [
  [[0, 0], [0, 5000], [0, 0]],
  [[0, 0], [0, 2000], [2000, 2000], [2000, 0], [0, 0]],
  [[0, 0], [0, 2000], [1000, 2000], [1000, 1000], [-1000, 1000], [-1000, 0], [0, 0]],
].map(buildPolygonCourse);

describe('progress', () => {
  test('stays on the right lap and leg with GPS noise and restarts', () => {
    const courseOptions = fc.record({
      shape: fc.constantFrom('loop', 'outAndBack', 'pointToPoint'),
      distanceM: fc.integer({min: 4000, max: 12_000}),
      lapCount: fc.integer({min: 1, max: 6}),
      seed: fc.nat(1000),
    });
    fc.assert(
      fc.property(courseOptions, options => {
        const course = generateCourse({...options, elevGainM: 100});
        const random = createRandom(options.seed);
        const runner = createRunner(course, () => 24 * (random() - 0.5));
        for (let part = 0; part < 5; part++) {
          runner.followCourse((course.distanceM * part) / 5, (course.distanceM * (part + 1)) / 5);
          runner.restartMatcher();
        }
        expect(Math.max(...runner.errorsM)).toBeLessThan(100);
        expect(runner.results.some(result => result.isOffCourse)).toBe(false);
      }),
      {numRuns: 20},
    );
  });

  test('continues on the return leg after a restart', () => {
    const runner = createRunner(OUT_AND_BACK);
    runner.followCourse(0, 7000);
    runner.restartMatcher();
    runner.skipTime(30_000);
    expect(runner.reportPosition(locatePoint([0, 2900])).progressM).toBeCloseTo(7100, 0);
  });

  test('goes back with a runner who fetches something, instead of jumping to the return leg', () => {
    const runner = createRunner(OUT_AND_BACK);
    runner.followCourse(0, 3000);
    runner.followCourse(3000, 2500);
    runner.followCourse(2500, 4000);
    expect(Math.max(...runner.errorsM)).toBeLessThan(50);
  });

  test('joins the return leg after a turnaround that comes 200 m early', () => {
    const runner = createRunner(OUT_AND_BACK);
    runner.followCourse(0, 4800);
    expect(runner.followCourse(5200, 5700).progressM).toBeCloseTo(5700, 0);
  });

  test.each([
    ['running', 12_000, (4000 / 3) * 1000],
    ['resting', 8000, (2500 / 3) * 1000],
    ['resting indoors, and leaving by another door', 8100, 20 * 60_000],
  ])('finds the lap after a gap spent %s', (_, expectedM, gapMs) => {
    const runner = createRunner(generateCourse({distanceM: 20_000, elevGainM: 0, lapCount: 8}));
    runner.followCourse(0, 8000);
    runner.skipTime(gapMs);
    expect(runner.followCourse(expectedM, expectedM).progressM).toBeCloseTo(expectedM, -1);
  });

  test('is 0 while the runner walks up the finishing straight to the start', () => {
    const runner = createRunner(SQUARE_LOOP);
    runner.followCourse(7200, 8000);
    expect(runner.results.filter(result => result.progressM > 1 || result.isOffCourse)).toEqual([]);
    expect(runner.followCourse(0, 300).progressM).toBeCloseTo(300, 0);
  });

  test.each([800, 3000])('begins on the outbound leg when recording starts at %i m', distanceM => {
    const {progressM} = createRunner(OUT_AND_BACK).followCourse(distanceM, distanceM);
    expect(progressM).toBeCloseTo(distanceM, 0);
  });

  test('ignores one fix far along the course', () => {
    const runner = createRunner(OUT_AND_BACK);
    runner.followCourse(0, 300);
    const result = runner.reportPosition(locatePoint([0, 4000]));
    expect(result).toMatchObject({progressM: expect.closeTo(300, 0), isOffCourse: false});
    expect(runner.followCourse(330, 330).progressM).toBeCloseTo(330, 0);
  });

  test('crosses the antimeridian', () => {
    const course = buildCourse({lats: [0, 0], lons: [179.99, -179.99], elevationsM: [5, 5]});
    expect(createRunner(course).followCourse(0, 2000).progressM).toBeCloseTo(2000, 0);
  });
});

describe('off course', () => {
  test('is reported within 150 m of a wrong turn, and progress waits at the junction', () => {
    const runner = createRunner(SQUARE_LOOP);
    runner.followCourse(0, 1000);
    expect(runner.runStraight([0, 1000], [-60, 1000]).isOffCourse).toBe(false);
    expect(runner.runStraight([-60, 1000], [-150, 1000]).isOffCourse).toBe(true);
    expect(runner.runStraight([-150, 1000], [-2000, 1000]).progressM).toBeCloseTo(1000, 0);
    expect(runner.runStraight([-2000, 1000], [0, 1000]).isOffCourse).toBe(false);
    expect(runner.followCourse(1000, 1100).progressM).toBeCloseTo(1100, 0);
  });

  test('includes taking the wrong branch at a crossing of the course', () => {
    const runner = createRunner(FIGURE_OF_EIGHT);
    runner.followCourse(0, 1000);
    const result = runner.runStraight([0, 1000], [-300, 1000]);
    expect(result).toMatchObject({progressM: expect.closeTo(1000, 0), isOffCourse: true});
  });

  test('ends when a rerouted race rejoins the course further on', () => {
    const runner = createRunner(SQUARE_LOOP);
    runner.followCourse(0, 1000);
    runner.runStraight([0, 1000], [2000, 1000]);
    const result = runner.followCourse(5000, 5400);
    expect(result).toMatchObject({progressM: expect.closeTo(5400, 0), isOffCourse: false});
  });
});
