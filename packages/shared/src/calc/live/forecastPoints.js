const SHOWN_STOP_COUNT = 2;
const PREFETCH_SPACING_M = 1000;
const MIN_PROMINENCE_M = 200;

/** The highest of `points` between `current` and `nextStop`, if it is well above both. */
function findHighPoint(points, current, nextStop) {
  const floorM = Math.max(current.elevationM, nextStop.elevationM) + MIN_PROMINENCE_M;
  return points
    .filter(point => point.distanceM > current.distanceM && point.distanceM < nextStop.distanceM)
    .reduce(
      (highest, point) => (point.elevationM > (highest?.elevationM ?? floorM) ? point : highest),
      null,
    );
}

/** The forecast points of a live race: those `shown` to the runner, and those `prefetched` for later. */
export function listLiveForecastPoints({recording, plan: {profile}, outlook}) {
  const {progressM, timeMs} = recording.details.progress;
  const currentMs = timeMs ?? recording.startMs;
  const locateDistance = distanceM => ({
    ...profile.getPointAt(distanceM),
    timeMs: outlook.estimateTimeMs(distanceM) ?? currentMs,
  });
  const current = {...locateDistance(progressM), timeMs: currentMs, kind: 'here'};
  const stops = outlook.stops
    .filter(stop => !stop.isPassed)
    .map(({checkpoint, distanceM}) => ({...locateDistance(distanceM), kind: 'stop', checkpoint}));
  if (!profile.hasCourse) {
    // Without a course, the runner's position is the best estimate of the points ahead too.
    const {lat, lon, elevationM} = recording.lastFix ?? current;
    const points = outlook.projectedS === null ? [current] : [current, stops[0]];
    return {shown: points.map(point => ({...point, lat, lon, elevationM})), prefetched: []};
  }
  const samples = Array.from({length: profile.distanceM / PREFETCH_SPACING_M + 1}, (_, index) =>
    locateDistance(index * PREFETCH_SPACING_M),
  );
  const highPoint = findHighPoint(samples, current, stops[0]);
  return {
    shown: [
      current,
      ...(highPoint ? [{...highPoint, kind: 'highPoint'}] : []),
      ...stops.slice(0, SHOWN_STOP_COUNT),
    ],
    prefetched: [...stops.slice(SHOWN_STOP_COUNT), ...samples],
  };
}
