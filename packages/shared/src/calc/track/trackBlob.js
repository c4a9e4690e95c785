import {mapInSteps, runSteps} from '../core/index.js';
import {
  DEGREE_SCALE,
  METRE_SCALE,
  decodeSeries,
  encodeSeries,
  parseBlob,
  serializeBlob,
} from '../course/blobFormat.js';

const SCALES_BY_SERIES = {
  timesMs: 1,
  distancesM: METRE_SCALE,
  elevationsM: METRE_SCALE,
  lats: DEGREE_SCALE,
  lons: DEGREE_SCALE,
};

function* convertTrackInSteps(track, convertSeries) {
  yield 0;
  const entries = yield* mapInSteps(Object.entries(SCALES_BY_SERIES), ([name, scale]) => [
    name,
    convertSeries(track[name], scale),
  ]);
  return {...Object.fromEntries(entries), segmentStarts: track.segmentStarts};
}

export function* encodeTrackInSteps(track) {
  return serializeBlob(yield* convertTrackInSteps(track, encodeSeries));
}

/** The text of an `activity.track` blob. It keeps every point. */
export const encodeTrack = track => runSteps(encodeTrackInSteps(track));

export const decodeTrackInSteps = text => convertTrackInSteps(parseBlob(text), decodeSeries);

export const decodeTrack = text => runSteps(decodeTrackInSteps(text));
