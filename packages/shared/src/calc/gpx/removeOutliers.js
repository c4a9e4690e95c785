import {POINTS_PER_STEP} from '../core/index.js';

const MAX_OUTLIER_RUN_LENGTH = 3;

function* removeExcursionsInSteps(indexes, isJump, isPlaceholder) {
  const keptIndexes = indexes.slice(0, 1);
  let lastIndex = indexes[0];
  for (let position = 1; position < indexes.length; position++) {
    if (isJump(lastIndex, indexes[position])) {
      for (let next = position + 1; next < indexes.length; next++) {
        if (isJump(indexes[next - 1], indexes[next]) && !isJump(lastIndex, indexes[next])) {
          position = next;
          break;
        }
        if (next - position >= MAX_OUTLIER_RUN_LENGTH && !isPlaceholder(indexes[next])) break;
      }
    }
    lastIndex = indexes[position];
    keptIndexes.push(lastIndex);
    if (keptIndexes.length % POINTS_PER_STEP === 0) yield position / indexes.length;
  }
  return keptIndexes;
}

/** Length of the run of outliers at one end. `getIndex(position)` counts from that end. */
function countEdgeOutliers(count, getIndex, isJump, isPlaceholder) {
  let isPlaceholderRun = true;
  for (let runLength = 1; runLength < count - 1; runLength++) {
    const outerIndex = getIndex(runLength - 1);
    const innerIndex = getIndex(runLength);
    isPlaceholderRun &&= isPlaceholder(outerIndex);
    if (!isPlaceholderRun && (runLength > MAX_OUTLIER_RUN_LENGTH || runLength * 2 >= count)) break;
    if (isJump(Math.min(outerIndex, innerIndex), Math.max(outerIndex, innerIndex)))
      return runLength;
  }
  return 0;
}

/**
 * Returns `indexes` without the short runs that jump away from the series and back, or that a jump
 * separates from it at either end. `isJump(earlierIndex, laterIndex)` tells an impossible change.
 * A run of values for which `isPlaceholder(index)` holds may have any length.
 */
export function* removeOutliersInSteps(indexes, isJump, isPlaceholder = () => false) {
  const kept = yield* removeExcursionsInSteps(indexes, isJump, isPlaceholder);
  const countOutliers = (count, getIndex) =>
    countEdgeOutliers(count, getIndex, isJump, isPlaceholder);
  const leadingCount = countOutliers(kept.length, position => kept[position]);
  const trailingCount = countOutliers(kept.length - leadingCount, position =>
    kept.at(-1 - position),
  );
  return kept.slice(leadingCount, kept.length - trailingCount);
}
