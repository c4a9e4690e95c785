import {computeExpectedS, sumSegments} from './baseline.js';

const STRETCH_LENGTH_M = 5000;
const MIN_STRETCH_COUNT = 5;
const MIN_MOVING_SHARE = 0.8;
const FADE_MARGIN = 0.08;
const MAX_HALFWAY_GAP_SHARE = 0.05;
const COLLAPSE_MIN_RATIO = 1.25;
const COLLAPSE_MIN_ELAPSED_S = 90 * 60;

export const isUnrecorded = segment => segment.shares.gap > 0.5;

function measureQuarter(segments, quarterIndex) {
  const coveredShare = segments.at(-1).effortShare;
  const quarter = segments.filter(
    segment => Math.ceil((4 * segment.effortShare) / coveredShare) === quarterIndex + 1,
  );
  const {movingS, baselineS, effortKm, distanceM} = sumSegments(quarter);
  if (!(distanceM > (quarter.length * segments[0].distanceM) / 2)) return null;
  return {paceSPerKm: movingS / effortKm, ratio: movingS / baselineS};
}

/** Every window of `segmentCount` segments that was recorded in motion, with its totals. */
function listStretches(segments, segmentCount) {
  const sums = [{movingS: 0, baselineS: 0, effortKm: 0, movingShare: 0, toM: 0, elapsedS: 0}];
  const stretches = [];
  segments.forEach(({durationsS, shares, baselineS, effortKm, toM, elapsedS}, index) => {
    const to = {
      movingS: sums[index].movingS + durationsS.moving,
      baselineS: sums[index].baselineS + baselineS,
      effortKm: sums[index].effortKm + effortKm * shares.moving,
      movingShare: sums[index].movingShare + shares.moving,
      toM,
      elapsedS,
    };
    sums.push(to);
    if (index + 1 < segmentCount) return;
    const from = sums[index + 1 - segmentCount];
    if (to.movingShare - from.movingShare < MIN_MOVING_SHARE * segmentCount) return;
    stretches.push({
      fromM: from.toM,
      toM,
      startS: from.elapsedS,
      movingS: to.movingS - from.movingS,
      baselineS: to.baselineS - from.baselineS,
      paceSPerKm: (to.movingS - from.movingS) / (to.effortKm - from.effortKm),
    });
  });
  return stretches;
}

const findMaximumBy = (items, getValue) =>
  items.reduce((best, item) => (best && getValue(best) >= getValue(item) ? best : item), null);

const countStretchSegments = segments => Math.round(STRETCH_LENGTH_M / segments[0].distanceM);

/**
 * Moving pace of the first and last quarter by effort, and of the extreme stretches; each may be null.
 * Paces are per effort km, or per km when `isLevel`.
 */
export function measurePacing(effortSegments, isLevel) {
  const segments = isLevel
    ? effortSegments.map(segment => ({...segment, effortKm: segment.distanceM / 1000}))
    : effortSegments;
  const stretches = listStretches(
    segments,
    Math.min(countStretchSegments(segments), Math.floor(segments.length / MIN_STRETCH_COUNT)),
  );
  return {
    isLevel,
    firstQuarter: measureQuarter(segments, 0),
    lastQuarter: measureQuarter(segments, 3),
    fastestStretch: findMaximumBy(stretches, stretch => -stretch.paceSPerKm),
    slowestStretch: findMaximumBy(stretches, stretch => stretch.paceSPerKm),
  };
}

/** The worst 5 km after 90 minutes, if it took at least 25% longer than the rest of the race implies. */
export function findCollapse(segments) {
  const segmentCount = countStretchSegments(segments);
  if (segments.length < 2 * segmentCount) return null;
  const whole = sumSegments(segments);
  const getRatio = stretch => stretch.movingS / computeExpectedS(stretch, whole);
  const stretch = findMaximumBy(
    listStretches(segments, segmentCount).filter(({startS}) => startS >= COLLAPSE_MIN_ELAPSED_S),
    getRatio,
  );
  const ratio = stretch && getRatio(stretch);
  if (!(ratio >= COLLAPSE_MIN_RATIO)) return null;
  const {fromM, toM, movingS} = stretch;
  return {fromM, toM, ratio, excessS: movingS - movingS / ratio};
}

function countSurroundingGapSegments(segments, index) {
  const isRecorded = segment => !isUnrecorded(segment);
  const nextOffset = segments.slice(index).findIndex(isRecorded);
  const previousIndex = segments.slice(0, index + 1).findLastIndex(isRecorded);
  return nextOffset < 0 ? segments.length : index + nextOffset - previousIndex;
}

/** 'heavy', 'typical' or 'light', against the usual slowdown for the duration. */
function classifyFade(ratio, expectedRatio) {
  if (ratio > expectedRatio + FADE_MARGIN) return 'heavy';
  return ratio < expectedRatio - FADE_MARGIN / 2 ? 'light' : 'typical';
}

/** Elapsed time of the two halves by effort. Returns null when a long gap hides the halfway time. */
export function measureFade(segments, unallocatedS) {
  const last = segments.at(-1);
  const index = segments.findIndex(segment => segment.effortShare >= last.effortShare / 2);
  const gapCount = countSurroundingGapSegments(segments, index);
  if (index === 0 || gapCount > MAX_HALFWAY_GAP_SHARE * segments.length) return null;

  const [from, to] = [segments[index - 1], segments[index]];
  const share = (last.effortShare / 2 - from.effortShare) / (to.effortShare - from.effortShare);
  const interpolateField = name => from[name] + share * (to[name] - from[name]);
  const firstHalfS = interpolateField('elapsedS') - unallocatedS;
  const secondHalfS = last.elapsedS - interpolateField('elapsedS');
  const expectedRatio = last.baselineElapsedS / interpolateField('baselineElapsedS') - 1;
  return {
    halfwayM: interpolateField('toM'),
    firstHalfS,
    secondHalfS,
    ratio: secondHalfS / firstHalfS,
    expectedRatio,
    level: classifyFade(secondHalfS / firstHalfS, expectedRatio),
    excessS: secondHalfS - firstHalfS * expectedRatio,
  };
}
