import {classifyAbility} from '../analysis/classifyAbility.js';
import {classifyTerrain} from '../core/index.js';

const TERRAIN_LIMITERS = ['climbing', 'descending'];

/** What the plan gives extra attention to: at most one terrain skill and one other race limiter. */
export function listPlanEmphases({race, traits, format}) {
  const {limiters = [], climbingRatio, descendingRatio} = traits ?? {};
  const isTerrainLimiter = code => TERRAIN_LIMITERS.includes(code);
  const otherLimiters = limiters.filter(code => !isTerrainLimiter(code)).slice(0, 1);
  const emphases = race && format !== 'strength' ? otherLimiters : [];
  if (!race || classifyTerrain(race) !== 'mountain') return emphases;
  if (limiters.some(isTerrainLimiter)) return [limiters.find(isTerrainLimiter), ...emphases];
  if (classifyAbility(Math.max(climbingRatio ?? 0, descendingRatio ?? 0)) !== 'weakness')
    return emphases;
  return [(climbingRatio ?? 0) >= (descendingRatio ?? 0) ? 'climbing' : 'descending', ...emphases];
}
