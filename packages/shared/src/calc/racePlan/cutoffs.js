const STATUSES_BY_SEVERITY = ['missed', 'atRisk', 'clear'];

/**
 * Margins of a leg's cut-off, or null without one. They count to the departure, because most races
 * close the exit of an aid station. 'atRisk' is a cut-off missed only at the slow end of the range.
 */
export function assessCutoff({cutoffS, departureS}, latestLeg) {
  if (cutoffS === null) return null;
  const marginS = cutoffS - departureS;
  const slowMarginS = cutoffS - latestLeg.departureS;
  const status = marginS < 0 ? 'missed' : slowMarginS < 0 ? 'atRisk' : 'clear';
  return {cutoffS, marginS, slowMarginS, status};
}

/** The leg with the most severe cut-off status and, among those, the least tolerance to a slowdown. */
export function findTightestLeg(legs) {
  const getMarginShare = leg => leg.cutoff.marginS / leg.departureS;
  const getRank = leg => STATUSES_BY_SEVERITY.indexOf(leg.cutoff.status);
  const [tightestLeg = null] = legs
    .filter(leg => leg.cutoff)
    .sort(
      (left, right) =>
        getRank(left) - getRank(right) || getMarginShare(left) - getMarginShare(right),
    );
  return tightestLeg;
}
