import {roundScheduleMs} from '../core/index.js';

const STATUSES_BY_SEVERITY = ['missed', 'atRisk', 'clear'];

/** Each term is rounded as it is displayed, so the margin equals the difference of the displayed times. */
export const computeCutoffMarginS = ({cutoffMs, arrivalMs, stopS}) =>
  (roundScheduleMs(cutoffMs) - roundScheduleMs(arrivalMs) - roundScheduleMs(stopS * 1000)) / 1000;

/**
 * Margins of a leg's cut-off, or null without one. They count to the departure, because most races
 * close the exit of an aid station. 'atRisk' is a cut-off missed only at the slow end of the range.
 */
export function assessCutoff(leg, latestLeg) {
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
  return {cutoffS, marginS, slowMarginS, status};
}

/** The leg with the most severe cut-off status and, among those, the least tolerance to a slowdown. */
export function findTightestLeg(legs) {
  const getMarginShare = leg => leg.cutoffS / leg.departureS - 1;
  const getRank = leg => STATUSES_BY_SEVERITY.indexOf(leg.cutoff.status);
  const [tightestLeg = null] = legs
    .filter(leg => leg.cutoff)
    .sort(
      (left, right) =>
        getRank(left) - getRank(right) || getMarginShare(left) - getMarginShare(right),
    );
  return tightestLeg;
}
