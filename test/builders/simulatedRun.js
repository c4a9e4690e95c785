import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  buildCourse,
  buildLine,
  createRaceProfile,
} from '@ridgepace/shared';
import {createRandom} from '../../dev/seed/random.js';

const INTERVAL_S = 5;

/** An autoregressive series, sampled every INTERVAL_S, with standard deviation `deviation`. */
function createCorrelatedNoise(random, deviation, timeConstantS) {
  const correlation = Math.exp(-INTERVAL_S / timeConstantS);
  const scale = 2 * deviation * Math.sqrt(1 - correlation ** 2);
  let value = 0;
  return () => (value = value * correlation + scale * (random() + random() + random() - 1.5));
}

/**
 * Fixes of a run along `course` from time 0, each with its true distance `actualM`. The speed falls
 * with the grade and by a fifth over the race, and varies by 6%. The GPS error drifts over a minute.
 */
export function simulateRun(course, {speedMPerS = 3, noiseM = 8, seed = 1, toM = Infinity} = {}) {
  const {getPointAt} = createRaceProfile(course, course);
  const random = createRandom(seed);
  const [getNorthM, getEastM] = [0, 1].map(() => createCorrelatedNoise(random, noiseM, 60));
  const getSpeedNoise = createCorrelatedNoise(random, 0.06, 600);
  const fixes = [];
  for (let actualM = 0; actualM < Math.min(toM, course.distanceM);) {
    const {lat, lon, elevationM, gradePct} = getPointAt(actualM);
    fixes.push({
      lat: lat + getNorthM() / METRES_PER_DEGREE,
      lon: lon + getEastM() / METRES_PER_DEGREE / Math.cos(lat * RADIANS_PER_DEGREE),
      elevationM,
      timeMs: fixes.length * INTERVAL_S * 1000,
      actualM,
    });
    const gradeFactor = 1 + (gradePct > 0 ? 0.085 : -0.015) * gradePct;
    const fatigueFactor = 1 - (0.2 * actualM) / course.distanceM;
    actualM += (INTERVAL_S * speedMPerS * fatigueFactor * (1 + getSpeedNoise())) / gradeFactor;
  }
  return fixes;
}

/** `course` as a file made from a recording of it, so that no two laps coincide. */
export function buildRecordedCourse(course, options) {
  const fixes = simulateRun(course, options);
  return buildCourse({...buildLine(fixes), elevationsM: fixes.map(fix => fix.elevationM)});
}
