import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  buildTrack,
  computeTimeShare,
  createRaceProfile,
  interpolateSeries,
} from '@ridgepace/shared';
import {createRandom} from './random.js';

const STEP_M = 25;
const PACE_NOISE = {deviation: 0.06, correlationM: 250};
const POSITION_NOISE = {deviation: 4, correlationS: 120};

/** Returns a function that yields a first-order autoregressive series with the standard `deviation`. */
function createDrift(random, deviation, correlationStepCount) {
  const memory = Math.exp(-1 / correlationStepCount);
  let value = 0;
  return () => {
    const innovation = 2 * (random() + random() + random() - 1.5);
    return (value = memory * value + deviation * Math.sqrt(1 - memory ** 2) * innovation);
  };
}

function buildSchedule({profile, movingS, stops, getPaceFactor, random}) {
  const getPaceNoise = createDrift(random, PACE_NOISE.deviation, PACE_NOISE.correlationM / STEP_M);
  const schedule = {timesS: [0], distancesM: [0]};
  function appendStep(durationS, distanceM) {
    schedule.timesS.push(schedule.timesS.at(-1) + durationS);
    schedule.distancesM.push(distanceM);
  }
  let previousShare = 0;
  for (let fromM = 0; fromM < profile.distanceM; fromM += STEP_M) {
    const point = profile.getPointAt(fromM + STEP_M);
    const timeShare = computeTimeShare({effortShare: point.effortShare, finishS: movingS});
    const paceFactor = getPaceFactor(point) * (1 + getPaceNoise());
    appendStep(movingS * (timeShare - previousShare) * paceFactor, point.distanceM);
    previousShare = timeShare;
    for (const {distanceM, durationS} of stops) {
      if (distanceM > fromM && distanceM <= fromM + STEP_M) appendStep(durationS, point.distanceM);
    }
  }
  return schedule;
}

/**
 * The track of a runner who covers `course` in about `movingS` with the typical slowdown, and with pace
 * and GPS noise. `getPaceFactor(profilePoint)` scales the time at each point; each of `stops` is
 * `{distanceM, durationS}`.
 */
export function simulateRace({
  course,
  startMs,
  movingS,
  stops = [],
  getPaceFactor = () => 1,
  intervalS = 5,
  seed = 1,
}) {
  const random = createRandom(seed);
  const profile = createRaceProfile(course, course);
  const {timesS, distancesM} = buildSchedule({profile, movingS, stops, getPaceFactor, random});
  const [getNorthM, getEastM, getUpM] = Array.from({length: 3}, () =>
    createDrift(random, POSITION_NOISE.deviation, POSITION_NOISE.correlationS / intervalS),
  );
  const elapsedS = Math.round(timesS.at(-1));
  const points = {timesMs: [], lats: [], lons: [], elevationsM: []};
  for (let index = 0; index <= Math.ceil(elapsedS / intervalS); index++) {
    const timeS = Math.min(elapsedS, index * intervalS);
    const {lat, lon, elevationM} = profile.getPointAt(interpolateSeries(timesS, distancesM, timeS));
    points.timesMs.push(startMs + timeS * 1000);
    points.lats.push(lat + getNorthM() / METRES_PER_DEGREE);
    points.lons.push(lon + getEastM() / METRES_PER_DEGREE / Math.cos(lat * RADIANS_PER_DEGREE));
    points.elevationsM.push(elevationM + getUpM() / 2);
  }
  return {track: buildTrack(points), elapsedS};
}
