export {buildTrack, decodeTrack, encodeTrack} from './buildTrack.js';
export {parseRecording, parseRecordingInSteps} from './parseRecording.js';
export {summarizeTrack} from './summarizeTrack.js';
export {listTrackStops} from './trackStops.js';
