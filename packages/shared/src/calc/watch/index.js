export {buildWatchFitInSteps} from './watchFit.js';
export {buildWatchGpx} from './watchGpx.js';
