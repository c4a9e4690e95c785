import {classifyTerrain} from '../core/index.js';

/** The kind of a run whose source does not tell road from trail. */
export function classifyRunKind(totals) {
  return classifyTerrain(totals) === 'mountain' ? 'trail' : 'run';
}
