const MOUNTAIN_GAIN_M_PER_KM = 20;
// Slightly faster than the world record over the shortest race, 1,000 m.
export const MIN_HUMAN_PACE_S_PER_KM = 120;

export function computeEffortKm({distanceM, elevGainM, elevLossM}) {
  return distanceM / 1000 + (elevGainM ?? 0) / 100 + (elevLossM ?? elevGainM ?? 0) / 400;
}

export function classifyTerrain({distanceM, elevGainM}) {
  return distanceM > 0 && elevGainM * 1000 >= MOUNTAIN_GAIN_M_PER_KM * distanceM
    ? 'mountain'
    : 'flat';
}

export const computePaceSPerKm = (durationS, distanceM) => (1000 * durationS) / distanceM;
