import {describe, expect, it} from 'vitest';
import {generateCourse} from '../../../../../dev/seed/generateCourse.js';
import {createRandom} from '../../../../../dev/seed/random.js';
import {simulateRace} from '../../../../../dev/seed/simulateRace.js';
import {buildRace} from '../../../../../test/builders/records.js';
import {planStart} from '../../../../../test/builders/startPlan.js';
import {analyzeRace, getRaceStartMs, measureSplits, sumBy} from '../../index.js';

const CASE_COUNT = Number(process.env.PLANTED_CASE_COUNT ?? 40);
const MIN_DETECTION_RATE = 0.95;

// Each cause maps a severity from 0 to 1 to options of `simulateRace`.
const CAUSES = {
  fastStart: severity => ({
    getPaceFactor: point => 1 + (0.24 + 0.16 * severity) * (point.effortShare - 0.5),
  }),
  climbing: severity => ({
    getPaceFactor: point => (point.gradePct >= 5 ? 1.14 + 0.16 * severity : 1),
  }),
  descending: severity => ({
    getPaceFactor: point => (point.gradePct <= -5 ? 1.14 + 0.16 * severity : 1),
  }),
  stops: severity => ({stopShareOfUsual: 2 + severity, minStoppedS: 600}),
};

const scenarios = Array.from({length: CASE_COUNT}, (_, index) => {
  const random = createRandom(index + 1);
  const distanceM = 25_000 + 55_000 * random();
  const course = generateCourse({
    distanceM,
    elevGainM: distanceM * (0.04 + 0.03 * random()),
    shape: ['loop', 'outAndBack', 'pointToPoint'][index % 3],
    seed: index + 1,
  });
  const {elevGainM, elevLossM} = course;
  const type = distanceM > 50_000 ? 'ultra' : 'trail';
  return {
    course,
    race: buildRace({distanceM, elevGainM, elevLossM, type}),
    hasCourse: index % 4 !== 0,
    movingS: (distanceM / 1000 + elevGainM / 80) * (260 + 180 * random()),
    severity: random(),
    seed: 1000 + index,
  };
});

function analyzeScenario({race, course, hasCourse, movingS, seed}, cause) {
  const {stopShareOfUsual = 1, minStoppedS = 0, getPaceFactor} = cause;
  const stoppedS = Math.max(minStoppedS, movingS * 0.002 * (movingS / 3600) * stopShareOfUsual);
  const {track, elapsedS} = simulateRace({
    course,
    startMs: getRaceStartMs(race),
    movingS,
    stops: [0.2, 0.4, 0.62, 0.8].map(share => ({
      distanceM: share * race.distanceM,
      durationS: stoppedS / 4,
    })),
    getPaceFactor,
    intervalS: 15,
    seed,
  });
  const inputs = {race, result: {finishS: elapsedS}, course: hasCourse ? course : null};
  const goalS = Math.round(0.9 * movingS);
  const analysis = analyzeRace({
    ...inputs,
    splits: measureSplits({...inputs, track}),
    startPlan: planStart({...inputs, goalS}),
  });
  const sumCategories = field => sumBy(analysis.timeCategories, category => category[field]);
  expect(Math.abs(sumCategories('differenceS') - (elapsedS - goalS))).toBeLessThan(1);
  expect(Math.abs(sumCategories('actualS') - elapsedS)).toBeLessThan(1);
  expect([2, 3, 4]).toContain(analysis.advice.length);
  return analysis;
}

describe('races with pace and GPS noise, whose time categories sum to the total difference', () => {
  it.each(Object.keys(CAUSES))('names the planted cause %s first', code => {
    const firstCodes = scenarios.map(
      scenario => analyzeScenario(scenario, CAUSES[code](scenario.severity)).advice[0].code,
    );
    const detectionRate = firstCodes.filter(firstCode => firstCode === code).length / CASE_COUNT;
    if (process.env.PLANTED_CASE_COUNT) console.log(`${code}: ${detectionRate}`);
    expect(detectionRate).toBeGreaterThanOrEqual(MIN_DETECTION_RATE);
  });

  it('names no limiter in an evenly run race', () => {
    expect(scenarios.flatMap(scenario => analyzeScenario(scenario, {}).limiters)).toEqual([]);
  });
});
