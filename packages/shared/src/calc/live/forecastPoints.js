const SHOWN_STATION_COUNT = 2;
const PREFETCH_SPACING_M = 1000;
const MIN_PROMINENCE_M = 200;

/** The highest of `points` between `current` and `nextStation`, if it is well above both. */
function findHighPoint(points, current, nextStation) {
  const floorM = Math.max(current.elevationM, nextStation.elevationM) + MIN_PROMINENCE_M;
  return points
    .filter(point => point.distanceM > current.distanceM && point.distanceM < nextStation.distanceM)
    .reduce(
      (highest, point) => (point.elevationM > (highest?.elevationM ?? floorM) ? point : highest),
      null,
    );
}

/** The forecast points of a live race: those `shown` to the runner, and those `prefetched` for later. */
export function listLiveForecastPoints({recording, plan: {profile}, outlook}) {
  const {progressM, lastSeenMs: currentMs = recording.startMs} = outlook;
  const locateDistance = distanceM => ({
    ...profile.getPointAt(distanceM),
    timeMs: outlook.estimateTimeMs(distanceM) ?? currentMs,
  });
  const current = {...locateDistance(progressM), timeMs: currentMs, kind: 'here'};
  const stations = outlook.stations
    .filter(station => !station.isReached || !station.checkpoint)
    .map(({checkpoint, distanceM}) => ({
      ...locateDistance(distanceM),
      kind: 'station',
      checkpoint,
    }));
  if (!profile.hasCourse) {
    // Without a course, the runner's position is the best estimate of the points ahead too.
    const {lat, lon, elevationM} = recording.lastFix ?? current;
    const points = outlook.projectedS === null ? [current] : [current, stations[0]];
    return {shown: points.map(point => ({...point, lat, lon, elevationM})), prefetched: []};
  }
  const samples = Array.from({length: profile.distanceM / PREFETCH_SPACING_M + 1}, (_, index) =>
    locateDistance(index * PREFETCH_SPACING_M),
  );
  const highPoint = findHighPoint(samples, current, stations[0]);
  return {
    shown: [
      current,
      ...(highPoint ? [{...highPoint, kind: 'highPoint'}] : []),
      ...stations.slice(0, SHOWN_STATION_COUNT),
    ],
    prefetched: [...stations.slice(SHOWN_STATION_COUNT), ...samples],
  };
}
