// Finds where on the course a table's stations are. Organisers measure differently from a course file, so
// a listed distance is only approximate.
import {computeMedian, convertToMetric, interpolateSeries} from '../core/index.js';
import {createRaceProfile} from '../course/index.js';
import {listWaypointPasses} from '../racePlan/waypointChoices.js';
import {findBest} from './cells.js';
import {createNameComparator, matchStations} from './matchStations.js';

const MIN_WAYPOINT_TOLERANCE_M = 1000;
const WAYPOINT_TOLERANCE_SHARE = 0.02;
const ALTITUDE_SEARCH_SHARE = 0.01;
const ALTITUDE_SEARCH_STEP_M = 50;
// A station is moved if the course is further from its altitude than the first, to within the second.
const MAX_ALTITUDE_ERROR_M = 60;
const ALTITUDE_TOLERANCE_M = 20;

export const getWaypointToleranceM = race =>
  Math.max(MIN_WAYPOINT_TOLERANCE_M, WAYPOINT_TOLERANCE_SHARE * race.distanceM);

function moveToAltitudes(stations, profile) {
  const getErrorM = ({altitude}, units, distanceM) =>
    Math.abs(
      profile.getPointAt(distanceM).elevationM - convertToMetric(altitude, 'elevation', units),
    );
  const listed = stations.filter(station => station.altitude != null);
  const getMedianErrorM = units =>
    computeMedian(listed.map(station => getErrorM(station, units, station.distanceM))) ?? Infinity;
  const units = findBest(['km', 'mi'], candidate => -getMedianErrorM(candidate));
  if (getMedianErrorM(units) > 2 * MAX_ALTITUDE_ERROR_M) return stations;

  return stations.map((station, index) => {
    const {distanceM, courseShare, altitude} = station;
    if (courseShare || altitude == null) return station;
    if (getErrorM(station, units, distanceM) <= MAX_ALTITUDE_ERROR_M) return station;
    const maxShiftM = Math.min(
      ALTITUDE_SEARCH_SHARE * profile.distanceM,
      (distanceM - (stations[index - 1]?.distanceM ?? 0)) / 2,
      ((stations[index + 1] ?? profile).distanceM - distanceM) / 2,
    );
    for (let shiftM = 0; shiftM < maxShiftM; shiftM += ALTITUDE_SEARCH_STEP_M) {
      const foundM = [distanceM - shiftM, distanceM + shiftM].find(
        candidateM => getErrorM(station, units, candidateM) <= ALTITUDE_TOLERANCE_M,
      );
      if (foundM) return {...station, distanceM: foundM};
    }
    return station;
  });
}

/**
 * `stations`, given in race distance, with their `distanceM` and `courseShare` on `course`: at the waypoint
 * of the same name, else in proportion between such waypoints, and then at their listed altitude.
 */
export function placeStations({stations, race, course}) {
  const toleranceM = getWaypointToleranceM(race);
  const compareNames = createNameComparator();
  const passes = matchStations(stations, listWaypointPasses(race, course), (station, pass) => {
    const offsetM = Math.abs(station.distanceM - pass.distanceM);
    if (offsetM > toleranceM) return 0;
    return compareNames(station.name, pass.name) * (2 - offsetM / toleranceM);
  });
  const listAnchorsM = items => [
    0,
    ...items.flatMap((item, index) => (passes[index] ? item.distanceM : [])),
    race.distanceM,
  ];
  const [listedM, actualM] = [listAnchorsM(stations), listAnchorsM(passes)];
  const placed = stations.map((station, index) => ({
    ...station,
    distanceM:
      passes[index]?.distanceM ??
      Math.round(interpolateSeries(listedM, actualM, station.distanceM)),
    courseShare: passes[index]?.courseShare ?? null,
  }));
  return course ? moveToAltitudes(placed, createRaceProfile(race, course)) : placed;
}
