import {computeMedian, roundScheduleMs} from '../core/index.js';

const STATUSES_BY_SEVERITY = ['missed', 'atRisk', 'clear'];

/** Each term is rounded as it is displayed, so the margin equals the difference of the displayed times. */
export const computeCutoffMarginS = ({cutoffMs, arrivalMs, stopS}) =>
  (roundScheduleMs(cutoffMs) - roundScheduleMs(arrivalMs) - roundScheduleMs(stopS * 1000)) / 1000;

/** `computeCutoffMarginS` for a leg of a schedule. */
export const computeLegMarginS = ({arrivalS, departureS}, cutoffS) =>
  computeCutoffMarginS({
    cutoffMs: cutoffS * 1000,
    arrivalMs: arrivalS * 1000,
    stopS: departureS - arrivalS,
  });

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
  const isContradicted = station => accepted[accepted.length - 1]?.cutoffS > station.cutoffS;
  for (const station of timed) {
    while (
      isContradicted(station) &&
      (timed.length === 2 || getDeviation(accepted.at(-1)) >= getDeviation(station))
    ) {
      faults.push({index: accepted.pop().index, code: 'tooLate'});
    }
    if (isContradicted(station)) faults.push({index: station.index, code: 'tooEarly'});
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
  const marginS = computeLegMarginS(leg, cutoffS);
  const slowMarginS = computeLegMarginS(latestLeg, cutoffS);
  const status = marginS < 0 ? 'missed' : slowMarginS < 0 ? 'atRisk' : 'clear';
  return {cutoffS, marginS, slowMarginS, status: fault ? 'suspect' : status, fault};
}

/** Among `legs` with a sound cut-off, the one with the most severe status and then the least tolerance to a slowdown. */
export function findTightestLeg(legs) {
  const status = STATUSES_BY_SEVERITY.find(name => legs.some(leg => leg.cutoff.status === name));
  const candidates = legs.filter(leg => leg.cutoff.status === status);
  const tolerances = candidates.map(leg => leg.cutoffS / leg.departureS);
  return candidates[tolerances.indexOf(Math.min(...tolerances))] ?? null;
}
