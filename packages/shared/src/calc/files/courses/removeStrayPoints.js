import {METRES_PER_DEGREE} from '../../core/index.js';
import {
  clearNullIslandPositions,
  hasPosition,
  listSegmentIndexes,
  measureStepM,
  sampleSteps,
  selectSegmentsInSteps,
} from '../../track/pointList.js';
import {removeOutliersInSteps} from '../../track/removeOutliers.js';

// Planners draw a straight road as one step, so a jump is measured against the line's own long steps.
const LONG_STEP_QUANTILE = 0.9;
const JUMP_FACTOR = 10;
const MIN_JUMP_M = 300;
// At either end there is no way back to confirm that a point is stray.
const EDGE_JUMP_FACTOR = 3;
// In a short line, the two steps of a stray point must not pass for its long steps.
const STRAY_STEP_COUNT = 2;

/** A quick upper bound, which spares most lines the search for outliers. A missing position counts too. */
function mayHaveJump({lats, lons}, jumpM) {
  const squaredLimit = (jumpM / METRES_PER_DEGREE) ** 2;
  for (let index = 1; index < lats.length; index++) {
    const latStep = lats[index] - lats[index - 1];
    const lonStep = lons[index] - lons[index - 1];
    if (!(latStep * latStep + lonStep * lonStep <= squaredLimit)) return true;
  }
  return false;
}

/** `line` without the points that have no position or lie far off it, and without segments of one point. */
export function* removeStrayPointsInSteps(line) {
  clearNullIslandPositions(line);
  const stepsM = sampleSteps(line.lats.length, (from, to) => measureStepM(line, from, to) || NaN);
  const longIndex = Math.min(
    Math.floor(LONG_STEP_QUANTILE * stepsM.length),
    stepsM.length - 1 - STRAY_STEP_COUNT,
  );
  const longStepM = longIndex >= STRAY_STEP_COUNT ? stepsM[longIndex] : Infinity;
  const jumpM = Math.max(MIN_JUMP_M, JUMP_FACTOR * longStepM);
  yield;
  if (line.segmentStarts.length === 1 && !mayHaveJump(line, jumpM)) return line;

  const isJump = (from, to) => measureStepM(line, from, to) > jumpM;
  const isEdgeJump = (from, to) => measureStepM(line, from, to) > EDGE_JUMP_FACTOR * jumpM;
  const segments = [];
  for (const indexes of listSegmentIndexes(line)) {
    yield;
    const positioned = indexes.filter(index => hasPosition(line, index));
    const kept = yield* removeOutliersInSteps(positioned, {isJump, isEdgeJump});
    if (kept.length > 1) segments.push(kept);
  }
  return yield* selectSegmentsInSteps(line, segments);
}
