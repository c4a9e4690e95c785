// Passes of one location in the same direction, which no later movement can tell apart.
import {createRaceProfile} from '../course/raceProfile.js';
import {isMatched, selectBeam} from './matchCandidates.js';

// More than a switchback, less than a lap of a running track.
const MIN_LAP_M = 250;
const HEADING_REACH_M = 40;
const AMBIGUOUS_COST = 100;
// Outweighs the differences between the laps of a recorded course file, but not a fork in the course.
const REJECTED_LAP_COST = 1000;
const LAP_LENGTH_TOLERANCE = 0.15;

export const arePassesDistinct = (left, right) =>
  Math.abs(left.progressM - right.progressM) >= MIN_LAP_M;

export function createLapResolver(course, projectPoint) {
  const {getPointAt} = createRaceProfile(course, course);

  function measureHeading({progressM}) {
    const [from, to] = [-HEADING_REACH_M, HEADING_REACH_M].map(reachM => {
      const {lat, lon} = getPointAt(progressM + reachM);
      return projectPoint(lat, lon);
    });
    return Math.atan2(to.y - from.y, to.x - from.x);
  }

  const haveSameHeading = (left, right) =>
    Math.cos(measureHeading(left) - measureHeading(right)) > 0;

  /** Keeps the cheapest lap in each direction. `isAmbiguous` if another one cost little more. */
  function commitToLap(beam) {
    let isAmbiguous = false;
    const candidates = beam.map((candidate, index) => {
      const preferred =
        isMatched(candidate) &&
        beam
          .slice(0, index)
          .find(
            other =>
              isMatched(other) &&
              arePassesDistinct(other, candidate) &&
              haveSameHeading(other, candidate),
          );
      if (!preferred) return candidate;
      isAmbiguous ||=
        preferred.cost < AMBIGUOUS_COST && candidate.cost - preferred.cost < AMBIGUOUS_COST;
      return {...candidate, cost: candidate.cost + REJECTED_LAP_COST};
    });
    return {candidates: selectBeam(candidates), isAmbiguous};
  }

  /** The length of a lap, if the ascending `passes` are one per lap of the whole course; else null. */
  function measureLapM(passes) {
    const lapM = (passes.at(-1).progressM - passes[0].progressM) / (passes.length - 1);
    const lapCount = course.distanceM / lapM;
    const isRegular = passes.slice(1).every((pass, index) => {
      const lengthRatio = (pass.progressM - passes[index].progressM) / lapM;
      return Math.abs(lengthRatio - 1) < LAP_LENGTH_TOLERANCE && haveSameHeading(pass, passes[0]);
    });
    return isRegular && passes.length >= Math.round(lapCount) ? lapM : null;
  }

  /** The nearest of each cluster of `passes`, ascending, as `{progressM, lapNumber}`; null without laps. */
  function listDistinctPasses(passes) {
    const distinct = [];
    for (const pass of [...passes].sort((left, right) => left.offsetM - right.offsetM)) {
      if (distinct.every(other => arePassesDistinct(other, pass))) distinct.push(pass);
    }
    distinct.sort((left, right) => left.progressM - right.progressM);
    const lapM = distinct.length > 1 ? measureLapM(distinct) : null;
    return distinct.map(({progressM}, index) => ({
      progressM,
      // Beside the start line, the end of the course is one more pass than there are laps.
      lapNumber: lapM && Math.min(index + 1, Math.round(course.distanceM / lapM)),
    }));
  }

  const listOtherLaps = (passes, current) =>
    listDistinctPasses(passes).filter(
      pass => arePassesDistinct(pass, current) && haveSameHeading(pass, current),
    );

  return {commitToLap, listDistinctPasses, listOtherLaps};
}
