import {POINTS_PER_STEP} from '../core/index.js';

const MAX_OUTLIER_RUN_LENGTH = 3;

function* removeExcursionsInSteps(indexes, isJump, isPlaceholder) {
  const keptIndexes = indexes.slice(0, 1);
  let lastIndex = indexes[0];
  for (let listIndex = 1; listIndex < indexes.length; listIndex++) {
    if (isJump(lastIndex, indexes[listIndex])) {
      for (let next = listIndex + 1; next < indexes.length; next++) {
        if (isJump(indexes[next - 1], indexes[next]) && !isJump(lastIndex, indexes[next])) {
          listIndex = next;
          break;
        }
        if (next - listIndex >= MAX_OUTLIER_RUN_LENGTH && !isPlaceholder(indexes[next])) break;
      }
    }
    lastIndex = indexes[listIndex];
    keptIndexes.push(lastIndex);
    if (keptIndexes.length % POINTS_PER_STEP === 0) yield;
  }
  return keptIndexes;
}

/** Length of the run of outliers at one end. `getIndex(listIndex)` counts from that end. */
function countEdgeOutliers(count, getIndex, isJump, isPlaceholder) {
  let isPlaceholderRun = true;
  for (let runLength = 1; runLength < count - 1; runLength++) {
    const outerIndex = getIndex(runLength - 1);
    const innerIndex = getIndex(runLength);
    isPlaceholderRun &&= isPlaceholder(outerIndex);
    if (!isPlaceholderRun && (runLength > MAX_OUTLIER_RUN_LENGTH || runLength * 2 >= count)) break;
    if (isJump(outerIndex, innerIndex)) return runLength;
  }
  return 0;
}

/**
 * Returns `indexes` without the short runs that jump away from the series and back, or that a jump
 * separates from it at either end. `isJump(earlierIndex, laterIndex)` tells an impossible change, and
 * `isEdgeJump` one at an end. A run of values for which `isPlaceholder(index)` holds may have any length.
 */
export function* removeOutliersInSteps(
  indexes,
  {isJump, isEdgeJump = isJump, isPlaceholder = () => false},
) {
  const kept = yield* removeExcursionsInSteps(indexes, isJump, isPlaceholder);
  const leadingCount = countEdgeOutliers(
    kept.length,
    listIndex => kept[listIndex],
    isEdgeJump,
    isPlaceholder,
  );
  const trailingCount = countEdgeOutliers(
    kept.length - leadingCount,
    listIndex => kept.at(-1 - listIndex),
    (outerIndex, innerIndex) => isEdgeJump(innerIndex, outerIndex),
    isPlaceholder,
  );
  return kept.slice(leadingCount, kept.length - trailingCount);
}
