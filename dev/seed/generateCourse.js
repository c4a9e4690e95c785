import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  buildCourse,
  interpolateSeries,
} from '@ridgepace/shared';
import {createRandom} from './random.js';

const CHAMONIX = {lat: 45.9237, lon: 6.8694, elevationM: 1035};
const OUTLINE_STEP_COUNT = 1500;
const GAIN_PER_CLIMB_M = 750;
const WAYPOINT_NAMES = [
  'Larch Refuge',
  'Ibex Pass',
  'Blue Lake',
  'Old Sawmill',
  'Glacier View',
  'High Pasture',
  'Stone Bridge',
  'Chapel Spring',
];

/** A smooth function with period 1, whose harmonics fall off as `1 / frequency`. */
function createNoise(random, frequencies) {
  const waves = frequencies.map(frequency => ({frequency, phase: random(), gain: 0.5 + random()}));
  return share =>
    waves.reduce(
      (sum, {frequency, phase, gain}) =>
        sum + (gain / frequency) * Math.sin(2 * Math.PI * (frequency * share + phase)),
      0,
    );
}

/** Returns `share → {x, y}` on a curve of length 1 that starts at the origin and never crosses itself. */
function createOutline(random, isLoop) {
  const getNoise = createNoise(random, [2, 3, 5, 8, 13, 21, 34]);
  const xs = [];
  const ys = [];
  const lengths = [];
  for (let index = 0; index <= OUTLINE_STEP_COUNT; index++) {
    const share = index / OUTLINE_STEP_COUNT;
    const radius = Math.exp(0.32 * getNoise(share));
    xs.push(isLoop ? -1.7 * radius * Math.cos(2 * Math.PI * share) : share);
    ys.push(isLoop ? radius * Math.sin(2 * Math.PI * share) : 0.2 * share + 0.08 * getNoise(share));
    lengths.push(
      index &&
        lengths[index - 1] + Math.hypot(xs[index] - xs[index - 1], ys[index] - ys[index - 1]),
    );
  }
  const length = lengths.at(-1);
  const getOffset = (values, share) =>
    (interpolateSeries(lengths, values, share * length) - values[0]) / length;
  return share => ({x: getOffset(xs, share), y: getOffset(ys, share)});
}

/** Returns `share → height` with `climbCount` summits, and 0 at both ends. */
function createRelief(random, climbCount) {
  const getNoise = createNoise(
    random,
    [3, 5, 8].map(frequency => frequency * climbCount),
  );
  const heights = [0];
  const positions = [0];
  for (let index = 1; index <= 2 * climbCount; index++) {
    const valleyHeight = index === 2 * climbCount ? 0 : 0.05 + 0.3 * random();
    heights.push(index % 2 ? 0.55 + 0.45 * random() : valleyHeight);
    const rise = Math.abs(heights[index] - heights[index - 1]);
    positions.push(positions[index - 1] + rise * (0.7 + 0.6 * random()));
  }
  return share =>
    interpolateSeries(positions, heights, share * positions.at(-1)) +
    0.06 * climbCount * getNoise(share) * Math.sin(Math.PI * share);
}

/**
 * A deterministic course with the given totals. `shape` is 'loop', 'outAndBack' or 'pointToPoint'; the
 * first two repeat `lapCount` times. The waypoints are spread evenly over the distinct part of the line.
 */
export function generateCourse({
  distanceM = 50_000,
  elevGainM = 3000,
  shape = 'loop',
  lapCount = 1,
  waypointCount = 0,
  seed = 1,
  start = CHAMONIX,
} = {}) {
  const random = createRandom(seed);
  const legCount = {loop: lapCount, outAndBack: 2 * lapCount, pointToPoint: 1}[shape];
  const legStepCount = Math.max(20, Math.round(distanceM / legCount / 20));
  const getOffset = createOutline(random, shape === 'loop');
  const climbCount = Math.max(1, Math.round(elevGainM / legCount / GAIN_PER_CLIMB_M));
  const getHeight = createRelief(random, climbCount);
  const shares = Array.from({length: legCount * legStepCount + 1}, (_, index) => {
    const legIndex = Math.min(legCount - 1, Math.floor(index / legStepCount));
    const share = index / legStepCount - legIndex;
    return shape === 'outAndBack' && legIndex % 2 ? 1 - share : share;
  });
  const offsets = shares.map(getOffset);
  const heights = shares.map(getHeight);
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos(start.lat * RADIANS_PER_DEGREE);

  function buildScaledCourse(legLengthM, heightM) {
    const getLat = ({y}) => start.lat + (y * legLengthM) / METRES_PER_DEGREE;
    const getLon = ({x}) => start.lon + (x * legLengthM) / metresPerLonDegree;
    return buildCourse({
      lats: offsets.map(getLat),
      lons: offsets.map(getLon),
      elevationsM: heights.map(height => (start.elevationM ?? 0) + height * heightM),
      waypoints: Array.from({length: waypointCount}, (_, index) => {
        const offset = getOffset((index + 1) / (waypointCount + 1));
        const name = WAYPOINT_NAMES[index] ?? `Aid station ${index + 1}`;
        return {name, type: 'Aid station', lat: getLat(offset), lon: getLon(offset)};
      }),
    });
  }

  // Sampling and smoothing shorten the line and lower the summits; two corrections remove the error.
  let legLengthM = distanceM / legCount;
  let heightM = elevGainM / legCount / climbCount;
  let course = buildScaledCourse(legLengthM, heightM);
  for (let correctionIndex = 0; correctionIndex < 2; correctionIndex++) {
    legLengthM *= distanceM / course.distanceM;
    heightM *= course.elevGainM > 0 ? elevGainM / course.elevGainM : 1;
    course = buildScaledCourse(legLengthM, heightM);
  }
  return course;
}
