import {computeDistanceM} from '../core/index.js';

// Below the nominal 5 s, because Android delivers at that interval with some jitter.
const MIN_INTERVAL_MS = 4500;
const MAX_ACCURACY_M = 50;
const MAX_SPEED_M_PER_S = 12;
const GAP_MS = 60_000;
// Consistent fixes needed to trust a position at the start or after a gap, and one that contradicts the track.
const CONFIRMATION_COUNT = 2;
const RELOCATION_COUNT = 6;

const isUsable = ({lat, lon, accuracyM}) =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;

function isReachable(from, to) {
  const reachM = (MAX_SPEED_M_PER_S * (to.timeMs - from.timeMs)) / 1000 + to.accuracyM;
  return computeDistanceM(from.lat, from.lon, to.lat, to.lon) <= reachM;
}

/**
 * Returns `filterFix(fix)`, which gives the fixes that `fix` makes acceptable, oldest first. An accepted
 * fix has `isSegmentStart` if it does not continue from the one before, initially `lastAccepted`.
 */
export function createFixFilter(lastAccepted = null) {
  let unconfirmed = [];

  function acceptFixes(fixes, isContinuous) {
    lastAccepted = fixes.at(-1);
    unconfirmed = [];
    return fixes.map((fix, index) => ({isSegmentStart: index === 0 && !isContinuous, ...fix}));
  }

  return function filterFix(fix) {
    const previous = unconfirmed.at(-1) ?? lastAccepted;
    if (!isUsable(fix) || (previous && fix.timeMs - previous.timeMs < MIN_INTERVAL_MS)) return [];
    if (lastAccepted && fix.timeMs - lastAccepted.timeMs < GAP_MS && isReachable(lastAccepted, fix))
      return acceptFixes([fix], true);

    unconfirmed = previous && isReachable(previous, fix) ? [...unconfirmed, fix] : [fix];
    const isContinuous = lastAccepted !== null && isReachable(lastAccepted, unconfirmed[0]);
    const requiredCount = isContinuous || !lastAccepted ? CONFIRMATION_COUNT : RELOCATION_COUNT;
    return unconfirmed.length < requiredCount ? [] : acceptFixes(unconfirmed, isContinuous);
  };
}
