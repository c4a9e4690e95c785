export {buildTrack, buildTrackInSteps} from './buildTrack.js';
export {recountActivityInSteps} from './omittedParts.js';
export {summarizeTrack, summarizeTrackInSteps} from './summarizeTrack.js';
export {decodeTrack, decodeTrackInSteps, encodeTrack, encodeTrackInSteps} from './trackBlob.js';
export {listTrackStopsInSteps} from './trackStops.js';
export {INITIAL_TRAVEL, advanceTravel, isGapOnFoot, listTravelParts} from './travel.js';
