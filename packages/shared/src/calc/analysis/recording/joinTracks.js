const SERIES_NAMES = ['timesMs', 'elevationsM', 'lats', 'lons'];

function appendTrack(joined, track) {
  const fromIndex = track.timesMs.findIndex(timeMs => timeMs > joined.timesMs.at(-1));
  if (fromIndex < 0) return joined;
  const appendSeries = (values, otherValues) =>
    values && otherValues && Array.from(values).concat(Array.from(otherValues).slice(fromIndex));
  const offsetM = joined.distancesM.at(-1) - track.distancesM[fromIndex];
  const hasSameSeries = SERIES_NAMES.every(name => !joined[name] === !track[name]);
  return {
    ...Object.fromEntries(
      SERIES_NAMES.map(name => [name, appendSeries(joined[name], track[name])]),
    ),
    omittedParts: hasSameSeries
      ? [...joined.omittedParts, ...track.omittedParts.filter(({index}) => index > fromIndex)]
      : [],
    distancesM: appendSeries(
      joined.distancesM,
      track.distancesM.map(distanceM => distanceM + offsetM),
    ),
  };
}

/** The series of several files of one race, in time order. Where two overlap, the earlier one counts. */
export const joinTracks = tracks =>
  [...tracks].sort((left, right) => left.timesMs[0] - right.timesMs[0]).reduce(appendTrack);
