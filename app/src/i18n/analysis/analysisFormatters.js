import {formatDuration, formatDurationWithUnits, formatNumber} from '../formatters.js';

export const prefixSign = (value, text) =>
  Math.round(value) === 0 ? text : (value < 0 ? '−' : '+') + text;

/** "+12 min" or "−1 h 5 min". */
export const formatTimeDifference = differenceS =>
  prefixSign(differenceS, formatDurationWithUnits(differenceS));

/** "+12:05". */
export const formatExactDifference = differenceS =>
  prefixSign(differenceS, formatDuration(Math.abs(differenceS)));

/** The whole percent by which `ratio` differs from 1, without a sign. */
export const formatDeviationPct = ratio => formatNumber(Math.abs(ratio - 1) * 100);

/** 'faster', 'slower' or 'level', for a `ratio` of times. */
export function classifyTimeRatio(ratio, tolerance = 0.005) {
  if (Math.abs(ratio - 1) < tolerance) return 'level';
  return ratio < 1 ? 'faster' : 'slower';
}

/** The colour token of a time difference. */
export function getDifferenceColor(differenceS) {
  if (Math.round(differenceS) === 0) return 'textMuted';
  return differenceS < 0 ? 'accent' : 'warning';
}
