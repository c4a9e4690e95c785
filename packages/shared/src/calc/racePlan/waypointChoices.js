import {RACE_PLAN_LIMITS} from '../../schemas/racePlan.js';
import {normalizeLabel} from '../course/index.js';
import {normalizeName} from '../ranking/normalizeName.js';

// A pass this close to either end of the course is the start or finish line.
const END_MARGIN_M = 150;
// A checkpoint with a typed distance still stands for a pass of the same name within this range.
const TYPED_DISTANCE_TOLERANCE_M = 2000;
// A stored course has rounded distances.
const SAME_PASS_TOLERANCE_M = 3;
const AID_STATION_PATTERN =
  /\b(aid|check ?point|water|food|drinks?|eau|(cp|vp|as) ?\d+)\b|ravit|avitualla|ristoro|verpfleg|abastec|补给|補給|エイド/i;

function isPassAdded(checkpoints, name, {courseShare, distanceM}) {
  return checkpoints.some(checkpoint => {
    const offsetM = Math.abs(checkpoint.distanceM - distanceM);
    if (!checkpoint.courseShare)
      return checkpoint.name === name && offsetM <= TYPED_DISTANCE_TOLERANCE_M;
    return checkpoint.courseShare === courseShare || offsetM <= SAME_PASS_TOLERANCE_M;
  });
}

/**
 * The waypoints of `course` that can become checkpoints, as `{name, isLikelyAidStation, passes}`.
 * A pass is `{key, distanceM, courseShare, isAdded}` in race distance. `name` may be null.
 */
export function listWaypointChoices({race, course, checkpoints}) {
  return (course?.waypoints ?? []).flatMap((waypoint, waypointIndex) => {
    const name = normalizeLabel(waypoint.name, RACE_PLAN_LIMITS.maxCheckpointNameLength);
    const passes = waypoint.passDistancesM
      .filter(alongM => alongM > END_MARGIN_M && alongM < course.distanceM - END_MARGIN_M)
      .map((alongM, passIndex) => {
        const courseShare = alongM / course.distanceM;
        const pass = {courseShare, distanceM: Math.round(courseShare * race.distanceM)};
        const isAdded = isPassAdded(checkpoints, name, pass);
        return {key: `${waypointIndex}:${passIndex}`, ...pass, isAdded};
      });
    if (passes.length === 0) return [];
    const labels = [name, waypoint.symbol, waypoint.type].join(' ').replaceAll('_', ' ');
    return {name, isLikelyAidStation: AID_STATION_PATTERN.test(labels), passes};
  });
}

/** Every pass of a waypoint as `{name, distanceM, courseShare}`, in course order. */
export const listWaypointPasses = (race, course) =>
  listWaypointChoices({race, course, checkpoints: []})
    .flatMap(({name, passes}) =>
      passes.map(({distanceM, courseShare}) => ({name, distanceM, courseShare})),
    )
    .sort((left, right) => left.distanceM - right.distanceM);

/** The choices whose name contains `query`, ignoring case and accents. */
export function filterWaypointChoices(choices, query) {
  const normalizedQuery = normalizeName(query);
  if (!normalizedQuery) return choices;
  return choices.filter(({name}) => normalizeName(name ?? '').includes(normalizedQuery));
}
