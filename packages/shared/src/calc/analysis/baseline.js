// The baseline is the runner's own time, distributed as races of that duration are typically paced.
// Comparing with it shows where the time went, whatever the prediction was.
import {computeEffortKm, sumBy} from '../core/index.js';
import {projectFinishTime} from '../live/index.js';
import {computeTimeShare} from '../arrivals/index.js';

// A smaller part of the race, or of the rest, is too little to compare.
const MIN_COMPARED_SHARE = 0.05;

/**
 * Adds to each segment the cumulative `effortShare` of the race and `baselineElapsedS` at its end, and
 * `baselineS`, its part of the total moving time.
 */
export function addBaseline(race, segments) {
  const raceEffortKm = computeEffortKm(race);
  const coveredShare = sumBy(segments, segment => segment.effortKm) / raceEffortKm;
  const finishS = projectFinishTime({
    elapsedS: segments.at(-1).elapsedS,
    effortShare: coveredShare,
  });
  let effortShare = 0;
  let previousS = 0;
  const extended = segments.map(segment => {
    effortShare += segment.effortKm / raceEffortKm;
    const baselineElapsedS = finishS * computeTimeShare({effortShare, finishS});
    const baselineS = (baselineElapsedS - previousS) * segment.shares.moving;
    previousS = baselineElapsedS;
    return {...segment, effortShare, baselineElapsedS, baselineS};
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
