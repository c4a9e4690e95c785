import {computeMedian, roundScheduleMs} from '../core/index.js';

const STATUSES_BY_SEVERITY = ['missed', 'atRisk', 'clear'];

/** Each term is rounded as it is displayed, so the margin equals the difference of the displayed times. */
export const computeCutoffMarginS = ({cutoffMs, arrivalMs, stopS}) =>
  (roundScheduleMs(cutoffMs) - roundScheduleMs(arrivalMs) - roundScheduleMs(stopS * 1000)) / 1000;

/**
 * The cut-offs that cannot be right, as `{index, code}` with the code 'beforeStart', 'tooLate' (after a
 * later station's) or 'tooEarly'. `stations` are `{distanceM, cutoffS}` in course order. Of two that
 * contradict each other, the one whose pace is less like the others' is at fault.
 */
export function findCutoffFaults(stations) {
  const faults = [];
  const timed = [];
  stations.forEach(({distanceM, cutoffS}, index) => {
    if (cutoffS === null) return;
    if (cutoffS > 0) timed.push({index, cutoffS, logPace: Math.log(cutoffS / distanceM)});
    else faults.push({index, code: 'beforeStart'});
  });
  const medianLogPace = computeMedian(timed.map(station => station.logPace));
  const getDeviation = station => Math.abs(station.logPace - medianLogPace);
  const accepted = [];
  for (const station of timed) {
    const isContradicted = () => accepted.at(-1)?.cutoffS > station.cutoffS;
    while (
      isContradicted() &&
      (timed.length === 2 || getDeviation(accepted.at(-1)) >= getDeviation(station))
    ) {
      faults.push({index: accepted.pop().index, code: 'tooLate'});
    }
    if (isContradicted()) faults.push({index: station.index, code: 'tooEarly'});
    else accepted.push(station);
  }
  return faults.sort((left, right) => left.index - right.index);
}

/**
 * Margins of a leg's cut-off, or null without one. They count to the departure, because most races
 * close the exit of an aid station. 'atRisk' is a cut-off missed only at the slow end of the range.
 * One with a `fault` from `findCutoffFaults` is 'suspect', and its margins mean nothing.
 */
export function assessCutoff(leg, latestLeg, fault = null) {
  const {cutoffS} = leg;
  if (cutoffS === null) return null;
  const [marginS, slowMarginS] = [leg, latestLeg].map(({arrivalS, departureS}) =>
    computeCutoffMarginS({
      cutoffMs: cutoffS * 1000,
      arrivalMs: arrivalS * 1000,
      stopS: departureS - arrivalS,
    }),
  );
  const status = marginS < 0 ? 'missed' : slowMarginS < 0 ? 'atRisk' : 'clear';
  return {cutoffS, marginS, slowMarginS, status: fault ? 'suspect' : status, fault};
}

/** Among `legs` with a sound cut-off, the one with the most severe status and then the least tolerance to a slowdown. */
export function findTightestLeg(legs) {
  const getMarginShare = leg => leg.cutoffS / leg.departureS - 1;
  const getRank = leg => STATUSES_BY_SEVERITY.indexOf(leg.cutoff.status);
  const [tightestLeg = null] = [...legs].sort(
    (left, right) => getRank(left) - getRank(right) || getMarginShare(left) - getMarginShare(right),
  );
  return tightestLeg;
}
