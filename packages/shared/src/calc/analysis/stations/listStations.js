import {FINISH_ID} from '../../passages/index.js';
import {matchStations} from '../../tables/matchStations.js';

/** A stop, a summit or the end of a DNF this close to a station is at that station. */
export const STATION_RADIUS_M = 500;

export const compareDistances = (left, right) => left.distanceM - right.distanceM;

/** The one of `points` nearest to `distanceM`, or null if none is within `radiusM`. */
export function findNearestPoint(points, distanceM, radiusM = STATION_RADIUS_M) {
  const getOffsetM = point => (point ? Math.abs(point.distanceM - distanceM) : radiusM);
  return points.reduce(
    (best, point) => (getOffsetM(point) <= getOffsetM(best) ? point : best),
    null,
  );
}

/** Sets `name` on each of `stations` to its counterpart in `others`. One without a station becomes one. */
function mergeStations(stations, others, name) {
  const matches = matchStations(stations, others, (station, other) =>
    station.id === other.id
      ? 2
      : Math.max(0, 1 - Math.abs(station.distanceM - other.distanceM) / STATION_RADIUS_M),
  );
  const unmatched = others.filter(
    other => !matches.includes(other) && !stations.some(({id}) => id === other.id),
  );
  return [
    ...stations.map((station, index) => ({...station, [name]: matches[index]})),
    ...unmatched.map(other => ({
      id: other.id,
      name: other.name,
      distanceM: other.distanceM,
      [name]: other,
    })),
  ].sort(compareDistances);
}

/**
 * Every station `{id, name, distanceM, scheduled, official}` up to the finish, whose name is null: today's
 * `checkpoints`, those deleted since `schedule` was stored, and the timing points of `officialSplits`.
 * `scheduled` and `official` are its entries in those two, if any.
 */
export function listStations({race, checkpoints, schedule, officialSplits = []}) {
  const scheduledFinish = schedule?.stations.at(-1);
  const scheduled = (schedule?.stations.slice(0, -1) ?? []).map(station => ({
    ...station,
    distanceM: (station.distanceM * race.distanceM) / scheduledFinish.distanceM,
  }));
  const timingPoints = officialSplits.map(split => ({
    ...split,
    id: split.checkpointId ?? `split-${Math.round(split.distanceShare * 1e4)}`,
    distanceM: split.distanceShare * race.distanceM,
  }));
  const current = checkpoints.map(({id, name, distanceM}) => ({id, name, distanceM}));
  return [
    ...mergeStations(mergeStations(current, scheduled, 'scheduled'), timingPoints, 'official'),
    {id: FINISH_ID, name: null, distanceM: race.distanceM, scheduled: scheduledFinish},
  ];
}
