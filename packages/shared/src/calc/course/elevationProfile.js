// An elevation profile is `{stepM, elevationsM, gaps}`: smoothed elevations at equal steps from the
// start to the finish. Each gap `{index, riseM}` is the jump between two segments before that sample.

const SAMPLE_STEP_M = 10;
const SMOOTHING_WINDOW_M = 100;
export const REVERSAL_M = 3;
// Bounds time and memory for a line of any length: beyond 2,000 km the step grows.
const MAX_STEP_COUNT = 200_000;

/** Resamples at equal steps, shifting each segment to continue at the level of the one before. */
function resampleLevelled({distancesM, elevationsM, segmentStarts}, stepM, stepCount) {
  const samplesM = [elevationsM[0]];
  const gaps = [];
  let sampleIndex = 1;
  let segmentIndex = 1;
  let shiftM = 0;
  for (let index = 1; index < distancesM.length; index++) {
    const riseM = elevationsM[index] - elevationsM[index - 1];
    const toM = distancesM[index];
    if (index === segmentStarts[segmentIndex]) {
      segmentIndex++;
      shiftM += riseM;
      if (riseM !== 0) gaps.push({index: sampleIndex, riseM});
    }
    for (; sampleIndex < stepCount && sampleIndex * stepM <= toM; sampleIndex++) {
      const remainingShare = (toM - sampleIndex * stepM) / (toM - distancesM[index - 1]);
      samplesM[sampleIndex] = elevationsM[index] - riseM * remainingShare - shiftM;
    }
  }
  samplesM[stepCount] = elevationsM.at(-1) - shiftM;
  return {samplesM, gaps};
}

/** Centred moving mean. The window narrows at both ends, which keeps a steady slope exact. */
export function computeMovingMean(values, radius) {
  const lastIndex = values.length - 1;
  const sums = new Float64Array(values.length + 1);
  for (let index = 0; index <= lastIndex; index++) sums[index + 1] = sums[index] + values[index];
  const means = [];
  for (let index = 0; index <= lastIndex; index++) {
    const isInner = index >= radius && index + radius <= lastIndex;
    const reach = isInner ? radius : Math.min(index, lastIndex - index);
    means[index] = (sums[index + reach + 1] - sums[index - reach]) / (2 * reach + 1);
  }
  return means;
}

function applyGaps(elevationsM, gaps, sign) {
  if (gaps.length === 0) return elevationsM;
  let gapIndex = 0;
  let shiftM = 0;
  return elevationsM.map((elevationM, index) => {
    while (gaps[gapIndex]?.index === index) shiftM += gaps[gapIndex++].riseM;
    return elevationM + sign * shiftM;
  });
}

/** `points` is `{distancesM, elevationsM, segmentStarts}`, with a positive length and no missing value. */
export function buildElevationProfile(points) {
  const distanceM = points.distancesM.at(-1);
  const stepCount = Math.min(MAX_STEP_COUNT, Math.max(1, Math.round(distanceM / SAMPLE_STEP_M)));
  const stepM = distanceM / stepCount;
  const {samplesM, gaps} = resampleLevelled(points, stepM, stepCount);
  const smoothedM = computeMovingMean(samplesM, Math.round(SMOOTHING_WINDOW_M / 2 / stepM));
  return {stepM, elevationsM: applyGaps(smoothedM, gaps, 1), gaps};
}

/** The profile's elevations without the jumps between segments: the basis of gain, loss and grade. */
export const getLevelledElevations = ({elevationsM, gaps = []}) => applyGaps(elevationsM, gaps, -1);

/** Indexes of the alternating minima and maxima of `values`, each at least `reversal` from the next. */
export function findTurningIndexes(values, reversal) {
  const turningIndexes = [];
  let lowIndex = 0;
  let highIndex = 0;
  let direction = 0;
  for (let index = 1; index < values.length; index++) {
    const value = values[index];
    if (value > values[highIndex]) highIndex = index;
    if (value < values[lowIndex]) lowIndex = index;
    if (direction <= 0 && value - values[lowIndex] >= reversal) {
      turningIndexes.push(lowIndex);
      highIndex = index;
      direction = 1;
    } else if (direction >= 0 && values[highIndex] - value >= reversal) {
      turningIndexes.push(highIndex);
      lowIndex = index;
      direction = -1;
    }
  }
  if (direction !== 0) turningIndexes.push(direction > 0 ? highIndex : lowIndex);
  return turningIndexes;
}

/** The whole climbs and descents of `levelledM`, each `{fromIndex, toIndex, riseM}`. */
export function listSlopes(levelledM) {
  const turningIndexes = findTurningIndexes(levelledM, REVERSAL_M);
  return turningIndexes.slice(1).map((toIndex, turnIndex) => {
    const fromIndex = turningIndexes[turnIndex];
    return {fromIndex, toIndex, riseM: levelledM[toIndex] - levelledM[fromIndex]};
  });
}

export function sumGainAndLoss(profile) {
  let gainM = 0;
  let lossM = 0;
  for (const {riseM} of listSlopes(getLevelledElevations(profile))) {
    if (riseM > 0) gainM += riseM;
    else lossM -= riseM;
  }
  return {elevGainM: Math.round(gainM), elevLossM: Math.round(lossM)};
}
