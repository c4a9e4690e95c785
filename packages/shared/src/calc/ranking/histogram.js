import {clampNumber} from '../core/math.js';

const MAX_BIN_COUNT = 20;
const BIN_WIDTHS_MINUTES = [1, 2, 5, 10, 15, 20, 30, 60, 120, 180, 360, 720, 1440, 2880];

/** The narrowest round bins, at most MAX_BIN_COUNT, that cover `lowS` to `highS`. */
export function planHistogram(lowS, highS) {
  const countBins = widthS => Math.floor(highS / widthS) - Math.floor(lowS / widthS) + 1;
  const binWidthS =
    60 * BIN_WIDTHS_MINUTES.find(minutes => countBins(minutes * 60) <= MAX_BIN_COUNT);
  return {fromS: lowS - (lowS % binWidthS), binWidthS, binCount: countBins(binWidthS)};
}

/** The index of the bin that counts `timeS`. A time outside the histogram is in the first or last bin. */
export function findHistogramBinIndex({fromS, binWidthS, counts}, timeS) {
  return clampNumber(Math.floor((timeS - fromS) / binWidthS), 0, counts.length - 1);
}
