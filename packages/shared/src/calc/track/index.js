export {buildTrack, buildTrackInSteps} from './buildTrack.js';
export {parseRecording, parseRecordingInSteps} from './parseRecording.js';
export {summarizeTrack, summarizeTrackInSteps} from './summarizeTrack.js';
export {decodeTrack, decodeTrackInSteps, encodeTrack, encodeTrackInSteps} from './trackBlob.js';
export {listTrackStopsInSteps} from './trackStops.js';
