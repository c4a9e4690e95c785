import {HOUR_S, sumBy} from '../core/index.js';
import {sumSegments} from './baseline.js';
import {STATION_RADIUS_M, findNearestPoint} from './stations/listStations.js';

const MIN_RECORDED_SHARE = 0.9;

function measureClimb({fromM, toM}, segments) {
  const part = segments.filter(segment => segment.toM > fromM && segment.toM <= toM);
  const {movingS, distanceM} = sumSegments(part);
  const uphill = sumSegments(part.filter(segment => segment.terrain === 'climb'));
  if (distanceM < MIN_RECORDED_SHARE * (toM - fromM) || uphill.riseM <= 0) return null;
  const targetS = sumBy(
    part,
    ({targetS, targetStopS, shares}) => (targetS - targetStopS) * (1 - shares.gap),
  );
  return {verticalMPerH: (HOUR_S * uphill.riseM) / uphill.movingS, differenceS: movingS - targetS};
}

/**
 * The main `climbs` up to `distanceM`. `topName` is that of the station or waypoint at the top, `footName` that of
 * the last station before the climb's middle, and `run` is `{verticalMPerH, differenceS}`; each may be null.
 */
export function listNamedClimbs({race, course, climbs, stations, segments, distanceM}) {
  const waypoints = (course?.waypoints ?? []).map(waypoint => ({
    name: waypoint.name,
    distanceM: (waypoint.distanceM * race.distanceM) / course.distanceM,
  }));
  const findName = (points, atM) =>
    findNearestPoint(
      points.filter(({name}) => name),
      atM,
    )?.name;
  return climbs
    .filter(climb => climb.toM <= distanceM + STATION_RADIUS_M)
    .map(climb => ({
      ...climb,
      topName: findName(stations, climb.toM) ?? findName(waypoints, climb.toM) ?? null,
      footName:
        stations.findLast(station => 2 * station.distanceM < climb.fromM + climb.toM)?.name ?? null,
      run: segments && measureClimb(climb, segments),
    }));
}
