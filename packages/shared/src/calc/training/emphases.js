import {classifyAbility} from '../analysis/classifyAbility.js';
import {classifyTerrain} from '../core/index.js';

const TERRAIN_LIMITERS = ['climbing', 'descending'];

/** What the plan gives extra attention to: at most one terrain skill and one other race limiter. */
export function listPlanEmphases({race, traits, format}) {
  const {limiter, climbingRatio, descendingRatio} = traits ?? {};
  const isTerrainLimiter = TERRAIN_LIMITERS.includes(limiter);
  const emphases = race && limiter && !isTerrainLimiter && format !== 'strength' ? [limiter] : [];
  if (!race || classifyTerrain(race) !== 'mountain') return emphases;
  if (isTerrainLimiter) return [limiter];
  if (classifyAbility(Math.max(climbingRatio ?? 0, descendingRatio ?? 0)) !== 'weakness')
    return emphases;
  return [(climbingRatio ?? 0) >= (descendingRatio ?? 0) ? 'climbing' : 'descending', ...emphases];
}
