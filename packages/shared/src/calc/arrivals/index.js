export {predictArrival} from './predictArrival.js';
export {projectArrivals} from './projectArrivals.js';
export {computeTimeShare} from './timeShare.js';
