import {sumBy} from '../core/index.js';
import {allowForGrades, computeExpectedS, sumSegments} from './baseline.js';
import {MIN_FUELLED_DURATION_S} from './conditions.js';

const STRETCH_LENGTH_M = 5000;
const MIN_STRETCH_COUNT = 5;
const MIN_MOVING_SHARE = 0.8;
// Legs rarely end at a quarter, so one may have this share of the effort more or less.
const QUARTER_TOLERANCE = 0.14;
const COLLAPSE_MIN_RATIO = 1.25;

function measureQuarter(segments, quarterIndex) {
  const totalEffortKm = sumBy(segments, segment => segment.effortKm);
  let reachedKm = 0;
  const quarter = segments.filter(({effortKm}) => {
    reachedKm += effortKm;
    return Math.floor((4 * (reachedKm - effortKm / 2)) / totalEffortKm) === quarterIndex;
  });
  const {movingS, baselineS, effortKm} = sumSegments(quarter);
  if (Math.abs(effortKm / totalEffortKm - 0.25) > QUARTER_TOLERANCE) return null;
  return {
    fromM: quarter[0].toM - quarter[0].distanceM,
    toM: quarter.at(-1).toM,
    elapsedS: quarter.at(-1).elapsedS,
    paceSPerKm: movingS / effortKm,
    ratio: movingS / baselineS,
  };
}

/** The shortest window of about `lengthM` up to each segment, with its totals, if it was recorded in motion. */
function listStretches(segments, lengthM) {
  const sums = [{movingS: 0, baselineS: 0, effortKm: 0, movedM: 0, toM: 0, elapsedS: 0}];
  const stretches = [];
  let fromIndex = 0;
  for (const {durationsS, shares, baselineS, effortKm, distanceM, toM, elapsedS} of segments) {
    const last = sums.at(-1);
    const to = {
      movingS: last.movingS + durationsS.moving,
      baselineS: last.baselineS + baselineS,
      effortKm: last.effortKm + effortKm * shares.moving,
      movedM: last.movedM + distanceM * shares.moving,
      toM,
      elapsedS,
    };
    sums.push(to);
    const lastFromM = toM - 0.99 * lengthM;
    while (sums[fromIndex + 1].toM <= lastFromM) fromIndex++;
    const from = sums[fromIndex];
    if (lastFromM < 0 || to.movedM - from.movedM < MIN_MOVING_SHARE * (toM - from.toM)) continue;
    stretches.push({
      fromM: from.toM,
      toM,
      startS: from.elapsedS,
      movingS: to.movingS - from.movingS,
      baselineS: to.baselineS - from.baselineS,
      paceSPerKm: (to.movingS - from.movingS) / (to.effortKm - from.effortKm),
    });
  }
  return stretches;
}

export const findMaximumBy = (items, getValue) =>
  items.reduce((best, item) => (best && getValue(best) >= getValue(item) ? best : item), null);

/**
 * Moving pace overall, of the first and last quarter by effort, and of the extreme stretches; all but the
 * first may be null. Paces are per effort km, or per km when `isLevel`.
 */
export function measurePacing(effortSegments, isLevel) {
  const segments = isLevel
    ? effortSegments.map(segment => ({...segment, effortKm: segment.distanceM / 1000}))
    : effortSegments;
  const stretches = listStretches(
    segments,
    Math.min(STRETCH_LENGTH_M, segments.at(-1).toM / MIN_STRETCH_COUNT),
  );
  const {movingS, effortKm} = sumSegments(segments);
  return {
    isLevel,
    paceSPerKm: movingS / effortKm,
    firstQuarter: measureQuarter(segments, 0),
    lastQuarter: measureQuarter(segments, 3),
    fastestStretch: findMaximumBy(stretches, stretch => -stretch.paceSPerKm),
    slowestStretch: findMaximumBy(stretches, stretch => stretch.paceSPerKm),
  };
}

/** The worst 5 km after 90 minutes, if it took at least 25% longer than the same grades did elsewhere. */
export function findCollapse(baselineSegments) {
  if (baselineSegments.at(-1).toM < 2 * STRETCH_LENGTH_M) return null;
  const segments = allowForGrades(baselineSegments);
  const whole = sumSegments(segments);
  const getRatio = stretch => stretch.movingS / computeExpectedS(stretch, whole);
  const stretch = findMaximumBy(
    listStretches(segments, STRETCH_LENGTH_M).filter(
      ({startS}) => startS >= MIN_FUELLED_DURATION_S,
    ),
    getRatio,
  );
  const ratio = stretch && getRatio(stretch);
  if (!(ratio >= COLLAPSE_MIN_RATIO && ratio < Infinity)) return null;
  const {fromM, toM, movingS} = stretch;
  return {fromM, toM, ratio, excessS: movingS - movingS / ratio};
}
