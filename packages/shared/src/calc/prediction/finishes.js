import {computeEffortKm, getRaceStartMs} from '../core/index.js';

const compareFinishes = (left, right) =>
  left.startMs - right.startMs ||
  left.finishS - right.finishS ||
  computeEffortKm(left.race) - computeEffortKm(right.race);

/** The finished `results` with their `startMs`, oldest first, whatever the order of `results`. */
export const listFinishes = results =>
  results
    .filter(({finishS, dnfKm}) => finishS > 0 && !(dnfKm > 0))
    .map(result => ({...result, startMs: getRaceStartMs(result.race)}))
    .sort(compareFinishes);

const isResultOf = (race, result) =>
  result.race === race || (race.id != null && result.race.id === race.id);

/**
 * `entry` is the result of `race`, or `{race}` without one, and `finishes` are those known at its start.
 * Every result precedes a race that is still to be run, also one entered under a future date.
 */
export function splitResults({race, results = [], nowMs}) {
  const startMs = getRaceStartMs(race);
  const result = results.find(candidate => isResultOf(race, candidate));
  const isUpcoming = !result && startMs > nowMs;
  const isEarlier = finish =>
    result ? finish.startMs < startMs : isUpcoming || finish.startMs <= startMs;
  return {
    entry: {...result, race, hasResult: Boolean(result)},
    finishes: listFinishes(results.filter(candidate => candidate !== result)).filter(isEarlier),
  };
}
