export {findHistogramBinIndex, planHistogram} from './histogram.js';
export {normalizeName} from './normalizeName.js';
export {isPossibleTime} from './possibleTime.js';
export {buildRaceKey, buildReadableRaceKey, canonicalizeRaceKey} from './raceKey.js';
export {computeStanding} from './standing.js';
