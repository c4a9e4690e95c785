export const ABILITY_MARGIN = 0.08;

/** 'weakness', 'strength' or 'balanced', for a time `ratio` against the other terrain. */
export function classifyAbility(ratio) {
  if (ratio >= 1 + ABILITY_MARGIN) return 'weakness';
  return ratio <= 1 - ABILITY_MARGIN ? 'strength' : 'balanced';
}
