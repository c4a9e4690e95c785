import {hasSimilarDistance} from '../activities/index.js';
import {computeDistanceM} from '../core/index.js';
import {createRaceProfile} from '../course/index.js';
import {normalizeName} from '../ranking/normalizeName.js';
import {buildRaceKey} from '../ranking/raceKey.js';

const COMPARED_SHARES = [0, 0.2, 0.4, 0.6, 0.8, 1];
// Editions differ by detours, which shift every later point along the course.
const MAX_OFFSET_SHARE = 0.04;
const MAX_STATION_SHIFT_SHARE = 0.08;

export const getSeriesId = race => race.seriesId ?? race.id;

function isSameLine(courses) {
  const profiles = courses.map(course => createRaceProfile(course, course));
  return COMPARED_SHARES.every(share => {
    const [from, to] = profiles.map(profile => profile.getPointAt(share * profile.distanceM));
    return (
      computeDistanceM(from.lat, from.lon, to.lat, to.lon) <=
      MAX_OFFSET_SHARE * courses[0].distanceM
    );
  });
}

/** Whether two `{race, course}` follow one course in one direction: by their lines, or else by origin or name. */
export function isSameCourse(left, right) {
  if (!hasSimilarDistance(left.race, right.race)) return false;
  if (left.course && right.course) return isSameLine([left.course, right.course]);
  const [leftName, rightName] = [left, right].map(
    ({race}) => buildRaceKey(race.name, race.date)?.split(':')[0],
  );
  return (
    getSeriesId(left.race) === getSeriesId(right.race) ||
    (Boolean(leftName) && leftName === rightName)
  );
}

/**
 * The `legNote` records of each leg, which ends at one of `stations`, each `{id, name, distanceM}`. A note
 * follows its station's id or name, or else the middle of its leg, so no change of the stations loses it.
 */
export function assignLegNotes(notes, stations, raceDistanceM) {
  function findLegIndex({stationId, stationName, fromShare, toShare}) {
    const isNamesake = ({name, distanceM}) =>
      name &&
      normalizeName(name) === normalizeName(stationName ?? '') &&
      Math.abs(distanceM / raceDistanceM - toShare) <= MAX_STATION_SHIFT_SHARE;
    const isBeyondMiddle = ({distanceM}) => distanceM / raceDistanceM >= (fromShare + toShare) / 2;
    const indexes = [({id}) => id === stationId, isNamesake, isBeyondMiddle].map(isMatch =>
      stations.findIndex(isMatch),
    );
    return indexes.find(index => index >= 0) ?? stations.length - 1;
  }
  const noteLists = stations.map(() => []);
  for (const note of notes) noteLists[findLegIndex(note)].push(note);
  return noteLists;
}
