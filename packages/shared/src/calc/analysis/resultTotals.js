import {RESULT_LIMITS} from '../../schemas/results.js';
import {getRaceStartMs} from '../core/raceTime.js';

/** The distance and time of a finish or a DNF. `elapsedS` is null for a DNF without a time. */
export function getResultTotals(race, {finishS, dnfKm, dnfElapsedS}) {
  if (finishS) return {isFinished: true, distanceM: race.distanceM, elapsedS: finishS};
  return {
    isFinished: false,
    distanceM: Math.min(race.distanceM, (dnfKm ?? 0) * 1000),
    elapsedS: dnfElapsedS || null,
  };
}

/** The ids of the activities that a result links. */
export const listLinkedIds = ({activityId, extraActivityIds = []}) =>
  activityId ? [activityId, ...extraActivityIds] : [];

/** The fields with which a result links `recordings`. */
export function getLinkFields(recordings) {
  const [activityId = null, ...otherIds] = recordings.map(recording => recording.id);
  return {activityId, extraActivityIds: otherIds.slice(0, RESULT_LIMITS.maxExtraActivityCount)};
}

export const sortResultsNewestFirst = results =>
  [...results].sort((left, right) => getRaceStartMs(right.race) - getRaceStartMs(left.race));
