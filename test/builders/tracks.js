import {METRES_PER_DEGREE, buildTrack, parseActivities} from '@ridgepace/shared';

/** A copy of `track` with only the points for which `isKept({elapsedS, distanceM, index})` is true. */
export function filterTrack(track, isKept) {
  const isKeptIndex = index =>
    isKept({
      index,
      elapsedS: (track.timesMs[index] - track.timesMs[0]) / 1000,
      distanceM: track.distancesM[index],
    });
  const series = ['timesMs', 'lats', 'lons', 'elevationsM'].map(name => [
    name,
    track[name].filter((_, index) => isKeptIndex(index)),
  ]);
  const filtered = buildTrack(Object.fromEntries(series));
  const omittedParts = track.omittedParts
    .filter(({index}) => isKeptIndex(index - 1) && isKeptIndex(index))
    .map(part => ({...part, index: filtered.timesMs.indexOf(track.timesMs[part.index])}));
  return {...filtered, omittedParts};
}

/** A flat track along a meridian. Each of `legs` is `{distanceM, durationS}`; a negative distance goes back. */
export function buildLegTrack(startMs, legs) {
  const timesMs = [startMs];
  const lats = [45];
  for (const {distanceM, durationS} of legs) {
    const [fromMs, fromLat] = [timesMs.at(-1), lats.at(-1)];
    const stepCount = Math.ceil(durationS / 5);
    for (let step = 1; step <= stepCount; step++) {
      timesMs.push(fromMs + Math.round((1000 * durationS * step) / stepCount));
      lats.push(fromLat + (distanceM * step) / stepCount / METRES_PER_DEGREE);
    }
  }
  return buildTrack({timesMs, lats, lons: lats.map(() => 6), elevationsM: lats.map(() => 100)});
}

/** The activities in the text or bytes `content`, as read early in 2027. */
export const listFileActivities = content =>
  parseActivities(Buffer.from(content), {nowMs: Date.UTC(2027, 0, 8)}).activities;

export const parseTrack = content => listFileActivities(content)[0].track;
