import {i18n} from './index.js';

/** "24.0 km · ↑1,300 m" for a race or a course; a gain of 0 is omitted. */
export function describeRaceTotals({distanceM, elevGainM}, {formatDistance, formatElevation}) {
  const distance = formatDistance(distanceM);
  if (elevGainM === 0) return distance;
  return i18n.t('races.totals', {distance, gain: formatElevation(elevGainM)});
}
