import {createRaceProfile} from '../course/index.js';
import {locateWaypoints} from '../course/locateWaypoints.js';
import {createNameComparator, matchStations} from '../tables/matchStations.js';
import {partitionCheckpoints} from './checkpoints.js';
import {listWaypointPasses} from './waypointChoices.js';

const SAME_LOCATION_TOLERANCE_M = 100;
const MAX_SHARE_CHANGE = 0.3;
const MAX_CANDIDATE_COUNT = 5;
const MIN_NAME_SIMILARITY = 0.8;

/** The race distances at which `course` passes each of `positions`. */
function listPassDistances(race, course, positions) {
  const startIndexes = [...new Set([0, ...course.segmentStarts])];
  const segments = startIndexes.map((startIndex, index) => {
    const [lats, lons, distancesM] = [course.lats, course.lons, course.distancesM].map(values =>
      values.slice(startIndex, startIndexes[index + 1]),
    );
    return {lats, lons, distancesM};
  });
  return positions.map(position =>
    locateWaypoints(segments, [position])
      .flatMap(waypoint => waypoint.passDistancesM)
      .map(alongM => Math.round((alongM / course.distanceM) * race.distanceM)),
  );
}

/**
 * The record changes that keep `checkpoints` at their locations when `from` becomes `to`, each a
 * `{race, course}`; only `from.course` can be null. A checkpoint follows its waypoint, or else its
 * coordinates. One that can follow neither, in the same order as before, `needsReview`.
 */
export function relocateCheckpoints({checkpoints, from, to}) {
  const located = partitionCheckpoints(from.race, checkpoints).onCourse.filter(
    checkpoint => from.course || checkpoint.courseShare,
  );
  const {getPointAt} = createRaceProfile(from.race, from.course);
  const positions = from.course ? located.map(({distanceM}) => getPointAt(distanceM)) : [];
  const passDistancesM = listPassDistances(to.race, to.course, positions);
  const [fromPasses, toPasses] = [from, to].map(({race, course}) =>
    listWaypointPasses(race, course),
  );
  const compareNames = createNameComparator();
  const isNear = (leftM, rightM) => Math.abs(leftM - rightM) <= SAME_LOCATION_TOLERANCE_M;

  function listCandidates(checkpoint, index) {
    const {courseShare, distanceM} = checkpoint;
    const distancesM = passDistancesM[index] ?? [];
    // The runner may have renamed the checkpoint since picking its waypoint.
    const namesakes = [checkpoint, ...fromPasses.filter(pass => isNear(pass.distanceM, distanceM))];
    const isOwnWaypoint = pass =>
      (courseShare || checkpoint.needsReview) &&
      namesakes.some(({name}) => compareNames(name, pass.name) >= MIN_NAME_SIMILARITY);
    const getShareChange = candidate =>
      Math.abs(candidate.distanceM / to.race.distanceM - distanceM / from.race.distanceM);
    return [
      ...toPasses.filter(isOwnWaypoint).map(pass => ({
        ...pass,
        isWaypoint: true,
        weight: distancesM.some(passM => isNear(passM, pass.distanceM)) ? 2 : 1.1,
      })),
      ...distancesM.map(passM => ({
        distanceM: courseShare || !isNear(passM, distanceM) ? passM : distanceM,
        courseShare: courseShare ? passM / to.race.distanceM : null,
        weight: 1,
      })),
    ]
      .filter(candidate => candidate.distanceM > 0 && candidate.distanceM < to.race.distanceM)
      .filter(
        candidate =>
          getShareChange(candidate) <= MAX_SHARE_CHANGE || isNear(candidate.distanceM, distanceM),
      )
      .map(candidate => ({
        ...candidate,
        checkpoint,
        score: candidate.weight - getShareChange(candidate),
      }))
      .sort((left, right) => right.score - left.score)
      .slice(0, MAX_CANDIDATE_COUNT);
  }

  const candidates = located
    .flatMap(listCandidates)
    .sort((left, right) => left.distanceM - right.distanceM);
  const matches = matchStations(located, candidates, (checkpoint, candidate) =>
    candidate.checkpoint === checkpoint ? candidate.score : 0,
  );
  return located.map((checkpoint, index) => ({
    id: checkpoint.id,
    distanceM: (matches[index] ?? checkpoint).distanceM,
    courseShare: matches[index]?.courseShare ?? null,
    raceDistanceM: checkpoint.raceDistanceM ? (matches[index] ? to : from).race.distanceM : null,
    needsReview: !(checkpoint.needsReview ? matches[index]?.isWaypoint : matches[index]),
  }));
}
