// The baseline is the runner's own time, distributed as races of that duration are typically paced.
// Comparing with it shows where the time went, whatever the target was.
import {createTimeCurve, solveFinishS} from '../arrivals/timeShare.js';

// A smaller part of the race, or of the rest, is too little to compare.
const MIN_COMPARED_SHARE = 0.05;
const GRADE_BOUNDS = [-0.2, -0.12, -0.05, 0.05, 0.12, 0.2];

export const isUnrecorded = segment => segment.shares.gap > 0.5;

/** Returns `getBaselineS(effortShare)`, the time from the start line. */
export function createBaselineCurve(segments, startDelayS) {
  const {effortShare, elapsedS} = segments.at(-1);
  return createTimeCurve(solveFinishS({effortShare, elapsedS: elapsedS - startDelayS}));
}

/** Copies of `segments` with `baselineElapsedS` at the end of each, and `baselineS`, its part of the moving time. */
export function addBaseline(segments, startDelayS) {
  const getBaselineS = createBaselineCurve(segments, startDelayS);
  let previousS = 0;
  const extended = segments.map(segment => {
    const baselineElapsedS = getBaselineS(segment.effortShare);
    const baselineS = (baselineElapsedS - previousS) * segment.shares.moving;
    previousS = baselineElapsedS;
    return {...segment, baselineElapsedS, baselineS};
  });
  const {movingS, baselineS} = sumSegments(extended);
  for (const segment of extended) segment.baselineS *= movingS / baselineS;
  return extended;
}

/** Totals of the parts of `segments` that were recorded in motion. */
export function sumSegments(segments) {
  const totals = {movingS: 0, baselineS: 0, distanceM: 0, effortKm: 0, riseM: 0};
  for (const {durationsS, shares, baselineS, distanceM, effortKm, riseM} of segments) {
    totals.movingS += durationsS.moving;
    totals.baselineS += baselineS;
    totals.distanceM += distanceM * shares.moving;
    totals.effortKm += effortKm * shares.moving;
    totals.riseM += riseM * shares.moving;
  }
  return totals;
}

/** Scales the baseline to the runner's own pace on each grade, so that what remains is not the terrain's doing. */
export function allowForGrades(segments) {
  const getGradeIndex = ({riseM, distanceM}) =>
    GRADE_BOUNDS.findLastIndex(bound => riseM >= bound * distanceM) + 1;
  const groups = Array.from({length: GRADE_BOUNDS.length + 1}, () => []);
  for (const segment of segments) groups[getGradeIndex(segment)].push(segment);
  const ratios = groups
    .map(sumSegments)
    .map(({movingS, baselineS}) => baselineS && movingS / baselineS);
  return segments.map(segment => ({
    ...segment,
    baselineS: segment.baselineS * ratios[getGradeIndex(segment)],
  }));
}

/**
 * Compares the totals `part` with the rest of the totals `whole`. A `ratio` of 1.1 means 10% more time
 * against the baseline than elsewhere; it is null when either side is too small.
 */
export function compareWithRest(part, whole) {
  const share = part.baselineS / whole.baselineS;
  if (Math.min(share, 1 - share) < MIN_COMPARED_SHARE) return {ratio: null, excessS: 0};
  const expectedS = computeExpectedS(part, whole);
  return {ratio: part.movingS / expectedS, excessS: part.movingS - expectedS};
}

/** The moving time of `part` at the pace, against the baseline, of the rest of `whole`. */
export function computeExpectedS(part, whole) {
  return (part.baselineS * (whole.movingS - part.movingS)) / (whole.baselineS - part.baselineS);
}
