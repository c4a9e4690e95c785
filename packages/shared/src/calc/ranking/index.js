export {findHistogramBinIndex, planHistogram} from './histogram.js';
export {normalizeName} from './normalizeName.js';
export {buildRaceKey} from './raceKey.js';
export {computeStanding} from './standing.js';
