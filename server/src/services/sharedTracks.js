// A share's track is encoded as its positions arrive, so a join costs the same at any hour of the race.
import {buildLine, decodeLine, encodeLine, thinTrack} from '@ridgepace/shared';
import {appendTrack, selectTrackTail} from '../repositories/sharing.js';

const MAX_TAIL_LENGTH = 16;

/** The text that extends a polyline, whose last point is `trackEnd` or which is empty, by `points`. */
function encodeContinuation(trackEnd, points) {
  const head = trackEnd ? [trackEnd] : [];
  return encodeLine(buildLine([...head, ...points])).slice(encodeLine(buildLine(head)).length);
}

export function findTrackEnd(track) {
  const {lats, lons} = decodeLine(track);
  return lats.length > 0 ? {lat: lats.at(-1), lon: lons.at(-1)} : null;
}

/** Moves a long tail of positions, except the latest, into the stored track. */
export async function compactTrack({pool}, shareId, {lastSequence, trackSequence}) {
  if (lastSequence - trackSequence <= MAX_TAIL_LENGTH) return;
  const tail = await selectTrackTail(pool, shareId);
  const positions = tail?.positions.slice(0, -1) ?? [];
  if (positions.length === 0) return;
  const points = thinTrack(positions, {previous: tail.trackEnd});
  const {lat, lon} = points.at(-1) ?? tail.trackEnd;
  await appendTrack(pool, shareId, {
    fromSequence: tail.trackSequence,
    toSequence: positions.at(-1).sequence,
    text: encodeContinuation(tail.trackEnd, points),
    trackEnd: {lat, lon},
  });
}

/** `{track, positions}` for a follower. With a stored `track`, only the latest position stays separate. */
export function buildTrackFields({track, trackEnd, positions}) {
  if (track === null) return {positions};
  return {
    track: track + encodeContinuation(trackEnd, positions.slice(0, -1)),
    positions: positions.slice(-1),
  };
}
