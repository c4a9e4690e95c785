import {formatDuration, formatDurationWithUnits, formatNumber} from '../formatters.js';
import {i18n} from '../index.js';
import {formatFinishTime} from '../racePlan/timeLabels.js';

/** Joins the sentences of each paragraph, and leaves out absent sentences and empty paragraphs. */
export const buildParagraphs = (...paragraphs) =>
  paragraphs.map(sentences => sentences.filter(Boolean).join(' ')).filter(Boolean);

/** "a, b and c". `conjunction` is 'and' or 'or'. */
export const joinWords = (words, conjunction) =>
  words.length === 1
    ? words[0]
    : i18n.t(`analysis.lists.${conjunction}`, {
        others: words.slice(0, -1).join(', '),
        last: words.at(-1),
      });

export const prefixSign = (value, text) =>
  Math.round(value) === 0 ? text : (value < 0 ? '−' : '+') + text;

/** "+12 min" or "−1 h 5 min". */
export const formatTimeDifference = differenceS =>
  prefixSign(differenceS, formatDurationWithUnits(differenceS));

/** Whether the times of an analysis include any stop. */
export const includesStops = ({stops, hasUntimedStops}) => hasUntimedStops || stops?.count > 0;

/** "2:50", or "2:59:59" for a goal that was typed with seconds. */
export const formatTargetTime = targetS =>
  targetS % 60 === 0 ? formatFinishTime(targetS) : formatDuration(targetS);

/** The size of a difference from a target. Beside a goal, seconds count: "1 min 31 s". */
export function formatTargetGap({targetKind, differenceS}) {
  const gapS = Math.round(Math.abs(differenceS));
  const isClose = targetKind === 'goal' && gapS > 60 && gapS < 600;
  const partsS = isClose ? [gapS - (gapS % 60), gapS % 60].filter(Boolean) : [gapS];
  return partsS.map(formatDurationWithUnits).join('\u00a0');
}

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
