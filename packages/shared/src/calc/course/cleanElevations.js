import {listSegmentRanges} from '../track/pointList.js';
import {removeOutliersInSteps} from '../track/removeOutliers.js';

// Values beyond the lowest and highest land are "no data" markers, such as -32768 and 9999.
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;
const SPIKE_BASE_M = 25;
const SPIKE_SLOPE = 1;
// Exporters write 0 for an unknown elevation, so a smaller jump to or from 0 is already suspect.
const ZERO_SPIKE_SLOPE = 0.5;
const RESUMPTION_SPIKE_SLOPE = 0.5;
const MAX_EDGE_FILL_M = 100;

function listReliableIndexesInSteps(distancesM, elevationsM, {startIndex, endIndex}) {
  const indexes = [];
  for (let index = startIndex; index < endIndex; index++) {
    const elevationM = elevationsM[index] ?? NaN;
    if (elevationM > MIN_ELEVATION_M && elevationM < MAX_ELEVATION_M) indexes.push(index);
  }
  function isJump(fromIndex, toIndex) {
    const riseM = elevationsM[toIndex] - elevationsM[fromIndex];
    if (riseM < SPIKE_BASE_M && riseM > -SPIKE_BASE_M) return false;
    const slope = elevationsM[fromIndex] && elevationsM[toIndex] ? SPIKE_SLOPE : ZERO_SPIKE_SLOPE;
    return Math.abs(riseM) > SPIKE_BASE_M + slope * (distancesM[toIndex] - distancesM[fromIndex]);
  }
  return removeOutliersInSteps(indexes, {isJump, isPlaceholder: index => elevationsM[index] === 0});
}

/** A receiver's first elevation after a gap is a spike when the points on both sides agree against it. */
function isResumptionSpike(distancesM, elevationsM, beforeGapM, [firstIndex, secondIndex]) {
  const measureOffsetM = elevationM => Math.abs(elevationsM[firstIndex] - elevationM);
  const stepM = distancesM[secondIndex] - distancesM[firstIndex];
  return (
    Math.abs(elevationsM[secondIndex] - beforeGapM) < SPIKE_BASE_M &&
    measureOffsetM(beforeGapM) > SPIKE_BASE_M &&
    measureOffsetM(elevationsM[secondIndex]) >
      Math.max(SPIKE_BASE_M, RESUMPTION_SPIKE_SLOPE * stepM)
  );
}

/**
 * One elevation per point, with missing values and spikes replaced by interpolation over distance.
 * Returns null when fewer than two points have a usable elevation.
 */
export function* cleanElevationsInSteps({distancesM, elevationsM, segmentStarts}) {
  const cleanedM = [];
  let reliableCount = 0;

  function fillThrough(toIndex, elevationM) {
    const fromIndex = cleanedM.length - 1;
    const spanM = distancesM[toIndex] - distancesM[fromIndex];
    const slope = spanM > 0 ? (elevationM - cleanedM[fromIndex]) / spanM : 0;
    for (let index = fromIndex + 1; index <= toIndex; index++) {
      cleanedM[index] = elevationM - slope * (distancesM[toIndex] - distancesM[index]);
    }
  }

  // Near a segment's edge the segment's own value applies, so that a gap does not become a slope.
  function fillEdge(edgeIndex, reliableIndex) {
    if (Math.abs(distancesM[edgeIndex] - distancesM[reliableIndex]) <= MAX_EDGE_FILL_M) {
      fillThrough(edgeIndex, elevationsM[reliableIndex]);
    }
  }

  for (const range of listSegmentRanges(segmentStarts, distancesM.length)) {
    yield;
    const indexes = yield* listReliableIndexesInSteps(distancesM, elevationsM, range);
    if (indexes.length === 0) continue;
    if (isResumptionSpike(distancesM, elevationsM, cleanedM.at(-1), indexes)) indexes.shift();
    reliableCount += indexes.length;
    fillEdge(range.startIndex, indexes[0]);
    for (let listIndex = 0; listIndex < indexes.length; listIndex++) {
      const index = indexes[listIndex];
      if (index === cleanedM.length) cleanedM[index] = elevationsM[index];
      else fillThrough(index, elevationsM[index]);
    }
    fillEdge(range.endIndex - 1, indexes.at(-1));
  }
  if (reliableCount < 2) return null;
  fillThrough(distancesM.length - 1, cleanedM.at(-1));
  return cleanedM;
}
